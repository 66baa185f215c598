import type { Bounds } from '~/lib/geometry/bounds';
import { getMultiples } from '~/lib/math';
import { convertToMetric, type LengthUnit } from '~/lib/units';

import { getPixelsPerMetre } from './viewport';

const minScaleBarLengthPx = 48;
const roundLengths = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000];
const maxRoundLength = 5000;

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
export function isGridVisible(pixelsPerMetre: number): boolean {
  return pixelsPerMetre >= 4;
}

/** The shortest length that is round in `unit` and spans at least `minScaleBarLengthPx`. */
export function getScaleBarLength(
  zoom: number,
  unit: LengthUnit,
): { lengthM: number; lengthPx: number } {
  const pixelsPerUnit = convertToMetric(1, unit) * getPixelsPerMetre(zoom);
  const length =
    roundLengths.find((candidate) => candidate * pixelsPerUnit >= minScaleBarLengthPx) ??
    maxRoundLength;
  return { lengthM: convertToMetric(length, unit), lengthPx: length * pixelsPerUnit };
}
