import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import type { Footprint } from '~/lib/geometry/footprint';
import type { ItemColor } from '~/lib/items/itemKinds';

import { getItemDrawing, type DrawableItem } from '../util/itemDrawing';

interface Appearance {
  opacity?: number;
  /** Draws only the item's base path, for an item that is a few pixels wide. */
  isSimplified?: boolean;
}

/** Takes no position, so moving or turning an item does not render its paths again. */
const ItemPaths = memo(function ItemPaths({
  opacity = 1,
  isSimplified,
  ...item
}: DrawableItem & Appearance) {
  const paths = getItemDrawing(item).slice(0, isSimplified ? 1 : undefined);
  // Opacity is set on each path: on a group, Android allocates a bitmap the size of the canvas.
  return paths.map((path, index) => (
    <Path
      // iOS keeps a node's dashes when `strokeDasharray` is removed, so the node is replaced.
      key={`${index}-${path.strokeDasharray ? 'dashed' : 'solid'}`}
      {...path}
      fillOpacity={path.fillOpacity * opacity}
      strokeOpacity={opacity}
    />
  ));
});

/** One item at true size, in plan metres. */
export const ItemShape = memo(function ItemShape({
  item,
  color,
  ...appearance
}: Appearance & { item: DrawableItem & Footprint; color?: ItemColor }) {
  const { kind, variant, shape, width, length } = item;
  return (
    <G
      transform={`translate(${item.x} ${item.y}) rotate(${item.rotation})`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <ItemPaths
        {...{ kind, variant, shape, width, length }}
        color={color ?? item.color}
        {...appearance}
      />
    </G>
  );
});
