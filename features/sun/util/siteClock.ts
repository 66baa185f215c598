import lookUpTimeZone from '@photostructure/tz-lookup';
import { format } from 'date-fns/format';

import type { Coordinates } from '~/lib/coordinates';

/** Formats an instant as HH:mm on the campsite's clock. */
export type SiteClock = (time: Date) => string;

/** Null when the runtime does not know the site's time zone, as some iOS versions do not. */
export function createSiteClock({ lat, lon }: Coordinates): SiteClock | null {
  try {
    const formatter = new Intl.DateTimeFormat('en-GB', {
      timeZone: lookUpTimeZone(lat, lon),
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    return (time) => formatter.format(time);
  } catch {
    return null;
  }
}

/** The device's offset at `time`, such as "UTC+8" or "UTC+5:45". */
export function formatUtcOffset(time: Date): string {
  return format(time, 'O').replace('GMT', 'UTC');
}
