import {
  createFakeHours,
  createFakeOutlook,
  createFakeWeatherSource,
} from '~/dev/fakes/fakeWeatherSource';
import { createMemoryStorage } from '~/dev/fakes/memoryStorage';
import { openDatabase } from '~/lib/storage/database';
import { buildPlan, buildWeatherCache, defaultPlanId } from '~/test/builders';

import { loadForecast } from '../api/loadForecast';
import { weatherCacheRecordType } from '../model/weatherCache';

const now = new Date('2027-06-19T09:12:00+08:00');

function buildCache(ageMinutes, overrides = {}) {
  return buildWeatherCache(now.getTime() - ageMinutes * 60_000, overrides);
}

async function createLoader({ cache, mode, responseHours }) {
  const database = await openDatabase(createMemoryStorage(), [weatherCacheRecordType]);
  const caches = database.getCollection(weatherCacheRecordType);
  if (cache) await caches.save(cache);
  const weatherSource = createFakeWeatherSource(() => now, mode);
  if (responseHours) weatherSource.getHourly = async () => responseHours;
  const controller = new AbortController();
  const load = () =>
    loadForecast(buildPlan(), {
      database,
      services: { weatherSource, getNow: () => now },
      signal: controller.signal,
    });
  return { load, caches, controller, requests: weatherSource.requests };
}

afterEach(() => jest.useRealTimers());

it('makes no request while the cache is younger than an hour', async () => {
  const { load, requests } = await createLoader({ cache: buildCache(59) });

  await load();

  expect(requests).toEqual([]);
});

it.each([
  ['is an hour old', buildCache(60)],
  ['is dated in the future', buildCache(-300)],
  ['belongs to other coordinates', buildCache(5, { lat: 23.5 })],
])('replaces a cache that %s', async (_description, cache) => {
  const { load, caches } = await createLoader({ cache });

  await load();

  expect(caches.getAll()).toEqual([buildCache(0, { outlook: createFakeOutlook(now) })]);
});

it('copies the fresh cache of another plan at the same coordinates', async () => {
  const cache = buildCache(5, { planId: '22222222-2222-4222-8222-222222222222' });
  const { load, caches } = await createLoader({ cache });

  await load();

  expect(caches.get(defaultPlanId)).toEqual(buildCache(5));
});

it.each(['fail', 'refuse', 'badData'])('keeps an expired cache in mode %s', async (mode) => {
  const { load, caches } = await createLoader({ cache: buildCache(90), mode });

  expect(await load()).toEqual({ status: 'unreachable' });
  expect(caches.getAll()).toEqual([buildCache(90)]);
});

it.each([
  ['one valid hour', createFakeHours(now).slice(0, 1)],
  ['week-old hours', buildCache(7 * 24 * 60).hours],
  ['gaps in the windy hours', createFakeHours(now).filter((hour) => hour.windSpeedMs < 8)],
  ['one hour 48 times', Array(48).fill(createFakeHours(now)[0])],
])('keeps the better cache after a response with %s', async (_description, responseHours) => {
  const { load, caches } = await createLoader({ cache: buildCache(90), responseHours });

  expect(await load()).toEqual({ status: 'unreachable' });
  expect(caches.getAll()).toEqual([buildCache(90)]);
});

it('stores no response whose hours are all past', async () => {
  const { load, caches } = await createLoader({ responseHours: buildCache(7 * 24 * 60).hours });

  await load();

  expect(caches.getAll()).toEqual([]);
});

it('stores a reversed response in order of time', async () => {
  const { load, caches } = await createLoader({ responseHours: createFakeHours(now).reverse() });

  await load();

  expect(caches.get(defaultPlanId).hours).toEqual(createFakeHours(now));
});

it('times out after 10 s', async () => {
  const { load } = await createLoader({ mode: 'stalled' });
  jest.useFakeTimers();
  const onResult = jest.fn();

  void load().then(onResult);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onResult).toHaveBeenCalledWith({ status: 'timeout' });
});

it('discards a response that arrives after the abort', async () => {
  const { load, caches, controller } = await createLoader({});

  const result = load();
  controller.abort();
  await result;

  expect(caches.getAll()).toEqual([]);
});
