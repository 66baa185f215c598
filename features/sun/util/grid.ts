import { getBounds } from '~/lib/geometry/bounds';
import type { Point } from '~/lib/geometry/point';
import { getEdges } from '~/lib/geometry/polygon';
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

const defaultResolution: GridResolution = { targetCellCount: 6400, minCellSizeM: 0.1 };
/** Keeps the closing edge of each contour outside the outline. */
const marginCellCount = 2;

/** A grid over the outline whose cell count does not grow with the site's area. */
export function createGrid(
  outline: readonly Point[],
  { targetCellCount, minCellSizeM }: GridResolution = defaultResolution,
): Grid {
  const { minX, minY, maxX, maxY } = getBounds(outline);
  const areaM2 = (maxX - minX) * (maxY - minY);
  const cellSizeM = Math.max(minCellSizeM, Math.sqrt(areaM2 / targetCellCount));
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
  // In these units the centre of a cell is at (column, row).
  const vertices = polygon.map(({ x, y }) => ({
    x: (x - originX) / cellSizeM - 0.5,
    y: (y - originY) / cellSizeM - 0.5,
  }));
  const bounds = getBounds(vertices);
  if (bounds.maxX < 0 || bounds.minX > columnCount) return;
  const firstRow = Math.max(0, Math.ceil(bounds.minY));
  const endRow = Math.min(rowCount, Math.ceil(bounds.maxY));
  if (firstRow >= endRow) return;

  const leftColumns = new Int32Array(endRow - firstRow);
  const rightColumns = new Int32Array(endRow - firstRow);
  for (const { start, end } of getEdges(vertices)) {
    // Edges that run down the screen are the right side, and those that run up are the left.
    const isRightSide = end.y > start.y;
    const top = isRightSide ? start : end;
    const bottom = isRightSide ? end : start;
    const columns = isRightSide ? rightColumns : leftColumns;
    const slope = (bottom.x - top.x) / (bottom.y - top.y);
    for (let row = Math.max(firstRow, Math.ceil(top.y)); row < bottom.y && row < endRow; row++) {
      columns[row - firstRow] = Math.ceil(top.x + (row - top.y) * slope);
    }
  }

  leftColumns.forEach((left, index) => {
    const right = rightColumns[index] ?? left;
    const startColumn = left > 0 ? left : 0;
    const endColumn = right < columnCount ? right : columnCount;
    if (startColumn < endColumn) onRow(firstRow + index, startColumn, endColumn);
  });
}
