import { isOutsideSite, type PlacedItem } from '~/features/plan';
import { getPixelsPerMetre, LabelLayer, SceneLabel, toPlanBounds } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { expandBounds, getBounds, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';

import { useEditor, useItems } from '../../hooks/useEditor';
import { getRotateHandleStem } from '../../util/handles';
import { getActiveNotes, layOutNotes } from '../../util/itemNotes';
import { getDraggedItemId, getSelectedItem, isEditingOutline } from '../../util/selectors';
import { rotateHandleRadiusPx } from '../../util/touchTolerances';
import { useReadingPin } from '../sun/useReadingPin';
import { useWindMarker } from '../weather/useWindMarker';
import { ScreenSpace } from './ScreenSpace';

/** The item and its rotate handle, in plan metres. */
function getSelectionBounds(item: PlacedItem, zoom: number): Bounds[] {
  const scale = getPixelsPerMetre(zoom);
  const handleCenter = getRotateHandleStem(item, scale)?.end ?? item;
  return [
    getFootprintBounds(item),
    expandBounds(getBounds([handleCenter]), rotateHandleRadiusPx / scale),
  ];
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
  const windMarkerBounds = useWindMarker()?.coveredBounds ?? [];
  const readingBounds = useReadingPin()?.coveredBounds ?? [];
  // The edge lengths take the labels' place.
  if (isOutlineMode) return null;

  const { document, viewport } = view;
  const outsideText = t('panels.warnings.outsideSite');
  const outsideItems = items.filter(
    (item) => item.id !== activeItemId && isOutsideSite(document.outline, item),
  );
  const noteBounds = layOutNotes(outsideItems, outsideText, viewport);
  const activeNotes = selectedItem ? getActiveNotes(selectedItem, view, t) : [];
  const obstacles = [
    ...noteBounds,
    ...windMarkerBounds,
    ...readingBounds,
    ...activeNotes.map(({ bounds }) => bounds),
  ].map((bounds) => toPlanBounds(bounds, viewport));
  if (selectedItem) obstacles.push(...getSelectionBounds(selectedItem, viewport.zoom));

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
