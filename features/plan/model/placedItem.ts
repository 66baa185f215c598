import { z } from 'zod';

import {
  heightSchema,
  itemColors,
  itemKinds,
  itemShapes,
  maxGuyLineMarginM,
  sizeSchema,
} from '~/lib/items/itemKinds';
import { idSchema } from '~/lib/storage/recordType';

export const maxCoordinateM = 1000;
export const maxItemCount = 500;
export const maxLabelLength = 200;

export const coordinateSchema = z.number().min(-maxCoordinateM).max(maxCoordinateM);

export const placedItemSchema = z.object({
  id: idSchema,
  planId: idSchema,
  kind: z.enum(itemKinds),
  /** Empty until the user names the item; it then shows its type's name in the current language. */
  label: z.string().max(maxLabelLength),
  gearId: idSchema.optional(),
  shape: z.enum(itemShapes),
  x: coordinateSchema,
  y: coordinateSchema,
  width: sizeSchema,
  length: sizeSchema,
  rotation: z.number().min(0).max(359),
  heightM: heightSchema,
  /** The height of a tree's lowest leaves. Absent means a quarter of `heightM`. */
  crownBaseM: heightSchema.optional(),
  castsShadow: z.boolean(),
  z: z.int(),
  /** A key of `itemPresets`. An unknown value is kept, and the item is drawn as its kind. */
  variant: z.string().max(40).optional(),
  color: z.enum(itemColors).optional(),
  /** An id of `plan.households`. The household's colour takes precedence over `color`. */
  householdId: idSchema.optional(),
  guyLineMarginM: z.number().positive().max(maxGuyLineMarginM).optional(),
  locked: z.boolean().optional(),
});
export type PlacedItem = z.infer<typeof placedItemSchema>;
