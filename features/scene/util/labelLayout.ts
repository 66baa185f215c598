import type { PlacedItem } from '~/features/plan/model/placedItem';
import { doBoundsOverlap, expandBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintArea, getFootprintBounds } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';

import { scaleBounds } from './bounds';
import { ellipsizeText, estimateTextWidth } from './textWidth';
import { getPixelsPerMetre } from './viewport';

export const labelFontSizePx = 11;
export const labelHeightPx = 20;

const labelPaddingPx = 7;
const maxTextWidthPx = 104;
const labelGapPx = 2;
/** An item narrower than this on screen has no label, so labels drop out as the view zooms out. */
const minLabelledSizePx = 18;

/** In pixels from the plan's origin. */
export interface Label {
  itemId: string;
  text: string;
  bounds: Bounds;
}

export function getLabelWidth(text: string): number {
  return estimateTextWidth(text, labelFontSizePx) + 2 * labelPaddingPx;
}

export function getLabelBounds(text: string, center: Point): Bounds {
  const halfWidthPx = getLabelWidth(text) / 2;
  return {
    minX: center.x - halfWidthPx,
    minY: center.y - labelHeightPx / 2,
    maxX: center.x + halfWidthPx,
    maxY: center.y + labelHeightPx / 2,
  };
}

/** Other items are recognisable by their drawing, so only a name from the user adds anything. */
function needsLabel(item: PlacedItem): boolean {
  return item.kind === 'tent' || item.kind === 'zone' || item.label.trim() !== '';
}

/** True when a label would hide most of an item with these pixel bounds. */
function isSmall({ minX, minY, maxX, maxY }: Bounds): boolean {
  return maxY - minY < 2 * labelHeightPx || maxX - minX < 1.5 * labelHeightPx;
}

/** In order of preference. The centre of a living area or a tarp is left to its furniture. */
function getCandidateYs(item: PlacedItem, { minY, maxY }: Bounds): number[] {
  const offsetPx = labelHeightPx / 2 + labelGapPx;
  const outsideYs = [maxY + offsetPx, minY - offsetPx];
  if (item.kind === 'zone' || item.kind === 'tarp') return [maxY, minY, ...outsideYs];
  return [(minY + maxY) / 2, ...outsideYs];
}

/**
 * Places labels, largest item first. A label that would touch another label, a small item or one
 * of `obstacles` (in plan metres) is left out.
 */
export function layOutLabels(
  items: readonly PlacedItem[],
  options: { zoom: number; getName: (item: PlacedItem) => string; obstacles?: readonly Bounds[] },
): Label[] {
  const { zoom, getName, obstacles = [] } = options;
  const scale = getPixelsPerMetre(zoom);
  const entries = items.map((item) => ({
    item,
    itemBounds: scaleBounds(getFootprintBounds(item), scale),
  }));
  const occupiedBounds = [
    ...obstacles.map((bounds) => scaleBounds(bounds, scale)),
    ...entries.map(({ itemBounds }) => itemBounds).filter(isSmall),
  ];
  const labelledEntries = entries
    .filter(({ item }) => needsLabel(item))
    .filter(({ item }) => Math.max(item.width, item.length) * scale >= minLabelledSizePx)
    .sort((first, second) => getFootprintArea(second.item) - getFootprintArea(first.item));

  const labels: Label[] = [];
  for (const { item, itemBounds } of labelledEntries) {
    const text = ellipsizeText(getName(item), labelFontSizePx, maxTextWidthPx);
    const bounds = getCandidateYs(item, itemBounds)
      .map((y) => getLabelBounds(text, { x: item.x * scale, y }))
      .find((candidate) => !occupiedBounds.some((other) => doBoundsOverlap(candidate, other)));
    if (!bounds) continue;
    labels.push({ itemId: item.id, text, bounds });
    occupiedBounds.push(expandBounds(bounds, labelGapPx));
  }
  return labels;
}
