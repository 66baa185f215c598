import {
  getPixelsPerMetre,
  getScreenDistance,
  maxZoom,
  minZoom,
  toPlanPoint,
  type ScreenPoint,
  type Size,
  type Viewport,
} from '~/features/scene/util/viewport';
import { clamp } from '~/lib/math';

/** How far each canvas layer is drawn beyond every edge of the canvas view. */
export const overdrawPx = 100;

/** The midpoint of the first two touches and their distance, which is 0 for a single touch. */
function measureTouches([first = { xPx: 0, yPx: 0 }, second = first]: readonly ScreenPoint[]) {
  'worklet';
  return {
    center: { xPx: (first.xPx + second.xPx) / 2, yPx: (first.yPx + second.yPx) / 2 },
    spanPx: getScreenDistance(first, second),
  };
}

/**
 * Moves the plan point at the midpoint of `fromPoints` to the midpoint of `toPoints`, and zooms by
 * the ratio of their spans. Both lists must hold the same touches.
 */
export function applyPanZoom(
  viewport: Viewport,
  fromPoints: readonly ScreenPoint[],
  toPoints: readonly ScreenPoint[],
): Viewport {
  'worklet';
  const from = measureTouches(fromPoints);
  const to = measureTouches(toPoints);
  const factor = from.spanPx > 0 ? to.spanPx / from.spanPx : 1;
  // The fit of a large site is below `minZoom`.
  const zoom = clamp(viewport.zoom * factor, Math.min(minZoom, viewport.zoom), maxZoom);
  const anchor = toPlanPoint(from.center, viewport);
  return {
    zoom,
    offsetX: to.center.xPx - anchor.x * getPixelsPerMetre(zoom),
    offsetY: to.center.yPx - anchor.y * getPixelsPerMetre(zoom),
  };
}

/** True when a view of `size` at `viewport` reaches beyond what was drawn for `drawnViewport`. */
export function showsUndrawnEdge(viewport: Viewport, drawnViewport: Viewport, size: Size): boolean {
  'worklet';
  const ratio = drawnViewport.zoom / viewport.zoom;
  const leftPx = drawnViewport.offsetX - viewport.offsetX * ratio;
  const topPx = drawnViewport.offsetY - viewport.offsetY * ratio;
  const overhangPx = Math.max(
    -leftPx,
    -topPx,
    leftPx + size.width * (ratio - 1),
    topPx + size.height * (ratio - 1),
  );
  return overhangPx > overdrawPx;
}
