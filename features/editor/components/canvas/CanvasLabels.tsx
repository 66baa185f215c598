import { isOutsideSite } from '~/features/plan';
import { getVisibleBounds, LabelLayer, SceneLabel } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import type { Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';

import { useEditor, useItems } from '../../hooks/useEditor';
import { getActiveNotes, layOutNotes } from '../../util/itemNotes';
import { getDraggedItemId, getSelectedItem, isEditingOutline } from '../../util/selectors';
import { ScreenSpace } from './ScreenSpace';

function toRect({ minX, minY, maxX, maxY }: Bounds) {
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}

/** The names and "Outside site" notes of every item but the active one, which has its own notes. */
export function CanvasLabels() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const items = useItems();
  const view = useEditor(({ document, viewport, visibleArea }) => ({
    document,
    viewport,
    visibleArea,
  }));
  const selectedItem = useEditor(getSelectedItem);
  const activeItemId = useEditor(getDraggedItemId) ?? selectedItem?.id;
  const isOutlineMode = useEditor(isEditingOutline);
  // The edge lengths take the labels' place.
  if (isOutlineMode) return null;

  const { document, viewport } = view;
  const outsideText = t('panels.warnings.outsideSite');
  const outsideItems = items.filter(
    (item) => item.id !== activeItemId && isOutsideSite(document.outline, item),
  );
  const noteBounds = layOutNotes(outsideItems, outsideText, viewport);
  const activeNotes = selectedItem ? getActiveNotes(selectedItem, view, t) : [];
  const obstacles = [...noteBounds, ...activeNotes.map(({ bounds }) => bounds)].map((bounds) =>
    getVisibleBounds(viewport, toRect(bounds)),
  );
  if (selectedItem) obstacles.push(getFootprintBounds(selectedItem));

  return (
    <>
      <LabelLayer
        items={items}
        zoom={viewport.zoom}
        hiddenItemId={activeItemId}
        obstacles={obstacles}
      />
      <ScreenSpace>
        {noteBounds.map((bounds, index) => (
          <SceneLabel
            key={index}
            text={outsideText}
            bounds={bounds}
            color={colors.card}
            backgroundColor={colors.destructive}
          />
        ))}
      </ScreenSpace>
    </>
  );
}
