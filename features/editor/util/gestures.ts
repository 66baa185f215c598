import { shallow } from 'zustand/vanilla/shallow';

import type { PlacedItem } from '~/features/plan/model/placedItem';
import { moveCarriedItems } from '~/features/plan/util/carriedItems';
import { getVisibleBounds, toPlanPoint, type ScreenPoint } from '~/features/scene/util/viewport';
import { doBoundsOverlap } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';
import { addPoints, getDistance, subtractPoints, type Point } from '~/lib/geometry/point';

import type { EditorState } from '../model/editorState';
import { idleGesture, type Gesture, type HitTarget, type ItemDrag } from '../model/gesture';
import { getAlignmentGuides, getAlignmentLines } from './alignment';
import { getDraftAt } from './dragDrafts';
import { findTargetAt } from './hitTest';
import { normalizeItem, updateItems } from './itemEdits';
import { findCarriedItems, getScale } from './selectors';
import { applyTap } from './taps';
import { dragThresholdPx, rotationStepDeg } from './touchTolerances';
import { commitVertexMove, snapVertex } from './vertexEdits';
import { revealSelection } from './viewportEdits';

function createMove(state: EditorState, item: PlacedItem, startPoint: Point): Gesture {
  const { items, outline } = state.document;
  const carriedItems = findCarriedItems(state, item);
  const visibleBounds = getVisibleBounds(state.viewport, state.visibleArea);
  const others = items.filter(
    (other) =>
      other !== item &&
      !carriedItems.includes(other) &&
      doBoundsOverlap(getFootprintBounds(other), visibleBounds),
  );
  const guides = getAlignmentGuides(item, others, outline);
  return {
    kind: 'movingItem',
    item,
    draftItem: item,
    carriedItems,
    guides,
    alignmentLines: [],
    startPoint,
  };
}

/** Idle when `target` cannot be dragged. */
function createDrag(state: EditorState, target: HitTarget, startPoint: Point): Gesture {
  switch (target.kind) {
    case 'item':
      return target.item.locked ? idleGesture : createMove(state, target.item, startPoint);
    case 'rotateHandle': {
      const carriedItems = findCarriedItems(state, target.item);
      const stepDeg = state.isRotationSnapped ? rotationStepDeg : 1;
      return {
        ...target,
        kind: 'rotating',
        startPoint,
        draftItem: target.item,
        carriedItems,
        stepDeg,
      };
    }
    case 'resizeHandle':
      return { ...target, kind: 'resizing', startPoint, draftItem: target.item, carriedItems: [] };
    case 'vertex':
      return { ...target, kind: 'movingVertex', startPoint, draftVertex: target.vertex };
    default:
      return idleGesture;
  }
}

/** The dragged item and its carried furniture as they would be on release. */
export function getDraftItems({ item, draftItem, carriedItems }: ItemDrag): PlacedItem[] {
  return [draftItem, ...moveCarriedItems(carriedItems, item, draftItem)];
}

/** Most moves of a snapped drag change nothing, and then keep the gesture's identity. */
function continueGesture(state: EditorState, gesture: Gesture, point: Point): Gesture {
  switch (gesture.kind) {
    case 'idle':
      return gesture;
    case 'pressing':
      return getDistance(gesture.startPoint, point) * getScale(state) < dragThresholdPx
        ? gesture
        : continueGesture(state, gesture.drag, point);
    case 'movingVertex': {
      const displacement = subtractPoints(point, gesture.startPoint);
      const draftVertex = snapVertex(addPoints(gesture.vertex, displacement), state);
      return getDistance(draftVertex, gesture.draftVertex) === 0
        ? gesture
        : { ...gesture, draftVertex };
    }
    default: {
      const draftItem = normalizeItem(getDraftAt(gesture, point, getScale(state)));
      if (shallow(draftItem, gesture.draftItem)) return gesture;
      if (gesture.kind !== 'movingItem') return { ...gesture, draftItem };
      const alignmentLines = getAlignmentLines(gesture.item, draftItem, gesture.guides);
      return { ...gesture, draftItem, alignmentLines };
    }
  }
}

export function pressPointer(state: EditorState, screenPoint: ScreenPoint): EditorState {
  const startPoint = toPlanPoint(screenPoint, state.viewport);
  const target = findTargetAt(state, startPoint);
  const drag = createDrag(state, target, startPoint);
  return {
    ...state,
    gesture: { kind: 'pressing', target, startPoint, drag },
    isViewportHeld: true,
  };
}

export function movePointer(state: EditorState, screenPoint: ScreenPoint): EditorState {
  const gesture = continueGesture(state, state.gesture, toPlanPoint(screenPoint, state.viewport));
  return gesture === state.gesture ? state : { ...state, gesture };
}

export function cancelGesture(state: EditorState): EditorState {
  return state.gesture.kind === 'idle' ? state : { ...state, gesture: idleGesture };
}

/** Selection changes only here, so a touch that turns into a pinch selects nothing. */
export function releasePointer(state: EditorState): EditorState {
  const { gesture } = state;
  const idleState = cancelGesture(state);
  switch (gesture.kind) {
    case 'idle':
      return state;
    case 'pressing':
      return applyTap(idleState, gesture.target, gesture.startPoint);
    case 'movingVertex':
      return commitVertexMove(
        { ...idleState, isFitted: false },
        gesture.index,
        gesture.draftVertex,
      );
    default:
      return revealSelection({
        ...updateItems(idleState, getDraftItems(gesture)),
        selectedItemId: gesture.item.id,
      });
  }
}
