import { getBounds } from '~/lib/geometry/bounds';
import type { Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';

/** Square cells in rows. (`originX`, `originY`) is the top-left corner of the first, in metres. */
export interface Grid {
  originX: number;
  originY: number;
  cellSizeM: number;
  columnCount: number;
  rowCount: number;
}

export interface GridResolution {
  targetCellCount: number;
  minCellSizeM: number;
}

/** Wider cells lose the shadow of a tree between their centres. */
const maxCellSizeM = 1;
/** Bounds memory and time, and overrides `maxCellSizeM` on a site over 700 m square. */
const maxCellCount = 500_000;
const defaultResolution: GridResolution = { targetCellCount: 6400, minCellSizeM: 0.1 };
/** Keeps the closing edge of each contour outside the outline. */
const marginCellCount = 2;

/** A grid over the outline with `targetCellCount` cells, within the limits of the cell size. */
export function createGrid(
  outline: readonly Point[],
  { targetCellCount, minCellSizeM }: GridResolution = defaultResolution,
): Grid {
  const { minX, minY, maxX, maxY } = getBounds(outline);
  const areaM2 = (maxX - minX) * (maxY - minY);
  const cellSizeM = Math.max(
    clamp(Math.sqrt(areaM2 / targetCellCount), minCellSizeM, maxCellSizeM),
    Math.sqrt(areaM2 / maxCellCount),
  );
  return {
    originX: minX - marginCellCount * cellSizeM,
    originY: minY - marginCellCount * cellSizeM,
    cellSizeM,
    columnCount: Math.ceil((maxX - minX) / cellSizeM) + 2 * marginCellCount,
    rowCount: Math.ceil((maxY - minY) / cellSizeM) + 2 * marginCellCount,
  };
}

/** The row-major index of the cell nearest to `point`. */
export function getCellIndex(grid: Grid, point: Point): number {
  const column = Math.floor((point.x - grid.originX) / grid.cellSizeM);
  const row = Math.floor((point.y - grid.originY) / grid.cellSizeM);
  return (
    clamp(row, 0, grid.rowCount - 1) * grid.columnCount + clamp(column, 0, grid.columnCount - 1)
  );
}

/**
 * Scan conversion: calls `onRow` with the columns, `end` excluded, whose cell centres lie in a
 * convex polygon that runs clockwise on screen.
 */
export function scanPolygon(
  grid: Grid,
  polygon: readonly Point[],
  onRow: (row: number, start: number, end: number) => void,
): void {
  const { originX, originY, cellSizeM, columnCount, rowCount } = grid;
  const bounds = getBounds(polygon);
  if (bounds.maxX < originX || bounds.minX > originX + columnCount * cellSizeM) return;
  // Columns and rows are counted from the centre of the first cell.
  const firstCenterX = originX + cellSizeM / 2;
  const firstCenterY = originY + cellSizeM / 2;
  const firstRow = Math.max(0, Math.ceil((bounds.minY - firstCenterY) / cellSizeM));
  const endRow = Math.min(rowCount, Math.ceil((bounds.maxY - firstCenterY) / cellSizeM));
  let start = polygon.at(-1);
  if (!start || firstRow >= endRow) return;

  const leftColumns = new Int32Array(endRow - firstRow);
  const rightColumns = new Int32Array(endRow - firstRow);
  for (const end of polygon) {
    // Edges that run down the screen are the right side, and those that run up are the left.
    const isRightSide = end.y > start.y;
    const top = isRightSide ? start : end;
    const bottom = isRightSide ? end : start;
    const columns = isRightSide ? rightColumns : leftColumns;
    const slope = (bottom.x - top.x) / (bottom.y - top.y);
    const topColumn = (top.x - firstCenterX) / cellSizeM;
    const topRow = (top.y - firstCenterY) / cellSizeM;
    const bottomRow = (bottom.y - firstCenterY) / cellSizeM;
    for (let row = topRow > 0 ? Math.ceil(topRow) : 0; row < bottomRow && row < endRow; row++) {
      columns[row - firstRow] = Math.ceil(topColumn + (row - topRow) * slope);
    }
    start = end;
  }
  for (let row = firstRow; row < endRow; row++) {
    const left = leftColumns[row - firstRow] ?? 0;
    const right = rightColumns[row - firstRow] ?? 0;
    const startColumn = left > 0 ? left : 0;
    const endColumn = right < columnCount ? right : columnCount;
    if (startColumn < endColumn) onRow(row, startColumn, endColumn);
  }
}
