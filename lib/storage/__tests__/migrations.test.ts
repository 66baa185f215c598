import { z } from 'zod';

import { createMemoryStorage } from '~/dev/fakes/memoryStorage';

import { openDatabase } from '../database';
import { decodeRecord, migrateField } from '../recordType';

const noteType = {
  name: 'note',
  version: 3,
  migrations: {
    2: (data) => ({ ...data, words: data.text.split(' ') }),
    3: (data) => ({ ...data, wordCount: data.words.length }),
  },
  schema: z.object({
    id: z.string(),
    text: z.string(),
    words: z.array(z.string()),
    wordCount: z.int(),
  }),
  getId: (note) => note.id,
};
const oldEnvelope = { version: 1, data: { id: 'a', text: 'two words' } };
const migratedNote = { id: 'a', text: 'two words', words: ['two', 'words'], wordCount: 2 };

describe('decodeRecord', () => {
  it('runs the migrations in order', () => {
    expect(decodeRecord(noteType, oldEnvelope)).toEqual({ ok: true, value: migratedNote });
  });

  it('skips the migrations that a record has had', () => {
    const envelope = { version: 2, data: { id: 'a', text: 'two words', words: [] } };

    expect(decodeRecord(noteType, envelope).value.wordCount).toBe(0);
  });

  it('reports a record as corrupt when its migration throws', () => {
    const envelope = { version: 1, data: { id: 'a' } };

    expect(decodeRecord(noteType, envelope)).toEqual({ ok: false, reason: 'corrupt' });
  });
});

it('migrates an embedded record with migrateField', () => {
  const migrate = migrateField('note', noteType.migrations[2]);

  expect(migrate({ id: 'b', note: { text: 'one' } })).toEqual({
    id: 'b',
    note: { text: 'one', words: ['one'] },
  });
});

describe('openDatabase', () => {
  const key = 'sunpitch/note/a';
  const createStorage = () => createMemoryStorage(new Map([[key, JSON.stringify(oldEnvelope)]]));

  it('stores the migrated record before it resolves', async () => {
    const storage = createStorage();

    await openDatabase(storage, [noteType]);

    expect(JSON.parse(storage.values.get(key))).toEqual({ version: 3, data: migratedNote });
  });

  it('loads the migrated record when it cannot be stored', async () => {
    const storage = createStorage();
    storage.shouldFailWrite = () => true;

    const database = await openDatabase(storage, [noteType]);

    expect(database.getCollection(noteType).getAll()).toEqual([migratedNote]);
  });

  it('writes nothing when every record is current', async () => {
    const storage = createStorage();
    await openDatabase(storage, [noteType]);
    storage.writeCount = 0;

    await openDatabase(storage, [noteType]);

    expect(storage.writeCount).toBe(0);
  });
});
