import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { ShadeMap } from '~/features/sun/util/shadeMap';
import { rotatePoint } from '~/lib/geometry/angle';
import type { Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds, type Footprint } from '~/lib/geometry/footprint';
import { scalePoint, type Point } from '~/lib/geometry/point';
import { toleranceM } from '~/lib/geometry/segment';

/** Estimates the mean shade fraction of an item at one rotation. */
export interface ShadeEstimator {
  rotation: number;
  /** −1 where the item would reach past the outline's bounding box. */
  estimateAt(position: Point): number;
}

/** Points spread evenly over the footprint. */
function getProbes(footprint: Footprint, probesPerSide: number): Point[] {
  const { shape, width, length } = footprint;
  const fractions = Array.from(
    { length: probesPerSide },
    (_, index) => (index + 0.5) / probesPerSide - 0.5,
  );
  const xAxis = rotatePoint({ x: width, y: 0 }, footprint.rotation);
  const yAxis = rotatePoint({ x: 0, y: shape === 'rect' ? length : width }, footprint.rotation);
  return fractions
    .flatMap((y) => fractions.map((x) => ({ x, y })))
    .filter(({ x, y }) => shape === 'rect' || Math.hypot(x, y) < 0.5)
    .map(({ x, y }) => ({ x: x * xAxis.x + y * yAxis.x, y: x * xAxis.y + y * yAxis.y }));
}

/**
 * The mean over time of a footprint's shade fraction equals the mean over the footprint of each
 * point's share of time in shade. A shade map therefore scores a position with a few array reads.
 */
export function createShadeEstimator(options: {
  shadeMap: ShadeMap;
  siteBounds: Bounds;
  item: PlacedItem;
  rotation: number;
  probesPerSide: number;
}): ShadeEstimator {
  const { shadeMap, siteBounds, item, rotation, probesPerSide } = options;
  const { grid, sunMinutes, periodMinutes } = shadeMap;
  const { originX, originY, cellSizeM, columnCount } = grid;
  const footprint = { ...item, x: 0, y: 0, rotation };
  const extent = getFootprintBounds(footprint);
  const minX = siteBounds.minX - extent.minX - toleranceM;
  const maxX = siteBounds.maxX - extent.maxX + toleranceM;
  const minY = siteBounds.minY - extent.minY - toleranceM;
  const maxY = siteBounds.maxY - extent.maxY + toleranceM;
  const cellOffsets = getProbes(footprint, probesPerSide).map((probe) =>
    scalePoint(probe, 1 / cellSizeM),
  );
  // A period without sun has no minutes, and is all shade.
  const maxSunMinutes = cellOffsets.length * periodMinutes || 1;

  function estimateAt({ x, y }: Point): number {
    if (x < minX || x > maxX || y < minY || y > maxY) return -1;
    const column = (x - originX) / cellSizeM;
    const row = (y - originY) / cellSizeM;
    let sunMinutesSum = 0;
    // `| 0` rounds these non-negative values down without the cost of a call.
    for (const offset of cellOffsets) {
      sunMinutesSum +=
        sunMinutes[((row + offset.y) | 0) * columnCount + ((column + offset.x) | 0)] ?? 0;
    }
    return 1 - sunMinutesSum / maxSunMinutes;
  }

  return { rotation, estimateAt };
}
