import type { SolarPosition } from '~/features/sun/util/solarPosition';
import { getDirection, rotatePoint, toScreenAngle } from '~/lib/geometry/angle';
import {
  expandBounds,
  getBoundsAround,
  overlapsAny,
  uniteBounds,
  type Bounds,
} from '~/lib/geometry/bounds';
import { addPoints, scalePoint, type Point } from '~/lib/geometry/point';

import { findClearestBounds, getAdjacentBounds, type Side } from './annotationLayout';
import { getScaleBarLength } from './grid';
import { getLabelBounds, getLabelSize } from './labelLayout';
import { compassInsetPx, getTrackPoint, markerRadiusPx } from './markerTrack';
import { findClearestCandidate } from './obstacles';
import { formatPoint } from './svgPath';
import { getRectBounds, type ScreenRect } from './viewport';

// Everything here is in screen pixels. A source angle is the screen angle that the sunlight or the
// wind comes from.

export const northArrowSizePx = 44;
export const scaleBarHeightPx = 24;

const arrowLengthPx = 36;
const arrowHeadSizePx = 7;
/** A circle this far from the disc's centre, with this radius, contains the arrowhead's stroke. */
const arrowHeadCircle = { distancePx: arrowLengthPx - 6, radiusPx: 10.5 };
/** How far a marker may move along its track to clear an obstacle, nearest first. */
const markerShiftsDeg = [0, 9, -9, 18, -18, 27, -27, 36, -36, 45, -45] as const;
const labelInsetPx = 6;
const pinClearancePx = 8;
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
export const centeredMarkerBounds = getBoundsAround({ x: 0, y: 0 }, arrowLengthPx + 4);

/**
 * A disc on the source's side of `area`, with an arrow that points away from the source. `shiftDeg`
 * moves the disc, and the arrow keeps its direction.
 */
function layOutMarker(sourceAngleDeg: number, shiftDeg: number, area: ScreenRect): MarkerLayout {
  const center = getTrackPoint(sourceAngleDeg + shiftDeg, area);
  const arrowAngleDeg = sourceAngleDeg + 180;
  const headOffset = scalePoint(getDirection(arrowAngleDeg), arrowHeadCircle.distancePx);
  const bounds = uniteBounds(
    getBoundsAround(center, markerRadiusPx + 2),
    getBoundsAround(addPoints(center, headOffset), arrowHeadCircle.radiusPx),
  );
  return { center, arrowAngleDeg, bounds };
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
  if (obstacles.length === 0) return layOut(0);
  return layOut(
    findClearestCandidate(markerShiftsDeg, (shiftDeg) => layOut(shiftDeg).bounds, obstacles),
  );
}

/** Beside the marker, or else in the middle of the top or the bottom band, which a fit keeps clear. */
function layOutMarkerLabel(
  text: string,
  marker: MarkerLayout,
  area: ScreenRect,
  obstacles: readonly Bounds[],
  reservedBounds: readonly Bounds[],
): Bounds {
  const container = expandBounds(getRectBounds(area), -labelInsetPx);
  const size = getLabelSize(text);
  const { minX, minY, maxX, maxY } = marker.bounds;
  // In line with the disc, and past the arrow on the side that it points to.
  const disc = getBoundsAround(marker.center, markerRadiusPx);
  const topCenterBounds = getLabelBounds(text, getTrackPoint(0, area));
  const candidates = [
    getAdjacentBounds(size, { ...disc, minY }, 'top', container),
    getAdjacentBounds(size, { ...disc, minX }, 'left', container),
    getAdjacentBounds(size, { ...disc, maxX }, 'right', container),
    getAdjacentBounds(size, { ...disc, maxY }, 'bottom', container),
    topCenterBounds,
    getLabelBounds(text, getTrackPoint(180, area)),
  ];
  const constraints = { container, obstacles, reservedBounds: [...reservedBounds, marker.bounds] };
  return findClearestBounds(candidates, constraints) ?? topCenterBounds;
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
  const layOut = (shiftDeg: number) =>
    layOutMarker(toScreenAngle(fromDeg, northBearing), shiftDeg, area);
  const [nearestMarker = layOut(0), ...otherMarkers] = markerShiftsDeg
    .map(layOut)
    .filter(({ bounds }) => !overlapsAny(bounds, reservedBounds));
  const marker = findClearestCandidate(
    [nearestMarker, ...otherMarkers],
    ({ bounds }) => bounds,
    obstacles,
  );
  return {
    ...marker,
    labelBounds: layOutMarkerLabel(text, marker, area, obstacles, reservedBounds),
  };
}

/** The bounds of `text` above, below or beside `pin`, inside `area` and off `reservedBounds`. */
export function layOutPinLabel(
  text: string,
  pin: Point,
  area: ScreenRect,
  obstacles: readonly Bounds[] = [],
  reservedBounds: readonly Bounds[] = [],
): Bounds {
  const container = expandBounds(getRectBounds(area), -labelInsetPx);
  const pinBounds = getBoundsAround(pin, pinClearancePx);
  const layOut = (side: Side) => getAdjacentBounds(getLabelSize(text), pinBounds, side, container);
  const candidates = (['top', 'bottom', 'right', 'left'] as const).map(layOut);
  // The label of a pin that was panned out of view follows it.
  return findClearestBounds(candidates, { container, obstacles, reservedBounds }) ?? layOut('top');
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
