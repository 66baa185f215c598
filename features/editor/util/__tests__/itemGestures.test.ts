import { buildItem } from '~/test/builders';

import { createEditor } from './editorDriver';

/** One point on screen at zoom 1. */
const pointM = 1 / 40;

function createEditorWithSelectedTent(overrides = {}) {
  const tent = buildItem({ x: 5, y: 5, ...overrides });
  const editor = createEditor({ items: [tent] });
  editor.select(tent);
  return editor;
}

it('shows no handles above a sheet that leaves little of the canvas', () => {
  const editor = createEditorWithSelectedTent();

  editor.dispatch('setVisibleSize', { width: 320, height: 130 }, false);

  expect(editor.handles).toEqual({ resizeHandles: [] });
});

describe('tapping', () => {
  it('treats a touch that moves under 8 pt as a tap', () => {
    const tent = buildItem({ x: 5, y: 5 });
    const editor = createEditor({ items: [tent] });

    editor.drag({ x: 5, y: 5 }, { x: 5 + 7.9 * pointM, y: 5 });

    expect(editor.items).toEqual([tent]);
    expect(editor.state.selectedItemId).toBe(tent.id);
  });

  it('selects a chair at 0.25× anywhere in a 44 pt target', () => {
    const chair = buildItem({ kind: 'chair', x: 5, y: 5 });
    const editor = createEditor({ items: [chair] }, { zoom: 0.25 });

    editor.tap({ x: 5 + 2.1, y: 5 - 2.1 });

    expect(editor.state.selectedItemId).toBe(chair.id);
  });

  it('selects a table under a tarp', () => {
    const table = buildItem({ kind: 'table', z: 0 });
    const editor = createEditor({ items: [table, buildItem({ kind: 'tarp', z: 1 })] });

    editor.tap(table);

    expect(editor.state.selectedItemId).toBe(table.id);
  });

  it('selects a chair under a tarp by a near miss', () => {
    const chair = buildItem({ kind: 'chair', x: 5, y: 5 });
    const editor = createEditor({ items: [chair, buildItem({ kind: 'tarp', x: 5, y: 5 })] });

    editor.tap({ x: 5 + 20 * pointM, y: 5 });

    expect(editor.state.selectedItemId).toBe(chair.id);
  });

  it("selects a table that its chairs' targets cover", () => {
    const table = buildItem({ kind: 'table', x: 5, y: 5 });
    const chairs = [4.3, 5.7].map((y) => buildItem({ kind: 'chair', x: 5, y }));
    const editor = createEditor({ items: [table, ...chairs] }, { zoom: 0.5 });

    editor.tap(table);

    expect(editor.state.selectedItemId).toBe(table.id);
  });

  it('clears the selection on empty ground', () => {
    const editor = createEditorWithSelectedTent();

    editor.tap({ x: 9, y: 9 });

    expect(editor.state.selectedItemId).toBeNull();
  });

  it('reports the tapped point to an overlay sheet', () => {
    const editor = createEditor();
    editor.dispatch('openSheet', 'sun');

    editor.tap({ x: 2, y: 3 });

    expect(editor.state.tappedPoint).toEqual({ x: expect.closeTo(2), y: expect.closeTo(3) });
  });
});

