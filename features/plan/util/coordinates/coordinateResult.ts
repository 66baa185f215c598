import type { Coordinates } from '~/lib/coordinates';

export type CoordinateError =
  | 'empty'
  | 'tooLong'
  | 'shortLink'
  | 'linkWithoutCoordinates'
  | 'shortPlusCode'
  | 'unrecognized'
  | 'incomplete'
  | 'ambiguous'
  | 'swapped'
  | 'sameAxis'
  | 'conflictingSign'
  | 'minutesOutOfRange'
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange';

export type CoordinateResult =
  ({ ok: true } & Coordinates) | { ok: false; reason: CoordinateError };

export function createFailure(reason: CoordinateError): CoordinateResult {
  return { ok: false, reason };
}

/** `isOrderAssumed` is true when only their order says which value is the latitude. */
export function validateCoordinates(
  { lat, lon }: Coordinates,
  { isOrderAssumed }: { isOrderAssumed: boolean },
): CoordinateResult {
  if (Math.abs(lat) > 90) {
    const isValidWhenSwapped = Math.abs(lat) <= 180 && Math.abs(lon) <= 90;
    return createFailure(isOrderAssumed && isValidWhenSwapped ? 'swapped' : 'latitudeOutOfRange');
  }
  if (Math.abs(lon) > 180) return createFailure('longitudeOutOfRange');
  // Adding 0 turns −0 into 0.
  return { ok: true, lat: lat + 0, lon: lon + 0 };
}
