import {
  containsBounds,
  expandBounds,
  getBoundsCenter,
  overlapsAny,
  type Bounds,
} from '~/lib/geometry/bounds';
import { clamp } from '~/lib/math';

import { findClearestCandidate } from './obstacles';
import type { Size } from './viewport';

// An annotation is text beside what it describes: the wind's speed, a reading or an item's note.
// Everything here is in screen pixels.

export type Side = 'top' | 'bottom' | 'left' | 'right';

export interface AnnotationConstraints {
  container: Bounds;
  /** An annotation covers as little of these as it can. */
  obstacles?: readonly Bounds[];
  /** An annotation covers none of these. */
  reservedBounds?: readonly Bounds[];
}

const anchorGapPx = 4;

/**
 * A box of `size` on one `side` of `anchor`. It slides along that side to stay in `container`, but
 * not past the anchor's ends.
 */
export function getAdjacentBounds(
  { width, height }: Size,
  anchor: Bounds,
  side: Side,
  container: Bounds,
): Bounds {
  const center = getBoundsCenter(anchor);
  const containedX = clamp(center.x - width / 2, container.minX, container.maxX - width);
  const containedY = clamp(center.y - height / 2, container.minY, container.maxY - height);
  let minX = clamp(containedX, anchor.minX - width, anchor.maxX);
  let minY = clamp(containedY, anchor.minY - height, anchor.maxY);
  if (side === 'top') minY = anchor.minY - anchorGapPx - height;
  if (side === 'bottom') minY = anchor.maxY + anchorGapPx;
  if (side === 'left') minX = anchor.minX - anchorGapPx - width;
  if (side === 'right') minX = anchor.maxX + anchorGapPx;
  return { minX, minY, maxX: minX + width, maxY: minY + height };
}

/** The margin admits bounds that were clamped to `container`, despite rounding error. */
export function isInContainer(bounds: Bounds, container: Bounds): boolean {
  return containsBounds(expandBounds(container, 0.5), bounds);
}

/** The first of the permitted `candidates` that covers least. Undefined when none is permitted. */
export function findClearestBounds(
  candidates: readonly Bounds[],
  { container, obstacles = [], reservedBounds = [] }: AnnotationConstraints,
): Bounds | undefined {
  const [first, ...others] = candidates.filter(
    (bounds) => isInContainer(bounds, container) && !overlapsAny(bounds, reservedBounds),
  );
  return first && findClearestCandidate([first, ...others], (bounds) => bounds, obstacles);
}
