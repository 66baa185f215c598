import { getDirection, rotatePoint, toRadians } from './angle';
import type { Bounds } from './bounds';
import { addPoints, scalePoint, subtractPoints, type Point } from './point';

/** The ground that an item covers. (`x`, `y`) is its centre, and a circle's diameter is `width`. */
export interface Footprint extends Point {
  shape: 'rect' | 'circle';
  width: number;
  length: number;
  /** Degrees clockwise. */
  rotation: number;
}

const circleVertexCount = 32;

/** A rectangle's corners in its own frame, clockwise from the back left. */
export const cornerSigns: readonly Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

/** Converts from the footprint's frame (origin at its centre, +y to its front) to the plan's. */
export function toPlanPoint(localPoint: Point, footprint: Footprint): Point {
  return addPoints(footprint, rotatePoint(localPoint, footprint.rotation));
}

export function toLocalPoint(planPoint: Point, footprint: Footprint): Point {
  return rotatePoint(subtractPoints(planPoint, footprint), -footprint.rotation);
}

/** `signs` is one of `cornerSigns`. */
export function getCornerPoint(footprint: Footprint, signs: Point): Point {
  const localPoint = { x: (signs.x * footprint.width) / 2, y: (signs.y * footprint.length) / 2 };
  return toPlanPoint(localPoint, footprint);
}

/** Vertices in clockwise screen order. A circle is approximated by an inscribed polygon. */
export function getFootprintPolygon(footprint: Footprint): Point[] {
  if (footprint.shape === 'rect')
    return cornerSigns.map((signs) => getCornerPoint(footprint, signs));
  const radiusM = footprint.width / 2;
  return Array.from({ length: circleVertexCount }, (_, index) =>
    addPoints(footprint, scalePoint(getDirection((360 * index) / circleVertexCount), radiusM)),
  );
}

export function getFootprintBounds({ shape, x, y, width, length, rotation }: Footprint): Bounds {
  let extentX = width / 2;
  let extentY = width / 2;
  if (shape === 'rect') {
    const angleRad = toRadians(rotation);
    const cosine = Math.abs(Math.cos(angleRad));
    const sine = Math.abs(Math.sin(angleRad));
    extentX = (width * cosine + length * sine) / 2;
    extentY = (width * sine + length * cosine) / 2;
  }
  return { minX: x - extentX, minY: y - extentY, maxX: x + extentX, maxY: y + extentY };
}

/** `footprint` with `gapM` more on every side. */
export function expandFootprint(footprint: Footprint, gapM: number): Footprint {
  return { ...footprint, width: footprint.width + 2 * gapM, length: footprint.length + 2 * gapM };
}

export function getFootprintArea({ shape, width, length }: Footprint): number {
  return shape === 'circle' ? (Math.PI * width * width) / 4 : width * length;
}

/** Zero for a point inside the footprint. */
export function getDistanceToFootprint(point: Point, footprint: Footprint): number {
  const { x, y } = toLocalPoint(point, footprint);
  if (footprint.shape === 'circle') return Math.max(0, Math.hypot(x, y) - footprint.width / 2);
  return Math.hypot(
    Math.max(0, Math.abs(x) - footprint.width / 2),
    Math.max(0, Math.abs(y) - footprint.length / 2),
  );
}

/** The screen angle that the footprint's front (its +y edge) faces. */
export function getFrontAngle({ rotation }: Pick<Footprint, 'rotation'>): number {
  return (rotation + 180) % 360;
}
