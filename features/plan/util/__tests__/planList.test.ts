import { buildPlanRecord } from '~/test/builders';

import { groupPlans } from '../planList';

const today = '2027-06-19';

function getGroupDates(plans, group) {
  return groupPlans(plans.map(buildPlanRecord), today)[group].map(({ plan }) => plan.tripDate);
}

it('orders upcoming trips soonest first', () => {
  const plans = [{ tripDate: '2027-09-15' }, { tripDate: today }];

  expect(getGroupDates(plans, 'upcoming')).toEqual([today, '2027-09-15']);
});

it('orders past trips latest first', () => {
  const plans = [{ tripDate: '2026-01-01' }, { tripDate: '2027-06-18' }];

  expect(getGroupDates(plans, 'past')).toEqual(['2027-06-18', '2026-01-01']);
});

it('counts a stay as upcoming on its departure date', () => {
  expect(getGroupDates([{ tripDate: '2027-06-17', nightCount: 2 }], 'upcoming')).toEqual([
    '2027-06-17',
  ]);
});

it('puts an archived plan in no other group', () => {
  const record = buildPlanRecord({ status: 'archived' });

  expect(groupPlans([record], today)).toEqual({ upcoming: [], past: [], archived: [record] });
});
