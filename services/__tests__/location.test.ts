import * as ExpoLocation from 'expo-location';

import { headingTimeoutMs, location } from '../location';
import { describeOnPlatform } from './platforms';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const positionSubscription = { remove: jest.fn() };
const headingSubscription = { remove: jest.fn() };
let controller;

function emitPosition({ delayMs = 0, ageMs = 0 } = {}) {
  ExpoLocation.watchPositionAsync.mockImplementation(async (_options, listener) => {
    const coords = { latitude: -45.03, longitude: 168.66 };
    setTimeout(() => listener({ coords, timestamp: Date.now() - ageMs }), delayMs);
    return positionSubscription;
  });
}

/** Emits one heading every 200 ms. */
function emitHeadings(...headings) {
  ExpoLocation.watchHeadingAsync.mockImplementation(async (listener) => {
    for (const [index, heading] of headings.entries()) {
      setTimeout(() => listener({ accuracy: 3, magHeading: 10, ...heading }), index * 200);
    }
    return headingSubscription;
  });
}

async function readSensor(method, durationMs = 90_000) {
  const result = location[method](controller.signal);
  await jest.advanceTimersByTimeAsync(durationMs);
  return result;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  controller = new AbortController();
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  emitPosition();
});

afterEach(() => jest.useRealTimers());

it.each(['getCurrentCoordinates', 'getTrueHeading'])(
  'reports a refused permission from %s',
  async (method) => {
    ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await readSensor(method)).toEqual({ ok: false, reason: 'permissionDenied' });
  },
);

describe('getCurrentCoordinates', () => {
  it('returns a cold fix that takes 59 s', async () => {
    emitPosition({ delayMs: 59_000 });

    expect(await readSensor('getCurrentCoordinates')).toEqual({
      ok: true,
      coordinates: { lat: -45.03, lon: 168.66 },
    });
  });

  it('times out after 60 s', async () => {
    emitPosition({ delayMs: 61_000 });

    expect(await readSensor('getCurrentCoordinates')).toEqual({ ok: false, reason: 'timeout' });
  });

  it('ignores a cached position from an hour ago', async () => {
    emitPosition({ ageMs: 3_600_000 });

    expect(await readSensor('getCurrentCoordinates')).toMatchObject({ ok: false });
  });

  it('reports disabled location services as unavailable', async () => {
    ExpoLocation.watchPositionAsync.mockRejectedValue(new Error('Location is disabled'));

    expect(await readSensor('getCurrentCoordinates')).toEqual({ ok: false, reason: 'unavailable' });
  });

  it('stops the receiver when the signal aborts', async () => {
    emitPosition({ delayMs: 30_000 });
    setTimeout(() => controller.abort(), 1000);

    await readSensor('getCurrentCoordinates', 1001);

    expect(positionSubscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('getTrueHeading', () => {
  it('does not start the compass without a position', async () => {
    emitPosition({ delayMs: 61_000 });

    await readSensor('getTrueHeading');

    expect(ExpoLocation.watchHeadingAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['averages headings on both sides of north', [357, 3, 6], 2],
    ['accepts the single heading of a phone that is held still', [135], 135],
    ['discards the headings from before a turn', [20, 80, 134, 136], 135],
    ['skips the unknown heading', [-1, 4], 4],
    ['normalizes a negative heading west of north', [-4], 356],
  ])('%s', async (_title, headingsDeg, expectedDeg) => {
    emitHeadings(...headingsDeg.map((trueHeading) => ({ trueHeading })));

    expect((await readSensor('getTrueHeading')).headingDeg).toBeCloseTo(expectedDeg, 1);
  });

  it('stops the compass after a timeout', async () => {
    emitHeadings();

    const result = await readSensor('getTrueHeading', headingTimeoutMs + 1);

    expect(result).toEqual({ ok: false, reason: 'timeout' });
    expect(headingSubscription.remove).toHaveBeenCalledTimes(1);
  });

  it('reports a missing compass as unavailable', async () => {
    ExpoLocation.watchHeadingAsync.mockRejectedValue(new Error('Heading is unavailable'));

    expect(await readSensor('getTrueHeading')).toEqual({ ok: false, reason: 'unavailable' });
  });

  describeOnPlatform('ios', () => {
    it('skips an uncalibrated heading', async () => {
      emitHeadings({ trueHeading: 130, accuracy: 0 }, { trueHeading: 135 });

      expect((await readSensor('getTrueHeading')).headingDeg).toBeCloseTo(135);
    });
  });

  describeOnPlatform('android', () => {
    it('ignores the reported accuracy', async () => {
      emitHeadings({ trueHeading: 130, accuracy: 0 });

      expect((await readSensor('getTrueHeading')).headingDeg).toBeCloseTo(130);
    });
  });
});
