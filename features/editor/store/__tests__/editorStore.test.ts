import { randomUUID } from 'node:crypto';

import { toPixels } from '~/features/scene/util/viewport';
import { buildItem, buildPlanRecord } from '~/test/builders';

import { createEditorState } from '../../util/recordSync';
import { createEditorStore } from '../editorStore';

const tent = buildItem({ x: 3, y: 4 });

function createStore() {
  const record = buildPlanRecord({ items: [tent] });
  return createEditorStore(createEditorState(record, { width: 800, height: 800 }), randomUUID);
}

function dispatchPointer(store, type, point) {
  store.dispatch({ type, screenPoint: toPixels(point, store.getState().viewport) });
}

function createDraggingStore() {
  const store = createStore();
  dispatchPointer(store, 'pressPointer', tent);
  dispatchPointer(store, 'movePointer', { x: 4, y: 4 });
  return store;
}

describe('the settled store', () => {
  it('sees a drag start', () => {
    expect(createDraggingStore().settledStore.getState().gesture.kind).toBe('movingItem');
  });

  it('is not notified of the moves that continue a drag', () => {
    const store = createDraggingStore();
    const listener = jest.fn();
    store.settledStore.subscribe(listener);

    dispatchPointer(store, 'movePointer', { x: 5, y: 4 });

    expect(listener).not.toHaveBeenCalled();
  });

  it('has the last step of Play once it stops', () => {
    const { actions, settledStore } = createStore();
    actions.setSweepTime(0);
    actions.setSunOffset(30);

    actions.setSweepTime(null);

    expect(settledStore.getState().sunOffsetMinutes).toBe(30);
  });
});
