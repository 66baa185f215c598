import type { Point } from './point';

const compassPoints = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof compassPoints)[number];

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** The same direction in [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** The nearest whole degree in 0–359, the stored form of a rotation or bearing. */
export function roundDegrees(angleDeg: number): number {
  return normalizeDegrees(Math.round(angleDeg));
}

/** The smaller angle between two directions, in [0, 180]. */
export function getAngleDifference(firstDeg: number, secondDeg: number): number {
  const differenceDeg = normalizeDegrees(firstDeg - secondDeg);
  return Math.min(differenceDeg, 360 - differenceDeg);
}

/** Converts a compass bearing to a screen angle, which runs clockwise from screen-up. */
export function toScreenAngle(bearingDeg: number, northBearing: number): number {
  return normalizeDegrees(bearingDeg + northBearing);
}

export function toBearing(screenAngleDeg: number, northBearing: number): number {
  return normalizeDegrees(screenAngleDeg - northBearing);
}

/** The unit vector of a screen angle: 0° is (0, −1) and 90° is (1, 0). */
export function getDirection(screenAngleDeg: number): Point {
  const angleRad = toRadians(screenAngleDeg);
  return { x: Math.sin(angleRad), y: -Math.cos(angleRad) };
}

/** The inverse of `getDirection`, for a vector of any length. */
export function getScreenAngle(vector: Point): number {
  return normalizeDegrees(toDegrees(Math.atan2(vector.x, -vector.y)));
}

/** The circular mean in [0, 360): that of 350° and 10° is 0°. */
export function getMeanAngle(anglesDeg: readonly number[]): number {
  const directions = anglesDeg.map(getDirection);
  return getScreenAngle({
    x: directions.reduce((sum, { x }) => sum + x, 0),
    y: directions.reduce((sum, { y }) => sum + y, 0),
  });
}

/** Rotates clockwise on screen about the origin. */
export function rotatePoint(point: Point, angleDeg: number): Point {
  const cosine = Math.cos(toRadians(angleDeg));
  const sine = Math.sin(toRadians(angleDeg));
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  return compassPoints[Math.round(normalizeDegrees(bearingDeg) / 45)] ?? 'N';
}
