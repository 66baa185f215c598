import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getFootprintArea } from '~/lib/geometry/footprint';
import { getItemTraits } from '~/lib/items/itemTraits';
import { scaleProgress, type Task } from '~/lib/runInBatches';

import type { ArrangeObstacle } from '../model/campLayout';
import { findLayout } from './arrange/findLayout';
import { createLayoutProblem } from './arrange/layoutCost';
import { getSafetyClaims } from './arrange/measureLayout';
import { applyLayout } from './arrange/placedUnit';
import type { ArrangeInput } from './arrangeCamp';
import { isMovable, replaceItems } from './itemUnit';

const budget = { candidatesPerRound: 2000, maxRoundCount: 4 };
/** With more locked items than this, none is tried alone. */
const maxSingleUnlockCount = 4;

/** The sets of items to leave out, those that a camper would miss least first. */
function getOmissions(items: readonly PlacedItem[]): PlacedItem[][] {
  // The largest is last, and of equal items the latest.
  const sorted = items
    .filter(isMovable)
    .sort((first, second) => getFootprintArea(first) - getFootprintArea(second));
  const [cars = [], fires = [], roofs = [], livingAreas = [], tents = []] = (
    ['isVehicle', 'isFire', 'isRoof', 'isLivingArea', 'hasDoor'] as const
  ).map((trait) => sorted.filter((item) => getItemTraits(item)[trait]));
  const omissions = [
    cars.slice(-1),
    fires,
    cars.slice(-2),
    cars,
    roofs.slice(-1),
    livingAreas.slice(-1),
    tents.slice(-1),
    [...cars, ...fires],
    [...cars, ...fires, ...roofs.slice(-1)],
    [...cars, ...fires, ...tents.slice(-1)],
    [...cars, ...fires, ...roofs, ...livingAreas],
  ].filter((omission) => omission.length > 0 && omission.length < sorted.length);
  const getKey = (omission: PlacedItem[]) => omission.map(({ id }) => id).join();
  return [...new Map(omissions.map((omission) => [getKey(omission), omission])).values()];
}

/** The locked items that leave room for every item once unlocked: one if that is enough, or all. */
function* findLockedObstacle({ plan, items }: ArrangeInput): Task<PlacedItem[] | null> {
  const lockedItems = items.filter((item) => item.locked && !getItemTraits(item).isScenery);
  const singleItems =
    lockedItems.length <= maxSingleUnlockCount ? lockedItems.map((item) => [item]) : [];
  for (const candidates of lockedItems.length > 1 ? [...singleItems, lockedItems] : singleItems) {
    const unlockedItems = candidates.map((item) => ({ ...item, locked: false }));
    const problem = createLayoutProblem(plan, replaceItems(items, unlockedItems));
    if (yield* findLayout(problem, budget)) return candidates;
  }
  return null;
}

/** Why `arrangeCamp` found no layout for the same input. */
export function* findArrangeObstacle({ plan, items }: ArrangeInput): Task<ArrangeObstacle> {
  if (plan.outline.length === 0) return { type: 'noOutline' };
  if (!items.some(isMovable)) return { type: 'nothingToMove' };
  const omissions = getOmissions(items);
  for (const [index, omission] of omissions.entries()) {
    const keptItems = items.filter((item) => !omission.includes(item));
    const task = findLayout(createLayoutProblem(plan, keptItems), budget);
    const layout = yield* scaleProgress(
      task,
      index / omissions.length,
      (index + 1) / omissions.length,
    );
    if (!layout) continue;
    const layoutItems = applyLayout(keptItems, layout);
    const claims = yield* getSafetyClaims(plan, layoutItems);
    return {
      type: 'fitsWithout',
      items: omission,
      layout: { items: layoutItems, goal: null, claims },
    };
  }
  const lockedItems = yield* scaleProgress(findLockedObstacle({ plan, items }), 1, 1);
  return lockedItems ? { type: 'fitsUnlocked', items: lockedItems } : { type: 'siteTooSmall' };
}
