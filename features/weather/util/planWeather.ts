import type { Plan, PlanWind } from '~/features/plan/model/plan';
import { getAngleDifference } from '~/lib/geometry/angle';

import type { WeatherCache } from '../model/weatherCache';
import {
  getForecastHours,
  getHourWind,
  getStartMs,
  isHourPast,
  type ForecastHour,
} from './forecastHours';
import { getStayForecast, type StayForecast, type StayPlan } from './stayForecast';
import { getWindLevel, type Wind } from '~/features/layoutCheck/util/wind';

export interface CurrentWind {
  /** Has the newest forecast's values, and can be stored as `plan.wind`. */
  wind: PlanWind;
  /** The start of the forecast hour that `wind` is from, or null when it is from none. */
  time: string | null;
  /** The forecast's values at `time`. */
  hour?: ForecastHour;
  /** The chosen hour or the stay has ended, and no forecast for the stay takes its place. */
  isPast: boolean;
  /** The start of a chosen hour that has ended and gave way to the stay's strongest wind. */
  expiredTime?: string;
  /** The values that the user chose, when the forecast has changed notably since. */
  previousWind: Wind | null;
}

/** The largest hourly values among the forecast hours of the stay that are not past. */
export interface PeakWeather {
  windSpeedMs: number;
  rainMm: number;
}

export interface PlanWeather {
  stay: StayForecast;
  currentWind: CurrentWind | null;
  /** Warnings are based on it, whichever wind is chosen. */
  peak: PeakWeather | undefined;
}

const minNotableTurnDeg = 45;
const minNotableSpeedChangeMs = 3;

function hasWindChanged(previous: Wind, current: Wind): boolean {
  const level = getWindLevel(current.speedMs);
  if (getWindLevel(previous.speedMs) !== level) return true;
  return (
    level !== 'calm' &&
    (getAngleDifference(previous.fromDeg, current.fromDeg) >= minNotableTurnDeg ||
      Math.abs(previous.speedMs - current.speedMs) >= minNotableSpeedChangeMs)
  );
}

function getCurrentWind(
  storedWind: PlanWind | undefined,
  stay: StayForecast,
  cache: WeatherCache | undefined,
  now: Date,
): CurrentWind | null {
  if (storedWind?.source === 'manual') {
    return { wind: storedWind, time: null, isPast: false, previousWind: null };
  }

  const isHourChosen = storedWind?.source === 'hour';
  if (isHourChosen && isHourPast(storedWind, now)) {
    const stayWind = getCurrentWind(undefined, stay, cache, now);
    if (stayWind) return { ...stayWind, expiredTime: storedWind.time };
  }

  const hour = isHourChosen
    ? getForecastHours(cache).find((entry) => getStartMs(entry) === getStartMs(storedWind))
    : stay.summary?.windiestHour;
  const wind: PlanWind | undefined = hour
    ? { source: 'day' as const, ...storedWind, ...getHourWind(hour) }
    : storedWind;
  if (!wind) return null;

  const isPast = isHourChosen ? isHourPast(storedWind, now) : stay.isPast;
  return {
    wind,
    time: isHourChosen ? storedWind.time : (hour?.time ?? null),
    hour,
    isPast,
    previousWind: storedWind && !isPast && hasWindChanged(storedWind, wind) ? storedWind : null,
  };
}

/**
 * The weather of a plan at `now`. A hand-set wind is kept, and a chosen hour follows `cache`. With
 * source `day`, or without a stored wind, the wind is the stay's strongest that is not past.
 */
export function getPlanWeather(
  plan: StayPlan & Pick<Plan, 'wind'>,
  cache: WeatherCache | undefined,
  now: Date,
): PlanWeather {
  const stay = getStayForecast(plan, cache, now);
  const { summary } = stay;
  return {
    stay,
    currentWind: getCurrentWind(plan.wind, stay, cache, now),
    peak: summary
      ? { windSpeedMs: summary.windiestHour.windSpeedMs, rainMm: summary.wettestHour.rainMm }
      : undefined,
  };
}
