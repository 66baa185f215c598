import type { LayoutSite } from '~/features/layoutCheck/model/layoutWarning';
import { findAddedWarnings, getWarningKey } from '~/features/layoutCheck/util/checkLayout';
import { createPlacementChecker } from '~/features/layoutCheck/util/placementChecker';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getCarriedItems, moveCarriedItems } from '~/features/plan/util/carriedItems';
import { getDistanceToFootprint } from '~/lib/geometry/footprint';
import { getItemTraits } from '~/lib/items/itemTraits';
import { roundTo } from '~/lib/math';

import type { Placement } from '../model/suggestion';

/** Items that a suggestion moves as one rigid body. A unit's placement is that of `lead`. */
export interface ItemUnit {
  lead: PlacedItem;
  followers: PlacedItem[];
}

export function isMovable(item: PlacedItem): boolean {
  return !item.locked && !getItemTraits(item).isScenery;
}

export function getUnitItems({ lead, followers }: ItemUnit): PlacedItem[] {
  return [lead, ...followers];
}

function isRoofOver(roof: PlacedItem, livingArea: PlacedItem): boolean {
  return (
    getItemTraits(roof).isRoof &&
    (getDistanceToFootprint(roof, livingArea) === 0 ||
      getDistanceToFootprint(livingArea, roof) === 0)
  );
}

/** `lead` with the furniture that it carries. A living area also takes the roofs over it. */
export function getItemUnit(lead: PlacedItem, items: readonly PlacedItem[]): ItemUnit {
  const roofs = getItemTraits(lead).isLivingArea
    ? items.filter((item) => isMovable(item) && isRoofOver(item, lead))
    : [];
  const furniture = [lead, ...roofs].flatMap((carrier) => getCarriedItems(carrier, items));
  return { lead, followers: [...roofs, ...new Set(furniture)] };
}

/** The unit's items at `placement`, `lead` first. */
export function placeUnit({ lead, followers }: ItemUnit, placement: Placement): PlacedItem[] {
  const { x, y, rotation } = placement;
  // Offsets are rounded at the origin, so they depend on `rotation` only.
  const offsetFollowers = moveCarriedItems(followers, lead, { ...lead, x: 0, y: 0, rotation });
  return [
    { ...lead, x, y, rotation },
    ...offsetFollowers.map((item) => ({
      ...item,
      x: roundTo(x + item.x, 6),
      y: roundTo(y + item.y, 6),
    })),
  ];
}

/** `items` in the same order, each replaced by the element of `movedItems` that has its id. */
export function replaceItems(
  items: readonly PlacedItem[],
  movedItems: readonly PlacedItem[],
): PlacedItem[] {
  const movedById = new Map(movedItems.map((item) => [item.id, item]));
  return items.map((item) => movedById.get(item.id) ?? item);
}

/**
 * The validity test of every suggestion: by the rule table, `unit` at the placement has no
 * placement warning and causes none. Warnings that the unit's items already have with each other
 * are accepted, and with `keepsWarnings` so are all that they have now. `items` may include them.
 */
export function createUnitValidator(
  site: LayoutSite,
  items: readonly PlacedItem[],
  unit: ItemUnit,
  { keepsWarnings = false } = {},
): (placement: Placement) => boolean {
  const unitItems = getUnitItems(unit);
  const unitIds = new Set(unitItems.map(({ id }) => id));
  const otherItems = items.filter(({ id }) => !unitIds.has(id));
  const { isValid, getWarnings } = createPlacementChecker(site, otherItems);
  const keptKeys = new Set(keepsWarnings ? unitItems.flatMap(getWarnings).map(getWarningKey) : []);
  const isValidByRotation = new Map<number, boolean>();

  function isItemValid(item: PlacedItem): boolean {
    if (keptKeys.size === 0) return isValid(item);
    return getWarnings(item).every((warning) => keptKeys.has(getWarningKey(warning)));
  }

  /** A rotation changes where a carried fire's smoke goes, and how offsets are rounded. */
  function isInternallyValid(rotation: number, placedItems: PlacedItem[]): boolean {
    const isRotationValid =
      isValidByRotation.get(rotation) ??
      findAddedWarnings({ ...site, outline: [] }, unitItems, placedItems).length === 0;
    isValidByRotation.set(rotation, isRotationValid);
    return isRotationValid;
  }

  return function isPlacementValid(placement) {
    const { x, y, rotation } = placement;
    if (!isItemValid({ ...unit.lead, x, y, rotation })) return false;
    if (unit.followers.length === 0) return true;
    const placedItems = placeUnit(unit, placement);
    return placedItems.slice(1).every(isItemValid) && isInternallyValid(rotation, placedItems);
  };
}
