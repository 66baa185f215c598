import * as ExpoLocation from 'expo-location';

import { location, locationTimeoutMs } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const subscription = { remove: jest.fn() };

function emitHeadings(...headings) {
  ExpoLocation.watchHeadingAsync.mockImplementation(async (listener) => {
    for (const heading of headings) listener({ accuracy: 3, magHeading: 10, ...heading });
    return subscription;
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(() => jest.useRealTimers());

it('returns the current coordinates', async () => {
  ExpoLocation.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: -45.03, longitude: 168.66 },
  });

  expect(await location.getCurrentCoordinates()).toEqual({
    ok: true,
    coordinates: { lat: -45.03, lon: 168.66 },
  });
});

it.each(['getCurrentCoordinates', 'getTrueHeading'])(
  'reports a refused permission from %s',
  async (method) => {
    ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await location[method]()).toEqual({ ok: false, reason: 'permissionDenied' });
  },
);

it('reports disabled location services as unavailable', async () => {
  ExpoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location is disabled'));

  expect(await location.getCurrentCoordinates()).toEqual({ ok: false, reason: 'unavailable' });
});

it('times out when no position arrives', async () => {
  ExpoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getCurrentCoordinates();
  await jest.advanceTimersByTimeAsync(locationTimeoutMs);

  expect(await result).toEqual({ ok: false, reason: 'timeout' });
});

it('waits for a calibrated true heading, then stops the compass', async () => {
  emitHeadings({ trueHeading: -1 }, { trueHeading: 200, accuracy: 0 }, { trueHeading: 135 });

  expect(await location.getTrueHeading()).toEqual({ ok: true, headingDeg: 135 });
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('normalizes a negative heading west of north', async () => {
  emitHeadings({ trueHeading: -4 });

  expect(await location.getTrueHeading()).toEqual({ ok: true, headingDeg: 356 });
});

it('stops the compass after a timeout', async () => {
  emitHeadings();

  const result = location.getTrueHeading();
  await jest.advanceTimersByTimeAsync(locationTimeoutMs);

  expect(await result).toEqual({ ok: false, reason: 'timeout' });
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('reports a missing compass as unavailable', async () => {
  ExpoLocation.watchHeadingAsync.mockRejectedValue(new Error('Heading is unavailable'));

  expect(await location.getTrueHeading()).toEqual({ ok: false, reason: 'unavailable' });
});
