import { z } from 'zod';

import { createMemoryPhotoFiles } from '~/dev/fakes/memoryFiles';
import { createMemoryStorage } from '~/dev/fakes/memoryStorage';

import { openDatabase } from '../database';
import { removeOrphanedFiles } from '../recordFiles';

const noteType = {
  name: 'note',
  version: 1,
  schema: z.object({ id: z.string() }),
  getId: ({ id }) => id,
};
const albumType = { ...noteType, name: 'album', getFileNames: ({ id }) => [`${id}.jpg`] };
const posterType = { ...albumType, name: 'poster' };
const allNames = ['a.jpg', 'b.jpg', 'unused.jpg'];

async function openDevice(extraValues = []) {
  const storage = createMemoryStorage(new Map(extraValues));
  const database = await openDatabase(storage, [noteType, albumType, posterType]);
  await database.getCollection(albumType).save({ id: 'a' });
  await database.getCollection(posterType).save({ id: 'b' });
  const photoFiles = createMemoryPhotoFiles();
  for (const name of allNames) photoFiles.contents.set(name, 'AAAA');
  return { storage, database, photoFiles };
}

it('removes only the files that no record of any type refers to', async () => {
  const { database, photoFiles } = await openDevice();

  await removeOrphanedFiles(database, photoFiles);

  expect(await photoFiles.listNames()).toEqual(['a.jpg', 'b.jpg']);
});

it.each([
  ['a corrupt record of a type with files', 'sunpitch/poster/c', 'not JSON'],
  ['a newer record of any type', 'sunpitch/note/c', '{"version":2,"data":{}}'],
])('removes no file while storage holds %s', async (_description, key, text) => {
  const { database, photoFiles } = await openDevice([[key, text]]);

  await removeOrphanedFiles(database, photoFiles);

  expect(await photoFiles.listNames()).toEqual(allNames);
});

it('keeps the file of a record whose removal is not stored', async () => {
  const { storage, database, photoFiles } = await openDevice();
  storage.shouldFailWrite = () => true;
  await database.getCollection(albumType).remove('a');
  database.close();

  await removeOrphanedFiles(database, photoFiles);

  expect(await photoFiles.listNames()).toContain('a.jpg');
});
