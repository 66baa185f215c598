import { createFormatter } from '~/lib/formatter';

import { getDaylight } from '../daylight';
import { formatReadout, getReadout } from '../readout';

const taiwan = { lat: 24, lon: 121 };
const tromso = { lat: 69.65, lon: 18.96 };
const parseTime = (time) => new Date(`2027-06-21T${time}+08:00`);
const sunIntervals = [{ start: parseTime('07:10'), end: parseTime('13:30') }];

function getReadoutText(intervals, time, coordinates = taiwan) {
  const readout = getReadout(intervals, parseTime(time), getDaylight('2027-06-21', coordinates));
  return formatReadout(readout, coordinates, createFormatter({ language: 'en' }));
}

it.each([
  ['06:00', 'in shade until 07:10'],
  ['07:10', 'in sun from 07:10'],
  ['13:30', 'in shade from 13:30'],
])('at %s reads "%s"', (time, expected) => {
  expect(getReadoutText(sunIntervals, time)).toBe(expected);
});

it('does not read a later sunny interval as the first sun of the day', () => {
  const dawn = { start: parseTime('05:15'), end: parseTime('06:10') };

  expect(getReadoutText([dawn, ...sunIntervals], '12:00')).toBe('back in sun from 07:10');
});

it('reads "in shade all day" without a sunny interval', () => {
  expect(getReadoutText([], '12:00')).toBe('in shade all day');
});

it('adds the campsite’s clock where it differs', () => {
  expect(getReadoutText(sunIntervals, '12:00', { lat: 35.4, lon: 138.6 })).toBe(
    'in sun from 07:10 (08:10 at camp)',
  );
});

it('gives the end of sunshine that has lasted since solar midnight', () => {
  const intervals = [{ start: parseTime('06:50'), end: parseTime('13:30') }];

  expect(getReadoutText(intervals, '12:00', tromso)).toBe('in sun until 13:30 (07:30 at camp)');
});
