import { execFileSync } from 'node:child_process';

import fastCheck from 'fast-check';

import { getDaylight, isSolarMidnight } from '../daylight';
import { getGeometricPosition } from '../solarPosition';
// From NREL's Solar Position Algorithm (pvlib 0.16), searched in steps of 10 s.
import referenceDays from './fixtures/daylight.json';

const tromso = { lat: 69.65, lon: 18.96 };
const siteArbitrary = fastCheck.record({
  lat: fastCheck.double({ min: -90, max: 90, noNaN: true }),
  lon: fastCheck.double({ min: -180, max: 180, noNaN: true }),
  tripDate: fastCheck
    .date({ min: new Date('2026-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10)),
});

it('agrees with the reference on normal days, polar days and polar nights', () => {
  const kinds = referenceDays.map((day) => getDaylight(day.tripDate, day).kind);

  expect(kinds).toEqual(referenceDays.map((day) => day.kind));
});

it('is within 60 s of the reference sunrises and sunsets', () => {
  const errorsMs = referenceDays
    .filter((day) => day.kind === 'normal')
    .flatMap((day) => {
      const { sunrise, sunset } = getDaylight(day.tripDate, day);
      return [sunrise - new Date(day.sunrise), sunset - new Date(day.sunset)].map(Math.abs);
    });

  expect(Math.max(...errorsMs)).toBeLessThan(60_000);
});

// A Jest worker cannot change its time zone, so each zone gets a process.
it.each(['America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'gives the same instants on a device in %s',
  (timeZone) => {
    const script = `
      const { getDaylight } = require('./features/sun/util/daylight.ts');
      console.log(JSON.stringify(getDaylight('2027-03-14', { lat: 24, lon: 121 })));`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(output.trim()).toBe(JSON.stringify(getDaylight('2027-03-14', { lat: 24, lon: 121 })));
  },
);

it.each([
  ['Kiritimati', 1.87, -157.4, 'Pacific/Kiritimati'],
  ['Samoa', -13.83, -171.76, 'Pacific/Apia'],
  ['Chatham', -43.95, -176.56, 'Pacific/Chatham'],
  ['American Samoa', -14.28, -170.7, 'Pacific/Pago_Pago'],
  ['Fiji', -17.8, 178, 'Pacific/Fiji'],
  ['Attu', 52.9, 173.1, 'America/Adak'],
])('has its noon on the trip date by the calendar of %s', (_name, lat, lon, timeZone) => {
  const { solarNoon } = getDaylight('2027-06-21', { lat, lon });

  expect(solarNoon.toLocaleDateString('en-CA', { timeZone })).toBe('2027-06-21');
});

it('ends at solar midnight on the day when the midnight sun begins', () => {
  const days = Array.from({ length: 15 }, (_, index) =>
    getDaylight(`2027-05-${10 + index}`, tromso),
  );

  const lastNormalDay = days.filter((day) => day.kind === 'normal').at(-1);

  expect(isSolarMidnight(lastNormalDay.sunrise, lastNormalDay)).toBe(false);
  expect(isSolarMidnight(lastNormalDay.sunset, lastNormalDay)).toBe(true);
});

it('starts at solar midnight on the day when the midnight sun ends', () => {
  const days = Array.from({ length: 15 }, (_, index) =>
    getDaylight(`2027-07-${15 + index}`, tromso),
  );

  const firstNormalDay = days.find((day) => day.kind === 'normal');

  expect(isSolarMidnight(firstNormalDay.sunrise, firstNormalDay)).toBe(true);
  expect(isSolarMidnight(firstNormalDay.sunset, firstNormalDay)).toBe(false);
});

it('goes from polar night to polar day through one sunrise at the pole', () => {
  const kinds = [17, 18, 19].map((day) => getDaylight(`2027-03-${day}`, { lat: 90, lon: 0 }).kind);

  expect(kinds).toEqual(['polarNight', 'normal', 'polarDay']);
});

it('puts every sunrise and sunset at −0.833° or at solar midnight', () => {
  fastCheck.assert(
    fastCheck.property(siteArbitrary, (site) => {
      const daylight = getDaylight(site.tripDate, site);

      const events = [daylight.start, daylight.end].filter(
        (time) => !isSolarMidnight(time, daylight),
      );

      for (const time of events) {
        expect(getGeometricPosition(time.getTime(), site).elevationDeg).toBeCloseTo(-0.833, 2);
      }
    }),
  );
});
