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
import { getItemTraits, type ItemTraits } from '~/lib/items/itemTraits';
import { clamp } from '~/lib/math';

import type { Caption, Mark, MarkContent, MarkPosition } from '../model/overlay';
import { getBoundsAt, getInnerPositions, getOuterPositions, toFootprint } from './markPositions';
import { getLabelSize, labelHeightPx } from './textWidth';
import { toScreenFootprint, type Size, type Viewport } from './viewport';

// The marks that an item may have, in order of preference. All values are in screen pixels.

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

/** Ground areas and tree crowns stay recognisable under a mark, and a mark is not read as theirs. */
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

/** Lists the candidate marks of `item`. A list is empty when the item has no such mark. */
export function createItemMarks(item: ScreenItem, obstacles: ScreenItem[], container: Bounds) {
  const { traits, footprint } = item;
  const maxWidthPx = traits.isNote ? maxNoteWidthPx : maxNameWidthPx;
  const searchBounds = expandBounds(item.bounds, maxWidthPx + Math.max(...pointerGapsPx));
  const neighbors = obstacles.filter(
    (other) =>
      other !== item && doBoundsOverlap(searchBounds, other.bounds) && !isUnderRoof(item, other),
  );
  const isClear = (position: MarkPosition) =>
    getCoveredBounds(position).every(
      (bounds) => !neighbors.some((neighbor) => coversItem(bounds, neighbor)),
    );
  const isLandmark = traits.isShelter || traits.isVehicle || traits.isLivingArea;
  const isCaptioned = !traits.isFurniture || getShortSide(item) >= minCaptionedSizePx;

  function getInner(size: Size, region: 'center' | 'edge' = 'center'): MarkPosition[] {
    if (getShortSide(item) < minItemToMarkRatio * size.height) return [];
    return getInnerPositions(footprint, size, region).filter(({ bounds }) =>
      containsBounds(container, bounds),
    );
  }

  function getOuter(size: Size): MarkPosition[] {
    return getOuterPositions(footprint, size, container, pointerGapsPx);
  }

  function toMarks(content: MarkContent, positions: MarkPosition[]): Mark[] {
    return positions.map((position) => ({ ...content, ...position, itemId: item.id }));
  }

  /** Clear positions first. In a crowd, a pointer that crosses a neighbour is the last resort. */
  function getSymbolPositions(size: Size, region?: 'edge'): MarkPosition[] {
    const outer = getOuter(size);
    const clearPositions = [...getInner(size, region), ...outer].filter(isClear);
    return [...clearPositions, ...outer.filter(({ bounds }) => isClear({ bounds }))];
  }

  function getBadgeSize(minDiameterPx: number): Size {
    const diameterPx = clamp(0.45 * getShortSide(item), minDiameterPx, badgeDiameterPx.max);
    return { width: diameterPx, height: diameterPx };
  }

  return {
    getWarningIcons: (severity: WarningSeverity) =>
      toMarks({ type: 'warningIcon', severity }, getSymbolPositions(warningIconSize, 'edge')),

    /** A household's name is shown only within its item, since the number is there anyway. */
    getNames({ name, ...badge }: Caption): Mark[] {
      if (!name || !isCaptioned) return [];
      const size = getLabelSize(name);
      if (badge.householdColor) {
        const positions = getInner({ ...size, width: size.width + labelHeightPx - 2 });
        return toMarks(
          { type: 'badge', name, ...badge },
          positions.filter((position) => isWithinItem(position.bounds, item) && isClear(position)),
        );
      }
      if (size.width > maxWidthPx) return [];
      const isNarrow = size.width <= maxOverhangRatio * (item.bounds.maxX - item.bounds.minX);
      const inner = isNarrow
        ? getInner(size).filter(({ bounds }) => !coversDoor(bounds, item))
        : [];
      const positions = [...inner, ...getOuter(size)].filter(isClear);
      return toMarks({ type: 'label', text: name, tone: 'card' }, positions);
    },

    /** Furniture shows its household by colour, and by number only where that fits on it. */
    getNumbers({ number, householdColor }: Caption, isThumbnail = false): Mark[] {
      if (!isCaptioned) return [];
      const size = getBadgeSize(badgeDiameterPx[isThumbnail ? 'thumbnail' : 'min']);
      const isInnerOnly = isThumbnail || (householdColor && !isLandmark);
      const positions = isInnerOnly ? getInner(size).filter(isClear) : getSymbolPositions(size);
      // A household must be found even where its tent has neighbours on every side.
      const lastResort =
        householdColor && !isInnerOnly ? [{ bounds: getBoundsAt(footprint, size) }] : [];
      return toMarks({ type: 'badge', number, householdColor }, [...positions, ...lastResort]);
    },
  };
}

export function isMarkFree(mark: MarkPosition, occupiedBounds: readonly Bounds[]): boolean {
  return getCoveredBounds(mark).every((bounds) => !overlapsAny(bounds, occupiedBounds));
}
