/** Letters that Unicode does not decompose, and the variant characters of Taiwan's names. */
const letterReplacements: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ə: 'e',
  臺: '台',
  峯: '峰',
  莊: '庄',
};

const abbreviations = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
]);

export function hasChinese(text: string): boolean {
  return /[\u4E00-\u9FFF]/.test(text);
}

/**
 * The words of `text` in lower case, without accents or punctuation. Each Chinese character is a
 * word, since an address has no spaces. The last word may be half typed, so it is never expanded.
 */
export function getSearchWords(text: string): string[] {
  const foldedText = text
    .replace(/['`´‘’ʻʼ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[^ -~]/g, (letter) => letterReplacements[letter] ?? letter)
    // Joins initials, as in "U.S.A.".
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1');
  // Letters and digits stay joined, so that the postcode "CA12" does not name Canada.
  const words = foldedText.match(/[a-z\d]+|[\u4E00-\u9FFF]/g) ?? [];
  return words.map((word, index) =>
    index < words.length - 1 ? (abbreviations.get(word) ?? word) : word,
  );
}

export function getSearchKey(text: string): string {
  return getSearchWords(text).join(' ');
}
