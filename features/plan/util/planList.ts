import { getDepartureDate } from '~/lib/stay';
import { compareCodeUnits } from '~/lib/text';

import type { Plan, PlanRecord } from '../model/plan';

export type PlanGroup = 'upcoming' | 'past' | 'archived';

/** A stay is upcoming through its departure date. `today` is YYYY-MM-DD. */
function getPlanGroup(plan: Plan, today: string): PlanGroup {
  if (plan.status === 'archived') return 'archived';
  return getDepartureDate(plan) >= today ? 'upcoming' : 'past';
}

/** Upcoming trips are soonest first, and the other groups latest first. */
export function groupPlans(
  records: readonly PlanRecord[],
  today: string,
): Record<PlanGroup, PlanRecord[]> {
  const sortedRecords = [...records].sort(
    ({ plan: first }, { plan: second }) =>
      compareCodeUnits(first.tripDate, second.tripDate) ||
      compareCodeUnits(first.createdAt, second.createdAt) ||
      compareCodeUnits(first.id, second.id),
  );
  const selectGroup = (group: PlanGroup) =>
    sortedRecords.filter(({ plan }) => getPlanGroup(plan, today) === group);
  return {
    upcoming: selectGroup('upcoming'),
    past: selectGroup('past').reverse(),
    archived: selectGroup('archived').reverse(),
  };
}
