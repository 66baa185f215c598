import { toCalendarDate } from '~/lib/calendarDate';
import { fileTypes } from '~/lib/fileTypes';
import type { Database } from '~/lib/storage/database';
import { listReferencedFiles } from '~/lib/storage/recordFiles';
import { encodeRecord } from '~/lib/storage/recordType';
import type { PhotoFiles, Services } from '~/services';

import {
  backupFormat,
  backupVersion,
  collectRecords,
  recordTypeNames,
  recordTypesByName,
} from '../model/backup';
import { getDecodedByteCount } from '../util/photoIntegrity';
import { createProgressReporter, type TransferOptions } from './progressReporter';

/** How many of the files that records refer to do not exist, so that a backup cannot hold them. */
export async function countMissingFiles(
  database: Database,
  photoFiles: PhotoFiles,
): Promise<number> {
  const existingNames = new Set(await photoFiles.listNames());
  return [...listReferencedFiles(database)].filter((name) => !existingNames.has(name)).length;
}

/** Writes a temporary backup file, one line at a time, and returns its URI. A failure leaves none. */
export async function exportBackup(
  database: Database,
  { files, photoFiles, getNow }: Pick<Services, 'files' | 'photoFiles' | 'getNow'>,
  options: TransferOptions,
): Promise<string> {
  const reportProgress = createProgressReporter(options);
  const records = collectRecords((name) =>
    database.getCollection(recordTypesByName[name]).getAll(),
  );
  const referencedNames = listReferencedFiles(database);
  const photoNames = (await photoFiles.listNames()).filter((name) => referencedNames.has(name));
  const counts = {
    ...Object.fromEntries(recordTypeNames.map((name) => [name, records[name].length])),
    photo: photoNames.length,
  };
  // The header and the closing line are not in `counts`.
  const lineCount = Object.values(counts).reduce((sum, count) => sum + count, 2);

  const now = getNow();
  const uri = await files.create(`Sunpitch ${toCalendarDate(now)}.${fileTypes.backup.extension}`);
  let writtenCount = 0;

  async function writeLine(line: object) {
    await files.appendText(uri, `${JSON.stringify(line)}\n`);
    await reportProgress(++writtenCount / lineCount);
  }

  try {
    await writeLine({ format: backupFormat, version: backupVersion, createdAt: now.toISOString() });
    for (const type of recordTypeNames) {
      for (const value of records[type]) {
        await writeLine({ type, ...encodeRecord(recordTypesByName[type], value) });
      }
    }
    for (const name of photoNames) {
      const base64 = await photoFiles.readBase64(name);
      await writeLine({ type: 'photo', name, byteCount: getDecodedByteCount(base64), base64 });
    }
    await writeLine({ type: 'end', counts });
    return uri;
  } catch (error) {
    await files.remove(uri);
    throw error;
  }
}
