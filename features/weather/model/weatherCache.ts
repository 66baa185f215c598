import { z } from 'zod';

import { maxWindSpeedMs } from '~/features/plan/model/plan';
import { idSchema, keepData, type RecordType } from '~/lib/storage/recordType';

export const hourSchema = z.object({
  time: z.iso.datetime(),
  tempC: z.number(),
  windSpeedMs: z.number().min(0).max(maxWindSpeedMs),
  windFromDeg: z.number().min(0).max(360),
  rainMm: z.number().min(0),
  symbol: z.string().min(1),
});

export const outlookPeriodSchema = hourSchema.extend({ durationHours: z.int().min(1).max(24) });

const weatherCacheSchema = z.object({
  planId: idSchema,
  /** The coordinates that `hours` belongs to; the cache is invalid for any others. */
  lat: z.number(),
  lon: z.number(),
  fetchedAt: z.iso.datetime(),
  hours: z.array(hourSchema),
  /** The periods that follow `hours` in the same response. */
  outlook: z.array(outlookPeriodSchema).optional(),
});
export type WeatherCache = z.infer<typeof weatherCacheSchema>;

export const weatherCacheRecordType: RecordType<WeatherCache> = {
  name: 'weather',
  version: 2,
  migrations: { 2: keepData },
  schema: weatherCacheSchema,
  getId: (cache) => cache.planId,
  isDisposable: true,
};
