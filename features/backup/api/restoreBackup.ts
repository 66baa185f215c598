import { runInBatches } from '~/lib/runInBatches';
import type { Database } from '~/lib/storage/database';
import { putRecord } from '~/lib/storage/recordChange';
import type { PhotoFiles, Services } from '~/services';

import { photoLineSchema, recordTypeNames, recordTypesByName, type Backup } from '../model/backup';
import { getAdditionCount, mergeBackup, type Merge } from '../util/mergeBackup';
import { parseBackupLine } from '../util/parseBackupLine';
import { createProgressReporter, type TransferOptions } from './progressReporter';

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

/**
 * Writes `merge`, and rejects at the first failed write or once aborted. The order makes every
 * prefix a state that a later import completes: settings while the install is still empty, a
 * record after those that it refers to, and photos before the plans and entries that list them.
 */
export async function restoreBackup(
  { uri, backup, merge }: { uri: string; backup: Backup; merge: Merge },
  database: Database,
  { files, photoFiles }: Pick<Services, 'files' | 'photoFiles'>,
  options: TransferOptions,
): Promise<void> {
  const reportProgress = createProgressReporter(options);
  const writeCount = getAdditionCount(merge);
  let writtenCount = 0;

  async function writePhotos() {
    for (const [name, sourceName] of merge.photos) {
      await reportProgress(writtenCount++ / writeCount);
      const range = backup.photoLines.get(sourceName);
      const bytes = range && (await files.readBytes(uri, range.offset, range.lineByteCount));
      const line = bytes && parseBackupLine(bytes, photoLineSchema);
      if (!line) throw new Error(`Photo "${sourceName}" is no longer readable in "${uri}"`);
      await photoFiles.writeBase64(name, line.base64);
    }
  }

  for (const typeName of recordTypeNames) {
    if (typeName === 'plan') await writePhotos();
    for (const value of merge.records[typeName]) {
      await reportProgress(writtenCount++ / writeCount);
      const isStored = await database.commit([putRecord(recordTypesByName[typeName], value)]);
      if (!isStored) throw new Error(`A record of type "${typeName}" did not reach storage`);
    }
  }
}
