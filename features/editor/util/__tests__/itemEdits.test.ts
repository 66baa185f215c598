import { getPlacementWarnings } from '~/features/plan/util/placementWarnings';
import { toScreenPoint } from '~/features/scene/util/viewport';
import { defaultDimensions } from '~/lib/items/itemKinds';
import { buildItem, buildRectangle } from '~/test/builders';

import { createEditor } from './editorDriver';

const tentTemplate = { kind: 'tent', ...defaultDimensions.tent };

function getIdsByZ(items) {
  return [...items].sort((first, second) => first.z - second.z).map(({ id }) => id);
}

describe('adding an item', () => {
  it('selects the new item', () => {
    const editor = createEditor();

    editor.addItem(tentTemplate);

    expect(editor.state.selectedItemId).toBe(editor.items[0].id);
  });

  it('puts each item on free ground inside the site', () => {
    const editor = createEditor();

    editor.addItem(tentTemplate);
    editor.addItem(tentTemplate);

    expect(getPlacementWarnings(editor.document.outline, editor.items)).toEqual({
      outsideSiteIds: new Set(),
      overlappingIds: new Set(),
    });
  });

  it('puts the item in view when the site is panned out of view', () => {
    const editor = createEditor();
    const viewport = { zoom: 1, offsetX: -4000, offsetY: -4000 };
    editor.dispatch('setViewport', viewport);

    editor.addItem(tentTemplate);

    const { xPx: x, yPx: y } = toScreenPoint(editor.items[0], viewport);
    expect(Math.max(Math.abs(x - 400), Math.abs(y - 400))).toBeLessThan(400);
  });

  it('refuses item 501', () => {
    const editor = createEditor({ items: Array.from({ length: 500 }, () => buildItem()) });

    editor.addItem(tentTemplate);

    expect(editor.state.rejection).toEqual({ reason: 'tooManyItems' });
    expect(editor.items).toHaveLength(500);
  });
});

describe('updating items', () => {
  it.each([
    [{ rotation: 359.9 }, { rotation: 0 }],
    [{ rotation: -15 }, { rotation: 345 }],
    [{ width: 0 }, { width: 0.2 }],
    [{ length: 31 }, { length: 30 }],
    [{ heightM: 16 }, { heightM: 15 }],
    [{ x: -5000 }, { x: -1000 }],
  ])('normalizes %j to %j', (changes, expected) => {
    const editor = createEditor({ items: [buildItem()] });

    editor.updateItem(editor.items[0], changes);

    expect(editor.items[0]).toMatchObject(expected);
  });

  it("keeps a circle's length equal to its width", () => {
    const editor = createEditor({ items: [buildItem({ kind: 'shade' })] });

    editor.updateItem(editor.items[0], { width: 6 });

    expect(editor.items[0].length).toBe(6);
  });

  it('changes several items in one undo step', () => {
    const editor = createEditor({ items: [buildItem(), buildItem()] });
    const updates = editor.items.map(({ id }) => ({ id, rotation: 90 }));

    editor.dispatch('updateItems', updates);
    editor.dispatch('undo');

    expect(editor.items).toEqual(editor.record.items);
  });

  it('adds no undo step when nothing changes', () => {
    const editor = createEditor({ items: [buildItem()] });

    editor.updateItem(editor.items[0], { width: 3 });

    expect(editor.state.past).toEqual([]);
  });
});

it('duplicates a locked item as an unlocked copy beside it', () => {
  const original = buildItem({ label: 'Lin', locked: true });
  const editor = createEditor({ items: [original] });

  editor.dispatch('duplicateItem', original.id);

  expect(editor.items[1].label).toBe('Lin');
  expect(editor.items[1].locked).toBeUndefined();
  expect(getPlacementWarnings([], editor.items).overlappingIds.size).toBe(0);
});

it('clears the selection when the selected item is deleted', () => {
  const item = buildItem();
  const editor = createEditor({ items: [item] });
  editor.select(item);

  editor.dispatch('deleteItem', item.id);

  expect(editor.state.selectedItemId).toBeNull();
});

describe('reordering', () => {
  const [table, distantCar, tarp] = [
    buildItem({ kind: 'table', z: 0 }),
    buildItem({ kind: 'car', x: 20, z: 1 }),
    buildItem({ kind: 'tarp', z: 2 }),
  ];

  it('brings an item forward past the next item that it overlaps', () => {
    const editor = createEditor({ items: [table, distantCar, tarp] });

    editor.dispatch('reorderItem', table.id, 'forward');

    expect(getIdsByZ(editor.items)).toEqual([distantCar.id, tarp.id, table.id]);
  });

  it('sends an item back past the next item that it overlaps', () => {
    const editor = createEditor({ items: [table, distantCar, tarp] });

    editor.dispatch('reorderItem', tarp.id, 'back');

    expect(getIdsByZ(editor.items)).toEqual([tarp.id, table.id, distantCar.id]);
  });
});

it('replaces the outline and the items in one undo step', () => {
  const editor = createEditor({ outline: [] });
  const layout = { outline: buildRectangle(6, 6), items: [buildItem()] };

  editor.dispatch('replaceLayout', layout);

  expect(editor.document).toEqual({ ...layout, draftVertices: [] });
  expect(editor.state.past).toHaveLength(1);
});

it('removes the guy lines when their margin is set to 0', () => {
  const tent = buildItem({ guyLineMarginM: 1 });
  const editor = createEditor({ items: [tent] });

  editor.updateItem(tent, { guyLineMarginM: 0 });

  expect(editor.items[0]).not.toHaveProperty('guyLineMarginM');
});
