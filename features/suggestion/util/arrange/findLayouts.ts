import { getDistance, type Point } from '~/lib/geometry/point';
import { getMinimum } from '~/lib/math';
import { createRandom, type GetRandom } from '~/lib/random';
import type { Task } from '~/lib/runInBatches';

import { getUnitItems } from '../itemUnit';
import type { CampUnit } from './campUnits';
import { latticeLevels } from './candidates';
import {
  computeLayoutCost,
  insertUnits,
  refineLayout,
  type LayoutSearch,
  type Objective,
} from './layoutSearch';
import type { PitchedUnit, Precision } from './unitPlacer';

/** In the units of `UnitPlacer.getWorkCount`, so a result does not depend on the device's speed. */
export interface SearchBudget {
  /** For building alternatives once there is a layout. */
  construction: number;
  /** For finding the first layout. */
  firstLayout: number;
  improvement: number;
}

interface RankedLayout {
  layout: PitchedUnit[];
  cost: number;
}

const maxLayoutCount = 16;
const maxFailureCount = 400;
const maxImprovementCount = 40;
const finalistCount = 2;
const maxRemovedCount = 3;
const maxRankNoise = 2;
/** The cost of a unit at an avoided position, which fades to 0 over `avoidanceRangeM`. */
const avoidanceCost = 8;
const avoidanceRangeM = 3.5;

/** `objective` with a further cost for each unit's position. */
function addCost(objective: Objective, getCost: (unit: CampUnit, position: Point) => number) {
  const createGoalCost: Objective['createGoalCost'] = (unit, others) => {
    const goalCost = objective.createGoalCost(unit, others);
    return { ...goalCost, getCost: (box) => goalCost.getCost(box) + getCost(unit, box) };
  };
  return { ...objective, createGoalCost };
}

/** `objective` with a cost for the first unit, usually the living area, being where it is in `layouts`. */
function avoidLayouts(
  { movableUnits: [firstUnit] }: LayoutSearch,
  objective: Objective,
  layouts: readonly PitchedUnit[][],
): Objective {
  const avoidedUnits = layouts.flat().filter(({ unit }) => unit === firstUnit);
  return addCost(objective, (unit, position) => {
    if (unit !== firstUnit) return 0;
    const overlaps = avoidedUnits.map(
      ({ box }) => 1 - getDistance(box, position) / avoidanceRangeM,
    );
    return avoidanceCost * overlaps.reduce((sum, overlap) => sum + Math.max(0, overlap), 0);
  });
}

/** Draws each unit toward a random corner of the outline, which packs the units against the edges. */
function addRandomPull(
  { movableUnits, site }: LayoutSearch,
  objective: Objective,
  maxCostPerM: number,
  getRandom: GetRandom,
): Objective {
  const { outline } = site.plan;
  const createPull = () => ({
    corner: outline[Math.floor(getRandom(0, outline.length))] ?? site.center,
    costPerM: getRandom(0, maxCostPerM),
  });
  const pulls = new Map(movableUnits.map((unit) => [unit, createPull()]));
  return addCost(objective, (unit, position) => {
    const pull = pulls.get(unit);
    return pull ? pull.costPerM * getDistance(position, pull.corner) : 0;
  });
}

/** The movable units by the rank of their role in `roleOrder`, to which `getNoise` is added. */
function orderUnits(
  { movableUnits }: LayoutSearch,
  { roleOrder }: Objective,
  getNoise: () => number,
): CampUnit[] {
  return movableUnits
    .map((unit) => {
      const rank = roleOrder.includes(unit.role) ? roleOrder.indexOf(unit.role) : roleOrder.length;
      return { unit, key: rank + getNoise() };
    })
    .sort((first, second) => first.key - second.key)
    .map(({ unit }) => unit);
}

function moveUnit(units: readonly CampUnit[], movedUnit: CampUnit, index: number): CampUnit[] {
  const others = units.filter((unit) => unit !== movedUnit);
  return [...others.slice(0, index), movedUnit, ...others.slice(index)];
}

/**
 * Valid layouts from repeated attempts, cheapest first. Each attempt avoids the earlier layouts and
 * varies the order. After a failure, the unit that found no room goes earlier, lattices get
 * finer and chance counts more.
 */
