import { z } from 'zod';

import type { Translate } from '~/lib/i18n/translator';
import { createTextSchema } from '~/lib/input/fieldSchemas';

import { diaryEntrySchema, maxNotesLength, type DiaryEntry } from '../model/diaryEntry';

export function createDiaryFormSchema(t: Translate) {
  const { visitDate, rating, photoUris } = diaryEntrySchema.shape;
  return z.object({
    visitDate,
    // react-hook-form reads undefined as "use the default value", so no rating is null.
    rating: rating.unwrap().nullable(),
    notes: createTextSchema(maxNotesLength, t),
    photoUris,
  });
}

export type DiaryFormValues = z.infer<ReturnType<typeof createDiaryFormSchema>>;

export function getDiaryFormValues(entry: DiaryEntry): DiaryFormValues {
  const { visitDate, rating = null, notes, photoUris } = entry;
  return { visitDate, rating, notes, photoUris };
}

export function applyDiaryFormValues(
  { rating: _previousRating, ...entry }: DiaryEntry,
  { rating, ...values }: DiaryFormValues,
): DiaryEntry {
  return { ...entry, ...values, ...(rating !== null && { rating }) };
}
