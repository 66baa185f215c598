import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { PlacedItem } from '~/features/plan/model/placedItem';
import { toRadians } from '~/lib/geometry/angle';

import type { TimeInterval } from './daylight';
import { getShadowSamples, getSunIntervals } from './exposure';
import type { SunSite } from './sunSamples';

export interface WesternSun {
  itemId: string;
  /** When the first sustained afternoon sun begins. */
  start: Date;
}

/** A sun this low no longer heats a pitch, and it reaches under every tarp. */
const minElevationDeg = 10;
const maxShadowLengthPerHeight = 1 / Math.tan(toRadians(minElevationDeg));
const minDurationMinutes = 30;

function isSustained({ start, end }: TimeInterval): boolean {
  return differenceInMinutes(end, start) >= minDurationMinutes;
}

/** The living areas that get at least 30 minutes of unbroken afternoon sun from above 10°. */
export function findWesternSun(site: SunSite, items: readonly PlacedItem[]): WesternSun[] {
  const livingAreas = items.filter((item) => item.kind === 'zone');
  if (livingAreas.length === 0) return [];
  const samples = getShadowSamples(site, items, 'afternoon').filter(
    ({ field }) =>
      field.sunlight && field.sunlight.shadowLengthPerHeight <= maxShadowLengthPerHeight,
  );
  return livingAreas.flatMap((item) => {
    const interval = getSunIntervals(samples, item).find(isSustained);
    return interval ? [{ itemId: item.id, start: interval.start }] : [];
  });
}
