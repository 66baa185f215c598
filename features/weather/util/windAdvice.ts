import { getDownwindRotation, type Wind } from '~/features/layoutCheck/util/wind';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import { isShelter } from '~/lib/items/itemKinds';

const minRainWarningMm = 1;

/** `rainMm` is the amount in one hour. */
export function hasRainWarning(rainMm: number): boolean {
  return rainMm >= minRainWarningMm;
}

export type ShelterRotation = Pick<PlacedItem, 'id' | 'rotation'>;

/** The new rotation of each unlocked tent and tarp that does not face downwind yet. */
export function getShelterRotations(
  items: readonly PlacedItem[],
  wind: Wind,
  northBearing: number,
): ShelterRotation[] {
  const rotation = getDownwindRotation(wind, northBearing);
  if (rotation === null) return [];
  return items
    .filter((item) => isShelter(item) && !item.locked && item.rotation !== rotation)
    .map(({ id }) => ({ id, rotation }));
}
