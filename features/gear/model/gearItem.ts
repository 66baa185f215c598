import { z } from 'zod';

import { heightSchema, itemKinds, itemShapes, sizeSchema } from '~/lib/items/itemKinds';
import { idSchema, keepData, type RecordType } from '~/lib/storage/recordType';

export const gearCategories = [
  'shelter',
  'sleeping',
  'kitchen',
  'furniture',
  'lighting',
  'other',
] as const;
export type GearCategory = (typeof gearCategories)[number];

export const maxGearNameLength = 40;
export const maxGearNotesLength = 2000;
export const maxQuantity = 99;

export const gearNameSchema = z.string().min(1).max(maxGearNameLength);
export const quantitySchema = z.int().min(1).max(maxQuantity);

export const gearItemSchema = z.object({
  id: idSchema,
  name: gearNameSchema,
  category: z.enum(gearCategories),
  quantity: quantitySchema,
  widthM: sizeSchema.optional(),
  lengthM: sizeSchema.optional(),
  heightM: heightSchema.optional(),
  notes: z.string().max(maxGearNotesLength),
  /** What the item becomes on the canvas. Without it, the kind follows `category`. */
  kind: z.enum(itemKinds).optional(),
  variant: z.string().max(40).optional(),
  shape: z.enum(itemShapes).optional(),
});
export type GearItem = z.infer<typeof gearItemSchema>;

export const gearRecordType: RecordType<GearItem> = {
  name: 'gear',
  version: 2,
  migrations: { 2: keepData },
  schema: gearItemSchema,
  getId: (gearItem) => gearItem.id,
};
