import type { EditorDocument, EditorState } from '../model/editorState';
import { idleGesture } from '../model/gesture';

const maxUndoStepCount = 50;

/** Sets `document`, and clears the gesture and any selection that referred to the previous one. */
export function setDocument(state: EditorState, document: EditorDocument): EditorState {
  const hasSameVertices =
    document.outline === state.document.outline &&
    document.draftVertices === state.document.draftVertices;
  const hasSelectedItem = document.items.some((item) => item.id === state.selectedItemId);
  const isVertexListEmpty = state.overlaySheet === 'vertexList' && document.outline.length === 0;
  return {
    ...state,
    document,
    gesture: idleGesture,
    rejection: null,
    overlaySheet: isVertexListEmpty ? null : state.overlaySheet,
    selectedItemId: hasSelectedItem ? state.selectedItemId : null,
    selectedVertexIndex: hasSameVertices ? state.selectedVertexIndex : null,
    editedEdgeIndex: hasSameVertices ? state.editedEdgeIndex : null,
  };
}

function haveSameElements(first: readonly unknown[], second: readonly unknown[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      (element, index) =>
        element === second[index] || JSON.stringify(element) === JSON.stringify(second[index]),
    )
  );
}

export function areDocumentsEqual(first: EditorDocument, second: EditorDocument): boolean {
  return (
    haveSameElements(first.outline, second.outline) &&
    haveSameElements(first.draftVertices, second.draftVertices) &&
    haveSameElements(first.items, second.items)
  );
}

/** Applies `changes` as one undo step. Changes that alter nothing add no step. */
export function commitChanges(state: EditorState, changes: Partial<EditorDocument>): EditorState {
  const document = { ...state.document, ...changes };
  if (areDocumentsEqual(document, state.document)) return state;
  return {
    ...setDocument(state, document),
    past: [...state.past, state.document].slice(-maxUndoStepCount),
    future: [],
  };
}

export function undoStep(state: EditorState): EditorState {
  const document = state.past.at(-1);
  if (!document) return state;
  return {
    ...setDocument(state, document),
    past: state.past.slice(0, -1),
    future: [state.document, ...state.future],
  };
}

export function redoStep(state: EditorState): EditorState {
  const [document, ...future] = state.future;
  if (!document) return state;
  return { ...setDocument(state, document), past: [...state.past, state.document], future };
}
