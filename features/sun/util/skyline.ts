import { horizonPointCount } from '~/features/plan/model/plan';
import { normalizeDegrees } from '~/lib/geometry/angle';

/** The angle between two bearings of `plan.horizonDeg`. */
export const skylineStepDeg = 360 / horizonPointCount;

/** The skyline's elevation at a true bearing. An absent `horizonDeg` is an open horizon. */
export function getSkylineElevationDeg(
  horizonDeg: readonly number[] | undefined,
  bearingDeg: number,
): number {
  if (!horizonDeg) return 0;
  const position = normalizeDegrees(bearingDeg) / skylineStepDeg;
  const index = Math.floor(position);
  const startDeg = horizonDeg[index] ?? 0;
  const endDeg = horizonDeg[(index + 1) % horizonPointCount] ?? 0;
  return startDeg + (endDeg - startDeg) * (position - index);
}
