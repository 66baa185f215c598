import { moveVertex, type OutlineEditResult } from '~/features/plan/util/outlineEdits';
import type { Point } from '~/lib/geometry/point';
import { roundTo } from '~/lib/math';

import type { EditorState } from '../model/editorState';
import { commitChanges } from './history';
import { getVertices, isOutlineClosed } from './selectors';

export function snapToStep(value: number, step: number): number {
  return roundTo(Math.round(value / step) * step, 3);
}

export function snapVertex({ x, y }: Point, { vertexStepM }: EditorState): Point {
  return { x: snapToStep(x, vertexStepM), y: snapToStep(y, vertexStepM) };
}

/** Commits the result of `edit` as the closed or the unfinished outline, or records its rejection. */
export function editVertices(
  state: EditorState,
  edit: (vertices: Point[], isClosed: boolean) => OutlineEditResult,
  isClosed = isOutlineClosed(state.document),
): EditorState {
  const result = edit(getVertices(state.document), isClosed);
  if (!result.ok) return { ...state, rejection: { reason: result.reason } };
  return commitChanges(
    state,
    isClosed ? { outline: result.vertices, draftVertices: [] } : { draftVertices: result.vertices },
  );
}

export function commitVertexMove(state: EditorState, index: number, point: Point): EditorState {
  return editVertices(state, (vertices, isClosed) => moveVertex(vertices, index, point, isClosed));
}
