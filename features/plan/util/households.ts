import type { Translate } from '~/lib/i18n/translator';
import { itemColors, type ItemColor } from '~/lib/items/itemKinds';

import { maxHouseholdCount, type GroupGearRow, type Household } from '../model/household';
import type { PlacedItem } from '../model/placedItem';
import type { Plan } from '../model/plan';

// A household id that matches no household is treated as absent, so deleting a household, or undoing
// an item's deletion afterwards, needs no change to the records that refer to it.

export function findHousehold(
  households: readonly Household[] | undefined,
  householdId: string | undefined,
): Household | undefined {
  return households?.find(({ id }) => id === householdId);
}

/** The user's name for the household, or else its default name. */
export function getHouseholdName(
  { name, number }: Pick<Household, 'name' | 'number'>,
  t: Translate,
): string {
  return name.trim() || t('items.householdName', { number });
}

/** The name and the number that its badge shows, for screen readers. */
export function getSpokenHouseholdName(
  { name, number }: Pick<Household, 'name' | 'number'>,
  t: Translate,
): string {
  return [name.trim(), t('items.householdName', { number })].filter(Boolean).join(', ');
}

/** The colour of the item's household, or else the item's own colour. */
export function getItemColor(
  item: Pick<PlacedItem, 'color' | 'householdId'>,
  households: readonly Household[] | undefined,
): ItemColor | undefined {
  return findHousehold(households, item.householdId)?.color ?? item.color;
}

/** An unnamed household with the lowest unused number. Null at `maxHouseholdCount` households. */
export function createHousehold(households: readonly Household[], id: string): Household | null {
  const usedNumbers = new Set(households.map(({ number }) => number));
  let number = 1;
  while (usedNumbers.has(number)) number++;
  if (number > maxHouseholdCount) return null;
  return { id, name: '', number, color: itemColors[(number - 1) % itemColors.length] ?? 'orange' };
}

/** In order of number. */
export function getHouseholds({ households = [] }: Pick<Plan, 'households'>): Household[] {
  return [...households].sort((first, second) => first.number - second.number);
}

/** The rows that `household` brings, or the unclaimed rows when it is undefined. */
export function getGroupGear(
  { households, groupGear = [] }: Pick<Plan, 'households' | 'groupGear'>,
  household: Household | undefined,
): GroupGearRow[] {
  return groupGear.filter(
    ({ householdId }) => findHousehold(households, householdId)?.id === household?.id,
  );
}
