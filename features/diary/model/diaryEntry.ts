import { z } from 'zod';

import { planWithItemsSchema } from '~/features/plan/model/plan';
import { idSchema, type RecordType } from '~/lib/storage/recordType';

export const maxNotesLength = 2000;
export const maxPhotoCount = 6;
const maxRating = 5;

/** A bare file name, so it cannot address anything outside the photo directory. */
export const photoNameSchema = z.string().regex(/^[\w-]{1,80}\.jpg$/);

export const diaryEntrySchema = z.object({
  id: idSchema,
  planSnapshot: planWithItemsSchema,
  visitDate: z.iso.date(),
  notes: z.string().max(maxNotesLength),
  rating: z.int().min(1).max(maxRating).optional(),
  /** File names, not absolute URIs: iOS moves the app's container on each update. */
  photoUris: z.array(photoNameSchema).max(maxPhotoCount),
  sourceImported: z.boolean(),
});
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

export const diaryRecordType: RecordType<DiaryEntry> = {
  name: 'diary',
  version: 1,
  schema: diaryEntrySchema,
  getId: (entry) => entry.id,
};
