import { getDirection, toScreenAngle } from '~/lib/geometry/angle';
import { getBoundsAround, getBoundsCenter, uniteBounds, type Bounds } from '~/lib/geometry/bounds';
import { addPoints, getDistance, scalePoint, type Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';
import { lengthUnits } from '~/lib/units';

import type { DirectionMarker } from '../model/overlay';
import { getScaleBarLength, maxScaleBarLengthPx } from './grid';
import { getRectBounds, type ScreenRect } from './viewport';

// The sun and wind markers move along a track just inside the edges of the scene. It has a gap at
// each corner, where the controls are. Everything here is in screen pixels.

export const markerRadiusPx = 15;
/** The width of the band along each edge that contains a marker's disc, and the scale bar. */
export const markerBandPx = 37;
/** The distance of the north arrow and the scale bar from the edges of the scene. */
export const compassInsetPx = 10;
export const markerArrowLengthPx = 36;
export const northArrowSizePx = 44;
export const scaleBarHeightPx = 24;
/** The extent of a round control from the two edges at its corner, including a gap. */
export const cornerControlExtentPx = 58;

/** A circle at this distance from the disc's centre, with this radius, contains the arrowhead. */
const arrowHeadCircle = { distancePx: markerArrowLengthPx - 6, radiusPx: 10.5 };
const markerShiftsDeg = [0, 9, -9, 18, -18, 27, -27, 36, -36, 45, -45];
const trackInsetPx = 19;
const cornerGapPx = cornerControlExtentPx + trackInsetPx;
const scaleBarGapPx = compassInsetPx + maxScaleBarLengthPx + trackInsetPx;

/** Where the ray from the centre of `area` at the screen angle `angleDeg` meets the track's lines. */
function getRayEnd(angleDeg: number, area: ScreenRect, center: Point): Point {
  const direction = getDirection(angleDeg);
  const distancePx = Math.min(
    Math.max(1, area.width / 2 - trackInsetPx) / Math.abs(direction.x),
    Math.max(1, area.height / 2 - trackInsetPx) / Math.abs(direction.y),
  );
  return addPoints(center, scalePoint(direction, distancePx));
}

/** The point of the track that is nearest to the screen angle `angleDeg` from the centre of `area`. */
function getTrackPoint(angleDeg: number, area: ScreenRect): Point {
  const bounds = getRectBounds(area);
  const { minX, minY, maxX, maxY } = bounds;
  const center = getBoundsCenter(bounds);
  const target = getRayEnd(angleDeg, area, center);
  const isUpperHalf = target.y < center.y;
  const verticalGapPx = Math.min(cornerGapPx, area.height / 2);
  const horizontalEdgePoint = {
    x: clamp(target.x, minX + (isUpperHalf ? cornerGapPx : scaleBarGapPx), maxX - cornerGapPx),
    y: isUpperHalf ? minY + trackInsetPx : maxY - trackInsetPx,
  };
  const verticalEdgePoint = {
    x: target.x < center.x ? minX + trackInsetPx : maxX - trackInsetPx,
    y: clamp(target.y, minY + verticalGapPx, maxY - verticalGapPx),
  };
  return getDistance(target, horizontalEdgePoint) < getDistance(target, verticalEdgePoint)
    ? horizontalEdgePoint
    : verticalEdgePoint;
}

/** Positions on the track, nearest to the source first. The arrow points away from the source. */
export function getMarkerPositions(
  sourceBearingDeg: number,
  northBearing: number,
  area: ScreenRect,
): DirectionMarker[] {
  const sourceAngleDeg = toScreenAngle(sourceBearingDeg, northBearing);
  const arrowAngleDeg = sourceAngleDeg + 180;
  const headOffset = scalePoint(getDirection(arrowAngleDeg), arrowHeadCircle.distancePx);
  return markerShiftsDeg.map((shiftDeg) => {
    const center = getTrackPoint(sourceAngleDeg + shiftDeg, area);
    const bounds = uniteBounds(
      getBoundsAround(center, markerRadiusPx + 2),
      getBoundsAround(addPoints(center, headOffset), arrowHeadCircle.radiusPx),
    );
    return { center, sourceBearingDeg, arrowAngleDeg, bounds };
  });
}

/** The north arrow (top left), the scale bar (bottom left) and the buttons in the right corners. */
export function getControlBounds(area: ScreenRect, zoom: number): Bounds[] {
  const { minX, minY, maxX, maxY } = getRectBounds(area);
  const radiusPx = northArrowSizePx / 2;
  const insetPx = compassInsetPx + radiusPx;
  const scaleBarLengthsPx = lengthUnits.map((unit) => getScaleBarLength(zoom, unit).lengthPx);
  return [
    getBoundsAround({ x: minX + insetPx, y: minY + insetPx }, radiusPx),
    getBoundsAround({ x: maxX - insetPx, y: minY + insetPx }, radiusPx),
    getBoundsAround({ x: maxX - insetPx, y: maxY - insetPx }, radiusPx),
    {
      minX: minX + compassInsetPx,
      minY: maxY - compassInsetPx - scaleBarHeightPx,
      maxX: minX + compassInsetPx + Math.max(...scaleBarLengthsPx),
      maxY: maxY - compassInsetPx,
    },
  ];
}
