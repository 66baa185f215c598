import { getPlanArea, useEditor } from '~/features/editor';
import { DirectionMarkers, WindStreaks } from '~/features/scene';

import { useWindMarker } from './WindMarkerProvider';

export function CanvasWind() {
  const marker = useWindMarker();
  const isWeatherOpen = useEditor((state) => state.overlaySheet === 'weather');
  const planArea = useEditor(getPlanArea);
  if (!marker) return null;

  return (
    <>
      {isWeatherOpen && (
        <WindStreaks arrowAngleDeg={marker.windMarker.arrowAngleDeg} area={planArea} />
      )}
      <DirectionMarkers overlay={marker.overlay} />
    </>
  );
}
