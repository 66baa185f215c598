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

/** A section's shadow, linked to those of the sections below and above it. */
interface CastSection {
  scale: number;
  offsetM: number;
  shiftX: number;
  shiftY: number;
  lower: CastSection | null;
  upper: CastSection | null;
}

/** The lowest section on or above the plane. Null when the plane is above the solid. */
function castSections(solid: Solid, sunlight: Sunlight, planeHeightM: number): CastSection | null {
  const { x, y } = sunlight.direction;
  return getSectionsAbove(solid, planeHeightM).reduceRight<CastSection | null>(
    (upper, { heightM, scale }) => {
      const offsetM = getShadowOffsetM(heightM - planeHeightM, sunlight);
      const section = {
        scale,
        offsetM,
        shiftX: offsetM * x,
        shiftY: offsetM * y,
        lower: null,
        upper,
      };
      if (upper) upper.lower = section;
      return section;
    },
    null,
  );
}

/**
 * The solid's shadow on a horizontal plane: the convex hull of its offset sections, clockwise on
 * screen. Empty when the plane is above the solid.
 *
 * All sections have parallel edges, so the hull needs no sort. Each of its edges belongs to the
 * section that reaches furthest along that edge's normal. At each corner, the walk steps up or down
 * to that section, and every section that it passes adds a vertex.
 */
export function getShadowPolygon(solid: Solid, sunlight: Sunlight, planeHeightM = 0): Point[] {
  const { corners } = solid;
  const { x: directionX, y: directionY } = sunlight.direction;
  const polygon: Point[] = [];
  let section = castSections(solid, sunlight, planeHeightM);
  if (!section) return polygon;

  // Index −1 is the last corner, which only finds the section that the first corner starts at.
  for (let index = -1, corner = corners.at(-1); corner; corner = corners[++index]) {
    const { anchor, offset, normal, normalOffset } = corner;
    const normalAlong = normal.x * directionX + normal.y * directionY;
    for (;;) {
      const { scale, offsetM, shiftX, shiftY, lower, upper }: CastSection = section;
      if (index >= 0)
        polygon.push({
          x: anchor.x + scale * offset.x + shiftX,
          y: anchor.y + scale * offset.y + shiftY,
        });
      if (upper && (upper.scale - scale) * normalOffset > (offsetM - upper.offsetM) * normalAlong)
        section = upper;
      else if (
        lower &&
        (scale - lower.scale) * normalOffset <= (lower.offsetM - offsetM) * normalAlong
      )
        section = lower;
      else break;
    }
  }
  return polygon;
}
