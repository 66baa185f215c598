import { Accelerometer } from 'expo-sensors';

import { inclinometer } from '../inclinometer';
import { describeOnPlatform } from './platforms';

jest.mock('expo-sensors', () => ({
  Accelerometer: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  },
}));

const subscription = { remove: jest.fn() };

/** Emits one measurement every 100 ms. `sign` is −1 for the convention of iOS. */
function emitPitches(pitchesDeg, sign) {
  Accelerometer.addListener.mockImplementation((listener) => {
    for (const [index, pitchDeg] of pitchesDeg.entries()) {
      const pitchRad = (pitchDeg * Math.PI) / 180;
      const measurement = { x: 0, y: sign * Math.sin(pitchRad), z: sign * Math.cos(pitchRad) };
      setTimeout(() => listener(measurement), index * 100);
    }
    return subscription;
  });
}

async function readPitch() {
  const result = inclinometer.getPitch(new AbortController().signal);
  await jest.advanceTimersByTimeAsync(11_000);
  return result;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Accelerometer.isAvailableAsync.mockResolvedValue(true);
});

afterEach(() => jest.useRealTimers());

for (const [platform, sign] of Object.entries({ ios: -1, android: 1 })) {
  describeOnPlatform(platform, () => {
    it('averages the pitch once the raised phone is still', async () => {
      emitPitches([0, 8, 19, 21, 20, 19, 21], sign);

      expect(await readPitch()).toEqual({ ok: true, pitchDeg: expect.closeTo(20) });
    });
  });
}

it('stops the sensor after a reading', async () => {
  emitPitches([5, 5, 5, 5, 5], 1);

  await readPitch();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

it('times out while the phone keeps moving', async () => {
  emitPitches([0, 10, 20, 30, 40, 50], 1);

  expect(await readPitch()).toEqual({ ok: false, reason: 'timeout' });
});

it('is unavailable without an accelerometer', async () => {
  Accelerometer.isAvailableAsync.mockResolvedValue(false);

  expect(await readPitch()).toEqual({ ok: false, reason: 'unavailable' });
});
