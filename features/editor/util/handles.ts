import type { PlacedItem } from '~/features/plan/model/placedItem';
import {
  getPixelsPerMetre,
  getVisibleBounds,
  type Size,
  type Viewport,
} from '~/features/scene/util/viewport';
import { getDirection } from '~/lib/geometry/angle';
import { containsBounds, getBoundsAround, type Bounds } from '~/lib/geometry/bounds';
import {
  cornerSigns,
  getCornerPoint,
  getDistanceToFootprint,
  toPlanPoint,
  type Footprint,
} from '~/lib/geometry/footprint';
import { getDistance, getMidpoint, scalePoint, type Point } from '~/lib/geometry/point';
import type { Segment } from '~/lib/geometry/segment';

import type { Corner } from '../model/gesture';
import {
  edgeLengthLabelSizePx,
  minTargetSizePx,
  resizeHandleRadiusPx,
  rotateHandleOffsetPx,
  rotateHandleRadiusPx,
  selectionPaddingPx,
  targetRadiusPx,
} from './touchTolerances';

// Drawing and hit testing both read these positions. `scale` is in pixels per metre, and
// positions are in plan metres.

export interface Handles {
  resizeHandles: { corner: Corner; point: Point }[];
  rotateStem?: Segment;
}

/** The item's back, front, right and left, in order of preference for the rotate handle. */
const stemAnglesDeg = [0, 180, 90, 270];
/** In a shorter area, such as above a tall sheet, handles would cover the plan and its markers. */
const minAreaHeightPx = 150;

export function getSelectionFrame(item: Footprint, scale: number): Footprint {
  const paddingM = (2 * selectionPaddingPx) / scale;
  return { ...item, width: item.width + paddingM, length: item.length + paddingM };
}

/** True when the item's longer side is at least as long on screen as a touch target. */
export function isTargetSized({ width, length }: Footprint, { zoom }: Viewport): boolean {
  return Math.max(width, length) * getPixelsPerMetre(zoom) >= minTargetSizePx;
}

/** From a side of the selection frame to the rotate handle, which is at the stem's end. */
function getStem(frame: Footprint, angleDeg: number, scale: number): Segment {
  const frameDistanceM = (angleDeg % 180 === 0 ? frame.length : frame.width) / 2;
  const handleDistanceM = Math.max(
    frameDistanceM + rotateHandleOffsetPx / scale,
    minTargetSizePx / scale,
  );
  const getPoint = (distanceM: number) =>
    toPlanPoint(scalePoint(getDirection(angleDeg), distanceM), frame);
  return { start: getPoint(frameDistanceM), end: getPoint(handleDistanceM) };
}

/** The handles of `item`. None has a target that covers another item's centre. */
export function getHandles(
  item: PlacedItem,
  {
    items,
    viewport,
    visibleArea,
  }: { items: readonly PlacedItem[]; viewport: Viewport; visibleArea: Size },
): Handles {
  if (item.locked || visibleArea.height < minAreaHeightPx) return { resizeHandles: [] };
  const scale = getPixelsPerMetre(viewport.zoom);
  const frame = getSelectionFrame(item, scale);
  const others = items.filter((other) => other !== item);
  const isClearOfCenters = (point: Point) =>
    others.every((other) => getDistance(point, other) * scale > targetRadiusPx);
  const isClearOfItems = ({ end }: Segment) =>
    others.every((other) => getDistanceToFootprint(end, other) > 0);
  const visibleBounds = getVisibleBounds(viewport, visibleArea);

  const stems = stemAnglesDeg
    .map((angleDeg) => getStem(frame, angleDeg, scale))
    .filter(({ end }) => isClearOfCenters(end));
  const visibleStems = stems.filter(({ end }) =>
    containsBounds(visibleBounds, getBoundsAround(end, rotateHandleRadiusPx / scale)),
  );
  // On a smaller item, the corners' targets would surround the area that moves it.
  const canResize = isTargetSized(item, viewport);
  return {
    rotateStem: visibleStems.find(isClearOfItems) ?? visibleStems[0] ?? stems[0],
    resizeHandles: (canResize ? cornerSigns : [])
      .map((corner) => ({ corner, point: getCornerPoint(frame, corner) }))
      .filter(({ point }) => isClearOfCenters(point)),
  };
}

/** What the drawn handles cover. */
export function getHandleBounds({ resizeHandles, rotateStem }: Handles, scale: number): Bounds[] {
  return [
    ...resizeHandles.map(({ point }) => getBoundsAround(point, resizeHandleRadiusPx / scale)),
    ...(rotateStem ? [getBoundsAround(rotateStem.end, rotateHandleRadiusPx / scale)] : []),
  ];
}

/** A length label for each edge that is long enough for one between its two vertex handles. */
export function getEdgeLengthLabels(edges: readonly Segment[], scale: number) {
  const { width, height } = edgeLengthLabelSizePx;
  return edges.flatMap(({ start, end }, index) => {
    const isLongEnough =
      Math.abs(end.x - start.x) * scale >= width + targetRadiusPx ||
      Math.abs(end.y - start.y) * scale >= height + targetRadiusPx;
    return isLongEnough
      ? [{ index, point: getMidpoint(start, end), lengthM: getDistance(start, end) }]
      : [];
  });
}
