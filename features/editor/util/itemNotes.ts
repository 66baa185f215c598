import type { PlacedItem } from '~/features/plan/model/placedItem';
import { findOverlappingItems, isOutsideSite } from '~/features/plan/util/placementWarnings';
import {
  findClearestBounds,
  getAdjacentBounds,
  isInContainer,
} from '~/features/scene/util/annotationLayout';
import {
  getLabelBounds,
  getLabelSize,
  getLabelWidth,
  labelHeightPx,
} from '~/features/scene/util/labelLayout';
import { getScaleBarBounds } from '~/features/scene/util/markerLayout';
import { markerBandPx } from '~/features/scene/util/markerTrack';
import { getGearBounds } from '~/features/scene/util/obstacles';
import {
  getPixelsPerMetre,
  getRectBounds,
  toPixels,
  toScreenBounds,
  type Size,
} from '~/features/scene/util/viewport';
import { getWarningIconBounds } from '~/features/scene/util/warningIcon';
import { formatFootprintSize } from '~/lib/format';
import {
  doBoundsOverlap,
  expandBounds,
  getBoundsAround,
  getBoundsCenter,
  overlapsAny,
  translateBounds,
  uniteBounds,
  type Bounds,
} from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';
import type { Translate } from '~/lib/i18n/translator';

import { getControlBounds } from './controlBounds';
import { getRotateHandleStem } from './handles';
import type { CanvasView } from './selectors';
import { rotateHandleRadiusPx } from './touchTolerances';
import { topControlsHeightPx } from './viewportEdits';

// All bounds here are in screen pixels.

const cornerHandleExtentPx = 8;
const noteGapPx = 4;
const rowHeightPx = labelHeightPx + noteGapPx;
const maxNoteCount = 12;
/** In order of preference. */
const noteSides = ['bottom', 'top', 'right', 'left'] as const;

interface ItemNote {
  text: string;
  tone: 'primary' | 'destructive' | 'warning';
}

/** Below the top controls and, while the sun marker moves in its band, inside that band. */
function getNoteContainer({ visibleArea, hasMarkerBand }: CanvasView): Bounds {
  const insetPx = hasMarkerBand ? markerBandPx : noteGapPx;
  return { ...expandBounds(getRectBounds(visibleArea), -insetPx), minY: topControlsHeightPx };
}

/** Moves a note to the right of the scale bar, which would be drawn across its text. */
function moveOffScaleBar(bounds: Bounds, { viewport, visibleArea }: CanvasView): Bounds {
  const scaleBar = expandBounds(getScaleBarBounds(visibleArea, viewport.zoom), 2 * noteGapPx);
  if (!doBoundsOverlap(bounds, scaleBar)) return bounds;
  return translateBounds(bounds, scaleBar.maxX - bounds.minX, 0);
}

function getItemBounds(item: PlacedItem, { viewport }: CanvasView): Bounds {
  return toScreenBounds(getFootprintBounds(item), viewport);
}

function getIconBounds(item: PlacedItem, { viewport }: CanvasView): Bounds {
  return toScreenBounds(getWarningIconBounds(item, viewport.zoom), viewport);
}

function getRotateHandleBounds(item: PlacedItem, { viewport }: CanvasView): Bounds {
  const center = getRotateHandleStem(item, getPixelsPerMetre(viewport.zoom))?.end ?? item;
  return getBoundsAround(toPixels(center, viewport), rotateHandleRadiusPx);
}

/** Contains the active item and its handles. */
function getFrameBounds(item: PlacedItem, view: CanvasView): Bounds {
  return uniteBounds(
    expandBounds(getItemBounds(item, view), cornerHandleExtentPx),
    getRotateHandleBounds(item, view),
  );
}

/** The item's size, or its angle while it turns, and then its warning if it has one. */
function getItemNotes(item: PlacedItem, view: CanvasView, t: Translate, isRotating: boolean) {
  const { outline, items } = view.document;
  const notes: ItemNote[] = [
    { text: isRotating ? `${item.rotation}°` : formatFootprintSize(item), tone: 'primary' },
  ];
  if (isOutsideSite(outline, item)) {
    notes.push({ text: t('panels.warnings.outsideSite'), tone: 'destructive' });
  } else if (findOverlappingItems(item, items).length > 0) {
    notes.push({ text: t('editor.overlapNote'), tone: 'warning' });
  }
  return notes;
}

