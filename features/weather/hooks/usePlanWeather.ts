import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import type { Plan } from '~/features/plan';
import { useAppStateChange } from '~/hooks/useAppStateChange';
import { useRecordSelector } from '~/hooks/useDatabase';
import { useServices } from '~/hooks/useServices';
import { getCoordinates } from '~/lib/coordinates';

import { weatherCacheRecordType, type WeatherCache } from '../model/weatherCache';
import { findCache } from '../util/forecastCache';
import { getPlanWeather, type PlanWeather } from '../util/planWeather';
import type { StayPlan } from '../util/stayForecast';

function floorToHourMs(time: Date): number {
  return time.getTime() - (time.getTime() % millisecondsInHour);
}

/** The start of the current UTC hour, which is the resolution of the forecast. */
function useCurrentHourMs(): number {
  const { getNow } = useServices();
  const [hourMs, setHourMs] = useState(() => floorToHourMs(getNow()));
  useAppStateChange(() => setHourMs(floorToHourMs(getNow())));
  useEffect(() => {
    const timer = setInterval(() => setHourMs(floorToHourMs(getNow())), millisecondsInMinute);
    return () => clearInterval(timer);
  }, [getNow]);
  return hourMs;
}

export interface CachedWeather extends PlanWeather {
  /** The latest forecast for the plan's coordinates, expired or not. */
  cache: WeatherCache | undefined;
  /** The start of the current hour. */
  now: Date;
}

/** Reads the cache and makes no request. Updates with the cache and with each hour. */
export function usePlanWeather(plan: StayPlan & Pick<Plan, 'wind'>): CachedWeather {
  const { lat, lon, tripDate, nightCount, wind } = plan;
  const hourMs = useCurrentHourMs();
  const cache = useRecordSelector(weatherCacheRecordType, (records) => {
    const coordinates = getCoordinates({ lat, lon });
    return coordinates ? findCache(records.values(), coordinates) : undefined;
  });
  const now = new Date(hourMs);
  return { ...getPlanWeather({ lat, lon, tripDate, nightCount, wind }, cache, now), cache, now };
}
