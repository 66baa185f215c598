import {
  getPixelsPerMetre,
  maxZoom,
  minZoom,
  toMetres,
  type Viewport,
} from '~/features/scene/util/viewport';
import type { Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';

/** The midpoint of the first two fingers and their distance, which is 0 for a single finger. */
function measureFingers([first = { x: 0, y: 0 }, second = first]: readonly Point[]) {
  'worklet';
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    spanPx: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/**
 * Keeps the ground that was between the fingers at `fromPoints` between them at `toPoints`. Both
 * lists hold the same fingers, so one that lands or lifts between two calls moves nothing.
 */
export function followFingers(
  viewport: Viewport,
  fromPoints: readonly Point[],
  toPoints: readonly Point[],
): Viewport {
  'worklet';
  const from = measureFingers(fromPoints);
  const to = measureFingers(toPoints);
  const factor = from.spanPx > 0 ? to.spanPx / from.spanPx : 1;
  const zoom = clamp(viewport.zoom * factor, minZoom, maxZoom);
  const anchor = toMetres(from.center, viewport);
  return {
    zoom,
    offsetX: to.center.x - anchor.x * getPixelsPerMetre(zoom),
    offsetY: to.center.y - anchor.y * getPixelsPerMetre(zoom),
  };
}
