import type { Plan } from '~/features/plan';
import { getCoordinates, type Coordinates } from '~/lib/coordinates';
import { runWithTimeout, TimeoutError } from '~/lib/runWithTimeout';
import type { Database } from '~/lib/storage/database';
import type { Services, WeatherSource } from '~/services';

import {
  BackoffError,
  cacheLifetimeMs,
  forecastHourCount,
  forecastTimeoutMs,
} from '../model/forecast';
import {
  hourSchema,
  outlookPeriodSchema,
  weatherCacheRecordType,
  type WeatherCache,
} from '../model/weatherCache';
import { canReplaceCache, findCache, isCacheFresh } from '../util/forecastCache';
import { sortByTime } from '../util/forecastHours';

/** Bad data, and a response that is worse than the cache, count as `unreachable`. */
export type LoadResult =
  | { status: 'loaded' | 'noCoordinates' | 'timeout' | 'unreachable' }
  | { status: 'suspended'; retryTime: Date };

type ForecastPlan = Pick<Plan, 'id' | 'lat' | 'lon'>;

interface LoadOptions {
  database: Database;
  services: Pick<Services, 'weatherSource' | 'getNow'>;
  /** A cached forecast younger than this is used without a request. */
  maxAgeMs?: number;
  /** Once aborted, a response is discarded: the plan may have other coordinates or be deleted. */
  signal?: AbortSignal;
}

async function readSource(source: WeatherSource, { lat, lon }: Coordinates) {
  const hours = hourSchema.array().parse(await source.getHourly(lat, lon));
  // The hours are usable without an outlook.
  const periods = await source.getOutlook?.(lat, lon).catch(() => undefined);
  const outlook = outlookPeriodSchema.array().safeParse(periods).data;
  return { hours: sortByTime(hours).slice(0, forecastHourCount), outlook };
}

/** A current forecast for the plan, from a fresh cache or a request. Stores nothing, never rejects. */
export async function readForecast(
  plan: ForecastPlan,
  { database, services, maxAgeMs = cacheLifetimeMs }: Omit<LoadOptions, 'signal'>,
): Promise<LoadResult & { cache?: WeatherCache }> {
  const coordinates = getCoordinates(plan);
  if (!coordinates) return { status: 'noCoordinates' };
  const planId = plan.id;
  const cache = findCache(database.getCollection(weatherCacheRecordType).getAll(), coordinates);
  if (cache && isCacheFresh(cache, services.getNow(), maxAgeMs)) {
    return { status: 'loaded', cache: { ...cache, planId } };
  }

  try {
    const forecast = await runWithTimeout(
      () => readSource(services.weatherSource, coordinates),
      forecastTimeoutMs,
    );
    const now = services.getNow();
    if (!canReplaceCache(forecast.hours, cache, now)) return { status: 'unreachable' };
    const fetchedAt = now.toISOString();
    return { status: 'loaded', cache: { planId, ...coordinates, fetchedAt, ...forecast } };
  } catch (error) {
    if (error instanceof BackoffError) return { status: 'suspended', retryTime: error.retryTime };
    return { status: error instanceof TimeoutError ? 'timeout' : 'unreachable' };
  }
}

/** Brings the plan's cache up to date. Never rejects, and a failure leaves the cache unchanged. */
export async function loadForecast(plan: ForecastPlan, options: LoadOptions): Promise<LoadResult> {
  const { cache, ...result } = await readForecast(plan, options);
  const caches = options.database.getCollection(weatherCacheRecordType);
  if (cache && !options.signal?.aborted && caches.get(plan.id)?.hours !== cache.hours) {
    void caches.save(cache);
  }
  return result;
}
