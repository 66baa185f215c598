import { createPlacementChecker } from '~/features/layoutCheck/util/placementChecker';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { clamp } from '~/lib/math';
import type { Task } from '~/lib/runInBatches';

import { layoutGoals, type CampLayout, type LayoutGoal } from '../model/campLayout';
import { areLayoutsDifferent } from './arrange/compareLayouts';
import { findLayout, type SearchBudget } from './arrange/findLayouts';
import { createLayoutSearch, type LayoutSearch, type Objective } from './arrange/layoutSearch';
import { getSafetyClaims, measureGoal } from './arrange/measureLayout';
import { createObjective } from './arrange/objectives';
import { shiftIntoShade } from './arrange/shiftIntoShade';
import type { PitchedUnit } from './arrange/unitPlacer';
import { isMovable, replaceItems } from './itemUnit';

export interface ArrangeInput {
  plan: Plan;
  items: readonly PlacedItem[];
  /** Called with each layout of the result, in order, as soon as it is found. */
  onLayout?: (layout: CampLayout) => void;
}

/** For a camp of `typicalUnitCount` units. */
const budgets: Record<LayoutGoal, Omit<SearchBudget, 'firstLayout'>> = {
  coolAfternoon: { construction: 26_000, improvement: 12_000 },
  sleepIn: { construction: 30_000, improvement: 14_000 },
  closeTogether: { construction: 30_000, improvement: 12_000 },
};
const firstLayoutBudget = 400_000;
const laterLayoutBudget = 60_000;
const typicalUnitCount = 6;
const typicalWorkCount = 140_000;

/** True when a rule gives any movable item of `items` a placement warning. */
function* hasWarning(plan: Plan, items: readonly PlacedItem[]): Task<boolean> {
  const { isValid } = createPlacementChecker(plan, items);
  for (const item of items.filter(isMovable)) {
    if (!isValid(item)) return true;
    yield 0;
  }
  return false;
}

/** The items of the cheapest layout for `objective` that differs clearly from each of `earlier`. */
function* findDifferentItems(
  { plan, items }: ArrangeInput,
  search: LayoutSearch,
  { goal, objective }: { goal: LayoutGoal; objective: Objective },
  earlier: readonly CampLayout[],
): Task<PlacedItem[] | null> {
  function isEligible(layout: readonly PitchedUnit[]): boolean {
    const movedItems = layout.flatMap((unit) => unit.items);
    return earlier.every((other) => areLayoutsDifferent(movedItems, other.items));
  }

  // Each candidate takes longer to rank among more units, so a larger camp examines fewer.
  const scale = clamp(typicalUnitCount / search.movableUnits.length, 0.7, 1.3);
  const budget = {
    construction: scale * budgets[goal].construction,
    improvement: scale * budgets[goal].improvement,
    firstLayout: earlier.length === 0 ? firstLayoutBudget : laterLayoutBudget,
  };
  const units = yield* findLayout(search, { ...objective, isEligible }, budget);
  if (!units) return null;
  let layoutItems = replaceItems(
    items,
    units.flatMap((unit) => unit.items),
  );
  if (goal === 'coolAfternoon') layoutItems = yield* shiftIntoShade(search, layoutItems);
  return (yield* hasWarning(plan, layoutItems)) ? null : layoutItems;
}

/** `items` named for `goal`. Null when they have no claim to it, or one of `earlier` is better at it. */
function* nameLayout(
  { site: { plan }, livingItem }: LayoutSearch,
  goal: LayoutGoal,
  items: PlacedItem[],
  earlier: readonly CampLayout[],
): Task<CampLayout | null> {
  const input = { plan, items, livingId: livingItem?.id };
  const measure = yield* measureGoal(goal, input);
  if (!measure || (!measure.claim && goal !== 'closeTogether')) return null;
  for (const other of earlier) {
    const otherMeasure = yield* measureGoal(goal, { ...input, items: other.items });
    if (otherMeasure && otherMeasure.score > measure.score) return null;
  }
  const goalClaims = measure.claim ? [measure.claim] : [];
  return { items, goal, claims: [...goalClaims, ...(yield* getSafetyClaims(plan, items))] };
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
  const { plan, onLayout } = input;
  const layouts: CampLayout[] = [];
  let fallbackItems: PlacedItem[] | null = null;

  function addLayout(layout: CampLayout): void {
    layouts.push(layout);
    onLayout?.(layout);
  }

  for (const goal of layoutGoals) {
    const objective = yield* createObjective(search, goal);
    if (!objective) continue;
    const items = yield* findDifferentItems(input, search, { goal, objective }, layouts);
    // No other goal finds room where `firstLayoutBudget` has found none.
    if (!items && !fallbackItems) break;
    if (!items) continue;
    fallbackItems ??= items;
    const layout = yield* nameLayout(search, goal, items, layouts);
    if (layout) addLayout(layout);
  }
  if (layouts.length > 0) return layouts;

  // The camp may be too tight for the search and still be valid as the user pitched it.
  const items = fallbackItems ?? [...input.items];
  if (!(yield* hasWarning(plan, items))) {
    addLayout({ items, goal: null, claims: yield* getSafetyClaims(plan, items) });
  }
  return layouts;
}

/**
 * Up to three clearly different layouts in which no movable item has a placement warning, one for
 * each goal that the camp can meet. The same input gives the same result.
 * When it is empty, `findArrangeObstacle` says why.
 */
export function* arrangeCamp(input: ArrangeInput): Task<CampLayout[]> {
  const { plan, items } = input;
  if (plan.outline.length === 0 || !items.some(isMovable)) return [];
  const search = createLayoutSearch(plan, items);
  // The total work is not known in advance, so the progress approaches 1 without reaching it.
  const getProgress = () => 1 - Math.exp((-2 * search.placer.getWorkCount()) / typicalWorkCount);
  return yield* reportProgress(findCampLayouts(input, search), getProgress);
}
