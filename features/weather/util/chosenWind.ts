import type { Wind } from '~/features/layoutCheck/util/wind';
import type { PlanWind } from '~/features/plan/model/plan';
import type { Hour } from '~/services';

import type { ForecastDay } from './forecastDays';
import { getHourWind, summarizeHours, type WeatherSummary } from './summarizeHours';

function isSameWind(first: Wind, second: Wind): boolean {
  return first.fromDeg === second.fromDeg && first.speedMs === second.speedMs;
}

/** False once a newer forecast has another wind for that hour: the plan keeps the chosen one. */
export function isHourChosen(hour: Hour, wind: PlanWind | undefined): boolean {
  return wind?.source === 'hour' && wind.time === hour.time && isSameWind(wind, getHourWind(hour));
}

export function isDayChosen(summary: WeatherSummary, wind: PlanWind | undefined): boolean {
  const { prevailingWind } = summary;
  return wind?.source === 'day' && prevailingWind !== null && isSameWind(wind, prevailingWind);
}

/** The worst weather of the time that a chosen wind stands for. Warnings are based on it. */
export interface PeakWeather {
  speedMs: number;
  hourlyRainMm: number;
}

export function getPeakWeather(
  wind: PlanWind,
  days: readonly ForecastDay[],
  tripDate: string,
): PeakWeather {
  const tripDay = days.find(({ date }) => date === tripDate);
  if (wind.source === 'day' && tripDay) {
    const { strongestHour, maxHourlyRainMm } = summarizeHours(tripDay.hours);
    return { speedMs: strongestHour.windSpeedMs, hourlyRainMm: maxHourlyRainMm };
  }
  const hour = days
    .flatMap(({ hours }) => hours)
    .find(({ time }) => wind.source === 'hour' && time === wind.time);
  return { speedMs: wind.speedMs, hourlyRainMm: hour?.rainMm ?? 0 };
}
