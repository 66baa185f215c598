import { createFormatter } from '~/lib/formatter';
import { buildPlan } from '~/test/builders';

import { getDaylight } from '../daylight';
import { getPlanSun, getSliderSteps, toSunOffsetMinutes, toSunTime } from '../planSun';

const { formatTime } = createFormatter({ language: 'en' });
const midsummer = getDaylight('2027-06-21', { lat: 24, lon: 121 });

it('has no sun without coordinates', () => {
  expect(getPlanSun(buildPlan({ lat: null, lon: null }))).toBeNull();
});

it('defaults to mid-afternoon', () => {
  expect(formatTime(getPlanSun(buildPlan()).time)).toBe('15:00');
});

it('clamps a summer evening to the last step of a winter day', () => {
  const { time } = getPlanSun(buildPlan({ tripDate: '2027-12-22', sunOffsetMinutes: 400 }));

  expect(formatTime(time)).toBe('17:00');
});

it('steps through the clock quarter-hours between sunrise and sunset', () => {
  const times = getSliderSteps(midsummer).map(formatTime);

  expect([times[0], times[1], times.at(-1)]).toEqual(['05:15', '05:30', '18:45']);
});

it.each(['2027-06-21', '2027-12-22'])('steps through 24 hours in the Arctic on %s', (tripDate) => {
  expect(getSliderSteps(getDaylight(tripDate, { lat: 78.22, lon: 15.65 }))).toHaveLength(96);
});

it('has one step on a day that holds no quarter-hour', () => {
  const day = {
    start: new Date('2027-11-27T11:31+08:00'),
    end: new Date('2027-11-27T11:40+08:00'),
  };

  expect(getSliderSteps(day).map(formatTime)).toEqual(['11:30']);
});

it('restores every step from its stored offset', () => {
  const steps = getSliderSteps(midsummer);

  const restoredSteps = steps.map((step) =>
    toSunTime(toSunOffsetMinutes(step, midsummer), midsummer),
  );

  expect(restoredSteps).toEqual(steps);
});

it('limits the sun time to the range that a plan can store', () => {
  expect(toSunOffsetMinutes(new Date('2027-06-19T00:00Z'), midsummer)).toBe(-720);
});
