import type { Database } from '~/lib/storage/database';
import { removeUnreferencedFiles } from '~/lib/storage/recordFiles';
import type { PhotoFiles } from '~/services';

import { diaryRecordType, type DiaryEntry } from '../model/diaryEntry';

/** Creates or replaces `entry`, then removes the photos that it no longer has. */
export async function saveEntry(
  database: Database,
  photoFiles: PhotoFiles,
  entry: DiaryEntry,
): Promise<void> {
  const entries = database.getCollection(diaryRecordType);
  const previousNames = entries.get(entry.id)?.photoUris ?? [];
  if (await entries.save(entry)) await removeUnreferencedFiles(database, photoFiles, previousNames);
}

export async function deleteEntry(
  database: Database,
  photoFiles: PhotoFiles,
  entry: DiaryEntry,
): Promise<void> {
  const isRemoved = await database.getCollection(diaryRecordType).remove(entry.id);
  if (isRemoved) await removeUnreferencedFiles(database, photoFiles, entry.photoUris);
}
