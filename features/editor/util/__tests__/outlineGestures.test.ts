import { buildRectangle } from '~/test/builders';

import { createEditor } from './editorDriver';

const triangle = buildRectangle(6, 6).slice(0, 3);

function createOutlineEditor(recordOverrides = {}) {
  const editor = createEditor(recordOverrides);
  editor.dispatch('setMode', 'outline');
  return editor;
}

function createDraftEditor(draftVertices) {
  return createOutlineEditor({ outline: [], draftVertices });
}

describe('an open outline', () => {
  it('snaps a tapped vertex to 0.5 m', () => {
    const editor = createDraftEditor([]);

    editor.tap({ x: 2.3, y: -0.2 });

    expect(editor.document.draftVertices).toEqual([{ x: 2.5, y: 0 }]);
  });

  it('closes on a tap on its first vertex', () => {
    const editor = createDraftEditor(triangle);

    editor.tap(triangle[0]);

    expect(editor.document).toMatchObject({ outline: triangle, draftVertices: [] });
  });

  it.each([
    ['tooFewVertices', triangle.slice(0, 2)],
    ['zeroArea', [0, 3, 6].map((x) => ({ x, y: 0 }))],
    ['selfIntersection', [...triangle, { x: 10, y: 4 }]],
  ])('refuses to close with the reason %s', (reason, draftVertices) => {
    const editor = createDraftEditor(draftVertices);

    editor.tap(draftVertices[0]);

    expect(editor.state.rejection).toEqual({ reason });
    expect(editor.document.outline).toEqual([]);
  });

  it('refuses vertex 101', () => {
    const zigzag = Array.from({ length: 100 }, (_, x) => ({ x, y: x % 2 }));
    const editor = createDraftEditor(zigzag);

    editor.tap({ x: 101, y: 5 });

    expect(editor.state.rejection).toEqual({ reason: 'tooManyVertices' });
  });

  it('ignores the second tap of a double tap', () => {
    const editor = createDraftEditor(triangle);

    editor.tap({ x: 1, y: 6 });
    editor.tap({ x: 1, y: 6 });

    expect(editor.document.draftVertices).toHaveLength(4);
    expect(editor.state.rejection).toBeNull();
  });

  it('adds no vertex when the finger drags across empty ground', () => {
    const editor = createDraftEditor([]);

    editor.drag({ x: 1, y: 1 }, { x: 4, y: 4 });

    expect(editor.document.draftVertices).toEqual([]);
  });
});

describe('a closed outline', () => {
  it('moves a dragged vertex by the travel of the finger, snapped to 0.5 m', () => {
    const editor = createOutlineEditor();

    editor.drag({ x: 10.3, y: 8 }, { x: 12.4, y: 9.4 });

    expect(editor.document.outline[2]).toEqual({ x: 12, y: 9.5 });
  });

  it('refuses a vertex drag that makes two edges cross', () => {
    const editor = createOutlineEditor();

    editor.drag({ x: 10, y: 8 }, { x: 5, y: -3 });

    expect(editor.state.rejection).toEqual({ reason: 'selfIntersection' });
    expect(editor.document.outline).toEqual(buildRectangle(10, 8));
  });

  it('inserts a vertex where an edge is tapped', () => {
    const editor = createOutlineEditor();

    editor.tap({ x: 2, y: 0.2 });

    expect(editor.document.outline[1]).toEqual({ x: 2, y: 0 });
  });

  it('deletes the tapped vertex', () => {
    const editor = createOutlineEditor();

    editor.tap({ x: 0, y: 8 });
    editor.dispatch('deleteVertex', editor.state.selectedVertexIndex);

    expect(editor.document.outline).toEqual(buildRectangle(10, 8).slice(0, 3));
  });

  it('keeps its last three vertices', () => {
    const editor = createOutlineEditor({ outline: triangle });

    editor.dispatch('deleteVertex', 0);

    expect(editor.state.rejection).toEqual({ reason: 'tooFewVertices' });
  });

  it('cannot be edited outside Outline mode', () => {
    const editor = createEditor();

    editor.drag({ x: 10, y: 8 }, { x: 12, y: 9 });

    expect(editor.document.outline).toEqual(buildRectangle(10, 8));
  });
});

describe.each([
  ['setMode', 'place'],
  ['openSheet', 'sun'],
  ['openSheet', 'checkLayout'],
])('%s with %j', (name, parameter) => {
  const triangle = [
    { x: 0, y: 0 },
    { x: 6, y: 0 },
    { x: 6, y: 5 },
  ];

  it('closes an outline that can be closed', () => {
    const editor = createEditor({ outline: [], draftVertices: triangle });

    editor.dispatch(name, parameter);

    expect(editor.document).toMatchObject({ outline: triangle, draftVertices: [] });
  });

  it('keeps the vertices of an outline that cannot be closed', () => {
    const draftVertices = triangle.slice(0, 2);
    const editor = createEditor({ outline: [], draftVertices });

    editor.dispatch(name, parameter);

    expect(editor.state).toMatchObject({
      document: { outline: [], draftVertices },
      rejection: null,
    });
  });
});

it('snaps a tapped vertex to the step that a tool has set', () => {
  const editor = createEditor({ outline: [] });
  editor.dispatch('setVertexStep', 0.05);

  editor.tap({ x: 1.23, y: 2.31 });

  expect(editor.document.draftVertices).toEqual([{ x: 1.25, y: 2.3 }]);
});
