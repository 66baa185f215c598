import { z } from 'zod';

import { idSchema, keepData, type RecordType } from '~/lib/storage/recordType';

import { getOutlineError, maxVertexCount } from '../util/outline';
import {
  groupGearRowSchema,
  householdSchema,
  maxGroupGearRowCount,
  maxHouseholdCount,
} from './household';
import { coordinateSchema, maxItemCount, placedItemSchema } from './placedItem';
import { getTracingFileNames, tracingSchema } from './tracing';

export const maxNameLength = 60;
export const maxPlaceNameLength = 120;
export const maxWindSpeedMs = 120;
export const maxSunOffsetMinutes = 720;
export const maxNightCount = 14;
export const horizonPointCount = 16;
export const maxHorizonDeg = 60;

export const planStatuses = ['draft', 'ready', 'archived'] as const;
export type PlanStatus = (typeof planStatuses)[number];

const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });
const timestampSchema = z.iso.datetime({ offset: true });

const windFields = {
  /** The compass bearing that the wind comes from. */
  fromDeg: z.number().min(0).max(360),
  speedMs: z.number().min(0).max(maxWindSpeedMs),
};

/** The wind that the user chose: set by hand, one forecast hour, or the stay's strongest wind. */
const planWindSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('manual'), ...windFields }),
  z.object({ source: z.literal('hour'), ...windFields, time: timestampSchema }),
  z.object({ source: z.literal('day'), ...windFields }),
]);
export type PlanWind = z.infer<typeof planWindSchema>;

export const planSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(maxNameLength),
  siteName: z.string().max(maxNameLength),
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  /** The town that `lat` and `lon` were chosen by, with its region. */
  placeName: z.string().max(maxPlaceNameLength).optional(),
  /** True while `lat` and `lon` are the centre of `placeName`, not the pitch. */
  isLocationApproximate: z.boolean().optional(),
  /** A calendar date, YYYY-MM-DD, in no time zone. */
  tripDate: z.iso.date(),
  /** The nights of the stay that starts on `tripDate`. Absent means 0. */
  nightCount: z.int().min(0).max(maxNightCount).optional(),
  /** Degrees clockwise from screen-up to true north. */
  northBearing: z.int().min(0).max(359),
  outline: z
    .array(pointSchema)
    .refine((vertices) => vertices.length === 0 || getOutlineError(vertices) === null, {
      error: 'outline must be empty or a simple polygon of 3 to 100 vertices',
    }),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  status: z.enum(planStatuses),
  /** The skyline's elevation at true bearings 0°, 22.5° … 337.5°. Absent means an open horizon. */
  horizonDeg: z.array(z.number().min(0).max(maxHorizonDeg)).length(horizonPointCount).optional(),
  wind: planWindSchema.optional(),
  /** The chosen sun time as minutes after solar noon, so it stays meaningful on another date. */
  sunOffsetMinutes: z.number().min(-maxSunOffsetMinutes).max(maxSunOffsetMinutes).optional(),
  households: z.array(householdSchema).max(maxHouseholdCount).optional(),
  /** The household of this device's user. */
  myHouseholdId: idSchema.optional(),
  groupGear: z.array(groupGearRowSchema).max(maxGroupGearRowCount).optional(),
});
export type Plan = z.infer<typeof planSchema>;

export const planWithItemsSchema = z.object({
  plan: planSchema,
  items: z.array(placedItemSchema).max(maxItemCount),
});
export type PlanWithItems = z.infer<typeof planWithItemsSchema>;

/** What a copy or a diary entry keeps of a plan. A plan file holds only `PlanWithItems`. */
export const planSnapshotSchema = planWithItemsSchema.extend({ tracing: tracingSchema.optional() });
export type PlanSnapshot = z.infer<typeof planSnapshotSchema>;

/** A plan and its items are one record, so they save atomically. */
export const planRecordSchema = planSnapshotSchema.extend({
  /** An outline that is not closed yet. */
  draftVertices: z.array(pointSchema).max(maxVertexCount),
});
export type PlanRecord = z.infer<typeof planRecordSchema>;

/** Diary snapshots use these too, so a new plan version needs a new diary version. */
export const planMigrations = { 2: keepData };

export const planRecordType: RecordType<PlanRecord> = {
  name: 'plan',
  version: 2,
  migrations: planMigrations,
  schema: planRecordSchema,
  getId: (record) => record.plan.id,
  getFileNames: getTracingFileNames,
};
