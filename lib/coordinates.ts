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
