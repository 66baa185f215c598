import type { Point } from '~/lib/geometry/point';
import { createRandom } from '~/lib/random';
import type { Task } from '~/lib/runInBatches';

import type { CampUnit } from './campUnits';
import { latticeLevels } from './candidates';
import { constructLayout, type LayoutSearch, type Objective } from './layoutSearch';
import type { PitchedUnit } from './unitPlacer';

export interface SearchBudget {
  /** Once there is a layout, no attempt starts after this much work. */
  workCount: number;
  /** No attempt starts after this much work. */
  maxWorkCount: number;
}

const maxLayoutCount = 10;
/** The cost of a living area where an earlier attempt had it, which fades over `repeatRangeM`. */
const repeatCost = 3;
const repeatRangeM = 3;

/**
 * Valid layouts from repeated attempts. Each avoids the living area's earlier positions. A unit that
 * found no room goes earlier in the next attempt, in which gaps count less and chance counts more.
 */
export function* findLayouts(
  search: LayoutSearch,
  objective: Objective,
  budget: SearchBudget,
): Task<PitchedUnit[][]> {
  const { placer, movableUnits } = search;
  const startWorkCount = placer.getWorkCount();
  const getRandom = createRandom(startWorkCount + 1);
  const layouts: PitchedUnit[][] = [];
  const livingPositions: Point[] = [];
  let order = [...movableUnits];
  let failureCount = 0;

  function createAttemptObjective(): Objective {
    const pressure = Math.min(1, failureCount / 8);
    // Each unit is drawn in a direction of its own, which packs the units against the edges.
    const pulls = new Map<CampUnit, Point>(
      movableUnits.map((unit) => [
        unit,
        { x: pressure * getRandom(-2, 2), y: pressure * getRandom(-2, 2) },
      ]),
    );
    return {
      weights: {
        ...objective.weights,
        crowding: objective.weights.crowding * (1 - 0.8 * pressure),
      },
      getGoalCost(placed, others) {
        const { unit, box } = placed;
        const pull = pulls.get(unit);
        let cost = objective.getGoalCost(placed, others);
        if (pull) cost += pull.x * box.x + pull.y * box.y;
        if (unit !== movableUnits[0]) return cost;
        for (const { x, y } of livingPositions) {
          cost += repeatCost * Math.max(0, 1 - Math.hypot(box.x - x, box.y - y) / repeatRangeM);
        }
        return cost;
      },
    };
  }

  while (layouts.length < maxLayoutCount) {
    const limit = layouts.length > 0 ? budget.workCount : budget.maxWorkCount;
    const workCount = placer.getWorkCount() - startWorkCount;
    if (workCount >= limit || failureCount > 400) break;
    yield Math.min(1, workCount / budget.workCount);

    const levelCount = Math.min(latticeLevels.length, 1 + Math.floor(failureCount / 3));
    const result = yield* constructLayout(search, createAttemptObjective(), order, levelCount);
    if (result.ok) {
      layouts.push(result.pitchedUnits);
      const living = result.pitchedUnits.find(({ unit }) => unit === movableUnits[0]);
      if (living) livingPositions.push(living.box);
      failureCount = Math.floor(failureCount / 2);
    } else {
      const { failedUnit } = result;
      const failedIndex = order.indexOf(failedUnit);
      if (failedIndex === 0 && levelCount === latticeLevels.length) break;
      order = order.filter((unit) => unit !== failedUnit);
      order.splice(Math.floor(getRandom(failedIndex > 1 ? 1 : 0, failedIndex)), 0, failedUnit);
      failureCount++;
    }
  }
  return layouts;
}
