import type { Point } from '~/lib/geometry/point';
import type { Task } from '~/lib/runInBatches';

import { createGrid, getCellIndex, scanPolygon, type Grid, type GridResolution } from './grid';
import { createSolids } from './shadowField';
import { canShade, getShadowPolygon, getSunlight, groundPlane, type ShadePlane } from './shadows';
import type { SolidItem } from './solid';
import { getSunSamples, sampleStepMinutes, type DayPeriod, type SunSite } from './sunSamples';

export interface ShadeMapInput {
  site: SunSite;
  /** A valid polygon. */
  outline: readonly Point[];
  items: readonly SolidItem[];
  dayPeriod: DayPeriod;
  /** The ground by default. With `getShadePlane(item)`, the map holds the sun that `item` would get. */
  plane?: ShadePlane;
  resolution?: GridResolution;
  /** An odd number of sun samples that their middle one stands for; above 1 gives an estimate. */
  sampleStride?: number;
}

export interface ShadeMap {
  grid: Grid;
  /** Minutes of sun at the centre of each cell, row by row. */
  sunMinutes: Int16Array;
  /** Minutes of sun on open ground, which is 0 when the sun never clears the skyline. */
  periodMinutes: number;
}

/** The columns from `start` up to `end`. */
interface Span {
  start: number;
  end: number;
}

/** Records in a row's `changes` that the union of `spans` loses `minutes` of sun. Reorders `spans`. */
function subtractSun(changes: Int16Array, spans: Span[], minutes: number): void {
  let coveredEnd = 0;
  for (const { start, end } of spans.sort((first, second) => first.start - second.start)) {
    if (end <= coveredEnd) continue;
    const firstColumn = start > coveredEnd ? start : coveredEnd;
    changes[firstColumn] = (changes[firstColumn] ?? 0) - minutes;
    if (end < changes.length) changes[end] = (changes[end] ?? 0) + minutes;
    coveredEnd = end;
  }
}

/**
 * Each sun sample records only where shade starts and ends in each row. A running sum at the end
 * turns those changes into totals, in the same array.
 */
export function* computeShadeMap(input: ShadeMapInput): Task<ShadeMap> {
  const { site, outline, items, dayPeriod, plane = groundPlane, sampleStride = 1 } = input;
  const stepMinutes = sampleStride * sampleStepMinutes;
  const grid = createGrid(outline, input.resolution);
  const { columnCount, rowCount } = grid;
  const sunlights = getSunSamples(site, dayPeriod, sampleStride).flatMap(
    ({ solarPosition }) => getSunlight(solarPosition, site.northBearing) ?? [],
  );
  yield 0;
  const solids = createSolids(items).filter((solid) => canShade(solid, plane));
  const sunMinutes = new Int16Array(columnCount * rowCount);
  const rows = Array.from({ length: rowCount }, (_, row) => ({
    values: sunMinutes.subarray(row * columnCount, (row + 1) * columnCount),
    spans: [] as Span[],
  }));

  for (const [sampleIndex, sunlight] of sunlights.entries()) {
    const progress = sampleIndex / sunlights.length;
    for (const solid of solids) {
      yield progress;
      const polygon = getShadowPolygon(solid, sunlight, plane.heightM);
      scanPolygon(grid, polygon, (row, start, end) => rows[row]?.spans.push({ start, end }));
    }
    for (const { values, spans } of rows) {
      if (spans.length === 0) continue;
      subtractSun(values, spans, stepMinutes);
      spans.length = 0;
      yield progress;
    }
  }

  const periodMinutes = sunlights.length * stepMinutes;
  for (const { values } of rows) {
    let minutes = periodMinutes;
    for (let column = 0; column < columnCount; column++)
      values[column] = minutes += values[column] ?? 0;
    yield 1;
  }
  return { grid, sunMinutes, periodMinutes };
}

export function getSunMinutesAt({ grid, sunMinutes }: ShadeMap, point: Point): number {
  return sunMinutes[getCellIndex(grid, point)] ?? 0;
}
