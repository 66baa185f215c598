import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlanWind } from '~/features/plan';
import type { DayPeriod } from '~/features/sun';
import type { Point } from '~/lib/geometry/point';
import type { ItemTemplate } from '~/lib/items/itemKinds';

import type { EditorAction, ItemUpdate, Layout } from '../model/editorAction';
import type { EditorMode, EditorState, ItemChanges, OverlaySheet } from '../model/editorState';
import { reduceEditor } from '../util/editorReducer';

/** Returns false when the reducer refused the action; the canvas then shows the reason. */
export type Dispatch = (action: EditorAction) => boolean;

function createActions(dispatch: Dispatch, generateId: () => string) {
  return {
    addItem: (template: ItemTemplate) =>
      dispatch({ type: 'addItem', template, newItemId: generateId() }),
    duplicateItem: (itemId: string) =>
      dispatch({ type: 'duplicateItem', itemId, newItemId: generateId() }),
    /** An optional field is cleared by passing it as undefined. */
    updateItem: (id: string, changes: ItemChanges) =>
      dispatch({ type: 'updateItems', updates: [{ ...changes, id }] }),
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

    setWind: (wind: PlanWind | undefined) => dispatch({ type: 'setWind', wind }),
    setSunOffset: (sunOffsetMinutes: number) =>
      dispatch({ type: 'setSunOffset', sunOffsetMinutes }),

    setMode: (mode: EditorMode) => dispatch({ type: 'setMode', mode }),
    openSheet: (sheet: OverlaySheet) => dispatch({ type: 'setOverlaySheet', sheet }),
    closeSheet: () => dispatch({ type: 'setOverlaySheet', sheet: null }),
    selectItem: (itemId: string | null) => dispatch({ type: 'selectItem', itemId }),
    selectVertex: (vertexIndex: number) => dispatch({ type: 'selectVertex', vertexIndex }),
    setDayPeriod: (dayPeriod: DayPeriod) => dispatch({ type: 'setDayPeriod', dayPeriod }),
    setSweepTime: (sweepTimeMs: number | null) => dispatch({ type: 'setSweepTime', sweepTimeMs }),
    setRotationSnapped: (isSnapped: boolean) => dispatch({ type: 'setRotationSnapped', isSnapped }),
  };
}

export type EditorActions = ReturnType<typeof createActions>;

export interface EditorStore extends StoreApi<EditorState> {
  dispatch: Dispatch;
  actions: EditorActions;
  /** Skips the frames that continue a drag, Play or the sun slider, which then run no subscriber. */
  settledStore: StoreApi<EditorState>;
}

/** True when `action` changed only the draft of a running drag, or the time in the Sun sheet. */
function isContinuingFrame(action: EditorAction, state: EditorState, nextState: EditorState) {
  if (action.type === 'movePointer') return nextState.gesture.kind === state.gesture.kind;
  if (action.type === 'setSunOffset') return state.overlaySheet === 'sun';
  const isPlaying = state.sweepTimeMs !== null && nextState.sweepTimeMs !== null;
  return isPlaying && action.type === 'setSweepTime';
}

export function createEditorStore(
  initialState: EditorState,
  generateId: () => string,
): EditorStore {
  const store = createStore(() => initialState);
  const settledStore = createStore(() => initialState);

  function dispatch(action: EditorAction): boolean {
    const state = store.getState();
    const nextState = reduceEditor(state, action);
    if (!isContinuingFrame(action, state, nextState)) settledStore.setState(nextState, true);
    store.setState(nextState, true);
    return nextState.rejection === null || nextState.rejection === state.rejection;
  }

  return { ...store, settledStore, dispatch, actions: createActions(dispatch, generateId) };
}
