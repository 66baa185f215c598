import { createGrid, scanPolygon, type Grid } from '~/features/sun/util/grid';
import { countBits } from '~/features/sun/util/sampleLattice';
import { createSolids } from '~/features/sun/util/shadowField';
import {
  canShade,
  getShadowPolygon,
  type ShadePlane,
  type Sunlight,
} from '~/features/sun/util/shadows';
import type { SolidItem } from '~/features/sun/util/solid';
import type { Point } from '~/lib/geometry/point';
import type { Task } from '~/lib/runInBatches';

/**
 * Bit `i` of a cell's mask is set when the cell is in shadow at sun sample `i`. The shadows of
 * separate items therefore combine with a bitwise OR, wherever the items are moved.
 */
export interface ShadowMasks {
  grid: Grid;
  masks: Int32Array;
}

export const maxSampleCount = 26;

/** The shadows of `items` on `plane`, within the bounds of `area`. */
export function* computeShadowMasks(
  items: readonly SolidItem[],
  area: readonly Point[],
  { sunlights, plane }: { sunlights: readonly Sunlight[]; plane: ShadePlane },
): Task<ShadowMasks> {
  const grid = createGrid(area, { targetCellCount: 40_000, minCellSizeM: 0.25 });
  const masks = new Int32Array(grid.columnCount * grid.rowCount);
  for (const solid of createSolids(items).filter((caster) => canShade(caster, plane))) {
    for (const [sampleIndex, sunlight] of sunlights.entries()) {
      scanPolygon(grid, getShadowPolygon(solid, sunlight, plane.heightM), (row, start, end) => {
        const rowStart = row * grid.columnCount;
        for (let index = rowStart + start; index < rowStart + end; index++) {
          masks[index] = (masks[index] ?? 0) | (1 << sampleIndex);
        }
      });
      yield 0;
    }
  }
  return { grid, masks };
}

/** 0 outside the grid. */
export function getMaskAt({ grid, masks }: ShadowMasks, x: number, y: number): number {
  const column = (x - grid.originX) / grid.cellSizeM;
  const row = (y - grid.originY) / grid.cellSizeM;
  if (column < 0 || row < 0 || column >= grid.columnCount || row >= grid.rowCount) return 0;
  // `| 0` rounds these non-negative values down without the cost of a call.
  return masks[(row | 0) * grid.columnCount + (column | 0)] ?? 0;
}

/**
 * The number of sun samples at which an item is in shade, from the masks at an odd number of its
 * points. A majority is shade. One point fewer counts a little, so that hill climbing has a gradient.
 */
export function countShadedSamples(pointMasks: readonly number[]): number {
  // Four-bit counters of the shaded points, one for each sample, stored as one mask per binary digit.
  // They start so that a majority of points, less one, carries into `eights`.
  const start = 8 - (pointMasks.length - 1) / 2;
  let ones = start & 1 ? -1 : 0;
  let twos = start & 2 ? -1 : 0;
  let fours = start & 4 ? -1 : 0;
  let eights = 0;
  for (const mask of pointMasks) {
    eights |= fours & twos & ones & mask;
    fours ^= twos & ones & mask;
    twos ^= ones & mask;
    ones ^= mask;
  }
  return 0.8 * countBits(eights & (ones | twos | fours)) + 0.2 * countBits(eights);
}
