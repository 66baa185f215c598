import type { weather } from '~/lib/i18n/messages/weather';

export type Condition = keyof typeof weather.en.conditions;

// The first match wins. "lightssleet…" and "lightssnow…" are the provider's own spellings.
const conditionPatterns: [RegExp, Condition][] = [
  [/andthunder$/, 'thunder'],
  [/^(lights?|heavy)?sleet(showers)?$/, 'sleet'],
  [/^(lights?|heavy)?snow(showers)?$/, 'snow'],
  [/^heavyrain(showers)?$/, 'heavyrain'],
  [/^(light)?rainshowers$/, 'showers'],
  [/^lightrain$/, 'lightrain'],
  [/^rain$/, 'rain'],
  [/^fog$/, 'fog'],
  [/^cloudy$/, 'cloudy'],
  [/^partlycloudy$/, 'partlycloudy'],
  [/^fair$/, 'fair'],
  [/^clearsky$/, 'clearsky'],
];

/** Reads a MET Norway symbol code such as "lightrainshowers_night". */
export function parseSymbol(symbol: string): { condition: Condition; isNight: boolean } {
  const [baseCode = '', suffix] = symbol.split('_');
  return {
    condition: conditionPatterns.find(([pattern]) => pattern.test(baseCode))?.[1] ?? 'unknown',
    isNight: suffix === 'night' || suffix === 'polartwilight',
  };
}
