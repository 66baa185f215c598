import { getDirection, toRadians, toScreenAngle } from '~/lib/geometry/angle';
import type { Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';

import { isSunVisible, type SolarPosition } from './solarPosition';
import { getSectionsAbove, type Solid, type SolidItem } from './solid';

/** The light of a visible sun, in the plan's frame. */
export interface Sunlight {
  /** The unit vector toward which shadows fall. */
  direction: Point;
  shadowLengthPerHeight: number;
}

/** Where an item's shade is measured, and which solids count there. */
export interface ShadePlane {
  heightM: number;
  /** A solid counts if its top is above this height. */
  minCasterHeightM: number;
  /** The item whose own solid does not count. */
  excludedItemId: string | null;
}

const maxShadowOffsetM = 200;

/** Only a solid above 1.2 m shades a seated person. Lower shadows are drawn, not counted. */
export const groundPlane: ShadePlane = { heightM: 0, minCasterHeightM: 1.2, excludedItemId: null };

/** Null when the sun is at or below the skyline, where it casts no shadow. */
export function getSunlight(solarPosition: SolarPosition, northBearing: number): Sunlight | null {
  if (!isSunVisible(solarPosition)) return null;
  return {
    direction: getDirection(toScreenAngle(solarPosition.azimuthDeg + 180, northBearing)),
    shadowLengthPerHeight: 1 / Math.tan(toRadians(solarPosition.elevationDeg)),
  };
}

export function hasShadow(item: SolidItem): boolean {
  return item.castsShadow && item.heightM > 0;
}

/** A roof stands for the ground under it, which its own shadow covers too. */
export function getShadePlane(item: SolidItem): ShadePlane {
  const { shadePlaneShare, isRoof } = getItemTraits(item);
  if (isRoof) return groundPlane;
  if (shadePlaneShare === 0) return { ...groundPlane, excludedItemId: item.id };
  const heightM = item.heightM * shadePlaneShare;
  return { heightM, minCasterHeightM: heightM, excludedItemId: item.id };
}

/** True when the solid's shadow counts as shade on `plane`. */
export function canShade(solid: Solid, plane: ShadePlane): boolean {
  return solid.topM > plane.minCasterHeightM && solid.itemId !== plane.excludedItemId;
}

/** How far the shadow of a point `heightM` above a plane lands from the point's foot. */
export function getShadowOffsetM(heightM: number, sunlight: Sunlight): number {
  const offsetM = heightM * sunlight.shadowLengthPerHeight;
  return offsetM < maxShadowOffsetM ? offsetM : maxShadowOffsetM;
}

/**
 * The solid's shadow on a horizontal plane: the convex hull of its offset sections, clockwise on
 * screen. Empty when the plane is above the solid.
 *
 * All sections have parallel edges, so the hull needs no sort. For each edge of the outline it takes
 * the section that reaches furthest along the edge's normal, and at each corner it steps through
 * the sections between those of the two adjacent edges.
 */
export function getShadowPolygon(solid: Solid, sunlight: Sunlight, planeHeightM = 0): Point[] {
  const { x: directionX, y: directionY } = sunlight.direction;
  const sections = getSectionsAbove(solid, planeHeightM).map(({ heightM, scale }) => ({
    scale,
    offsetM: getShadowOffsetM(heightM - planeHeightM, sunlight),
  }));

  const outerIndexes = solid.corners.map(({ normal, normalOffset }) => {
    const normalAlong = normal.x * directionX + normal.y * directionY;
    let outerIndex = 0;
    let maxReach = -Infinity;
    for (let index = 0, section = sections[0]; section; section = sections[++index]) {
      const reach = section.scale * normalOffset + section.offsetM * normalAlong;
      if (reach <= maxReach) continue;
      maxReach = reach;
      outerIndex = index;
    }
    return outerIndex;
  });

  const polygon: Point[] = [];
  let index = outerIndexes.at(-1) ?? 0;
  solid.corners.forEach(({ anchor, offset }, cornerIndex) => {
    const endIndex = outerIndexes[cornerIndex] ?? index;
    for (let section = sections[index]; section; section = sections[index]) {
      polygon.push({
        x: anchor.x + section.scale * offset.x + section.offsetM * directionX,
        y: anchor.y + section.scale * offset.y + section.offsetM * directionY,
      });
      if (index === endIndex) break;
      index += index < endIndex ? 1 : -1;
    }
  });
  return polygon;
}
