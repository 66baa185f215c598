import { createFakeWeatherSource } from '~/dev/fakes/fakeWeatherSource';
import { createMemoryStorage } from '~/dev/fakes/memoryStorage';
import { openDatabase } from '~/lib/storage/database';
import { buildWeatherCache, defaultPlanId } from '~/test/builders';

import { loadForecast } from '../api/loadForecast';
import { cacheLifetimeMs } from '../model/forecast';
import { weatherCacheRecordType } from '../model/weatherCache';

const now = new Date('2027-06-19T09:12:00+08:00');

function buildCache(ageMinutes, overrides = {}) {
  return buildWeatherCache(now.getTime() - ageMinutes * 60_000, overrides);
}

async function createLoader({ cache, mode }) {
  const database = await openDatabase(createMemoryStorage(), [weatherCacheRecordType]);
  const caches = database.getCollection(weatherCacheRecordType);
  if (cache) await caches.save(cache);
  const weatherSource = createFakeWeatherSource(() => now, mode);
  const controller = new AbortController();
  const load = () =>
    loadForecast({
      planId: defaultPlanId,
      coordinates: { lat: 24, lon: 121 },
      maxAgeMs: cacheLifetimeMs,
      caches,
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

  expect(caches.getAll()).toEqual([buildCache(0)]);
});

it('copies the fresh cache of another plan at the same coordinates', async () => {
  const cache = buildCache(5, { planId: '22222222-2222-4222-8222-222222222222' });
  const { load, caches } = await createLoader({ cache });

  await load();

  expect(caches.get(defaultPlanId)).toEqual(buildCache(5));
});

it.each(['fail', 'refuse', 'badData'])('keeps an expired cache in mode %s', async (mode) => {
  const { load, caches } = await createLoader({ cache: buildCache(90), mode });

  expect(await load()).toBe('unreachable');
  expect(caches.getAll()).toEqual([buildCache(90)]);
});

it('times out after 10 s', async () => {
  const { load } = await createLoader({ mode: 'stalled' });
  jest.useFakeTimers();
  const onResult = jest.fn();

  void load().then(onResult);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onResult).toHaveBeenCalledWith('timeout');
});

it('discards a response that arrives after the abort', async () => {
  const { load, caches, controller } = await createLoader({});

  const result = load();
  controller.abort();
  await result;

  expect(caches.getAll()).toEqual([]);
});
