import { appendVertex, closeOutline, insertVertex } from '~/features/plan/util/outlineEdits';
import type { Point } from '~/lib/geometry/point';

import type { EditorState } from '../model/editorState';
import type { HitTarget } from '../model/gesture';
import { findItemAt } from './hitTest';
import { getScale, isEditingOutline, isOutlineClosed } from './selectors';
import { commitVertices, snapVertex } from './vertexEdits';
import { revealSelection } from './viewportEdits';

function tapOutline(state: EditorState, target: HitTarget, point: Point): EditorState {
  const { outline, draftVertices } = state.document;
  switch (target.kind) {
    case 'vertex':
      return target.index === 0 && draftVertices.length > 1
        ? commitVertices(state, closeOutline(draftVertices), true)
        : { ...state, selectedVertexIndex: target.index };
    case 'edgeLength':
      return { ...state, editedEdgeIndex: target.index };
    case 'edge': {
      const result = insertVertex(outline, target.index, target.closestPoint);
      const selectedVertexIndex = result.ok ? target.index + 1 : null;
      return { ...commitVertices(state, result), selectedVertexIndex };
    }
    default: {
      if (isOutlineClosed(state.document)) return { ...state, selectedVertexIndex: null };
      // The user is aiming at the ground now, so a taller or shorter sheet must not refit it.
      const drawingState = { ...state, isFitted: false };
      return commitVertices(drawingState, appendVertex(draftVertices, snapVertex(point)));
    }
  }
}

function tapItems(state: EditorState, target: HitTarget, point: Point): EditorState {
  if (state.previewItems) return { ...state, tappedPoint: point };
  // A handle only responds to a drag, so a tap reaches an item that lies beneath it.
  const item =
    findItemAt(state.document.items, point, getScale(state)) ??
    ('item' in target ? target.item : undefined);
  return revealSelection({
    ...state,
    selectedItemId: item?.id ?? null,
    mode: item ? 'select' : state.mode,
    tappedPoint: state.overlaySheet ? point : null,
  });
}

/** `point` is in plan metres. */
export function applyTap(state: EditorState, target: HitTarget, point: Point): EditorState {
  return (isEditingOutline(state) ? tapOutline : tapItems)(state, target, point);
}
