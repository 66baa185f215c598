import { addPoints, scalePoint, type Point } from '~/lib/geometry/point';
import type { Segment } from '~/lib/geometry/segment';
import { roundTo } from '~/lib/math';

export function formatPoint({ x, y }: Point): string {
  return `${roundTo(x, 3)} ${roundTo(y, 3)}`;
}

export function getPolygonPath(vertices: readonly Point[]): string {
  return vertices.length > 0 ? `M${vertices.map(formatPoint).join('L')}Z` : '';
}

export function getSegmentPath({ start, end }: Segment): string {
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

/** A circle of two arcs, which is shorter to format than `getCirclePath`. */
export function getDotPath({ x, y }: Point, radius: number): string {
  const arc = `a${formatPoint({ x: radius, y: radius })} 0 1 1 0 `;
  const diameter = 2 * roundTo(radius, 3);
  return `M${formatPoint({ x, y: y - radius })}${arc}${diameter}${arc}${-diameter}`;
}

/** The control point distance, in radii, of the cubic Bézier curve closest to a quarter circle. */
const quarterCircleControl = 0.5523;

/** Clockwise, and made of Bézier curves so that `scalePath` accepts it. */
export function getCirclePath(center: Point, radius: number): string {
  const formatOffset = (x: number, y: number) =>
    formatPoint(addPoints(center, scalePoint({ x, y }, radius)));
  const control = quarterCircleControl;
  return [
    `M${formatOffset(0, -1)}`,
    `C${formatOffset(control, -1)} ${formatOffset(1, -control)} ${formatOffset(1, 0)}`,
    `C${formatOffset(1, control)} ${formatOffset(control, 1)} ${formatOffset(0, 1)}`,
    `C${formatOffset(-control, 1)} ${formatOffset(-1, control)} ${formatOffset(-1, 0)}`,
    `C${formatOffset(-1, -control)} ${formatOffset(-control, -1)} ${formatOffset(0, -1)}Z`,
  ].join('');
}

/** `path` may hold only commands whose arguments are absolute "x y" pairs: M, L, Q, C and Z. */
export function scalePath(path: string, scaleX: number, scaleY: number): string {
  return path.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_pair, x: string, y: string) =>
    formatPoint({ x: Number(x) * scaleX, y: Number(y) * scaleY }),
  );
}
