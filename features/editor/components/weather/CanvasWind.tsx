import { WindMarker, WindStreaks } from '~/features/scene';

import { useEditor } from '../../hooks/useEditor';
import type { Sheet } from '../../model/editorState';
import { getActiveSheet } from '../../util/selectors';
import { getPlanArea } from '../../util/viewportEdits';

/** The sheets in which a camper decides which way an item faces. */
const sheetsWithWindMarker: readonly Sheet[] = ['weather', 'select', 'checkLayout'];

/** The Close and Fit buttons at the canvas's right edge would cover the marker's text. */
const buttonColumnWidthPx = 50;

export function CanvasWind() {
  const sheet = useEditor(getActiveSheet);
  const wind = useEditor((state) => state.wind);
  const northBearing = useEditor((state) => state.details.northBearing);
  const area = useEditor(getPlanArea);
  if (!wind || !sheetsWithWindMarker.includes(sheet)) return null;

  return (
    <>
      {sheet === 'weather' && <WindStreaks wind={wind} northBearing={northBearing} area={area} />}
      <WindMarker
        wind={wind}
        northBearing={northBearing}
        area={{ ...area, width: area.width - buttonColumnWidthPx }}
      />
    </>
  );
}
