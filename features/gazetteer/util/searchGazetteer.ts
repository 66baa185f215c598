import type { Language } from '~/lib/i18n/language';

import {
  createPlace,
  findLines,
  findTownLinesContaining,
  getCountryCode,
  parseTownLine,
  sections,
  type Place,
} from './indexFormat';
import { getSearchWords, hasChinese } from './searchKey';

const maxPlaceCount = 6;

/** More than a message with a full Chinese address has. */
const maxWordCount = 80;
/** The lines read for one name when an area narrows it. More than any name has namesakes. */
const maxNarrowedLineCount = 250;
/** A shorter key matches the start of a longer name only at the end of the query. */
const minLeadingKeyLength = 3;
/** A query that is looked for inside names, as "lake tahoe" is inside "South Lake Tahoe". */
const innerKeyPattern = /^(?=.{4})[a-z]+(?: [a-z]+){0,2}$/;
/** Many codes of countries and states are English words: "us", "in", "at". */
const areaCodePattern = /^[a-z]{2}$/;

/** A name before one of these words is a street's. */
const streetWords = new Set(
  'road rd street avenue ave lane ln drive highway hwy blvd 路 街 巷'.split(' '),
);

export interface FoundPlace extends Place {
  /** True when the query also names the place's region or country, in full or in capitals. */
  isAreaMatched: boolean;
}

/** The query's words from `start` up to, but not including, `end`. */
interface Span {
  start: number;
  end: number;
}

interface Match extends Span {
  line: string;
  /** False when the span is only a part of the line's key. */
  isExact: boolean;
}

interface AreaMatch extends Match {
  /** True for a code or a half-typed name, which may be an ordinary word of a sentence. */
  isAmbiguous: boolean;
}

/** Each span of `words` that a line of `section` starts with, and the prefix of its lines. */
function findSpans(indexText: string, section: string, words: readonly string[]) {
  const spans: (Span & { prefix: string })[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const prefix = section + words.slice(start, end).join(' ');
      if (findLines(indexText, prefix, 1).length === 0) break;
      spans.push({ start, end, prefix });
    }
  }
  return spans;
}

/** The last word may be half typed. Any other must be a whole word of the key. */
function findMatches(
  indexText: string,
  { start, end, prefix }: Span & { prefix: string },
  { wordCount, maxCount }: { wordCount: number; maxCount: number },
): Match[] {
  const exactPrefix = `${prefix}\t`;
  const isLast = end === wordCount;
  const lines = findLines(indexText, isLast ? prefix : exactPrefix, maxCount);
  // 台北市南京東路 is in no particular district, although 台北市南 starts 台北市南港區.
  const isInsideTownship = /[縣市] ./.test(prefix);
  if (!isLast && prefix.length > minLeadingKeyLength && !isInsideTownship) {
    lines.push(...findLines(indexText, `${prefix} `, maxCount));
  }
  return lines.map((line) => ({ start, end, line, isExact: line.startsWith(exactPrefix) }));
}

/** The towns whose name has `words`, up to index `end`, after its first word. */
function findInnerMatches(indexText: string, words: readonly string[], end: number): Match[] {
  const key = words.slice(0, end).join(' ');
  if (!innerKeyPattern.test(key)) return [];
  const lines = findTownLinesContaining(indexText, ` ${key}`, maxNarrowedLineCount);
  return lines.map((line) => ({ start: 0, end, line, isExact: false }));
}

/** Where the query names each region or country, by area code, best first. */
function findAreaMatches(indexText: string, words: readonly string[]): Map<string, AreaMatch[]> {
  const matchesByCode = new Map<string, AreaMatch[]>();
  if (words.length < 2) return matchesByCode;
  for (const span of findSpans(indexText, sections.areaAliases, words)) {
    const limits = { wordCount: words.length, maxCount: maxNarrowedLineCount };
    for (const match of findMatches(indexText, span, limits)) {
      // The first word of "North Carolina" in the middle of an address names no area.
      if (!match.isExact && match.end < words.length) continue;
      const areaCode = match.line.slice(match.line.indexOf('\t') + 1);
      const isAmbiguous = !match.isExact || areaCodePattern.test(span.prefix.slice(1));
      matchesByCode.set(
        areaCode,
        [...(matchesByCode.get(areaCode) ?? []), { ...match, isAmbiguous }].sort(compareMatches),
      );
    }
  }
  return matchesByCode;
}

