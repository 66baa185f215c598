import type { GearCategory } from '../model/gearItem';
import { findCategory } from './gearKeywords';
import {
  createGearListRow,
  maxGearListRowCount,
  normalizeCell,
  removeBullet,
  type GearListRow,
} from './gearListRow';
import { delimiters, findColumn, splitLine } from './parseGearTable';

/** Bounds the backtracking of the patterns below. */
const maxItemTextLength = 200;

const counter = '(?:pcs?|pieces?|[個支根張頂條盞組顆件把台罐包雙套瓶片])';
const measure = '(?:person|people|man|season|room|burner|in|inch|ft|foot|cm|m|l|litre|liter|kg|p)';

/** Each has the groups `name` and `digits`. A size such as "3 x 3" or "2 person" matches none. */
const quantityPatterns = [
  String.raw`(?<name>.*[^\d ]) ?[×✕✖*＊ｘＸ]\uFE0F? ?(?<digits>\d+) ?${counter}?`,
  String.raw`(?<name>.*[^\d ] |.*[^\da-z ])x ?(?<digits>\d+) ?${counter}?`,
  String.raw`(?<name>.*\d) [x×*](?<digits>\d+)`,
  String.raw`(?<name>.+?) ?[(（][x×]? ?(?<digits>\d\d?) ?${counter}?[)）]`,
  String.raw`(?<name>.+?)(?: ?[:：]| [-–]) ?(?<digits>\d+) ?${counter}?`,
  String.raw`(?<name>.*?[^\d ]|.*\d ) ?(?<digits>\d+) ?${counter}`,
  String.raw`(?<digits>\d+) ?(?:[x×*] |×|(?!pc|piece)${counter} ?|pcs )(?<name>\D.*)`,
  String.raw`(?<digits>\d\d?) (?!${measure}\b|[x×人])(?<name>\D.*)`,
].map((source) => new RegExp(`^${source}$`, 'i'));

const numerals = '一二三四五六七八九十';
/** A quantity of 1 to 10 in Chinese at the end of a line, as in "椅子兩張". */
const numeralPattern = new RegExp(`([^${numerals} ]) ?([${numerals}兩])(?=${counter}$)`);

const headingPattern = /^(?:#+ (.+)|[【[](.+)[】\]]|(.+)[:：])$/;
const titlePattern = /\b(check)?list\b|清單|列表|^sep=/i;
const isNumber = (cell: string) => /^[x×]? ?\d+$/i.test(cell);

function splitQuantity(text: string): { name: string; quantityText?: string } {
  if (text.length > maxItemTextLength) return { name: text };
  const digitText = text.replace(
    numeralPattern,
    (_match, previous: string, numeral: string) =>
      `${previous} ${numerals.indexOf(numeral.replace('兩', '二')) + 1}`,
  );
  for (const pattern of quantityPatterns) {
    const { name, digits } = digitText.match(pattern)?.groups ?? {};
    if (name) return { name: name.replace(/[\s,，:：-]+$/, ''), quantityText: digits };
  }
  return { name: text };
}

/** The non-blank cells of a line. A comma separates cells only beside a number or a blank cell. */
function getCells(line: string): string[] {
  const cells = delimiters
    .filter((delimiter) => line.includes(delimiter))
    .map((delimiter) => splitLine(line, delimiter))
    .find((parts) => line.includes('\t') || parts.some((part) => part === '' || isNumber(part)));
  return (cells ?? (line.includes('"') ? splitLine(line, '\t') : [normalizeCell(line)])).filter(
    Boolean,
  );
}

/** Removes bare leading numbers that count up from 1, which are numbering and not quantities. */
function removeNumbering(lines: readonly string[]): readonly string[] {
  const numberPattern = /^\d+[ \t,;](?! ?[x×*] )/;
  const numbers = lines.filter((line) => numberPattern.test(line)).map((line) => parseInt(line));
  const isNumbering = numbers.length > 2 && numbers.every((value, index) => value === index + 1);
  return isNumbering ? lines.map((line) => line.replace(numberPattern, '')) : lines;
}

/** The text of a line that titles the items below it. Undefined for an item. */
function findHeading(text: string): string | undefined {
  const markedText = text.match(headingPattern)?.slice(1).find(Boolean);
  return markedText ?? (findCategory(text) && !isItemName(text) ? text : undefined);
}

/** "Tent" and "Food" name a category, but alone on a line they are things to pack. */
function isItemName(text: string): boolean {
  return /^(tents?|food)$/i.test(text);
}

function parseCells(cells: readonly string[], sectionCategory: GearCategory | undefined) {
  const texts = cells.filter((cell) => !isNumber(cell)).map(removeBullet);
  const text = texts.find((cell) => !findCategory(cell) || isItemName(cell)) ?? texts[0] ?? '';
  const otherTexts = texts.filter((cell) => cell !== text);
  const nameIndex = cells.findIndex((cell) => cell.endsWith(text));
  const quantityText = cells.slice(nameIndex).find(isNumber) ?? cells.find(isNumber);
  const category = otherTexts.map(findCategory).find(Boolean) ?? sectionCategory;
  const notes = otherTexts.filter((cell) => !findCategory(cell)).join(' · ');
  const items = quantityText
    ? [{ name: text, quantityText }]
    : text.split('、').map((part) => splitQuantity(part.trim()));
  return items.flatMap((item) => createGearListRow({ ...item, category, notes }) ?? []);
}

/** Reads a list without a header row, and stops once past `maxGearListRowCount`. */
export function parseGearLines(lines: readonly string[]): GearListRow[] {
  const rows: GearListRow[] = [];
  let sectionCategory: GearCategory | undefined;
  for (const line of removeNumbering(lines.filter((text) => text.trim() !== ''))) {
    const cells = getCells(line);
    const text = removeBullet(cells.join(' '));
    const heading = findHeading(text);
    const isTitle = rows.length === 0 && (titlePattern.test(text) || findColumn(text) === 'name');
    if (heading) sectionCategory = findCategory(heading);
    else if (!isTitle) rows.push(...parseCells(cells, sectionCategory));
    if (rows.length > maxGearListRowCount) break;
  }
  return rows;
}
