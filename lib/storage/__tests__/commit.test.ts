import { z } from 'zod';

import { createMemoryStorage } from '~/dev/fakes/memoryStorage';

import { openDatabase } from '../database';
import { deleteRecord, putRecord, updateRecord } from '../recordChange';

const noteType = {
  name: 'note',
  version: 1,
  schema: z.object({ id: z.string(), text: z.string().max(10) }),
  getId: (note) => note.id,
};
const initialNotes = [
  { id: 'a', text: 'first' },
  { id: 'b', text: 'second' },
];
const appendMark = updateRecord(noteType, 'a', (note) => ({ ...note, text: `${note.text}!` }));
const changes = [
  putRecord(noteType, { id: 'c', text: 'third' }),
  appendMark,
  deleteRecord(noteType, 'b'),
];
const changedNotes = [
  { id: 'a', text: 'first!' },
  { id: 'c', text: 'third' },
];

async function openNotes() {
  const storage = createMemoryStorage();
  const database = await openDatabase(storage, [noteType]);
  await database.commit(initialNotes.map((note) => putRecord(noteType, note)));
  storage.writeCount = 0;
  const notes = database.getCollection(noteType);
  const getState = () => ({
    memory: notes.getAll(),
    stored: [...storage.values.values()].map((text) => JSON.parse(text).data),
  });
  return { storage, database, notes, getState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('applies every change to storage and memory', async () => {
  const { database, getState } = await openNotes();

  expect(await database.commit(changes)).toBe(true);
  expect(getState()).toEqual({ memory: changedNotes, stored: changedNotes });
});

it('notifies a subscriber once for all changes of a collection', async () => {
  const { database, notes } = await openNotes();
  const listener = jest.fn();
  notes.store.subscribe(listener);

  await database.commit(changes);

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([0, 1, 2])('changes nothing when write %i fails', async (failingIndex) => {
  const { storage, database, getState } = await openNotes();
  storage.shouldFailWrite = (writeIndex) => writeIndex === failingIndex;

  expect(await database.commit(changes)).toBe(false);
  expect(getState()).toEqual({ memory: initialNotes, stored: initialNotes });
});

it('completes a failed rollback before the next commit', async () => {
  const { storage, database, getState } = await openNotes();
  storage.shouldFailWrite = (writeIndex) => writeIndex > 0;
  await database.commit([putRecord(noteType, { id: 'd', text: 'abandoned' }), appendMark]);

  storage.shouldFailWrite = () => false;
  await database.commit(changes);

  expect(getState()).toEqual({ memory: changedNotes, stored: changedNotes });
});

it('keeps retrying an earlier edit of a record whose commit failed', async () => {
  const { storage, database, notes, getState } = await openNotes();
  storage.shouldFailWrite = () => true;
  await notes.save({ id: 'a', text: 'edited' });
  await database.commit([appendMark]);

  storage.shouldFailWrite = () => false;
  await database.retryFailedWrites();

  expect(getState().stored).toContainEqual({ id: 'a', text: 'edited' });
});

it('keeps both an update and a save that arrives during its write', async () => {
  const { storage, database, notes, getState } = await openNotes();
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
    void notes.save({ id: 'a', text: 'edited' });
    storage.values.set(key, text);
  });

  await database.commit([appendMark]);
  await jest.runAllTimersAsync();

  const expected = [{ id: 'a', text: 'edited!' }, initialNotes[1]];
  expect(getState()).toEqual({ memory: expected, stored: expected });
});

it('does not restore a deleted record through an update', async () => {
  const { database, notes } = await openNotes();
  await notes.remove('a');

  await database.commit([appendMark]);

  expect(notes.get('a')).toBeUndefined();
});

it('accepts writes after a change that violates the schema', async () => {
  const { database } = await openNotes();
  const invalidChange = putRecord(noteType, { id: 'a', text: 'longer than ten' });

  await expect(database.commit([invalidChange])).rejects.toThrow();

  expect(await database.commit(changes)).toBe(true);
});

it('refuses to replace an unreadable record', async () => {
  const storage = createMemoryStorage(new Map([['sunpitch/note/c', 'not JSON']]));
  const database = await openDatabase(storage, [noteType]);

  expect(await database.commit(changes)).toBe(false);
  expect([...storage.values.values()]).toEqual(['not JSON']);
});
