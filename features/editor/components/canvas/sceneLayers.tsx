import { G } from 'react-native-svg';

import { findOverlappingItems, getPlacementWarnings, isOutsideSite } from '~/features/plan';
import {
  ClearanceLayer,
  getVisibleBounds,
  GridLayer,
  ItemShape,
  ItemsLayer,
  SiteLayer,
  WarningLayer,
  ZonesLayer,
} from '~/features/scene';
import { expandBounds } from '~/lib/geometry/bounds';

import {
  useCenteredActiveItem,
  useEditor,
  useItems,
  useRestingItems,
  useZoom,
} from '../../hooks/useEditor';
import {
  getDraftItem,
  getDraggedItemId,
  getLiveVertices,
  isOutlineClosed,
} from '../../util/selectors';

// Each layer of the scene, connected to the store. The dragged item has components of its own, so
// a frame of a drag re-renders nothing else.

/** The grid is redrawn only when the fingers lift. This covers a screen's travel at minimum zoom. */
const gridMarginM = 90;

export function CanvasSite() {
  const outline = useEditor((state) =>
    isOutlineClosed(state.document) ? getLiveVertices(state) : [],
  );
  return <SiteLayer outline={outline} zoom={useZoom()} />;
}

export function CanvasGrid() {
  const bounds = useEditor(({ viewport, visibleArea }) =>
    expandBounds(getVisibleBounds(viewport, visibleArea), gridMarginM),
  );
  return <GridLayer bounds={bounds} zoom={useZoom()} />;
}

export function CanvasZones() {
  return <ZonesLayer items={useItems()} hiddenItemId={useEditor(getDraggedItemId)} />;
}

export function CanvasItems() {
  return <ItemsLayer items={useItems()} hiddenItemId={useEditor(getDraggedItemId)} />;
}

function CenteredActiveItem() {
  const item = useCenteredActiveItem();
  return item ? <ItemShape item={item} /> : null;
}

/** A living area is drawn under the other items, also while it is dragged. */
export function DraggedItem({ isZone = false }: { isZone?: boolean }) {
  const item = useEditor((state) => {
    const draftItem = getDraftItem(state);
    return (draftItem?.kind === 'zone') === isZone ? draftItem : undefined;
  });
  if (!item) return null;
  return (
    <G transform={[1, 0, 0, 1, item.x, item.y]}>
      <CenteredActiveItem />
    </G>
  );
}

export function CanvasClearances() {
  const items = useRestingItems();
  const wind = useEditor((state) => state.wind);
  const northBearing = useEditor((state) => state.details.northBearing);
  return <ClearanceLayer items={items} wind={wind} northBearing={northBearing} zoom={useZoom()} />;
}

export function CanvasWarnings() {
  const items = useRestingItems();
  const outline = useEditor((state) => state.document.outline);
  const zoom = useZoom();
  return <WarningLayer items={items} warnings={getPlacementWarnings(outline, items)} zoom={zoom} />;
}

/** The dragged item's guy lines and warnings, and the warnings that it causes on other items. */
export function DraggedItemOverlays() {
  const item = useEditor(getDraftItem);
  const { outline, items } = useEditor((state) => state.document);
  const wind = useEditor((state) => state.wind);
  const northBearing = useEditor((state) => state.details.northBearing);
  const zoom = useZoom();
  if (!item) return null;

  const overlappedItems = findOverlappingItems(item, items);
  const warnedItems = [item, ...overlappedItems];
  const warnings = {
    outsideSiteIds: new Set(
      warnedItems.filter((other) => isOutsideSite(outline, other)).map(({ id }) => id),
    ),
    overlappingIds: new Set(overlappedItems.length > 0 ? warnedItems.map(({ id }) => id) : []),
  };
  return (
    <>
      <ClearanceLayer items={[item]} wind={wind} northBearing={northBearing} zoom={zoom} />
      <WarningLayer items={warnedItems} warnings={warnings} zoom={zoom} />
    </>
  );
}
