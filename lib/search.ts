import type { Bounds } from './geometry/bounds';
import type { Point } from './geometry/point';
import { getMultiples, roundTo } from './math';
import type { Task } from './runInBatches';

/** What every search for a placement supplies. `isValid` is assumed to be the slower function. */
export interface SearchProblem<Candidate> {
  /** Lower is better. It may return Infinity for a cost that is not below `limit`. */
  getCost: (candidate: Candidate, limit: number) => number;
  isValid: (candidate: Candidate) => boolean;
}

export interface Solution<Candidate> {
  candidate: Candidate;
  cost: number;
}

export interface Refinement<Candidate> {
  getNeighbors: (candidate: Candidate, stepM: number) => Candidate[];
  startStepM: number;
  minStepM: number;
  /** The least decrease in cost that a move must give. */
  minGain: number;
}

const candidatesPerStep = 16;

/** The points within `bounds` at multiples of `stepM` from `origin`, column by column. */
export function getLatticePoints(
  { minX, minY, maxX, maxY }: Bounds,
  stepM: number,
  origin: Point = { x: 0, y: 0 },
): Point[] {
  const getCoordinates = (minimum: number, maximum: number, originM: number) =>
    getMultiples(minimum - originM, maximum - originM, stepM).map((offsetM) =>
      offsetM === 0 ? originM : roundTo(originM + offsetM, 3),
    );
  const rows = getCoordinates(minY, maxY, origin.y);
  return getCoordinates(minX, maxX, origin.x).flatMap((x) => rows.map((y) => ({ x, y })));
}

/**
 * The first valid candidate of the lowest cost below `maxCost`. Only a candidate that would be the
 * best so far is validated. It reports no progress.
 */
export function* findCheapest<Candidate>(
  candidates: readonly Candidate[],
  { getCost, isValid }: SearchProblem<Candidate>,
  maxCost = Infinity,
): Task<Solution<Candidate> | null> {
  let best: Solution<Candidate> | null = null;
  let limit = maxCost;
  let count = 0;
  for (const candidate of candidates) {
    if (count++ % candidatesPerStep === 0) yield 0;
    const cost = getCost(candidate, limit);
    if (cost >= limit) continue;
    yield 0;
    if (!isValid(candidate)) continue;
    best = { candidate, cost };
    limit = cost;
  }
  return best;
}

/** Hill climbing from the valid `start`. The step is halved whenever no neighbour is better. */
export function* refineCandidate<Candidate>(
  start: Candidate,
  problem: SearchProblem<Candidate>,
  { getNeighbors, startStepM, minStepM, minGain }: Refinement<Candidate>,
): Task<Solution<Candidate>> {
  let best = { candidate: start, cost: problem.getCost(start, Infinity) };
  let stepM = startStepM;
  while (stepM >= minStepM) {
    const neighbors = getNeighbors(best.candidate, stepM);
    const next = yield* findCheapest(neighbors, problem, best.cost - minGain);
    if (next) best = next;
    else stepM /= 2;
  }
  return best;
}
