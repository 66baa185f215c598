import type { Haptics } from '~/services';

import type { EditorState } from '../model/editorState';
import type { Gesture } from '../model/gesture';
import { isOutlineClosed } from '../util/selectors';

function countAlignments(gesture: Gesture): number {
  return gesture.kind === 'movingItem' ? gesture.alignmentLines.length : 0;
}

function hasSnapped({ gesture, isRotationSnapped }: EditorState, previousState: EditorState) {
  const previousGesture = previousState.gesture;
  if (gesture.kind === 'rotating' && previousGesture.kind === 'rotating') {
    return isRotationSnapped && gesture.draftItem.rotation !== previousGesture.draftItem.rotation;
  }
  if (countAlignments(gesture) > countAlignments(previousGesture)) return true;
  return gesture.kind === 'movingVertex' && gesture !== previousGesture;
}

function countElements({ document }: EditorState): number {
  return document.outline.length + document.draftVertices.length + document.items.length;
}

/** Plays the feedback, if any, for one change of state. */
export function playHaptics(haptics: Haptics, state: EditorState, previousState: EditorState) {
  if (state.rejection && state.rejection !== previousState.rejection) {
    haptics.playRejection();
  } else if (isOutlineClosed(state.document) && !isOutlineClosed(previousState.document)) {
    haptics.playSuccess();
  } else if (
    hasSnapped(state, previousState) ||
    countElements(state) > countElements(previousState)
  ) {
    haptics.playTick();
  }
}
