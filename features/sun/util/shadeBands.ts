import { contours } from 'd3-contour';

import type { Point } from '~/lib/geometry/point';
import type { Task } from '~/lib/runInBatches';

import type { Grid } from './grid';
import { computeShadeMap, type ShadeMap, type ShadeMapInput } from './shadeMap';

/** The rings, in plan metres, around the ground that has at least this band's sun. Fill even-odd. */
export type ShadeBand = Point[][];

export interface BandedShadeMap extends ShadeMap {
  /** From full shade to full sun. Each lies inside the one before it, so paint them in order. */
  bands: ShadeBand[];
}

/** A 1-2-1 filter over the neighbours `stride` cells away. */
function blurValues(values: number[], stride: number): number[] {
  return values.map(
    (value, index) =>
      ((values[index - stride] ?? value) + 2 * value + (values[index + stride] ?? value)) / 4,
  );
}

function fromGridPosition([column = 0, row = 0]: number[], grid: Grid): Point {
  return { x: grid.originX + column * grid.cellSizeM, y: grid.originY + row * grid.cellSizeM };
}

/** The shade map with its contours, for `bandCount` equal shares of the period. */
export function* computeBandedShadeMap(
  input: ShadeMapInput,
  bandCount: number,
): Task<BandedShadeMap> {
  const shadeMap = yield* computeShadeMap(input);
  const { grid, sunMinutes, periodMinutes } = shadeMap;
  // Without the blur, the abrupt edge of a caster's own footprint shows as steps. Values that
  // wrap from one row into the next stay in the grid's margin.
  const values = blurValues(blurValues(sunMinutes, 1), grid.columnCount);
  const generator = contours().size([grid.columnCount, grid.rowCount]);

  const bands: ShadeBand[] = [];
  for (let bandIndex = 0; bandIndex < bandCount; bandIndex++) {
    yield 1;
    // A period without sun has no band above the first.
    const thresholdMinutes = (Math.max(periodMinutes, 1) * bandIndex) / bandCount;
    const rings = generator.contour(values, thresholdMinutes).coordinates.flat();
    bands.push(rings.map((ring) => ring.map((position) => fromGridPosition(position, grid))));
  }
  return { ...shadeMap, bands };
}
