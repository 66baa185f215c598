import type { PlacedItem } from '~/features/plan/model/placedItem';
import { findOverlappingItems, isOutsideSite } from '~/features/plan/util/placementWarnings';
import { getLabelBounds, getLabelWidth, labelHeightPx } from '~/features/scene/util/labelLayout';
import { getScaleBarBounds } from '~/features/scene/util/markerLayout';
import { getPixelsPerMetre, toPixels } from '~/features/scene/util/viewport';
import { formatFootprintSize } from '~/lib/format';
import { doBoundsOverlap, expandBounds, translateBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';
import type { Translate } from '~/lib/i18n/translator';
import { clamp } from '~/lib/math';

import { getRotateHandleStem } from './handles';
import type { CanvasView } from './selectors';
import { rotateHandleRadiusPx } from './touchTolerances';
import { topControlsHeightPx } from './viewportEdits';

/** Clears the item's corner handles. */
const noteOffsetPx = 22;
const noteGapPx = 4;
const maxNoteCount = 12;

export interface ItemNote {
  text: string;
  tone: 'primary' | 'destructive' | 'warning';
}

/** Moves a note to the right of the scale bar, which would be drawn across its text. */
function moveOffScaleBar(bounds: Bounds, { viewport, visibleArea }: CanvasView): Bounds {
  const scaleBar = expandBounds(getScaleBarBounds(visibleArea, viewport.zoom), 2 * noteGapPx);
  if (!doBoundsOverlap(bounds, scaleBar)) return bounds;
  return translateBounds(bounds, scaleBar.maxX - bounds.minX, 0);
}

/** A column below the item and its rotate handle, or else above them, or none without room. */
function layOutColumn(item: PlacedItem, notes: readonly ItemNote[], view: CanvasView) {
  const { viewport, visibleArea } = view;
  const { minY, maxY } = getFootprintBounds(item);
  const handle = getRotateHandleStem(item, getPixelsPerMetre(viewport.zoom))?.end ?? item;
  const handleY = toPixels(handle, viewport).y;
  const top = toPixels({ x: item.x, y: minY }, viewport);
  const bottom = toPixels({ x: item.x, y: maxY }, viewport);
  const belowY = Math.max(bottom.y, handleY + rotateHandleRadiusPx / 2) + noteOffsetPx;
  const aboveY = Math.min(top.y, handleY - rotateHandleRadiusPx / 2) - noteOffsetPx;
  const rowHeightPx = labelHeightPx + noteGapPx;
  const fitsBelow = belowY + (notes.length - 0.5) * rowHeightPx <= visibleArea.height;
  const fitsAbove = aboveY - (notes.length - 0.5) * rowHeightPx >= topControlsHeightPx;
  if (!fitsBelow && !fitsAbove) return [];
  const isInView = bottom.x >= 0 && bottom.x <= visibleArea.width;

  return notes.map((note, index) => {
    const insetPx = getLabelWidth(note.text) / 2 + noteGapPx;
    const bounds = getLabelBounds(note.text, {
      x: isInView ? clamp(bottom.x, insetPx, visibleArea.width - insetPx) : bottom.x,
      y: fitsBelow ? belowY + index * rowHeightPx : aboveY - index * rowHeightPx,
    });
    return { ...note, bounds: moveOffScaleBar(bounds, view) };
  });
}

/** The active item's size, or its angle while it turns, and its warning, with screen bounds. */
export function getActiveNotes(
  item: PlacedItem,
  view: CanvasView,
  t: Translate,
  isRotating = false,
) {
  const { outline, items } = view.document;
  const notes: ItemNote[] = [
    { text: isRotating ? `${item.rotation}°` : formatFootprintSize(item), tone: 'primary' },
  ];
  if (isOutsideSite(outline, item)) {
    notes.push({ text: t('panels.warnings.outsideSite'), tone: 'destructive' });
  } else if (findOverlappingItems(item, items).length > 0) {
    notes.push({ text: t('panels.warnings.overlap'), tone: 'warning' });
  }
  return layOutColumn(item, notes, view);
}

/** The screen bounds of one note below each item, leaving out any that collide. */
export function layOutNotes(
  items: readonly PlacedItem[],
  text: string,
  view: CanvasView,
): Bounds[] {
  const notes: Bounds[] = [];
  for (const item of items) {
    const bottom = toPixels({ x: item.x, y: getFootprintBounds(item).maxY }, view.viewport);
    const center = { x: bottom.x, y: bottom.y + labelHeightPx / 2 + noteGapPx };
    const bounds = moveOffScaleBar(getLabelBounds(text, center), view);
    if (!notes.some((note) => doBoundsOverlap(note, bounds))) notes.push(bounds);
    if (notes.length === maxNoteCount) break;
  }
  return notes;
}
