import { getDirection, toScreenAngle } from '~/lib/geometry/angle';
import { cornerSigns, toPlanPoint, type Footprint } from '~/lib/geometry/footprint';
import { addPoints, scalePoint, type Point } from '~/lib/geometry/point';
import type { Segment } from '~/lib/geometry/segment';

import type { PlacedItem } from '../model/placedItem';
import type { PlanWind } from '../model/plan';

export const fireClearanceM = 3;

const smokeLengthM = 7;
const smokeArcAnglesDeg = [-20, -10, 0, 10, 20];
const circleGuyLineCount = 8;

/** Each line runs from the footprint (`start`) to its peg (`end`). Empty without a margin. */
export function getGuyLines(item: Footprint & Pick<PlacedItem, 'guyLineMarginM'>): Segment[] {
  const { guyLineMarginM, shape, width, length } = item;
  if (!guyLineMarginM) return [];

  const isCircle = shape === 'circle';
  const directions = isCircle
    ? Array.from({ length: circleGuyLineCount }, (_, index) =>
        // Half a step keeps the door, at 180°, between two lines.
        getDirection((360 * (index + 0.5)) / circleGuyLineCount),
      )
    : cornerSigns;
  return directions.map((direction) => {
    const anchor = {
      x: (direction.x * width) / 2,
      y: (direction.y * (isCircle ? width : length)) / 2,
    };
    const peg = addPoints(anchor, scalePoint(direction, guyLineMarginM));
    return { start: toPlanPoint(anchor, item), end: toPlanPoint(peg, item) };
  });
}

/** The circle that reaches `fireClearanceM` beyond the fire pit's rim. */
export function getFireClearance({ x, y, shape, width, length }: Footprint): Footprint {
  const diameterM = (shape === 'circle' ? width : Math.hypot(width, length)) + 2 * fireClearanceM;
  return { shape: 'circle', x, y, width: diameterM, length: diameterM, rotation: 0 };
}

/** A sector that opens downwind from the fire pit's centre. Empty without a wind, or in a calm. */
export function getSmokePolygon(
  { x, y }: Point,
  wind: Pick<PlanWind, 'fromDeg' | 'speedMs'> | undefined,
  northBearing: number,
): Point[] {
  if (!wind || wind.speedMs === 0) return [];
  const downwindAngleDeg = toScreenAngle(wind.fromDeg + 180, northBearing);
  const arc = smokeArcAnglesDeg.map((angleDeg) =>
    addPoints({ x, y }, scalePoint(getDirection(downwindAngleDeg + angleDeg), smokeLengthM)),
  );
  return [{ x, y }, ...arc];
}
