import { getDirection } from '~/lib/geometry/angle';
import { getBounds, getBoundsCenter } from '~/lib/geometry/bounds';
import { addPoints, scalePoint, subtractPoints } from '~/lib/geometry/point';
import { createRandom, type GetRandom } from '~/lib/random';
import type { Task } from '~/lib/runInBatches';
import { findCheapest, refineCandidate, type SearchProblem } from '~/lib/search';

import { createUnitValidator } from '../itemUnit';
import type { CampUnit, UnitRole } from './campUnits';
import { getNeighbors, sampleCandidates, squareDirections } from './candidates';
import { stiffnesses } from './costTerms';
import { createUnitCost, type LayoutProblem } from './layoutCost';
import {
  createPlacedUnit,
  getLeadPlacement,
  getPlacedItems,
  type Layout,
  type PlacedUnit,
} from './placedUnit';

export interface LayoutSearch {
  problem: LayoutProblem;
  getRandom: GetRandom;
  /** The candidates examined so far: a measure of work that is the same on every device. */
  candidateCount: number;
}

/** The number of random candidates from which a unit's placement is chosen. */
const sampleCounts: Record<UnitRole, number> = {
  living: 35,
  tent: 22,
  cars: 20,
  fire: 12,
  gear: 20,
};
const repairSampleCount = 300;
const allDirections = [0, 45, 90, 135, 180, 225, 270, 315].map(getDirection);
const precisions = {
  rough: { startStepM: 0.8, minStepM: 0.2, minGain: 0.5, directions: squareDirections },
  medium: { startStepM: 0.3, minStepM: 0.15, minGain: 0.5, directions: squareDirections },
  fine: { startStepM: 0.4, minStepM: 0.05, minGain: 0.05, directions: allDirections },
};

export function createLayoutSearch(problem: LayoutProblem, seed: number): LayoutSearch {
  return { problem, getRandom: createRandom(seed), candidateCount: 0 };
}

/** The two ways to search for a placement of `unit` among `others`. */
function createUnitSearch(search: LayoutSearch, unit: CampUnit, others: Layout) {
  const { problem, getRandom } = search;
  const { site } = problem;
  const getUnitCost = createUnitCost(problem, unit, others);
  type IsValid = SearchProblem<PlacedUnit>['isValid'];

  function createProblem(stiffness: number, isValid: IsValid = () => true) {
    function getCost(placed: PlacedUnit, limit: number): number {
      search.candidateCount++;
      return getUnitCost(placed, stiffness, limit);
    }
    return { getCost, isValid };
  }

  function* findBestSample(count: number, isValid?: IsValid): Task<PlacedUnit | undefined> {
    const candidates = sampleCandidates(site, unit, others, { count, getRandom });
    return (yield* findCheapest(candidates, createProblem(stiffnesses.soft, isValid)))?.candidate;
  }

  function* refinePlacement(
    start: PlacedUnit,
    precision: keyof typeof precisions,
    isValid?: IsValid,
  ): Task<PlacedUnit> {
    const { directions, ...steps } = precisions[precision];
    const { candidate } = yield* refineCandidate(start, createProblem(stiffnesses.hard, isValid), {
      ...steps,
      getNeighbors: (placed, stepM) => getNeighbors(site, placed, others, { stepM, directions }),
    });
    return candidate;
  }

  return { findBestSample, refinePlacement };
}

/** Adds `units` to `keptLayout` in order. Null when no sample of one is inside the outline. */
export function* insertUnits(
  search: LayoutSearch,
  keptLayout: Layout,
  units: readonly CampUnit[],
): Task<Layout | null> {
  let layout = keptLayout;
  for (const unit of units) {
    const { findBestSample, refinePlacement } = createUnitSearch(search, unit, layout);
    const sample = yield* findBestSample(sampleCounts[unit.role]);
    if (!sample) return null;
    layout = [...layout, yield* refinePlacement(sample, 'rough')];
  }
  return layout;
}

/** Moves all but the cars together, by `fraction` of the way from their middle to the site's. */
export function centerLayout(
  { problem: { site } }: LayoutSearch,
  layout: Layout,
  fraction: number,
): Layout {
  const movedUnits = layout.filter(({ unit }) => unit.role !== 'cars');
  const middle = getBoundsCenter(getBounds(movedUnits.map(({ box }) => box)));
  const offset = scalePoint(subtractPoints(site.center, middle), fraction);
  return layout.map((placed) =>
    movedUnits.includes(placed)
      ? createPlacedUnit(placed.unit, { ...placed.box, ...addPoints(placed.box, offset) })
      : placed,
  );
}

/** Slides each unit in turn to a cheaper placement nearby, which evens out the gaps. */
export function* refineLayout(search: LayoutSearch, layout: Layout): Task<Layout> {
  const refined = [...layout];
  for (const [index, placed] of layout.entries()) {
    const others = refined.filter((other) => other !== placed);
    const { refinePlacement } = createUnitSearch(search, placed.unit, others);
    refined[index] = yield* refinePlacement(placed, 'medium');
  }
  return refined;
}

/**
 * Refines each unit finely and validates it by the rule table, against the fixed items and the units
 * before it. An invalid unit is placed again. Null when one has no valid placement.
 */
export function* validateLayout(search: LayoutSearch, layout: Layout): Task<Layout | null> {
  const { plan, fixedItems } = search.problem.site;
  const validated = [...layout];
  const validItems = [...fixedItems];
  for (const [index, placed] of layout.entries()) {
    const others = validated.filter((other) => other !== placed);
    const { findBestSample, refinePlacement } = createUnitSearch(search, placed.unit, others);
    const isPlacementValid = createUnitValidator(plan, validItems, placed.unit);
    const isValid = (candidate: PlacedUnit) => isPlacementValid(getLeadPlacement(candidate));

    let next = yield* refinePlacement(placed, 'fine');
    if (!isValid(next)) {
      const start = isValid(placed) ? placed : yield* findBestSample(repairSampleCount, isValid);
      if (!start) return null;
      next = yield* refinePlacement(start, 'fine', isValid);
    }
    validated[index] = next;
    validItems.push(...getPlacedItems(next));
  }
  return validated;
}
