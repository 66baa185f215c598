import { useEditor, useItems } from '~/features/editor';
import { DirectionMarkers, ShadowPath, useOverlay } from '~/features/scene';

import { useDrawnSun } from './SunProvider';

export function GroundShadows() {
  return <ShadowPath path={useDrawnSun().shadowPaths.groundPath} />;
}

export function ItemShade() {
  return <ShadowPath path={useDrawnSun().shadowPaths.itemPath} />;
}

export function CanvasSunMarker() {
  const { solarPosition, isPlaying } = useDrawnSun();
  const northBearing = useEditor((state) => state.details.northBearing);
  const area = useEditor((state) => state.visibleArea);
  const viewport = useEditor((state) => state.viewport);
  const items = useItems();
  const overlay = useOverlay({
    // During Play the marker moves evenly and avoids no item.
    items: solarPosition && !isPlaying ? items : [],
    viewport,
    area,
    northBearing,
    solarPosition,
    showCaptions: false,
  });
  return <DirectionMarkers overlay={overlay} />;
}
