import { cornerSigns } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';

import {
  countSamples,
  createSampleLattice,
  rasterizePolygon,
  removeSamples,
  type SampleLattice,
  type SampleMask,
} from './sampleLattice';
import { visitShadows, type ShadowField } from './shadowField';
import { getShadePlane, type ShadePlane } from './shadows';
import {
  createCircleOutline,
  getFootprintFrame,
  getSolidProfile,
  type FootprintFrame,
  type SolidItem,
} from './solid';

/** An item is in shade from this shade fraction. */
export const inShadeFraction = 0.5;

interface OutlineSamples {
  mask: SampleMask;
  sampleCount: number;
}

/** The area whose shade is measured, prepared once for any number of sun positions. */
export interface ShadeReceiver extends OutlineSamples {
  frame: FootprintFrame;
  plane: ShadePlane;
  lattice: SampleLattice;
  /**
   * The shadow that covered most at the last measurement, which is read first at the next. The order
   * changes no result, but shadows move slowly, so this one often reaches `stopFraction` alone.
   */
  firstShadowIndex: number;
}

const circleOutline = createCircleOutline(32);
const unitLattice = createSampleLattice({
  center: { x: 0, y: 0 },
  axisX: { x: 1, y: 0 },
  axisY: { x: 0, y: 1 },
});
const samplesByOutline = new Map<readonly Point[], OutlineSamples>();

/** `outline` is a constant that spans −1 to 1 on both axes. */
function getOutlineSamples(outline: readonly Point[]): OutlineSamples {
  let samples = samplesByOutline.get(outline);
  if (!samples) {
    const mask = rasterizePolygon(outline, unitLattice);
    samples = { mask, sampleCount: countSamples(mask) };
    samplesByOutline.set(outline, samples);
  }
  return samples;
}

export function createReceiver(item: SolidItem): ShadeReceiver {
  const frame = getFootprintFrame(item);
  const outline = frame.isCircle ? circleOutline : (getSolidProfile(item).outline ?? cornerSigns);
  const { mask, sampleCount } = getOutlineSamples(outline);
  return {
    frame,
    plane: getShadePlane(item),
    lattice: createSampleLattice(frame),
    mask,
    sampleCount,
    firstShadowIndex: 0,
  };
}

/**
 * The share of the receiver's sample points, 0 to 1, that any shadow covers. 1 without sunlight.
 * It reads no further shadow once the share reaches `stopFraction`.
 */
export function measureShade(
  field: ShadowField,
  receiver: ShadeReceiver,
  stopFraction = 1,
): number {
  if (!field.sunlight) return 1;
  let litMask: SampleMask | undefined;
  let shadedCount = 0;
  let maxRemovedCount = 0;
  const addShadow = (polygon: Point[], index: number) => {
    litMask ??= receiver.mask.slice();
    const removedCount = removeSamples(litMask, rasterizePolygon(polygon, receiver.lattice));
    if (removedCount > maxRemovedCount) {
      maxRemovedCount = removedCount;
      receiver.firstShadowIndex = index;
    }
    shadedCount += removedCount;
    return shadedCount < stopFraction * receiver.sampleCount;
  };
  visitShadows(field, receiver, addShadow, receiver.firstShadowIndex);
  return shadedCount / receiver.sampleCount;
}

export function getFieldShadeFraction(field: ShadowField, item: SolidItem): number {
  return measureShade(field, createReceiver(item));
}

export function isInShade(field: ShadowField, receiver: ShadeReceiver): boolean {
  return measureShade(field, receiver, inShadeFraction) >= inShadeFraction;
}
