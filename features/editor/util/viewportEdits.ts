import {
  fitViewport,
  getPlanBounds,
  getVisibleBounds,
  minZoom,
  type ScreenRect,
  type Size,
} from '~/features/scene/util/viewport';
import { expandBounds, getBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintPolygon } from '~/lib/geometry/footprint';

import type { EditorState } from '../model/editorState';
import { getRotateHandleStem } from './handles';
import {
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

export function fitPlan(state: EditorState): EditorState {
  const { document } = state;
  const bounds = getPlanBounds(getVertices(document), document.items);
  const isClosed = isOutlineClosed(document);
  const viewport = fitViewport(
    isClosed ? bounds : expandBounds(bounds, openGroundMarginM),
    getPlanArea(state),
    {
      paddingPx: isEditingOutline(state) ? outlineFitPaddingPx : fitPaddingPx,
      zoomRange: [minZoom, isClosed ? maxFitZoom : maxOpenGroundZoom],
    },
  );
  return { ...state, viewport, isFitted: true };
}

/**
 * The smallest shift that brings a range into view. A range that is longer than the view stays
 * where it is while enough of it shows, and is centred otherwise.
 */
function getRevealShift(min: number, max: number, viewMin: number, viewMax: number): number {
  const viewLength = viewMax - viewMin;
  if (max - min <= viewLength) return Math.max(0, viewMin - min) + Math.min(0, viewMax - max);
  const shownLength = Math.min(max, viewMax) - Math.max(min, viewMin);
  return shownLength >= viewLength / 2 ? 0 : (viewMin + viewMax - min - max) / 2;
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
  const view = getPlanAreaBounds(state);
  const shiftXM = getRevealShift(bounds.minX, bounds.maxX, view.minX, view.maxX);
  const shiftYM = getRevealShift(bounds.minY, bounds.maxY, view.minY, view.maxY);
  if (shiftXM === 0 && shiftYM === 0) return state;

  const { zoom, offsetX, offsetY } = state.viewport;
  return {
    ...state,
    viewport: { zoom, offsetX: offsetX + shiftXM * scale, offsetY: offsetY + shiftYM * scale },
  };
}

export function setVisibleSize(state: EditorState, { width, height }: Size): EditorState {
  if (width === state.visibleArea.width && height === state.visibleArea.height) return state;
  const resizedState = { ...state, visibleArea: { x: 0, y: 0, width, height } };
  // The ground must not move under a finger.
  if (state.gesture.kind !== 'idle') return resizedState;
  return revealSelection(state.isFitted ? fitPlan(resizedState) : resizedState);
}
