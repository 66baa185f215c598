import { format } from 'date-fns/format';

import type { Plan, PlanSnapshot, PlanWithItems } from '~/features/plan/model/plan';
import { applyPlanChanges } from '~/features/plan/util/planEdits';
import { parseCalendarDate } from '~/lib/calendarDate';
import { formatDate } from '~/lib/format';
import type { Formatter } from '~/lib/formatter';
import { getDepartureDate } from '~/lib/stay';
import { compareCodeUnits, matchesSearch } from '~/lib/text';

import type { DiaryEntry } from '../model/diaryEntry';

/** An entry for a visit on the plan's date, with no notes yet. */
export function createEntry({ plan, items, tracing }: PlanSnapshot, id: string): DiaryEntry {
  return {
    id,
    planSnapshot: { plan, items, ...(tracing && { tracing }) },
    visitDate: plan.tripDate,
    notes: '',
    photoUris: [],
    sourceImported: false,
  };
}

/** The user's own entry for the trip that `plan` describes now. */
export function findTripEntry(entries: readonly DiaryEntry[], plan: Plan): DiaryEntry | undefined {
  return entries.find(
    ({ planSnapshot, visitDate, sourceImported }) =>
      !sourceImported &&
      planSnapshot.plan.id === plan.id &&
      [planSnapshot.plan.tripDate, visitDate].includes(plan.tripDate),
  );
}

/** The snapshot with its stay starting on `visitDate`, which the user can change. */
export function getVisitedPlan({ planSnapshot, visitDate }: DiaryEntry): PlanWithItems {
  return { ...planSnapshot, plan: applyPlanChanges(planSnapshot.plan, { tripDate: visitDate }) };
}

/** `today` is YYYY-MM-DD. */
export function isUpcomingVisit({ visitDate }: DiaryEntry, today: string): boolean {
  return visitDate > today;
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

/** The stay as its card shows it, and its months in the other forms that people type. */
function getDateTexts({ plan }: PlanWithItems, { formatStay, language }: Formatter): string[] {
  const monthTexts = [plan.tripDate, getDepartureDate(plan)].flatMap((date) => [
    formatDate(date, language, 'month'),
    format(parseCalendarDate(date), 'MMMM'),
  ]);
  return [formatStay(plan), plan.tripDate, ...monthTexts];
}

export function searchEntries(
  entries: readonly DiaryEntry[],
  query: string,
  formatter: Formatter,
): DiaryEntry[] {
  function isMatch(entry: DiaryEntry) {
    const { name, siteName, placeName = '' } = entry.planSnapshot.plan;
    const dateTexts = getDateTexts(getVisitedPlan(entry), formatter);
    return matchesSearch(query, [name, siteName, placeName, entry.notes, ...dateTexts]);
  }
  return entries.filter((entry) => query === '' || isMatch(entry)).sort(compareEntries);
}

export function hasReview({ rating, notes }: DiaryEntry): boolean {
  return rating !== undefined || notes !== '';
}
