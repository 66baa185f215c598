export const separatorToken = ',';

/** Applied in order to lower-case text, so the upper-case markers that they write are unique. */
const notationRules: [pattern: RegExp, replacement: string][] = [
  [/(\d)。(?=\d)/g, '$1.'],
  // A keyboard's space after both decimal points, whose fractions would otherwise be minutes.
  [/(?<![\d.])(\d+)\. (\d+\D{1,20}\d+)\. (?=\d+(?![\d.]))/g, '$1.$2.'],
  [/(\d)\s*d\s*(\d+)\s*m\s*([\d.]+)\s*s/g, `$1°$2'$3"`],
  [/(\d)\s*(?:度|deg(?:rees?)?)/g, '$1°'],
  [/(\d)\s*(?:分|min(?:utes?)?)/g, "$1'"],
  [/(\d)\s*(?:秒|sec(?:onds?)?|'')/g, '$1"'],
  // Quotation marks around numbers, which would otherwise be minutes or seconds.
  [/(?<!\d\s?)(["'])([-\d.,\s]+)\1/g, ' $2 '],
  [/(\d)\s+(?=[°'"])/g, '$1'],
  // A map's zoom level, as in "@24.1,121.2,17z".
  [/,[\d.]+z\b/g, ''],
  // Well-known text puts the longitude first.
  [/\bpoint\s*\(/g, ' LON '],
  [/[經经]緯度|经纬度|\(?wgs ?84\)?/g, ' '],
  [/北[緯纬]度?|(?<![a-z])north(?![a-z])/g, ' N '],
  [/南[緯纬]度?|(?<![a-z])south(?![a-z])/g, ' S '],
  [/[東东][經経经]度?|(?<![a-z])east(?![a-z])/g, ' E '],
  [/西[經経经]度?|(?<![a-z])west(?![a-z])/g, ' W '],
  // Only on their own: 台北 and 南投 are names.
  [/(?<![\u4E00-\u9FFF])北(?![\u4E00-\u9FFF])/g, ' N '],
  [/(?<![\u4E00-\u9FFF])南(?![\u4E00-\u9FFF])/g, ' S '],
  [/(?<![\u4E00-\u9FFF])[東东](?![\u4E00-\u9FFF])/g, ' E '],
  [/(?<![\u4E00-\u9FFF])西(?![\u4E00-\u9FFF])/g, ' W '],
  [/[緯纬]度|(?<![a-z])lat(?:itude)?(?![a-z])\.?/g, ' LAT '],
  [/[經経经]度|(?<![a-z])(?:lng|lon(?:g(?:itude)?)?)(?![a-z])\.?/g, ' LON '],
  // Of a heading such as "lon/lat", the first label decides the order.
  [/^([^\d]*?(?:LAT|LON))[\s,/&]+(?:LAT|LON)/, '$1'],
];

/** A hemisphere letter on its own: not part of a word, and not a possessive "'s". */
const hemispherePattern = /(?<![a-z]'?)[nsew](?![a-z])/g;

const tokenPattern =
  /([+-]?(?:\d+(?:\.\d+)?|\B\.\d+)[°'"]?|LAT|LON|[NSEW])|([,;/|、])|[^\s:=()[\]{}"'.@]/g;

/** Unifies full-width characters and the many look-alikes of the degree, prime and minus signs. */
export function normalizeCharacters(text: string): string {
  return (
    text
      // NFKC would turn these into letters or combining marks.
      .replace(/[º˚]/g, '°')
      .replace(/[´`‘’ʹʼ′]/g, "'")
      .replace(/[“”ʺ″〃]/g, '"')
      .normalize('NFKC')
      .replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
      .replace(/[\u2010-\u2015−]/g, '-')
      .trim()
  );
}

/** Rewrites decimal commas as points, and leaves the commas that separate two values. */
function convertDecimalCommas(text: string): string {
  const numberCount = text.match(/\d+/g)?.length ?? 0;
  // The lookbehind allows one attempt for each run of digits and points, which keeps this linear.
  return text.replace(/(?<![\d.])[\d.]*\d(?:,\d+(?:\.\d+)?)+/g, (chain) => {
    if (chain.includes('.')) return chain;
    const parts = chain.split(',');
    if (parts.length === 4) return `${parts[0]}.${parts[1]},${parts[2]}.${parts[3]}`;
    // With no other number in the text, "24,121" is complete only as a pair.
    return parts.length === 2 && numberCount > 2 ? parts.join('.') : chain;
  });
}

/**
 * The runs of consecutive coordinate tokens in `text`; any other word ends a run. A token is a
 * number with an optional ° ' or " unit, one of N S E W LAT LON, or `separatorToken`.
 */
export function tokenizeCoordinates(text: string): { runs: string[][]; hasOtherWords: boolean } {
  const canonicalText = notationRules
    .reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      normalizeCharacters(text).toLowerCase(),
    )
    .replace(hemispherePattern, (letter) => letter.toUpperCase());

  let currentRun: string[] = [];
  const runs = [currentRun];
  for (const [, token, separator] of convertDecimalCommas(canonicalText).matchAll(tokenPattern)) {
    if (token || separator) {
      currentRun.push(token ?? separatorToken);
    } else {
      currentRun = [];
      runs.push(currentRun);
    }
  }
  return {
    runs: runs.filter((run) => run.some((token) => /\d/.test(token))),
    hasOtherWords: runs.length > 1,
  };
}
