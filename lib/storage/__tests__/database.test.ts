import { z } from 'zod';

import { createMemoryStorage } from '~/dev/fakes/memoryStorage';

import { openDatabase } from '../database';
import { retryIntervalMs } from '../writeQueue';

const noteType = {
  name: 'note',
  version: 1,
  schema: z.object({ id: z.string(), text: z.string().max(10) }),
  getId: (note) => note.id,
};
const cacheType = { ...noteType, name: 'cache', isDisposable: true };

async function openNotes(storage) {
  const database = await openDatabase(storage, [noteType, cacheType]);
  return { database, notes: database.getCollection(noteType) };
}

async function readStoredNotes(storage) {
  return (await openNotes(storage)).notes.getAll();
}

function createStorageWith(values) {
  return createMemoryStorage(new Map(Object.entries(values)));
}

const validNoteText = '{"version":1,"data":{"id":"a","text":"first"}}';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('writing', () => {
  it('stores each record under its own key with its version', async () => {
    const storage = createMemoryStorage();
    const { notes } = await openNotes(storage);

    await notes.save({ id: 'a', text: 'first' });

    expect([...storage.values]).toEqual([['sunpitch/note/a', validNoteText]]);
  });

  it('removes a record from storage', async () => {
    const storage = createStorageWith({ 'sunpitch/note/a': validNoteText });
    const { notes } = await openNotes(storage);

    await notes.remove('a');

    expect(await readStoredNotes(storage)).toEqual([]);
  });

  it('rejects a value that it could not load again', async () => {
    const { notes } = await openNotes(createStorageWith({ 'sunpitch/note/a': validNoteText }));

    expect(() => notes.save({ id: 'a', text: 'longer than ten' })).toThrow();
    expect(notes.get('a').text).toBe('first');
  });

  it('keeps the later of two writes when the earlier one is slower', async () => {
    const storage = createMemoryStorage();
    const { notes } = await openNotes(storage);
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      storage.values.set(key, value);
    });

    void notes.save({ id: 'a', text: 'earlier' });
    void notes.save({ id: 'a', text: 'later' });
    await jest.runAllTimersAsync();

    expect(await readStoredNotes(storage)).toEqual([{ id: 'a', text: 'later' }]);
  });
});

describe('a failed write', () => {
  async function openWithFailedWrite() {
    const storage = createMemoryStorage();
    storage.shouldFailWrite = (writeIndex) => writeIndex === 0;
    const { database, notes } = await openNotes(storage);
    const isSaved = await notes.save({ id: 'a', text: 'first' });
    return { storage, database, notes, isSaved };
  }

  it('is reported', async () => {
    const { database, isSaved } = await openWithFailedWrite();

    expect(isSaved).toBe(false);
    expect(database.writeStatus.getState().failedWriteCount).toBe(1);
  });

  it('keeps the edit in memory', async () => {
    const { notes } = await openWithFailedWrite();

    expect(notes.get('a')).toEqual({ id: 'a', text: 'first' });
  });

  it('is retried after the retry interval', async () => {
    const { storage, database } = await openWithFailedWrite();

    await jest.advanceTimersByTimeAsync(retryIntervalMs);

    expect(await readStoredNotes(storage)).toEqual([{ id: 'a', text: 'first' }]);
    expect(database.writeStatus.getState().failedWriteCount).toBe(0);
  });

  it('is not retried over a later write to the same key', async () => {
    const { storage, notes } = await openWithFailedWrite();

    await notes.save({ id: 'a', text: 'later' });
    await jest.advanceTimersByTimeAsync(retryIntervalMs);

    expect(await readStoredNotes(storage)).toEqual([{ id: 'a', text: 'later' }]);
  });

  it('does not restore a record that was removed since', async () => {
    const { storage, notes } = await openWithFailedWrite();

    await notes.remove('a');
    await jest.advanceTimersByTimeAsync(retryIntervalMs);

    expect(await readStoredNotes(storage)).toEqual([]);
  });

  it('does not block writes to other keys', async () => {
    const { notes } = await openWithFailedWrite();

    expect(await notes.save({ id: 'b', text: 'second' })).toBe(true);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"da', 'corrupt'],
  ['a schema violation', '{"version":1,"data":{"id":"b"}}', 'corrupt'],
  ['a newer version', '{"version":2,"data":{"id":"b","text":"new"}}', 'newerVersion'],
])('a stored value with %s', (_description, text, reason) => {
  function createStorage() {
    return createStorageWith({ 'sunpitch/note/a': validNoteText, 'sunpitch/note/b': text });
  }

  it('is reported with its cause', async () => {
    const { database } = await openNotes(createStorage());

    expect(database.unreadableRecords).toMatchObject([{ key: 'sunpitch/note/b', reason }]);
  });

  it('does not stop the other records from loading', async () => {
    expect(await readStoredNotes(createStorage())).toEqual([{ id: 'a', text: 'first' }]);
  });

  it('is never overwritten', async () => {
    const storage = createStorage();
    const { notes } = await openNotes(storage);

    await notes.save({ id: 'b', text: 'other' });

    expect(storage.values.get('sunpitch/note/b')).toBe(text);
  });
});

it('leaves a record untouched when reading it fails', async () => {
  const storage = createStorageWith({ 'sunpitch/note/a': validNoteText });
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Row too big'));
  const { notes } = await openNotes(storage);

  await notes.remove('a');

  expect(storage.values.get('sunpitch/note/a')).toBe(validNoteText);
});

it('discards an unreadable cache value without reporting it', async () => {
  const storage = createStorageWith({ 'sunpitch/cache/a': 'not JSON' });

  const { database } = await openNotes(storage);
  await jest.runAllTimersAsync();

  expect(database.unreadableRecords).toEqual([]);
  expect(storage.values.size).toBe(0);
});

describe('an unreadable value of a type with a fallback', () => {
  const fallbackType = { ...noteType, hasFallback: true };
  const newerText = '{"version":2,"data":{}}';

  async function openCollection(storage) {
    return (await openDatabase(storage, [fallbackType])).getCollection(fallbackType);
  }

  async function saveReplacement() {
    const storage = createStorageWith({ 'sunpitch/note/a': newerText });
    await (await openCollection(storage)).save({ id: 'a', text: 'fallback' });
    return storage;
  }

  it('is never overwritten', async () => {
    const storage = await saveReplacement();

    expect(storage.values.get('sunpitch/note/a')).toBe(newerText);
  });

  it('loads as its saved replacement', async () => {
    const storage = await saveReplacement();

    expect((await openCollection(storage)).getAll()).toEqual([{ id: 'a', text: 'fallback' }]);
  });

  it('takes precedence over its replacement once it is readable', async () => {
    const storage = await saveReplacement();

    storage.values.set('sunpitch/note/a', validNoteText);

    expect((await openCollection(storage)).getAll()).toEqual([{ id: 'a', text: 'first' }]);
  });
});
