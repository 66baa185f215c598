/** At most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** Control characters, direction overrides and lone surrogates. */
const unprintableCharacters =
  /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;

/** For a user's text inside a message, where it must neither add a line nor reorder one. */
export function toSingleLine(text: string): string {
  return text.replace(unprintableCharacters, ' ').replace(/\s+/g, ' ').trim();
}

/** Ignores case and width. 臺 and 台 are interchangeable in Taiwan's place names. */
export function normalizeForSearch(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/臺/g, '台');
}

/** Prefixes each number with a marker, so that it matches only from its first digit. */
function toSearchText(text: string): string {
  return normalizeForSearch(text).replace(/\d+/g, '\0$&');
}

/** True when each word of `query` occurs in one of `fields`, whatever its case or width. */
export function matchesSearch(query: string, fields: readonly string[]): boolean {
  const searchedText = toSearchText(fields.join('\n'));
  return toSearchText(query)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}

/** Orders by UTF-16 code unit, which is chronological for ISO 8601 dates. */
export function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
