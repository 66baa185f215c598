import { useDeferredValue, useEffect, useState } from 'react';

import type { Plan } from '~/features/plan';
import { useAppStateChange } from '~/hooks/useAppStateChange';
import { useDatabase, useRecordSelector } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { getCoordinates } from '~/lib/coordinates';

import { loadForecast, type LoadResult } from '../api/loadForecast';
import { cacheLifetimeMs, minRefreshIntervalMs } from '../model/forecast';
import { weatherCacheRecordType, type WeatherCache } from '../model/weatherCache';
import { findCache, isCacheFresh } from '../util/forecastCache';
import { useIsConnected } from './useIsConnected';

export type ForecastStatus = Exclude<LoadResult['status'], 'suspended'> | 'loading' | 'offline';

export interface Forecast {
  status: ForecastStatus;
  /** The latest hours for the plan's coordinates, expired or not. */
  cache: WeatherCache | undefined;
  /** Returns false when the cache is too recent for another request. */
  refresh(): boolean;
}

/** Loads on mount, on reconnection and on return to the foreground, unless the cache is fresh. */
export function useForecast({ id: planId, lat, lon }: Plan): Forecast {
  const services = useServices();
  const database = useDatabase();
  const isConnected = useIsConnected();
  const coordinates = getCoordinates({ lat, lon });
  const storedCache = useRecordSelector(weatherCacheRecordType, (records) =>
    coordinates ? findCache(records.values(), coordinates) : undefined,
  );
  // New hours are rendered in the background.
  const cache = useDeferredValue(storedCache);
  const [attempt, setAttempt] = useState({ maxAgeMs: cacheLifetimeMs });
  const [result, setResult] = useState<ForecastStatus | null>(null);

  useEffect(() => {
    if (!isConnected || lat === null || lon === null) return;
    const controller = new AbortController();
    const { signal } = controller;
    const options = { ...attempt, database, services, signal };
    void loadForecast({ id: planId, lat, lon }, options).then(({ status }) => {
      if (!signal.aborted) setResult(status === 'suspended' ? 'unreachable' : status);
    });
    return () => {
      controller.abort();
      setResult(null);
    };
  }, [attempt, planId, lat, lon, isConnected, database, services]);

  function getStatus(): ForecastStatus {
    if (!coordinates) return 'noCoordinates';
    if (cache !== storedCache) return 'loading';
    return isConnected === false ? 'offline' : (result ?? 'loading');
  }

  function refresh() {
    if (cache && isCacheFresh(cache, services.getNow(), minRefreshIntervalMs)) return false;
    setAttempt({ maxAgeMs: minRefreshIntervalMs });
    return true;
  }

  useAppStateChange((isActive) => {
    if (isActive && result) setAttempt({ maxAgeMs: cacheLifetimeMs });
  });

  return { status: getStatus(), cache, refresh };
}
