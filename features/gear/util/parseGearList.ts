import { maxGearListRowCount, type GearListRow } from './gearListRow';
import { parseGearLines } from './parseGearLines';
import { findTableHeader, parseGearTable } from './parseGearTable';

export const maxGearListBytes = 2 * 1024 * 1024;

export interface GearListError {
  ok: false;
  reason: 'empty' | 'tooLarge' | 'tooManyRows' | 'notUtf8' | 'notList' | 'unbalancedQuote';
  lineNumber?: number;
}
export type GearListResult = { ok: true; rows: GearListRow[] } | GearListError;

/** The start of a ZIP container (xlsx, Numbers), PDF, RTF, JSON or markup file. */
const otherFormatPattern = /^(PK\x03\x04|%PDF|\s*(\{|\[\s*[{"]|<[!?a-z]))/i;
/** A decoder yields U+FFFD for Big5 or Latin-1 bytes, and U+0000 for UTF-16. */
const undecodedPattern = /[\0\uFFFD]/;

function isTooLarge(text: string): boolean {
  return text.length > maxGearListBytes || new TextEncoder().encode(text).length > maxGearListBytes;
}

/** Reads a LighterPack or spreadsheet CSV, or one item a line. */
export function parseGearList(text: string): GearListResult {
  if (isTooLarge(text)) return { ok: false, reason: 'tooLarge' };
  if (otherFormatPattern.test(text)) return { ok: false, reason: 'notList' };
  if (undecodedPattern.test(text)) return { ok: false, reason: 'notUtf8' };

  const lines = text.replace(/^\uFEFF/, '').split(/\r*\n|[\r\u2028]/);
  const header = findTableHeader(lines);
  const { rows, malformedLineNumber } = header
    ? parseGearTable(lines, header)
    : { rows: parseGearLines(lines), malformedLineNumber: undefined };

  if (malformedLineNumber) {
    return { ok: false, reason: 'unbalancedQuote', lineNumber: malformedLineNumber };
  }
  if (rows.length > maxGearListRowCount) return { ok: false, reason: 'tooManyRows' };
  return rows.length > 0 ? { ok: true, rows } : { ok: false, reason: 'empty' };
}
