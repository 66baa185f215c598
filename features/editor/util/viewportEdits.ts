import {
  fitViewport,
  getPlanBounds,
  getVisibleBounds,
  minZoom,
  type ScreenRect,
  type Size,
} from '~/features/scene/util/viewport';
import { expandBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';

import type { EditorState } from '../model/editorState';
import { getScale, getSelectedItem, getVertices, isOutlineClosed } from './selectors';

/** The row that holds the north arrow and the mode control. */
export const topControlsHeightPx = 62;

/** Leaves room for the handles and length labels on the outline. */
const fitPaddingPx = 30;
const maxFitZoom = 1.5;
/** Open ground around a plan that has no outline yet. */
const openGroundMarginM = 2;
const revealMarginPx = 12;

export function hasModeControl({ overlaySheet }: EditorState): boolean {
  return overlaySheet === null || overlaySheet === 'checkLayout';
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
  const viewport = fitViewport(
    isOutlineClosed(document) ? bounds : expandBounds(bounds, openGroundMarginM),
    getPlanArea(state),
    {
      paddingPx: fitPaddingPx,
      zoomRange: [minZoom, isOutlineClosed(document) ? maxFitZoom : 0.75],
    },
  );
  return { ...state, viewport, isFitted: true };
}

/** The smallest shift of a range that brings it into view, or centres it if it is too long. */
function getRevealShift(min: number, max: number, viewMin: number, viewMax: number): number {
  if (min <= viewMin && max >= viewMax) return 0;
  if (max - min > viewMax - viewMin) return (viewMin + viewMax - min - max) / 2;
  return Math.max(0, viewMin - min) + Math.min(0, viewMax - max);
}

/** Pans just far enough that the selected item is clear of the sheet and the screen's edges. */
export function revealSelection(state: EditorState): EditorState {
  const item = getSelectedItem(state);
  if (!item) return state;
  const scale = getScale(state);
  const bounds = expandBounds(getFootprintBounds(item), revealMarginPx / scale);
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
