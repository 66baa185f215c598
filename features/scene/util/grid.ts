import type { Bounds } from '~/lib/geometry/bounds';
import { getMultiples } from '~/lib/math';

import { getPixelsPerMetre } from './viewport';

const minScaleBarLengthPx = 48;
/** A round length is at most 2.5 times the one before it. */
export const maxScaleBarLengthPx = 2.5 * minScaleBarLengthPx;
const roundLengthsM = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
const maxScaleBarLengthM = 1000;

/** A line at each multiple of `spacingM` within `bounds`, in plan metres. */
export function getGridPath({ minX, minY, maxX, maxY }: Bounds, spacingM: number): string {
  return [
    ...getMultiples(minX, maxX, spacingM).map(
      (x) => `M${x} ${Math.floor(minY)}V${Math.ceil(maxY)}`,
    ),
    ...getMultiples(minY, maxY, spacingM).map(
      (y) => `M${Math.floor(minX)} ${y}H${Math.ceil(maxX)}`,
    ),
  ].join('');
}

/** False when 1 m cells would be narrower than 4 px. */
export function isGridVisible(zoom: number): boolean {
  return getPixelsPerMetre(zoom) >= 4;
}

/** The shortest round length that spans at least `minScaleBarLengthPx` on screen. */
export function getScaleBarLength(zoom: number): { lengthM: number; lengthPx: number } {
  const scale = getPixelsPerMetre(zoom);
  const lengthM =
    roundLengthsM.find((candidateM) => candidateM * scale >= minScaleBarLengthPx) ??
    maxScaleBarLengthM;
  return { lengthM, lengthPx: lengthM * scale };
}
