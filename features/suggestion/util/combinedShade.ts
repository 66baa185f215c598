import type { ShadowSample } from '~/features/sun/util/exposure';
import { countSamples, rasterizePolygon, removeSamples } from '~/features/sun/util/sampleLattice';
import { createReceiver, measureShade } from '~/features/sun/util/shadeFraction';
import { visitShadows } from '~/features/sun/util/shadowField';
import type { SolidItem } from '~/features/sun/util/solid';
import type { Point } from '~/lib/geometry/point';

export interface CombinedShade {
  /** The mean shade fraction that the attached shadows give alone. */
  attachedFraction: number;
  /** The mean shade fraction of both sets, with the item at `position` among the other shadows. */
  measureAt: (position: Point) => number;
}

/** At most `count` evenly spaced elements, each the middle one of those that it stands for. */
export function getEvenSubset<Element>(elements: readonly Element[], count: number): Element[] {
  const stride = Math.max(1, elements.length / count);
  const indexes = Array.from({ length: count }, (_, index) => Math.floor((index + 0.5) * stride));
  return elements.filter((_, index) => indexes.includes(index));
}

/**
 * The shade of `item` from two sets of shadows at the same sun positions. `attachedSamples` keep
 * their position relative to the item, so the points that they leave in sun are found only once.
 */
export function combineShade(
  item: SolidItem,
  attachedSamples: readonly ShadowSample[],
  otherSamples: readonly ShadowSample[],
): CombinedShade {
  const attachedReceiver = createReceiver(item);
  const litMasks = attachedSamples.map(({ field }) => {
    const litMask = attachedReceiver.mask.slice();
    if (!field.sunlight) return litMask.fill(0);
    visitShadows(field, attachedReceiver, (polygon) => {
      removeSamples(litMask, rasterizePolygon(polygon, attachedReceiver.lattice));
      return true;
    });
    return litMask;
  });
  const litCount = litMasks.reduce((sum, litMask) => sum + countSamples(litMask), 0);
  const attachedFraction = 1 - litCount / (attachedReceiver.sampleCount * litMasks.length);

  function measureAt({ x, y }: Point): number {
    const receiver = createReceiver({ ...item, x, y });
    let addedSum = 0;
    otherSamples.forEach(({ field }, index) => {
      receiver.mask = litMasks[index] ?? attachedReceiver.mask;
      if (field.sunlight) addedSum += measureShade(field, receiver);
    });
    return attachedFraction + addedSum / litMasks.length;
  }

  return { attachedFraction, measureAt };
}
