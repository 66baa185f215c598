import { memo, type ReactNode } from 'react';

import { getItemColor, type Household, type PlacedItem } from '~/features/plan';
import type { Wind } from '~/features/weather';
import type { Bounds } from '~/lib/geometry/bounds';
import type { Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';

import { findCoveringTreeIds, sortByZ } from '../util/stacking';
import { getPixelsPerMetre } from '../util/viewport';
import { ClearanceLayer } from './ClearanceLayer';
import { GridLayer, SiteLayer } from './GroundLayers';
import { ItemShape } from './ItemShape';

const coveringTreeOpacity = 0.4;
/** A smaller item is drawn without details, except a fire pit, whose flame identifies it. */
const minDetailSizePx = 8;

type SceneLayerName =
  'ground' | 'groundShadows' | 'items' | 'itemShadows' | 'foreground' | 'overlay';

/** The layer order of every drawing of a plan, bottom first. */
export function SceneStack(layers: Partial<Record<SceneLayerName, ReactNode>>) {
  return (
    <>
      {layers.ground}
      {layers.groundShadows}
      {layers.items}
      {layers.itemShadows}
      {layers.foreground}
      {layers.overlay}
    </>
  );
}

interface LayerProps {
  items: readonly PlacedItem[];
  households?: readonly Household[];
  zoom: number;
}

function ItemShapes({ items, households, zoom }: LayerProps) {
  const stackedItems = sortByZ(items);
  const coveringTreeIds = findCoveringTreeIds(stackedItems);
  return stackedItems.map((item) => (
    <ItemShape
      key={item.id}
      item={item}
      color={getItemColor(item, households)}
      opacity={coveringTreeIds.has(item.id) ? coveringTreeOpacity : 1}
      isSimplified={
        !getItemTraits(item).isFire &&
        Math.max(item.width, item.length) * getPixelsPerMetre(zoom) < minDetailSizePx
      }
    />
  ));
}

interface GroundLayerProps extends LayerProps {
  outline?: readonly Point[];
  /** The extent of the grid in plan metres. There is no grid without it. */
  gridBounds?: Bounds;
  /** Drawn over the site and under the grid. */
  children?: ReactNode;
}

/** The site, the grid and the flat items, in plan metres. */
export const GroundLayer = memo(function GroundLayer(props: GroundLayerProps) {
  const { outline, gridBounds, children, items, ...itemProps } = props;
  return (
    <>
      {outline && <SiteLayer outline={outline} zoom={props.zoom} />}
      {children}
      {gridBounds && <GridLayer bounds={gridBounds} zoom={props.zoom} />}
      <ItemShapes items={items.filter((item) => getItemTraits(item).isGround)} {...itemProps} />
    </>
  );
});

interface ItemsLayerProps extends LayerProps {
  /** With it, guy lines, fire clearances and smoke are drawn under the items. */
  clearances?: { wind?: Wind | null; northBearing: number };
}

/** Every item that is not flat, in plan metres. */
export const ItemsLayer = memo(function ItemsLayer({
  items,
  clearances,
  ...props
}: ItemsLayerProps) {
  return (
    <>
      {clearances && <ClearanceLayer items={items} zoom={props.zoom} {...clearances} />}
      <ItemShapes items={items.filter((item) => !getItemTraits(item).isGround)} {...props} />
    </>
  );
});
