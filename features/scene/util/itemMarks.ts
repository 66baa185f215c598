import type { WarningSeverity } from '~/features/layoutCheck/model/layoutWarning';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import {
  containsBounds,
  doBoundsOverlap,
  expandBounds,
  getBounds,
  getBoundsAround,
  overlapsAny,
  type Bounds,
} from '~/lib/geometry/bounds';
import {
  getDistanceToFootprint,
  getFootprintBounds,
  getFootprintPolygon,
  toPlanPoint,
  type Footprint,
} from '~/lib/geometry/footprint';
import { doFootprintsOverlap } from '~/lib/geometry/overlap';
import { interpolatePoint } from '~/lib/geometry/point';
import { getItemTraits, type ItemTraits } from '~/lib/items/itemTraits';
import { clamp } from '~/lib/math';

import type { Caption, Mark, MarkContent, MarkPosition } from '../model/overlay';
import {
  getBoundsAt,
  getInnerPositions,
  iterateOuterPositions,
  toFootprint,
} from './markPositions';
import { getLabelSize, labelHeightPx } from './textWidth';
import { toScreenFootprint, type Size, type Viewport } from './viewport';

// All values are in screen pixels.

const maxNameWidthPx = 150;
/** The text of a note is its content, so it may be wider than a name. */
const maxNoteWidthPx = 280;
const warningIconSize = { width: 18, height: 18 };
const badgeDiameterPx = { thumbnail: 9, min: 19, max: 26 };
/** A mark lies on its item only if the item is this many times its height, and so stays visible. */
const minItemToMarkRatio = 1.3;
/** A name on its item may be this many times as wide as the item. */
const maxOverhangRatio = 1.6;
/** Smaller furniture has no caption. */
const minCaptionedSizePx = 14;
const pointerGapsPx = [6, 26];
const distantGapsPx = [26, 46, 66, 86, 106];
const pointerSampleFractions = [0.1, 0.25, 0.4, 0.55, 0.7, 0.85];
/** A pointer to a ground area is ambiguous if it ends within this distance of an item. */
const pointerEndClearancePx = 10;

export interface ScreenItem {
  id: string;
  traits: ItemTraits;
  footprint: Footprint;
  bounds: Bounds;
}

export function toScreenItem(item: PlacedItem, viewport: Viewport): ScreenItem {
  const footprint = toScreenFootprint(item, viewport);
  const bounds = getFootprintBounds(footprint);
  return { id: item.id, traits: getItemTraits(item), footprint, bounds };
}

/** Ground areas and tree crowns stay recognisable under a mark, so a mark may cover them. */
export function isObstacle({ traits }: ScreenItem): boolean {
  return !traits.isGround && !traits.hasTrunk;
}

/** The bounds of a mark and of its pointer. */
export function getCoveredBounds({ bounds, pointer }: MarkPosition): Bounds[] {
  return pointer ? [bounds, expandBounds(getBounds([pointer.start, pointer.end]), 0.5)] : [bounds];
}

function getShortSide({ footprint }: ScreenItem): number {
  return Math.min(footprint.width, footprint.length);
}

function isUnderRoof(item: ScreenItem, roof: ScreenItem): boolean {
  if (item.traits.isRoof || !roof.traits.isRoof) return false;
  return getDistanceToFootprint(item.footprint, roof.footprint) === 0;
}

function coversItem(bounds: Bounds, item: ScreenItem): boolean {
  return (
    doBoundsOverlap(bounds, item.bounds) && doFootprintsOverlap(toFootprint(bounds), item.footprint)
  );
}

function coversDoor(bounds: Bounds, { traits, footprint }: ScreenItem): boolean {
  const door = toPlanPoint({ x: 0, y: 0.4 * footprint.length }, footprint);
  return traits.hasDoor && doBoundsOverlap(bounds, getBoundsAround(door, 0.1 * footprint.length));
}

function isWithinItem(bounds: Bounds, { footprint }: ScreenItem): boolean {
  return getFootprintPolygon(toFootprint(bounds)).every(
    (corner) => getDistanceToFootprint(corner, footprint) === 0,
  );
}

export function isPositionFree(position: MarkPosition, occupiedBounds: readonly Bounds[]): boolean {
  return getCoveredBounds(position).every((bounds) => !overlapsAny(bounds, occupiedBounds));
}

/** The number of `occupiedBounds` that the position's pointer passes through. */
function countCrossings({ pointer }: MarkPosition, occupiedBounds: readonly Bounds[]): number {
  if (!pointer) return 0;
  const samples = pointerSampleFractions.map((fraction) =>
    getBoundsAround(interpolatePoint(pointer.start, pointer.end, fraction), 1),
  );
  return occupiedBounds.filter((bounds) => overlapsAny(bounds, samples)).length;
}

interface MarkConstraints {
  obstacles: readonly ScreenItem[];
  container: Bounds;
  /** The controls and the marks so far. Each search reads its current elements. */
  occupiedBounds: readonly Bounds[];
}

