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
import type { EditorState } from '../model/editorState';
import { cancelGesture, movePointer, pressPointer, releasePointer } from './gestures';
import { commitChanges, redoStep, undoStep } from './history';
import {
  addItem,
  addItems,
  deleteItem,
  duplicateItem,
  normalizeItem,
  reorderItem,
  updateItems,
} from './itemEdits';
import { syncRecord, unlinkDeletedGear } from './recordSync';
import { findItem, getOutlineEdges, getVertices, isOutlineClosed } from './selectors';
import { commitVertices } from './vertexEdits';
import {
  applyPendingFit,
  fitPlan,
  hasModeControl,
  revealSelection,
  setVisibleSize,
} from './viewportEdits';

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

function setOverlaySheet(state: EditorState, overlaySheet: string | null): EditorState {
  const nextState = {
    ...cancelGesture(state),
    overlaySheet,
    previewItems: null,
    tappedPoint: null,
    selectedVertexIndex: null,
  };
  // Sun and Weather describe the whole plan, so they show all of it. The fit itself waits for the
  // `setVisibleSize` that follows the new sheet's layout.
  return { ...nextState, isFitted: state.isFitted || !hasModeControl(nextState) };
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
      return applyPendingFit(releasePointer(state));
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
      // Drawing holds the ground still, so the next sheet could otherwise hide the finished site.
      const hasFinishedOutline = state.mode === 'outline' && action.mode !== 'outline' && isClosed;
      const isFitted = state.isFitted || hasFinishedOutline;
      return setOverlaySheet({ ...state, mode: action.mode, selectedItemId, isFitted }, null);
    }
    case 'setOverlaySheet':
      return setOverlaySheet(state, action.sheet);
    case 'selectItem': {
      const item = findItem(state, action.itemId);
      if (!item) return { ...state, selectedItemId: null };
      return revealSelection({ ...cancelGesture(state), selectedItemId: item.id, mode: 'select' });
    }
    case 'selectVertex':
      return { ...state, selectedVertexIndex: action.vertexIndex };
    case 'setRotationSnapped':
      return { ...state, isRotationSnapped: action.isSnapped };
    case 'setPreviewItems':
      return { ...cancelGesture(state), previewItems: action.items, selectedItemId: null };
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
    case 'fitViewport':
      return fitPlan(cancelGesture(state));
  }
}
