/**
 * Reads a number as people type it: full-width digits, a decimal comma, a typographic minus and a
 * trailing degree unit are accepted. Null for anything else.
 */
export function parseNumber(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/[,。]/, '.')
    .replace(/^[−–—]/, '-')
    .replace(/\s*[°度]$/, '');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) + 0 : null;
}
