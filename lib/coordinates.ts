import { toRadians } from './geometry/angle';

/** WGS 84 decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** Null until both values are given. */
export function getCoordinates({
  lat,
  lon,
}: {
  lat: number | null;
  lon: number | null;
}): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

const earthRadiusM = 6_371_000;

/** The great-circle distance, by the haversine formula. */
export function getGroundDistanceM(first: Coordinates, second: Coordinates): number {
  const haversine =
    Math.sin(toRadians(second.lat - first.lat) / 2) ** 2 +
    Math.cos(toRadians(first.lat)) *
      Math.cos(toRadians(second.lat)) *
      Math.sin(toRadians(second.lon - first.lon) / 2) ** 2;
  return 2 * earthRadiusM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
