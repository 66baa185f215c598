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

/** Commits the edited vertices as the closed or the unfinished outline, or records the rejection. */
export function commitVertices(
  state: EditorState,
  result: OutlineEditResult,
  isClosed = isOutlineClosed(state.document),
): EditorState {
  if (!result.ok) return { ...state, rejection: { reason: result.reason } };
  return commitChanges(
    state,
    isClosed ? { outline: result.vertices, draftVertices: [] } : { draftVertices: result.vertices },
  );
}

export function commitVertexMove(state: EditorState, index: number, point: Point): EditorState {
  const { document } = state;
  return commitVertices(
    state,
    moveVertex(getVertices(document), index, point, isOutlineClosed(document)),
  );
}
