import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import type { Task } from '~/lib/runInBatches';

import type { LayoutGoal } from '../../model/campLayout';
import { createCamp, type Camp, type CampUnit, type UnitRole } from './campUnits';
import { stiffnesses } from './costTerms';
import { createPairTerms, minWalkwayM } from './pairCost';
import { createPlacedUnit, type Layout, type PlacedUnit } from './placedUnit';
import { noSunCost, prepareSunCost, type CreateSunCost } from './shadeCost';
import { getSiteCost, getWindCost } from './siteCost';
import { createSiteModel, type SiteModel } from './siteModel';

/** A site, the units to place on it, and what their layout is built for. */
export interface LayoutProblem extends Camp {
  site: SiteModel;
  /** The cost of each metre from a tent's doorway to the living area's centre. */
  gatheringCostPerM: number;
  createSunCost: CreateSunCost;
  /** The order in which units tend to choose their positions. Gear is always last. */
  roleOrder: readonly UnitRole[];
  /** Whether a layout may be offered. */
  isEligible: (layout: Layout) => boolean;
}

/** It may return Infinity for a cost of `limit` or more. */
export type GetUnitCost = (placed: PlacedUnit, stiffness: number, limit: number) => number;

/** Of the mean over the tents. */
const closeTogetherCostPerM = 180;
/** One tent may join the tarp. Each further tent widens the gap, so that people can pass. */
const gapPerTentM = 0.2;
const sleepInRoleOrder: UnitRole[] = ['tent', 'living', 'fire', 'cars'];
/** Ranks a layout after the eligible ones, while improving it can still make it eligible. */
const ineligibleCost = 1000;

function countTents({ movableUnits }: Camp): number {
  return Math.max(1, movableUnits.filter(({ role }) => role === 'tent').length);
}

/** Favours no goal. */
export function createLayoutProblem(plan: Plan, items: readonly PlacedItem[]): LayoutProblem {
  return {
    ...createCamp(plan, items),
    site: createSiteModel(plan, items),
    gatheringCostPerM: 2.5,
    createSunCost: () => noSunCost,
    roleOrder: ['living', 'fire', 'cars', 'tent'],
    isEligible: () => true,
  };
}

/** `problem` with the cost of `goal` added. Null when `goal` does not apply to the camp. */
export function* addGoal(problem: LayoutProblem, goal: LayoutGoal): Task<LayoutProblem | null> {
  if (goal === 'closeTogether') {
    const gatheringCostPerM = closeTogetherCostPerM / countTents(problem);
    return { ...problem, gatheringCostPerM, roleOrder: ['living', 'fire', 'tent', 'cars'] };
  }
  const createSunCost = yield* prepareSunCost(problem.site, problem, goal);
  const roleOrder = goal === 'sleepIn' ? sleepInRoleOrder : problem.roleOrder;
  return createSunCost && { ...problem, createSunCost, roleOrder };
}

/** The cost of adding `unit` to `others` and the locked units. */
export function createUnitCost(
  problem: LayoutProblem,
  unit: CampUnit,
  others: Layout,
): GetUnitCost {
  const { site, lockedUnits, gatheringCostPerM } = problem;
  const minGapM = Math.min(minWalkwayM, gapPerTentM * (countTents(problem) - 1));
  const context = { site, gathering: { costPerM: gatheringCostPerM, minGapM } };
  const neighbors = [
    ...others,
    ...lockedUnits.map((locked) => createPlacedUnit(locked.unit, locked.item)),
  ];
  const terms = neighbors.flatMap((other) =>
    createPairTerms(context, unit, other.unit).map((getCost) => ({ other, getCost })),
  );
  const sunCost = problem.createSunCost(unit, neighbors);
  const windCostByRotation: Record<number, number> = {};

  return function getUnitCost(placed, stiffness, limit) {
    const { rotation } = placed.box;
    const costLimit = limit + sunCost.maxGain;
    let cost = (windCostByRotation[rotation] ??= getWindCost(site, unit, rotation));
    for (let index = 0, term = terms[0]; term && cost < costLimit; term = terms[++index]) {
      cost += term.getCost(placed, term.other, stiffness);
    }
    if (cost < costLimit) cost += getSiteCost(site, placed, stiffness);
    return cost < costLimit ? cost + sunCost.getCost(placed) : Infinity;
  };
}

/** Each pair of units is counted once. */
export function* computeLayoutCost(problem: LayoutProblem, layout: Layout): Task<number> {
  let cost = problem.isEligible(layout) ? 0 : ineligibleCost;
  for (const [index, placed] of layout.entries()) {
    const getUnitCost = createUnitCost(problem, placed.unit, layout.slice(0, index));
    cost += getUnitCost(placed, stiffnesses.hard, Infinity);
    yield 0;
  }
  return cost;
}
