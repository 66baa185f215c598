import { maxSunOffsetMinutes } from '~/features/plan/model/plan';
import type { Daylight } from '~/features/sun/util/daylight';
import { toSunOffsetMinutes } from '~/features/sun/util/planSun';
import { clamp } from '~/lib/math';

/** The offset of `time` from solar noon, within the range that `planSchema` accepts. */
export function toStoredSunOffset(time: Date, daylight: Daylight): number {
  return clamp(toSunOffsetMinutes(time, daylight), -maxSunOffsetMinutes, maxSunOffsetMinutes);
}
