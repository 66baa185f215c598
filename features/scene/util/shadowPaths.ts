import type { PlacedItem } from '~/features/plan/model/placedItem';
import { canShade, getShadowPolygon, hasShadow, type Sunlight } from '~/features/sun/util/shadows';
import { doBoundsOverlap, getBounds } from '~/lib/geometry/bounds';
import { intersectConvexPolygons } from '~/lib/geometry/convexClip';
import { getFootprintBounds, toPlanPoint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';

import { getSilhouette } from './itemDrawing';
import { getPolygonPath } from './svgPath';

/** Items are immutable, so a silhouette stays valid while the sun moves. */
const silhouettesByItem = new WeakMap<PlacedItem, Point[]>();

function getPlanSilhouette(item: PlacedItem): Point[] {
  const silhouette =
    silhouettesByItem.get(item) ?? getSilhouette(item).map((point) => toPlanPoint(point, item));
  silhouettesByItem.set(item, silhouette);
  return silhouette;
}

/** The ground shadow shows through a living area and a tarp, and a tree's crown is drawn lit. */
function isShadeDrawnOn({ kind }: PlacedItem): boolean {
  return kind !== 'zone' && kind !== 'tarp' && kind !== 'shade';
}

/** Every polygon is clockwise, so a nonzero fill paints their union and overlaps are not darker. */
export function getGroundShadowPath(items: readonly PlacedItem[], sunlight: Sunlight): string {
  return items
    .filter(hasShadow)
    .map((item) => getPolygonPath(getShadowPolygon(item, sunlight)))
    .join('');
}

/** The parts of items that taller casters shade, as clockwise polygons in plan metres. */
export function getItemShadePolygons(
  items: readonly PlacedItem[],
  sunlight: Sunlight,
): (readonly Point[])[] {
  const shadows = items.filter(hasShadow).map((caster) => {
    const polygon = getShadowPolygon(caster, sunlight);
    return { caster, polygon, bounds: getBounds(polygon) };
  });
  return items.filter(isShadeDrawnOn).flatMap((receiver) => {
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
