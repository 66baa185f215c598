import { findAddedWarnings } from '~/features/layoutCheck/util/checkLayout';
import { getDownwindRotation } from '~/features/layoutCheck/util/wind';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { moveCarriedItems } from '~/features/plan/util/carriedItems';
import { getAngleDifference } from '~/lib/geometry/angle';
import { getItemTraits } from '~/lib/items/itemTraits';
import { getMinimum } from '~/lib/math';

import { getUnitItems, isMovable, replaceItems } from '../itemUnit';
import { createCamp } from './campUnits';

/** The rotations that map a table's footprint onto itself. */
const tableTurnsDeg = [0, 180];

/**
 * The movable living area, roof and furniture, set around the first locked table. Null without such
 * a table, when the living area or roof is locked too, or when they would add a warning there.
 */
export function pitchAtLockedTable(plan: Plan, items: readonly PlacedItem[]): PlacedItem[] | null {
  const table = items.find((item) => item.locked && getItemTraits(item).isTable);
  if (!table) return null;
  const { movableUnits } = createCamp(plan, replaceItems(items, [{ ...table, locked: false }]));
  const unitItems = movableUnits
    .filter((unit) => !unit.lockedBase)
    .map(getUnitItems)
    .find((candidates) => candidates.some(({ id }) => id === table.id));
  const unitTable = unitItems?.find(({ id }) => id === table.id);
  if (!unitItems || !unitTable || unitItems.length === 1) return null;

  const otherItems = unitItems.filter((item) => item !== unitTable);
  const fixedItems = items.filter((item) => !isMovable(item));
  const validSets = tableTurnsDeg
    .map((turnDeg) =>
      moveCarriedItems(otherItems, unitTable, { ...table, rotation: table.rotation + turnDeg }),
    )
    .filter((set) => findAddedWarnings(plan, fixedItems, [...fixedItems, ...set]).length === 0);

  const downwindRotation = getDownwindRotation(plan.wind, plan.northBearing);
  function getWindAngle(set: PlacedItem[]): number {
    const roof = set.find((item) => getItemTraits(item).isRoof);
    if (!roof || downwindRotation === null) return 0;
    return getAngleDifference(roof.rotation, downwindRotation);
  }
  return getMinimum(validSets, getWindAngle) ?? null;
}
