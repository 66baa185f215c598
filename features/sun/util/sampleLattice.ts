import { getDotProduct, scalePoint, type Point } from '~/lib/geometry/point';

import type { FootprintFrame } from './solid';

/** An edge parallel to the rows is misplaced by at most half a row, 0.02 of the footprint. */
const rowCount = 24;
/** Each row is a bit mask in one 32-bit integer. */
const columnCount = 30;
const allColumns = 2 ** columnCount - 1;

/** A set of lattice points: bit `column` of element `row`. */
export type SampleMask = Int32Array;

/** A coordinate of the lattice, in samples, as `offset + x × planX + y × planY`. */
interface LatticeAxis extends Point {
  offset: number;
}

/** Evenly spaced sample points over a footprint's rectangle, each standing for an equal area. */
export interface SampleLattice {
  column: LatticeAxis;
  row: LatticeAxis;
}

function createAxis(center: Point, halfSide: Point, sampleCount: number): LatticeAxis {
  const gradient = scalePoint(halfSide, sampleCount / 2 / getDotProduct(halfSide, halfSide));
  return { ...gradient, offset: (sampleCount - 1) / 2 - getDotProduct(center, gradient) };
}

export function createSampleLattice(frame: Omit<FootprintFrame, 'isCircle'>): SampleLattice {
  return {
    column: createAxis(frame.center, frame.axisX, columnCount),
    row: createAxis(frame.center, frame.axisY, rowCount),
  };
}

/** The index of the first row after a row coordinate, from 0 to `rowCount`. */
function getNextRowIndex(row: number): number {
  return row < 0 ? 0 : row < rowCount ? (row | 0) + 1 : rowCount;
}

/**
 * The lattice points inside a polygon in plan metres. This is even-odd scan conversion: in each row
 * that an edge crosses, it inverts the bits after the crossing.
 */
export function rasterizePolygon(polygon: readonly Point[], lattice: SampleLattice): SampleMask {
  const mask = new Int32Array(rowCount);
  let start = polygon[polygon.length - 1];
  if (!start) return mask;
  const { x: columnX, y: columnY, offset: columnOffset } = lattice.column;
  const { x: rowX, y: rowY, offset: rowOffset } = lattice.row;
  let startRow = rowOffset + start.x * rowX + start.y * rowY;
  let startIndex = getNextRowIndex(startRow);

  for (let vertexIndex = 0, end = polygon[0]; end; end = polygon[++vertexIndex]) {
    const endRow = rowOffset + end.x * rowX + end.y * rowY;
    const endIndex = getNextRowIndex(endRow);
    if (startIndex !== endIndex) {
      const slope =
        ((end.x - start.x) * columnX + (end.y - start.y) * columnY) / (endRow - startRow);
      const firstIndex = startIndex < endIndex ? startIndex : endIndex;
      const limitIndex = startIndex < endIndex ? endIndex : startIndex;
      let column = columnOffset + end.x * columnX + end.y * columnY + (firstIndex - endRow) * slope;
      for (let index = firstIndex; index < limitIndex; index++, column += slope) {
        if (column >= columnCount) continue;
        mask[index] = (mask[index] ?? 0) ^ (column < 0 ? allColumns : allColumns & (-2 << column));
      }
    }
    start = end;
    startRow = endRow;
    startIndex = endIndex;
  }
  return mask;
}

/** The number of set bits, summed in pairs, nibbles and bytes (Warren, Hacker's Delight, 5-1). */
export function countBits(bits: number): number {
  const pairSums = bits - ((bits >> 1) & 0x55555555);
  const nibbleSums = (pairSums & 0x33333333) + ((pairSums >> 2) & 0x33333333);
  return ((nibbleSums + (nibbleSums >> 4)) & 0x0f0f0f0f) % 255;
}

export function countSamples(mask: SampleMask): number {
  return mask.reduce((count, bits) => count + countBits(bits), 0);
}

/** Removes the points of `removedMask` from `mask`, and returns how many of them it held. */
export function removeSamples(mask: SampleMask, removedMask: SampleMask): number {
  let removedCount = 0;
  for (let index = 0; index < rowCount; index++) {
    const bits = mask[index] ?? 0;
    const sharedBits = bits & (removedMask[index] ?? 0);
    if (sharedBits === 0) continue;
    mask[index] = bits ^ sharedBits;
    removedCount += countBits(sharedBits);
  }
  return removedCount;
}
