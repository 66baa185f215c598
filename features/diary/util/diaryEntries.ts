import type { PlanWithItems } from '~/features/plan/model/plan';
import { compareCodeUnits, matchesSearch } from '~/lib/text';

import type { DiaryEntry } from '../model/diaryEntry';

/** An entry for a visit on the plan's date, with no notes yet. */
export function createEntry({ plan, items }: PlanWithItems, id: string): DiaryEntry {
  return {
    id,
    planSnapshot: { plan, items },
    visitDate: plan.tripDate,
    notes: '',
    photoUris: [],
    sourceImported: false,
  };
}

/** The site's name, or the plan's when the site has none. */
export function getEntryTitle({ planSnapshot: { plan } }: DiaryEntry): string {
  return plan.siteName || plan.name;
}

/** Latest visit first. */
export function compareEntries(first: DiaryEntry, second: DiaryEntry): number {
  return (
    compareCodeUnits(second.visitDate, first.visitDate) || compareCodeUnits(first.id, second.id)
  );
}

export function searchEntries(entries: readonly DiaryEntry[], query: string): DiaryEntry[] {
  return entries
    .filter(
      ({ planSnapshot: { plan }, notes, visitDate }) =>
        query === '' || matchesSearch(query, [plan.name, plan.siteName, notes, visitDate]),
    )
    .sort(compareEntries);
}

export function hasReview({ rating, notes }: DiaryEntry): boolean {
  return rating !== undefined || notes !== '';
}
