import { once } from 'node:events';
import { createServer } from 'node:http';
import { runInThisContext } from 'node:vm';

import { createMemoryStorage } from '~/dev/fakes/memoryStorage';
import { openDatabase } from '~/lib/storage/database';
import { buildPlan, buildWeatherCache, defaultPlanId } from '~/test/builders';

import { loadForecast } from '../api/loadForecast';
import { createMetWeatherSource } from '../api/metWeatherSource';
import { weatherCacheRecordType } from '../model/weatherCache';
import { buildForecastBody } from './fixtures/syntheticForecast';

const lastModified = 'Sat, 19 Jun 2027 00:58:11 GMT';
const cacheHeaders = {
  Date: 'Sat, 19 Jun 2027 01:12:00 GMT',
  Expires: 'Sat, 19 Jun 2027 01:42:00 GMT',
  'Last-Modified': lastModified,
};

let server;
let requests;
let handleResponse;
let nowMs;

function respondWith(status, body = JSON.stringify(buildForecastBody()), headers = cacheHeaders) {
  handleResponse = (response) => response.writeHead(status, headers).end(body);
}

function stallBody() {
  handleResponse = (response) => response.writeHead(200).write('{"properties":');
}

function advanceClock(minutes) {
  nowMs += minutes * 60_000;
}

function createSource(options = {}) {
  return createMetWeatherSource({
    baseUrl: `http://127.0.0.1:${server.address().port}/forecast/`,
    appVersion: '1.2.3',
    contact: 'owner@example.com',
    getNow: () => new Date(nowMs),
    timeoutMs: 60_000,
    ...options,
  });
}

// The Expo preset's `fetch` is backed by a mocked native module, so Node's own takes its place.
globalThis.fetch = runInThisContext('fetch');

beforeEach(async () => {
  requests = [];
  nowMs = Date.parse(cacheHeaders.Date);
  respondWith(200);
  server = createServer((request, response) => {
    requests.push(request);
    handleResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(async () => {
  jest.restoreAllMocks();
  server.closeAllConnections();
  await once(server.close(), 'close');
});

describe('request', () => {
  it.each([
    [24, 121, 'lat=24.0000&lon=121.0000'],
    [-45.031163, 168.662643, 'lat=-45.0312&lon=168.6626'],
    [-0.00001, 1e-7, 'lat=0.0000&lon=0.0000'],
  ])('is one GET with %s, %s at four decimals', async (lat, lon, expectedQuery) => {
    await createSource().getHourly(lat, lon);

    expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
      `GET /forecast/compact?${expectedQuery}`,
    ]);
  });

  it('names the app, its version and the contact', async () => {
    await createSource().getHourly(24, 121);

    expect(requests[0].headers['user-agent']).toBe('Sunpitch/1.2.3 owner@example.com');
  });

  it.each([undefined, '', ' '])('is not made when the contact is %p', async (contact) => {
    await expect(createSource({ contact }).getHourly(24, 121)).rejects.toThrow('contact');

    expect(requests).toEqual([]);
  });

  it('sets no header but the User-Agent', async () => {
    await fetch(`http://127.0.0.1:${server.address().port}`);
    await createSource().getHourly(24, 121);

    const [defaultNames, actualNames] = requests.map(({ headers }) => Object.keys(headers).sort());
    expect(actualNames).toEqual(defaultNames);
  });
});

describe('success', () => {
  it('returns 48 hours for status 200', async () => {
    expect(await createSource().getHourly(24, 121)).toHaveLength(48);
  });

  it('returns the hours and logs a warning for status 203', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    respondWith(203);

    expect(await createSource().getHourly(24, 121)).toHaveLength(48);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('deprecated'));
  });
});

describe('the outlook', () => {
  it('comes from the same request, even without Expires', async () => {
    const source = createSource();
    respondWith(200, undefined, {});

    await source.getHourly(24, 121);

    expect(await source.getOutlook(24, 121)).toHaveLength(7);
    expect(requests).toHaveLength(1);
  });

  it('shares a pending request', async () => {
    const source = createSource();

    await Promise.all([source.getHourly(24, 121), source.getOutlook(24, 121)]);

    expect(requests).toHaveLength(1);
  });
});

