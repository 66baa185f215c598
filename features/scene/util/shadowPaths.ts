import type { PlacedItem } from '~/features/plan/model/placedItem';
import { castShadows, visitShadows, type ShadowField } from '~/features/sun/util/shadowField';
import {
  getShadePlane,
  getShadowPolygon,
  hasShadow,
  type Sunlight,
} from '~/features/sun/util/shadows';
import { createSolid, createTrunkSolid, getFootprintFrame } from '~/features/sun/util/solid';
import { intersectConvexPolygons } from '~/lib/geometry/convexClip';
import { toPlanPoint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';

import { getSilhouette } from './itemDrawing';

/** Shadow paths are in whole millimetres, because integers are formatted and parsed fastest. */
export const shadowPathUnitM = 0.001;

type Polygon = readonly Point[];

/** Every polygon is clockwise, so a nonzero fill paints their union and overlaps are not darker. */
export function getShadowPath(polygons: readonly Polygon[]): string {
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

/** Items are immutable, so a value stays valid while the sun moves. */
function cacheByItem<Value>(getValue: (item: PlacedItem) => Value) {
  const valuesByItem = new WeakMap<PlacedItem, Value>();
  return (item: PlacedItem) => {
    const value = valuesByItem.get(item) ?? getValue(item);
    valuesByItem.set(item, value);
    return value;
  };
}

const getSolid = cacheByItem(createSolid);
const getTrunkSolid = cacheByItem(createTrunkSolid);
const getSurface = cacheByItem((item) => ({
  frame: getFootprintFrame(item),
  plane: getShadePlane(item),
  silhouette: getSilhouette(item).map((point) => toPlanPoint(point, item)),
}));

/** The ground shadow shows on flat areas and through a roof, and scenery is drawn lit. */
function isShadeDrawnOn(item: PlacedItem): boolean {
  const { isGround, isRoof, isScenery } = getItemTraits(item);
  return !isGround && !isRoof && !isScenery;
}

export function castItemShadows(
  items: readonly PlacedItem[],
  sunlight: Sunlight | null,
): ShadowField {
  return castShadows(items.filter(hasShadow).map(getSolid), sunlight);
}

/** Includes the shadows that are drawn but not counted: those of trunks and of low items. */
export function getGroundShadowPolygons(
  items: readonly PlacedItem[],
  sunlight: Sunlight | null,
): Polygon[] {
  if (!sunlight) return [];
  const casters = items.filter(hasShadow);
  const trees = casters.filter((item) => getItemTraits(item).hasTrunk);
  return [...casters.map(getSolid), ...trees.map(getTrunkSolid)].map((solid) =>
    getShadowPolygon(solid, sunlight),
  );
}

/** The parts of `receivers` in the shadows that their readouts count, in plan metres. */
export function getItemShadePolygons(
  receivers: readonly PlacedItem[],
  field: ShadowField,
): Polygon[] {
  const polygons: Polygon[] = [];
  for (const receiver of receivers.filter(isShadeDrawnOn)) {
    const surface = getSurface(receiver);
    const { silhouette } = surface;
    visitShadows(field, surface, (shadowPolygon) => {
      const polygon = intersectConvexPolygons(silhouette, shadowPolygon);
      if (polygon.length > 0) polygons.push(polygon);
      // A shadow that leaves the silhouette unclipped covers all of it.
      return polygon !== silhouette;
    });
  }
  return polygons;
}
