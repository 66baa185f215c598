import { cornerControlExtentPx, markerBandPx } from '~/features/scene/util/controlBounds';
import { clearSiteOfControls } from '~/features/scene/util/siteFit';
import {
  fitViewport,
  getPlanBounds,
  getVisibleBounds,
  panIntoView,
  type Size,
} from '~/features/scene/util/viewport';
import { containsBounds, expandBounds, getBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';

import type { EditorState } from '../model/editorState';
import {
  getActiveSheet,
  getScale,
  getSelectedItem,
  getVertices,
  isEditingOutline,
  isOutlineClosed,
  isToolSheetOpen,
} from './selectors';
import { resizeHandleRadiusPx, selectionPaddingPx } from './touchTolerances';

const fitPaddingPx = 16;
/** Includes the handles and length labels on the outline. */
const outlineFitPaddingPx = 34;
const vertexHandleExtentPx = 10;
/** Fits the largest plan that `planSchema` accepts. */
const minFitZoom = 0.002;
const maxFitZoom = 1.5;
/** An outline that is not closed is fitted with this margin, for its next vertices. */
const draftMarginM = 2;
const maxDraftZoom = 0.75;
/** How far a resize handle reaches beyond its item's bounds, at any rotation. */
const handleExtentPx = selectionPaddingPx * Math.SQRT2 + resizeHandleRadiusPx;
const revealMarginPx = handleExtentPx + 4;

export function fitPlan(state: EditorState): EditorState {
  const { preview, visibleArea } = state;
  const document = { ...state.document, outline: preview?.outline ?? state.document.outline };
  const bounds = getPlanBounds(getVertices(document), document.items);
  const isClosed = isOutlineClosed(document);
  const paddingPx = isEditingOutline(state) ? outlineFitPaddingPx : fitPaddingPx;
  const wholePlanViewport = fitViewport(
    isClosed ? bounds : expandBounds(bounds, draftMarginM),
    visibleArea,
    { paddingPx, zoomRange: [minFitZoom, isClosed ? maxFitZoom : maxDraftZoom] },
  );
  // Select mode shows the wind marker too.
  const hasWindMarker = state.details.wind !== undefined && getActiveSheet(state) === 'select';
  const viewport = clearSiteOfControls(wholePlanViewport, document, visibleArea, {
    paddingPx: state.hasMarkerBand || hasWindMarker ? markerBandPx : paddingPx,
    cornerPx: cornerControlExtentPx + (isEditingOutline(state) ? vertexHandleExtentPx : 0),
    minZoom: minFitZoom,
  });
  return { ...state, viewport, isFitted: true, isViewportHeld: false };
}

export function showBounds(state: EditorState, bounds: Bounds): EditorState {
  const zoomRange = [minFitZoom, maxFitZoom] as const;
  const viewport = fitViewport(bounds, state.visibleArea, { paddingPx: fitPaddingPx, zoomRange });
  return { ...state, viewport, isFitted: false };
}

/** Pans to the selection if the sheet covers it or a handle, or if its centre is out of view. */
export function revealSelection(state: EditorState): EditorState {
  const item = getSelectedItem(state);
  if (!item) return state;
  const bounds = getFootprintBounds(item);
  const handlesMaxY = bounds.maxY + handleExtentPx / getScale(state);
  const requiredBounds = getBounds([item, { x: item.x, y: handlesMaxY }]);
  if (containsBounds(getVisibleBounds(state.viewport, state.visibleArea), requiredBounds))
    return state;
  const paddedBounds = expandBounds(bounds, revealMarginPx / getScale(state));
  return { ...state, viewport: panIntoView(state.viewport, paddedBounds, state.visibleArea) };
}

/** Refits even at an unchanged size, because the padding depends on the sheet. */
export function setVisibleSize(state: EditorState, { width, height }: Size): EditorState {
  const resizedState = { ...state, visibleArea: { width, height } };
  // `viewport` must not change during a touch.
  if (state.gesture.kind !== 'idle') return resizedState;
  const isWindowResized = width !== state.visibleArea.width;
  const shouldRefit =
    state.isFitted && (!state.isViewportHeld || isWindowResized || isToolSheetOpen(state));
  return revealSelection(shouldRefit ? fitPlan(resizedState) : resizedState);
}

/** False when the user has moved the plan, or when the sheet has grown over the outline. */
export function isWholePlanShown({
  isFitted,
  document,
  viewport,
  visibleArea,
}: EditorState): boolean {
  return (
    isFitted && containsBounds(getVisibleBounds(viewport, visibleArea), getBounds(document.outline))
  );
}
