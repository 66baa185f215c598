import { z } from 'zod';

import { placedItemSchema } from '~/features/plan/model/placedItem';
import { planSchema, type PlanWithItems } from '~/features/plan/model/plan';

export const planFileFormat = 'campplan';
export const planFileVersion = 1;
export const maxPlanFileSizeMb = 2;
export const maxPlanFileBytes = maxPlanFileSizeMb * 1024 * 1024;

/** A plan and its items as a file holds them: what a user can leave blank may be absent. */
export const planFileContentSchema = z.object({
  plan: planSchema.extend({
    siteName: planSchema.shape.siteName.default(''),
    lat: planSchema.shape.lat.default(null),
    lon: planSchema.shape.lon.default(null),
  }),
  items: z.array(placedItemSchema.extend({ label: placedItemSchema.shape.label.default('') })),
});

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

export type PlanFileResult = ({ ok: true } & PlanWithItems) | PlanFileRefusal;
