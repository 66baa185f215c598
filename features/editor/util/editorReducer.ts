import { maxItemCount } from '~/features/plan/model/placedItem';
import {
  closeOutline,
  deleteVertex,
  insertVertex,
  moveVertex,
  setEdgeLength,
} from '~/features/plan/util/outlineEdits';
import { getMidpoint } from '~/lib/geometry/point';

import type { EditorAction, Layout } from '../model/editorAction';
import type { EditorState, LayoutPreview } from '../model/editorState';
import { cancelGesture, movePointer, pressPointer, releasePointer } from './gestures';
import { commitChanges, redoStep, undoStep } from './history';
import {
  addItem,
  addItems,
  deleteItem,
  duplicateItem,
  normalizeItem,
  reorderItem,
  updateItem,
  updateItems,
} from './itemEdits';
import { syncRecord, unlinkDeletedGear } from './recordSync';
import {
  findItem,
  getDrawnOutline,
  getOutlineEdges,
  getVertices,
  isOutlineClosed,
  isToolSheetOpen,
} from './selectors';
import { defaultVertexStepM } from './touchTolerances';
import { commitVertices } from './vertexEdits';
import { fitPlan, revealSelection, setVisibleSize, showBounds } from './viewportEdits';

function replaceLayout(state: EditorState, layout: Layout): EditorState {
  if (layout.items.length > maxItemCount)
    return { ...state, rejection: { reason: 'tooManyItems' } };
  const result = closeOutline(layout.outline);
  if (!result.ok) return { ...state, rejection: { reason: result.reason } };
  const items = layout.items.map((item) => normalizeItem({ ...item, planId: state.details.id }));
  return commitChanges(state, { outline: result.vertices, draftVertices: [], items });
}

function fitIfEdited(state: EditorState, editedState: EditorState): EditorState {
  return editedState.document === state.document ? editedState : fitPlan(editedState);
}

function keepOutlineFitted(state: EditorState, nextState: EditorState): EditorState {
  const hasOtherVertices = getVertices(nextState.document) !== getVertices(state.document);
  return state.isFitted && hasOtherVertices ? fitPlan(nextState) : nextState;
}

function closeOutlineIfValid(state: EditorState): EditorState {
  const result = closeOutline(state.document.draftVertices);
  return result.ok ? { ...commitVertices(state, result, true), isFitted: true } : state;
}

function setOverlaySheet(state: EditorState, overlaySheet: string | null): EditorState {
  const isDrawing = overlaySheet === null && state.mode === 'outline';
  const nextState = {
    ...cancelGesture(isDrawing ? state : closeOutlineIfValid(state)),
    overlaySheet,
    preview: null,
    tappedPoint: null,
    selectedVertexIndex: null,
    isViewportHeld: false,
  };
  // A tool describes the whole plan. The `setVisibleSize` after the new sheet's layout does the fit.
  return { ...nextState, isFitted: nextState.isFitted || isToolSheetOpen(nextState) };
}

function setPreview(state: EditorState, preview: LayoutPreview): EditorState {
  const nextState = { ...cancelGesture(state), preview, selectedItemId: null };
  const hasOtherOutline = getDrawnOutline(nextState) !== getDrawnOutline(state);
  return hasOtherOutline ? fitPlan(nextState) : nextState;
}

