import { getSearchKey, getSearchWords } from '~/features/gazetteer/util/searchKey';

import type { Plan } from '../model/plan';
import type { LocationResult } from './locationSearch';

const maxEarlierSiteCount = 3;

export interface EarlierSite extends LocationResult {
  searchKey: string;
}

/** One result for each site of `plans` that has a location, in the order of `plans`. */
export function getEarlierSites(plans: readonly Plan[]): EarlierSite[] {
  const sitesByKey = new Map<string, EarlierSite>();
  for (const plan of plans) {
    const { siteName, lat, lon, placeName, isLocationApproximate } = plan;
    const key = [lat, lon, siteName].join();
    if (lat === null || lon === null || sitesByKey.has(key)) continue;
    const name = siteName || plan.name;
    sitesByKey.set(key, {
      source: 'earlierSite',
      name,
      description: placeName ?? `${lat}, ${lon}`,
      chosenText: name,
      location: { lat, lon, placeName, isLocationApproximate },
      siteName,
      searchKey: getSearchKey([siteName, plan.name, placeName].join(' ')),
    });
  }
  return [...sitesByKey.values()];
}

/** The first sites that have a word starting with each word of `text`. */
export function searchEarlierSites(sites: readonly EarlierSite[], text: string): EarlierSite[] {
  const words = getSearchWords(text);
  if (words.length === 0 && text !== '') return [];
  return sites
    .filter(({ searchKey }) => words.every((word) => ` ${searchKey}`.includes(` ${word}`)))
    .slice(0, maxEarlierSiteCount);
}
