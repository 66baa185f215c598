import { millisecondsInHour } from 'date-fns/constants';

import type { Plan } from '~/features/plan/model/plan';
import { parseCalendarDate } from '~/lib/calendarDate';
import { getCoordinates, type Coordinates } from '~/lib/coordinates';
import { roundTo } from '~/lib/math';
import { getSiteInstant } from '~/lib/siteClock';
import { addCalendarDays, getStayDates } from '~/lib/stay';

import type { WeatherCache } from '../model/weatherCache';
import { findMaxHour, getForecastHours, getStartMs, type ForecastHour } from './forecastHours';
import { parseSymbol } from './parseSymbol';

export type StayPlan = Pick<Plan, 'lat' | 'lon' | 'tripDate' | 'nightCount'>;

export interface WeatherSummary {
  /** The symbol code that best stands for the hours. */
  symbol: string;
  highC: number;
  lowC: number;
  totalRainMm: number;
  windiestHour: ForecastHour;
  wettestHour: ForecastHour;
  /** Some of the hours come from the outlook. */
  isOutlook: boolean;
}

/** `rest` is a day in progress whose remaining hours are all forecast. `partial` lacks some. */
export type DayCoverage = 'whole' | 'rest' | 'partial' | 'none' | 'past';

export interface StayDay {
  /** YYYY-MM-DD by the campsite's clock. */
  date: string;
  /** The campsite's midnight that begins `date`. */
  startMs: number;
  /** The forecast hours of `date` that are not past. */
  hours: ForecastHour[];
  coverage: DayCoverage;
  /** Null without `hours`. */
  summary: WeatherSummary | null;
}

export interface StayForecast {
  days: StayDay[];
  /** The forecast hours of the stay that are not past. */
  hours: ForecastHour[];
  /** Null without `hours`. */
  summary: WeatherSummary | null;
  /** The stay is not over, and every remaining hour of it is forecast. */
  isComplete: boolean;
  isPast: boolean;
}

/** A smaller total is a trace, which does not make a day rainy. */
export const minNotableRainMm = 0.5;

/** Thunder first, then the wettest hour, then the most frequent symbol by daylight. */
function findSymbolHour(hours: readonly ForecastHour[], rainyHour: ForecastHour | null) {
  const thunderHour = hours.find(({ symbol }) => parseSymbol(symbol).condition === 'thunder');
  const dayHours = hours.filter(({ symbol }) => !parseSymbol(symbol).isNight);
  const countSymbol = (hour: ForecastHour) =>
    dayHours.filter(({ symbol }) => symbol === hour.symbol).length;
  return thunderHour ?? rainyHour ?? findMaxHour(dayHours, countSymbol);
}

/** Null when `hours` is empty. */
export function summarizeHours(hours: readonly ForecastHour[]): WeatherSummary | null {
  const windiestHour = findMaxHour(hours, (hour) => hour.windSpeedMs);
  const wettestHour = findMaxHour(hours, (hour) => hour.rainMm);
  if (!windiestHour || !wettestHour) return null;
  const temperaturesC = hours.map((hour) => hour.tempC);
  const totalRainMm = hours.reduce((sum, hour) => sum + hour.rainMm, 0);
  const symbolHour = findSymbolHour(hours, totalRainMm >= minNotableRainMm ? wettestHour : null);

  return {
    symbol: (symbolHour ?? wettestHour).symbol,
    highC: Math.max(...temperaturesC),
    lowC: Math.min(...temperaturesC),
    totalRainMm: roundTo(totalRainMm, 1),
    windiestHour,
    wettestHour,
    isOutlook: hours.some((hour) => hour.isOutlook),
  };
}

/** Without `coordinates`, the device's clock stands for the campsite's. */
function getDayStart(date: string, coordinates: Coordinates | null): Date {
  return coordinates ? getSiteInstant(date, 0, coordinates) : parseCalendarDate(date);
}

function getStayDay(
  date: string,
  coordinates: Coordinates | null,
  forecastHours: readonly ForecastHour[],
  now: Date,
): StayDay {
  const startMs = getDayStart(date, coordinates).getTime();
  const endMs = getDayStart(addCalendarDays(date, 1), coordinates).getTime();
  // An hour is not past until it ends.
  const firstStartMs = Math.max(startMs, now.getTime() - millisecondsInHour + 1);
  const hours = forecastHours.filter(
    (hour) => getStartMs(hour) >= firstStartMs && getStartMs(hour) < endMs,
  );

  function getCoverage(): DayCoverage {
    if (hours.length === 0) return now.getTime() >= endMs ? 'past' : 'none';
    if (hours.length < Math.floor((endMs - firstStartMs) / millisecondsInHour)) return 'partial';
    return firstStartMs > startMs ? 'rest' : 'whole';
  }

  return { date, startMs, hours, coverage: getCoverage(), summary: summarizeHours(hours) };
}

/** What `cache` says about the part of the plan's stay that is still ahead of `now`. */
export function getStayForecast(
  plan: StayPlan,
  cache: WeatherCache | undefined,
  now: Date,
): StayForecast {
  const forecastHours = getForecastHours(cache);
  const days = getStayDates(plan).map((date) =>
    getStayDay(date, getCoordinates(plan), forecastHours, now),
  );
  const hours = days.flatMap((day) => day.hours);
  const isPast = days.every(({ coverage }) => coverage === 'past');
  const hasGap = days.some(({ coverage }) => coverage === 'partial' || coverage === 'none');
  return { days, hours, summary: summarizeHours(hours), isComplete: !isPast && !hasGap, isPast };
}
