import { doBoundsOverlap, expandBounds, getBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds, getFootprintPolygon } from '~/lib/geometry/footprint';

import type { Mark, MarkPosition, Note, Overlay, OverlayInput } from '../model/overlay';
import {
  createItemMarks,
  getCoveredBounds,
  isMarkFree,
  isObstacle,
  toScreenItem,
} from './itemMarks';
import { getControlBounds, getMarkerPositions } from './markerTrack';
import {
  findClearestPosition,
  getOuterPositions,
  getSegmentPositions,
  toFootprint,
} from './markPositions';
import { getLabelSize } from './textWidth';
import { getRectBounds, toPixels, toScreenFootprint, type Viewport } from './viewport';

const areaInsetPx = 3;
const markGapPx = 1;
const noteGapsPx = [6, 30];
const pointAnchor = { shape: 'circle', width: 0, length: 0, rotation: 0 } as const;

/** Empty when the note's anchor is outside `container`. */
function getNotePositions(note: Note, viewport: Viewport, container: Bounds): MarkPosition[] {
  const { anchor, marginPx } = note;
  const size = getLabelSize(note.text);
  if ('start' in anchor) {
    const [start, end] = [toPixels(anchor.start, viewport), toPixels(anchor.end, viewport)];
    if (!doBoundsOverlap(getBounds([start, end]), container)) return [];
    return getSegmentPositions({ start, end }, size, container);
  }
  const footprint = toScreenFootprint({ ...pointAnchor, ...anchor }, viewport);
  const anchorBounds = getFootprintBounds(footprint);
  if (!doBoundsOverlap(anchorBounds, container)) return [];
  return marginPx === undefined
    ? getOuterPositions(footprint, size, container, noteGapsPx)
    : getAdjacentPositions(expandBounds(anchorBounds, marginPx), note.text, container);
}

/** Positions without a pointer for `text` around `anchorBounds`. */
function getAdjacentPositions(anchorBounds: Bounds, text: string, container: Bounds) {
  return getOuterPositions(toFootprint(anchorBounds), getLabelSize(text), container, [2]).map(
    ({ bounds }) => ({ bounds }),
  );
}

/**
 * Lays out everything that is drawn over a plan, in order of priority: direction markers, notes,
 * household numbers, warning icons, names, and the numbers of the names that did not fit. Markers
 * and notes take the position that covers least. Any other mark lies on its own item or points to
 * it, covers no neighbour and no other mark, and is omitted if it has no such position.
 */
export function layOutOverlay(input: OverlayInput): Overlay {
  const { viewport, area, captions, severities, sun, wind, northBearing = 0, isThumbnail } = input;
  const container = expandBounds(getRectBounds(area), -areaInsetPx);
  const items = input.items.map((item) => toScreenItem(item, viewport));
  const visibleItems = items.filter(({ bounds }) => doBoundsOverlap(bounds, container));
  const obstacles = visibleItems.filter(isObstacle);
  const obstacleBounds = obstacles.map(({ bounds }) => bounds);
  const occupiedBounds = [
    ...(isThumbnail ? [] : getControlBounds(area, viewport.zoom)),
    ...(input.reservedBounds ?? []),
  ];
  const overlay: Overlay = { warningBorders: [], marks: [] };

  function occupy(position: MarkPosition) {
    occupiedBounds.push(...getCoveredBounds(position).map((box) => expandBounds(box, markGapPx)));
  }

  function takeClearest<Position extends MarkPosition>(positions: Position[]): Position {
    const position = findClearestPosition(positions, occupiedBounds, obstacleBounds);
    occupy(position);
    return position;
  }

  function addFirstFree(candidates: Mark[]): boolean {
    const mark = candidates.find((candidate) => isMarkFree(candidate, occupiedBounds));
    if (!mark) return false;
    occupy(mark);
    overlay.marks.push(mark);
    return true;
  }

  if (sun && sun.elevationDeg > 0) {
    overlay.sunMarker = takeClearest(getMarkerPositions(sun.azimuthDeg, northBearing, area));
  }
  if (wind) {
    const marker = takeClearest(getMarkerPositions(wind.fromDeg, northBearing, area));
    const label = takeClearest(getAdjacentPositions(marker.bounds, wind.text, container));
    overlay.windMarker = { ...marker, text: wind.text, labelBounds: label.bounds };
  }
  for (const note of input.notes ?? []) {
    const positions = getNotePositions(note, viewport, container);
    if (positions.length === 0) continue;
    const { text, tone } = note;
    overlay.marks.push({ type: 'label', text, tone, ...takeClearest(positions) });
  }

  const entries = visibleItems
    .filter(({ id }) => captions?.has(id) || severities?.has(id))
    .map((item) => ({
      caption: captions?.get(item.id),
      severity: severities?.get(item.id),
      marks: createItemMarks(item, obstacles, container),
    }));
  for (const { caption, marks } of entries) {
    if (!caption?.householdColor) continue;
    if (isThumbnail || !addFirstFree(marks.getNames(caption))) {
      addFirstFree(marks.getNumbers(caption, isThumbnail));
    }
  }
  if (isThumbnail) return overlay;
  for (const { severity, marks } of entries) {
    if (severity) addFirstFree(marks.getWarningIcons(severity));
  }
  for (const { caption, marks } of entries) {
    if (!caption || caption.householdColor) continue;
    if (!addFirstFree(marks.getNames(caption))) addFirstFree(marks.getNumbers(caption));
  }

  overlay.warningBorders = items.flatMap(({ id, footprint }) => {
    const severity = severities?.get(id);
    return severity ? [{ itemId: id, severity, polygon: getFootprintPolygon(footprint) }] : [];
  });
  return overlay;
}
