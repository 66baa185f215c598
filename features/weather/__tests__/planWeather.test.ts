import { buildPlan } from '~/test/builders';

import { getPlanWeather } from '../util/planWeather';
import { buildCache } from './fixtures/buildCache';

const now = new Date('2027-06-19T09:12:00+08:00');
const stormTime = '2027-06-20T07:00:00.000Z';
const cache = buildCache(now, { [stormTime]: { windSpeedMs: 13, windFromDeg: 225, rainMm: 2 } });
const chosenWind = { source: 'hour', time: stormTime, fromDeg: 45, speedMs: 5 };

function getWeather(wind, time = now) {
  return getPlanWeather(buildPlan({ tripDate: '2027-06-20', wind }), cache, time);
}

it('uses the strongest wind of the stay when none is chosen', () => {
  expect(getWeather(undefined).currentWind).toMatchObject({
    wind: { source: 'day', fromDeg: 225, speedMs: 13 },
    time: stormTime,
  });
});

it('gives a chosen hour the values of the newest forecast', () => {
  expect(getWeather(chosenWind).currentWind.wind).toEqual({
    ...chosenWind,
    fromDeg: 225,
    speedMs: 13,
  });
});

it('reports the chosen values after a notable change', () => {
  expect(getWeather(chosenWind).currentWind.previousWind).toEqual(chosenWind);
});

it('reports no change for a slight one', () => {
  const wind = { ...chosenWind, fromDeg: 215, speedMs: 12 };

  expect(getWeather(wind).currentWind.previousWind).toBeNull();
});

it('keeps a hand-set wind', () => {
  const wind = { source: 'manual', fromDeg: 90, speedMs: 2 };

  expect(getWeather(wind).currentWind.wind).toEqual(wind);
});

it('keeps the stored values without a cache', () => {
  const { currentWind } = getPlanWeather(buildPlan({ wind: chosenWind }), undefined, now);

  expect(currentWind.wind).toEqual(chosenWind);
});

it('replaces a chosen hour that has ended with the strongest wind still ahead', () => {
  expect(getWeather(chosenWind, new Date('2027-06-20T08:00Z')).currentWind).toMatchObject({
    wind: { source: 'day', speedMs: 3 },
    expiredTime: stormTime,
  });
});

it('marks a chosen hour as past once the stay is over', () => {
  expect(getWeather(chosenWind, new Date('2027-06-22T08:00Z')).currentWind.isPast).toBe(true);
});

it('has the worst hour as its peak, whichever hour is chosen', () => {
  const wind = { ...chosenWind, time: '2027-06-20T01:00:00.000Z' };

  expect(getWeather(wind).peak).toEqual({ windSpeedMs: 13, rainMm: 2 });
});
