import { toCalendarDate } from '~/lib/calendarDate';
import type { Hour } from '~/services';

export interface ForecastDay {
  /** YYYY-MM-DD in the device's time zone. */
  date: string;
  hours: Hour[];
}

/** `hours` must be in ascending order of time. */
export function groupHoursByDay(hours: readonly Hour[]): ForecastDay[] {
  const days: ForecastDay[] = [];
  for (const hour of hours) {
    const date = toCalendarDate(new Date(hour.time));
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.hours.push(hour);
    else days.push({ date, hours: [hour] });
  }
  return days;
}

export type TripCoverage = 'covered' | 'beyondForecast' | 'pastTrip';

export function getTripCoverage(
  days: readonly ForecastDay[],
  tripDate: string,
  now: Date,
): TripCoverage {
  if (tripDate < toCalendarDate(now)) return 'pastTrip';
  return days.some(({ date }) => date === tripDate) ? 'covered' : 'beyondForecast';
}
