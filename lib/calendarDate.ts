import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Midnight at the start of a YYYY-MM-DD date in the device's time zone. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** The YYYY-MM-DD date of an instant in the device's time zone. */
export function toCalendarDate(time: Date): string {
  return lightFormat(time, 'yyyy-MM-dd');
}
