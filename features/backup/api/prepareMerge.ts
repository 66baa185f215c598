import { runInBatches } from '~/lib/runInBatches';
import type { Database } from '~/lib/storage/database';
import type { PhotoFiles } from '~/services';

import type { Backup } from '../model/backup';
import { mergeBackup, type Merge } from '../util/mergeBackup';
import { createProgressReporter } from './progressReporter';

/** Compares `backup` with the device, in batches that leave touches responsive. Never rejects. */
export async function prepareMerge(
  backup: Backup,
  device: { database: Database; photoFiles: PhotoFiles },
  getPlanCopyName: (name: string) => string,
): Promise<Merge> {
  const { database, photoFiles } = device;
  const yieldAtIntervals = createProgressReporter({
    signal: new AbortController().signal,
    onProgress() {},
  });
  const fileByteCounts = new Map<string, number>();
  for (const name of await photoFiles.listNames().catch(() => [])) {
    fileByteCounts.set(name, await photoFiles.getSize(name).catch(() => 0));
    await yieldAtIntervals(0);
  }
  const { getCollection } = database;
  return runInBatches(mergeBackup(backup, { getCollection, fileByteCounts, getPlanCopyName }));
}
