import type { Files } from '~/services';

import { maxQuantity, type GearItem } from '../model/gearItem';
import { guessGearType } from './gearKeywords';
import type { GearListRow } from './gearListRow';
import { getNameKey } from './gearName';
import { maxGearListBytes, parseGearList, type GearListResult } from './parseGearList';

/** `id` is the name's key, which is unique in one import. */
export interface GearImportRow extends Pick<
  GearItem,
  'id' | 'name' | 'category' | 'quantity' | 'notes'
> {
  isOwned: boolean;
  isAdjusted: boolean;
}

/** Expo's `TextDecoder` reads only UTF-8, so `parseGearList` rejects every other encoding. */
export async function readGearListFile(files: Files, uri: string): Promise<GearListResult> {
  const byteCount = await files.getSize(uri);
  if (byteCount > maxGearListBytes) return { ok: false, reason: 'tooLarge' };
  if (byteCount === 0) return { ok: false, reason: 'empty' };
  return parseGearList(new TextDecoder().decode(await files.readBytes(uri, 0, byteCount)));
}

/** One row for each name, with the quantities of its repeats added up. */
export function createImportRows(
  rows: readonly GearListRow[],
  library: readonly GearItem[],
): GearImportRow[] {
  const ownedKeys = new Set(library.map(({ name }) => getNameKey(name)));
  const rowsByKey = new Map<string, GearImportRow>();
  for (const { name, quantity, category, notes = '', isAdjusted = false } of rows) {
    const id = getNameKey(name);
    const firstRow = rowsByKey.get(id);
    if (firstRow) {
      firstRow.quantity = Math.min(firstRow.quantity + quantity, maxQuantity);
      continue;
    }
    rowsByKey.set(id, {
      id,
      name,
      quantity,
      category: category ?? guessGearType(name)?.category ?? 'other',
      notes,
      isOwned: ownedKeys.has(id),
      isAdjusted,
    });
  }
  return [...rowsByKey.values()];
}
