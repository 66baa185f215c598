import { createMemoryStorage } from '~/dev/fakes/memoryStorage';
import { openDatabase } from '~/lib/storage/database';
import { readFixture } from '~/test/readFixture';

import { recordTypes } from '../recordTypes';

describe.each(['storage-v1.json', 'storage-v2.json'])('%s', (fileName) => {
  const envelopes = Object.entries(JSON.parse(readFixture(fileName)));

  it.each(recordTypes)('loads every field of the $name records', async (recordType) => {
    const values = new Map(envelopes.map(([key, envelope]) => [key, JSON.stringify(envelope)]));
    const expected = envelopes
      .filter(([key]) => key.startsWith(`sunpitch/${recordType.name}/`))
      .map(([, { data }]) => data);

    const database = await openDatabase(createMemoryStorage(values), recordTypes);

    expect(expected).not.toEqual([]);
    expect(database.getCollection(recordType).getAll()).toMatchObject(expected);
  });
});

it.each(recordTypes)('has a migration to every version of $name', ({ version, migrations }) => {
  const expectedVersions = Array.from({ length: version - 1 }, (_, index) => String(index + 2));

  expect(Object.keys(migrations ?? {})).toEqual(expectedVersions);
});
