import { getGroundDistanceM, type Coordinates } from '~/lib/coordinates';
import type { Language } from '~/lib/i18n/language';

import {
  createPlace,
  getCountryCode,
  getLineStart,
  parseTownLine,
  readLine,
  type Place,
  type Town,
} from './indexFormat';
import { hasChinese } from './searchKey';

const maxDistanceM = 50_000;
/** At least `maxDistanceM` along a meridian. */
const maxLatitudeDifferenceDeg = 0.5;

/** Includes every town near latitude `lat`. `indexOf` finds the whole degrees without parsing. */
function findTownsNearLatitude(indexText: string, lat: number): Town[] {
  const columnPrefixes = new Set(
    [lat - maxLatitudeDifferenceDeg, lat, lat + maxLatitudeDifferenceDeg].map(
      (valueDeg) => `\t${valueDeg.toFixed(2).slice(0, -2)}`,
    ),
  );
  const towns: Town[] = [];
  for (const prefix of columnPrefixes) {
    let offset = indexText.indexOf(prefix);
    while (offset !== -1) {
      towns.push(parseTownLine(readLine(indexText, getLineStart(indexText, offset))));
      offset = indexText.indexOf(prefix, offset + 1);
    }
  }
  return towns;
}

/** Taiwan's townships have a line in each language. Every other town has only one. */
function isInLanguage({ name, areaCode }: Town, language: Language): boolean {
  return getCountryCode(areaCode) !== 'TW' || hasChinese(name) === (language === 'zh-TW');
}

/** The town whose centre is nearest to `position`, or null when none is within 50 km. */
export function findNearestPlace(
  indexText: string,
  position: Coordinates,
  language: Language,
): Place | null {
  let nearestTown: Town | null = null;
  let nearestDistanceM = maxDistanceM;
  for (const town of findTownsNearLatitude(indexText, position.lat)) {
    if (Math.abs(town.lat - position.lat) > maxLatitudeDifferenceDeg) continue;
    const distanceM = getGroundDistanceM(position, town);
    if (distanceM < nearestDistanceM && isInLanguage(town, language)) {
      nearestTown = town;
      nearestDistanceM = distanceM;
    }
  }
  return nearestTown && createPlace(indexText, nearestTown, language);
}
