import { maxHouseholdCount } from '~/features/plan/model/household';
import { doBoundsOverlap, expandBounds, getBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds, getFootprintPolygon } from '~/lib/geometry/footprint';

import type { Mark, MarkPosition, Note, Overlay, OverlayInput } from '../model/overlay';
import {
  createMarkFinder,
  getCoveredBounds,
  isPositionFree,
  isObstacle,
  toScreenItem,
} from './itemMarks';
import { getControlBounds, getMarkerPositions } from './markerTrack';
import {
  findLeastCoveringPosition,
  iterateOuterPositions,
  getSegmentPositions,
  toFootprint,
} from './markPositions';
import { getLabelSize } from './textWidth';
import { getRectBounds, toPixels, toScreenFootprint, type Viewport } from './viewport';

const areaInsetPx = 3;
const markGapPx = 1;
/** Limits the search time. No more icons or names than this fit on a screen. */
const maxMarksPerType = 40;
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
    ? [...iterateOuterPositions(footprint, size, container, noteGapsPx)]
    : getAdjacentPositions(expandBounds(anchorBounds, marginPx), note.text, container);
}

function getNoteMarks(note: Note, viewport: Viewport, container: Bounds): Mark[] {
  const { text, tone } = note;
  return getNotePositions(note, viewport, container).map((position) => ({
    type: 'label',
    text,
    tone,
    ...position,
  }));
}

/** Positions without a pointer for `text` around `anchorBounds`. */
function getAdjacentPositions(anchorBounds: Bounds, text: string, container: Bounds) {
  const anchor = toFootprint(anchorBounds);
  return [...iterateOuterPositions(anchor, getLabelSize(text), container, [2])].map(
    ({ bounds }) => ({ bounds }),
  );
}

/**
 * Lays out everything that is drawn over a plan, in order of priority: direction markers, household
 * numbers, notes, warning icons, names (or numbers where they do not fit), and optional notes.
 * Markers and notes take the position that covers least. Any other mark lies on its own item or
 * points to it, covers no neighbour and no other mark, and is omitted if it has no such position.
 */
export function layOutOverlay(input: OverlayInput): Overlay {
  const {
    viewport,
    area,
    captions,
    severities,
    sun,
    wind,
    northBearing = 0,
    notes = [],
    isThumbnail,
  } = input;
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

  function reservePosition(position: MarkPosition) {
    occupiedBounds.push(
      ...getCoveredBounds(position).map((bounds) => expandBounds(bounds, markGapPx)),
    );
  }

  function reserveLeastCovering<Position extends MarkPosition>(positions: Position[]): Position {
    const position = findLeastCoveringPosition(positions, occupiedBounds, obstacleBounds);
    reservePosition(position);
    return position;
  }

  function addMark(mark: Mark | undefined) {
    if (!mark) return;
    reservePosition(mark);
    overlay.marks.push(mark);
  }

  if (sun && sun.elevationDeg > 0) {
    overlay.sunMarker = reserveLeastCovering(
      getMarkerPositions(sun.azimuthDeg, northBearing, area),
    );
  }
  if (wind) {
    const marker = reserveLeastCovering(getMarkerPositions(wind.fromDeg, northBearing, area));
    const label = reserveLeastCovering(getAdjacentPositions(marker.bounds, wind.text, container));
    overlay.windMarker = { ...marker, text: wind.text, labelBounds: label.bounds };
  }

  const entries = visibleItems
    .filter(({ id }) => captions?.has(id) || severities?.has(id))
    .map((item) => ({
      caption: captions?.get(item.id),
      severity: severities?.get(item.id),
      isTent: item.traits.hasDoor,
      finder: createMarkFinder(item, { obstacles, container, occupiedBounds }),
    }));
  const unnumberedTents = [];
  for (const { caption, finder, isTent } of entries) {
    if (!caption?.householdColor) continue;
    const name = isThumbnail ? undefined : finder.findName(caption);
    const mark = name ?? finder.findNumber(caption, isThumbnail);
    addMark(mark);
    if (!mark && isTent) unnumberedTents.push({ caption, finder });
  }
  if (isThumbnail) return overlay;
  for (const { caption, finder } of unnumberedTents.slice(0, maxHouseholdCount)) {
    addMark(finder.findDistantNumber(caption));
  }
  for (const note of notes.filter(({ isOptional }) => !isOptional)) {
    const candidates = getNoteMarks(note, viewport, container);
    if (candidates.length > 0) overlay.marks.push(reserveLeastCovering(candidates));
  }
  for (const { severity, finder } of entries
    .filter((entry) => entry.severity)
    .slice(0, maxMarksPerType)) {
    if (severity) addMark(finder.findWarningIcon(severity));
  }
  const namedEntries = entries.filter(
    ({ caption, finder }) => caption && !caption.householdColor && finder.isCaptioned,
  );
  for (const { caption, finder } of namedEntries.slice(0, maxMarksPerType)) {
    if (caption) addMark(finder.findName(caption) ?? finder.findNumber(caption));
  }
  for (const note of notes.filter(({ isOptional }) => isOptional)) {
    const candidates = getNoteMarks(note, viewport, container);
    addMark(
      candidates.find((mark) => isPositionFree(mark, [...obstacleBounds, ...occupiedBounds])),
    );
  }

  overlay.warningBorders = items.flatMap(({ id, footprint }) => {
    const severity = severities?.get(id);
    return severity ? [{ itemId: id, severity, polygon: getFootprintPolygon(footprint) }] : [];
  });
  return overlay;
}
