import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getDistance } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';

import type { LayoutGoal } from '../../model/campLayout';
import { isMovable } from '../itemUnit';
import type { GoalMeasures } from './measureLayout';

const minMeanShiftM = 1.5;

/** A smaller difference in a goal's score is a tie. */
const scoreTolerances: Record<LayoutGoal, number> = {
  coolAfternoon: 5,
  sleepIn: 5,
  closeTogether: 0.1,
};

/**
 * True when the shelters and living areas stand `minMeanShiftM` apart on average. Each is compared
 * with the nearest of its kind, so two tents that swap places are no difference.
 */
export function areLayoutsDifferent(
  first: readonly PlacedItem[],
  second: readonly PlacedItem[],
): boolean {
  const movableItems = first.filter(isMovable);
  const mainItems = movableItems.filter((item) => {
    const { isShelter, isLivingArea } = getItemTraits(item);
    return isShelter || isLivingArea;
  });
  const shiftsM = (mainItems.length > 0 ? mainItems : movableItems).map((item) =>
    Math.min(
      ...second.filter(({ kind }) => kind === item.kind).map((other) => getDistance(item, other)),
    ),
  );
  return shiftsM.reduce((sum, shiftM) => sum + shiftM, 0) >= minMeanShiftM * shiftsM.length;
}

/** True when `measures` is clearly better at `goal` than `otherMeasures`. */
export function isBetterAt(
  goal: LayoutGoal,
  measures: GoalMeasures,
  otherMeasures: GoalMeasures,
): boolean {
  const gain = (measures[goal]?.score ?? 0) - (otherMeasures[goal]?.score ?? 0);
  return gain > scoreTolerances[goal];
}
