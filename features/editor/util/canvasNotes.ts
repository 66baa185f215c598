import type { LayoutWarning } from '~/features/layoutCheck/model/layoutWarning';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Note } from '~/features/scene/model/overlay';
import type { Formatter } from '~/lib/formatter';
import { getMidpoint } from '~/lib/geometry/point';

import type { Gap } from './distances';
import { selectionPaddingPx } from './touchTolerances';

/** A label would hide a shorter gap's line, so it is placed beside the line. */
const minLabelledGapPx = 56;
const maxDangerNoteCount = 12;
const minNotedItemSizePx = 44;
/** Clears the selection frame and its resize handles. */
export const selectionNoteMarginPx = 2 * selectionPaddingPx;

export function involvesItem({ item, otherItem }: LayoutWarning, itemId?: string): boolean {
  return itemId !== undefined && (item.id === itemId || otherItem?.id === itemId);
}

/** `scale` is in pixels per metre. */
export function getGapNotes(
  gaps: readonly Gap[],
  scale: number,
  { formatLength }: Formatter,
): Note[] {
  return gaps.map((gap) => ({
    text: formatLength(gap.lengthM, 1),
    tone: 'primary',
    ...(gap.lengthM * scale >= minLabelledGapPx
      ? { anchor: gap }
      : { anchor: getMidpoint(gap.start, gap.end), marginPx: 3 }),
  }));
}

/**
 * "Outside site" and "Too windy for a fire", and "Overlapping" for `activeItem` alone. A note is not
 * repeated for items that are narrow at `scale`, since the copies would cover the plan.
 */
export function getWarningNotes(
  warnings: readonly LayoutWarning[],
  activeItem: PlacedItem | undefined,
  scale: number,
  { t }: Formatter,
): Note[] {
  const getAnchor = (item: PlacedItem) => ({
    anchor: item,
    marginPx: item.id === activeItem?.id ? selectionNoteMarginPx : undefined,
  });
  const notes = warnings
    .filter(({ type }) => type === 'outsideSite' || type === 'windyFire')
    .filter(
      ({ type, item }, index, all) =>
        item.id === activeItem?.id ||
        Math.min(item.width, item.length) * scale >= minNotedItemSizePx ||
        index === all.findIndex((warning) => warning.type === type),
    )
    .slice(0, maxDangerNoteCount)
    .map(({ type, item }): Note => ({
      text: t(`layoutCheck.${type}`),
      tone: 'destructive',
      ...getAnchor(item),
    }));
  const isOverlapping = warnings.some(
    (warning) => warning.type === 'overlap' && involvesItem(warning, activeItem?.id),
  );
  if (!activeItem || !isOverlapping) return notes;
  return [...notes, { text: t('editor.overlapNote'), tone: 'warning', ...getAnchor(activeItem) }];
}
