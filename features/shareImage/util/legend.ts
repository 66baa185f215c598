import type { GroupGearRow, Household } from '~/features/plan/model/household';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { PlanWithItems } from '~/features/plan/model/plan';
import { fireClearanceM } from '~/features/plan/util/clearances';
import {
  findHousehold,
  getGroupGear,
  getHouseholdName,
  getHouseholds,
} from '~/features/plan/util/households';
import type { Caption, Mark } from '~/features/scene/model/overlay';
import type { Formatter } from '~/lib/formatter';
import type { Translate } from '~/lib/i18n/translator';
import { getItemName, getItemTypeName } from '~/lib/items/itemName';
import { getItemTraits } from '~/lib/items/itemTraits';

/** The limit on entries without a number. Every number in the drawing has an entry. */
const maxSymbolEntryCount = 8;
const maxListedNameCount = 8;

export interface LegendEntry {
  id: string;
  /** The number in the drawing, or else an item to draw. */
  symbol: Caption | PlacedItem;
  name: string;
  detail: string;
}

export interface Legend {
  entries: LegendEntry[];
  /** Sentences below the entries: the smoke's key, the count of unlisted items, and the unclaimed group gear. */
  footnotes: string[];
}

/** Tents first, and a fire pit last. Furniture and scenery rank -1 and have no entry. */
function getLegendRank(item: PlacedItem): number {
  const { hasDoor, isShelter, isLivingArea, isVehicle, isFire } = getItemTraits(item);
  return [hasDoor, isShelter, isLivingArea, isVehicle, isFire].indexOf(true);
}

export function hasLegend({ plan, items }: PlanWithItems): boolean {
  return getHouseholds(plan).length > 0 || items.some((item) => getLegendRank(item) >= 0);
}

/** "Tarp, Lantern × 2". */
function formatList(
  rows: readonly Pick<GroupGearRow, 'name' | 'quantity'>[],
  t: Translate,
): string {
  const names = rows.map(({ name, quantity }) =>
    quantity > 1 ? `${name}\u00A0×\u00A0${quantity}` : name,
  );
  const omittedCount = names.length - maxListedNameCount;
  return [
    ...names.slice(0, maxListedNameCount),
    ...(omittedCount > 0 ? [t('share.image.moreItems', { itemCount: omittedCount })] : []),
  ].join(t('share.image.listSeparator'));
}

function groupItems(items: readonly PlacedItem[], getKey: (item: PlacedItem) => string) {
  const groupsByKey = new Map<string, { item: PlacedItem; quantity: number }>();
  for (const item of items) {
    const group = groupsByKey.get(getKey(item)) ?? { item, quantity: 0 };
    groupsByKey.set(getKey(item), { ...group, quantity: group.quantity + 1 });
  }
  return [...groupsByKey.values()];
}

function createHouseholdEntry(
  household: Household,
  { plan, items }: PlanWithItems,
  t: Translate,
): LegendEntry {
  const name = getHouseholdName(household, t);
  const gear = getGroupGear(plan, household);
  const ownItems = items.filter(({ householdId }) => householdId === household.id);
  const getName = (item: PlacedItem) =>
    item.label === name ? getItemTypeName(item, t) : getItemName(item, t);
  const itemRows = groupItems(ownItems, getName)
    .map(({ item, quantity }) => ({ name: getName(item), quantity }))
    .filter((row) => !gear.some((gearRow) => gearRow.name === row.name));
  const details = [
    formatList(itemRows, t),
    gear.length > 0 && t('share.image.brings', { gear: formatList(gear, t) }),
  ];
  return {
    id: household.id,
    symbol: { number: household.number, householdColor: household.color },
    name,
    detail: details.filter(Boolean).join(' · '),
  };
}

function describeItems(
  item: PlacedItem,
  quantity: number,
  { t, formatLength, formatSize }: Formatter,
): string {
  if (getItemTraits(item).isFire) {
    return t('share.image.fireClearance', { distance: formatLength(fireClearanceM, 0) });
  }
  if (getItemTraits(item).isNote) return '';
  return quantity > 1 ? `× ${quantity}` : formatSize(item);
}

/**
 * The households, then the items that `marks` shows as numbers, then the other tents, tarps, living
 * areas, cars and fire pits. Beside households, only named items and fire pits need such an entry.
 */
export function createLegend(
  subject: PlanWithItems,
  { marks, hasSmoke }: { marks: readonly Mark[]; hasSmoke: boolean },
  formatter: Formatter,
): Legend {
  const { plan } = subject;
  const { t } = formatter;
  const households = getHouseholds(plan);
  const items = subject.items
    .filter((item) => getLegendRank(item) >= 0)
    .sort((first, second) => getLegendRank(first) - getLegendRank(second));
  const toEntry = (item: PlacedItem, symbol: LegendEntry['symbol'], quantity = 1) => ({
    id: item.id,
    symbol,
    name: getItemName(item, t),
    detail: describeItems(item, quantity, formatter),
  });

  const numberedEntries = marks
    .flatMap((mark) => (mark.type === 'badge' && !mark.householdColor ? [mark] : []))
    .sort((first, second) => first.number - second.number)
    .flatMap(({ itemId, number }) =>
      subject.items.filter(({ id }) => id === itemId).map((item) => toEntry(item, { number })),
    );
  const otherItems = items.filter(
    (item) =>
      !numberedEntries.some(({ id }) => id === item.id) &&
      !findHousehold(households, item.householdId) &&
      (households.length === 0 || item.label.trim() !== '' || getItemTraits(item).isFire),
  );
  const groups = groupItems(otherItems, (item) =>
    JSON.stringify([getItemName(item, t), item.kind, item.color]),
  );
  const omittedCount = groups
    .slice(maxSymbolEntryCount)
    .reduce((sum, { quantity }) => sum + quantity, 0);
  const unclaimedGear = getGroupGear(plan, undefined);

  return {
    entries: [
      ...households.map((household) => createHouseholdEntry(household, { plan, items }, t)),
      ...numberedEntries,
      ...groups
        .slice(0, maxSymbolEntryCount)
        .map(({ item, quantity }) => toEntry(item, item, quantity)),
    ],
    footnotes: [
      ...(hasSmoke ? [t('share.image.smokeKey')] : []),
      ...(omittedCount > 0 ? [t('share.image.moreItems', { itemCount: omittedCount })] : []),
      ...(unclaimedGear.length > 0
        ? [t('share.image.unclaimed', { gear: formatList(unclaimedGear, t) })]
        : []),
    ],
  };
}
