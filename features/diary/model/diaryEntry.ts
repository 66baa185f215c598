import { z } from 'zod';

import { planMigrations, planSnapshotSchema } from '~/features/plan/model/plan';
import { getTracingFileNames } from '~/features/plan/model/tracing';
import { fileNameSchema, idSchema, migrateField, type RecordType } from '~/lib/storage/recordType';

export const maxNotesLength = 2000;
export const maxPhotoCount = 6;
const maxRating = 5;

export const diaryEntrySchema = z.object({
  id: idSchema,
  planSnapshot: planSnapshotSchema,
  visitDate: z.iso.date(),
  notes: z.string().max(maxNotesLength),
  rating: z.int().min(1).max(maxRating).optional(),
  /** File names, not absolute URIs: iOS moves the app's container on each update. */
  photoUris: z.array(fileNameSchema).max(maxPhotoCount),
  sourceImported: z.boolean(),
});
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

export const diaryRecordType: RecordType<DiaryEntry> = {
  name: 'diary',
  version: 2,
  migrations: { 2: migrateField('planSnapshot', planMigrations[2]) },
  schema: diaryEntrySchema,
  getId: (entry) => entry.id,
  getFileNames: (entry) => [...entry.photoUris, ...getTracingFileNames(entry.planSnapshot)],
};
