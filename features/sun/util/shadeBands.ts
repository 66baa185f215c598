import { contours } from 'd3-contour';

import type { Point } from '~/lib/geometry/point';

import type { Grid } from './grid';
import type { ShadeMap } from './shadeMap';

/** The rings, in plan metres, around the ground that has at least this band's sun. Fill even-odd. */
export type ShadeBand = Point[][];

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

/**
 * Divides the period into `bandCount` equal shares, from full shade to full sun. Each band lies
 * inside the one before it, so they are painted in order.
 */
export function getShadeBands(shadeMap: ShadeMap, bandCount: number): ShadeBand[] {
  const { grid, sunMinutes, periodMinutes } = shadeMap;
  // Without the blur, the abrupt edge of a caster's own footprint shows as steps. Values that
  // wrap from one row into the next stay in the grid's margin.
  const values = blurValues(blurValues(sunMinutes, 1), grid.columnCount);
  const generator = contours().size([grid.columnCount, grid.rowCount]);

  return Array.from({ length: bandCount }, (_, bandIndex) => {
    // A period without sun has no band above the first.
    const thresholdMinutes = (Math.max(periodMinutes, 1) * bandIndex) / bandCount;
    const rings = generator.contour(values, thresholdMinutes).coordinates.flat();
    return rings.map((ring) => ring.map((position) => fromGridPosition(position, grid)));
  });
}
