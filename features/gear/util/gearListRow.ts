import { truncateText } from '~/lib/text';

import {
  maxGearNameLength,
  maxGearNotesLength,
  maxQuantity,
  type GearCategory,
} from '../model/gearItem';

export const maxGearListRowCount = 2000;

export interface GearListRow {
  name: string;
  quantity: number;
  /** Present when the list itself names one. */
  category?: GearCategory;
  notes?: string;
  /** The name or quantity could not be stored as written. `notes` starts with the original. */
  isAdjusted?: true;
}

const bulletPattern =
  /^(?:[-–—*+•·・‧●○◦▪■□☐☑☒✓✔✅⬜▶►→①-⑳\uFE0F\s]|\[[ xX]?\]|[(（]?\d{1,4}(?:[)）、]|[.．](?!\d)))+/;
const totalPattern = /^((grand |sub)?total|合計|總計|小計)[:：]?$/i;

/** Single-spaced, with ASCII digits and without invisible characters or Markdown bold. */
export function normalizeCell(text: string): string {
  return text
    .replace(/[０-９]/g, (digit) => digit.normalize('NFKC'))
    .replace(/[\u200B\u200E\u200F\u2060]|\*\*/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes leading bullets, check boxes and numbering. */
export function removeBullet(text: string): string {
  return text.replace(bulletPattern, '');
}

/** Reads "8", "x8", "8.0" or "8 pcs". Blank text is 1, and any other text is null. */
function parseQuantity(text: string): number | null {
  if (text === '') return 1;
  const [, digits] = text.match(/^['xX×*+]? ?(\d+)(?:[.,]00?)? ?[^\d.,]*$/) ?? [];
  return digits ? Number(digits) : null;
}

/** Null for a row that is no item: one without a name, or a total. */
export function createGearListRow(cells: {
  name: string;
  quantityText?: string;
  category?: GearCategory;
  notes?: string;
}): GearListRow | null {
  const { quantityText = '', category } = cells;
  if (!/[^\s\-=_~.,:;|*#`]/.test(cells.name) || totalPattern.test(cells.name)) return null;

  const name = truncateText(cells.name, maxGearNameLength).trim();
  const parsedQuantity = parseQuantity(quantityText);
  // LighterPack writes 0 for gear that is owned but stays at home.
  const quantity = Math.min(parsedQuantity || 1, maxQuantity);
  const originalTexts = [
    name !== cells.name && cells.name,
    (parsedQuantity === null || parsedQuantity > maxQuantity) && `× ${quantityText}`,
  ].filter(Boolean);
  const notes = [...originalTexts, cells.notes].filter(Boolean).join(' · ');
  return {
    name,
    quantity,
    ...(category && { category }),
    ...(notes && { notes: truncateText(notes, maxGearNotesLength) }),
    ...(originalTexts.length > 0 && { isAdjusted: true }),
  };
}
