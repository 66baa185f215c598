import { Accelerometer, type AccelerometerMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import { toDegrees } from '~/lib/geometry/angle';
import { TimeoutError } from '~/lib/runWithTimeout';

import type { Inclinometer } from '.';
import { watchSensor, type Watch } from './watchSensor';

const pitchTimeoutMs = 10_000;
/** Android 12 and later deliver about every 200 ms, whatever the interval. */
const updateIntervalMs = 100;
const windowSampleCount = 5;
/** A larger spread within the window means that the phone is still moving. */
const maxPitchSpreadDeg = 4;

/** At rest, iOS reports the direction of gravity and Android the opposite. y is toward the top edge. */
function getPitchDeg({ x, y, z }: AccelerometerMeasurement): number {
  return toDegrees(Math.atan2(Platform.OS === 'ios' ? -y : y, Math.hypot(x, z)));
}

const watchSteadyPitch: Watch<number> = async (resolve) => {
  if (!(await Accelerometer.isAvailableAsync())) throw new Error('The device has no accelerometer');
  let samplesDeg: number[] = [];
  Accelerometer.setUpdateInterval(updateIntervalMs);
  return Accelerometer.addListener((measurement) => {
    samplesDeg = [...samplesDeg, getPitchDeg(measurement)].slice(-windowSampleCount);
    const spreadDeg = Math.max(...samplesDeg) - Math.min(...samplesDeg);
    if (samplesDeg.length < windowSampleCount || spreadDeg > maxPitchSpreadDeg) return;
    resolve(samplesDeg.reduce((sum, sampleDeg) => sum + sampleDeg) / windowSampleCount);
  });
};

/** The accelerometer needs no permission on either platform. */
export const inclinometer: Inclinometer = {
  async getPitch(signal) {
    try {
      return { ok: true, pitchDeg: await watchSensor(watchSteadyPitch, pitchTimeoutMs, signal) };
    } catch (error) {
      return { ok: false, reason: error instanceof TimeoutError ? 'timeout' : 'unavailable' };
    }
  },
};
