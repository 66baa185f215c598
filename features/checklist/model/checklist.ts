import { z } from 'zod';

import { gearCategories, gearNameSchema, quantitySchema } from '~/features/gear/model/gearItem';
import { idSchema, keepData, type RecordType } from '~/lib/storage/recordType';

const checklistEntrySchema = z.object({
  id: idSchema,
  checklistId: idSchema,
  gearId: idSchema.optional(),
  name: gearNameSchema,
  category: z.enum(gearCategories),
  quantity: quantitySchema,
  /** `quantity` was set for this trip, so it does not follow the gear item's. */
  hasTripQuantity: z.boolean().optional(),
  packed: z.boolean(),
});
export type ChecklistEntry = z.infer<typeof checklistEntrySchema>;

/** Keeps the record well below 2 MB, the largest value that Android can read back. */
export const maxEntryCount = 2000;

const checklistSchema = z.object({
  id: idSchema,
  planId: idSchema,
  createdAt: z.iso.datetime({ offset: true }),
  entries: z.array(checklistEntrySchema).max(maxEntryCount),
});
export type Checklist = z.infer<typeof checklistSchema>;

export const checklistRecordType: RecordType<Checklist> = {
  name: 'checklist',
  version: 2,
  migrations: { 2: keepData },
  schema: checklistSchema,
  getId: (checklist) => checklist.id,
};
