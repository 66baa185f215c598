import type { PlacedItem } from '~/features/plan/model/placedItem';
import {
  doBoundsOverlap,
  expandBounds,
  getBoundsAround,
  uniteBounds,
  type Bounds,
} from '~/lib/geometry/bounds';
import type { Point } from '~/lib/geometry/point';
import { getItemTraits } from '~/lib/items/itemTraits';
import { clamp } from '~/lib/math';

import { markerBandPx } from './controlBounds';
import {
  fitViewport,
  getPlanBounds,
  getVisibleBounds,
  panIntoView,
  type ScreenRect,
  type Size,
  type Viewport,
} from './viewport';

/** In a shorter area no band is reserved for the scale bar, which is then drawn over the site. */
const minScaleBarAreaHeightPx = 300;

/** Scenery beyond this fraction of the site's size from it does not widen the view. */
const nearbyFraction = 0.25;
const sceneryRadiusM = 1;

/** The outline, the gear and the centre of each nearby site feature. Trees may be cropped. */
export function getSiteBounds(outline: readonly Point[], items: readonly PlacedItem[]): Bounds {
  const gear = items.filter((item) => !getItemTraits(item).isScenery);
  if (outline.length === 0 && gear.length === 0) return getPlanBounds(outline, items);

  const bounds = getPlanBounds(outline, gear);
  const sizeM = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const nearbyBounds = expandBounds(bounds, nearbyFraction * sizeM);
  return items
    .filter((item) => getItemTraits(item).isScenery && !getItemTraits(item).hasTrunk)
    .map((feature) => getBoundsAround(feature, sceneryRadiusM))
    .filter((featureBounds) => doBoundsOverlap(featureBounds, nearbyBounds))
    .reduce(uniteBounds, bounds);
}

function insetRect(area: Size, topPx: number, sidePx: number, bottomPx: number): ScreenRect {
  const [width, height] = [area.width - 2 * sidePx, area.height - topPx - bottomPx];
  return { xPx: sidePx, yPx: topPx, width, height };
}

/**
 * Zooms out from `viewport` and pans, by the minimum that keeps the outline and the gear `paddingPx`
 * from the edges of `area`. They are placed `cornerPx` from its top or from its sides, whichever
 * shows them larger. Scenery may lie under a marker or a control.
 */
export function clearSiteOfControls(
  viewport: Viewport,
  { outline, items }: { outline: readonly Point[]; items: readonly PlacedItem[] },
  area: Size,
  { paddingPx, cornerPx, minZoom }: { paddingPx: number; cornerPx: number; minZoom: number },
): Viewport {
  const gear = items.filter((item) => !getItemTraits(item).isScenery);
  if (outline.length === 0 && gear.length === 0) return viewport;

  const siteBounds = getPlanBounds(outline, gear);
  const bottomPx = area.height >= minScaleBarAreaHeightPx ? markerBandPx : paddingPx;
  const rectBelow = insetRect(area, cornerPx, paddingPx, bottomPx);
  const rectBetween = insetRect(area, paddingPx, cornerPx, bottomPx);
  const getMaxZoom = (rect: ScreenRect) => fitViewport(siteBounds, rect).zoom;
  const clearRect = getMaxZoom(rectBelow) > getMaxZoom(rectBetween) ? rectBelow : rectBetween;

  const zoom = clamp(getMaxZoom(clearRect), minZoom, viewport.zoom);
  const zoomedViewport = fitViewport(getVisibleBounds(viewport, area), area, {
    zoomRange: [zoom, zoom],
  });
  return panIntoView(zoomedViewport, siteBounds, clearRect);
}