function getColumnSize(notes: readonly ItemNote[]): Size {
  return {
    width: Math.max(...notes.map(({ text }) => getLabelWidth(text))),
    height: notes.length * rowHeightPx - noteGapPx,
  };
}

/** The notes with their bounds, as the rows of `column`. There are none without a column. */
function layOutRows(notes: readonly ItemNote[], column: Bounds | undefined) {
  if (!column) return [];
  const { x } = getBoundsCenter(column);
  return notes.map((note, index) => {
    const y = column.minY + labelHeightPx / 2 + index * rowHeightPx;
    return { ...note, bounds: getLabelBounds(note.text, { x, y }) };
  });
}

/** On the side of `anchor` where a box of `size` covers least of `obstacles`. */
function findClearestSide(
  size: Size,
  anchor: Bounds,
  view: CanvasView,
  constraints: { obstacles: readonly Bounds[]; reservedBounds: readonly Bounds[] },
): Bounds | undefined {
  const container = getNoteContainer(view);
  const candidates = noteSides.map((side) =>
    moveOffScaleBar(getAdjacentBounds(size, anchor, side, container), view),
  );
  return findClearestBounds(candidates, { container, ...constraints });
}

/** Runs on every frame of a drag, so it takes the first side with room and ignores other items. */
export function getDraggedNotes(
  item: PlacedItem,
  view: CanvasView,
  t: Translate,
  isRotating: boolean,
) {
  const notes = getItemNotes(item, view, t, isRotating);
  const size = getColumnSize(notes);
  const frameBounds = getFrameBounds(item, view);
  const container = getNoteContainer(view);
  for (const side of noteSides) {
    const column = moveOffScaleBar(getAdjacentBounds(size, frameBounds, side, container), view);
    if (isInContainer(column, container)) return layOutRows(notes, column);
  }
  return [];
}

/** At rest, on the side where they cover least. Short of room, a warning goes without the size. */
export function getSelectedNotes(item: PlacedItem, view: CanvasView, t: Translate) {
  const notes = getItemNotes(item, view, t, false);
  const warnings = notes.slice(1);
  const frameBounds = getFrameBounds(item, view);
  const anchor =
    warnings.length > 0 ? uniteBounds(frameBounds, getIconBounds(item, view)) : frameBounds;
  const obstacles = getGearBounds(view.document.items, view.viewport);
  const constraints = { obstacles, reservedBounds: getControlBounds(view, false) };

  const column = findClearestSide(getColumnSize(notes), anchor, view, constraints);
  const isClear = column && !overlapsAny(column, obstacles);
  if (isClear || warnings.length === 0) return layOutRows(notes, column);
  return layOutRows(warnings, findClearestSide(getColumnSize(warnings), anchor, view, constraints));
}

/** The selected item, its rotate handle and its notes. */
export function getSelectionBounds(item: PlacedItem, view: CanvasView, t: Translate): Bounds[] {
  return [
    getItemBounds(item, view),
    getRotateHandleBounds(item, view),
    ...getSelectedNotes(item, view, t).map(({ bounds }) => bounds),
  ];
}

/** One note beside each item in view that has a side clear of `overlayBounds` and the other notes. */
export function layOutNotes(
  items: readonly PlacedItem[],
  text: string,
  view: CanvasView,
  overlayBounds: readonly Bounds[] = [],
): Bounds[] {
  if (items.length === 0) return [];
  const obstacles = getGearBounds(view.document.items, view.viewport);
  const notes: Bounds[] = [];
  for (const item of items) {
    const anchor = uniteBounds(getItemBounds(item, view), getIconBounds(item, view));
    const reservedBounds = [...overlayBounds, ...notes];
    const note = findClearestSide(getLabelSize(text), anchor, view, { obstacles, reservedBounds });
    if (note) notes.push(note);
    if (notes.length === maxNoteCount) break;
  }
  return notes;
}
