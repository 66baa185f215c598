import { getDistance } from '~/lib/geometry/point';
import type { Task } from '~/lib/runInBatches';

import { splitUnit, type CampUnit } from './campUnits';
import { pickRandom } from './candidates';
import { computeLayoutCost, type LayoutProblem } from './layoutCost';
import {
  centerLayout,
  createLayoutSearch,
  insertUnits,
  refineLayout,
  validateLayout,
  type LayoutSearch,
} from './layoutSearch';
import type { Layout } from './placedUnit';

export interface SearchBudget {
  /** Counts candidates and not time, so a result does not depend on the device's speed. */
  candidatesPerRound: number;
  /** A further round runs only while no valid layout is found. */
  maxRoundCount: number;
}

interface RankedLayout {
  layout: Layout;
  cost: number;
}

/** The share of a round's candidates that builds layouts from nothing. */
const constructionShare = 0.3;
/** Each stage improves the `layoutCount` cheapest layouts, with `share` of the round's candidates. */
const improvementStages = [
  { layoutCount: 3, share: 0.4 },
  { layoutCount: 1, share: 0.3 },
];
const finalistCount = 3;
const maxRemovedCount = 3;
/** Added to the rank of a unit's role, so that neighbouring roles sometimes change order. */
const maxRankNoise = 2.5;
const centeringFractions = [1, 0.5];
const roundsPerCarSplit = 2;

function sortByKey<Element>(elements: readonly Element[], getKey: (element: Element) => number) {
  return elements
    .map((element) => ({ element, key: getKey(element) }))
    .sort((first, second) => first.key - second.key)
    .map(({ element }) => element);
}

function sortByCost(layouts: readonly RankedLayout[]): RankedLayout[] {
  return sortByKey(layouts, ({ cost }) => cost);
}

function orderUnits({ problem, getRandom }: LayoutSearch, units: readonly CampUnit[]): CampUnit[] {
  return sortByKey(units, ({ role }) =>
    role === 'gear'
      ? Number.MAX_VALUE
      : problem.roleOrder.indexOf(role) + getRandom(0, maxRankNoise),
  );
}

/** The cost of a missing layout is infinite. */
function* rankLayout(search: LayoutSearch, layout: Layout | null): Task<RankedLayout> {
  if (!layout) return { layout: [], cost: Infinity };
  // Computing a layout's cost takes as long as about four candidates for each unit.
  search.candidateCount += 4 * layout.length;
  return { layout, cost: yield* computeLayoutCost(search.problem, layout) };
}

/** Large neighbourhood search: removes a few nearby units, inserts them again, and keeps any gain. */
function* improveLayout(
  search: LayoutSearch,
  start: Layout,
  candidateCount: number,
): Task<RankedLayout> {
  const { problem, getRandom } = search;
  const endCount = search.candidateCount + candidateCount;
  let best = yield* rankLayout(search, yield* refineLayout(search, start));
  while (search.candidateCount < endCount) {
    const center = pickRandom(best.layout, getRandom)?.box ?? problem.site.center;
    const keptLayout = sortByKey(
      best.layout,
      ({ box }) => getDistance(box, center) * getRandom(0.3, 1),
    );
    const removed = keptLayout.splice(0, Math.floor(getRandom(1, maxRemovedCount + 1)));
    const units = orderUnits(
      search,
      removed.map(({ unit }) => unit),
    );
    const next = yield* rankLayout(search, yield* insertUnits(search, keptLayout, units));
    if (next.cost < best.cost) best = next;
  }
  // No move of a few units can bring a whole camp out of a corner.
  for (const fraction of centeringFractions) {
    const next = yield* rankLayout(search, centerLayout(search, best.layout, fraction));
    if (next.cost < best.cost) best = next;
  }
  return best;
}

/** The cheapest valid one of `finalists`, which are sorted. A repair can raise a layout's cost. */
function* selectValidLayout(search: LayoutSearch, finalists: RankedLayout[]): Task<Layout | null> {
  let best: RankedLayout | undefined;
  for (const { layout, cost } of finalists) {
    if (best && best.cost <= cost) break;
    const validLayout = yield* validateLayout(search, layout);
    if (!validLayout || !search.problem.isEligible(validLayout)) continue;
    const next = yield* rankLayout(search, validLayout);
    if (!best || next.cost < best.cost) best = next;
  }
  return best?.layout ?? null;
}

/** Builds several layouts greedily, improves the cheapest, and validates only the finalists. */
function* searchRound(
  search: LayoutSearch,
  units: readonly CampUnit[],
  candidateCount: number,
): Task<Layout | null> {
  const endCount = search.candidateCount + constructionShare * candidateCount;
  let ranked: RankedLayout[] = [];
  while (search.candidateCount < endCount) {
    const next = yield* rankLayout(
      search,
      yield* insertUnits(search, [], orderUnits(search, units)),
    );
    if (next.cost < Infinity) ranked = sortByCost([...ranked, next]);
  }
  for (const { layoutCount, share } of improvementStages) {
    for (const [index, { layout }] of ranked.slice(0, layoutCount).entries()) {
      ranked[index] = yield* improveLayout(search, layout, (share * candidateCount) / layoutCount);
    }
    ranked = sortByCost(ranked);
  }
  return yield* selectValidLayout(search, ranked.slice(0, finalistCount));
}

/** The cheapest layout without a warning that `budget` finds. Failed rounds split the rows of cars. */
export function* findLayout(
  problem: LayoutProblem,
  budget: SearchBudget,
  seed = 1,
): Task<Layout | null> {
  const { candidatesPerRound, maxRoundCount } = budget;
  const search = createLayoutSearch(problem, seed);
  let units = problem.movableUnits;
  for (let roundCount = 1; roundCount <= maxRoundCount; roundCount++) {
    const round = searchRound(search, units, candidatesPerRound);
    let step = round.next();
    for (; !step.done; step = round.next()) {
      // The number of rounds is not known in advance, so the progress approaches 1.
      yield search.candidateCount / (search.candidateCount + candidatesPerRound / 3);
    }
    if (step.value) return step.value;
    if (roundCount % roundsPerCarSplit === 0) units = units.flatMap(splitUnit);
  }
  return null;
}
