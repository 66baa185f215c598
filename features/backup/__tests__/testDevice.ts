import { recordTypes } from '~/app/recordTypes';
import { createFakeServices } from '~/dev/fakes/fakeServices';
import { seedStorage } from '~/dev/seed';
import { openDatabase } from '~/lib/storage/database';

import { exportBackup } from '../api/exportBackup';
import { readBackup } from '../api/readBackup';
import { prepareMerge, restoreBackup } from '../api/restoreBackup';
import { collectRecords, recordTypesByName } from '../model/backup';

export const transferOptions = { signal: new AbortController().signal, onProgress() {} };

/** One phone. Each method starts from storage, as after a restart. `photos` is base64 by name. */
export async function createDevice({ photos = {}, ...data } = {}) {
  const services = createFakeServices();
  const { keyValueStorage, files, photoFiles } = services;
  await seedStorage(keyValueStorage, data);
  for (const [name, base64] of Object.entries(photos)) photoFiles.contents.set(name, base64);

  async function withDatabase(operation) {
    const database = await openDatabase(keyValueStorage, recordTypes);
    try {
      return await operation(database);
    } finally {
      database.close();
    }
  }

  return {
    services,
    exportText: (options = transferOptions) =>
      withDatabase(async (database) =>
        files.getText(await exportBackup(database, services, options)),
      ),
    importText: (text) =>
      withDatabase(async (database) => {
        const uri = files.add(text);
        const { backup } = await readBackup(files, uri, transferOptions);
        const merge = await prepareMerge(
          backup,
          { database, photoFiles },
          (name) => `${name} copy`,
        );
        await restoreBackup({ uri, backup, merge }, database, services, transferOptions);
        return merge;
      }),
    readContents: () =>
      withDatabase((database) => ({
        ...collectRecords((name) => database.getCollection(recordTypesByName[name]).getAll()),
        photos: Object.fromEntries(photoFiles.contents),
      })),
  };
}
