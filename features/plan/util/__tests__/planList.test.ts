import { buildPlanRecord } from '~/test/builders';

import { selectPlans } from '../planList';

const today = '2027-06-19';

it('orders upcoming trips soonest first, then past trips latest first', () => {
  const dates = ['2026-01-01', '2027-09-15', '2027-06-18', today];
  const records = dates.map((tripDate) => buildPlanRecord({ tripDate }));

  const sortedDates = selectPlans(records, 'active', today).map(({ plan }) => plan.tripDate);

  expect(sortedDates).toEqual([today, '2027-09-15', '2027-06-18', '2026-01-01']);
});

it.each([
  ['active', ['draft', 'ready']],
  ['draft', ['draft']],
  ['ready', ['ready']],
  ['archived', ['archived']],
])('selects for the %s filter the statuses %j', (filter, expectedStatuses) => {
  const records = ['draft', 'ready', 'archived'].map((status) => buildPlanRecord({ status }));

  const statuses = selectPlans(records, filter, today).map(({ plan }) => plan.status);

  expect(statuses).toEqual(expectedStatuses);
});
