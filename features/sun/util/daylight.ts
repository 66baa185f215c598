import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';

import type { Coordinates } from '~/lib/coordinates';
import { normalizeDegrees } from '~/lib/geometry/angle';
import { getSiteDate } from '~/lib/siteClock';

import { getSolarCoordinates } from './solarCoordinates';
import { getGeometricPosition, horizonElevationDeg } from './solarPosition';

/** Includes `start` and excludes `end`. */
export interface TimeInterval {
  start: Date;
  end: Date;
}

type DaylightKind =
  { kind: 'normal'; sunrise: Date; sunset: Date } | { kind: 'polarDay' } | { kind: 'polarNight' };

/** The interval runs from sunrise to sunset, or for all 24 hours in polar day and polar night. */
export type Daylight = DaylightKind & TimeInterval & { solarNoon: Date };

const millisecondsPerDegree = millisecondsInDay / 360;

/** Every time zone that lies across the date line from its longitude is beyond this one. */
const dateLineZoneLon = 145;

/** The mean solar noon that falls on `tripDate` by the campsite's calendar. */
function getMeanNoonMs(tripDate: string, coordinates: Coordinates): number {
  const noonMs = Date.parse(`${tripDate}T12:00:00Z`) - coordinates.lon * millisecondsPerDegree;
  if (Math.abs(coordinates.lon) < dateLineZoneLon) return noonMs;
  const siteDate = getSiteDate(new Date(noonMs), coordinates);
  return noonMs + Date.parse(tripDate) - Date.parse(siteDate);
}

function getSolarNoonMs(tripDate: string, coordinates: Coordinates): number {
  const meanNoonMs = getMeanNoonMs(tripDate, coordinates);
  const { greenwichHourAngleDeg } = getSolarCoordinates(meanNoonMs);
  const hourAngleDeg = normalizeDegrees(greenwichHourAngleDeg + coordinates.lon + 180) - 180;
  return Math.round(meanNoonMs - hourAngleDeg * millisecondsPerDegree);
}

function isSunUp(timeMs: number, coordinates: Coordinates): boolean {
  return getGeometricPosition(timeMs, coordinates).elevationDeg > horizonElevationDeg;
}

/** Bisects from `sunUpMs` toward `midnightMs`. Returns `midnightMs` if the sun is up then too. */
function findDaylightLimit(sunUpMs: number, midnightMs: number, coordinates: Coordinates): Date {
  if (isSunUp(midnightMs, coordinates)) return new Date(midnightMs);
  let upMs = sunUpMs;
  let downMs = midnightMs;
  while (Math.abs(upMs - downMs) > millisecondsInSecond) {
    const middleMs = (upMs + downMs) / 2;
    if (isSunUp(middleMs, coordinates)) upMs = middleMs;
    else downMs = middleMs;
  }
  return new Date(upMs);
}

/**
 * The site's solar day on `tripDate` (YYYY-MM-DD), in any time zone of the device. A day with only
 * one of sunrise and sunset has solar midnight in place of the other.
 */
export function getDaylight(tripDate: string, coordinates: Coordinates): Daylight {
  const noonMs = getSolarNoonMs(tripDate, coordinates);
  const startMs = noonMs - millisecondsInDay / 2;
  const endMs = noonMs + millisecondsInDay / 2;
  const solarNoon = new Date(noonMs);
  const wholeDay = { solarNoon, start: new Date(startMs), end: new Date(endMs) };

  // Next to a pole the sun can be down at noon and up at one of the two midnights.
  const sunUpTimesMs = [noonMs, startMs, endMs].filter((timeMs) => isSunUp(timeMs, coordinates));
  const [sunUpMs] = sunUpTimesMs;
  if (sunUpMs === undefined) return { kind: 'polarNight', ...wholeDay };
  if (sunUpTimesMs.length === 3) return { kind: 'polarDay', ...wholeDay };

  const sunrise = findDaylightLimit(sunUpMs, startMs, coordinates);
  const sunset = findDaylightLimit(sunUpMs, endMs, coordinates);
  return { kind: 'normal', sunrise, sunset, solarNoon, start: sunrise, end: sunset };
}

/** True for an end of the daylight interval that is not a sunrise or a sunset. */
export function isSolarMidnight(time: Date, { solarNoon }: Daylight): boolean {
  return Math.abs(time.getTime() - solarNoon.getTime()) === millisecondsInDay / 2;
}
