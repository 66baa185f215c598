import { getBoundsAround, type Bounds } from '~/lib/geometry/bounds';
import { toPlanPoint, type Footprint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';

import { getPixelsPerMetre } from './viewport';

export const warningIconRadiusPx = 8;
/** Clears the selection frame, which is drawn over the icon. */
const iconOffsetPx = 13;

/** Beside the middle of the item's right edge, between the corner handles. In plan metres. */
export function getWarningIconCenter(item: Footprint, zoom: number): Point {
  return toPlanPoint({ x: item.width / 2 + iconOffsetPx / getPixelsPerMetre(zoom), y: 0 }, item);
}

/** In plan metres. */
export function getWarningIconBounds(item: Footprint, zoom: number): Bounds {
  const radiusM = warningIconRadiusPx / getPixelsPerMetre(zoom);
  return getBoundsAround(getWarningIconCenter(item, zoom), radiusM);
}
