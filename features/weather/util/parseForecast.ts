import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { Hour, OutlookPeriod } from '~/services';

import { forecastHourCount } from '../model/forecast';
import { hourSchema } from '../model/weatherCache';
import { getStartMs, sortByTime } from './forecastHours';

const bodySchema = z.object({ properties: z.object({ timeseries: z.array(z.unknown()) }) });

const periodSchema = z
  .object({
    summary: z.object({ symbol_code: z.string() }),
    details: z.object({ precipitation_amount: z.number() }),
  })
  .optional()
  .catch(undefined);

const entrySchema = z.object({
  time: z.iso.datetime(),
  data: z.object({
    instant: z.object({
      details: z.object({
        air_temperature: z.number(),
        wind_speed: z.number(),
        wind_from_direction: z.number(),
      }),
    }),
    next_1_hours: periodSchema,
    next_6_hours: periodSchema,
  }),
});
type Entry = z.infer<typeof entrySchema>;

function parseEntries(body: unknown): Entry[] {
  const { timeseries } = bodySchema.parse(body).properties;
  return sortByTime(timeseries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []));
}

/** Undefined when a value is missing or out of range. */
function readPeriod({ time, data }: Entry, key: 'next_1_hours' | 'next_6_hours'): Hour | undefined {
  return hourSchema.safeParse({
    time,
    tempC: data.instant.details.air_temperature,
    windSpeedMs: data.instant.details.wind_speed,
    windFromDeg: data.instant.details.wind_from_direction,
    rainMm: data[key]?.details.precipitation_amount,
    symbol: data[key]?.summary.symbol_code,
  }).data;
}

function readHours(entries: readonly Entry[]): Hour[] {
  const hours = entries.flatMap((entry) => readPeriod(entry, 'next_1_hours') ?? []);
  if (!hours[0]) return [];
  const endMs = getStartMs(hours[0]) + forecastHourCount * millisecondsInHour;
  return hours.filter((hour) => getStartMs(hour) < endMs);
}

/**
 * The complete hours within the first 48 of a Locationforecast 2.0 `compact` response, in order of
 * time. An entry with a missing or invalid value is dropped. Throws when `body` has no valid hour.
 */
export function parseForecast(body: unknown): Hour[] {
  const hours = readHours(parseEntries(body));
  if (hours.length === 0) throw new Error('properties.timeseries has no valid hour');
  return hours;
}

/** The periods after those of `parseForecast`: hourly, then six-hourly. No two overlap. */
export function parseOutlook(body: unknown): OutlookPeriod[] {
  const entries = parseEntries(body);
  const lastHour = readHours(entries).at(-1);

  return entries.flatMap((entry, index) => {
    if (lastHour && getStartMs(entry) <= getStartMs(lastHour)) return [];
    const hour = readPeriod(entry, 'next_1_hours');
    if (hour) return { ...hour, durationHours: 1 };

    // An hourly entry has `next_6_hours` too, whose rain is also that of the entries after it.
    const period = readPeriod(entry, 'next_6_hours');
    const nextEntry = entries[index + 1];
    const overlapsNextEntry =
      nextEntry && getStartMs(nextEntry) < getStartMs(entry) + 6 * millisecondsInHour;
    return period && !overlapsNextEntry ? { ...period, durationHours: 6 } : [];
  });
}