/** Searches for the marks of `item`. A result is undefined when the mark has no valid position. */
export function createMarkFinder(item: ScreenItem, constraints: MarkConstraints) {
  const { obstacles, container, occupiedBounds } = constraints;
  const { traits, footprint } = item;
  const isMajorItem = traits.isShelter || traits.isVehicle || traits.isLivingArea;
  const isCaptioned = !traits.isFurniture || getShortSide(item) >= minCaptionedSizePx;

  /** Tests only the neighbours that a mark of `size` can overlap. */
  function createNeighborTest(size: Size, gapsPx = pointerGapsPx): (bounds: Bounds) => boolean {
    const searchBounds = expandBounds(item.bounds, size.width + Math.max(...gapsPx));
    const neighbors = obstacles.filter(
      (other) =>
        doBoundsOverlap(searchBounds, other.bounds) && other !== item && !isUnderRoof(item, other),
    );
    return (bounds) => neighbors.some((neighbor) => coversItem(bounds, neighbor));
  }

  function findInnerPosition(
    size: Size,
    region: 'center' | 'edge',
    isAccepted = (_bounds: Bounds) => true,
  ) {
    if (getShortSide(item) < minItemToMarkRatio * size.height) return undefined;
    const coversNeighbor = createNeighborTest(size);
    return getInnerPositions(footprint, size, region).find(
      ({ bounds }) =>
        containsBounds(container, bounds) &&
        isAccepted(bounds) &&
        !coversNeighbor(bounds) &&
        !overlapsAny(bounds, occupiedBounds),
    );
  }

  /** With `mayCross`, the pointer crosses a neighbour if every position's pointer does. */
  function findOuterPosition(size: Size, mayCross: boolean) {
    const coversNeighbor = createNeighborTest(size);
    let fallback: MarkPosition | undefined;
    for (const position of iterateOuterPositions(footprint, size, container, pointerGapsPx)) {
      if (coversNeighbor(position.bounds) || !isPositionFree(position, occupiedBounds)) continue;
      const crossesNeighbor = getCoveredBounds(position).some(coversNeighbor);
      const isAmbiguous =
        traits.isGround &&
        position.pointer &&
        coversNeighbor(getBoundsAround(position.pointer.end, pointerEndClearancePx));
      if (!crossesNeighbor && !isAmbiguous) return position;
      if (mayCross || !crossesNeighbor) fallback ??= position;
    }
    return fallback;
  }

  function toMark(content: MarkContent, position: MarkPosition | undefined): Mark | undefined {
    return position && { ...content, ...position, itemId: item.id };
  }

  function findWarningIcon(severity: WarningSeverity) {
    const position =
      findInnerPosition(warningIconSize, 'edge') ?? findOuterPosition(warningIconSize, true);
    return toMark({ type: 'warningIcon', severity }, position);
  }

  /** A household's name is shown only within its item, beside the household's number. */
  function findName({ name, ...badge }: Caption) {
    if (!name || !isCaptioned) return undefined;
    const size = getLabelSize(name);
    if (badge.householdColor) {
      const badgeSize = { ...size, width: size.width + labelHeightPx - 2 };
      const position = findInnerPosition(badgeSize, 'center', (bounds) =>
        isWithinItem(bounds, item),
      );
      return toMark({ type: 'badge', name, ...badge }, position);
    }
    if (size.width > (traits.isNote ? maxNoteWidthPx : maxNameWidthPx)) return undefined;
    const isNarrow = size.width <= maxOverhangRatio * (item.bounds.maxX - item.bounds.minX);
    const inner = findInnerPosition(
      size,
      'center',
      (bounds) => isNarrow && !coversDoor(bounds, item),
    );
    return toMark(
      { type: 'label', text: name, tone: 'card' },
      inner ?? findOuterPosition(size, false),
    );
  }

  /** Furniture shows its household by colour, and by number only where that fits on it. */
  function findNumber({ number, householdColor }: Caption, isThumbnail = false) {
    if (!isCaptioned) return undefined;
    const minDiameterPx = badgeDiameterPx[isThumbnail ? 'thumbnail' : 'min'];
    const diameterPx = clamp(0.45 * getShortSide(item), minDiameterPx, badgeDiameterPx.max);
    const size = { width: diameterPx, height: diameterPx };
    const content = { type: 'badge', number, householdColor } as const;
    const inner = findInnerPosition(size, 'center');
    if (inner || isThumbnail || (householdColor && !isMajorItem)) return toMark(content, inner);

    // A household's number is shown even where its item has neighbours on every side.
    const center = { bounds: getBoundsAt(footprint, size) };
    const fitsOnItem = getShortSide(item) >= diameterPx && isPositionFree(center, occupiedBounds);
    const fallback = householdColor && fitsOnItem ? center : undefined;
    return toMark(content, findOuterPosition(size, true) ?? fallback);
  }

  /** For a small tent amid others: the free position whose pointer crosses the fewest marks. */
  function findDistantNumber({ number, householdColor }: Caption) {
    const size = { width: badgeDiameterPx.min, height: badgeDiameterPx.min };
    const coversNeighbor = createNeighborTest(size, distantGapsPx);
    const [best] = [...iterateOuterPositions(footprint, size, container, distantGapsPx)]
      .filter(({ bounds }) => !overlapsAny(bounds, occupiedBounds) && !coversNeighbor(bounds))
      .map((position) => ({ position, crossingCount: countCrossings(position, occupiedBounds) }))
      .sort((first, second) => first.crossingCount - second.crossingCount);
    return toMark({ type: 'badge', number, householdColor }, best?.position);
  }

  return { isCaptioned, findWarningIcon, findName, findNumber, findDistantNumber };
}
