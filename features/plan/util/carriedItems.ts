import {
  getDistanceToFootprint,
  toLocalPoint,
  toPlanPoint,
  type Footprint,
} from '~/lib/geometry/footprint';
import { roundDegrees } from '~/lib/geometry/angle';
import { getItemTraits } from '~/lib/items/itemTraits';
import { roundTo } from '~/lib/math';

import type { PlacedItem } from '../model/placedItem';

/** The unlocked furniture whose centre is inside `carrier`, if that is a living area or a roof. */
export function getCarriedItems(carrier: PlacedItem, items: readonly PlacedItem[]): PlacedItem[] {
  const { isLivingArea, isRoof } = getItemTraits(carrier);
  if (!isLivingArea && !isRoof) return [];
  return items.filter(
    (item) =>
      getItemTraits(item).isFurniture &&
      !item.locked &&
      getDistanceToFootprint(item, carrier) === 0,
  );
}

/** Keeps each item's position and rotation relative to a carrier that moves from `from` to `to`. */
export function moveCarriedItems(
  carriedItems: readonly PlacedItem[],
  from: Footprint,
  to: Footprint,
): PlacedItem[] {
  return carriedItems.map((item) => {
    const { x, y } = toPlanPoint(toLocalPoint(item, from), to);
    const rotation = roundDegrees(item.rotation + to.rotation - from.rotation);
    return { ...item, x: roundTo(x, 3), y: roundTo(y, 3), rotation };
  });
}