function* constructLayouts(
  search: LayoutSearch,
  objective: Objective,
  budget: SearchBudget,
): Task<RankedLayout[]> {
  const { placer } = search;
  const startWorkCount = placer.getWorkCount();
  const getRandom = createRandom(startWorkCount);
  const ranked: RankedLayout[] = [];
  let units = orderUnits(search, objective, () => 0);
  let failureCount = 0;

  while (ranked.length < maxLayoutCount && failureCount < maxFailureCount) {
    const workLimit = ranked.some(({ cost }) => cost < Infinity)
      ? budget.construction
      : budget.firstLayout;
    if (placer.getWorkCount() - startWorkCount >= workLimit) break;

    const varied = avoidLayouts(
      search,
      objective,
      ranked.map(({ layout }) => layout),
    );
    const pulled = addRandomPull(
      search,
      varied,
      Math.min(12, Math.max(0, failureCount - 1)),
      getRandom,
    );
    const levels = latticeLevels.slice(0, 1 + Math.floor(failureCount / 3));
    const result = yield* insertUnits(search, pulled, [], { units, levels });
    if (result.ok) {
      const { layout } = result;
      ranked.push({ layout, cost: yield* computeLayoutCost(search, objective, layout) });
      failureCount = Math.floor(failureCount / 2);
      units = orderUnits(search, objective, () => getRandom(0, maxRankNoise));
      continue;
    }
    const { failedUnit } = result;
    const failedIndex = units.indexOf(failedUnit);
    if (failedIndex === 0 && levels.length === latticeLevels.length) break;
    const nextIndex = Math.floor(getRandom(failedIndex > 1 ? 1 : 0, failedIndex));
    units = moveUnit(units, failedUnit, nextIndex);
    failureCount++;
  }
  return ranked
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost);
}

/** A random unit and a few of its neighbours, in random order. A split row of cars is whole again. */
function pickUnits(search: LayoutSearch, layout: readonly PitchedUnit[], getRandom: GetRandom) {
  const center = layout[Math.floor(getRandom(0, layout.length))]?.box ?? search.site.center;
  const pickedIds = layout
    .map(({ unit, box }) => ({
      id: unit.lead.id,
      key: getDistance(box, center) * getRandom(0.3, 1),
    }))
    .sort((first, second) => first.key - second.key)
    .slice(0, Math.floor(getRandom(1, maxRemovedCount + 1)))
    .map(({ id }) => id);
  return search.movableUnits
    .filter((unit) => getUnitItems(unit).some(({ id }) => pickedIds.includes(id)))
    .map((unit) => ({ unit, key: unit.role === 'living' ? 0 : getRandom(0, 1) }))
    .sort((first, second) => first.key - second.key)
    .map(({ unit }) => unit);
}

/** Large neighbourhood search: removes a few units, inserts them again, and keeps any gain. */
function* improveLayout(
  search: LayoutSearch,
  objective: Objective,
  start: RankedLayout,
  { workLimit, precision }: { workLimit: number; precision: Precision },
): Task<RankedLayout> {
  const { placer } = search;
  const startWorkCount = placer.getWorkCount();
  const getRandom = createRandom(startWorkCount);

  function* rankLayout(layout: PitchedUnit[]): Task<RankedLayout> {
    return { layout, cost: yield* computeLayoutCost(search, objective, layout) };
  }

  let best = start;
  for (let count = 0; count < maxImprovementCount; count++) {
    if (placer.getWorkCount() - startWorkCount >= workLimit) break;
    const units = pickUnits(search, best.layout, getRandom);
    const removedIds = new Set(units.flatMap(getUnitItems).map(({ id }) => id));
    const kept = best.layout.filter(({ unit }) => !removedIds.has(unit.lead.id));
    const result = yield* insertUnits(search, objective, kept, { units, levels: ['coarse'] });
    const next = result.ok ? yield* rankLayout(result.layout) : best;
    if (next.cost < best.cost) best = next;
  }
  const refined = yield* rankLayout(yield* refineLayout(search, objective, best.layout, precision));
  return refined.cost < best.cost ? refined : best;
}

/** The cheapest layout that the budget finds: the best few attempts are improved, then the best one. */
export function* findLayout(
  search: LayoutSearch,
  objective: Objective,
  budget: SearchBudget,
): Task<PitchedUnit[] | null> {
  const starts = yield* constructLayouts(search, objective, budget);
  const finalists: RankedLayout[] = [];
  for (const start of starts.slice(0, finalistCount)) {
    const workLimit = budget.improvement / (2 * finalistCount);
    finalists.push(
      yield* improveLayout(search, objective, start, { workLimit, precision: 'rough' }),
    );
  }
  const best = getMinimum(finalists, ({ cost }) => cost);
  if (!best) return null;
  const workLimit = budget.improvement / 2;
  return (yield* improveLayout(search, objective, best, { workLimit, precision: 'exact' })).layout;
}
