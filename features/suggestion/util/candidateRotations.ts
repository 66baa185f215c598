import { getScreenAngle, normalizeDegrees, roundDegrees } from '~/lib/geometry/angle';
import { getDistance, subtractPoints, type Point } from '~/lib/geometry/point';
import { getEdges } from '~/lib/geometry/polygon';
import { getMultiples } from '~/lib/math';

import type { ItemUnit } from './itemUnit';
import { getSymmetryDeg } from './placementFilter';

export const rotationStepDeg = 15;

function getLongestEdgeAngle(outline: readonly Point[]): number {
  const { start, end } = getEdges(outline).reduce((longest, edge) =>
    getDistance(edge.start, edge.end) > getDistance(longest.start, longest.end) ? edge : longest,
  );
  return getScreenAngle(subtractPoints(end, start));
}

/** Of `rotations` that cover the same ground, only the one nearest to `preferredRotation`. */
function getDistinctRotations(unit: ItemUnit, rotations: number[], preferredRotation: number) {
  const symmetryDeg = getSymmetryDeg(unit);
  const nearestRotations = rotations.map((rotation) => {
    const turnDeg = normalizeDegrees(Math.round(rotation - preferredRotation)) % symmetryDeg;
    return roundDegrees(
      preferredRotation + turnDeg - (turnDeg > symmetryDeg / 2 ? symmetryDeg : 0),
    );
  });
  return [...new Set(nearestRotations)];
}

/** The distinct rotations that are parallel or perpendicular to the outline's longest edge. */
export function getSquaredRotations(
  unit: ItemUnit,
  outline: readonly Point[],
  preferredRotation: number,
): number[] {
  const edgeAngleDeg = getLongestEdgeAngle(outline);
  const rotations = [0, 90, 180, 270].map((turnDeg) => edgeAngleDeg + turnDeg);
  return getDistinctRotations(unit, rotations, preferredRotation);
}

/** The distinct rotations to try: `preferredRotation`, the lead's own, squared ones and 15° steps. */
export function getCandidateRotations(
  unit: ItemUnit,
  outline: readonly Point[],
  preferredRotation: number,
): number[] {
  const rotations = [
    preferredRotation,
    unit.lead.rotation,
    ...getSquaredRotations(unit, outline, preferredRotation),
    ...getMultiples(0, 359, rotationStepDeg),
  ];
  return getDistinctRotations(unit, rotations, preferredRotation);
}
