import { WindMarker, WindStreaks } from '~/features/scene';

import { useEditor } from '../../hooks/useEditor';
import type { Sheet } from '../../model/editorState';
import { getActiveSheet } from '../../util/selectors';

/** The sheets in which a camper decides which way an item faces. */
const sheetsWithWindMarker: readonly Sheet[] = ['weather', 'select', 'checkLayout'];

export function CanvasWind() {
  const sheet = useEditor(getActiveSheet);
  const wind = useEditor((state) => state.wind);
  const northBearing = useEditor((state) => state.details.northBearing);
  const area = useEditor((state) => state.visibleArea);
  if (!wind || !sheetsWithWindMarker.includes(sheet)) return null;

  return (
    <>
      {sheet === 'weather' && <WindStreaks wind={wind} northBearing={northBearing} area={area} />}
      <WindMarker wind={wind} northBearing={northBearing} area={area} />
    </>
  );
}
