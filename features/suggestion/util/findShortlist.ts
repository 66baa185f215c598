import { getAngleDifference } from '~/lib/geometry/angle';
import { getBounds, getBoundsAround, type Bounds } from '~/lib/geometry/bounds';
import { getDistance, type Point } from '~/lib/geometry/point';
import { roundTo } from '~/lib/math';
import { scaleProgress, type Task } from '~/lib/runInBatches';
import { findCheapest, getLatticePoints, refineCandidate, type Solution } from '~/lib/search';

import type { Placement } from '../model/suggestion';
import { rotationStepDeg } from './candidateRotations';
import type { PlacementFilter } from './placementFilter';

/** The preferred rotation wins unless another gains more shade fraction than this. */
const rotationTolerance = 0.01;

const standardStepM = 0.5;
const fineStepM = 0.1;
const maxSmallSiteAreaM2 = 120;
const maxPositionCount = 40_000;
const stepsPerBlock = 4;
const minRefinementGain = 0.003;

/** The cost of a unit at one rotation, in units of shade fraction. */
export interface CostEstimator {
  rotation: number;
  /** For every position of the lattice. */
  estimateCost: (position: Point) => number;
  /** Slower and more accurate, for refining the few results. */
  measureCost: (position: Point) => number;
}

export interface ShortlistSearch {
  outline: readonly Point[];
  filter: PlacementFilter;
  /** The preferred rotation first. */
  estimators: CostEstimator[];
  /** The least distance between the centres of two results. */
  minSeparationM: number;
  maxCount: number;
}

interface Candidate extends Point {
  estimator: CostEstimator;
  /** Null when it has a warning, and undefined until tested. */
  placement: Placement | null | undefined;
}

/** A square of lattice positions. */
interface Block {
  positions: Point[];
  /** No valid candidate has a lower estimate. It rises as the block is searched. */
  minCost: number;
  candidates?: Candidate[];
}

/** The spacings of the positions to try. A later one is for a unit that no earlier one fits. */
function getLatticeSteps({ minX, minY, maxX, maxY }: Bounds): number[] {
  const areaM2 = (maxX - minX) * (maxY - minY);
  const minStepM = Math.sqrt(areaM2 / maxPositionCount);
  const stepM =
    areaM2 <= maxSmallSiteAreaM2
      ? standardStepM / 2
      : Math.ceil(minStepM / standardStepM) * standardStepM;
  return minStepM <= fineStepM ? [stepM, fineStepM] : [stepM];
}

/**
 * The first position of each block. Gaps that a unit just fits tend to be aligned with the corner
 * of `bounds` or with the plan's grid, so there is a lattice for each when the two differ.
 */
function getBlockCorners(bounds: Bounds, stepM: number): Point[] {
  const corner = { x: bounds.minX, y: bounds.minY };
  const snap = (value: number) => roundTo(Math.ceil(value / stepM) * stepM, 3);
  const gridCorner = { x: snap(corner.x), y: snap(corner.y) };
  const origins = getDistance(corner, gridCorner) === 0 ? [corner] : [gridCorner, corner];
  return origins.flatMap((origin) => getLatticePoints(bounds, stepsPerBlock * stepM, origin));
}

function createCandidates(positions: Point[], estimators: CostEstimator[]): Candidate[] {
  return positions.flatMap(({ x, y }) =>
    estimators.map((estimator) => ({ x, y, estimator, placement: undefined })),
  );
}

function getPenalty({ estimators }: ShortlistSearch, estimator: CostEstimator): number {
  return estimator === estimators[0] ? 0 : rotationTolerance;
}

/** The blocks in which the unit may fit, in ascending order of `minCost`. */
function* findBlocks(search: ShortlistSearch, stepM: number): Task<Block[]> {
  const { outline, filter, estimators } = search;
  const corners = getBlockCorners(getBounds(outline), stepM);
  const halfSideM = ((stepsPerBlock - 1) * stepM) / 2;
  const blocks: Block[] = [];
  for (const [index, corner] of corners.entries()) {
    yield index / corners.length;
    const center = { x: corner.x + halfSideM, y: corner.y + halfSideM };
    if (!filter.canFitNear(center, halfSideM * Math.SQRT2)) continue;
    const blockBounds = getBoundsAround(center, (stepsPerBlock * stepM) / 2);
    const positions = getLatticePoints(blockBounds, stepM, corner);
    const costs = estimators.map(
      (estimator) =>
        Math.min(...positions.map(estimator.estimateCost)) + getPenalty(search, estimator),
    );
    blocks.push({ positions, minCost: Math.min(...costs) });
  }
  return blocks
    .filter(({ minCost }) => minCost < Infinity)
    .sort((first, second) => first.minCost - second.minCost);
}

