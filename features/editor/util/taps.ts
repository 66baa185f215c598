import { appendVertex, closeOutline, insertVertex } from '~/features/plan/util/outlineEdits';
import { getDistance, type Point } from '~/lib/geometry/point';

import type { EditorState } from '../model/editorState';
import type { HitTarget } from '../model/gesture';
import { findItemStackAt } from './hitTest';
import { getScale, isEditingOutline, isOutlineClosed } from './selectors';
import { targetRadiusPx } from './touchTolerances';
import { editVertices, snapVertex } from './vertexEdits';

function tapOutline(state: EditorState, target: HitTarget, point: Point): EditorState {
  const { outline, draftVertices } = state.document;
  switch (target.kind) {
    case 'vertex':
      return target.index === 0 && draftVertices.length > 1
        ? editVertices(state, closeOutline, true)
        : { ...state, selectedVertexIndex: target.index };
    case 'edgeLength':
      return { ...state, editedEdgeIndex: target.index };
    case 'edge': {
      const result = insertVertex(outline, target.index, target.closestPoint);
      const selectedVertexIndex = result.ok ? target.index + 1 : null;
      return { ...editVertices(state, () => result), selectedVertexIndex };
    }
    default: {
      if (isOutlineClosed(state.document)) return { ...state, selectedVertexIndex: null };
      // A refit between two taps would move the next vertex's position on screen.
      const drawingState = { ...state, isFitted: false };
      return editVertices(drawingState, (vertices) =>
        appendVertex(vertices, snapVertex(point, state)),
      );
    }
  }
}

function tapItems(state: EditorState, target: HitTarget, point: Point): EditorState {
  if (state.preview) return { ...state, tappedPoint: point };
  const { tappedPoint, selectedItemId } = state;
  const stack = findItemStackAt(state, point);
  const isRepeated =
    tappedPoint && getDistance(tappedPoint, point) * getScale(state) <= targetRadiusPx;
  const index = isRepeated ? stack.findIndex(({ id }) => id === selectedItemId) + 1 : 0;
  // A tap on a handle with no item beneath it keeps the selection.
  const item = stack[index] ?? stack[0] ?? ('item' in target ? target.item : undefined);
  return {
    ...state,
    selectedItemId: item?.id ?? null,
    mode: item ? 'select' : state.mode,
    tappedPoint: point,
  };
}

/** `point` is in plan metres. */
export function applyTap(state: EditorState, target: HitTarget, point: Point): EditorState {
  return (isEditingOutline(state) ? tapOutline : tapItems)(state, target, point);
}
