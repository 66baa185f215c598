import { getAngleDifference } from '~/lib/geometry/angle';
import { getItemTraits } from '~/lib/items/itemTraits';
import type { Task } from '~/lib/runInBatches';

import type { TimeInterval } from './daylight';
import { computeExposure, getTotalMinutes } from './exposure';
import type { SolidItem } from './solid';
import { getSunSamples, type SunSample, type SunSite } from './sunSamples';

export interface WesternSun {
  itemId: string;
  /** When the first sustained western sun begins. */
  start: Date;
}

/** A lower sun no longer heats a pitch, and it reaches under every tarp. */
const minElevationDeg = 10;
/** A higher sun is overhead, where a roof blocks it. */
const maxElevationDeg = 45;
const westBearingDeg = 270;
const maxDeviationDeg = 45;
const minDurationMinutes = 30;

/** The samples at which the sun is 10° to 45° high, between south-west and north-west. */
function getWesternSunSamples(site: SunSite): SunSample[] {
  return getSunSamples(site, 'afternoon').filter(
    ({ solarPosition: { azimuthDeg, elevationDeg } }) =>
      elevationDeg >= minElevationDeg &&
      elevationDeg <= maxElevationDeg &&
      getAngleDifference(azimuthDeg, westBearingDeg) <= maxDeviationDeg,
  );
}

/** When the first of `sunIntervals` that lasts at least 30 minutes starts. */
function findSustainedSunStart(sunIntervals: readonly TimeInterval[]): Date | undefined {
  return sunIntervals.find((interval) => getTotalMinutes([interval]) >= minDurationMinutes)?.start;
}

/** The living areas that get at least 30 minutes of unbroken western sun. */
export function* findWesternSun(site: SunSite, items: readonly SolidItem[]): Task<WesternSun[]> {
  const livingAreas = items.filter((item) => getItemTraits(item).isLivingArea);
  const sunSamples = getWesternSunSamples(site);
  const exposures = yield* computeExposure(sunSamples, site.northBearing, items, livingAreas);
  return exposures.flatMap(({ itemId, sunIntervals }) => {
    const start = findSustainedSunStart(sunIntervals);
    return start ? { itemId, start } : [];
  });
}
