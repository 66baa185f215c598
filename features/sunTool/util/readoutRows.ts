import type { Household } from '~/features/plan/model/household';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import { findHousehold, getHouseholdName } from '~/features/plan/util/households';
import type { Translate } from '~/lib/i18n/translator';
import { getItemName, getItemTypeName } from '~/lib/items/itemName';
import { getItemTraits } from '~/lib/items/itemTraits';

export interface ReadoutRow {
  item: PlacedItem;
  household?: Household;
  /** Distinct among the rows. */
  name: string;
}

/** Shelters and living areas have a row at all times, and other items only while selected. */
export function hasPermanentRow(item: PlacedItem): boolean {
  const { isShelter, isLivingArea } = getItemTraits(item);
  return isShelter || isLivingArea;
}

/** The selected item that has no permanent row, then tents, living areas and tarps. */
function getRank(item: PlacedItem): number {
  const { isShelter, isLivingArea, isRoof } = getItemTraits(item);
  if (isLivingArea) return 2;
  if (!isShelter) return 0;
  return isRoof ? 3 : 1;
}

function getRepeatedNames(rows: readonly ReadoutRow[]): Set<string> {
  const names = rows.map(({ name }) => name);
  return new Set(names.filter((name, index) => names.indexOf(name) !== index));
}

/** Appends 1, 2 … to each repeated name, skipping any result that another row has. */
function numberRepeatedNames(rows: readonly ReadoutRow[]): ReadoutRow[] {
  const repeatedNames = getRepeatedNames(rows);
  const allNames = new Set(rows.map(({ name }) => name));
  const lastNumberByName = new Map<string, number>();
  return rows.map((row) => {
    if (!repeatedNames.has(row.name)) return row;
    let number = (lastNumberByName.get(row.name) ?? 0) + 1;
    while (allNames.has(`${row.name} ${number}`)) number++;
    lastNumberByName.set(row.name, number);
    return { ...row, name: `${row.name} ${number}` };
  });
}

/** A row is named by its item's label, else by its household, else by its item's type. */
export function getReadoutRows(
  items: readonly PlacedItem[],
  households: readonly Household[] | undefined,
  t: Translate,
): ReadoutRow[] {
  const rows = [...items]
    .sort((first, second) => getRank(first) - getRank(second))
    .map((item) => {
      const household = findHousehold(households, item.householdId);
      const name =
        household && !item.label.trim() ? getHouseholdName(household, t) : getItemName(item, t);
      return { item, household, name };
    });
  const repeatedNames = getRepeatedNames(rows);
  return numberRepeatedNames(
    rows.map((row) =>
      row.household && repeatedNames.has(row.name)
        ? { ...row, name: `${row.name} · ${getItemTypeName(row.item, t)}` }
        : row,
    ),
  );
}
