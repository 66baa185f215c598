import { translators } from '~/lib/i18n/translator';

import { formatTemperature, formatWind, formatWindSource } from '../util/formatWeather';

const wind = { source: 'hour', fromDeg: 45, speedMs: 5, time: '2027-06-21T07:00:00Z' };

it.each([
  ['en', 'ms', 'From NE, 5 m/s'],
  ['en', 'kmh', 'From NE, 18 km/h'],
  ['zh-TW', 'ms', '東北風 5 m/s'],
])('formats a wind in %s and %s', (language, windUnit, expectedText) => {
  expect(formatWind(wind, windUnit, translators[language])).toBe(expectedText);
});

it('omits the date of an hour on the trip day', () => {
  expect(formatWindSource(wind, '2027-06-21', 'en')).toBe('Forecast for 15:00');
});

it('includes the date of an hour on another day', () => {
  expect(formatWindSource(wind, '2027-07-03', 'en')).toBe('Forecast for Mon 21 Jun 15:00');
});

it('shows no minus sign for a temperature that rounds to zero', () => {
  expect(formatTemperature(-0.3)).toBe('0°');
});
