import { z } from 'zod';

import type { Hour } from '~/services';

import { forecastHourCount } from '../model/forecast';
import { hourSchema } from '../model/weatherCache';

const bodySchema = z.object({ properties: z.object({ timeseries: z.array(z.unknown()) }) });

// A six-hourly entry has no `next_1_hours`, so it is dropped like any other incomplete entry.
const entrySchema = z
  .object({
    time: z.string(),
    data: z.object({
      instant: z.object({
        details: z.object({
          air_temperature: z.number(),
          wind_speed: z.number(),
          wind_from_direction: z.number(),
        }),
      }),
      next_1_hours: z.object({
        summary: z.object({ symbol_code: z.string() }),
        details: z.object({ precipitation_amount: z.number() }),
      }),
    }),
  })
  .transform(({ time, data }) => ({
    time,
    tempC: data.instant.details.air_temperature,
    windSpeedMs: data.instant.details.wind_speed,
    windFromDeg: data.instant.details.wind_from_direction,
    rainMm: data.next_1_hours.details.precipitation_amount,
    symbol: data.next_1_hours.summary.symbol_code,
  }))
  .pipe(hourSchema);

/**
 * The first 48 complete hours of a Locationforecast 2.0 `compact` response. An entry with a
 * missing or invalid value is dropped. Throws when `body` holds no valid hour.
 */
export function parseForecast(body: unknown): Hour[] {
  const entries = bodySchema.parse(body).properties.timeseries;
  const hours = entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []);
  if (hours.length === 0) {
    throw new Error(`properties.timeseries has no valid hour in ${entries.length} entries`);
  }
  return hours.slice(0, forecastHourCount);
}
