import type { Coordinates } from '~/lib/coordinates';
import { runWithTimeout, TimeoutError } from '~/lib/runWithTimeout';
import type { Collection } from '~/lib/storage/collection';
import type { Services } from '~/services';

import { forecastHourCount, forecastTimeoutMs } from '../model/forecast';
import { hourSchema, type WeatherCache } from '../model/weatherCache';
import { findCache, isCacheFresh } from '../util/forecastCache';

const hoursSchema = hourSchema.array().min(1);

/** A refusal and bad data both count as `unreachable`. */
export type LoadResult = 'loaded' | 'timeout' | 'unreachable';

interface LoadOptions {
  planId: string;
  coordinates: Coordinates;
  /** A cached forecast younger than this is used without a request. */
  maxAgeMs: number;
  caches: Collection<WeatherCache>;
  services: Pick<Services, 'weatherSource' | 'getNow'>;
  /** Once aborted, a response is discarded: the plan may have other coordinates or be deleted. */
  signal: AbortSignal;
}

/** Brings the plan's cache up to date. Never rejects, and a failure leaves the cache unchanged. */
export async function loadForecast(options: LoadOptions): Promise<LoadResult> {
  const { planId, coordinates, maxAgeMs, caches, services, signal } = options;
  const cache = findCache(caches.getAll(), coordinates);
  if (cache && isCacheFresh(cache, services.getNow(), maxAgeMs)) {
    if (caches.get(planId)?.hours !== cache.hours) void caches.save({ ...cache, planId });
    return 'loaded';
  }

  try {
    const response = await runWithTimeout(
      () => services.weatherSource.getHourly(coordinates.lat, coordinates.lon),
      forecastTimeoutMs,
    );
    const hours = hoursSchema.parse(response).slice(0, forecastHourCount);
    const fetchedAt = services.getNow().toISOString();
    if (!signal.aborted) void caches.save({ planId, ...coordinates, fetchedAt, hours });
    return 'loaded';
  } catch (error) {
    return error instanceof TimeoutError ? 'timeout' : 'unreachable';
  }
}
