import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getDistance } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';

import { isMovable } from '../itemUnit';

const minMeanShiftM = 1.5;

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
