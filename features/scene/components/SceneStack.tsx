import { memo, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { getItemColor, type Household, type PlacedItem } from '~/features/plan';
import { useTheme } from '~/hooks/useTheme';
import type { Bounds } from '~/lib/geometry/bounds';
import type { Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';

import { getGridPath, isGridVisible } from '../util/grid';
import { findCoveringTreeIds, sortByZ } from '../util/stacking';
import { getPolygonPath } from '../util/svgPath';
import { ClearanceLayer, type Clearances } from './ClearanceLayer';
import { ItemShape } from './ItemShape';
import { usePixelSize } from './PlanSpace';

const coveringTreeOpacity = 0.4;
/** A smaller item is drawn without details, except a fire pit, whose flame identifies it. */
const minDetailSizePx = 8;
const majorGridSpacingM = 5;

type SceneLayerName = 'ground' | 'groundShadows' | 'items' | 'itemShadows' | 'overlay';

/** The layer order of every drawing of a plan, bottom first. */
export function SceneStack(layers: Record<SceneLayerName, ReactNode>) {
  return (
    <>
      {layers.ground}
      {layers.groundShadows}
      {layers.items}
      {layers.itemShadows}
      {layers.overlay}
    </>
  );
}

interface LayerProps {
  items: readonly PlacedItem[];
  households?: readonly Household[];
}

function ItemShapes({ items, households }: LayerProps) {
  const minDetailSizeM = minDetailSizePx * usePixelSize();
  const stackedItems = sortByZ(items);
  const coveringTreeIds = findCoveringTreeIds(stackedItems);
  return stackedItems.map((item) => (
    <ItemShape
      key={item.id}
      item={item}
      color={getItemColor(item, households)}
      opacity={coveringTreeIds.has(item.id) ? coveringTreeOpacity : 1}
      isSimplified={
        !getItemTraits(item).isFire && Math.max(item.width, item.length) < minDetailSizeM
      }
    />
  ));
}

interface GroundLayerProps extends LayerProps {
  outline?: readonly Point[];
  /** The extent of the grid. There is no grid without it. */
  gridBounds?: Bounds;
  /** Drawn over the site and under the grid. */
  children?: ReactNode;
}

/** The site, the grid and the flat items, for a `PlanSpace`. */
export const GroundLayer = memo(function GroundLayer(props: GroundLayerProps) {
  const { outline = [], gridBounds, children, items, households } = props;
  const { colors } = useTheme();
  const pixelM = usePixelSize();
  return (
    <>
      {outline.length > 0 && (
        <Path
          d={getPolygonPath(outline)}
          fill={colors.site}
          stroke={colors.siteEdge}
          strokeWidth={(pixelM > 0.1 ? 1.25 : 2) * pixelM}
          strokeLinejoin="round"
        />
      )}
      {children}
      {gridBounds && isGridVisible(1 / pixelM) && (
        // Every fifth line is drawn twice, which makes it darker.
        <G fill="none" stroke={colors.foreground} strokeOpacity={0.075} strokeWidth={pixelM}>
          <Path d={getGridPath(gridBounds, 1)} />
          <Path d={getGridPath(gridBounds, majorGridSpacingM)} />
        </G>
      )}
      <ItemShapes
        items={items.filter((item) => getItemTraits(item).isGround)}
        households={households}
      />
    </>
  );
});

/** Every item that is not flat, for a `PlanSpace`. With `clearances`, a `ClearanceLayer` is under them. */
export const ItemsLayer = memo(function ItemsLayer(
  props: LayerProps & { clearances?: Clearances },
) {
  const { items, households, clearances } = props;
  return (
    <>
      {clearances && <ClearanceLayer items={items} {...clearances} />}
      <ItemShapes
        items={items.filter((item) => !getItemTraits(item).isGround)}
        households={households}
      />
    </>
  );
});
