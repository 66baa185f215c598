import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlacedItem } from '~/features/plan';
import type { Bounds } from '~/lib/geometry/bounds';
import type { Point } from '~/lib/geometry/point';
import type { ItemTemplate } from '~/lib/items/itemKinds';

import type { EditorAction, ItemUpdate, Layout } from '../model/editorAction';
import type {
  EditorMode,
  EditorState,
  ItemChanges,
  LayoutPreview,
  PlanDetails,
  RecordExtras,
} from '../model/editorState';
import { reduceEditor } from '../util/editorReducer';

/** Returns false when the reducer rejected the action; the canvas then shows the reason. */
export type Dispatch = (action: EditorAction) => boolean;

function createActions(dispatch: Dispatch, generateId: () => string) {
  return {
    addItem: (template: ItemTemplate) =>
      dispatch({ type: 'addItem', template, newItemId: generateId() }),
    addItems: (items: readonly PlacedItem[]) => dispatch({ type: 'addItems', items }),
    duplicateItem: (itemId: string) =>
      dispatch({ type: 'duplicateItem', itemId, newItemId: generateId() }),
    /** Undefined clears an optional field. A move or a turn includes the item's carried furniture. */
    updateItem: (itemId: string, changes: ItemChanges) =>
      dispatch({ type: 'updateItem', itemId, changes }),
    /** Changes exactly the listed items, as one undo step. */
    updateItems: (updates: readonly ItemUpdate[]) => dispatch({ type: 'updateItems', updates }),
    deleteItem: (itemId: string) => dispatch({ type: 'deleteItem', itemId }),
    reorderItem: (itemId: string, direction: 'forward' | 'back') =>
      dispatch({ type: 'reorderItem', itemId, direction }),
    replaceLayout: (layout: Layout) => dispatch({ type: 'replaceLayout', layout }),

    setOutline: (vertices: Point[]) => dispatch({ type: 'setOutline', vertices }),
    clearOutline: () => dispatch({ type: 'clearOutline' }),
    closeOutline: () => dispatch({ type: 'closeOutline' }),
    moveVertex: (vertexIndex: number, point: Point) =>
      dispatch({ type: 'moveVertex', vertexIndex, point }),
    splitEdge: (edgeIndex: number) => dispatch({ type: 'splitEdge', edgeIndex }),
    deleteVertex: (vertexIndex: number) => dispatch({ type: 'deleteVertex', vertexIndex }),

    /** Saved without an undo step. An optional field is cleared by passing it as undefined. */
    updateRecord: ({ plan, ...extras }: { plan?: Partial<PlanDetails> } & Partial<RecordExtras>) =>
      dispatch({ type: 'updateRecord', details: plan, extras }),

    setMode: (mode: EditorMode) => dispatch({ type: 'setMode', mode }),
    openSheet: (sheet: string) => dispatch({ type: 'setOverlaySheet', sheet }),
    closeSheet: () => dispatch({ type: 'setOverlaySheet', sheet: null }),
    selectItem: (itemId: string | null) => dispatch({ type: 'selectItem', itemId }),
    selectVertex: (vertexIndex: number) => dispatch({ type: 'selectVertex', vertexIndex }),
    setPreview: (preview: LayoutPreview) => dispatch({ type: 'setPreview', preview }),
    setCarryingContents: (isCarrying: boolean) =>
      dispatch({ type: 'setCarryingContents', isCarrying }),
    /** Fits `bounds`, in plan metres, into the visible area. */
    showBounds: (bounds: Bounds) => dispatch({ type: 'showBounds', bounds }),
    /** Null restores the default step. */
    setVertexStep: (stepM: number | null) => dispatch({ type: 'setVertexStep', stepM }),
    setRotationSnapped: (isSnapped: boolean) => dispatch({ type: 'setRotationSnapped', isSnapped }),
  };
}

export type EditorActions = ReturnType<typeof createActions>;

export interface EditorStore extends StoreApi<EditorState> {
  dispatch: Dispatch;
  actions: EditorActions;
}

export function createEditorStore(
  initialState: EditorState,
  generateId: () => string,
): EditorStore {
  const store = createStore(() => initialState);

  function dispatch(action: EditorAction): boolean {
    const state = store.getState();
    const nextState = reduceEditor(state, action);
    store.setState(nextState, true);
    return nextState.rejection === null || nextState.rejection === state.rejection;
  }

  return { ...store, dispatch, actions: createActions(dispatch, generateId) };
}
