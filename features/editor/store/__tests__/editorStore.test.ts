import { randomUUID } from 'node:crypto';

import { buildItem, buildPlanRecord } from '~/test/builders';

import { createEditorState } from '../../util/recordSync';
import { getDrawnItems } from '../../util/selectors';
import { createEditorStore } from '../editorStore';

const tent = buildItem({ x: 3, y: 4 });
const layout = [{ ...tent, x: 6 }];

function createStore() {
  const record = buildPlanRecord({ items: [tent] });
  return createEditorStore(createEditorState(record, { width: 800, height: 800 }), randomUUID);
}

it('returns true for an accepted edit', () => {
  expect(createStore().actions.deleteItem(tent.id)).toBe(true);
});

it('returns false for a rejected edit', () => {
  expect(createStore().actions.setOutline([{ x: 0, y: 0 }])).toBe(false);
});

it('draws previewed items without changing the document', () => {
  const store = createStore();

  store.actions.setPreview({ items: layout });

  expect(getDrawnItems(store.getState())).toEqual(layout);
  expect(store.getState().document.items).toEqual([tent]);
});

it('ends a preview when its sheet closes', () => {
  const store = createStore();
  store.actions.openSheet('arrange');
  store.actions.setPreview({ items: layout });

  store.actions.closeSheet();

  expect(getDrawnItems(store.getState())).toEqual([tent]);
});