export function reduceEditor(state: EditorState, action: EditorAction): EditorState {
  const vertices = getVertices(state.document);
  const isClosed = isOutlineClosed(state.document);

  switch (action.type) {
    case 'addItem':
      return addItem(state, action.template, action.newItemId);
    case 'addItems':
      return fitIfEdited(state, addItems(state, action.items));
    case 'duplicateItem':
      return duplicateItem(state, action.itemId, action.newItemId);
    case 'updateItem':
      return revealSelection(updateItem(state, action.itemId, action.changes));
    case 'updateItems':
      return revealSelection(updateItems(state, action.updates));
    case 'deleteItem':
      return deleteItem(state, action.itemId);
    case 'reorderItem':
      return reorderItem(state, action.itemId, action.direction);
    case 'replaceLayout':
      return fitIfEdited(state, replaceLayout(state, action.layout));

    case 'setOutline':
      return fitIfEdited(state, commitVertices(state, closeOutline(action.vertices), true));
    case 'clearOutline':
      return commitChanges(state, { outline: [], draftVertices: [] });
    case 'closeOutline':
      return fitIfEdited(state, commitVertices(state, closeOutline(vertices), true));
    case 'closeOutlineIfValid':
      return fitIfEdited(state, closeOutlineIfValid(state));
    case 'setEdgeLength': {
      const result = setEdgeLength(vertices, action.edgeIndex, action.lengthM, isClosed);
      return fitIfEdited(state, commitVertices(state, result));
    }
    case 'moveVertex': {
      const result = moveVertex(vertices, action.vertexIndex, action.point, isClosed);
      return keepOutlineFitted(state, commitVertices(state, result));
    }
    case 'splitEdge': {
      const edge = getOutlineEdges(vertices, isClosed)[action.edgeIndex];
      if (!edge) return state;
      const midpoint = getMidpoint(edge.start, edge.end);
      return commitVertices(state, insertVertex(vertices, action.edgeIndex, midpoint, isClosed));
    }
    case 'deleteVertex':
      return commitVertices(state, deleteVertex(vertices, action.vertexIndex, isClosed));

    case 'undo':
      return keepOutlineFitted(state, undoStep(state));
    case 'redo':
      return keepOutlineFitted(state, redoStep(state));

    case 'pressPointer':
      return pressPointer(state, action.screenPoint);
    case 'movePointer':
      return movePointer(state, action.screenPoint);
    case 'releasePointer':
      return releasePointer(state);
    case 'cancelGesture':
      return cancelGesture(state);

    case 'updateRecord':
      return {
        ...state,
        details: { ...state.details, ...action.details },
        extras: { ...state.extras, ...action.extras },
      };
    case 'syncRecord':
      return syncRecord(state, action.record, action.previousRecord);
    case 'unlinkDeletedGear':
      return unlinkDeletedGear(state, action.existingGearIds);

    case 'setMode': {
      const selectedItemId = action.mode === 'outline' ? null : state.selectedItemId;
      // Drawing clears `isFitted`, so the next sheet could otherwise cover the finished outline.
      const hasFinishedOutline = state.mode === 'outline' && action.mode !== 'outline' && isClosed;
      const isFitted = state.isFitted || hasFinishedOutline;
      return setOverlaySheet({ ...state, mode: action.mode, selectedItemId, isFitted }, null);
    }
    case 'setOverlaySheet':
      return setOverlaySheet(state, action.sheet);
    case 'selectItem': {
      const item = findItem(state, action.itemId);
      if (!item) return { ...state, selectedItemId: null, isViewportHeld: true };
      const selection = { selectedItemId: item.id, mode: 'select', isViewportHeld: true } as const;
      return revealSelection({ ...cancelGesture(state), ...selection });
    }
    case 'selectVertex':
      return { ...state, selectedVertexIndex: action.vertexIndex };
    case 'setRotationSnapped':
      return { ...state, isRotationSnapped: action.isSnapped };
    case 'setPreview':
      return setPreview(state, action.preview);
    case 'setCarryingContents':
      return { ...state, isCarryingContents: action.isCarrying };
    case 'setVertexStep':
      return { ...state, vertexStepM: action.stepM ?? defaultVertexStepM };
    case 'closeEdgeLengthDialog':
      return { ...state, editedEdgeIndex: null };
    case 'dismissRejection':
      return { ...state, rejection: null };

    case 'setViewport':
      return { ...cancelGesture(state), viewport: action.viewport, isFitted: false };
    case 'setVisibleSize':
      return setVisibleSize(
        { ...state, hasMarkerBand: action.hasMarkerBand ?? false },
        action.size,
      );
    case 'showBounds':
      return showBounds(cancelGesture(state), action.bounds);
    case 'fitViewport':
      return fitPlan(cancelGesture(state));
  }
}
