import type { WarningSeverity } from '~/features/layoutCheck/model/layoutWarning';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getDirection, rotatePoint, toScreenAngle } from '~/lib/geometry/angle';
import {
  doBoundsOverlap,
  expandBounds,
  getBounds,
  getBoundsAround,
  uniteBounds,
  type Bounds,
} from '~/lib/geometry/bounds';
import {
  getDistanceToFootprint,
  getFootprintBounds,
  getFootprintPolygon,
  toPlanPoint,
  type Footprint,
} from '~/lib/geometry/footprint';
import {
  addPoints,
  getMidpoint,
  interpolatePoint,
  scalePoint,
  type Point,
} from '~/lib/geometry/point';
import { getClosestPointOnSegment } from '~/lib/geometry/segment';
import { getItemTraits } from '~/lib/items/itemTraits';
import { clamp } from '~/lib/math';

import type { Caption, LabelTone, Mark, MarkContent, Marker, Note } from '../model/overlay';
import { markerArrowLengthPx, markerRadiusPx } from './controlBounds';
import { toFootprint } from './markPlacer';
import { getLabelSize, labelHeightPx } from './textWidth';

// The candidate positions of each kind of mark, in order of preference and in plan metres.

export interface MarkSpace {
  /** Every candidate is shifted into it. */
  container: Bounds;
  pixelM: number;
}

/** Offsets from an item's centre, as fractions of its width and length. */
const innerOffsets = {
  center: [[0, 0], [0, -0.25], [0, 0.25], [0, -0.38], [0, 0.38], [-0.3, 0], [0.3, 0]],
  edge: [[0, -0.44], [0.44, 0], [-0.44, 0], [0.34, -0.34], [-0.34, -0.34], [0.34, 0.34], [-0.34, 0.34], [0, 0]],
} as const; // prettier-ignore
const outerDirections = [180, 0, 90, 270, 135, 225, 45, 315].map(getDirection);
const segmentFractions = [0.5, 0.35, 0.65, 0.2, 0.8];
const markerShiftsDeg = [0, 9, -9, 18, -18, 27, -27, 36, -36, 45, -45];
const nearGapsPx = [6, 26];
const distantGapsPx = [46, 66, 86, 106];
/** The last gap clears a corner control that covers the anchor. */
const noteGapsPx = [6, 26, 50];
const pointerInsetPx = 4;

/** The text of a note item is its content, so it may be wider than a name. */
const maxLabelWidthPx = { name: 150, note: 280 };
const badgeDiameterPx = { thumbnail: 9, min: 19, max: 26 };
const warningIconSize = { width: 18, height: 18 };
/** A mark lies on its item only if the item is this many times its height, and so stays visible. */
const minItemToMarkRatio = 1.3;
/** A name on its item may be this many times as wide as the item. */
const maxOverhangRatio = 1.6;
/** A circle at this distance from a marker's centre, with this radius, contains its arrowhead. */
const arrowHeadCircle = { distancePx: markerArrowLengthPx - 6, radiusPx: 10.5 };
const pointFootprint = { shape: 'circle', width: 0, length: 0, rotation: 0 } as const;

export function getShortSidePx({ width, length }: Footprint, { pixelM }: MarkSpace): number {
  return Math.min(width, length) / pixelM;
}

/** The distance from the footprint's centre to its edge along the unit vector `direction`. */
function getEdgeDistance({ shape, width, length, rotation }: Footprint, direction: Point): number {
  if (shape === 'circle') return width / 2;
  const { x, y } = rotatePoint(direction, -rotation);
  return Math.min(width / Math.abs(x), length / Math.abs(y)) / 2;
}

function createMark(content: MarkContent, point: Point, { container, pixelM }: MarkSpace): Mark {
  const extentX = (content.size.width * pixelM) / 2;
  const extentY = (content.size.height * pixelM) / 2;
  const x = clamp(point.x, container.minX + extentX, container.maxX - extentX);
  const y = clamp(point.y, container.minY + extentY, container.maxY - extentY);
  const bounds = { minX: x - extentX, minY: y - extentY, maxX: x + extentX, maxY: y + extentY };
  return { ...content, center: { x, y }, bounds };
}