describe('moving', () => {
  it('keeps the grab offset', () => {
    const editor = createEditor({ items: [buildItem({ x: 5, y: 5 })] });

    editor.drag({ x: 6, y: 4 }, { x: 8, y: 5 });

    expect(editor.items[0]).toMatchObject({ x: 7, y: 6 });
  });

  it('leaves the document alone until release', () => {
    const editor = createEditor({ items: [buildItem({ x: 5, y: 5 })] });

    editor.press({ x: 5, y: 5 });
    editor.move({ x: 8, y: 5 });

    expect(editor.items).toEqual(editor.record.items);
  });

  it('makes one undo step of a gesture with many moves', () => {
    const editor = createEditor({ items: [buildItem({ x: 5, y: 5 })] });

    editor.drag({ x: 5, y: 5 }, { x: 6, y: 5 }, { x: 7, y: 5 }, { x: 8, y: 5 });

    expect(editor.state.past).toHaveLength(1);
  });

  it('does not move a locked item', () => {
    const editor = createEditorWithSelectedTent({ locked: true });

    editor.drag({ x: 5, y: 5 }, { x: 8, y: 5 });

    expect(editor.items).toEqual(editor.record.items);
  });

  it('moves a selected chair instead of catching one of its handles', () => {
    const chair = buildItem({ kind: 'chair', x: 5, y: 5 });
    const editor = createEditor({ items: [chair] });
    editor.select(chair);

    editor.drag({ x: 5.25, y: 5.25 }, { x: 7.25, y: 5.25 });

    expect(editor.items).toEqual([{ ...chair, x: 7 }]);
  });

  it('drops the drag when undo is pressed during it', () => {
    const editor = createEditorWithSelectedTent();
    editor.updateItem(editor.items[0], { label: 'Lin' });

    editor.press({ x: 5, y: 5 });
    editor.move({ x: 8, y: 5 });
    editor.dispatch('undo');
    editor.release();

    expect(editor.items).toEqual(editor.record.items);
  });
});

describe('rotating', () => {
  it.each([
    { isSnapped: true, expectedRotation: 45 },
    { isSnapped: false, expectedRotation: 51 },
  ])(
    'turns to $expectedRotation° when isSnapped is $isSnapped',
    ({ isSnapped, expectedRotation }) => {
      const editor = createEditorWithSelectedTent();
      editor.dispatch('setRotationSnapped', isSnapped);

      editor.drag(editor.handles.rotateStem.end, { x: 10, y: 1 });

      expect(editor.items[0].rotation).toBe(expectedRotation);
    },
  );

  it('keeps the grab offset', () => {
    const editor = createEditorWithSelectedTent();
    editor.dispatch('setRotationSnapped', false);
    const distanceM = 5 - editor.handles.rotateStem.end.y;
    const offsetM = 18 * pointM;

    editor.drag({ x: 5 + offsetM, y: 5 - distanceM }, { x: 5 + distanceM, y: 5 + offsetM });

    expect(editor.items[0].rotation).toBe(90);
  });

  it('changes nothing while the finger stays within one snap step', () => {
    const editor = createEditorWithSelectedTent();
    editor.press(editor.handles.rotateStem.end);
    editor.move({ x: 10, y: 0 });
    const { state } = editor;

    editor.move({ x: 10.1, y: 0 });

    expect(editor.state).toBe(state);
  });
});

describe('resizing', () => {
  function dragFrontRightHandle(editor, displacement, grabOffsetM = 0) {
    const { point } = editor.handles.resizeHandles[2];
    const start = { x: point.x + grabOffsetM, y: point.y };
    editor.drag(start, { x: start.x + displacement.x, y: start.y + displacement.y });
  }

  it('keeps the opposite corner fixed', () => {
    const editor = createEditorWithSelectedTent();

    dragFrontRightHandle(editor, { x: 1, y: 2 });

    expect(editor.items[0]).toMatchObject({ width: 4, length: 5, x: 5.5, y: 6 });
  });

  it('keeps the grab offset', () => {
    const editor = createEditorWithSelectedTent();

    dragFrontRightHandle(editor, { x: 1, y: 0 }, 18 * pointM);

    expect(editor.items[0].width).toBe(4);
  });

  it("follows a rotated item's own axes", () => {
    const editor = createEditorWithSelectedTent({ rotation: 90 });

    dragFrontRightHandle(editor, { x: 0, y: 1 });

    expect(editor.items[0]).toMatchObject({ width: 4, length: 3, x: 5, y: 5.5 });
  });

  it('stops at the minimum size instead of flipping', () => {
    const editor = createEditorWithSelectedTent();

    dragFrontRightHandle(editor, { x: -6, y: 0 });

    expect(editor.items[0]).toMatchObject({ width: 0.2, x: 3.6 });
  });
});
