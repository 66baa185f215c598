import { maxHouseholdCount } from '~/features/plan/model/household';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import { doBoundsOverlap, expandBounds } from '~/lib/geometry/bounds';
import { getDistanceToFootprint, getFootprintBounds } from '~/lib/geometry/footprint';
import { getItemTraits } from '~/lib/items/itemTraits';

import type { Caption, Mark, Note, Overlay, OverlayInput } from '../model/overlay';
import { getControlBounds } from './controlBounds';
import {
  createLabel,
  getCenterMarks,
  getMarkers,
  getShortSidePx,
  getThumbnailMarks,
  iterateAdjacentMarks,
  iterateCaptionMarks,
  iterateDistantMarks,
  iterateIconMarks,
  iterateNoteMarks,
} from './markCandidates';
import { createMarkPlacer } from './markPlacer';
import { getPixelSize, getVisibleBounds, toPlanBounds } from './viewport';

const areaInsetPx = 3;
/** Limits the search time. No more icons or names than this fit on a screen. */
const maxMarksPerType = 40;
/** Smaller furniture has no caption. */
const minCaptionedSizePx = 14;
const required = { isRequired: true };

function isUnderRoof(item: PlacedItem, other: PlacedItem): boolean {
  if (!getItemTraits(other).isRoof || getItemTraits(item).isRoof) return false;
  return getDistanceToFootprint(item, other) === 0;
}

/**
 * Lays out everything that is drawn over a plan, in order of priority: direction markers, household
 * numbers, notes, warning icons, names (or numbers where they do not fit), and optional notes.
 * Markers and notes take the position that covers least. Any other mark lies on its own item or
 * points to it, covers no neighbour and no other mark, and is omitted if it has no such position.
 */
export function layOutOverlay(input: OverlayInput): Overlay {
  const { viewport, area, sun, wind, northBearing = 0, notes = [], isThumbnail } = input;
  const pixelM = getPixelSize(viewport.zoom);
  const container = expandBounds(getVisibleBounds(viewport, area), -areaInsetPx * pixelM);
  const space = { container, pixelM };
  const { hasControls = !isThumbnail } = input;
  const controlBounds = hasControls ? getControlBounds(area, viewport.zoom) : [];
  const planControlBounds = controlBounds.map((bounds) => toPlanBounds(bounds, viewport));
  const placeMark = createMarkPlacer(planControlBounds.concat(input.reservedBounds ?? []), pixelM);
  const visibleItems = input.items
    .map((item) => ({ item, bounds: getFootprintBounds(item), traits: getItemTraits(item) }))
    .filter(({ bounds }) => doBoundsOverlap(bounds, container));
  // Ground areas and tree crowns stay recognisable under a mark, so a mark may cover them.
  const obstacles = visibleItems.filter(({ traits }) => !traits.isGround && !traits.hasTrunk);
  const overlay: Overlay = { viewport, marks: [] };

  function addItemMark(item: PlacedItem, candidates: Iterable<Mark>, avoided = obstacles) {
    const neighbors = avoided.filter(
      ({ item: other }) => other !== item && !isUnderRoof(item, other),
    );
    const mark = placeMark(candidates, neighbors);
    if (mark) overlay.marks.push({ ...mark, itemId: item.id });
    return mark !== undefined;
  }

  function addNote(note: Note) {
    const options = { isRequired: !note.isOptional };
    const mark = placeMark(iterateNoteMarks(note, space), obstacles, options);
    if (mark) overlay.marks.push(mark);
  }

  /** The items that have no position nearby get a number with a long pointer, after all others. */
  function addCaptions(entries: readonly { item: PlacedItem; caption: Caption }[]) {
    const unmarkedEntries = [];
    for (const { item, caption } of entries) {
      const isMarked =
        addItemMark(item, iterateCaptionMarks(item, caption, space)) ||
        (caption.householdColor && addItemMark(item, getCenterMarks(item, caption, space), []));
      if (!isMarked && !getItemTraits(item).isFurniture) unmarkedEntries.push({ item, caption });
    }
    const getRank = (item: PlacedItem) => (getItemTraits(item).hasDoor ? 0 : 1);
    unmarkedEntries.sort((first, second) => getRank(first.item) - getRank(second.item));
    for (const { item, caption } of unmarkedEntries.slice(0, maxHouseholdCount))
      addItemMark(item, iterateDistantMarks(item, caption, space));
  }

  function addMarker(sourceBearingDeg: number) {
    return placeMark(getMarkers(sourceBearingDeg, northBearing, space), obstacles, required);
  }

  if (sun && sun.elevationDeg > 0) overlay.sunMarker = addMarker(sun.azimuthDeg);
  const windMarker = wind && addMarker(wind.fromDeg);
  if (wind && windMarker) {
    const content = createLabel(wind.text, 'wind');
    const candidates = iterateAdjacentMarks(content, windMarker.bounds, space);
    const label = placeMark(candidates, obstacles, required);
    overlay.windMarker = label && { ...windMarker, text: wind.text, labelBounds: label.bounds };
  }

  const captionedItems = visibleItems.flatMap(({ item, traits }) => {
    const caption = input.captions?.get(item.id);
    const isTooSmall = traits.isFurniture && getShortSidePx(item, space) < minCaptionedSizePx;
    return caption && !isTooSmall ? [{ item, caption }] : [];
  });
  const householdItems = captionedItems.filter(({ caption }) => caption.householdColor);
  if (isThumbnail) {
    for (const { item, caption } of householdItems)
      addItemMark(item, getThumbnailMarks(item, caption, space));
    return overlay;
  }
  addCaptions(householdItems);
  notes.filter(({ isOptional }) => !isOptional).forEach(addNote);
  const warnedItems = visibleItems.filter(({ item }) => input.severities?.has(item.id));
  for (const { item } of warnedItems.slice(0, maxMarksPerType)) {
    const severity = input.severities?.get(item.id);
    if (!severity) continue;
    // An item that a danger note points to needs no second pointer.
    const hasNote = notes.some(({ anchor, tone }) => anchor === item && tone === 'destructive');
    addItemMark(item, iterateIconMarks(item, severity, space, { allowPointer: !hasNote }));
  }
  const namedItems = captionedItems.filter(({ caption }) => !caption.householdColor);
  addCaptions(namedItems.slice(0, maxMarksPerType));
  notes.filter(({ isOptional }) => isOptional).forEach(addNote);
  return overlay;
}
