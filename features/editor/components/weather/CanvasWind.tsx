import { WindMarker, WindStreaks } from '~/features/scene';

import { useEditor } from '../../hooks/useEditor';

/** The chosen wind's arrow and streaks, while the Weather sheet is open. */
export function CanvasWind() {
  const wind = useEditor((state) => (state.overlaySheet === 'weather' ? state.wind : undefined));
  const northBearing = useEditor((state) => state.details.northBearing);
  const area = useEditor((state) => state.visibleArea);
  if (!wind) return null;

  return (
    <>
      <WindStreaks wind={wind} northBearing={northBearing} area={area} />
      <WindMarker wind={wind} northBearing={northBearing} area={area} />
    </>
  );
}
