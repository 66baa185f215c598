import { roundTo } from '~/lib/math';
import { convertToMetric, type LengthUnit, type Unit } from '~/lib/units';

const spellingsByUnit: [Unit, RegExp][] = [
  ['m', /^(m|met(re|er)s?|公尺|米)$/],
  ['cm', /^(cm|centimet(re|er)s?|公分|厘米|釐米)$/],
  ['mm', /^(mm|millimet(re|er)s?|毫米|公釐|公厘)$/],
  ['km', /^(km|kilomet(re|er)s?|公里|千米)$/],
  ['mi', /^(mi|miles?|英里|哩)$/],
  ['yd', /^(yds?|yards?|碼)$/],
  ['ft', /^('|ft|feet|foot|英尺|英呎|呎)$/],
  ['in', /^("|''|in|inch|inches|英寸|英吋|吋)$/],
];

/** The unit of the second term of 10'6" or 1 m 80. */
const subunitByUnit: Partial<Record<Unit, Unit>> = { ft: 'in', m: 'cm' };

const maxTextLength = 60;
/** Either a thousands separator or a decimal comma. */
const ambiguousNumberPattern = /(?:^|[^\d.,])([1-9]\d{0,2}),(\d{3})(?![\d.,])/;
const numberSource = String.raw`(?:\d+ )?\d+\/[1-9]\d*|\d+\.?\d*|\.\d+`;
const termSource = String.raw`(${numberSource}) ?([^\d\s.-]*)\.?`;
const lengthPattern = new RegExp(`^${termSource}(?:[ -]*${termSource})??$`);

function normalizeText(text: string): string {
  return (
    text
      // NFKC would join the digits of 6½ into 61⁄2.
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/⁄/g, '/')
      .replace(/[’‘′]/g, "'")
      .replace(/[”“]/g, '"')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** The two readings of a number such as 1,200 in `text`, or null when it has none. */
export function findAmbiguousNumber(text: string): { decimal: number; whole: number } | null {
  const [, head, tail] = normalizeText(text).match(ambiguousNumberPattern) ?? [];
  return head ? { decimal: Number(`${head}.${tail}`), whole: Number(`${head}${tail}`) } : null;
}

/** Reads "6", "6.5", "1/2" or "6 1/2". */
function parseMixedNumber(text: string): number {
  return text.split(' ').reduce((sum, part) => {
    const [numerator, denominator = 1] = part.split('/');
    return sum + Number(numerator) / Number(denominator);
  }, 0);
}

function findUnit(spelling: string): Unit | undefined {
  return spellingsByUnit.find(([, pattern]) => pattern.test(spelling))?.[0];
}

function parseTerms(text: string, defaultUnit: LengthUnit): number | null {
  const [, numberText, spelling, subnumberText, subspelling] = text.match(lengthPattern) ?? [];
  const unit = spelling ? findUnit(spelling) : defaultUnit;
  if (!numberText || !unit) return null;
  const lengthM = convertToMetric(parseMixedNumber(numberText), unit);
  if (!subnumberText) return lengthM;

  const subunit = subunitByUnit[unit];
  if (!spelling || !subunit || (subspelling && findUnit(subspelling) !== subunit)) return null;
  // 1米8 is 1.8 m and 1m05 is 1.05 m: without a unit, the digits are decimals.
  const remainderM =
    unit === 'm' && !subspelling
      ? Number(`0.${subnumberText}`)
      : convertToMetric(parseMixedNumber(subnumberText), subunit);
  return remainderM < convertToMetric(1, unit) ? lengthM + remainderM : null;
}

/**
 * Reads a length as people type it, such as 4,05, 405cm, 405 公分, 30 ft or 10'6". Returns metres,
 * or null for any other text and for an ambiguous number.
 */
export function parseLength(text: string, defaultUnit: LengthUnit): number | null {
  if (text.length > maxTextLength || findAmbiguousNumber(text)) return null;
  const decimalText = normalizeText(text)
    .replace(/^\+/, '')
    .replace(/^([1-9]\d{0,2}),(\d{3}\.)/, '$1$2')
    .replace(/(\d)[,。](?=\d)/, '$1.');
  const lengthM = parseTerms(decimalText, defaultUnit);
  return lengthM === null ? null : roundTo(lengthM, 6);
}
