import { createPlacementChecker } from '~/features/layoutCheck/util/placementChecker';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import type { Task } from '~/lib/runInBatches';

import { layoutGoals, type CampLayout, type LayoutGoal } from '../model/campLayout';
import { areLayoutsDifferent, isBetterAt } from './arrange/compareLayouts';
import { findLayout, type SearchBudget } from './arrange/findLayouts';
import { createLayoutSearch, type LayoutSearch, type Objective } from './arrange/layoutSearch';
import { getSafetyClaims, measureGoals, type GoalMeasures } from './arrange/measureLayout';
import { createObjective, looseObjective } from './arrange/objectives';
import { shiftIntoShade } from './arrange/shiftIntoShade';
import type { PitchedUnit } from './arrange/unitPlacer';
import { isMovable, replaceItems } from './itemUnit';

export interface ArrangeInput {
  plan: Plan;
  items: readonly PlacedItem[];
  /**
   * Called with each layout of the result, in order, as soon as it is found. The result withdraws a
   * layout's `goal` if a later layout turns out better at it.
   */
  onLayout?: (layout: CampLayout) => void;
}

interface FoundLayout {
  goal: LayoutGoal;
  items: PlacedItem[];
  measures: GoalMeasures;
}

/** Sleeping in gets the most, because every tent's shade depends on every other unit. */
const budgets: Record<LayoutGoal, Omit<SearchBudget, 'firstLayout'>> = {
  coolAfternoon: { construction: 14_000, improvement: 17_000 },
  sleepIn: { construction: 20_000, improvement: 30_000 },
  closeTogether: { construction: 16_000, improvement: 18_000 },
};
const firstLayoutBudget = 400_000;
const laterLayoutBudget = 60_000;
const typicalWorkCount = 130_000;

/** True when a rule gives any movable item of `items` a placement warning. */
function* hasWarning(plan: Plan, items: readonly PlacedItem[]): Task<boolean> {
  const { isValid } = createPlacementChecker(plan, items);
  for (const item of items.filter(isMovable)) {
    if (!isValid(item)) return true;
    yield 0;
  }
  return false;
}

function isBestAtGoal({ goal, measures }: FoundLayout, layouts: readonly FoundLayout[]): boolean {
  return !layouts.some((other) => isBetterAt(goal, other.measures, measures));
}

/** The cheapest layout for `goal` that differs clearly from each of `earlier`. */
function* findGoalLayout(
  { plan, items }: ArrangeInput,
  search: LayoutSearch,
  { goal, objective }: { goal: LayoutGoal; objective: Objective },
  earlier: readonly FoundLayout[],
): Task<FoundLayout | null> {
  function isEligible(layout: readonly PitchedUnit[]): boolean {
    const movedItems = layout.flatMap((unit) => unit.items);
    return earlier.every((other) => areLayoutsDifferent(movedItems, other.items));
  }

  const firstLayout = earlier.length === 0 ? firstLayoutBudget : laterLayoutBudget;
  const budget = { ...budgets[goal], firstLayout };
  const units = yield* findLayout(search, { ...objective, isEligible }, budget);
  if (!units) return null;
  let layoutItems = replaceItems(
    items,
    units.flatMap((unit) => unit.items),
  );
  if (goal === 'coolAfternoon') layoutItems = yield* shiftIntoShade(search, layoutItems);
  if (yield* hasWarning(plan, layoutItems)) return null;
  const measures = yield* measureGoals({
    plan,
    items: layoutItems,
    livingId: search.livingItem?.id,
  });
  return { goal, items: layoutItems, measures };
}

function* describeLayout(
  plan: Plan,
  layout: FoundLayout,
  layouts: readonly FoundLayout[],
): Task<CampLayout> {
  const { goal, items, measures } = layout;
  const goalClaim = measures[goal]?.claim;
  const claims = [...(goalClaim ? [goalClaim] : []), ...(yield* getSafetyClaims(plan, items))];
  return { items, goal: goalClaim && isBestAtGoal(layout, layouts) ? goal : null, claims };
}

/** Runs `task`, which reports no progress of its own, and reports what `getProgress` returns. */
function* reportProgress<Result>(task: Task<Result>, getProgress: () => number): Task<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield getProgress();
  }
}

function* findCampLayouts(input: ArrangeInput, search: LayoutSearch): Task<CampLayout[]> {
  const { plan, items, onLayout } = input;
  const layouts: FoundLayout[] = [];

  function* addLayout(goal: LayoutGoal, objective: Objective): Task<void> {
    const layout = yield* findGoalLayout(input, search, { goal, objective }, layouts);
    if (!layout) return;
    layouts.push(layout);
    onLayout?.(yield* describeLayout(plan, layout, layouts));
  }

  const skippedGoals: LayoutGoal[] = [];
  for (const goal of layoutGoals) {
    const objective = yield* createObjective(search, goal);
    if (objective) yield* addLayout(goal, objective);
    else skippedGoals.push(goal);
    if (objective && layouts.length === 0) break;
  }
  if (layouts.length > 0) for (const goal of skippedGoals) yield* addLayout(goal, looseObjective);

  // The camp may be too tight for the search and still be valid as the user pitched it.
  if (layouts.length === 0 && !(yield* hasWarning(plan, items))) {
    const layout = { items: [...items], goal: null, claims: yield* getSafetyClaims(plan, items) };
    onLayout?.(layout);
    return [layout];
  }

  const results: CampLayout[] = [];
  for (const layout of layouts) results.push(yield* describeLayout(plan, layout, layouts));
  return results;
}

/**
 * Up to three clearly different layouts in which no movable item has a placement warning. The same
 * input gives the same result. When it is empty, `findArrangeObstacle` says why.
 */
export function* arrangeCamp(input: ArrangeInput): Task<CampLayout[]> {
  const { plan, items } = input;
  if (plan.outline.length === 0 || !items.some(isMovable)) return [];
  const search = createLayoutSearch(plan, items);
  // The total work is not known in advance, so the progress approaches 1 without reaching it.
  const getProgress = () => 1 - Math.exp((-2 * search.placer.getWorkCount()) / typicalWorkCount);
  return yield* reportProgress(findCampLayouts(input, search), getProgress);
}
