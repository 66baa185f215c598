import type { Services } from '~/services';

import { seedStorage, type SeedData } from './seed';

/** Keeps the storage of a fresh install from being empty, so that a reload does not seed it. */
const installedKey = 'dev/isInstalled';

type StorageServices = Pick<Services, 'keyValueStorage' | 'photoFiles'>;

export async function isStorageEmpty({ keyValueStorage }: StorageServices): Promise<boolean> {
  return (await keyValueStorage.getAllKeys()).length === 0;
}

/** Replaces every record and photo with `data`. Null gives a fresh install. */
export async function installData(
  { keyValueStorage, photoFiles }: StorageServices,
  data: SeedData | null,
): Promise<void> {
  for (const key of await keyValueStorage.getAllKeys()) await keyValueStorage.removeItem(key);
  for (const name of await photoFiles.listNames()) await photoFiles.remove(name);
  if (data) await seedStorage(keyValueStorage, data);
  await keyValueStorage.setItem(installedKey, 'true');
}
