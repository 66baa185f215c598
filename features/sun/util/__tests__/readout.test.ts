import { translators } from '~/lib/i18n/translator';

import { formatReadout, getReadout } from '../readout';

const parseTime = (time) => new Date(`2027-06-21T${time}+08:00`);
const sunIntervals = [{ start: parseTime('07:10'), end: parseTime('13:30') }];

it.each([
  ['06:00', 'in shade until 07:10'],
  ['07:10', 'in sun from 07:10'],
  ['13:30', 'in shade from 13:30'],
])('at %s reads "%s"', (time, expected) => {
  expect(formatReadout(getReadout(sunIntervals, parseTime(time)), translators.en)).toBe(expected);
});

it('reads "in shade all day" without a sunny interval', () => {
  expect(formatReadout(getReadout([], parseTime('12:00')), translators.en)).toBe(
    'in shade all day',
  );
});
