import { moveVertex } from '~/features/plan/util/outlineEdits';
import { toMetres } from '~/features/scene/util/viewport';
import { addPoints, getDistance, type Point } from '~/lib/geometry/point';

import type { EditorState } from '../model/editorState';
import { idleGesture, type Gesture, type HitTarget } from '../model/gesture';
import { getDisplacement, getMovedItem, getResizedItem, getRotatedItem } from './dragDrafts';
import { findTargetAt } from './hitTest';
import { updateItems } from './itemEdits';
import { getScale, getVertices, isOutlineClosed } from './selectors';
import { applyTap } from './taps';
import { dragThresholdPx } from './touchTolerances';
import { commitVertices, snapVertex } from './vertexEdits';
import { revealSelection } from './viewportEdits';

/** Idle when `target` cannot be dragged; the finger then pans. */
function beginDrag(target: HitTarget, startPoint: Point): Gesture {
  switch (target.kind) {
    case 'item':
      if (target.item.locked) return idleGesture;
      return { ...target, kind: 'movingItem', startPoint, draftItem: target.item };
    case 'rotateHandle':
      return { ...target, kind: 'rotating', startPoint, draftItem: target.item };
    case 'resizeHandle':
      return { ...target, kind: 'resizing', startPoint, draftItem: target.item };
    case 'vertex':
      return { ...target, kind: 'movingVertex', startPoint, draftVertex: target.vertex };
    default:
      return idleGesture;
  }
}

export function canPressPan(gesture: Gesture): boolean {
  return (
    gesture.kind === 'pressing' && beginDrag(gesture.target, gesture.startPoint).kind === 'idle'
  );
}

function continueGesture(state: EditorState, gesture: Gesture, point: Point): Gesture {
  if (gesture.kind === 'idle') return gesture;
  const drag = { startPoint: gesture.startPoint, point };
  switch (gesture.kind) {
    case 'pressing':
      return getDistance(gesture.startPoint, point) * getScale(state) < dragThresholdPx
        ? gesture
        : continueGesture(state, beginDrag(gesture.target, gesture.startPoint), point);
    case 'movingItem':
      return { ...gesture, draftItem: getMovedItem(gesture.item, drag) };
    // Most moves of a snapped drag change nothing, and then keep the gesture's identity.
    case 'rotating': {
      const draftItem = getRotatedItem(gesture.item, drag, state.isRotationSnapped);
      return draftItem.rotation === gesture.draftItem.rotation
        ? gesture
        : { ...gesture, draftItem };
    }
    case 'resizing': {
      const draftItem = getResizedItem(gesture.item, gesture.corner, drag);
      const { width, length } = gesture.draftItem;
      const isSameSize = draftItem.width === width && draftItem.length === length;
      return isSameSize ? gesture : { ...gesture, draftItem };
    }
    case 'movingVertex': {
      const draftVertex = snapVertex(addPoints(gesture.vertex, getDisplacement(drag)));
      const isUnmoved = getDistance(draftVertex, gesture.draftVertex) === 0;
      return isUnmoved ? gesture : { ...gesture, draftVertex };
    }
  }
}

export function pressPointer(state: EditorState, screenPoint: Point): EditorState {
  const startPoint = toMetres(screenPoint, state.viewport);
  const target = findTargetAt(state, startPoint);
  return { ...state, gesture: { kind: 'pressing', target, startPoint } };
}

export function movePointer(state: EditorState, screenPoint: Point): EditorState {
  const gesture = continueGesture(state, state.gesture, toMetres(screenPoint, state.viewport));
  return gesture === state.gesture ? state : { ...state, gesture };
}

export function cancelGesture(state: EditorState): EditorState {
  return state.gesture.kind === 'idle' ? state : { ...state, gesture: idleGesture };
}

/** Selection changes only here, so a touch that turns into a pinch selects nothing. */
export function releasePointer(state: EditorState): EditorState {
  const { gesture, document } = state;
  const idleState = cancelGesture(state);
  switch (gesture.kind) {
    case 'idle':
      return state;
    case 'pressing':
      return applyTap(idleState, gesture.target, gesture.startPoint);
    case 'movingVertex':
      return commitVertices(
        { ...idleState, isFitted: false },
        moveVertex(
          getVertices(document),
          gesture.index,
          gesture.draftVertex,
          isOutlineClosed(document),
        ),
      );
    default:
      return revealSelection({
        ...updateItems(idleState, [gesture.draftItem]),
        selectedItemId: gesture.item.id,
      });
  }
}
