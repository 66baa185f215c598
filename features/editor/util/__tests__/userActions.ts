import fc from 'fast-check';

import { addPoints } from '~/lib/geometry/point';
import { defaultDimensions, itemKinds } from '~/lib/items/itemKinds';
import { buildRectangle } from '~/test/builders';

import { getSelectedItem, getVertices } from '../selectors';

function createNumbers(min, max) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

const points = fc.record({ x: createNumbers(-5, 20), y: createNumbers(-5, 20) });
const displacements = fc.oneof(
  { weight: 9, arbitrary: fc.record({ x: createNumbers(-6, 6), y: createNumbers(-6, 6) }) },
  {
    weight: 1,
    arbitrary: fc.record({ x: createNumbers(-3000, 3000), y: createNumbers(-3000, 3000) }),
  },
);
const itemChanges = fc.record(
  {
    width: createNumbers(-5, 40),
    length: createNumbers(-5, 40),
    heightM: createNumbers(-5, 40),
    rotation: createNumbers(-800, 800),
    guyLineMarginM: createNumbers(-1, 8),
    shape: fc.constantFrom('rect', 'circle'),
    label: fc.string({ maxLength: 250, size: 'max' }),
    locked: fc.boolean(),
  },
  { requiredKeys: [] },
);

function pickElement(elements, index) {
  return elements[index % elements.length];
}

/** Items, vertices and the selected item's handles. */
function getGrabPoints({ state, handles }) {
  if (state.mode === 'outline') return [{ x: 0, y: 0 }, ...getVertices(state.document)];
  if (!handles?.rotateStem) return [{ x: 0, y: 0 }, ...state.document.items];
  const resizePoints = handles.resizeHandles.map(({ point }) => point);
  return [getSelectedItem(state), handles.rotateStem.end, ...resizePoints];
}

/** Generates functions of the editor driver that call `perform` with generated arguments. */
function defineAction(arbitraries, perform, weight = 1) {
  const arbitrary = fc
    .tuple(...arbitraries)
    .map((values) => (editor) => perform(editor, ...values));
  return { weight, arbitrary };
}

function defineItemAction(name, arbitraries, weight = 1) {
  return defineAction(
    [fc.nat(), ...arbitraries],
    (editor, index, ...values) =>
      editor.dispatch(name, pickElement(editor.items, index)?.id, ...values),
    weight,
  );
}

/** Everything a user can do to the document, with values both in and out of range. */
export const userActions = fc.oneof(
  defineAction([points], (editor, point) => editor.tap(point), 6),
  defineAction(
    [fc.nat()],
    (editor, index) => editor.tap(pickElement(getGrabPoints(editor), index)),
    2,
  ),
  defineAction(
    [fc.nat(), displacements, fc.constantFrom('releasePointer', 'releasePointer', 'cancelGesture')],
    (editor, index, displacement, ending) => {
      const start = pickElement(getGrabPoints(editor), index);
      editor.press(start);
      editor.move(addPoints(start, displacement));
      editor.dispatch(ending);
    },
    8,
  ),
  defineAction(
    [fc.constantFrom(...itemKinds)],
    (editor, kind) => editor.addItem({ kind, ...defaultDimensions[kind] }),
    2,
  ),
  defineAction(
    [fc.nat(), itemChanges],
    (editor, index, changes) => editor.updateItem(pickElement(editor.items, index) ?? {}, changes),
    2,
  ),
  defineItemAction('duplicateItem', []),
  defineItemAction('deleteItem', [], 4),
  defineItemAction('reorderItem', [fc.constantFrom('forward', 'back')]),
  defineAction(
    [fc.constantFrom('outline', 'place', 'select')],
    (editor, mode) => editor.dispatch('setMode', mode),
    2,
  ),
  defineAction([createNumbers(0, 30), createNumbers(0, 30)], (editor, widthM, lengthM) =>
    editor.dispatch('setOutline', buildRectangle(widthM, lengthM)),
  ),
  defineAction([fc.nat(6), createNumbers(0, 40)], (editor, edgeIndex, lengthM) =>
    editor.dispatch('setEdgeLength', edgeIndex, lengthM),
  ),
  defineAction([fc.nat(6), points], (editor, vertexIndex, point) =>
    editor.dispatch('moveVertex', vertexIndex, point),
  ),
  defineAction([fc.nat(6)], (editor, edgeIndex) => editor.dispatch('splitEdge', edgeIndex)),
  defineAction([fc.nat(6)], (editor, vertexIndex) => editor.dispatch('deleteVertex', vertexIndex)),
  defineAction(
    [fc.constantFrom('clearOutline', 'closeOutline', 'fitViewport')],
    (editor, type) => editor.dispatch(type),
    2,
  ),
  defineAction(
    [fc.constantFrom('undo', 'undo', 'redo')],
    (editor, type) => editor.dispatch(type),
    4,
  ),
);
