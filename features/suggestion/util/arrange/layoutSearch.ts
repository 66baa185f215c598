import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import type { Task } from '~/lib/runInBatches';

import { createBox, type Box } from './box';
import { createCamp, splitUnit, type Camp, type CampUnit } from './campUnits';
import { latticeLevels } from './candidates';
import { getPairCost, type CostWeights, type PlacedUnit } from './layoutCost';
import { createSiteModel, type SiteModel } from './siteModel';
import {
  createUnitPlacer,
  type PitchedUnit,
  type PlacementProblem,
  type UnitPlacer,
} from './unitPlacer';

export interface LayoutSearch extends Camp {
  site: SiteModel;
  placer: UnitPlacer;
  lockedPlacements: PlacedUnit[];
}

/** What a layout is built for. */
export interface Objective {
  weights: CostWeights;
  /** The goal's own cost of `placed` among `others`. */
  getGoalCost: (placed: PlacedUnit, others: readonly PlacedUnit[]) => number;
}

export type Construction =
  { ok: true; pitchedUnits: PitchedUnit[] } | { ok: false; failedUnit: CampUnit };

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
  { weights, getGoalCost }: Objective,
  unit: CampUnit,
  others: readonly PitchedUnit[],
): PlacementProblem {
  const neighbors = [...others, ...lockedPlacements];
  function getCost(box: Box): number {
    const placed = { unit, box };
    let cost = 0;
    for (let index = 0, other = neighbors[0]; other; other = neighbors[++index]) {
      cost += getPairCost(site, weights, placed, other);
      if (cost === Infinity) return cost;
    }
    return cost + getGoalCost(placed, neighbors);
  }
  return { unit, others, getCost };
}

/** Each pair of units is counted once. */
export function getLayoutCost(
  search: LayoutSearch,
  objective: Objective,
  pitchedUnits: readonly PitchedUnit[],
): number {
  return pitchedUnits.reduce((sum, { unit, box, siteCost }, index) => {
    const { getCost } = createProblem(search, objective, unit, pitchedUnits.slice(0, index));
    return sum + siteCost + getCost(box);
  }, 0);
}

/** Places the units one after another, each at its cheapest valid placement. */
export function* constructLayout(
  search: LayoutSearch,
  objective: Objective,
  order: readonly CampUnit[],
  levelCount: number,
): Task<Construction> {
  const { placer } = search;
  const pitchedUnits: PitchedUnit[] = [];

  function* addUnit(unit: CampUnit): Task<boolean> {
    const problem = createProblem(search, objective, unit, [...pitchedUnits]);
    const parts = splitUnit(unit);
    for (const level of latticeLevels.slice(0, levelCount)) {
      if (level === 'skewed' && parts.length > 0) break;
      const pitched = yield* placer.findPlacement(problem, level);
      if (!pitched) continue;
      pitchedUnits.push(yield* placer.refinePlacement(problem, pitched));
      return true;
    }
    for (const part of parts) if (!(yield* addUnit(part))) return false;
    return parts.length > 0;
  }

  for (const unit of order) if (!(yield* addUnit(unit))) return { ok: false, failedUnit: unit };
  return { ok: true, pitchedUnits };
}

/** Moves each unit in turn to a cheaper valid placement among all the others. */
export function* improveLayout(
  search: LayoutSearch,
  objective: Objective,
  layout: readonly PitchedUnit[],
): Task<PitchedUnit[]> {
  const { placer } = search;
  const pitchedUnits = [...layout];
  for (const [index, current] of layout.entries()) {
    const others = pitchedUnits.filter((other) => other !== current);
    const problem = createProblem(search, objective, current.unit, others);
    const currentCost = current.siteCost + problem.getCost(current.box);
    const cheaper = yield* placer.findPlacement(problem, 'coarse', currentCost);
    pitchedUnits[index] = yield* placer.refinePlacement(problem, cheaper ?? current);
  }
  return pitchedUnits;
}
