import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Task } from '~/lib/runInBatches';

import type { TimeInterval } from './daylight';
import { computeShadowSamples, getSunIntervals } from './exposure';
import { getSunSamples, type SunSite } from './sunSamples';

export interface WesternSun {
  itemId: string;
  /** When the first sustained afternoon sun begins. */
  start: Date;
}

/** A sun this low no longer heats a pitch, and it reaches under every tarp. */
const minElevationDeg = 10;
const minDurationMinutes = 30;

function isSustained({ start, end }: TimeInterval): boolean {
  return differenceInMinutes(end, start) >= minDurationMinutes;
}

/** The living areas that get at least 30 minutes of unbroken afternoon sun from above 10°. */
export function* findWesternSun(site: SunSite, items: readonly PlacedItem[]): Task<WesternSun[]> {
  const sunSamples = getSunSamples(site, 'afternoon').filter(
    ({ solarPosition }) => solarPosition.elevationDeg >= minElevationDeg,
  );
  const samples = yield* computeShadowSamples(sunSamples, items, site.northBearing);
  const livingAreas = items.filter((item) => item.kind === 'zone');
  const westernSun: WesternSun[] = [];
  for (const [index, item] of livingAreas.entries()) {
    const interval = getSunIntervals(samples, item).find(isSustained);
    if (interval) westernSun.push({ itemId: item.id, start: interval.start });
    yield (index + 1) / livingAreas.length;
  }
  return westernSun;
}
