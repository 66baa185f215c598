import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfHour } from 'date-fns/startOfHour';

import { BackoffError } from '~/features/weather/model/forecast';
import type { Hour, OutlookPeriod, WeatherSource } from '~/services';

/** `slow` answers after `slowResponseMs`; `stalled` never answers, so the app times out. */
export const fakeWeatherModes = [
  'normal',
  'slow',
  'stalled',
  'fail',
  'refuse',
  'throttle',
  'badData',
] as const;
export type FakeWeatherMode = (typeof fakeWeatherModes)[number];

export const slowResponseMs = 4000;

/** Departures from 5 m/s from 45° and no rain, by hour of the day in the device's time zone. */
const overridesByClockHour: Record<number, Partial<Hour>> = {
  2: { windSpeedMs: 1.2, windFromDeg: 20 },
  3: { windSpeedMs: 0.6, windFromDeg: 10, symbol: 'fog' },
  4: { windSpeedMs: 1, windFromDeg: 15, rainMm: 1.2, symbol: 'rain' },
  5: { windSpeedMs: 2.8, windFromDeg: 30, symbol: 'cloudy' },
  15: { symbol: 'partlycloudy_day' },
  16: { windSpeedMs: 6, rainMm: 1.4, symbol: 'rainshowers_day' },
  17: { windSpeedMs: 6.5, windFromDeg: 55, rainMm: 0.4, symbol: 'lightrain' },
  18: { windSpeedMs: 8.5, windFromDeg: 60, symbol: 'cloudy' },
  19: { windSpeedMs: 11, windFromDeg: 65, rainMm: 4.2, symbol: 'heavyrainandthunder' },
  20: { windSpeedMs: 7, windFromDeg: 55, rainMm: 0.8, symbol: 'lightrainshowers_night' },
  21: { symbol: 'partlycloudy_night' },
};

function getTemperatureC(time: Date): number {
  return Math.round(25 + 4 * Math.cos(((time.getHours() - 14) * Math.PI) / 12));
}

/** 48 hours, starting with the one that contains `now`. */
export function createFakeHours(now: Date): Hour[] {
  return Array.from({ length: 48 }, (_, index) => {
    const time = addHours(startOfHour(now), index);
    const clockHour = time.getHours();
    return {
      time: time.toISOString(),
      tempC: getTemperatureC(time),
      windSpeedMs: 5,
      windFromDeg: 45,
      rainMm: 0,
      symbol: clockHour >= 6 && clockHour < 19 ? 'clearsky_day' : 'clearsky_night',
      ...overridesByClockHour[clockHour],
    };
  });
}

/** Mild weather with one showery day, in six-hour periods for the week after `createFakeHours`. */
export function createFakeOutlook(now: Date): OutlookPeriod[] {
  return Array.from({ length: 28 }, (_, index) => {
    const time = addHours(startOfHour(now), 48 + index * 6);
    const isShowery = index >= 12 && index < 16;
    return {
      time: time.toISOString(),
      durationHours: 6,
      tempC: getTemperatureC(time) - 1,
      windSpeedMs: 2 + (index % 4) * 0.5,
      windFromDeg: 20,
      rainMm: isShowery ? 1.5 : 0,
      symbol: isShowery ? 'lightrainshowers_day' : 'partlycloudy_day',
    };
  });
}

export interface FakeWeatherSource extends WeatherSource {
  /** Assign to change how later requests end. */
  mode: FakeWeatherMode;
  requests: { lat: number; lon: number }[];
}

export function createFakeWeatherSource(
  getNow: () => Date,
  mode: FakeWeatherMode = 'normal',
): FakeWeatherSource {
  const source: FakeWeatherSource = {
    mode,
    requests: [],
    async getHourly(lat, lon) {
      source.requests.push({ lat, lon });
      const hours = createFakeHours(getNow());
      switch (source.mode) {
        case 'normal':
          return hours;
        case 'slow':
          return new Promise((resolve) => setTimeout(() => resolve(hours), slowResponseMs));
        case 'stalled':
          return new Promise(() => {});
        case 'fail':
          throw new Error('Simulated network failure');
        case 'refuse':
          throw new Error('Simulated response with status 403');
        case 'throttle':
          throw new BackoffError(addMinutes(getNow(), 10));
        case 'badData':
          return hours.map((hour) => ({ ...hour, windSpeedMs: NaN }));
      }
    },
    getOutlook: async () => createFakeOutlook(getNow()),
  };
  return source;
}
