import {
  createToolState,
  getActiveSheet,
  getSelectedItem,
  useCanvasView,
  useEditor,
  useItems,
  type EditorState,
} from '~/features/editor';
import { DirectionMarkers, useOverlay, WindStreaks } from '~/features/scene';
import { doBoundsOverlap, type Bounds } from '~/lib/geometry/bounds';
import { getFootprintBounds } from '~/lib/geometry/footprint';

import { useEditorWeather } from '../hooks/useEditorWeather';

/** In a shorter plan area, the marker would leave too little room for editing. */
const minAreaHeightPx = 220;

function hasWindMarker(state: EditorState): boolean {
  const sheet = getActiveSheet(state);
  if (sheet === 'weather' || sheet === 'turn') return true;
  const isEditingItems = sheet === 'select' || sheet === 'checkLayout';
  return isEditingItems && state.visibleArea.height >= minAreaHeightPx;
}

function coversEditedItem(state: EditorState, bounds: Bounds): boolean {
  const item = getSelectedItem(state);
  if (!item || state.overlaySheet === 'weather') return false;
  return doBoundsOverlap(bounds, getFootprintBounds(item));
}

/** Finds the marker's position once, for both the marker and the labels that avoid it. */
function useWindMarkerState() {
  const { currentWind } = useEditorWeather().weather;
  const isShown = useEditor(hasWindMarker);
  const wind = isShown && currentWind ? { ...currentWind.wind, isPast: currentWind.isPast } : null;
  const northBearing = useEditor((state) => state.details.northBearing);
  const view = useCanvasView();
  const items = useItems();
  const overlay = useOverlay({ ...view, items, northBearing, wind, showCaptions: false });

  const { windMarker } = overlay;
  const coveredBounds = windMarker ? [windMarker.bounds, windMarker.labelBounds] : [];
  const isCoveringItem = useEditor((state) =>
    coveredBounds.some((bounds) => coversEditedItem(state, bounds)),
  );
  const marker = windMarker && !isCoveringItem ? { overlay, windMarker } : null;
  return { marker, output: { coveredBounds: marker ? coveredBounds : [] } };
}

export const [WindMarkerProvider, useWindMarker] = createToolState(useWindMarkerState);

export function CanvasWind() {
  const { marker } = useWindMarker();
  const isWeatherOpen = useEditor((state) => state.overlaySheet === 'weather');
  const area = useEditor((state) => state.visibleArea);
  if (!marker) return null;

  return (
    <>
      {isWeatherOpen && <WindStreaks arrowAngleDeg={marker.windMarker.arrowAngleDeg} area={area} />}
      <DirectionMarkers overlay={marker.overlay} />
    </>
  );
}
