import { getBounds, getBoundsCenter, uniteBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds, type Footprint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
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
