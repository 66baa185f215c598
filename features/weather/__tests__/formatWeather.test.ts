import { createFormatter } from '~/lib/formatter';
import { buildPlan } from '~/test/builders';

import { formatRain, formatWind, formatWindSource } from '../util/formatWeather';

const formatter = createFormatter({ language: 'en' });
const wind = { source: 'hour', fromDeg: 45, speedMs: 5, time: '2027-06-21T07:00:00Z' };

it.each([
  ['en', 'From NE, 5 m/s'],
  ['zh-TW', '東北風 5 m/s'],
])('formats a wind in %s', (language, expectedText) => {
  expect(formatWind(wind, createFormatter({ language }))).toBe(expectedText);
});

it.each([
  ['on the only day of a stay', {}, '15:00'],
  ['on another day', { tripDate: '2027-07-03' }, 'Mon 21 Jun 15:00'],
  ['in a stay of several days', { nightCount: 2 }, 'Mon 21 Jun 15:00'],
  ['at a site abroad', { lat: 37.7, lon: -119.6 }, '15:00 phone time (00:00 at camp)'],
  [
    'whose date differs between the clocks',
    { lat: 21.3, lon: -157.8 },
    '15:00 phone time (Sun 20 Jun 21:00 at camp)',
  ],
])('names an hour %s', (_description, planOverrides, expectedTime) => {
  const text = formatWindSource(wind, buildPlan(planOverrides), formatter);

  expect(text).toBe(`Forecast for ${expectedTime}`);
});

it('rounds rain to a tenth of a millimetre', () => {
  expect(formatRain(4.24)).toBe('4.2 mm');
});
