import type { PlacedItem } from '~/features/plan/model/placedItem';
import { rotatePoint } from '~/lib/geometry/angle';
import { toPlanPoint } from '~/lib/geometry/footprint';
import { subtractPoints, type Point } from '~/lib/geometry/point';
import { maxSizeM, minSizeM } from '~/lib/items/itemKinds';
import { clamp, roundTo } from '~/lib/math';

import type { Corner, DragTransform, Gesture, ItemDrag } from '../model/gesture';
import { snapDisplacement } from './alignment';
import { alignmentTolerancePx, sizeStepM } from './touchTolerances';
import { snapToStep } from './vertexEdits';

// Points are in plan metres. A draft applies the touch's displacement, so a handle keeps its grab offset.

function snapSize(sizeM: number): number {
  return clamp(snapToStep(sizeM, sizeStepM), minSizeM, maxSizeM);
}

/** Moves `corner` and keeps the opposite corner fixed. */
function getResizedItem(item: PlacedItem, corner: Corner, displacement: Point): PlacedItem {
  const localDisplacement = rotatePoint(displacement, -item.rotation);
  const widthChangeM = localDisplacement.x * corner.x;
  const lengthChangeM = localDisplacement.y * corner.y;
  const isCircle = item.shape === 'circle';
  const width = snapSize(
    item.width + (isCircle ? (widthChangeM + lengthChangeM) / 2 : widthChangeM),
  );
  const length = isCircle ? width : snapSize(item.length + lengthChangeM);
  const center = toPlanPoint(
    { x: (corner.x * (width - item.width)) / 2, y: (corner.y * (length - item.length)) / 2 },
    item,
  );
  return { ...item, x: roundTo(center.x, 3), y: roundTo(center.y, 3), width, length };
}

/** What a move or a rotation to `point` does. The UI thread and the store both call it. */
export function getDragTransform(drag: Gesture, point: Point, scale: number): DragTransform {
  'worklet';
  if (drag.kind === 'movingItem') {
    const displacement = { x: point.x - drag.startPoint.x, y: point.y - drag.startPoint.y };
    return {
      ...snapDisplacement(displacement, drag.guides, alignmentTolerancePx / scale),
      rotationDeg: 0,
    };
  }
  if (drag.kind !== 'rotating') return { x: 0, y: 0, rotationDeg: 0 };
  const { item, startPoint, stepDeg } = drag;
  const getAngleDeg = ({ x, y }: Point) => (Math.atan2(y - item.y, x - item.x) * 180) / Math.PI;
  const rotation = item.rotation + getAngleDeg(point) - getAngleDeg(startPoint);
  return { x: 0, y: 0, rotationDeg: Math.round(rotation / stepDeg) * stepDeg - item.rotation };
}

/** The dragged item as it would be if the touch were released at `point`. It is not normalized. */
export function getDraftAt(drag: ItemDrag, point: Point, scale: number): PlacedItem {
  const { item, startPoint } = drag;
  if (drag.kind === 'resizing')
    return getResizedItem(item, drag.corner, subtractPoints(point, startPoint));
  const { x, y, rotationDeg } = getDragTransform(drag, point, scale);
  return {
    ...item,
    x: roundTo(item.x + x, 6),
    y: roundTo(item.y + y, 6),
    rotation: item.rotation + rotationDeg,
  };
}
