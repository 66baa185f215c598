import { layOutWindMarker, toPlanBounds } from '~/features/scene';
import { useSetting } from '~/features/settings';
import { formatWind } from '~/features/weather';
import { useTranslation } from '~/hooks/useTranslation';
import { doBoundsOverlap, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';

import { useEditor } from '../../hooks/useEditor';
import { useMarkerObstacles } from '../../hooks/useMarkerObstacles';
import type { EditorState } from '../../model/editorState';
import { getActiveSheet, getSelectedItem } from '../../util/selectors';
import { getPlanArea } from '../../util/viewportEdits';

/** The Close and Fit buttons at the canvas's right edge would cover the marker's text. */
const buttonColumnWidthPx = 50;
/** In a shorter plan area, the marker would cover much of the plan. */
const minEditingAreaHeightPx = 220;

function hasWindMarker(state: EditorState): boolean {
  const sheet = getActiveSheet(state);
  if (sheet === 'weather') return true;
  const isEditingItems = sheet === 'select' || sheet === 'checkLayout';
  return isEditingItems && getPlanArea(state).height >= minEditingAreaHeightPx;
}

function coversEditedItem(state: EditorState, pixelBounds: Bounds): boolean {
  const item = getSelectedItem(state);
  if (!item || state.overlaySheet === 'weather') return false;
  return doBoundsOverlap(toPlanBounds(pixelBounds, state.viewport), getFootprintBounds(item));
}

/** The `WindMarker`'s props and the screen pixels that it covers, or null while it is hidden. */
export function useWindMarker() {
  const { t } = useTranslation();
  const windUnit = useSetting('windUnit');
  const wind = useEditor((state) => (hasWindMarker(state) ? state.wind : null));
  const northBearing = useEditor((state) => state.details.northBearing);
  const planArea = useEditor(getPlanArea);
  const obstacles = useMarkerObstacles(Boolean(wind));

  const area = { ...planArea, width: planArea.width - buttonColumnWidthPx };
  const layout =
    wind &&
    layOutWindMarker({
      fromDeg: wind.fromDeg,
      text: formatWind(wind, windUnit, t),
      northBearing,
      area,
      obstacles,
    });
  const coveredBounds = layout ? [layout.bounds, layout.labelBounds] : [];
  const isCoveringItem = useEditor((state) =>
    coveredBounds.some((bounds) => coversEditedItem(state, bounds)),
  );
  return wind && !isCoveringItem
    ? { props: { wind, northBearing, area, obstacles }, coveredBounds }
    : null;
}
