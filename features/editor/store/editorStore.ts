import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EditorState } from '../model/editorState';
import { createTransitions, type Transition } from '../util/transitions';

type Transitions = ReturnType<typeof createTransitions>;

/** An action returns false when its edit was rejected; the canvas then shows the reason. */
type Action<Bound> = Bound extends (state: EditorState, ...parameters: infer Parameters) => unknown
  ? (...parameters: Parameters) => boolean
  : never;

export type EditorActions = { [Name in keyof Transitions]: Action<Transitions[Name]> };

export interface EditorStore extends StoreApi<EditorState> {
  actions: EditorActions;
}

export function createEditorStore(
  initialState: EditorState,
  generateId: () => string,
): EditorStore {
  const store = createStore(() => initialState);

  function createAction(transition: Transition) {
    return (...parameters: never[]) => {
      const state = store.getState();
      const nextState = transition(state, ...parameters);
      store.setState(nextState, true);
      return nextState.rejection === null || nextState.rejection === state.rejection;
    };
  }

  const actions = Object.fromEntries(
    Object.entries(createTransitions(generateId)).map(([name, transition]) => [
      name,
      createAction(transition),
    ]),
  );
  return { ...store, actions: actions as EditorActions };
}
