import { z } from 'zod';

import { itemColors } from '~/lib/items/itemKinds';
import { idSchema } from '~/lib/storage/recordType';

export const maxHouseholdCount = 12;
export const maxHouseholdNameLength = 40;
export const maxGroupGearRowCount = 200;
export const maxGroupGearNameLength = 40;
export const maxGroupGearQuantity = 99;

export const householdSchema = z.object({
  id: idSchema,
  /** Empty until the user names the household; it then shows its default name in the current language. */
  name: z.string().max(maxHouseholdNameLength),
  /** Identifies the household on badges, since the colours repeat. */
  number: z.int().min(1).max(maxHouseholdCount),
  color: z.enum(itemColors),
});
export type Household = z.infer<typeof householdSchema>;

/** One row of the gear that the group shares. */
export const groupGearRowSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(maxGroupGearNameLength),
  quantity: z.int().min(1).max(maxGroupGearQuantity),
  /** The row is unclaimed when this is absent or matches no household. */
  householdId: idSchema.optional(),
});
export type GroupGearRow = z.infer<typeof groupGearRowSchema>;
