import { getScreenAngle, normalizeDegrees, roundDegrees } from '~/lib/geometry/angle';
import { getBounds, type Bounds } from '~/lib/geometry/bounds';
import { getDistance, subtractPoints, type Point } from '~/lib/geometry/point';
import { getEdges } from '~/lib/geometry/polygon';
import { getMultiples, roundTo } from '~/lib/math';
import type { Task } from '~/lib/runInBatches';

import type { ItemUnit } from './itemUnit';
import { getSymmetryDeg, type PlacementFilter } from './placementFilter';

const rotationStepDeg = 15;
const standardStepM = 0.5;
const fineStepM = 0.1;
const maxSmallSiteAreaM2 = 120;
const maxPositionCount = 40_000;
const stepsPerBlock = 4;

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

/** The spacings of the positions to try. A later one is for an item that no earlier one fits. */
function getPositionSteps(outline: readonly Point[]): number[] {
  const { minX, minY, maxX, maxY } = getBounds(outline);
  const areaM2 = (maxX - minX) * (maxY - minY);
  const minStepM = Math.sqrt(areaM2 / maxPositionCount);
  const stepM =
    areaM2 <= maxSmallSiteAreaM2
      ? standardStepM / 2
      : Math.ceil(minStepM / standardStepM) * standardStepM;
  return minStepM <= fineStepM ? [stepM, fineStepM] : [stepM];
}

function getSteps(origin: number, minimum: number, maximum: number, stepM: number): number[] {
  return getMultiples(minimum - origin, maximum - origin, stepM).map((offsetM) =>
    roundTo(origin + offsetM, 3),
  );
}

function splitIntoBlocks(steps: number[]): { steps: number[]; middle: number }[] {
  return Array.from({ length: Math.ceil(steps.length / stepsPerBlock) }, (_, index) => {
    const blockSteps = steps.slice(index * stepsPerBlock, (index + 1) * stepsPerBlock);
    return { steps: blockSteps, middle: (Math.min(...blockSteps) + Math.max(...blockSteps)) / 2 };
  });
}

export interface Lattice {
  siteBounds: Bounds;
  stepM: number;
  filter: PlacementFilter;
}

/**
 * The lattice's positions in square blocks; a block where the item cannot fit has none. Gaps that
 * an item just fits tend to be aligned with the plan's grid or with the outline's corner, so there
 * is a lattice from each when the two differ.
 */
export function* getPositionBlocks({
  siteBounds: { minX, minY, maxX, maxY },
  stepM,
  filter,
}: Lattice): Generator<{ positions: Point[]; progress: number }> {
  const isOnGrid = [minX, minY].every((value) => Number.isInteger(roundTo(value / stepM, 6)));
  const origins = [{ x: 0, y: 0 }, ...(isOnGrid ? [] : [{ x: minX, y: minY }])];
  const rows = origins.flatMap((origin) => {
    const columns = splitIntoBlocks(getSteps(origin.x, minX, maxX, stepM));
    return splitIntoBlocks(getSteps(origin.y, minY, maxY, stepM)).map((row) => ({ row, columns }));
  });
  const blockRadiusM = (stepsPerBlock - 1) * stepM * Math.SQRT1_2;
  for (const [index, { row, columns }] of rows.entries()) {
    for (const column of columns) {
      const positions = filter.canFitNear({ x: column.middle, y: row.middle }, blockRadiusM)
        ? row.steps.flatMap((y) => column.steps.map((x) => ({ x, y })))
        : [];
      yield { positions, progress: index / rows.length };
    }
  }
}

/** The coarsest lattice that has a valid placement, or null when the item fits nowhere. */
export function* findLattice(
  outline: readonly Point[],
  rotations: number[],
  filter: PlacementFilter,
): Task<Lattice | null> {
  const hasValidRotation = ({ x, y }: Point) =>
    filter.canFitNear({ x, y }, 0) &&
    rotations.some((rotation) => filter.findValid({ x, y, rotation }));

  for (const stepM of getPositionSteps(outline)) {
    const lattice = { siteBounds: getBounds(outline), stepM, filter };
    for (const { positions } of getPositionBlocks(lattice)) {
      if (positions.some(hasValidRotation)) return lattice;
      yield 0;
    }
  }
  return null;
}