function getInnerMarks(
  content: MarkContent,
  item: Footprint,
  region: keyof typeof innerOffsets,
  space: MarkSpace,
): Mark[] {
  if (getShortSidePx(item, space) < minItemToMarkRatio * content.size.height) return [];
  return innerOffsets[region]
    .map(([x, y]) => toPlanPoint({ x: x * item.width, y: y * item.length }, item))
    .map((point) => createMark(content, point, space))
    .filter(({ center }) => getDistanceToFootprint(center, item) === 0);
}

/** Around `anchor` at each of `gapsPx` from its edge, with a pointer to it. */
function* iterateOuterMarks(
  content: MarkContent,
  anchor: Footprint,
  gapsPx: readonly number[],
  space: MarkSpace,
): Generator<Mark> {
  const { pixelM } = space;
  for (const gapPx of gapsPx) {
    for (const direction of outerDirections) {
      const edgeM = getEdgeDistance(anchor, direction);
      const getPoint = (distanceM: number) => addPoints(anchor, scalePoint(direction, distanceM));
      const centerOffset = {
        x: (Math.round(direction.x) * content.size.width * pixelM) / 2,
        y: (Math.round(direction.y) * content.size.height * pixelM) / 2,
      };
      const center = addPoints(getPoint(edgeM + gapPx * pixelM), centerOffset);
      const mark = createMark(content, center, space);
      const { minX, minY, maxX, maxY } = mark.bounds;
      const end = getPoint(edgeM - Math.min(pointerInsetPx * pixelM, 0.2 * edgeM));
      const start = { x: clamp(end.x, minX, maxX), y: clamp(end.y, minY, maxY) };
      yield { ...mark, pointer: { start, end } };
    }
  }
}

/** Around `anchorBounds`, too near to need a pointer. */
export function* iterateAdjacentMarks(
  content: MarkContent,
  anchorBounds: Bounds,
  space: MarkSpace,
) {
  for (const mark of iterateOuterMarks(content, toFootprint(anchorBounds), [2], space))
    yield { ...mark, pointer: undefined };
}

export function createLabel(text: string, tone: LabelTone) {
  return { type: 'label', text, tone, size: getLabelSize(text) } as const;
}

/** On or beside the anchor, then with a pointer. None when the anchor is outside the container. */
export function* iterateNoteMarks(note: Note, space: MarkSpace): Generator<Mark> {
  const { text, tone, anchor, marginPx } = note;
  const content = { ...createLabel(text, tone), note };
  const isSegment = 'start' in anchor;
  const footprint = {
    ...pointFootprint,
    ...(isSegment ? getMidpoint(anchor.start, anchor.end) : anchor),
  };
  const bounds = isSegment ? getBounds([anchor.start, anchor.end]) : getFootprintBounds(footprint);
  if (!doBoundsOverlap(bounds, space.container)) return;
  if (isSegment) {
    for (const fraction of segmentFractions)
      yield createMark(content, interpolatePoint(anchor.start, anchor.end, fraction), space);
  } else if (marginPx !== undefined) {
    yield* iterateAdjacentMarks(content, expandBounds(bounds, marginPx * space.pixelM), space);
  }
  for (const mark of iterateOuterMarks(content, footprint, noteGapsPx, space)) {
    // A pointer along the segment would look like a measurement of a part of it.
    const isOnSegment =
      isSegment &&
      getDistanceToFootprint(
        getClosestPointOnSegment(mark.center, anchor),
        toFootprint(mark.bounds),
      ) === 0;
    yield isOnSegment ? { ...mark, pointer: undefined } : mark;
  }
}

export function* iterateIconMarks(
  item: PlacedItem,
  severity: WarningSeverity,
  space: MarkSpace,
  { allowPointer }: { allowPointer: boolean },
) {
  const content: MarkContent = { type: 'warningIcon', severity, size: warningIconSize };
  yield* getInnerMarks(content, item, 'edge', space);
  if (allowPointer) yield* iterateOuterMarks(content, item, nearGapsPx, space);
}

function coversDoor({ bounds }: Mark, item: PlacedItem): boolean {
  const door = getBoundsAround(
    toPlanPoint({ x: 0, y: 0.4 * item.length }, item),
    0.1 * item.length,
  );
  return getItemTraits(item).hasDoor && doBoundsOverlap(bounds, door);
}

