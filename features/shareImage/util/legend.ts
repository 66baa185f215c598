import type { PlacedItem } from '~/features/plan/model/placedItem';
import { formatFootprintSize } from '~/lib/format';
import type { Translate } from '~/lib/i18n/translator';
import type { ItemKind } from '~/lib/items/itemKinds';
import { getItemName } from '~/lib/items/itemName';

export const maxLegendCellCount = 24;

/** What a camper looks for first comes first, and is the last to be left out. */
const kindOrder: ItemKind[] = ['zone', 'tent', 'tarp', 'car', 'custom', 'table', 'chair', 'shade'];

export interface LegendEntry {
  /** The first item of the group, drawn as its symbol. */
  item: PlacedItem;
  name: string;
  /** The size of a single item, or the count of a group. */
  detail: string;
}

export interface Legend {
  entries: LegendEntry[];
  /** The number of items that have no entry. When above zero, it takes the last cell. */
  omittedItemCount: number;
}

/** Items with the same name, kind and household colour share an entry. */
export function createLegend(items: readonly PlacedItem[], t: Translate): Legend {
  const groupsByKey = new Map<string, { item: PlacedItem; name: string; itemCount: number }>();
  for (const item of items) {
    const name = getItemName(item, t);
    const key = JSON.stringify([name, item.kind, item.color]);
    const group = groupsByKey.get(key) ?? { item, name, itemCount: 0 };
    group.itemCount++;
    groupsByKey.set(key, group);
  }

  const groups = [...groupsByKey.values()].sort(
    (first, second) => kindOrder.indexOf(first.item.kind) - kindOrder.indexOf(second.item.kind),
  );
  const entryCount = groups.length > maxLegendCellCount ? maxLegendCellCount - 1 : groups.length;
  return {
    entries: groups.slice(0, entryCount).map(({ item, name, itemCount }) => ({
      item,
      name,
      detail: itemCount > 1 ? `× ${itemCount}` : formatFootprintSize(item),
    })),
    omittedItemCount: groups.slice(entryCount).reduce((sum, { itemCount }) => sum + itemCount, 0),
  };
}
