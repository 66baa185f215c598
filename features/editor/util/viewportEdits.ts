import { markerBandPx } from '~/features/scene/util/markerTrack';
import { clearSiteOfControls } from '~/features/scene/util/siteFit';
import {
  fitViewport,
  getPlanBounds,
  getVisibleBounds,
  minZoom,
  panIntoView,
  type ScreenRect,
  type Size,
} from '~/features/scene/util/viewport';
import { expandBounds, getBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintPolygon } from '~/lib/geometry/footprint';

import type { EditorState } from '../model/editorState';
import { getRotateHandleStem } from './handles';
import {
  getActiveSheet,
  getScale,
  getSelectedItem,
  getVertices,
  isEditingOutline,
  isOutlineClosed,
} from './selectors';

/** The row that holds the north arrow and the mode control. */
export const topControlsHeightPx = 62;

const fitPaddingPx = 16;
/** Leaves room for the handles and length labels on the outline. */
const outlineFitPaddingPx = 34;
const maxFitZoom = 1.5;
/** A plan that has no outline yet is shown with open ground around it to draw on. */
const openGroundMarginM = 2;
const maxOpenGroundZoom = 0.75;
const revealMarginPx = 16;

export function hasModeControl({ overlaySheet }: EditorState): boolean {
  return overlaySheet === null || overlaySheet === 'checkLayout' || overlaySheet === 'vertexList';
}

/** The part of the canvas that neither the sheet nor the mode control covers. */
export function getPlanArea(state: EditorState): ScreenRect {
  const { width, height } = state.visibleArea;
  const y = hasModeControl(state) ? Math.min(topControlsHeightPx, height) : 0;
  return { x: 0, y, width, height: height - y };
}

export function getPlanAreaBounds(state: EditorState): Bounds {
  return getVisibleBounds(state.viewport, getPlanArea(state));
}

/** A plan with a wind shows its marker in Select mode too. */
function hasMarkerBand(state: EditorState): boolean {
  return (
    state.hasMarkerBand || (state.details.wind !== undefined && getActiveSheet(state) === 'select')
  );
}

export function fitPlan(state: EditorState): EditorState {
  const { document } = state;
  const area = getPlanArea(state);
  const bounds = getPlanBounds(getVertices(document), document.items);
  const isClosed = isOutlineClosed(document);
  const wholePlanViewport = fitViewport(
    isClosed ? bounds : expandBounds(bounds, openGroundMarginM),
    area,
    {
      paddingPx: isEditingOutline(state) ? outlineFitPaddingPx : fitPaddingPx,
      zoomRange: [minZoom, isClosed ? maxFitZoom : maxOpenGroundZoom],
    },
  );
  const viewport = clearSiteOfControls(wholePlanViewport, document, area, {
    paddingPx: hasMarkerBand(state) ? markerBandPx : fitPaddingPx,
    hasCornerControls: !hasModeControl(state),
    minZoom,
  });
  return { ...state, viewport, isFitted: true, isFitPending: false };
}

/** Pans just far enough that the selection and its handles are clear of the sheet and the screen's edges. */
export function revealSelection(state: EditorState): EditorState {
  const item = getSelectedItem(state);
  if (!item) return state;
  const scale = getScale(state);
  const handle = getRotateHandleStem(item, scale)?.end ?? item;
  const bounds = expandBounds(
    getBounds([...getFootprintPolygon(item), handle]),
    revealMarginPx / scale,
  );
  const viewport = panIntoView(state.viewport, bounds, getPlanArea(state));
  return viewport === state.viewport ? state : { ...state, viewport };
}

/** Refits even at an unchanged size, because each sheet has its own controls over the plan. */
export function setVisibleSize(state: EditorState, { width, height }: Size): EditorState {
  const resizedState = { ...state, visibleArea: { x: 0, y: 0, width, height } };
  // The ground must not move under a finger.
  if (state.gesture.kind !== 'idle') return { ...resizedState, isFitPending: true };
  return revealSelection(state.isFitted ? fitPlan(resizedState) : resizedState);
}

/**
 * Performs the fit that `setVisibleSize` skipped during a touch, once the finger has lifted. It must
 * not follow `cancelGesture`, which also starts a pan or a pinch.
 */
export function applyPendingFit(state: EditorState): EditorState {
  return state.isFitted && state.isFitPending ? revealSelection(fitPlan(state)) : state;
}
