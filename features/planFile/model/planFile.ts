import { z } from 'zod';

import { diaryEntrySchema } from '~/features/diary/model/diaryEntry';
import { householdSchema, maxHouseholdCount } from '~/features/plan/model/household';
import { maxItemCount, placedItemSchema } from '~/features/plan/model/placedItem';
import { planSchema, type PlanWithItems } from '~/features/plan/model/plan';
import type { Translate } from '~/lib/i18n/translator';
import { itemColors } from '~/lib/items/itemKinds';

export const planFileFormat = 'campplan';
export const planFileVersion = 1;
export const maxPlanFileSizeMb = 2;
export const maxPlanFileBytes = maxPlanFileSizeMb * 1024 * 1024;

/**
 * A plan and its items as a file holds them: what a user can leave blank may be absent, and an
 * unknown colour falls back to the default.
 */
export const planFileContentSchema = z.object({
  plan: planSchema.extend({
    siteName: planSchema.shape.siteName.default(''),
    lat: planSchema.shape.lat.default(null),
    lon: planSchema.shape.lon.default(null),
    households: z
      .array(householdSchema.extend({ color: householdSchema.shape.color.catch(itemColors[0]) }))
      .max(maxHouseholdCount)
      .optional(),
  }),
  items: z.array(
    placedItemSchema.extend({
      label: placedItemSchema.shape.label.default(''),
      color: placedItemSchema.shape.color.catch(undefined),
    }),
  ),
  /** The notes of the sender's diary entry, when the sender chose to include them. */
  notes: diaryEntrySchema.shape.notes.optional(),
});

export type PlanFileContent = PlanWithItems & { notes?: string };

export type PlanFileError =
  | 'unreadable'
  | 'tooLarge'
  | 'notPlanFile'
  | 'newerVersion'
  | 'damaged'
  | 'tooManyItems'
  | 'duplicateId'
  | 'invalidOutline'
  | 'invalidDate'
  | 'outOfRange'
  | 'missingField'
  | 'invalidValue';

export interface PlanFileRefusal {
  ok: false;
  reason: PlanFileError;
  /** The location of the offending value, such as `items[2].width`. */
  path?: string;
}

export type PlanFileResult = ({ ok: true } & PlanFileContent) | PlanFileRefusal;

export function describePlanFileRefusal({ reason, path = '' }: PlanFileRefusal, t: Translate) {
  const isOtherFormat = reason === 'notPlanFile' || reason === 'newerVersion';
  return {
    title: t(isOtherFormat ? 'planFile.refusal.otherFormatTitle' : 'planFile.refusal.title'),
    message: t(`planFile.refusal.${reason}`, { path, maxItemCount, maxSizeMb: maxPlanFileSizeMb }),
  };
}
