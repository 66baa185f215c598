import { formatPlaceName, type Place } from '~/features/gazetteer/util/indexFormat';
import { searchGazetteer } from '~/features/gazetteer/util/searchGazetteer';
import { getSearchKey, hasChinese } from '~/features/gazetteer/util/searchKey';
import type { Language } from '~/lib/i18n/language';
import { truncateText } from '~/lib/text';

import { maxPlaceNameLength } from '../model/plan';
import { getLinkQuery } from './coordinates/parseMapLink';
import { findShortPlusCode, resolveShortPlusCode } from './coordinates/plusCode';
import { parseCoordinates, splitLinks } from './parseCoordinates';
import type { PlanLocation } from './planForm';

/** Location text that holds no coordinates, divided into its parts. */
export interface LocationQuery {
  /** A name or an address. Empty for a bare link or a bare Plus Code. */
  placeText: string;
  shortPlusCode: string | null;
  /** A web page that may show the place. */
  url: string | null;
}

export interface LocationResult {
  source: 'earlierSite' | 'town' | 'plusCode';
  name: string;
  description: string;
  /** What the field shows once the result is chosen. */
  chosenText: string;
  location: PlanLocation;
  /** Set for an earlier site. */
  siteName?: string;
}

function getWebUrl(link: string): string | null {
  // A Chinese sentence continues after a link without a space.
  const url = link.replace(/(?:[,!?;]?。|[,!?;][\u4E00-\u9FFF]).*|[.,)]+$/, '');
  if (/^https?:\/\//i.test(url)) return url;
  return /^[a-z]+:/i.test(url) ? null : `https://${url}`;
}

/** Null for blank text and for coordinates, valid or not. */
export function parseLocationQuery(text: string): LocationQuery | null {
  const result = parseCoordinates(text);
  if (result.ok || result.reason === 'empty' || result.reason === 'tooLong') return null;

  const { links, plainText } = splitLinks(text);
  // "100 E 5th St, Austin" fails as an incomplete pair, but has words and no fraction or unit.
  const isAddress = /[a-z]{4}|[\u4E00-\u9FFF]/i.test(text) && !/\d(?:\.\d|[°度])/.test(text);
  // A Taiwanese message names a county or city, and its "18度" is a temperature.
  const isTaiwaneseAddress = result.reason === 'incomplete' && /[縣市]/.test(text);
  const hasNoCoordinates = ['unrecognized', 'shortPlusCode', 'shortLink', 'linkWithoutCoordinates'];
  if (!hasNoCoordinates.includes(result.reason) && !isAddress && !isTaiwaneseAddress) return null;

  const searchText = [plainText, ...links.map(getLinkQuery)].join(' ');
  const shortPlusCode = findShortPlusCode(searchText);
  return {
    placeText: searchText.replace(shortPlusCode ?? '', '').trim(),
    shortPlusCode,
    url: links.map(getWebUrl).find((url) => url !== null) ?? null,
  };
}

/** The centre of `place`, as a plan stores it. */
function getPlaceLocation(place: Place) {
  const placeName = truncateText(formatPlaceName(place), maxPlaceNameLength);
  return { lat: place.lat, lon: place.lon, placeName, isLocationApproximate: true };
}

function createTownResult(place: Place, shortPlusCode: string | null): LocationResult | null {
  const { name } = place;
  const description = [place.region, place.country].filter(Boolean).join(' · ');
  if (shortPlusCode === null) {
    const location = getPlaceLocation(place);
    return { source: 'town', name, description, chosenText: location.placeName, location };
  }
  const location = resolveShortPlusCode(shortPlusCode, place);
  const chosenText = `${shortPlusCode.toUpperCase()} ${formatPlaceName(place)}`;
  return location && { source: 'plusCode', name, description, chosenText, location };
}

/** The towns that `query` names, or the position of its short Plus Code near each. Best first. */
export function searchTowns(
  indexText: string,
  { placeText, shortPlusCode, url }: LocationQuery,
  language: Language,
): LocationResult[] {
  // Most words of a chat message are the name of some town, so only an address counts: a town with
  // its area, or a township's full name (成功鎮, but not 成功).
  const isMessage = url !== null && shortPlusCode === null;
  const isFullTownshipName = (name: string) =>
    hasChinese(name) && getSearchKey(placeText).includes(getSearchKey(name));
  const results = searchGazetteer(indexText, placeText, language)
    .filter(({ name, isAreaMatched }) => !isMessage || isAreaMatched || isFullTownshipName(name))
    .flatMap((place) => createTownResult(place, shortPlusCode) ?? []);
  // Neighbouring towns resolve a Plus Code to one position.
  return results.filter(
    ({ location: { lat, lon } }, index) =>
      index === results.findIndex(({ location }) => location.lat === lat && location.lon === lon),
  );
}
