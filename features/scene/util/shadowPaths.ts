import type { PlacedItem } from '~/features/plan/model/placedItem';
import { canShade, getShadowPolygon, hasShadow, type Sunlight } from '~/features/sun/util/shadows';
import { doBoundsOverlap, getBounds, type Bounds } from '~/lib/geometry/bounds';
import { intersectConvexPolygons } from '~/lib/geometry/convexClip';
import { getFootprintBounds, getFootprintPolygon, toPlanPoint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';

import { getSilhouette } from './itemDrawing';

/** Shadow paths are in whole millimetres, because integers are formatted and parsed fastest. */
export const shadowPathUnitM = 0.001;

function getPolygonsPath(polygons: readonly (readonly Point[])[]): string {
  let path = '';
  for (const polygon of polygons) {
    let command = 'M';
    for (const { x, y } of polygon) {
      path += `${command}${Math.round(x / shadowPathUnitM)} ${Math.round(y / shadowPathUnitM)}`;
      command = 'L';
    }
    path += 'Z';
  }
  return path;
}

/** Items are immutable, so a polygon stays valid while the sun moves. */
function cacheByItem(getPolygon: (item: PlacedItem) => Point[]) {
  const polygonsByItem = new WeakMap<PlacedItem, Point[]>();
  return (item: PlacedItem) => {
    const polygon = polygonsByItem.get(item) ?? getPolygon(item);
    polygonsByItem.set(item, polygon);
    return polygon;
  };
}

const getCachedFootprintPolygon = cacheByItem(getFootprintPolygon);
const getPlanSilhouette = cacheByItem((item) =>
  getSilhouette(item).map((point) => toPlanPoint(point, item)),
);

/** The ground shadow shows through a living area and a tarp, and a tree's crown is drawn lit. */
function isShadeDrawnOn({ kind }: PlacedItem): boolean {
  return kind !== 'zone' && kind !== 'tarp' && kind !== 'shade';
}

export interface Shadow {
  caster: PlacedItem;
  polygon: Point[];
  bounds: Bounds;
}

/** Empty without `sunlight`, when the sun is below the horizon. */
export function getShadows(items: readonly PlacedItem[], sunlight: Sunlight | null): Shadow[] {
  if (!sunlight) return [];
  return items.filter(hasShadow).map((caster) => {
    const polygon = getShadowPolygon(caster, sunlight, getCachedFootprintPolygon(caster));
    return { caster, polygon, bounds: getBounds(polygon) };
  });
}

/** Every polygon is clockwise, so a nonzero fill paints their union and overlaps are not darker. */
export function getGroundShadowPath(shadows: readonly Shadow[]): string {
  return getPolygonsPath(shadows.map(({ polygon }) => polygon));
}

/** The parts of `receivers` that taller casters shade, as clockwise polygons in plan metres. */
export function getItemShadePolygons(
  receivers: readonly PlacedItem[],
  shadows: readonly Shadow[],
): (readonly Point[])[] {
  return receivers.filter(isShadeDrawnOn).flatMap((receiver) => {
    const receiverBounds = getFootprintBounds(receiver);
    return shadows
      .filter(
        ({ caster, bounds }) =>
          canShade(caster, receiver) && doBoundsOverlap(bounds, receiverBounds),
      )
      .map(({ polygon }) => intersectConvexPolygons(getPlanSilhouette(receiver), polygon))
      .filter((polygon) => polygon.length > 0);
  });
}

export function getItemShadePath(
  receivers: readonly PlacedItem[],
  shadows: readonly Shadow[],
): string {
  return getPolygonsPath(getItemShadePolygons(receivers, shadows));
}
