import { useShallow } from 'zustand/react/shallow';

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

import {
  useEditor,
  useEditorFrame,
  useItems,
  useRestingItems,
  useZoom,
} from '../../hooks/useEditor';
import { getDraggedItemId, getLiveVertices, isOutlineClosed } from '../../util/selectors';

// Each layer of the scene, connected to the store. The dragged item has components of its own, so
// a frame of a drag re-renders nothing else.

/** The grid is redrawn only when the fingers lift. This covers a screen's travel at minimum zoom. */
const gridMarginM = 90;

export function CanvasSite() {
  const outline = useEditorFrame(
    useShallow((state) =>
      isOutlineClosed(state.document) ? getLiveVertices(state) : state.document.outline,
    ),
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
  return <ZonesLayer items={useItems()} hiddenItemId={useEditor(getDraggedItemId)} />;
}

export function CanvasItems() {
  return <ItemsLayer items={useItems()} hiddenItemId={useEditor(getDraggedItemId)} />;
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
