import type { Size } from './viewport';

export const labelFontSizePx = 11;
export const labelHeightPx = 20;

const labelPaddingPx = 7;

/** Advance widths in em, rounded up from Figtree SemiBold and the system's fallback fonts. */
const widthClasses: [pattern: RegExp, widthEm: number][] = [
  [/[\u0300-\u036F\u200D\uFE0F]|\uD83C[\uDFFB-\uDFFF]/, 0],
  [/[ ijlI.,:;'’!|·]/, 0.28],
  [/[frt1()/-]/, 0.42],
  [/[mwMW@%]/, 0.92],
  [/[A-Z]/, 0.7],
  [/[\u0000-\u052F]/, 0.6],
  [/[\u2190-\u2BFF\uD800-\uDBFF]/, 1.3],
];
const fullWidthEm = 1;

const widthEmByCharacter = new Map<string, number>();

function getCharacterWidthEm(character: string): number {
  const widthEm =
    widthEmByCharacter.get(character) ??
    widthClasses.find(([pattern]) => pattern.test(character))?.[1] ??
    fullWidthEm;
  widthEmByCharacter.set(character, widthEm);
  return widthEm;
}

/** SVG text cannot be measured before it is drawn, so its background is sized from an estimate. */
export function estimateTextWidth(text: string, fontSizePx: number): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm * fontSizePx;
}

export function getLabelSize(text: string): Size {
  return {
    width: estimateTextWidth(text, labelFontSizePx) + 2 * labelPaddingPx,
    height: labelHeightPx,
  };
}
