import type { Database } from '~/lib/storage/database';
import type { PhotoFiles } from '~/services';

import { diaryRecordType, type DiaryEntry } from '../model/diaryEntry';

// Invariant: a photo file is written before any entry names it, and removed only after no stored
// entry does. A stop or failure can leave an unused file, which `removeOrphanedPhotos` collects.

/** Removes those of `names` that no entry uses. A file that cannot be removed is left in place. */
export async function removeUnusedPhotos(
  database: Database,
  photoFiles: PhotoFiles,
  names: readonly string[],
): Promise<void> {
  const entries = database.getCollection(diaryRecordType).getAll();
  const usedNames = new Set(entries.flatMap((entry) => entry.photoUris));
  await Promise.allSettled(
    names.filter((name) => !usedNames.has(name)).map((name) => photoFiles.remove(name)),
  );
}

/** Call only at launch: an open form or a running restore has files that no entry names yet. */
export async function removeOrphanedPhotos(
  database: Database,
  photoFiles: PhotoFiles,
): Promise<void> {
  // Any file may belong to an entry that could not be read.
  if (database.unreadableRecords.some(({ typeName }) => typeName === diaryRecordType.name)) return;
  await removeUnusedPhotos(database, photoFiles, await photoFiles.listNames().catch(() => []));
}

/** Creates or replaces `entry`, then removes the photos that it no longer has. */
export async function saveEntry(
  database: Database,
  photoFiles: PhotoFiles,
  entry: DiaryEntry,
): Promise<void> {
  const entries = database.getCollection(diaryRecordType);
  const previousNames = entries.get(entry.id)?.photoUris ?? [];
  if (await entries.save(entry)) await removeUnusedPhotos(database, photoFiles, previousNames);
}

export async function deleteEntry(
  database: Database,
  photoFiles: PhotoFiles,
  entry: DiaryEntry,
): Promise<void> {
  const isRemoved = await database.getCollection(diaryRecordType).remove(entry.id);
  if (isRemoved) await removeUnusedPhotos(database, photoFiles, entry.photoUris);
}
