import { addMinutes } from 'date-fns/addMinutes';

import { getCoordinates, type Coordinates } from '~/lib/coordinates';

import { getDaylight, type Daylight } from './daylight';
import { getSliderSteps } from './planSun';
import { isSunVisible } from './solarPosition';
import { getSunSamples, sampleStepMinutes, type SunSample, type SunSite } from './sunSamples';

/** What the skyline does to the day's sun. */
export type SkylineEffect =
  | { kind: 'openHorizon' | 'belowHorizon' | 'hiddenAllDay' | 'neverHidden' | 'hiddenBriefly' }
  /** At least one of the times is present. */
  | { kind: 'shortenedDay'; clearTime?: Date; leaveTime?: Date };

/** Everything about one day's sun that depends on neither the chosen time nor the items. */
export interface SunDay {
  site: SunSite;
  coordinates: Coordinates;
  daylight: Daylight;
  /** The times that the slider offers. */
  steps: Date[];
  samples: SunSample[];
  skylineEffect: SkylineEffect;
}

/** Its times are sample times, so they equal those of the readout of an item in the open. */
function getSkylineEffect(site: SunSite, samples: readonly SunSample[]): SkylineEffect {
  const risenSamples = samples.filter(({ solarPosition }) => solarPosition.elevationDeg > 0);
  if (risenSamples.length === 0) return { kind: 'belowHorizon' };
  if (!site.horizonDeg) return { kind: 'openHorizon' };

  const visibleSamples = risenSamples.filter(({ solarPosition }) => isSunVisible(solarPosition));
  const [first] = visibleSamples;
  const last = visibleSamples.at(-1);
  if (!first || !last) return { kind: 'hiddenAllDay' };
  if (visibleSamples.length === risenSamples.length) return { kind: 'neverHidden' };

  const clearTime = first === risenSamples[0] ? undefined : first.time;
  const leaveTime =
    last === risenSamples.at(-1) ? undefined : addMinutes(last.time, sampleStepMinutes);
  return clearTime || leaveTime
    ? { kind: 'shortenedDay', clearTime, leaveTime }
    : { kind: 'hiddenBriefly' };
}

/** The sun on `site.tripDate`. Null until the site has coordinates. */
export function createSunDay(site: SunSite): SunDay | null {
  const coordinates = getCoordinates(site);
  if (!coordinates) return null;
  const daylight = getDaylight(site.tripDate, coordinates);
  const samples = getSunSamples(site, 'day');
  const skylineEffect = getSkylineEffect(site, samples);
  return { site, coordinates, daylight, steps: getSliderSteps(daylight), samples, skylineEffect };
}
