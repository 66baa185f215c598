import { roundTo } from '~/lib/math';
import { convertToMetric, type LengthUnit } from '~/lib/units';

/** `width` runs across the direction in which the phone points, and `length` along it. Metres. */
export interface PitchSize {
  width: number;
  length: number;
}

/** Round numbers in each unit, smallest first. */
const dimensionsByUnit: Record<LengthUnit, readonly (readonly [number, number])[]> = {
  m: [
    [6, 8],
    [8, 8],
    [8, 10],
    [10, 8],
    [12, 12],
    [18, 12],
  ],
  ft: [
    [20, 25],
    [25, 25],
    [25, 35],
    [35, 25],
    [40, 40],
    [60, 40],
  ],
};

export function getPitchSizes(lengthUnit: LengthUnit): PitchSize[] {
  const toMetres = (value: number) => roundTo(convertToMetric(value, lengthUnit), 2);
  return dimensionsByUnit[lengthUnit].map(([width, length]) => ({
    width: toMetres(width),
    length: toMetres(length),
  }));
}
