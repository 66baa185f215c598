import { addMinutes } from 'date-fns/addMinutes';
import { closestTo } from 'date-fns/closestTo';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { maxSunOffsetMinutes, type Plan } from '~/features/plan/model/plan';
import { getCoordinates } from '~/lib/coordinates';
import { clamp } from '~/lib/math';

import { getDaylight, type Daylight } from './daylight';
import { getClockSteps, getSunSample, type SunSample } from './sunSamples';

const sliderStepMinutes = 15;
const midAfternoonOffsetMinutes = 180;

/** The times that the user can choose: the clock quarter-hours of the day. Never empty. */
export function getSliderSteps(daylight: Daylight): Date[] {
  const steps = getClockSteps(daylight, sliderStepMinutes);
  if (steps.length > 0) return steps;
  return [roundToNearestMinutes(daylight.start, { nearestTo: sliderStepMinutes })];
}

/** The stored form of a slider step, within the range that `planSchema` accepts. */
export function toSunOffsetMinutes(time: Date, daylight: Daylight): number {
  const offsetMinutes = differenceInMinutes(time, daylight.solarNoon);
  return clamp(offsetMinutes, -maxSunOffsetMinutes, maxSunOffsetMinutes);
}

/** The slider step nearest to a stored offset, or to mid-afternoon when there is none. */
export function toSunTime(
  sunOffsetMinutes: number | undefined,
  daylight: Daylight,
  steps = getSliderSteps(daylight),
): Date {
  const afternoonMinutes = toSunOffsetMinutes(daylight.end, daylight);
  const offsetMinutes =
    sunOffsetMinutes ?? Math.min(midAfternoonOffsetMinutes, afternoonMinutes / 2);
  const time = addMinutes(daylight.solarNoon, offsetMinutes);
  return closestTo(time, steps) ?? time;
}

/** The sun at the plan's chosen time. Null until the plan has coordinates. */
export function getPlanSun(
  plan: Pick<Plan, 'lat' | 'lon' | 'tripDate' | 'sunOffsetMinutes' | 'horizonDeg'>,
): SunSample | null {
  const coordinates = getCoordinates(plan);
  if (!coordinates) return null;
  const time = toSunTime(plan.sunOffsetMinutes, getDaylight(plan.tripDate, coordinates));
  return getSunSample(time, coordinates, plan.horizonDeg);
}
