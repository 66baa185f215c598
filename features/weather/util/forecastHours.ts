import { millisecondsInHour } from 'date-fns/constants';

import type { Hour } from '~/services';

import type { WeatherCache } from '../model/weatherCache';
import type { Wind } from '~/features/layoutCheck/util/wind';

export interface ForecastHour extends Hour {
  /** Later than the first 48 hours: less certain, and possibly part of a six-hour period. */
  isOutlook: boolean;
}

export function getStartMs({ time }: { time: string }): number {
  return Date.parse(time);
}

export function isHourPast(hour: { time: string }, now: Date): boolean {
  return getStartMs(hour) + millisecondsInHour <= now.getTime();
}

export type HourTense = 'past' | 'present' | 'future';

export function getHourTense(hour: Hour, now: Date): HourTense {
  if (isHourPast(hour, now)) return 'past';
  return getStartMs(hour) <= now.getTime() ? 'present' : 'future';
}

export function getHourWind(hour: Hour): Wind {
  return { fromDeg: hour.windFromDeg, speedMs: hour.windSpeedMs };
}

/** Ascending, with one entry for each time. */
export function sortByTime<Entry extends { time: string }>(entries: readonly Entry[]): Entry[] {
  const entriesByTime = new Map(entries.map((entry) => [getStartMs(entry), entry]));
  return [...entriesByTime.values()].sort(
    (first, second) => getStartMs(first) - getStartMs(second),
  );
}

/** The first of `hours` with the largest value, or undefined when `hours` is empty. */
export function findMaxHour<Entry extends Hour>(
  hours: readonly Entry[],
  getValue: (hour: Entry) => number,
): Entry | undefined {
  const maxValue = Math.max(...hours.map(getValue));
  return hours.find((hour) => getValue(hour) === maxValue);
}

/** Every hour of `cache`. An outlook period is split into hours that share its rain equally. */
export function getForecastHours(cache: WeatherCache | undefined): ForecastHour[] {
  const outlookHours = (cache?.outlook ?? []).flatMap(({ durationHours, ...period }) =>
    Array.from({ length: durationHours }, (_, index) => ({
      ...period,
      time: new Date(getStartMs(period) + index * millisecondsInHour).toISOString(),
      rainMm: period.rainMm / durationHours,
      isOutlook: true,
    })),
  );
  const hours = (cache?.hours ?? []).map((hour) => ({ ...hour, isOutlook: false }));
  return sortByTime([...outlookHours, ...hours]);
}
