import { millisecondsInMinute } from 'date-fns/constants';

import type { Plan } from '~/features/plan/model/plan';
import { getCoordinates, type Coordinates } from '~/lib/coordinates';

import { getDaylight, type TimeInterval } from './daylight';
import { getSkylineElevationDeg } from './skyline';
import { getSolarPosition, type SolarPosition } from './solarPosition';

export const dayPeriods = ['morning', 'afternoon', 'day'] as const;
export type DayPeriod = (typeof dayPeriods)[number];

/** The fields of a plan that decide where its sun is during the day. */
export type SunSite = Pick<Plan, 'lat' | 'lon' | 'tripDate' | 'northBearing' | 'horizonDeg'>;

export interface SunSample {
  time: Date;
  solarPosition: SolarPosition;
}

/** Each sample stands for this many minutes, starting at its time. */
export const sampleStepMinutes = 5;

/** The sun at `time`, together with the skyline in its direction. */
export function getSunSample(
  time: Date,
  coordinates: Coordinates,
  horizonDeg: Plan['horizonDeg'],
): SunSample {
  const { azimuthDeg, elevationDeg } = getSolarPosition(time, coordinates);
  const skylineDeg = getSkylineElevationDeg(horizonDeg, azimuthDeg);
  return { time, solarPosition: { azimuthDeg, elevationDeg, horizonDeg: skylineDeg } };
}

/**
 * The multiples of `stepMinutes` in the interval. Every UTC offset in use is a multiple of
 * 15 minutes, so steps of 5 or 15 minutes are clock multiples in every time zone.
 */
export function getClockSteps({ start, end }: TimeInterval, stepMinutes: number): Date[] {
  const stepMs = stepMinutes * millisecondsInMinute;
  const firstStep = Math.ceil(start.getTime() / stepMs);
  const stepCount = Math.ceil(end.getTime() / stepMs) - firstStep;
  return Array.from({ length: stepCount }, (_, index) => new Date((firstStep + index) * stepMs));
}

/**
 * The sun at every sample time of the period, or at the middle one of each `stride` times, an odd
 * number. Empty without coordinates and in polar night.
 */
export function getSunSamples(site: SunSite, dayPeriod: DayPeriod, stride = 1): SunSample[] {
  const coordinates = getCoordinates(site);
  if (!coordinates) return [];
  const daylight = getDaylight(site.tripDate, coordinates);
  if (daylight.kind === 'polarNight') return [];

  return getClockSteps(daylight, sampleStepMinutes)
    .filter((time) => {
      const halfDay = time.getTime() < daylight.solarNoon.getTime() ? 'morning' : 'afternoon';
      return dayPeriod === 'day' || dayPeriod === halfDay;
    })
    .filter((_, index) => index % stride === (stride - 1) / 2)
    .map((time) => getSunSample(time, coordinates, site.horizonDeg));
}
