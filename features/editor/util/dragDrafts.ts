import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getScreenAngle, rotatePoint } from '~/lib/geometry/angle';
import { toPlanPoint } from '~/lib/geometry/footprint';
import { addPoints, subtractPoints, type Point } from '~/lib/geometry/point';
import { maxSizeM, minSizeM } from '~/lib/items/itemKinds';
import { clamp, roundTo } from '~/lib/math';

import type { EditorState } from '../model/editorState';
import type { Corner, ItemDrag } from '../model/gesture';
import { snapDisplacement } from './alignment';
import { getScale } from './selectors';
import { alignmentTolerancePx, rotationStepDeg, sizeStepM } from './touchTolerances';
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

/** The dragged item as it would be if the touch were released at `point`. It is not normalized. */
export function getDraftAt(drag: ItemDrag, point: Point, state: EditorState): PlacedItem {
  const { item, startPoint } = drag;
  const displacement = subtractPoints(point, startPoint);
  if (drag.kind === 'resizing') return getResizedItem(item, drag.corner, displacement);
  if (drag.kind === 'movingItem') {
    const toleranceM = alignmentTolerancePx / getScale(state);
    const { x, y } = addPoints(item, snapDisplacement(displacement, drag.guides, toleranceM));
    return { ...item, x: roundTo(x, 6), y: roundTo(y, 6) };
  }
  const changeDeg =
    getScreenAngle(subtractPoints(point, item)) - getScreenAngle(subtractPoints(startPoint, item));
  const stepDeg = state.isRotationSnapped ? rotationStepDeg : 1;
  return { ...item, rotation: snapToStep(item.rotation + changeDeg, stepDeg) };
}
