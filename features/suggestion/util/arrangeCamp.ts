import { createPlacementChecker } from '~/features/layoutCheck/util/placementChecker';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { getDistance } from '~/lib/geometry/point';
import { scaleProgress, type Task } from '~/lib/runInBatches';

import { layoutGoals, type CampLayout, type LayoutGoal } from '../model/campLayout';
import { areLayoutsDifferent } from './arrange/compareLayouts';
import { findLayout } from './arrange/findLayout';
import { improveShade } from './arrange/improveShade';
import { addGoal, createLayoutProblem, type LayoutProblem } from './arrange/layoutCost';
import { getSafetyClaims, measureGoal } from './arrange/measureLayout';
import { pitchAtLockedTable } from './arrange/pitchAtLockedTable';
import { applyLayout, getPlacedItems, type Layout, type PlacedUnit } from './arrange/placedUnit';
import { isMovable, replaceItems } from './itemUnit';

export interface ArrangeInput {
  plan: Plan;
  items: readonly PlacedItem[];
  /** Called with each layout of the result, in order, as soon as it is found. */
  onLayout?: (layout: CampLayout) => void;
}

const candidateCounts = { base: 4000, perUnit: 450, max: 16_000 };
/** Without a first layout there is nothing to offer, so its search goes on longer. */
const maxRoundCounts = { first: 10, later: 2 };
/** A goal is searched with a further seed only when its layout cannot be named for it. */
const seeds = [1, 2];
/** A roof and its furniture that are further from their locked living area have left it. */
const maxBaseOffsetM = 2;

/** True when a rule gives any movable item of `items` a placement warning. */
function* hasWarning(plan: Plan, items: readonly PlacedItem[]): Task<boolean> {
  const { isValid } = createPlacementChecker(plan, items);
  for (const item of items.filter(isMovable)) {
    if (!isValid(item)) return true;
    yield 1;
  }
  return false;
}

function isOnLockedBase({ unit: { lockedBase }, box }: PlacedUnit): boolean {
  return !lockedBase || getDistance(box, lockedBase) <= maxBaseOffsetM;
}

/** The cheapest layout for `goal` that differs clearly from each of `earlier`. */
function* findDifferentLayout(
  goalProblem: LayoutProblem,
  goal: LayoutGoal,
  earlier: readonly CampLayout[],
  seed: number,
): Task<Layout | null> {
  const isEligible = (layout: Layout) =>
    (earlier.length === 0 || layout.every(isOnLockedBase)) &&
    earlier.every(({ items }) => areLayoutsDifferent(layout.flatMap(getPlacedItems), items));
  const problem = { ...goalProblem, isEligible };
  const maxRoundCount = earlier.length === 0 ? maxRoundCounts.first : maxRoundCounts.later;
  const { base, perUnit, max } = candidateCounts;
  const candidatesPerRound = Math.min(max, base + perUnit * problem.movableUnits.length);
  const layout = yield* findLayout(problem, { candidatesPerRound, maxRoundCount }, seed);
  if (!layout || goal === 'closeTogether') return layout;
  return yield* scaleProgress(improveShade(problem, goal, layout), 1, 1);
}

/** `items` named for `goal`. Null when they have no claim to it, or one of `earlier` is better at it. */
function* nameLayout(
  { site: { plan }, livingItem }: LayoutProblem,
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

function* searchLayouts({ plan, items, onLayout }: ArrangeInput): Task<CampLayout[]> {
  if (plan.outline.length === 0 || !items.some(isMovable)) return [];
  const problem = createLayoutProblem(plan, items);
  const layouts: CampLayout[] = [];
  let fallbackItems: PlacedItem[] | null = null;

  function addLayout(layout: CampLayout): void {
    layouts.push(layout);
    onLayout?.(layout);
  }

  /** False when the site has room for no layout at all. */
  function* searchGoal(goal: LayoutGoal): Task<boolean> {
    const goalProblem = yield* addGoal(problem, goal);
    if (!goalProblem) return true;
    for (const [index, seed] of seeds.entries()) {
      const search = findDifferentLayout(goalProblem, goal, layouts, seed);
      const layout = yield* scaleProgress(search, index === 0 ? 0 : 1, 1);
      if (!layout) return fallbackItems !== null;
      const layoutItems = applyLayout(items, layout);
      fallbackItems ??= layoutItems;
      const named = yield* scaleProgress(nameLayout(problem, goal, layoutItems, layouts), 1, 1);
      if (!named) continue;
      addLayout(named);
      break;
    }
    return true;
  }

  for (const [index, goal] of layoutGoals.entries()) {
    const { length } = layoutGoals;
    const hasRoom = yield* scaleProgress(searchGoal(goal), index / length, (index + 1) / length);
    if (!hasRoom) break;
  }
  if (layouts.length > 0) return layouts;

  // The camp may be too tight for the search and still be valid as the user pitched it.
  const lastItems = fallbackItems ?? [...items];
  if (!(yield* hasWarning(plan, lastItems))) {
    addLayout({ items: lastItems, goal: null, claims: yield* getSafetyClaims(plan, lastItems) });
  }
  return layouts;
}

/** The layouts of the other items around `pitchedItems`, which are locked during the search only. */
function* searchLayoutsAround(
  { plan, items, onLayout }: ArrangeInput,
  pitchedItems: readonly PlacedItem[],
): Task<CampLayout[]> {
  const lockedItems = pitchedItems.map((item) => ({ ...item, locked: true }));
  const layouts: CampLayout[] = [];
  function addLayout(lockedLayout: CampLayout): void {
    const layout = { ...lockedLayout, items: replaceItems(lockedLayout.items, pitchedItems) };
    layouts.push(layout);
    onLayout?.(layout);
  }
  yield* searchLayouts({ plan, items: replaceItems(items, lockedItems), onLayout: addLayout });
  return layouts;
}

/**
 * Up to three clearly different layouts in which no movable item has a placement warning, one for
 * each goal that the camp can meet. The same input gives the same result.
 * When it is empty, `findArrangeObstacle` says why.
 */
export function* arrangeCamp(input: ArrangeInput): Task<CampLayout[]> {
  const pitchedItems = pitchAtLockedTable(input.plan, input.items);
  if (!pitchedItems) return yield* searchLayouts(input);
  const layouts = yield* scaleProgress(searchLayoutsAround(input, pitchedItems), 0, 0.5);
  return layouts.length > 0 ? layouts : yield* scaleProgress(searchLayouts(input), 0.5, 1);
}
