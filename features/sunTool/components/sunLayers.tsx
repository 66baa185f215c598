import { useEditor, useMarkerObstacles } from '~/features/editor';
import { ShadowPath, SunMarker } from '~/features/scene';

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
  // During Play the marker moves evenly and avoids no obstacle.
  const obstacles = useMarkerObstacles(solarPosition !== null && !isPlaying)?.obstacles;
  return solarPosition && <SunMarker {...{ solarPosition, northBearing, area, obstacles }} />;
}
