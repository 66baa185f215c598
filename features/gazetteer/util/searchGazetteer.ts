import type { Language } from '~/lib/i18n/language';

import {
  createPlace,
  findLines,
  getCountryCode,
  parseTownLine,
  sections,
  type Place,
} from './indexFormat';
import { getSearchWords } from './searchKey';

const maxPlaceCount = 6;

/** More than a message with a full Chinese address has. */
const maxWordCount = 80;
/** The lines read for one name when an area narrows it. More than any name has namesakes. */
const maxNarrowedLineCount = 250;
/** A shorter key matches the start of a longer name only at the end of the query. */
const minLeadingKeyLength = 3;

/** A name before one of these words is a street's. */
const streetWords = new Set(
  'road rd street avenue ave lane ln drive highway hwy blvd 路 街 巷'.split(' '),
);

export interface FoundPlace extends Place {
  /** True when the query also names the place's region or country. */
  isAreaMatched: boolean;
}

/** The query's words from `start` up to, but not including, `end`. */
interface Span {
  start: number;
  end: number;
}

interface Match extends Span {
  line: string;
  /** False when the span is only the start of the line's key. */
  isExact: boolean;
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
  if (!isLast && prefix.length > minLeadingKeyLength) {
    lines.push(...findLines(indexText, `${prefix} `, maxCount));
  }
  return lines.map((line) => ({ start, end, line, isExact: line.startsWith(exactPrefix) }));
}

/** Where the query names each region or country, by area code, best first. */
function findAreaMatches(indexText: string, words: readonly string[]): Map<string, Match[]> {
  const matchesByCode = new Map<string, Match[]>();
  if (words.length < 2) return matchesByCode;
  for (const span of findSpans(indexText, sections.areaAliases, words)) {
    const limits = { wordCount: words.length, maxCount: maxNarrowedLineCount };
    for (const match of findMatches(indexText, span, limits)) {
      // The first word of "North Carolina" in the middle of an address names no area.
      if (!match.isExact && match.end < words.length) continue;
      const areaCode = match.line.slice(match.line.indexOf('\t') + 1);
      matchesByCode.set(
        areaCode,
        [...(matchesByCode.get(areaCode) ?? []), match].sort(compareMatches),
      );
    }
  }
  return matchesByCode;
}

function isDisjoint(first: Span, second: Span): boolean {
  return first.end <= second.start || second.end <= first.start;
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

/** The count of matched words. A whole name with a whole area adds a fraction, to break ties. */
function getScore(townMatch: Match, areaMatchesByCode: Map<string, Match[]>): number {
  const [, , areaCode = ''] = townMatch.line.split('\t', 3);
  const usedSpans: Span[] = [townMatch];
  let score = getWordCount(townMatch);
  for (const code of [areaCode, getCountryCode(areaCode)]) {
    const areaMatch = areaMatchesByCode
      .get(code)
      ?.find((match) => usedSpans.every((span) => isDisjoint(span, match)));
    if (!areaMatch) continue;
    usedSpans.push(areaMatch);
    score += getWordCount(areaMatch) + (townMatch.isExact && areaMatch.isExact ? 0.25 : 0);
  }
  return score;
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
  const areaMatchesByCode = findAreaMatches(indexText, words);
  const areaSpans = [...areaMatchesByCode.values()].flat();

  const candidates = sections.towns
    .flatMap((section) => findSpans(indexText, section, words))
    .filter(({ end }) => !streetWords.has(words[end] ?? ''))
    .flatMap((span) => {
      const isNarrowed = areaSpans.some((areaSpan) => isDisjoint(areaSpan, span));
      const maxCount = isNarrowed ? maxNarrowedLineCount : 2 * maxPlaceCount;
      return findMatches(indexText, span, { wordCount: words.length, maxCount });
    })
    .map((match) => ({ match, score: getScore(match, areaMatchesByCode) }));

  const bestScore = candidates.reduce((best, { score }) => Math.max(best, score), 0);
  const towns = candidates
    .filter(({ score }) => score === bestScore)
    .map(({ match }) => match)
    .sort(compareMatches)
    .slice(0, 3 * maxPlaceCount)
    .map((match) => ({
      ...parseTownLine(match.line),
      isAreaMatched: bestScore > getWordCount(match),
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
