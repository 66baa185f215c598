import type { PlacedItem } from '~/features/plan/model/placedItem';
import { cornerSigns, getCornerPoint, toPlanPoint, type Footprint } from '~/lib/geometry/footprint';
import { getDistance, getMidpoint } from '~/lib/geometry/point';
import type { Segment } from '~/lib/geometry/segment';

import {
  edgeLengthLabelSizePx,
  minTargetSizePx,
  rotateHandleOffsetPx,
  selectionPaddingPx,
  targetRadiusPx,
} from './touchTolerances';

// Drawing and hit testing both read these positions. `scale` is in pixels per metre, and every
// result is in plan metres.

export type LockableFootprint = Footprint & Pick<PlacedItem, 'locked'>;

export function getSelectionFrame(item: Footprint, scale: number): Footprint {
  const paddingM = (2 * selectionPaddingPx) / scale;
  return { ...item, width: item.width + paddingM, length: item.length + paddingM };
}

/** None for an item so small on screen that handles would leave nothing to drag it by. */
export function getResizeHandles(item: LockableFootprint, scale: number) {
  if (item.locked || Math.max(item.width, item.length) * scale < minTargetSizePx) return [];
  const frame = getSelectionFrame(item, scale);
  return cornerSigns.map((corner) => ({ corner, point: getCornerPoint(frame, corner) }));
}

/** The stem from the back of the selection frame to the rotate handle, which is at its end. */
export function getRotateHandleStem(item: LockableFootprint, scale: number): Segment | null {
  if (item.locked) return null;
  const frameDistanceM = getSelectionFrame(item, scale).length / 2;
  const handleDistanceM = Math.max(
    frameDistanceM + rotateHandleOffsetPx / scale,
    minTargetSizePx / scale,
  );
  return {
    start: toPlanPoint({ x: 0, y: -frameDistanceM }, item),
    end: toPlanPoint({ x: 0, y: -handleDistanceM }, item),
  };
}

/** A length label for each edge that has room for one between its two vertex handles. */
export function getEdgeLengthLabels(edges: readonly Segment[], scale: number) {
  const { width, height } = edgeLengthLabelSizePx;
  return edges.flatMap(({ start, end }, index) => {
    const hasRoom =
      Math.abs(end.x - start.x) * scale >= width + targetRadiusPx ||
      Math.abs(end.y - start.y) * scale >= height + targetRadiusPx;
    return hasRoom
      ? [{ index, point: getMidpoint(start, end), lengthM: getDistance(start, end) }]
      : [];
  });
}

export function formatEdgeLength(lengthM: number): string {
  return `${lengthM.toFixed(1)} m`;
}