function isWithinItem({ bounds }: Mark, item: PlacedItem): boolean {
  const corners = getFootprintPolygon(toFootprint(bounds));
  return corners.every((corner) => getDistanceToFootprint(corner, item) === 0);
}

/** A household's name is shown only within its item, beside the household's number. */
function* iterateNameMarks(item: PlacedItem, caption: Caption, space: MarkSpace) {
  if (!caption.name) return;
  const size = getLabelSize(caption.name);
  if (caption.householdColor) {
    const badgeSize = { ...size, width: size.width + labelHeightPx - 2 };
    const content: MarkContent = { type: 'badge', ...caption, size: badgeSize };
    yield* getInnerMarks(content, item, 'center', space).filter((mark) => isWithinItem(mark, item));
  } else if (size.width <= maxLabelWidthPx[getItemTraits(item).isNote ? 'note' : 'name']) {
    const content = createLabel(caption.name, 'card');
    const { minX, maxX } = getFootprintBounds(item);
    if (size.width * space.pixelM <= maxOverhangRatio * (maxX - minX))
      yield* getInnerMarks(content, item, 'center', space).filter(
        (mark) => !coversDoor(mark, item),
      );
    yield* iterateOuterMarks(content, item, nearGapsPx, space);
  }
}

function createBadge(caption: Caption, itemSizePx: number, minDiameterPx = badgeDiameterPx.min) {
  const diameterPx = clamp(0.45 * itemSizePx, minDiameterPx, badgeDiameterPx.max);
  const size = { width: diameterPx, height: diameterPx };
  return { type: 'badge', ...caption, name: undefined, size } as const;
}

/** The name, then the number. Furniture shows a household's number only where that fits on it. */
export function* iterateCaptionMarks(item: PlacedItem, caption: Caption, space: MarkSpace) {
  const { isShelter, isVehicle, isLivingArea } = getItemTraits(item);
  const badge = createBadge(caption, getShortSidePx(item, space));
  yield* iterateNameMarks(item, caption, space);
  yield* getInnerMarks(badge, item, 'center', space);
  if (!caption.householdColor || isShelter || isVehicle || isLivingArea)
    yield* iterateOuterMarks(badge, item, nearGapsPx, space);
}

export function getThumbnailMarks(item: PlacedItem, caption: Caption, space: MarkSpace): Mark[] {
  const badge = createBadge(caption, getShortSidePx(item, space), badgeDiameterPx.thumbnail);
  return getInnerMarks(badge, item, 'center', space);
}

/** The smallest number, at the centre of an item that it fits on. */
export function getCenterMarks(item: PlacedItem, caption: Caption, space: MarkSpace): Mark[] {
  const isLargeEnough = getShortSidePx(item, space) >= badgeDiameterPx.min;
  const mark = createMark(createBadge(caption, 0), item, space);
  return isLargeEnough && getDistanceToFootprint(mark.center, item) === 0 ? [mark] : [];
}

/** The smallest number, beyond the neighbours of its item. */
export function iterateDistantMarks(item: PlacedItem, caption: Caption, space: MarkSpace) {
  return iterateOuterMarks(createBadge(caption, 0), item, distantGapsPx, space);
}

/** Just inside the container's edge, nearest to the source first. The arrow points away from it. */
export function getMarkers(sourceBearingDeg: number, northBearing: number, space: MarkSpace) {
  const { container, pixelM } = space;
  const radiusM = (markerRadiusPx + 1) * pixelM;
  const track = toFootprint(expandBounds(container, -radiusM));
  const sourceAngleDeg = toScreenAngle(sourceBearingDeg, northBearing);
  const arrowAngleDeg = sourceAngleDeg + 180;
  const headOffset = scalePoint(getDirection(arrowAngleDeg), arrowHeadCircle.distancePx * pixelM);
  return markerShiftsDeg.map((shiftDeg): Marker => {
    const direction = getDirection(sourceAngleDeg + shiftDeg);
    const center = addPoints(track, scalePoint(direction, getEdgeDistance(track, direction)));
    const bounds = uniteBounds(
      getBoundsAround(center, radiusM),
      getBoundsAround(addPoints(center, headOffset), arrowHeadCircle.radiusPx * pixelM),
    );
    return { center, bounds, sourceBearingDeg, arrowAngleDeg };
  });
}
