import lookUpTimeZone from '@photostructure/tz-lookup';

import type { Coordinates } from './coordinates';

const minuteMs = 60_000;
const dayMinutes = 24 * 60;
const weekMinutes = 7 * dayMinutes;
const weekdayNames = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Creating an `Intl.DateTimeFormat` is slow on Hermes. Null marks a zone that the runtime rejects. */
const formatByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

function createZoneFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  } catch {
    return null;
  }
}

/** The lookup table is lossy, and puts Tutuila in Samoa's zone, across the date line at 171° W. */
function getTimeZone({ lat, lon }: Coordinates): string {
  const timeZone = lookUpTimeZone(lat, lon);
  return timeZone === 'Pacific/Apia' && lon > -171 ? 'Pacific/Pago_Pago' : timeZone;
}

/**
 * The campsite's clock minus UTC at `time`. Null when the runtime does not know the site's time
 * zone, as some iOS versions do not.
 */
export function getSiteOffsetMinutes(time: Date, coordinates: Coordinates): number | null {
  const timeZone = getTimeZone(coordinates);
  if (!formatByTimeZone.has(timeZone)) formatByTimeZone.set(timeZone, createZoneFormat(timeZone));
  const text = formatByTimeZone.get(timeZone)?.format(time);
  const [, weekdayName, hours, minutes] = text?.match(/([A-Z][a-z]{2})\D+(\d+):(\d+)/) ?? [];
  if (!weekdayName) return null;

  const differenceMinutes =
    (weekdayNames.indexOf(weekdayName) - time.getUTCDay()) * dayMinutes +
    (Number(hours) - time.getUTCHours()) * 60 +
    (Number(minutes) - time.getUTCMinutes());
  return differenceMinutes - Math.round(differenceMinutes / weekMinutes) * weekMinutes;
}

/** Falls back to the longitude's nominal zone, which is close enough to assign an hour to a day. */
function estimateOffsetMs(time: Date, coordinates: Coordinates): number {
  const nominalOffsetMinutes = Math.round(coordinates.lon / 15) * 60;
  return (getSiteOffsetMinutes(time, coordinates) ?? nominalOffsetMinutes) * minuteMs;
}

/** The YYYY-MM-DD date of `time` on the campsite's clock. */
export function getSiteDate(time: Date, coordinates: Coordinates): string {
  return new Date(time.getTime() + estimateOffsetMs(time, coordinates)).toISOString().slice(0, 10);
}

/** The instant at which the campsite's clock shows `hour` (0 to 24) on a YYYY-MM-DD `date`. */
export function getSiteInstant(date: string, hour: number, coordinates: Coordinates): Date {
  const clockMs = Date.parse(`${date}T00:00:00Z`) + hour * 60 * minuteMs;
  // The second lookup uses the offset at the result, which differs on a daylight saving change.
  const estimate = new Date(clockMs - estimateOffsetMs(new Date(clockMs), coordinates));
  return new Date(clockMs - estimateOffsetMs(estimate, coordinates));
}
