/** At most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** Ignores case and width. 臺 and 台 are interchangeable in Taiwan's place names. */
export function normalizeForSearch(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/臺/g, '台');
}

/** True when each word of `query` occurs in one of `fields`, whatever its case or width. */
export function matchesSearch(query: string, fields: readonly string[]): boolean {
  const searchedText = normalizeForSearch(fields.join('\n'));
  return normalizeForSearch(query)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}

/** Orders by UTF-16 code unit, which is chronological for ISO 8601 dates. */
export function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
