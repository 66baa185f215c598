import { maxItemCount, type PlacedItem } from '~/features/plan/model/placedItem';
import {
  closeOutline,
  deleteVertex,
  insertVertex,
  setEdgeLength,
} from '~/features/plan/util/outlineEdits';
import type { Size, Viewport } from '~/features/scene/util/viewport';
import type { Bounds } from '~/lib/geometry/bounds';
import { getMidpoint, type Point } from '~/lib/geometry/point';
import type { ItemTemplate } from '~/lib/items/itemKinds';

import type {
  EditorDocument,
  EditorMode,
  EditorState,
  ItemChanges,
  ItemUpdate,
  LayoutPreview,
  PlanDetails,
  RecordExtras,
} from '../model/editorState';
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
  getCommittedEdges,
  getDrawnOutline,
  getVertices,
  isOutlineClosed,
  isToolSheetOpen,
} from './selectors';
import { defaultVertexStepM } from './touchTolerances';
import { commitVertexMove, editVertices } from './vertexEdits';
import { fitPlan, revealSelection, setVisibleSize, showBounds } from './viewportEdits';

type Layout = Pick<EditorDocument, 'outline' | 'items'>;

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

function setOutline(state: EditorState, vertices: Point[]): EditorState {
  return fitIfEdited(
    state,
    editVertices(state, () => closeOutline(vertices), true),
  );
}

function closeOutlineIfValid(state: EditorState): EditorState {
  const result = closeOutline(state.document.draftVertices);
  return result.ok ? { ...editVertices(state, () => result, true), isFitted: true } : state;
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

function setMode(state: EditorState, mode: EditorMode): EditorState {
  const selectedItemId = mode === 'outline' ? null : state.selectedItemId;
  // Drawing clears `isFitted`, so the next sheet could otherwise cover the finished outline.
  const hasFinishedOutline =
    state.mode === 'outline' && mode !== 'outline' && isOutlineClosed(state.document);
  const isFitted = state.isFitted || hasFinishedOutline;
  return setOverlaySheet({ ...state, mode, selectedItemId, isFitted }, null);
}

function selectItem(state: EditorState, itemId: string | null): EditorState {
  const item = findItem(state, itemId);
  if (!item) return { ...state, selectedItemId: null, isViewportHeld: true };
  const selection = { selectedItemId: item.id, mode: 'select', isViewportHeld: true } as const;
  return revealSelection({ ...cancelGesture(state), ...selection });
}

function splitEdge(state: EditorState, edgeIndex: number): EditorState {
  const edge = getCommittedEdges(state.document)[edgeIndex];
  if (!edge) return state;
  const point = getMidpoint(edge.start, edge.end);
  return editVertices(state, (vertices, isClosed) =>
    insertVertex(vertices, edgeIndex, point, isClosed),
  );
}

export type Transition = (state: EditorState, ...parameters: never[]) => EditorState;

/** Every change of the editor's state. The store exposes each as an action of the same name. */
export function createTransitions(generateId: () => string) {
  return {
    // Each of these is at most one undo step.
    addItem: (state, template: ItemTemplate) => addItem(state, template, generateId()),
    addItems: (state, items: readonly PlacedItem[]) => fitIfEdited(state, addItems(state, items)),
    duplicateItem: (state, itemId: string) => duplicateItem(state, itemId, generateId()),
    /** Undefined clears an optional field. A move or a rotation includes the item's carried items. */
    updateItem: (state, itemId: string, changes: ItemChanges) =>
      revealSelection(updateItem(state, itemId, changes)),
    /** Changes exactly the listed items. */
    updateItems: (state, updates: readonly ItemUpdate[]) =>
      revealSelection(updateItems(state, updates)),
    deleteItem,
    reorderItem,
    replaceLayout: (state, layout: Layout) => fitIfEdited(state, replaceLayout(state, layout)),
    setOutline,
    clearOutline: (state) => commitChanges(state, { outline: [], draftVertices: [] }),
    closeOutline: (state) => setOutline(state, getVertices(state.document)),
    closeOutlineIfValid: (state) => fitIfEdited(state, closeOutlineIfValid(state)),
    setEdgeLength: (state, edgeIndex: number, lengthM: number) =>
      fitIfEdited(
        state,
        editVertices(state, (vertices, isClosed) =>
          setEdgeLength(vertices, edgeIndex, lengthM, isClosed),
        ),
      ),
    moveVertex: (state, vertexIndex: number, point: Point) =>
      keepOutlineFitted(state, commitVertexMove(state, vertexIndex, point)),
    splitEdge,
    deleteVertex: (state, vertexIndex: number) =>
      editVertices(state, (vertices, isClosed) => deleteVertex(vertices, vertexIndex, isClosed)),
    undo: (state) => keepOutlineFitted(state, undoStep(state)),
    redo: (state) => keepOutlineFitted(state, redoStep(state)),

    // A single touch on the canvas.
    pressPointer,
    movePointer,
    releasePointer,
    cancelGesture,

    /** Saved without an undo step. Undefined clears an optional field. */
    updateRecord: (
      state,
      { plan, ...extras }: { plan?: Partial<PlanDetails> } & Partial<RecordExtras>,
    ) => ({
      ...state,
      details: { ...state.details, ...plan },
      extras: { ...state.extras, ...extras },
    }),

    // Changes that other screens make while the editor is mounted.
    syncRecord,
    unlinkDeletedGear,

    // Not saved.
    setMode,
    openSheet: (state, sheetId: string) => setOverlaySheet(state, sheetId),
    closeSheet: (state) => setOverlaySheet(state, null),
    setPreview,
    selectItem,
    selectVertex: (state, selectedVertexIndex: number) => ({ ...state, selectedVertexIndex }),
    setTappedPoint: (state, tappedPoint: Point) => ({ ...state, tappedPoint }),
    setRotationSnapped: (state, isRotationSnapped: boolean) => ({ ...state, isRotationSnapped }),
    setCarryingContents: (state, isCarryingContents: boolean) => ({ ...state, isCarryingContents }),
    /** Null restores the default step. */
    setVertexStep: (state, stepM: number | null) => ({
      ...state,
      vertexStepM: stepM ?? defaultVertexStepM,
    }),
    closeEdgeLengthDialog: (state) => ({ ...state, editedEdgeIndex: null }),
    dismissRejection: (state) => ({ ...state, rejection: null }),
    setViewport: (state, viewport: Viewport) => ({
      ...cancelGesture(state),
      viewport,
      isFitted: false,
    }),
    setVisibleSize: (state, size: Size, hasMarkerBand: boolean = false) =>
      setVisibleSize({ ...state, hasMarkerBand }, size),
    /** Fits `bounds`, in plan metres, into the visible area. */
    showBounds: (state, bounds: Bounds) => showBounds(cancelGesture(state), bounds),
    fitViewport: (state) => fitPlan(cancelGesture(state)),
  } satisfies Record<string, Transition>;
}
