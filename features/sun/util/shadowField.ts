import type { Point } from '~/lib/geometry/point';

import {
  canShade,
  getShadowOffsetM,
  getShadowPolygon,
  getSunlight,
  hasShadow,
  type ShadePlane,
  type Sunlight,
} from './shadows';
import type { SolarPosition } from './solarPosition';
import { createSolid, type FootprintFrame, type Solid, type SolidItem } from './solid';

/** A footprint's box in metres. `along` grows where shadows fall, and `across` is perpendicular. */
interface LightBox {
  minAcross: number;
  maxAcross: number;
  minAlong: number;
  maxAlong: number;
}

/** A solid in one light, with the box of its footprint. */
interface FieldShadow extends LightBox {
  solid: Solid;
  /** The polygon last asked for, and the height of its plane. */
  cached: { planeHeightM: number; polygon: Point[] } | null;
}

/** The shadows at one sun position, prepared for many queries. */
export interface ShadowField {
  /** Null when the sun is down or behind the skyline. */
  sunlight: Sunlight | null;
  shadows: FieldShadow[];
}

function getLightBox(frame: FootprintFrame, { direction }: Sunlight): LightBox {
  const { center, axisX, axisY } = frame;
  const { x, y } = direction;
  const across = center.x * y - center.y * x;
  const along = center.x * x + center.y * y;
  const xAcross = Math.abs(axisX.x * y - axisX.y * x);
  const xAlong = Math.abs(axisX.x * x + axisX.y * y);
  const extentAcross = frame.isCircle
    ? Math.hypot(xAcross, xAlong)
    : xAcross + Math.abs(axisY.x * y - axisY.y * x);
  const extentAlong = frame.isCircle ? extentAcross : xAlong + Math.abs(axisY.x * x + axisY.y * y);
  return {
    minAcross: across - extentAcross,
    maxAcross: across + extentAcross,
    minAlong: along - extentAlong,
    maxAlong: along + extentAlong,
  };
}

/** The solids of the items that cast a shadow. The tallest, which shade most, come first. */
export function createSolids(items: readonly SolidItem[]): Solid[] {
  return items
    .filter(hasShadow)
    .map(createSolid)
    .sort((first, second) => second.topM - first.topM);
}

export function castShadows(solids: readonly Solid[], sunlight: Sunlight | null): ShadowField {
  if (!sunlight) return { sunlight, shadows: [] };
  const shadows = solids.map((solid) => {
    const { minAcross, maxAcross, minAlong, maxAlong } = getLightBox(solid.frame, sunlight);
    return { minAcross, maxAcross, minAlong, maxAlong, solid, cached: null };
  });
  return { sunlight, shadows };
}

export function createShadowField(
  items: readonly SolidItem[],
  solarPosition: SolarPosition,
  northBearing: number,
): ShadowField {
  return castShadows(createSolids(items), getSunlight(solarPosition, northBearing));
}

function getPolygon(shadow: FieldShadow, sunlight: Sunlight, planeHeightM: number): Point[] {
  if (shadow.cached?.planeHeightM !== planeHeightM) {
    const polygon = getShadowPolygon(shadow.solid, sunlight, planeHeightM);
    shadow.cached = { planeHeightM, polygon };
  }
  return shadow.cached.polygon;
}

/**
 * Calls `visit` with each shadow that counts on `plane` and whose box overlaps that of `frame`, in
 * cyclic order from `firstIndex`, until `visit` returns false.
 */
export function visitShadows(
  { sunlight, shadows }: ShadowField,
  { frame, plane }: { frame: FootprintFrame; plane: ShadePlane },
  visit: (polygon: Point[], index: number) => boolean,
  firstIndex = 0,
): void {
  if (!sunlight) return;
  const { minAcross, maxAcross, minAlong, maxAlong } = getLightBox(frame, sunlight);
  const { length } = shadows;
  // This loop runs for every pair of items, and without a JIT an index is faster than an iterator.
  for (let step = firstIndex, endStep = firstIndex + length; step < endStep; step++) {
    const shadow = shadows[step % length];
    if (
      !shadow ||
      shadow.minAcross >= maxAcross ||
      shadow.maxAcross <= minAcross ||
      shadow.minAlong >= maxAlong
    )
      continue;
    const { solid } = shadow;
    const isInRange =
      canShade(solid, plane) &&
      shadow.maxAlong + getShadowOffsetM(solid.topM - plane.heightM, sunlight) > minAlong &&
      shadow.minAlong + getShadowOffsetM(solid.baseM - plane.heightM, sunlight) < maxAlong;
    if (isInRange && !visit(getPolygon(shadow, sunlight, plane.heightM), step % length)) return;
  }
}
