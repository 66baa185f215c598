import * as ExpoLocation from 'expo-location';

import { normalizeDegrees } from '~/lib/geometry/angle';
import { runWithTimeout, TimeoutError } from '~/lib/runWithTimeout';

import type { Location, LocationError } from '.';

export const locationTimeoutMs = 15_000;

/** Reported until the phone has a position, from which it derives the magnetic declination. */
const unknownHeadingDeg = -1;
const uncalibratedAccuracy = 0;

/** The timeout starts after the permission prompt, which the user may leave open. */
async function readSensor<Reading>(
  read: (signal: AbortSignal) => Promise<Reading>,
): Promise<({ ok: true } & Reading) | { ok: false; reason: LocationError }> {
  try {
    const { granted } = await ExpoLocation.requestForegroundPermissionsAsync();
    if (!granted) return { ok: false, reason: 'permissionDenied' };
    return { ok: true, ...(await runWithTimeout(read, locationTimeoutMs)) };
  } catch (error) {
    return { ok: false, reason: error instanceof TimeoutError ? 'timeout' : 'unavailable' };
  }
}

async function readCoordinates() {
  // High accuracy uses satellites; a campsite often has no network to locate by.
  const { coords } = await ExpoLocation.getCurrentPositionAsync({
    accuracy: ExpoLocation.Accuracy.High,
  });
  return { coordinates: { lat: coords.latitude, lon: coords.longitude } };
}

/** `getHeadingAsync` is not used, because it can return the unknown heading and cannot be aborted. */
function readTrueHeading(signal: AbortSignal): Promise<{ headingDeg: number }> {
  let subscription: Promise<ExpoLocation.LocationSubscription>;
  return new Promise<{ headingDeg: number }>((resolve, reject) => {
    signal.addEventListener('abort', reject);
    subscription = ExpoLocation.watchHeadingAsync(({ trueHeading, accuracy }) => {
      if (trueHeading === unknownHeadingDeg || accuracy <= uncalibratedAccuracy) return;
      // Android returns other negative values just west of north.
      resolve({ headingDeg: normalizeDegrees(trueHeading) });
    }, reject);
    subscription.catch(reject);
  }).finally(async () => (await subscription).remove());
}

export const location: Location = {
  getCurrentCoordinates: () => readSensor(readCoordinates),
  getTrueHeading: () => readSensor(readTrueHeading),
};
