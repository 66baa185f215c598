import type { Services } from '~/services';

import { seedStorage, type SeedData } from './seed';

/** Outside the app's key prefix, so the app never sees it. */
const installedKey = 'dev/isInstalled';

type StorageServices = Pick<Services, 'keyValueStorage' | 'photoFiles'>;

export async function isDataInstalled({ keyValueStorage }: StorageServices): Promise<boolean> {
  return (await keyValueStorage.getItem(installedKey)) !== null;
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
