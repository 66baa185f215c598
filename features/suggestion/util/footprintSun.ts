import type { ShadeMap } from '~/features/sun/util/shadeMap';
import type { Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds, getFootprintPolygon, type Footprint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import { getEdges } from '~/lib/geometry/polygon';
import { toleranceM } from '~/lib/geometry/segment';

/** A run of cells in one row of the map. Its offsets are in cells from the footprint's centre. */
interface Chord {
  rowOffset: number;
  columnOffset: number;
  cellCount: number;
}

/** Evenly spaced chords of a footprint at the origin, each rounded to whole cells. */
function getChords(footprint: Footprint, chordCount: number, cellSizeM: number): Chord[] {
  const { minY, maxY } = getFootprintBounds(footprint);
  const edges = getEdges(getFootprintPolygon(footprint));
  return Array.from({ length: chordCount }, (_, index) => {
    const y = minY + ((index + 0.5) * (maxY - minY)) / chordCount;
    const crossings = edges
      .filter(({ start, end }) => start.y > y !== end.y > y)
      .map(({ start, end }) => start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y));
    const start = Math.min(...crossings) / cellSizeM;
    const end = Math.max(...crossings) / cellSizeM;
    const cellCount = Math.max(1, Math.round(end - start));
    // The centre of the run's first cell.
    const columnOffset = (start + end - cellCount + 1) / 2;
    return { rowOffset: y / cellSizeM, columnOffset, cellCount };
  });
}

/** Element `i` is the sum of the first `i` values. */
function getPrefixSums(values: ArrayLike<number>): Float64Array {
  const sums = new Float64Array(values.length + 1);
  let sum = 0;
  for (let index = 0; index < values.length; index++) sums[index + 1] = sum += values[index] ?? 0;
  return sums;
}

/**
 * The mean over time of a footprint's share in sun equals the mean over the footprint of each
 * point's share of time in sun. With prefix sums of a shade map, a chord takes two array reads.
 * An estimator returns that share times `weight`, or Infinity where `item` leaves `siteBounds`.
 */
export function prepareSunEstimators(
  { grid, sunMinutes, periodMinutes }: ShadeMap,
  siteBounds: Bounds,
  item: Footprint,
) {
  const { originX, originY, cellSizeM, columnCount } = grid;
  const prefixSums = getPrefixSums(sunMinutes);

  return function createEstimator(rotation: number, chordCount: number, weight: number) {
    const footprint = { ...item, x: 0, y: 0, rotation };
    const extent = getFootprintBounds(footprint);
    const minX = siteBounds.minX - extent.minX - toleranceM;
    const maxX = siteBounds.maxX - extent.maxX + toleranceM;
    const minY = siteBounds.minY - extent.minY - toleranceM;
    const maxY = siteBounds.maxY - extent.maxY + toleranceM;
    const chords = getChords(footprint, chordCount, cellSizeM);
    const cellCount = chords.reduce((sum, chord) => sum + chord.cellCount, 0);
    // A period without sun has no minutes, and is all shade.
    const maxSunMinutes = cellCount * periodMinutes || 1;

    return function estimateSun({ x, y }: Point): number {
      if (x < minX || x > maxX || y < minY || y > maxY) return Infinity;
      const column = (x - originX) / cellSizeM;
      const row = (y - originY) / cellSizeM;
      let sunMinutesSum = 0;
      for (const chord of chords) {
        // `| 0` rounds these non-negative values down without the cost of a call.
        const start =
          ((row + chord.rowOffset) | 0) * columnCount + ((column + chord.columnOffset) | 0);
        sunMinutesSum += (prefixSums[start + chord.cellCount] ?? 0) - (prefixSums[start] ?? 0);
      }
      return (weight * sunMinutesSum) / maxSunMinutes;
    };
  };
}
