import type { Coordinates } from '~/lib/coordinates';
import type { Hour } from '~/services';

import type { WeatherCache } from '../model/weatherCache';
import { isHourPast } from './forecastHours';

/**
 * The latest forecast for these coordinates. It may be another plan's, so that a duplicated plan
 * does not repeat its original's request.
 */
export function findCache(
  caches: Iterable<WeatherCache>,
  { lat, lon }: Coordinates,
): WeatherCache | undefined {
  return [...caches]
    .filter((cache) => cache.lat === lat && cache.lon === lon)
    .sort((first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt))[0];
}

/** A fetch time in the future means that the clock was changed, so the age is unknown. */
export function isCacheFresh(cache: WeatherCache, now: Date, maxAgeMs: number): boolean {
  const ageMs = now.getTime() - Date.parse(cache.fetchedAt);
  return ageMs >= 0 && ageMs < maxAgeMs;
}

/** False for a response that has no hour ahead of `now`, or fewer than `cache` has. */
export function canReplaceCache(
  responseHours: readonly Hour[],
  cache: WeatherCache | undefined,
  now: Date,
): boolean {
  const countHoursAhead = (hours: readonly Hour[]) =>
    hours.filter((hour) => !isHourPast(hour, now)).length;
  return countHoursAhead(responseHours) >= Math.max(1, countHoursAhead(cache?.hours ?? []));
}
