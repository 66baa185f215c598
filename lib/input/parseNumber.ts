/**
 * Reads a number as people type it: full-width digits, a decimal comma, a typographic minus and a
 * trailing metre or degree unit are accepted. Null for anything else.
 */
export function parseNumber(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/[,。]/, '.')
    .replace(/^[−–—]/, '-')
    .replace(/\s*(m|公尺|米|°|度)$/i, '');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) + 0 : null;
}
