import { getFootprintPolygon } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import type { Task } from '~/lib/runInBatches';

import { createGrid, getCellIndex, scanPolygon, type Grid, type GridResolution } from './grid';
import { getShadowPolygon, getSunlight, isShadeCaster, type ShadowCaster } from './shadows';
import { mergeSpans, type Span } from './spans';
import { getSunSamples, sampleStepMinutes, type DayPeriod, type SunSite } from './sunSamples';

export interface ShadeMapInput {
  site: SunSite;
  /** A valid polygon. */
  outline: readonly Point[];
  items: readonly ShadowCaster[];
  dayPeriod: DayPeriod;
  resolution?: GridResolution;
  /** An odd number of sun samples that their middle one stands for; above 1 gives an estimate. */
  sampleStride?: number;
}

export interface ShadeMap {
  grid: Grid;
  /** Minutes of sun at the centre of each cell, row by row. */
  sunMinutes: number[];
  /** Minutes of sun on open ground. */
  periodMinutes: number;
}

/** For each row, the spans of columns that `polygons` cover. Spans may overlap. */
function getRowSpans(grid: Grid, polygons: readonly Point[][]): Span[][] {
  const rowSpans = Array.from({ length: grid.rowCount }, (): Span[] => []);
  for (const polygon of polygons) {
    scanPolygon(grid, polygon, (row, start, end) => rowSpans[row]?.push({ start, end }));
  }
  return rowSpans;
}

/**
 * Yields its progress, 0 to 1, after each sample time. A sample records only where shade starts
 * and ends in each row; one running sum at the end turns those changes into totals.
 */
export function* computeShadeMap(input: ShadeMapInput): Task<ShadeMap> {
  const { site, outline, items, dayPeriod, sampleStride = 1 } = input;
  const stepMinutes = sampleStride * sampleStepMinutes;
  const grid = createGrid(outline, input.resolution);
  const casters = items
    .filter(isShadeCaster)
    .map((caster) => ({ caster, footprintPolygon: getFootprintPolygon(caster) }));
  const sunlights = getSunSamples(site, dayPeriod, sampleStride).flatMap(
    ({ solarPosition }) => getSunlight(solarPosition, site.northBearing) ?? [],
  );
  const cellCount = grid.columnCount * grid.rowCount;
  // One more than the cells, for a span that ends with the last row.
  const changes = new Int32Array(cellCount + 1);

  for (const [sampleIndex, sunlight] of sunlights.entries()) {
    const polygons = casters.map(({ caster, footprintPolygon }) =>
      getShadowPolygon(caster, sunlight, footprintPolygon),
    );
    getRowSpans(grid, polygons).forEach((spans, row) => {
      const rowStart = row * grid.columnCount;
      for (const { start, end } of mergeSpans(spans)) {
        changes[rowStart + start] = (changes[rowStart + start] ?? 0) - stepMinutes;
        changes[rowStart + end] = (changes[rowStart + end] ?? 0) + stepMinutes;
      }
    });
    yield (sampleIndex + 1) / sunlights.length;
  }

  const periodMinutes = sunlights.length * stepMinutes;
  let minutes = periodMinutes;
  const sunMinutes = Array.from(changes.subarray(0, cellCount), (change) => (minutes += change));
  return { grid, sunMinutes, periodMinutes };
}

export function getSunMinutesAt({ grid, sunMinutes }: ShadeMap, point: Point): number {
  return sunMinutes[getCellIndex(grid, point)] ?? 0;
}
