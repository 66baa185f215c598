import * as ExpoLocation from 'expo-location';
import { Platform } from 'react-native';

import type { Coordinates } from '~/lib/coordinates';
import { getAngleDifference, getMeanAngle } from '~/lib/geometry/angle';
import { TimeoutError } from '~/lib/runWithTimeout';

import type { Location, SensorResult } from '.';
import { watchSensor, type Watch } from './watchSensor';

/** A cold satellite fix without a network takes 30 s or more. */
export const positionTimeoutMs = 60_000;
export const headingTimeoutMs = 20_000;

/** The system first delivers its cached position, which can be from another place. */
const maxPositionAgeMs = 60_000;
const headingWindowMs = 1000;
/** A larger change means that the phone is still turning, and restarts the averaging window. */
const maxHeadingChangeDeg = 10;
/** Reported until the phone has a position, from which it derives the magnetic declination. */
const unknownHeadingDeg = -1;

/** `getCurrentPositionAsync` is not used: it cannot be aborted, and has the system's timeout. */
const watchPosition: Watch<Coordinates> = (resolve, reject) =>
  ExpoLocation.watchPositionAsync(
    // High accuracy uses satellites; a campsite often has no network to locate by.
    { accuracy: ExpoLocation.Accuracy.High, distanceInterval: 0 },
    ({ coords, timestamp }) => {
      if (Date.now() - timestamp > maxPositionAgeMs) return;
      resolve({ lat: coords.latitude, lon: coords.longitude });
    },
    reject,
  );

function isHeadingValid({ trueHeading, accuracy }: ExpoLocation.LocationHeadingObject): boolean {
  // Android's `accuracy` is that of whichever sensor reported last, not the magnetometer's.
  return trueHeading !== unknownHeadingDeg && (Platform.OS === 'android' || accuracy > 0);
}

/** A timer ends the window, because a phone that is held still emits no further heading. */
const watchSteadyHeading: Watch<number> = (resolve, reject) => {
  let samplesDeg: number[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  return ExpoLocation.watchHeadingAsync((heading) => {
    const [firstDeg = heading.trueHeading] = samplesDeg;
    const isValid = isHeadingValid(heading);
    if (!isValid || getAngleDifference(firstDeg, heading.trueHeading) > maxHeadingChangeDeg) {
      clearTimeout(timer);
      samplesDeg = [];
    }
    if (!isValid) return;
    samplesDeg.push(heading.trueHeading);
    if (samplesDeg.length > 1) return;
    timer = setTimeout(() => resolve(getMeanAngle(samplesDeg)), headingWindowMs);
  }, reject);
};

/** `read` and its timeout start after the permission prompt, which the user may leave open. */
async function readWithPermission<Reading>(
  read: () => Promise<Reading>,
): Promise<SensorResult<Reading>> {
  try {
    const { granted } = await ExpoLocation.requestForegroundPermissionsAsync();
    if (!granted) return { ok: false, reason: 'permissionDenied' };
    return { ok: true, ...(await read()) };
  } catch (error) {
    return { ok: false, reason: error instanceof TimeoutError ? 'timeout' : 'unavailable' };
  }
}

export const location: Location = {
  getCurrentCoordinates: (signal) =>
    readWithPermission(async () => ({
      coordinates: await watchSensor(watchPosition, positionTimeoutMs, signal),
    })),
  getTrueHeading: (signal) =>
    readWithPermission(async () => {
      await watchSensor(watchPosition, positionTimeoutMs, signal);
      return { headingDeg: await watchSensor(watchSteadyHeading, headingTimeoutMs, signal) };
    }),
};
