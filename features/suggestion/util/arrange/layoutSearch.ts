import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import type { Task } from '~/lib/runInBatches';

import { createBox, type Box } from './box';
import { createCamp, splitUnit, type Camp, type CampUnit, type UnitRole } from './campUnits';
import type { LatticeLevel } from './candidates';
import { getPairCost, type Gathering, type PlacedUnit } from './layoutCost';
import { createSiteModel, type SiteModel } from './siteModel';
import {
  createUnitPlacer,
  type PitchedUnit,
  type PlacementProblem,
  type Precision,
  type UnitPlacer,
} from './unitPlacer';

export interface LayoutSearch extends Camp {
  site: SiteModel;
  placer: UnitPlacer;
  lockedPlacements: PlacedUnit[];
}

/** The goal's own cost of adding one unit to a partial layout. */
export interface GoalCost {
  getCost: (box: Box) => number;
  /** A lower bound on `getCost`. It is negative when the unit can shade another. */
  minCost: number;
}

/** What a layout is built for. */
export interface Objective {
  gathering: Gathering;
  createGoalCost: (unit: CampUnit, others: readonly PlacedUnit[]) => GoalCost;
  /** The roles whose units choose their positions first. Other roles follow. */
  roleOrder: readonly UnitRole[];
  /** A layout for which it returns false has an infinite cost. */
  isEligible?: (layout: readonly PitchedUnit[]) => boolean;
}

export type Insertion = { ok: true; layout: PitchedUnit[] } | { ok: false; failedUnit: CampUnit };

/** What lining up with its neighbours can take off a unit's pair costs. */
const maxAlignmentGain = 2;
const splitCost = 80;

export function createLayoutSearch(plan: Plan, items: readonly PlacedItem[]): LayoutSearch {
  const site = createSiteModel(plan, items);
  const camp = createCamp(plan, items);
  const lockedPlacements = camp.lockedUnits.map(({ unit, item }) => ({
    unit,
    box: createBox(unit.size, item),
  }));
  return { ...camp, site, placer: createUnitPlacer(site), lockedPlacements };
}

function createProblem(
  { site, lockedPlacements }: LayoutSearch,
  { gathering, createGoalCost }: Objective,
  unit: CampUnit,
  others: readonly PitchedUnit[],
): PlacementProblem {
  // The living area has the largest pair cost, so with it first `limit` is exceeded soonest.
  const neighbors = [...others, ...lockedPlacements].sort(
    (first, second) => Number(second.unit.role === 'living') - Number(first.unit.role === 'living'),
  );
  const goalCost = createGoalCost(unit, neighbors);
  function getCost(box: Box, limit = Infinity): number {
    const pairLimit = limit - goalCost.minCost + maxAlignmentGain;
    const placed = { unit, box };
    let cost = 0;
    for (
      let index = 0, other = neighbors[0];
      other && cost < pairLimit;
      other = neighbors[++index]
    ) {
      cost += getPairCost(site, gathering, placed, other);
    }
    return cost < pairLimit ? cost + goalCost.getCost(box) : Infinity;
  }
  return { unit, others, getCost };
}

/** Each pair of units is counted once. */
export function* computeLayoutCost(
  search: LayoutSearch,
  objective: Objective,
  layout: readonly PitchedUnit[],
): Task<number> {
  if (objective.isEligible?.(layout) === false) return Infinity;
  let cost = splitCost * (layout.length - search.movableUnits.length);
  for (const [index, { unit, box, siteCost }] of layout.entries()) {
    cost += siteCost + createProblem(search, objective, unit, layout.slice(0, index)).getCost(box);
    yield 0;
  }
  return cost;
}

/**
 * Adds `units` to `partialLayout` one after another, each at its cheapest valid placement on the
 * first of `levels` that has one. A row of cars that fits nowhere is split.
 */
export function* insertUnits(
  search: LayoutSearch,
  objective: Objective,
  partialLayout: readonly PitchedUnit[],
  { units, levels }: { units: readonly CampUnit[]; levels: readonly LatticeLevel[] },
): Task<Insertion> {
  const { placer } = search;
  const layout = [...partialLayout];

  function* insertUnit(unit: CampUnit): Task<boolean> {
    const problem = createProblem(search, objective, unit, [...layout]);
    const parts = splitUnit(unit);
    for (const level of levels) {
      if (level === 'skewed' && parts.length > 0) break;
      const pitched = yield* placer.findPlacement(problem, level);
      if (!pitched) continue;
      layout.push(yield* placer.refinePlacement(problem, pitched, 'rough'));
      return true;
    }
    for (const part of parts) if (!(yield* insertUnit(part))) return false;
    return parts.length > 0;
  }

  for (const unit of units) if (!(yield* insertUnit(unit))) return { ok: false, failedUnit: unit };
  return { ok: true, layout };
}

/** Slides each unit in turn to a cheaper placement nearby, which evens out the gaps. */
export function* refineLayout(
  search: LayoutSearch,
  objective: Objective,
  layout: readonly PitchedUnit[],
  precision: Precision,
): Task<PitchedUnit[]> {
  const refined = [...layout];
  for (const [index, current] of layout.entries()) {
    const others = refined.filter((other) => other !== current);
    const problem = createProblem(search, objective, current.unit, others);
    refined[index] = yield* search.placer.refinePlacement(problem, current, precision);
  }
  return refined;
}
