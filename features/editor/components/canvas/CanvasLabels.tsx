import { useMemo } from 'react';

import { getPlacementWarnings } from '~/features/plan';
import {
  getRectBounds,
  getWarningIconBounds,
  LabelLayer,
  markerBandPx,
  SceneLabel,
  toPlanBounds,
} from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { expandBounds } from '~/lib/geometry/bounds';

import { useEditor } from '../../hooks/useEditor';
import { getControlBounds } from '../../util/controlBounds';
import { getSelectionBounds, layOutNotes } from '../../util/itemNotes';
import {
  getCanvasView,
  getDraggedItemId,
  getDrawnItems,
  getSelectedItem,
  isEditingOutline,
  type CanvasView,
} from '../../util/selectors';
import { useToolOutput } from '../../hooks/useToolOutput';
import { ScreenSpace } from './ScreenSpace';

/** The screen bounds of the sheet's edge, the controls, the markers and the selection. */
function useOverlayBounds() {
  const { t } = useTranslation();
  const view = useEditor(getCanvasView);
  const isFitted = useEditor((state) => state.isFitted);
  const selectedItem = useEditor(getSelectedItem);
  const { coveredBounds = [] } = useToolOutput();
  const { width, height } = view.visibleArea;
  return [
    { minX: 0, minY: height, maxX: width, maxY: height },
    ...getControlBounds(view, isFitted),
    ...(selectedItem ? getSelectionBounds(selectedItem, view, t) : []),
    ...coveredBounds,
  ];
}

/** In plan metres, what the sun marker's band encloses. */
function getInnerBounds({ viewport, visibleArea }: CanvasView) {
  return toPlanBounds(expandBounds(getRectBounds(visibleArea), -markerBandPx), viewport);
}

/** The names and "Outside site" notes of every item but the active one, which has its own notes. */
export function CanvasLabels() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const items = useEditor(getDrawnItems);
  const view = useEditor(getCanvasView);
  const activeItemId = useEditor((state) => getDraggedItemId(state) ?? state.selectedItemId);
  const isOutlineMode = useEditor(isEditingOutline);
  const overlayBounds = useOverlayBounds();
  const { document, viewport } = view;
  const { outsideSiteIds, overlappingIds } = useMemo(
    () => getPlacementWarnings(document.outline, document.items),
    [document],
  );
  // The edge lengths take the labels' place.
  if (isOutlineMode) return null;

  const outsideText = t('panels.warnings.outsideSite');
  const outsideItems = items.filter(({ id }) => id !== activeItemId && outsideSiteIds.has(id));
  const noteBounds = layOutNotes(outsideItems, outsideText, view, overlayBounds);
  const obstacles = [
    ...[...noteBounds, ...overlayBounds].map((bounds) => toPlanBounds(bounds, viewport)),
    ...items
      .filter(({ id }) => outsideSiteIds.has(id) || overlappingIds.has(id))
      .map((item) => getWarningIconBounds(item, viewport.zoom)),
  ];

  return (
    <>
      <LabelLayer
        items={items}
        zoom={viewport.zoom}
        hiddenItemId={activeItemId}
        obstacles={obstacles}
        // The sun marker moves through its band during Play, so the labels stay inside the band.
        container={view.hasMarkerBand ? getInnerBounds(view) : undefined}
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
