import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getScreenAngle, rotatePoint } from '~/lib/geometry/angle';
import { toPlanPoint } from '~/lib/geometry/footprint';
import { addPoints, subtractPoints, type Point } from '~/lib/geometry/point';
import { maxSizeM, minSizeM } from '~/lib/items/itemKinds';
import { clamp, roundTo } from '~/lib/math';

import type { Corner } from '../model/gesture';
import { normalizeItem } from './itemEdits';
import { rotationStepDeg, sizeStepM } from './touchTolerances';
import { snapToStep } from './vertexEdits';

/** In plan metres. A draft applies the touch's displacement, so a handle keeps its grab offset. */
export interface Drag {
  startPoint: Point;
  point: Point;
}

export function getDisplacement({ startPoint, point }: Drag): Point {
  return subtractPoints(point, startPoint);
}

export function getMovedItem(item: PlacedItem, displacement: Point): PlacedItem {
  const { x, y } = addPoints(item, displacement);
  return normalizeItem({ ...item, x: roundTo(x, 6), y: roundTo(y, 6) });
}

export function getRotatedItem(item: PlacedItem, drag: Drag, isSnapped: boolean): PlacedItem {
  const rotationChangeDeg =
    getScreenAngle(subtractPoints(drag.point, item)) -
    getScreenAngle(subtractPoints(drag.startPoint, item));
  const rotation = snapToStep(item.rotation + rotationChangeDeg, isSnapped ? rotationStepDeg : 1);
  return normalizeItem({ ...item, rotation });
}

function snapSize(sizeM: number): number {
  return clamp(snapToStep(sizeM, sizeStepM), minSizeM, maxSizeM);
}

/** Moves `corner` and keeps the opposite corner fixed. */
export function getResizedItem(item: PlacedItem, corner: Corner, drag: Drag): PlacedItem {
  const localDisplacement = rotatePoint(getDisplacement(drag), -item.rotation);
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
  return normalizeItem({
    ...item,
    x: roundTo(center.x, 3),
    y: roundTo(center.y, 3),
    width,
    length,
  });
}
