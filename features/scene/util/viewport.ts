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

/** In screen pixels; (`x`, `y`) is the top-left corner. */
export interface ScreenRect extends Point, Size {}

export const minZoom = 0.25;
export const maxZoom = 4;

const basePixelsPerMetre = 40;
const emptyPlanBounds: Bounds = { minX: 0, minY: 0, maxX: 10, maxY: 8 };

export function getPixelsPerMetre(zoom: number): number {
  'worklet';
  return basePixelsPerMetre * zoom;
}

export function toPixels(planPoint: Point, { zoom, offsetX, offsetY }: Viewport): Point {
  'worklet';
  const scale = getPixelsPerMetre(zoom);
  return { x: planPoint.x * scale + offsetX, y: planPoint.y * scale + offsetY };
}

export function toMetres(screenPoint: Point, { zoom, offsetX, offsetY }: Viewport): Point {
  'worklet';
  const scale = getPixelsPerMetre(zoom);
  return { x: (screenPoint.x - offsetX) / scale, y: (screenPoint.y - offsetY) / scale };
}

export function getRectBounds({ x, y, width, height }: ScreenRect): Bounds {
  return { minX: x, minY: y, maxX: x + width, maxY: y + height };
}

/** Converts bounds in screen pixels to plan metres. */
export function toPlanBounds({ minX, minY, maxX, maxY }: Bounds, viewport: Viewport): Bounds {
  return getBounds([
    toMetres({ x: minX, y: minY }, viewport),
    toMetres({ x: maxX, y: maxY }, viewport),
  ]);
}

/** Converts bounds in plan metres to screen pixels. */
export function toScreenBounds({ minX, minY, maxX, maxY }: Bounds, viewport: Viewport): Bounds {
  return getBounds([
    toPixels({ x: minX, y: minY }, viewport),
    toPixels({ x: maxX, y: maxY }, viewport),
  ]);
}

/** Converts a footprint in plan metres to screen pixels. A circle's `length` becomes its diameter. */
export function toScreenFootprint(footprint: Footprint, viewport: Viewport): Footprint {
  const { shape, width, length, rotation } = footprint;
  const scale = getPixelsPerMetre(viewport.zoom);
  return {
    ...toPixels(footprint, viewport),
    shape,
    width: width * scale,
    length: (shape === 'circle' ? width : length) * scale,
    rotation,
  };
}

/** The part of the plan, in metres, that `rect` shows. */
export function getVisibleBounds(viewport: Viewport, rect: ScreenRect): Bounds {
  return toPlanBounds(getRectBounds(rect), viewport);
}

/** The SVG transform from plan metres to screen pixels. */
export function getViewportTransform({ zoom, offsetX, offsetY }: Viewport): string {
  return `translate(${offsetX} ${offsetY}) scale(${getPixelsPerMetre(zoom)})`;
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
    offsetX: rect.x + rect.width / 2 - center.x * getPixelsPerMetre(zoom),
    offsetY: rect.y + rect.height / 2 - center.y * getPixelsPerMetre(zoom),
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
