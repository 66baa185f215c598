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
 * "Outside site" and "Too windy for a fire". Except for `activeItem`, a note is not repeated for
 * items that are narrow at `scale`, since the copies would cover the plan.
 */
export function getWarningNotes(
  warnings: readonly LayoutWarning[],
  activeItem: PlacedItem | undefined,
  scale: number,
  { t }: Formatter,
): Note[] {
  return warnings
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
      anchor: item,
      marginPx: item.id === activeItem?.id ? selectionNoteMarginPx : undefined,
    }));
}

/** "Overlapping", if `draftItem` overlaps an item. At rest the inspector says so instead. */
export function getOverlapNotes(
  warnings: readonly LayoutWarning[],
  draftItem: PlacedItem,
  { t }: Formatter,
): Note[] {
  const isOverlapping = warnings.some(
    ({ type, item, otherItem }) =>
      type === 'overlap' && [item.id, otherItem?.id].includes(draftItem.id),
  );
  const note = {
    text: t('editor.overlapNote'),
    anchor: draftItem,
    marginPx: selectionNoteMarginPx,
  };
  return isOverlapping ? [{ ...note, tone: 'warning' }] : [];
}
