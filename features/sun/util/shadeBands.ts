import { contours } from 'd3-contour';

import type { Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';
import type { Task } from '~/lib/runInBatches';

import { computeShadeMap, type ShadeMap, type ShadeMapInput } from './shadeMap';

/** The rings, in plan metres, around the ground that has at least this band's sun. Fill even-odd. */
export type ShadeBand = Point[][];

export interface BandedShadeMap extends ShadeMap {
  /** From full shade to full sun. Each lies inside the one before it, so paint them in order. */
  bands: ShadeBand[];
}

/** Contours are traced in horizontal strips of about this many cells, which bounds a step's duration. */
const stripCellCount = 8000;

/**
 * The rows from `firstRow` to `lastRow` after a 1-2-1 filter on both axes. Without it, the abrupt
 * edge of a caster's own footprint shows as steps. Values that wrap from one row into the next stay
 * in the grid's margin.
 */
function getBlurredRows(
  { grid, sunMinutes }: ShadeMap,
  firstRow: number,
  lastRow: number,
): number[] {
  const { columnCount } = grid;
  const blurAt = (values: ArrayLike<number>, index: number, stride: number) => {
    const value = values[index] ?? 0;
    return ((values[index - stride] ?? value) + 2 * value + (values[index + stride] ?? value)) / 4;
  };
  const length = (lastRow - firstRow + 1) * columnCount;
  return Array.from({ length }, (_, index) =>
    blurAt(sunMinutes, firstRow * columnCount + index, columnCount),
  ).map((_, index, values) => blurAt(values, index, 1));
}

/** A strip's border has a vertex for every cell, of which only the ends are needed. */
function removeStraightRuns(ring: Point[]): Point[] {
  const vertices: Point[] = [];
  for (const vertex of ring) {
    const run = vertices.slice(-2);
    const isStraight = run.every(({ x }) => x === vertex.x) || run.every(({ y }) => y === vertex.y);
    if (run.length === 2 && isStraight) vertices.pop();
    vertices.push(vertex);
  }
  return vertices;
}

/** The shade map with its contours, for `bandCount` equal shares of the period. */
export function* computeBandedShadeMap(
  input: ShadeMapInput,
  bandCount: number,
): Task<BandedShadeMap> {
  const shadeMap = yield* computeShadeMap(input);
  const { originX, originY, cellSizeM, columnCount, rowCount } = shadeMap.grid;
  const stripRowCount = Math.ceil(stripCellCount / columnCount);
  const bands = Array.from({ length: bandCount }, (): ShadeBand => []);

  // Adjacent strips share a row, and their rings are cut at its centre line so that they abut.
  for (let firstRow = 0; firstRow < rowCount - 1; firstRow += stripRowCount) {
    const lastRow = Math.min(rowCount - 1, firstRow + stripRowCount);
    const values = getBlurredRows(shadeMap, firstRow, lastRow);
    const generator = contours().size([columnCount, lastRow - firstRow + 1]);
    const toPlanPoint = ([column = 0, row = 0]: number[]) => ({
      x: originX + column * cellSizeM,
      y: originY + clamp(firstRow + row, firstRow + 0.5, lastRow + 0.5) * cellSizeM,
    });
    for (const [bandIndex, band] of bands.entries()) {
      yield 1;
      // A period without sun has no band above the first.
      const thresholdMinutes = (Math.max(shadeMap.periodMinutes, 1) * bandIndex) / bandCount;
      const rings = generator.contour(values, thresholdMinutes).coordinates.flat();
      band.push(...rings.map((ring) => removeStraightRuns(ring.map(toPlanPoint))));
    }
    yield 1;
  }
  return { ...shadeMap, bands };
}
