import fc from 'fast-check';

import { getDistance } from '~/lib/geometry/point';
import { buildItem } from '~/test/builders';

import { createEditor } from './editorDriver';

const tarp = buildItem({ kind: 'tarp', x: 5, y: 4, width: 4, length: 4 });
const livingArea = buildItem({ kind: 'zone', x: 5, y: 4, width: 6, length: 5 });
const chair = buildItem({ kind: 'chair', x: 6, y: 4 });

function selectItem(item, otherItems) {
  const editor = createEditor({ items: [item, ...otherItems] });
  editor.select(item);
  return editor;
}

describe('a drag inside the selected item', () => {
  it('moves it and not the smaller item under the touch', () => {
    const editor = selectItem(tarp, [chair]);

    editor.drag(chair, { x: 7, y: 4 });

    expect(editor.items[0].x).toBe(6);
  });

  it('moves it from just inside a corner', () => {
    const editor = selectItem(tarp, []);

    editor.drag({ x: 6.95, y: 5.95 }, { x: 7.45, y: 6.45 });

    expect(editor.items).toEqual([{ ...tarp, x: 5.5, y: 4.5 }]);
  });
});

it("moves a tent that lies at the rotate handle's usual position", () => {
  const { end } = selectItem(tarp, []).handles.rotateStem;
  const tent = buildItem({ ...end, width: 1.5, length: 1.5 });
  const editor = selectItem(tarp, [tent]);

  editor.drag(tent, { x: tent.x + 3, y: tent.y });

  expect(editor.items).toMatchObject([tarp, { x: tent.x + 3 }]);
});

it("puts no handle within a touch target's radius of another item's centre", () => {
  const positions = fc.record({
    x: fc.integer({ min: 0, max: 40 }),
    y: fc.integer({ min: 0, max: 32 }),
  });
  fc.assert(
    fc.property(fc.array(positions, { minLength: 1, maxLength: 12 }), (points) => {
      const chairs = points.map(({ x, y }) => buildItem({ kind: 'chair', x: x / 4, y: y / 4 }));
      const { rotateStem, resizeHandles } = selectItem(tarp, chairs).handles;

      const handles = [
        ...resizeHandles.map(({ point }) => point),
        ...(rotateStem ? [rotateStem.end] : []),
      ];
      const distancesM = handles.flatMap((handle) =>
        chairs.map((item) => getDistance(handle, item)),
      );
      expect(handles).not.toHaveLength(0);
      expect(Math.min(...distancesM) * 40).toBeGreaterThan(22);
    }),
  );
});

describe('tapping a stack', () => {
  it('selects the next item down on each repeated tap, then the first again', () => {
    const editor = createEditor({ items: [livingArea, tarp, chair] });

    const selectedIds = Array.from({ length: 4 }, () => {
      editor.tap(chair);
      return editor.state.selectedItemId;
    });

    expect(selectedIds).toEqual([chair.id, tarp.id, livingArea.id, chair.id]);
  });

  it('starts from the smallest item at a new position', () => {
    const editor = createEditor({ items: [livingArea, tarp, chair] });
    editor.tap({ x: 3.5, y: 4 });

    editor.tap(chair);

    expect(editor.state.selectedItemId).toBe(chair.id);
  });
});

describe.each([
  ['tarp', tarp],
  ['living area', livingArea],
])('the furniture of a %s', (_name, carrier) => {
  it('moves with it', () => {
    const editor = selectItem(carrier, [chair]);

    editor.drag(carrier, { x: 6, y: 4.5 });

    expect(editor.items[1]).toMatchObject({ x: 7, y: 4.5 });
  });

  it('turns about its centre with the rotate handle', () => {
    const editor = selectItem(carrier, [chair]);

    editor.drag(editor.handles.rotateStem.end, { x: 10, y: 4 });

    expect(editor.items[1]).toMatchObject({ x: 5, y: 5, rotation: 90 });
  });

  it('turns with a rotation from the inspector', () => {
    const editor = selectItem(carrier, [chair]);

    editor.updateItem(carrier, { rotation: 180 });

    expect(editor.items[1]).toMatchObject({ x: 4, y: 4, rotation: 180 });
  });

  it('returns with it on one undo', () => {
    const editor = selectItem(carrier, [chair]);
    editor.drag(carrier, { x: 6, y: 4.5 });

    editor.dispatch('undo');

    expect(editor.items).toEqual([carrier, chair]);
  });

  it('stays when carrying is switched off', () => {
    const editor = selectItem(carrier, [chair]);
    editor.dispatch('setCarryingContents', false);

    editor.drag(carrier, { x: 6, y: 4.5 });

    expect(editor.items[1]).toEqual(chair);
  });

  it.each([
    ['a locked chair', { locked: true }],
    ['a chair outside it', { x: 9.5 }],
    ['a tent', { kind: 'tent' }],
  ])('does not include %s', (_description, changes) => {
    const editor = selectItem(carrier, [{ ...chair, ...changes }]);

    editor.drag(carrier, { x: 6, y: 4.5 });

    expect(editor.items[1]).toEqual({ ...chair, ...changes });
  });
});
