import type { SolarPosition } from '~/features/sun/util/solarPosition';
import { getDirection, rotatePoint, toScreenAngle } from '~/lib/geometry/angle';
import {
  containsBounds,
  doBoundsOverlap,
  expandBounds,
  getBounds,
  type Bounds,
} from '~/lib/geometry/bounds';
import { addPoints, scalePoint, type Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';

import { getScaleBarLength } from './grid';
import { getLabelBounds, getLabelWidth, labelHeightPx } from './labelLayout';
import { findClearestCandidate } from './obstacles';
import { formatPoint } from './svgPath';
import { getRectBounds, type ScreenRect } from './viewport';

// Everything here is in screen pixels. A source angle is the screen angle that the sunlight or the
// wind comes from.

export const markerRadiusPx = 15;
export const northArrowSizePx = 44;
export const scaleBarHeightPx = 24;
/** The distance of the north arrow and the scale bar from the edges of the scene. */
export const compassInsetPx = 10;

const arrowLengthPx = 46;
const arrowHeadSizePx = 7;
const markerInsetXPx = 26;
/** Leaves room for the wind's text above or below its marker. */
const markerInsetYPx = 48;
/** How far a marker may move along its ellipse to clear an obstacle, nearest first. */
const markerShiftsDeg = [0, 9, -9, 18, -18, 27, -27, 36, -36, 45, -45] as const;
const pinLabelGapPx = 12;
const streakSpacingPx = 54;
const streakLengthPx = 20;

export interface MarkerLayout {
  center: Point;
  /** The screen angle of the arrow. */
  arrowAngleDeg: number;
  /** Contains the disc and the arrow. */
  bounds: Bounds;
}

function getArrowPath(tail: Point, tip: Point, angleDeg: number, headSizePx: number): string {
  const [left, right] = [-1, 1].map((sign) =>
    formatPoint(addPoints(tip, rotatePoint({ x: sign * headSizePx, y: headSizePx }, angleDeg))),
  );
  return `M${formatPoint(tail)}L${formatPoint(tip)}M${left}L${formatPoint(tip)}L${right}`;
}

/** A marker's arrow at the screen angle 0, from the origin. */
export const markerArrowPath = getArrowPath(
  { x: 0, y: 0 },
  { x: 0, y: -arrowLengthPx },
  0,
  arrowHeadSizePx,
);

/** Contains a marker at the origin, whichever way its arrow points. */
export const centeredMarkerBounds = expandBounds(getBounds([{ x: 0, y: 0 }]), arrowLengthPx + 4);

/** The point at `angleDeg` from the centre on the ellipse that the markers move along. */
function getMarkerCenter(angleDeg: number, area: ScreenRect): Point {
  const direction = getDirection(angleDeg);
  const radiusX = Math.max(1, area.width / 2 - markerInsetXPx);
  const radiusY = Math.max(1, area.height / 2 - markerInsetYPx);
  const distancePx = 1 / Math.hypot(direction.x / radiusX, direction.y / radiusY);
  const areaCenter = { x: area.x + area.width / 2, y: area.y + area.height / 2 };
  return addPoints(areaCenter, scalePoint(direction, distancePx));
}

/**
 * A disc on the source's side of `area`, with an arrow that points away from the source. `shiftDeg`
 * moves the disc, and the arrow keeps its direction.
 */
function layOutMarker(sourceAngleDeg: number, shiftDeg: number, area: ScreenRect): MarkerLayout {
  const center = getMarkerCenter(sourceAngleDeg + shiftDeg, area);
  const arrowAngleDeg = sourceAngleDeg + 180;
  const headCenter = addPoints(center, scalePoint(getDirection(arrowAngleDeg), arrowLengthPx - 10));
  const marginPx = markerRadiusPx + 2;
  return {
    center,
    arrowAngleDeg,
    bounds: expandBounds(getBounds([center, headCenter]), marginPx),
  };
}

/** On the side of the disc that the arrow leaves free, inside `area` and clear of the north arrow. */
function getMarkerLabelBounds(
  text: string,
  { center }: MarkerLayout,
  sourceAngleDeg: number,
  area: ScreenRect,
): Bounds {
  const isAbove = getDirection(sourceAngleDeg).y < 0.01;
  const y = center.y + (isAbove ? -1 : 1) * (markerRadiusPx + labelHeightPx / 2 + 5);
  const northArrowExtentPx = compassInsetPx + northArrowSizePx + 4;
  const isBesideNorthArrow = y - labelHeightPx / 2 < area.y + northArrowExtentPx;
  const halfWidthPx = getLabelWidth(text) / 2;
  const x = clamp(
    center.x,
    area.x + halfWidthPx + (isBesideNorthArrow ? northArrowExtentPx : 6),
    area.x + area.width - halfWidthPx - 6,
  );
  return getLabelBounds(text, { x, y });
}

function overlapsAny(bounds: Bounds, others: readonly Bounds[]): boolean {
  return others.some((other) => doBoundsOverlap(bounds, other));
}

/** Moves aside for `obstacles`. Null when the sun is at or below the horizon. */
export function layOutSunMarker(
  { azimuthDeg, elevationDeg }: SolarPosition,
  northBearing: number,
  area: ScreenRect,
  obstacles: readonly Bounds[] = [],
): MarkerLayout | null {
  if (elevationDeg <= 0) return null;
  const layOut = (shiftDeg: number) =>
    layOutMarker(toScreenAngle(azimuthDeg, northBearing), shiftDeg, area);
  return layOut(
    findClearestCandidate(markerShiftsDeg, (shiftDeg) => [layOut(shiftDeg).bounds], obstacles),
  );
}

/** Moves aside for `obstacles`, and covers any of them rather than `reservedBounds`. */
export function layOutWindMarker(input: {
  fromDeg: number;
  text: string;
  northBearing: number;
  area: ScreenRect;
  obstacles?: readonly Bounds[];
  reservedBounds?: readonly Bounds[];
}): MarkerLayout & { labelBounds: Bounds } {
  const { fromDeg, text, northBearing, area, obstacles = [], reservedBounds = [] } = input;
  const sourceAngleDeg = toScreenAngle(fromDeg, northBearing);

  function layOut(shiftDeg: number) {
    const layout = layOutMarker(sourceAngleDeg, shiftDeg, area);
    return { ...layout, labelBounds: getMarkerLabelBounds(text, layout, sourceAngleDeg, area) };
  }

  function getCoveredBounds(shiftDeg: number) {
    const { bounds, labelBounds } = layOut(shiftDeg);
    return [bounds, labelBounds];
  }

  const [nearestShiftDeg = 0, ...otherShiftsDeg] = markerShiftsDeg.filter(
    (shiftDeg) => !getCoveredBounds(shiftDeg).some((bounds) => overlapsAny(bounds, reservedBounds)),
  );
  return layOut(
    findClearestCandidate([nearestShiftDeg, ...otherShiftsDeg], getCoveredBounds, obstacles),
  );
}

/** The bounds of `text` above, below or beside `pin`, inside `area` and off `reservedBounds`. */
export function layOutPinLabel(
  text: string,
  pin: Point,
  area: ScreenRect,
  obstacles: readonly Bounds[] = [],
  reservedBounds: readonly Bounds[] = [],
): Bounds {
  const halfWidthPx = getLabelWidth(text) / 2;
  const offsetYPx = labelHeightPx / 2 + pinLabelGapPx;
  const offsetXPx = halfWidthPx + pinLabelGapPx;
  const x = clamp(pin.x, area.x + halfWidthPx + 6, area.x + area.width - halfWidthPx - 6);
  const areaBounds = getRectBounds(area);
  const [first, ...others] = [
    { x, y: pin.y - offsetYPx },
    { x, y: pin.y + offsetYPx },
    { x: pin.x + offsetXPx, y: pin.y },
    { x: pin.x - offsetXPx, y: pin.y },
  ]
    .map((center) => getLabelBounds(text, center))
    .filter((bounds) => containsBounds(areaBounds, bounds) && !overlapsAny(bounds, reservedBounds));
  // The label of a pin that was panned out of view follows it.
  if (!first || !containsBounds(areaBounds, getBounds([pin]))) {
    return getLabelBounds(text, { x: pin.x, y: pin.y - offsetYPx });
  }
  return findClearestCandidate([first, ...others], (bounds) => [bounds], obstacles);
}

export function getScaleBarBounds({ x, y, height }: ScreenRect, zoom: number): Bounds {
  const minX = x + compassInsetPx;
  const maxY = y + height - compassInsetPx;
  return {
    minX,
    minY: maxY - scaleBarHeightPx,
    maxX: minX + getScaleBarLength(zoom).lengthPx,
    maxY,
  };
}

/** The corners of `area` that the north arrow and the scale bar take. */
export function getCompassBounds(area: ScreenRect, zoom: number): Bounds[] {
  const minX = area.x + compassInsetPx;
  const minY = area.y + compassInsetPx;
  return [
    { minX, minY, maxX: minX + northArrowSizePx, maxY: minY + northArrowSizePx },
    getScaleBarBounds(area, zoom),
  ];
}

/** Small arrows in staggered rows across `area`, pointing away from the source. */
export function getStreaksPath(sourceAngleDeg: number, area: ScreenRect): string {
  const arrowAngleDeg = sourceAngleDeg + 180;
  const arrow = scalePoint(getDirection(arrowAngleDeg), streakLengthPx);
  let path = '';
  for (let rowIndex = 0; rowIndex * streakSpacingPx < area.height; rowIndex++) {
    const y = area.y + (rowIndex + 0.5) * streakSpacingPx;
    const firstX = area.x + streakSpacingPx * (rowIndex % 2 === 0 ? 0.25 : 0.75);
    for (let x = firstX; x < area.x + area.width; x += streakSpacingPx) {
      path += getArrowPath({ x, y }, addPoints({ x, y }, arrow), arrowAngleDeg, 3);
    }
  }
  return path;
}
