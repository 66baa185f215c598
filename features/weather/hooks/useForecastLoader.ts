import { useEffect, useState } from 'react';

import type { Plan } from '~/features/plan';
import { useAppStateChange } from '~/hooks/useAppStateChange';
import { useDatabase } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';

import { loadForecast, type LoadResult } from '../api/loadForecast';
import { cacheLifetimeMs, minRefreshIntervalMs } from '../model/forecast';

/** Null until the first reading. */
function useIsConnected(): boolean | null {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState<boolean | null>(null);

  useEffect(() => {
    // When the reading fails, a request is the only way to find out.
    void connectivity
      .isConnected()
      .catch(() => true)
      .then((initialValue) => setIsConnected((value) => value ?? initialValue));
    return connectivity.subscribe(setIsConnected);
  }, [connectivity]);

  return isConnected;
}

export type LoadState = LoadResult | { status: 'loading' | 'offline' };

/**
 * Loads on mount, on reconnection, on return to the foreground and when a suspension ends, unless
 * the cache is fresh.
 */
export function useForecastLoader({ id, lat, lon }: Plan) {
  const services = useServices();
  const database = useDatabase();
  const isConnected = useIsConnected();
  const [attempt, setAttempt] = useState({ maxAgeMs: cacheLifetimeMs });
  const [result, setResult] = useState<LoadResult | null>(null);

  useEffect(() => {
    if (!isConnected) return;
    const controller = new AbortController();
    const { signal } = controller;
    void loadForecast({ id, lat, lon }, { ...attempt, database, services, signal }).then(
      (loadResult) => !signal.aborted && setResult(loadResult),
    );
    return () => {
      controller.abort();
      setResult(null);
    };
  }, [attempt, id, lat, lon, isConnected, database, services]);

  useEffect(() => {
    if (result?.status !== 'suspended') return;
    const delayMs = result.retryTime.getTime() - services.getNow().getTime();
    const timer = setTimeout(() => setAttempt({ maxAgeMs: minRefreshIntervalMs }), delayMs);
    return () => clearTimeout(timer);
  }, [result, services]);

  useAppStateChange((isActive) => {
    if (isActive && result) setAttempt({ maxAgeMs: cacheLifetimeMs });
  });

  function getState(): LoadState {
    if (lat === null || lon === null) return { status: 'noCoordinates' };
    return isConnected === false ? { status: 'offline' } : (result ?? { status: 'loading' });
  }

  return { state: getState(), refresh: () => setAttempt({ maxAgeMs: minRefreshIntervalMs }) };
}