function isDisjoint(first: Span, second: Span): boolean {
  return first.end <= second.start || second.end <= first.start;
}

function isAdjacent(first: Span, second: Span): boolean {
  return first.end === second.start || second.end === first.start;
}

function getWordCount({ start, end }: Span): number {
  return end - start;
}

/** A match of more words precedes one of fewer, and a whole name precedes the start of one. */
function compareMatches(first: Match, second: Match): number {
  return (
    getWordCount(second) - getWordCount(first) || Number(second.isExact) - Number(first.isExact)
  );
}

/** Where the query names the region and the country of `townMatch`, each in words of its own. */
function getTownAreaMatches(townMatch: Match, areaMatchesByCode: Map<string, AreaMatch[]>) {
  const [, , areaCode = ''] = townMatch.line.split('\t', 3);
  const areaMatches: AreaMatch[] = [];
  for (const code of [areaCode, getCountryCode(areaCode)]) {
    const areaMatch = areaMatchesByCode.get(code)?.find((match) => {
      const usedSpans = [townMatch, ...areaMatches];
      return (
        usedSpans.every((span) => isDisjoint(span, match)) &&
        (!match.isAmbiguous || usedSpans.some((span) => isAdjacent(span, match)))
      );
    });
    if (areaMatch) areaMatches.push(areaMatch);
  }
  return areaMatches;
}

/** The count of matched words. A whole name with a whole area adds a fraction, to break ties. */
function getScore(townMatch: Match, areaMatches: readonly Match[]): number {
  return areaMatches.reduce(
    (score, areaMatch) =>
      score + getWordCount(areaMatch) + (townMatch.isExact && areaMatch.isExact ? 0.25 : 0),
    getWordCount(townMatch),
  );
}

/**
 * The towns that account for the most words of `query`, which is a name, a name with its region
 * or country, or an address. Whole names come first, then the better known towns.
 */
export function searchGazetteer(
  indexText: string,
  query: string,
  language: Language = 'en',
): FoundPlace[] {
  const words = getSearchWords(query).slice(0, maxWordCount);
  const capitalWords = (query.match(/\b[A-Z]{2}\b/g) ?? []).map((word) => word.toLowerCase());
  const areaMatchesByCode = findAreaMatches(indexText, words);
  const areaSpans = [...areaMatchesByCode.values()].flat();

  const leadingMatches = sections.towns
    .flatMap((section) => findSpans(indexText, section, words))
    .filter(({ end }) => !streetWords.has(words[end] ?? ''))
    .flatMap((span) => {
      const isNarrowed = areaSpans.some((areaSpan) => isDisjoint(areaSpan, span));
      const maxCount = isNarrowed ? maxNarrowedLineCount : 2 * maxPlaceCount;
      return findMatches(indexText, span, { wordCount: words.length, maxCount });
    });
  const trailingArea = areaSpans.find(({ start, end }) => start > 0 && end === words.length);
  const innerMatches = findInnerMatches(indexText, words, trailingArea?.start ?? words.length);

  const candidates = [...leadingMatches, ...innerMatches]
    .map((match) => {
      const areaMatches = getTownAreaMatches(match, areaMatchesByCode);
      return { match, areaMatches, score: getScore(match, areaMatches) };
    })
    // One character of a longer query names no town: 日月潭 is not in 潭子區.
    .filter(({ match, score }) => score > 1 || words.length === 1 || !hasChinese(match.line));

  const bestScore = candidates.reduce((best, { score }) => Math.max(best, score), 0);
  const towns = candidates
    .filter(({ score }) => score === bestScore)
    .sort((first, second) => compareMatches(first.match, second.match))
    .slice(0, 3 * maxPlaceCount)
    .map(({ match, areaMatches }) => ({
      ...parseTownLine(match.line),
      isAreaMatched: areaMatches.some(
        ({ isAmbiguous, start }) => !isAmbiguous || capitalWords.includes(words[start] ?? ''),
      ),
    }));

  // A town has one line for each of its names.
  return towns
    .filter(
      (town, index) =>
        index === towns.findIndex(({ lat, lon }) => lat === town.lat && lon === town.lon),
    )
    .slice(0, maxPlaceCount)
    .map((town) => ({
      ...createPlace(indexText, town, language),
      isAreaMatched: town.isAreaMatched,
    }));
}
