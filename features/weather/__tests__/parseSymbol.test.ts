import { parseSymbol } from '../util/parseSymbol';
import { symbolCodes } from './fixtures/symbolCodes';

it('recognizes each of the 83 symbol codes', () => {
  const knownCodes = symbolCodes.filter((code) => parseSymbol(code).condition !== 'unknown');

  expect(new Set(knownCodes).size).toBe(83);
});

it.each([
  ['clearsky_night', 'clearsky', true],
  ['partlycloudy_day', 'partlycloudy', false],
  ['lightrainshowers_polartwilight', 'showers', true],
  ['heavysnow', 'snow', false],
  ['lightssleetshowersandthunder_day', 'thunder', false],
  ['lightsleetshowersandthunder_day', 'thunder', false],
  ['sandstorm', 'unknown', false],
])('reads %s as %s', (symbol, condition, isNight) => {
  expect(parseSymbol(symbol)).toEqual({ condition, isNight });
});
