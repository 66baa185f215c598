import { useEditor } from '../../hooks/useEditor';
import type { EditorState } from '../../model/editorState';
import { getActiveSheet } from '../../util/selectors';
import { getPlanArea } from '../../util/viewportEdits';

/** The Close and Fit buttons at the canvas's right edge would cover the marker's text. */
const buttonColumnWidthPx = 50;
/** In a shorter plan area, the marker would cover the item that is being edited. */
const minEditingAreaHeightPx = 220;

function isWindMarkerShown(state: EditorState): boolean {
  const sheet = getActiveSheet(state);
  if (sheet === 'weather') return true;
  const isEditingItems = sheet === 'select' || sheet === 'checkLayout';
  return isEditingItems && getPlanArea(state).height >= minEditingAreaHeightPx;
}

/** The props of the canvas's `WindMarker`, or null while it has none. */
export function useWindMarker() {
  const wind = useEditor((state) => (isWindMarkerShown(state) ? state.wind : null));
  const northBearing = useEditor((state) => state.details.northBearing);
  const area = useEditor(getPlanArea);
  if (!wind) return null;
  return { wind, northBearing, area: { ...area, width: area.width - buttonColumnWidthPx } };
}
