import type { PlacedItem } from '~/features/plan/model/placedItem';
import {
  doBoundsOverlap,
  expandBounds,
  getBounds,
  getCenteredBounds,
  overlapsAny,
  scaleBounds,
  type Bounds,
} from '~/lib/geometry/bounds';
import { getFootprintArea, getFootprintBounds, toPlanPoint } from '~/lib/geometry/footprint';
import type { Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';

import { ellipsizeText, estimateTextWidth } from './textWidth';
import { getPixelsPerMetre, type Size } from './viewport';

export const labelFontSizePx = 11;
export const labelHeightPx = 20;

const labelPaddingPx = 7;
const maxTextWidthPx = 104;
const labelGapPx = 2;
/** An item narrower than this on screen has no label, so labels drop out as the view zooms out. */
const minLabelledSizePx = 18;
/** The door mark's outer part lies between these distances from the tent's centre, as fractions of its depth. */
const doorMarkFractions = [0.42, 0.5];
const unlimitedBounds = getCenteredBounds(Infinity, Infinity);

/** In pixels from the plan's origin. */
export interface Label {
  itemId: string;
  text: string;
  bounds: Bounds;
}

export function getLabelWidth(text: string): number {
  return estimateTextWidth(text, labelFontSizePx) + 2 * labelPaddingPx;
}

export function getLabelSize(text: string): Size {
  return { width: getLabelWidth(text), height: labelHeightPx };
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

function hasName(item: PlacedItem): boolean {
  return item.label.trim() !== '';
}

/** Other items are recognisable by their drawing, so only a name from the user adds anything. */
function needsLabel(item: PlacedItem): boolean {
  return item.kind === 'tent' || item.kind === 'zone' || hasName(item);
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
  const centerY = (minY + maxY) / 2;
  const isTall = maxY - minY >= 3 * labelHeightPx;
  const offCenterYs = isTall ? [centerY - labelHeightPx, centerY + labelHeightPx] : [];
  return [centerY, ...offCenterYs, ...outsideYs];
}

/** The pixel bounds of a tent's door mark, which shows where the tent faces. */
function getDoorBounds(tent: PlacedItem, scale: number): Bounds {
  const depthM = tent.shape === 'circle' ? tent.width : tent.length;
  const points = doorMarkFractions.map((fraction) =>
    toPlanPoint({ x: 0, y: fraction * depthM }, tent),
  );
  return expandBounds(scaleBounds(getBounds(points), scale), labelGapPx);
}

/** The user's names first, then larger items. */
function compareLabelPriority(first: PlacedItem, second: PlacedItem): number {
  return (
    Number(hasName(second)) - Number(hasName(first)) ||
    getFootprintArea(second) - getFootprintArea(first)
  );
}

export interface LabelConstraints {
  /** Areas to keep free of labels, in plan metres. */
  obstacles?: readonly Bounds[];
  /** The area that labels stay within, in plan metres. An item outside it has no label. */
  container?: Bounds;
}

/** A label with no position clear of other labels, small items and obstacles is left out. */
export function layOutLabels(
  items: readonly PlacedItem[],
  options: LabelConstraints & { zoom: number; getName: (item: PlacedItem) => string },
): Label[] {
  const { zoom, getName, obstacles = [], container = unlimitedBounds } = options;
  const scale = getPixelsPerMetre(zoom);
  const innerBounds = expandBounds(scaleBounds(container, scale), -labelGapPx);
  const { minX, minY, maxX, maxY } = innerBounds;
  const entries = items.map((item) => ({
    item,
    itemBounds: scaleBounds(getFootprintBounds(item), scale),
  }));
  const occupiedBounds = [
    ...obstacles.map((bounds) => scaleBounds(bounds, scale)),
    ...entries.map(({ itemBounds }) => itemBounds).filter(isSmall),
  ];
  const labelledEntries = entries
    .filter(({ item, itemBounds }) => needsLabel(item) && doBoundsOverlap(itemBounds, innerBounds))
    .filter(({ item }) => Math.max(item.width, item.length) * scale >= minLabelledSizePx)
    .sort((first, second) => compareLabelPriority(first.item, second.item));

  const labels: Label[] = [];
  for (const { item, itemBounds } of labelledEntries) {
    const text = ellipsizeText(getName(item), labelFontSizePx, maxTextWidthPx);
    const halfWidthPx = getLabelWidth(text) / 2;
    const x = clamp(item.x * scale, minX + halfWidthPx, maxX - halfWidthPx);
    const candidates = getCandidateYs(item, itemBounds)
      .map((y) => getLabelBounds(text, { x, y }))
      .filter((candidate) => candidate.minY >= minY && candidate.maxY <= maxY);
    const isFree = (candidate: Bounds) => !overlapsAny(candidate, occupiedBounds);
    const coversDoor = (candidate: Bounds) =>
      item.kind === 'tent' && doBoundsOverlap(candidate, getDoorBounds(item, scale));
    const bounds =
      candidates.find((candidate) => !coversDoor(candidate) && isFree(candidate)) ??
      candidates.find((candidate) => coversDoor(candidate) && isFree(candidate));
    if (!bounds) continue;
    labels.push({ itemId: item.id, text, bounds });
    occupiedBounds.push(expandBounds(bounds, labelGapPx));
  }
  return labels;
}
