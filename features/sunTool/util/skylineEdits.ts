import { horizonPointCount, maxHorizonDeg } from '~/features/plan/model/plan';
import { skylineStepDeg } from '~/features/sun/util/skyline';
import { getAngleDifference, normalizeDegrees, toDegrees, toRadians } from '~/lib/geometry/angle';
import { clamp, roundTo } from '~/lib/math';

/** `plan.horizonDeg`. Undefined is an open horizon. */
export type Skyline = number[] | undefined;

export interface SkylinePoint {
  bearingDeg: number;
  elevationDeg: number;
}

export const ridgePresets = [
  { name: 'open', elevationDeg: 0 },
  { name: 'lowHill', elevationDeg: 8 },
  { name: 'ridge', elevationDeg: 18 },
  { name: 'steepMountain', elevationDeg: 32 },
] as const;

/** Covers the rounding of stored elevations. */
const elevationToleranceDeg = 0.2;

function getPointIndex(bearingDeg: number): number {
  return Math.round(normalizeDegrees(bearingDeg) / skylineStepDeg) % horizonPointCount;
}

function toStoredElevation(elevationDeg: number): number {
  return roundTo(clamp(elevationDeg, 0, maxHorizonDeg), 1);
}

/** The result is within the stored range, and undefined when every elevation is 0. */
function mapSkyline(
  skyline: Skyline,
  getElevation: (currentDeg: number, index: number) => number,
): Skyline {
  const elevationsDeg = Array.from({ length: horizonPointCount }, (_, index) =>
    toStoredElevation(getElevation(skyline?.[index] ?? 0, index)),
  );
  return elevationsDeg.some((elevationDeg) => elevationDeg > 0) ? elevationsDeg : undefined;
}

/** The elevation of a straight, level ridge, seen `offsetDeg` to the side of its nearest point. */
function getRidgeElevationDeg(nearestDeg: number, offsetDeg: number): number {
  const slope = Math.tan(toRadians(nearestDeg)) * Math.cos(toRadians(offsetDeg));
  return Math.max(0, toDegrees(Math.atan(slope)));
}

/** The elevation of a top `heightM` above the viewer, at a horizontal distance of `distanceM`. */
export function getElevationAngleDeg(heightM: number, distanceM: number): number {
  return toDegrees(Math.atan2(heightM, distanceM));
}

/**
 * Replaces the ridge that faces `ridge.bearingDeg`. A point that stands above the replaced ridge
 * belongs to another one, and is not lowered.
 */
export function setRidge(skyline: Skyline, ridge: SkylinePoint): Skyline {
  const ridgeIndex = getPointIndex(ridge.bearingDeg);
  const previousDeg = skyline?.[ridgeIndex] ?? 0;
  return mapSkyline(skyline, (currentDeg, index) => {
    const offsetDeg = getAngleDifference(index * skylineStepDeg, ridgeIndex * skylineStepDeg);
    const nextDeg = getRidgeElevationDeg(toStoredElevation(ridge.elevationDeg), offsetDeg);
    const isOtherRidge =
      currentDeg > getRidgeElevationDeg(previousDeg, offsetDeg) + elevationToleranceDeg;
    return isOtherRidge ? Math.max(currentDeg, nextDeg) : nextDeg;
  });
}

/** Adds the last of `sightings` as a ridge. Every sighted point keeps its measured elevation. */
export function applySightings(skyline: Skyline, sightings: readonly SkylinePoint[]): Skyline {
  const latest = sightings.at(-1);
  const measuredByIndex = new Map(
    sightings.map(({ bearingDeg, elevationDeg }) => [getPointIndex(bearingDeg), elevationDeg]),
  );
  return mapSkyline(
    latest ? setRidge(skyline, latest) : skyline,
    (currentDeg, index) => measuredByIndex.get(index) ?? currentDeg,
  );
}

/** Moves each point that `stroke` passes onto it, in whole degrees. Its bearings do not wrap at 360. */
export function drawSkyline(skyline: Skyline, stroke: readonly SkylinePoint[]): Skyline {
  const drawnByIndex = new Map<number, number>();
  stroke.forEach((end, pointIndex) => {
    const start = stroke[pointIndex - 1] ?? end;
    const startStep = Math.round(start.bearingDeg / skylineStepDeg);
    const stepCount = Math.round(end.bearingDeg / skylineStepDeg) - startStep;
    for (let step = 0; step <= Math.abs(stepCount); step++) {
      const fraction = stepCount === 0 ? 1 : step / Math.abs(stepCount);
      const index = getPointIndex((startStep + step * Math.sign(stepCount)) * skylineStepDeg);
      drawnByIndex.set(
        index,
        Math.round(start.elevationDeg + (end.elevationDeg - start.elevationDeg) * fraction),
      );
    }
  });
  return mapSkyline(skyline, (currentDeg, index) => drawnByIndex.get(index) ?? currentDeg);
}
