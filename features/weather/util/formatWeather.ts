import { daysInWeek } from 'date-fns/constants';

import type { Wind } from '~/features/layoutCheck/util/wind';
import type { PlanWind } from '~/features/plan/model/plan';
import { toCalendarDate } from '~/lib/calendarDate';
import { getCoordinates } from '~/lib/coordinates';
import { formatCompassPoint, formatDate } from '~/lib/format';
import type { Formatter } from '~/lib/formatter';
import { roundTo } from '~/lib/math';
import { getSiteDate } from '~/lib/siteClock';
import { getStayDates } from '~/lib/stay';

import { getHourWind } from './forecastHours';
import { parseSymbol } from './parseSymbol';
import type { CurrentWind } from './planWeather';
import type { StayForecast, StayPlan, WeatherSummary } from './stayForecast';

/** "From NE, 5 m/s", or "From NE, 5 m/s (past)". */
export function formatWind(wind: Wind & { isPast?: boolean }, formatter: Formatter): string {
  const { t, formatWindSpeed } = formatter;
  return t(wind.isPast ? 'weather.pastWind' : 'weather.wind', {
    direction: formatCompassPoint(wind.fromDeg, t),
    speed: formatWindSpeed(wind.speedMs),
  });
}

/** "NE 5 m/s". */
export function formatShortWind(wind: Wind, { t, formatWindSpeed }: Formatter): string {
  return `${formatCompassPoint(wind.fromDeg, t)} ${formatWindSpeed(wind.speedMs)}`;
}

/** "4.2 mm", whatever the length unit. */
export function formatRain(rainMm: number): string {
  return `${roundTo(rainMm, 1)} mm`;
}

/** Hours that are not `isComplete` are never called dry. */
export function formatSummary(summary: WeatherSummary, isComplete: boolean, formatter: Formatter) {
  const { t, formatTemperature } = formatter;
  const isDry = isComplete && summary.totalRainMm === 0;
  return {
    condition: t(`weather.conditions.${parseSymbol(summary.symbol).condition}`),
    temperatures: `${formatTemperature(summary.highC)} / ${formatTemperature(summary.lowC)}`,
    wind: formatShortWind(getHourWind(summary.windiestHour), formatter),
    rain: isDry ? t('weather.days.dry') : formatRain(summary.totalRainMm),
  };
}

/** "15:00" on the day of `now`, and "Sat 19 Jun 15:00" on any other, by the phone's clock. */
export function formatPhoneTime(time: Date, now: Date, formatter: Formatter): string {
  const text = formatter.formatTime(time);
  if (toCalendarDate(time) === toCalendarDate(now)) return text;
  return `${formatDate(time, formatter.language)} ${text}`;
}

/** The YYYY-MM-DD date of an ISO `time`, by the campsite's clock when `plan` has coordinates. */
export function getHourDate(time: string, plan: StayPlan): string {
  const coordinates = getCoordinates(plan);
  return coordinates ? getSiteDate(new Date(time), coordinates) : toCalendarDate(new Date(time));
}

/**
 * "15:00" on the only day of a stay, and "Sat 19 Jun 15:00" otherwise. Where the campsite's clock
 * differs, the date goes with that clock: "06:00 phone time (Sat 19 Jun 15:00 at camp)".
 */
export function formatHourTime(
  time: string,
  plan: StayPlan,
  formatter: Formatter,
  stayDateStyle: 'weekday' | 'weekdayName' = 'weekday',
): string {
  const phoneTime = formatter.formatTime(new Date(time));
  const campTime = formatter.formatCampTime(new Date(time), getCoordinates(plan));
  const date = getHourDate(time, plan);
  const stayDates = getStayDates(plan);
  const isStayDate = stayDates.includes(date);
  const style = isStayDate && stayDates.length <= daysInWeek ? stayDateStyle : 'weekday';
  const prefix =
    isStayDate && stayDates.length === 1 ? '' : `${formatDate(date, formatter.language, style)} `;
  if (campTime === null) return prefix + phoneTime;
  return formatter.t('units.clock.both', { phoneTime, campTime: prefix + campTime });
}

/** As `formatHourTime`, but a day of the stay is named by its weekday alone: "Sat 15:00". */
export function formatStayTime(time: string, plan: StayPlan, formatter: Formatter): string {
  return formatHourTime(time, plan, formatter, 'weekdayName');
}

/** Where a stored wind came from: "Forecast for 15:00", "Set by hand". */
export function formatWindSource(wind: PlanWind, plan: StayPlan, formatter: Formatter): string {
  const time = wind.source === 'hour' ? formatHourTime(wind.time, plan, formatter) : '';
  return formatter.t(`weather.sources.${wind.source}`, { time });
}

/** "Strongest wind of your stay · 19:00". Says when the wind is past or less than certain. */
export function formatCurrentWindSource(
  { currentWind, stay }: { currentWind: CurrentWind; stay: StayForecast },
  plan: StayPlan,
  formatter: Formatter,
): string {
  const { t } = formatter;
  const { wind, hour, isPast } = currentWind;
  const stayHour = wind.source === 'day' && hour;
  return [
    stayHour
      ? t(stay.isComplete ? 'weather.sources.stay' : 'weather.sources.partialStay')
      : formatWindSource(wind, plan, formatter),
    stayHour && formatStayTime(stayHour.time, plan, formatter),
    hour?.isOutlook && t('weather.days.outlook'),
    isPast && t('weather.days.past'),
  ]
    .filter(Boolean)
    .join(' · ');
}
