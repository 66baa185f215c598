import fc from 'fast-check';

import { planRecordSchema } from '~/features/plan/model/plan';
import { getDraftOutlineError } from '~/features/plan/util/outline';
import { buildItem } from '~/test/builders';

import { toRecord } from '../recordSync';
import { createEditor, transitions } from './editorDriver';
import { userActions } from './userActions';

function createEditorWithSteps(stepCount) {
  const editor = createEditor({ items: [buildItem({ x: 0 })] });
  for (let x = 1; x <= stepCount; x++) editor.updateItem(editor.items[0], { x });
  return editor;
}

function repeatAction(editor, type, count) {
  for (let index = 0; index < count; index++) editor.dispatch(type);
}

it('keeps the latest 50 undo steps', () => {
  const editor = createEditorWithSteps(60);

  repeatAction(editor, 'undo', 60);

  expect(editor.items[0].x).toBe(10);
});

it('discards the redo steps on a new edit', () => {
  const editor = createEditorWithSteps(2);
  editor.dispatch('undo');

  editor.updateItem(editor.items[0], { y: 7 });

  expect(editor.state.future).toEqual([]);
});

it('leaves the wind and the sun time out of the history', () => {
  const editor = createEditorWithSteps(1);
  const wind = { source: 'manual', fromDeg: 45, speedMs: 5 };
  editor.dispatch('updateRecord', { plan: { wind, sunOffsetMinutes: 120 } });

  editor.dispatch('undo');

  expect(editor.state).toMatchObject({ details: { wind, sunOffsetMinutes: 120 }, past: [] });
});

it('never restores a link to deleted gear', () => {
  const tent = buildItem({ gearId: '22222222-2222-4222-8222-222222222222' });
  const editor = createEditor({ items: [tent] });
  editor.dispatch('deleteItem', tent.id);

  editor.dispatch('unlinkDeletedGear', new Set());
  editor.dispatch('undo');

  expect(editor.items).toEqual([{ ...tent, gearId: undefined }]);
});

describe('after any sequence of up to 50 actions', () => {
  const sequences = fc.array(userActions, { maxLength: 50, size: 'max' });

  function runSequence(sequence) {
    const editor = createEditor({ items: [buildItem()] });
    const initialDocument = editor.document;
    sequence.forEach((perform) => perform(editor));
    return { editor, initialDocument };
  }

  it('undoing every step restores the initial document', () => {
    fc.assert(
      fc.property(sequences, (sequence) => {
        const { editor, initialDocument } = runSequence(sequence);

        repeatAction(editor, 'undo', 50);

        expect(editor.document).toBe(initialDocument);
      }),
      { numRuns: 40 },
    );
  });

  it('redoing as many steps as were undone restores the document', () => {
    fc.assert(
      fc.property(sequences, fc.nat(50), (sequence, requestedCount) => {
        const { editor } = runSequence(sequence);
        const { document, past } = editor.state;
        const stepCount = Math.min(requestedCount, past.length);

        repeatAction(editor, 'undo', stepCount);
        repeatAction(editor, 'redo', stepCount);

        expect(editor.document).toBe(document);
      }),
      { numRuns: 40 },
    );
  });
});

describe('10,000 random actions', () => {
  /** The state before and after each action. */
  const steps = [];
  const editor = createEditor({ items: [buildItem()] });

  beforeAll(() => {
    for (const perform of fc.sample(userActions, 10_000)) {
      const before = editor.state;
      perform(editor);
      steps.push({ before, after: editor.state });
    }
  });

  function getEdits() {
    return steps.filter(({ before, after }) => after.document !== before.document);
  }

  it('edit the document thousands of times', () => {
    expect(getEdits().length).toBeGreaterThan(2000);
  });

  it('keep the outline valid and every value in range', () => {
    const invalidEdit = getEdits().find(({ after }) => {
      const record = toRecord(after, new Date(0));
      return (
        !planRecordSchema.safeParse(record).success || getDraftOutlineError(record.draftVertices)
      );
    });

    expect(invalidEdit?.after.document).toBeUndefined();
  });

  it('can each be reverted exactly, by one undo or, after an undo, one redo', () => {
    const inexactEdit = getEdits().find(({ before, after }) => {
      const wasUndo = after.document === before.past.at(-1);
      return transitions[wasUndo ? 'redo' : 'undo'](after).document !== before.document;
    });

    expect(inexactEdit?.after.document).toBeUndefined();
  });
});
