import type { Coordinates } from '~/lib/coordinates';
import type { Point } from '~/lib/geometry/point';

import { getDaylight, type Daylight } from './daylight';
import { getSliderSteps } from './planSun';
import { createSiteClock, type SiteClock } from './siteClock';
import { getSolarPosition } from './solarPosition';

/** Everything that the Sun sheet shows and that is the same at every slider step. */
export interface SunDay {
  coordinates: Coordinates;
  daylight: Daylight;
  steps: Date[];
  /** The sun's height over the day. Both axes run from 0 to 1, and y is up. */
  elevationCurve: Point[];
  siteClock: SiteClock | null;
}

const curveSegmentCount = 48;
/** The curve of a sun that stays below this elevation is drawn flatter. */
const minCurveRangeDeg = 45;

function getElevationCurve({ start, end }: Daylight, coordinates: Coordinates): Point[] {
  const elevationsDeg = Array.from({ length: curveSegmentCount + 1 }, (_, index) => {
    const timeMs =
      start.getTime() + ((end.getTime() - start.getTime()) * index) / curveSegmentCount;
    return Math.max(0, getSolarPosition(new Date(timeMs), coordinates).elevationDeg);
  });
  const rangeDeg = Math.max(minCurveRangeDeg, ...elevationsDeg);
  return elevationsDeg.map((elevationDeg, index) => ({
    x: index / curveSegmentCount,
    y: elevationDeg / rangeDeg,
  }));
}

export function createSunDay(tripDate: string, coordinates: Coordinates): SunDay {
  const daylight = getDaylight(tripDate, coordinates);
  return {
    coordinates,
    daylight,
    steps: getSliderSteps(daylight),
    elevationCurve: getElevationCurve(daylight, coordinates),
    siteClock: createSiteClock(coordinates),
  };
}