/**
 * Returns a function for a candidate's position and one step in eight directions, each at its
 * rotation, those next to it and the preferred one. None is returned twice, as the cost only falls.
 */
function createNeighborFinder({ estimators }: ShortlistSearch) {
  const visitedKeys = new Set<string>();
  const getKey = ({ x, y, estimator }: Candidate) => `${x} ${y} ${estimator.rotation}`;
  return function getNeighbors(center: Candidate, stepM: number): Candidate[] {
    const positions = getLatticePoints(getBoundsAround(center, 1.5 * stepM), stepM, center);
    const nearEstimators = estimators.filter(
      ({ rotation }, index) =>
        index === 0 || getAngleDifference(rotation, center.estimator.rotation) <= rotationStepDeg,
    );
    const neighbors = createCandidates(positions, nearEstimators).filter(
      (neighbor) => !visitedKeys.has(getKey(neighbor)),
    );
    for (const neighbor of neighbors) visitedKeys.add(getKey(neighbor));
    return neighbors;
  };
}

/** The cheapest valid placement that is separate from `results`, by branch and bound. */
function* findNextPlacement(
  search: ShortlistSearch,
  { blocks, stepM }: { blocks: Block[]; stepM: number },
  results: Placement[],
): Task<Placement | null> {
  const { filter, estimators, minSeparationM } = search;

  function isValid(candidate: Candidate): boolean {
    if (results.some((result) => getDistance(result, candidate) < minSeparationM)) return false;
    const { x, y, estimator } = candidate;
    if (candidate.placement === undefined)
      candidate.placement = filter.findValid({ x, y, rotation: estimator.rotation }) ?? null;
    return candidate.placement !== null;
  }

  const estimateCost = (candidate: Candidate) =>
    candidate.estimator.estimateCost(candidate) + getPenalty(search, candidate.estimator);
  const measureCost = (candidate: Candidate) =>
    isValid(candidate)
      ? candidate.estimator.measureCost(candidate) + getPenalty(search, candidate.estimator)
      : Infinity;

  let best: Solution<Candidate> | null = null;
  for (const block of blocks) {
    const maxCost: number = best?.cost ?? Infinity;
    if (block.minCost >= maxCost) continue;
    yield 0;
    block.candidates ??= createCandidates(
      block.positions.filter((position) => filter.canFitNear(position, 0)),
      estimators,
    );
    const problem = { getCost: estimateCost, isValid };
    best = (yield* findCheapest(block.candidates, problem, maxCost)) ?? best;
    block.minCost = best?.cost ?? Infinity;
  }
  if (!best) return null;

  const { candidate } = yield* refineCandidate(
    best.candidate,
    { getCost: measureCost, isValid },
    {
      getNeighbors: createNeighborFinder(search),
      startStepM: stepM,
      minStepM: fineStepM,
      minGain: minRefinementGain,
    },
  );
  return candidate.placement ?? null;
}

/** Up to `maxCount` valid, separate placements of the lowest cost. Empty when the unit fits nowhere. */
export function* findShortlist(search: ShortlistSearch): Task<Placement[]> {
  const results: Placement[] = [];
  for (const stepM of getLatticeSteps(getBounds(search.outline))) {
    const blocks = yield* scaleProgress(findBlocks(search, stepM), 0, 0.5);
    while (results.length < search.maxCount) {
      const progress = 0.5 + (0.5 * results.length) / search.maxCount;
      const finding = findNextPlacement(search, { blocks, stepM }, results);
      const placement = yield* scaleProgress(finding, progress, progress);
      if (!placement) break;
      results.push(placement);
    }
    if (results.length > 0) break;
  }
  return results;
}
