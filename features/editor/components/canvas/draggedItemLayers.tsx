import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { findOverlappingItems, isOutsideSite, type PlacedItem } from '~/features/plan';
import { ClearanceLayer, ItemShape, WarningLayer } from '~/features/scene';

import { useCenteredActiveItem, useEditor, useEditorPlan, useZoom } from '../../hooks/useEditor';
import { getDraftItem } from '../../util/selectors';

/** Translates `children` from the origin to the dragged item. A move re-renders only this group. */
function DraftPosition({ children }: { children: ReactNode }) {
  const item = useEditor(getDraftItem);
  return item ? <G transform={[1, 0, 0, 1, item.x, item.y]}>{children}</G> : null;
}

/** The dragged item at the origin, or undefined between drags. */
function useCenteredDraftItem(): PlacedItem | undefined {
  const isDragging = useEditor((state) => getDraftItem(state) !== undefined);
  const item = useCenteredActiveItem();
  return isDragging ? item : undefined;
}

/** A living area is drawn under the other items, also while it is dragged. */
export function DraggedItem({ isZone = false }: { isZone?: boolean }) {
  const item = useCenteredDraftItem();
  if (!item || (item.kind === 'zone') !== isZone) return null;
  return (
    <DraftPosition>
      <ItemShape item={item} />
    </DraftPosition>
  );
}

function Overlays({ centeredItem }: { centeredItem: PlacedItem }) {
  const outline = useEditor((state) => state.document.outline);
  const { wind, northBearing } = useEditorPlan();
  const zoom = useZoom();
  const isOutside = useEditor((state) => {
    const item = getDraftItem(state);
    return item !== undefined && isOutsideSite(outline, item);
  });
  const overlappedItems = useEditor((state) => {
    const item = getDraftItem(state);
    return item ? findOverlappingItems(item, state.document.items) : [];
  });

  const outsideItems = overlappedItems.filter((item) => isOutsideSite(outline, item));
  const getIds = (items: PlacedItem[], hasDraggedItem: boolean) =>
    new Set((hasDraggedItem ? [centeredItem, ...items] : items).map(({ id }) => id));
  const warnings = {
    outsideSiteIds: getIds(outsideItems, isOutside),
    overlappingIds: getIds(overlappedItems, overlappedItems.length > 0),
  };
  return (
    <>
      <WarningLayer items={overlappedItems} warnings={warnings} zoom={zoom} />
      <DraftPosition>
        <ClearanceLayer
          items={[centeredItem]}
          wind={wind}
          northBearing={northBearing}
          zoom={zoom}
        />
        <WarningLayer items={[centeredItem]} warnings={warnings} zoom={zoom} />
      </DraftPosition>
    </>
  );
}

/** The dragged item's guy lines and warnings, and the warnings that it causes on other items. */
export function DraggedItemOverlays() {
  const item = useCenteredDraftItem();
  return item ? <Overlays centeredItem={item} /> : null;
}
