import { addDays } from 'date-fns/addDays';

import { parseCalendarDate, toCalendarDate } from './calendarDate';

export interface Stay {
  /** The arrival date, YYYY-MM-DD. */
  tripDate: string;
  /** Absent means 0. */
  nightCount?: number;
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

export function getDepartureDate({ tripDate, nightCount = 0 }: Stay): string {
  return addCalendarDays(tripDate, nightCount);
}

/** Each YYYY-MM-DD date from arrival to departure, both included. */
export function getStayDates({ tripDate, nightCount = 0 }: Stay): string[] {
  return Array.from({ length: nightCount + 1 }, (_, index) => addCalendarDays(tripDate, index));
}