describe('Expires', () => {
  it.each([
    ['correct', 0],
    ['a day ahead', 1440],
  ])('prevents another request while the device clock is %s', async (_description, minutes) => {
    const source = createSource();
    advanceClock(minutes);
    await source.getHourly(24, 121);

    advanceClock(29);
    await source.getHourly(24, 121);

    expect(requests).toHaveLength(1);
  });

  it('does not apply to other coordinates', async () => {
    const source = createSource();

    await source.getHourly(24, 121);
    await source.getHourly(23, 121);

    expect(requests).toHaveLength(2);
  });

  it('is followed by a conditional request, whose status 304 keeps the hours', async () => {
    const source = createSource();
    const hours = await source.getHourly(24, 121);
    advanceClock(30);
    respondWith(304, '');

    expect(await source.getHourly(24, 121)).toEqual(hours);
    expect(requests[1].headers['if-modified-since']).toBe(lastModified);
  });
});

describe('back-off', () => {
  it.each([403, 429])('suspends requests for any coordinates after status %s', async (status) => {
    const source = createSource();
    respondWith(status);
    await expect(source.getHourly(24, 121)).rejects.toThrow('suspended');

    await expect(source.getHourly(23, 120)).rejects.toThrow('suspended');
    expect(requests).toHaveLength(1);
  });

  it.each([
    ['120', '2027-06-19T01:14:00Z'],
    ['Sat, 19 Jun 2027 01:30:00 GMT', '2027-06-19T01:30:00Z'],
    ['soon', '2027-06-19T01:22:00Z'],
  ])('reports the retry time for Retry-After: %s', async (retryAfter, expectedTime) => {
    respondWith(429, '', { Date: cacheHeaders.Date, 'Retry-After': retryAfter });

    await expect(createSource().getHourly(24, 121)).rejects.toMatchObject({
      retryTime: new Date(expectedTime),
    });
  });

  it('ends after Retry-After', async () => {
    const source = createSource();
    respondWith(429, '', { 'Retry-After': '120' });
    await expect(source.getHourly(24, 121)).rejects.toThrow();
    respondWith(200);

    advanceClock(2);

    expect(await source.getHourly(24, 121)).toHaveLength(48);
  });
});

describe('the old cache', () => {
  const oldCache = buildWeatherCache('2027-06-18T20:00:00Z');

  async function refreshOldCache(weatherSource = createSource()) {
    const database = await openDatabase(createMemoryStorage(), [weatherCacheRecordType]);
    const caches = database.getCollection(weatherCacheRecordType);
    await caches.save(oldCache);
    const { status: result } = await loadForecast(buildPlan(), {
      database,
      services: { weatherSource, getNow: () => new Date(nowMs) },
    });
    return { result, cache: caches.get(defaultPlanId) };
  }

  it.each([304, 400, 404, 422, 500, 502, 503, 504])('is kept after status %s', async (status) => {
    respondWith(status);

    expect(await refreshOldCache()).toEqual({ result: 'unreachable', cache: oldCache });
  });

  it.each([403, 429])('is kept after status %s, which suspends requests', async (status) => {
    respondWith(status);

    expect(await refreshOldCache()).toEqual({ result: 'suspended', cache: oldCache });
  });

  it.each([
    ['an HTML body', '<html><body>Sign in to the campsite Wi-Fi</body></html>'],
    ['an empty series', JSON.stringify(buildForecastBody([]))],
  ])('is kept after %s', async (_description, body) => {
    respondWith(200, body);

    expect(await refreshOldCache()).toEqual({ result: 'unreachable', cache: oldCache });
  });

  it('is kept after a stalled body', async () => {
    stallBody();

    const outcome = await refreshOldCache(createSource({ timeoutMs: 200 }));

    expect(outcome).toEqual({ result: 'timeout', cache: oldCache });
  });
});
