import type { Coordinates } from '~/lib/coordinates';
import { normalizeDegrees, toDegrees, toRadians } from '~/lib/geometry/angle';

import { getSolarCoordinates } from './solarCoordinates';

export interface SolarPosition {
  /** Clockwise from true north, in [0, 360). */
  azimuthDeg: number;
  elevationDeg: number;
  /** The skyline's elevation at `azimuthDeg`. Absent means an open horizon. */
  horizonDeg?: number;
}

/** False while the sun is at or below the skyline. */
export function isSunVisible({ elevationDeg, horizonDeg = 0 }: SolarPosition): boolean {
  return elevationDeg > horizonDeg;
}

/** The geometric elevation at which the sun's upper edge appears on a level horizon. */
export const horizonElevationDeg = -0.833;

const horizontalParallaxDeg = 8.794 / 3600;

/** The position seen from the ground without an atmosphere (Meeus, chapters 13 and 40). */
export function getGeometricPosition(timeMs: number, { lat, lon }: Coordinates): SolarPosition {
  const { declinationDeg, greenwichHourAngleDeg } = getSolarCoordinates(timeMs);
  const declinationRad = toRadians(declinationDeg);
  const hourAngleRad = toRadians(greenwichHourAngleDeg + lon);
  const latitudeRad = toRadians(lat);

  // Components of the unit vector toward the sun.
  const polar = Math.sin(declinationRad);
  const meridional = Math.cos(declinationRad) * Math.cos(hourAngleRad);
  const east = -Math.cos(declinationRad) * Math.sin(hourAngleRad);
  const north = polar * Math.cos(latitudeRad) - meridional * Math.sin(latitudeRad);
  const up = polar * Math.sin(latitudeRad) + meridional * Math.cos(latitudeRad);
  const horizontal = Math.hypot(east, north);

  return {
    azimuthDeg: normalizeDegrees(toDegrees(Math.atan2(east, north))),
    elevationDeg: toDegrees(Math.atan2(up, horizontal)) - horizontalParallaxDeg * horizontal,
  };
}

/** Sæmundsson's formula at 1010 hPa and 10 °C (Meeus, chapter 16). Zero once the sun has set. */
function getRefractionDeg(geometricElevationDeg: number): number {
  if (geometricElevationDeg < horizonElevationDeg) return 0;
  const angleDeg = geometricElevationDeg + 10.3 / (geometricElevationDeg + 5.11);
  return 1.02 / (60 * Math.tan(toRadians(angleDeg)));
}

/** The apparent position: `elevationDeg` includes refraction. */
export function getSolarPosition(time: Date, coordinates: Coordinates): SolarPosition {
  const { azimuthDeg, elevationDeg } = getGeometricPosition(time.getTime(), coordinates);
  return { azimuthDeg, elevationDeg: elevationDeg + getRefractionDeg(elevationDeg) };
}
