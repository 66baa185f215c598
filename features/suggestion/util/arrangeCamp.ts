import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { getDistance } from '~/lib/geometry/point';
import { scaleProgress, type Task } from '~/lib/runInBatches';

import { layoutGoals, type CampLayout, type LayoutGoal } from '../model/campLayout';
import { findLayouts } from './arrange/findLayouts';
import {
  createLayoutSearch,
  getLayoutCost,
  improveLayout,
  type LayoutSearch,
} from './arrange/layoutSearch';
import { getSafetyClaims, measureGoal } from './arrange/measureLayout';
import { createObjective } from './arrange/objectives';
import { isMovable, replaceItems } from './itemUnit';

export interface ArrangeInput {
  plan: Plan;
  items: readonly PlacedItem[];
  /** Called with each layout of the result, in order, as soon as it is found. */
  onLayout?: (layout: CampLayout) => void;
}

const budget = { workCount: 25_000, maxWorkCount: 400_000 };

function areDifferent(first: readonly PlacedItem[], second: readonly PlacedItem[]): boolean {
  const distances = first.flatMap((item, index) =>
    isMovable(item) ? getDistance(item, second[index] ?? item) : [],
  );
  return distances.reduce((sum, distanceM) => sum + distanceM, 0) / distances.length >= 1.5;
}

function* findGoalLayout(
  { plan, items }: ArrangeInput,
  search: LayoutSearch,
  goal: LayoutGoal,
  earlierLayouts: readonly CampLayout[],
): Task<CampLayout | null> {
  const objective = yield* createObjective(search, goal);
  const ranked = (yield* findLayouts(search, objective, budget))
    .map((units) => ({ units, cost: getLayoutCost(search, objective, units) }))
    .sort((first, second) => first.cost - second.cost);
  for (const { units } of ranked) {
    const improved = yield* improveLayout(
      search,
      objective,
      yield* improveLayout(search, objective, units),
    );
    const layoutItems = replaceItems(
      items,
      improved.flatMap((unit) => unit.items),
    );
    if (!earlierLayouts.every((layout) => areDifferent(layout.items, layoutItems))) continue;
    const livingId = search.livingItem?.id;
    const measure = yield* measureGoal(goal, { plan, items: layoutItems, livingId });
    const claims = [
      ...(measure?.claim ? [measure.claim] : []),
      ...(yield* getSafetyClaims(plan, layoutItems)),
    ];
    return { items: layoutItems, goal: measure?.claim ? goal : null, claims };
  }
  return null;
}

/** Up to three clearly different layouts in which no movable item has a placement warning. */
export function* arrangeCamp(input: ArrangeInput): Task<CampLayout[]> {
  const { plan, items, onLayout } = input;
  if (plan.outline.length === 0 || !items.some(isMovable)) return [];
  const search = createLayoutSearch(plan, items);
  const layouts: CampLayout[] = [];
  for (const [index, goal] of layoutGoals.entries()) {
    const task = findGoalLayout(input, search, goal, layouts);
    const layout = yield* scaleProgress(task, index / 3, index / 3);
    if (!layout && index === 0) break;
    if (!layout) continue;
    layouts.push(layout);
    onLayout?.(layout);
  }
  return layouts;
}
