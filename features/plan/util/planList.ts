import { compareCodeUnits } from '~/lib/text';

import { planStatuses, type Plan, type PlanRecord } from '../model/plan';

export const planFilters = ['active', ...planStatuses] as const;
export type PlanFilter = (typeof planFilters)[number];

function matchesFilter({ status }: Plan, filter: PlanFilter): boolean {
  return filter === 'active' ? status !== 'archived' : status === filter;
}

/** Upcoming trips, soonest first, then past trips, latest first. `today` is YYYY-MM-DD. */
export function selectPlans(
  records: readonly PlanRecord[],
  filter: PlanFilter,
  today: string,
): PlanRecord[] {
  const sortedRecords = records
    .filter(({ plan }) => matchesFilter(plan, filter))
    .sort(
      ({ plan: first }, { plan: second }) =>
        compareCodeUnits(first.tripDate, second.tripDate) ||
        compareCodeUnits(first.createdAt, second.createdAt) ||
        compareCodeUnits(first.id, second.id),
    );
  return [
    ...sortedRecords.filter(({ plan }) => plan.tripDate >= today),
    ...sortedRecords.filter(({ plan }) => plan.tripDate < today).reverse(),
  ];
}

export function isUpcomingTrip(plan: Plan, today: string): boolean {
  return plan.status !== 'archived' && plan.tripDate >= today;
}
