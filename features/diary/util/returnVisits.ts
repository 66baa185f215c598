import type { Plan } from '~/features/plan/model/plan';
import { getCoordinates, getGroundDistanceM } from '~/lib/coordinates';
import { normalizeForSearch } from '~/lib/text';

import type { DiaryEntry } from '../model/diaryEntry';
import { compareEntries, hasReview, isUpcomingVisit } from './diaryEntries';

const sameSiteRadiusM = 200;

/** `id` is undefined for a plan that is not saved yet. */
export type Trip = Pick<Plan, 'siteName' | 'lat' | 'lon' | 'isLocationApproximate' | 'tripDate'> & {
  id?: string;
};

/** Ignores case, character width and spacing. */
function normalizeSiteName(siteName: string): string {
  return normalizeForSearch(siteName).replace(/\s/g, '');
}

export function hasSameSiteName(first: Trip, second: Trip): boolean {
  const siteName = normalizeSiteName(first.siteName);
  return siteName !== '' && siteName === normalizeSiteName(second.siteName);
}

function isNearby(first: Trip, second: Trip): boolean {
  // Every campsite chosen by one town has that town's coordinates.
  if (first.isLocationApproximate || second.isLocationApproximate) return false;
  const firstCoordinates = getCoordinates(first);
  const secondCoordinates = getCoordinates(second);
  if (!firstCoordinates || !secondCoordinates) return false;
  return getGroundDistanceM(firstCoordinates, secondCoordinates) <= sameSiteRadiusM;
}

/** The entries with a rating or notes from other, past trips to the site of `trip`, latest first. */
export function findReturnVisits(
  entries: readonly DiaryEntry[],
  trip: Trip,
  today: string,
): DiaryEntry[] {
  return entries
    .filter((entry) => hasReview(entry) && !isUpcomingVisit(entry, today))
    .filter(({ planSnapshot: { plan } }) => {
      const isSameTrip = plan.id === trip.id && plan.tripDate === trip.tripDate;
      return !isSameTrip && (hasSameSiteName(trip, plan) || isNearby(trip, plan));
    })
    .sort(compareEntries);
}
