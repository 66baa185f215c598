import Papa from 'papaparse';

import { normalizeForSearch } from '~/lib/text';

import type { GearCategory } from '../model/gearItem';
import { findCategory } from './gearKeywords';
import {
  createGearListRow,
  maxGearListRowCount,
  normalizeCell,
  removeBullet,
  type GearListRow,
} from './gearListRow';

export const delimiters = ['\t', ',', ';', '，', '|'];
const maxHeaderLineIndex = 30;

const headerPatterns = {
  name: /^((item|gear|product)? ?name|items?|gear|equipment|product|(裝備|物品|品項|項目)?名稱|品名|品項|項目|裝備|物品)$/,
  quantity: /^(qty|quantity|count|amount|pcs|pieces|how many|數量|数量|件數|個數)$/,
  category: /^(category|type|group|section|分類|類別|種類|類型)$/,
  notes: /^(desc|description|notes?|comments?|remarks?|備註|說明|描述)$/,
  unused: /^(#|no|id|weight|unit|price|brand|url|packed|編號|序號|項次|重量|單位|價格|品牌)$/,
};
type Column = keyof typeof headerPatterns;

export interface TableHeader {
  lineIndex: number;
  delimiter: string;
  columns: (Column | undefined)[];
}

/** The column that a header cell such as "Item_Name" or "Qty (pcs)" names. */
export function findColumn(cell: string): Column | undefined {
  const text = normalizeForSearch(cell)
    .replace(/\(.*|[.:*]/g, '')
    .replace(/[\s_-]+/g, ' ')
    .trim();
  return (Object.keys(headerPatterns) as Column[]).find((key) => headerPatterns[key].test(text));
}

/** The cells of one line. Quotation marks that are not CSV quoting stay in the text. */
export function splitLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter });
  return (errors.length > 0 ? line.split(delimiter) : (data[0] ?? [])).map(normalizeCell);
}

/** The first line with the most column names. Undefined when no line is a table's header. */
export function findTableHeader(lines: readonly string[]): TableHeader | undefined {
  const countColumns = ({ columns }: TableHeader) => new Set(columns.filter(Boolean)).size;
  return lines
    .slice(0, maxHeaderLineIndex + 1)
    .flatMap((line, lineIndex) =>
      delimiters
        .filter((delimiter) => line.includes(delimiter))
        .map((delimiter) => ({ lineIndex, delimiter, cells: splitLine(line, delimiter) })),
    )
    .filter(({ cells }) => cells.length > 1 && !cells.some((cell) => /^\d+$/.test(cell)))
    .map(({ cells, ...position }) => ({ ...position, columns: cells.map(findColumn) }))
    .filter(({ columns }) => columns.includes('name') || columns.includes('quantity'))
    .sort((first, second) => countColumns(second) - countColumns(first))[0];
}

/**
 * Reads the rows below `header`, and stops one past `maxGearListRowCount`. `malformedLineNumber` is
 * the first line of a row whose quotation marks are unbalanced, which would absorb later rows.
 */
export function parseGearTable(lines: readonly string[], header: TableHeader) {
  const { columns, delimiter, lineIndex } = header;
  const nameIndex = (['name', 'notes', undefined] as const)
    .map((column) => columns.indexOf(column))
    .find((index) => index >= 0);
  const body = lines.slice(lineIndex + 1).join('\n');
  const rows: GearListRow[] = [];
  let sectionCategory: GearCategory | undefined;
  let rowOffset = 0;
  let malformedLineNumber: number | undefined;

  function readRow(cells: readonly string[]) {
    const getCell = (index = -1) => normalizeCell(cells[index] ?? '');
    const notes = getCell(columns.indexOf('notes'));
    const name = removeBullet(getCell(nameIndex)) || notes;
    const categoryText = getCell(columns.indexOf('category'));
    const quantityText = getCell(columns.indexOf('quantity'));
    if (!name && categoryText) sectionCategory = findCategory(categoryText);
    const isRepeatedHeader = findColumn(name) === 'name' && !/\d/.test(quantityText);
    if (!name || isRepeatedHeader) return null;
    const category = categoryText ? findCategory(categoryText) : sectionCategory;
    return createGearListRow({ name, quantityText, category, notes: notes === name ? '' : notes });
  }

  Papa.parse<string[]>(body, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      if (errors.length > 0) {
        malformedLineNumber = lineIndex + 1 + body.slice(0, rowOffset).split('\n').length;
      }
      rowOffset = meta.cursor;
      const row = readRow(data);
      if (row) rows.push(row);
      if (malformedLineNumber || rows.length > maxGearListRowCount) parser.abort();
    },
  });
  return { rows, malformedLineNumber };
}
