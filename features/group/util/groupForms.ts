import { z } from 'zod';

import {
  groupGearRowSchema,
  householdSchema,
  maxGroupGearNameLength,
  maxHouseholdNameLength,
} from '~/features/plan/model/household';
import type { Translate } from '~/lib/i18n/translator';
import {
  createNumberTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '~/lib/input/fieldSchemas';

export function createHouseholdFormSchema(t: Translate) {
  return z.object({
    name: createTextSchema(maxHouseholdNameLength, t),
    color: householdSchema.shape.color,
    isMine: z.boolean(),
  });
}

export function createGearRowFormSchema(t: Translate) {
  return z.object({
    name: createRequiredTextSchema(maxGroupGearNameLength, t),
    quantity: createNumberTextSchema(groupGearRowSchema.shape.quantity, t),
  });
}
