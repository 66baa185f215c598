import { getBounds, getBoundsCenter, uniteBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds, type Footprint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import { toleranceM } from '~/lib/geometry/segment';
import { clamp } from '~/lib/math';

/** Screen pixels = plan metres × 40 × `zoom` + offset. */
export interface Viewport {
  zoom: number;
  offsetX: number;
  offsetY: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A position on a view. Its fields differ from `Point`'s, so neither passes as the other. */
export interface ScreenPoint {
  xPx: number;
  yPx: number;
}

/** In screen pixels. Its top-left corner is the view's own unless given. */
export interface ScreenRect extends Size, Partial<ScreenPoint> {}

export const minZoom = 0.25;
export const maxZoom = 4;

const basePixelsPerMetre = 40;
const emptyPlanBounds: Bounds = { minX: 0, minY: 0, maxX: 10, maxY: 8 };

export function getPixelsPerMetre(zoom: number): number {
  'worklet';
  return basePixelsPerMetre * zoom;
}

/** The length of one screen pixel in plan metres. */
export function getPixelSize(zoom: number): number {
  return 1 / getPixelsPerMetre(zoom);
}

export function toScreenPoint({ x, y }: Point, { zoom, offsetX, offsetY }: Viewport): ScreenPoint {
  const scale = getPixelsPerMetre(zoom);
  return { xPx: x * scale + offsetX, yPx: y * scale + offsetY };
}

export function toPlanPoint(
  { xPx, yPx }: ScreenPoint,
  { zoom, offsetX, offsetY }: Viewport,
): Point {
  'worklet';
  const scale = getPixelsPerMetre(zoom);
  return { x: (xPx - offsetX) / scale, y: (yPx - offsetY) / scale };
}

export function getScreenDistance(first: ScreenPoint, second: ScreenPoint): number {
  'worklet';
  return Math.hypot(first.xPx - second.xPx, first.yPx - second.yPx);
}

export function getRectBounds({ xPx = 0, yPx = 0, width, height }: ScreenRect): Bounds {
  return { minX: xPx, minY: yPx, maxX: xPx + width, maxY: yPx + height };
}

export function getScreenBoundsAround({ xPx, yPx }: ScreenPoint, radiusPx: number): Bounds {
  return { minX: xPx - radiusPx, minY: yPx - radiusPx, maxX: xPx + radiusPx, maxY: yPx + radiusPx };
}

/** Converts bounds in screen pixels to plan metres. */
export function toPlanBounds({ minX, minY, maxX, maxY }: Bounds, viewport: Viewport): Bounds {
  return getBounds([
    toPlanPoint({ xPx: minX, yPx: minY }, viewport),
    toPlanPoint({ xPx: maxX, yPx: maxY }, viewport),
  ]);
}

/** Converts bounds in plan metres to screen pixels. */
export function toScreenBounds({ minX, minY, maxX, maxY }: Bounds, viewport: Viewport): Bounds {
  const min = toScreenPoint({ x: minX, y: minY }, viewport);
  const max = toScreenPoint({ x: maxX, y: maxY }, viewport);
  return { minX: min.xPx, minY: min.yPx, maxX: max.xPx, maxY: max.yPx };
}

/** The part of the plan, in metres, that `rect` shows. */
export function getVisibleBounds(viewport: Viewport, rect: ScreenRect): Bounds {
  return toPlanBounds(getRectBounds(rect), viewport);
}

/** The bounds of the outline and the items, or of a typical pitch when there are none. */
export function getPlanBounds(outline: readonly Point[], items: readonly Footprint[]): Bounds {
  if (outline.length === 0 && items.length === 0) return emptyPlanBounds;
  return items.map(getFootprintBounds).reduce(uniteBounds, getBounds(outline));
}

/** Centres `bounds` in `rect` at the largest zoom that shows all of it, limited to `zoomRange`. */
export function fitViewport(
  bounds: Bounds,
  rect: ScreenRect,
  options: { paddingPx?: number; zoomRange?: readonly [number, number] } = {},
): Viewport {
  const { paddingPx = 0, zoomRange = [0, Number.MAX_SAFE_INTEGER] } = options;
  const fittedScale = Math.min(
    Math.max(1, rect.width - 2 * paddingPx) / (bounds.maxX - bounds.minX),
    Math.max(1, rect.height - 2 * paddingPx) / (bounds.maxY - bounds.minY),
  );
  const zoom = clamp(fittedScale / basePixelsPerMetre, ...zoomRange);
  const center = getBoundsCenter(bounds);
  return {
    zoom,
    offsetX: (rect.xPx ?? 0) + rect.width / 2 - center.x * getPixelsPerMetre(zoom),
    offsetY: (rect.yPx ?? 0) + rect.height / 2 - center.y * getPixelsPerMetre(zoom),
  };
}

/**
 * The smallest shift that brings a range into view. A range that is longer than the view is not
 * shifted while it fills half of the view, and is centred otherwise.
 */
function getRevealShift(min: number, max: number, viewMin: number, viewMax: number): number {
  const viewLength = viewMax - viewMin;
  if (max - min <= viewLength + toleranceM)
    return Math.max(0, viewMin - min) + Math.min(0, viewMax - max);
  const shownLength = Math.min(max, viewMax) - Math.max(min, viewMin);
  return shownLength >= viewLength / 2 ? 0 : (viewMin + viewMax - min - max) / 2;
}

/** Pans by the minimum that brings `bounds` into `rect`. Returns `viewport` itself if no pan is needed. */
export function panIntoView(viewport: Viewport, bounds: Bounds, rect: ScreenRect): Viewport {
  const view = getVisibleBounds(viewport, rect);
  const shiftXM = getRevealShift(bounds.minX, bounds.maxX, view.minX, view.maxX);
  const shiftYM = getRevealShift(bounds.minY, bounds.maxY, view.minY, view.maxY);
  if (shiftXM === 0 && shiftYM === 0) return viewport;

  const { zoom, offsetX, offsetY } = viewport;
  const scale = getPixelsPerMetre(zoom);
  return { zoom, offsetX: offsetX + shiftXM * scale, offsetY: offsetY + shiftYM * scale };
}
