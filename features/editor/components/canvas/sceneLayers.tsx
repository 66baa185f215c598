import { getPlacementWarnings } from '~/features/plan';
import {
  ClearanceLayer,
  getVisibleBounds,
  GridLayer,
  ItemsLayer,
  SiteLayer,
  WarningLayer,
  ZonesLayer,
} from '~/features/scene';
import { expandBounds } from '~/lib/geometry/bounds';

import { useEditor, useEditorPlan, useNonDraggedItems, useZoom } from '../../hooks/useEditor';
import {
  getDraggedItemId,
  getDrawnItems,
  getLiveVertices,
  isOutlineClosed,
} from '../../util/selectors';

// Each layer of the scene, connected to the store. The dragged item has components of its own, so
// a frame of a drag re-renders nothing else.

/** The grid is redrawn only when the fingers lift. This covers a screen's travel at minimum zoom. */
const gridMarginM = 90;

export function CanvasSite() {
  const outline = useEditor((state) =>
    isOutlineClosed(state.document) ? getLiveVertices(state) : state.document.outline,
  );
  return <SiteLayer outline={outline} zoom={useZoom()} />;
}

export function CanvasGrid({ magnification = 1 }: { magnification?: number }) {
  const bounds = useEditor(({ viewport, visibleArea }) =>
    expandBounds(getVisibleBounds(viewport, visibleArea), gridMarginM),
  );
  const zoom = useZoom();
  return <GridLayer bounds={bounds} zoom={zoom * magnification} />;
}

export function CanvasZones() {
  return <ZonesLayer items={useEditor(getDrawnItems)} hiddenItemId={useEditor(getDraggedItemId)} />;
}

export function CanvasItems() {
  return <ItemsLayer items={useEditor(getDrawnItems)} hiddenItemId={useEditor(getDraggedItemId)} />;
}

export function CanvasClearances() {
  const items = useNonDraggedItems();
  const { wind, northBearing } = useEditorPlan();
  return <ClearanceLayer items={items} wind={wind} northBearing={northBearing} zoom={useZoom()} />;
}

export function CanvasWarnings() {
  const items = useNonDraggedItems();
  const outline = useEditor((state) => state.document.outline);
  const zoom = useZoom();
  return <WarningLayer items={items} warnings={getPlacementWarnings(outline, items)} zoom={zoom} />;
}
