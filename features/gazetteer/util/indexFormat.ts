import type { Coordinates } from '~/lib/coordinates';
import type { Language } from '~/lib/i18n/language';

import { hasChinese } from './searchKey';

/**
 * Each line of the index starts with the character of its section and a key, then has
 * tab-separated columns. Lines are sorted by section and key, so the text is searched in place
 * and never parsed as a whole. An area code is a country ("US") or a region of one ("US.CO").
 */
export const sections = {
  /** Best known first. Key: a name's search key. Columns: name, area code, lat, lon. */
  towns: ['1', '2', '3'],
  /** Key: the search key of an area's name or abbreviation. Column: area code. */
  areaAliases: 'a',
  /** Key: area code. Columns: English name, Chinese name or nothing. */
  areaNames: 'n',
} as const;

export interface Town extends Coordinates {
  name: string;
  areaCode: string;
}

export interface Place extends Coordinates {
  name: string;
  /** Empty when the source gives none. */
  region: string;
  country: string;
}

/** The name that an empty name column stands for. */
export function capitalizeKey(key: string): string {
  return key.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

export function getCountryCode(areaCode: string): string {
  return areaCode.slice(0, 2);
}

/** The offset of the line that contains `offset`. */
export function getLineStart(indexText: string, offset: number): number {
  return offset === 0 ? 0 : indexText.lastIndexOf('\n', offset - 1) + 1;
}

export function readLine(indexText: string, lineStart: number): string {
  return indexText.slice(lineStart, indexText.indexOf('\n', lineStart));
}

/** The first `maxCount` lines that start with `prefix`, by binary search. */
export function findLines(indexText: string, prefix: string, maxCount: number): string[] {
  let low = 0;
  let high = indexText.length;
  while (low < high) {
    const lineStart = getLineStart(indexText, (low + high) >>> 1);
    const line = readLine(indexText, lineStart);
    if (line < prefix) low = lineStart + line.length + 1;
    else high = lineStart;
  }

  const lines: string[] = [];
  while (lines.length < maxCount && indexText.startsWith(prefix, low)) {
    const line = readLine(indexText, low);
    lines.push(line);
    low += line.length + 1;
  }
  return lines;
}

/** The first `maxCount` town lines whose key contains `text`. Scans the whole index once. */
export function findTownLinesContaining(
  indexText: string,
  text: string,
  maxCount: number,
): string[] {
  const lines: string[] = [];
  let offset = indexText.indexOf(text);
  while (offset !== -1 && lines.length < maxCount) {
    const lineStart = getLineStart(indexText, offset);
    const line = readLine(indexText, lineStart);
    // The town sections precede the area sections.
    if (line >= sections.areaAliases) break;
    if (offset - lineStart < line.indexOf('\t')) lines.push(line);
    offset = indexText.indexOf(text, lineStart + line.length);
  }
  return lines;
}

export function parseTownLine(line: string): Town {
  const [sectionAndKey = '', name, areaCode = '', lat, lon] = line.split('\t');
  return {
    name: name || capitalizeKey(sectionAndKey.slice(1)),
    areaCode,
    lat: Number(lat),
    lon: Number(lon),
  };
}

function getAreaName(indexText: string, areaCode: string, language: Language): string {
  const [line = ''] = findLines(indexText, `${sections.areaNames}${areaCode}\t`, 1);
  const [, englishName = '', chineseName] = line.split('\t');
  return (language === 'zh-TW' && chineseName) || englishName;
}

/** A Chinese name gets its region and country in Chinese, whatever `language` is. */
export function createPlace(indexText: string, town: Town, language: Language): Place {
  const { name, areaCode, lat, lon } = town;
  const areaLanguage = hasChinese(name) ? 'zh-TW' : language;
  const countryCode = getCountryCode(areaCode);
  return {
    name,
    lat,
    lon,
    region: areaCode === countryCode ? '' : getAreaName(indexText, areaCode, areaLanguage),
    country: getAreaName(indexText, countryCode, areaLanguage),
  };
}

/** The name with its region, such as "Estes Park, Colorado" or "新竹縣尖石鄉". */
export function formatPlaceName({ name, region, country }: Place): string {
  if (hasChinese(name)) return `${region}${name}`;
  return `${name}, ${region === '' || region === name ? country : region}`;
}
