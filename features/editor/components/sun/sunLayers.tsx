import { useMemo, type ReactNode } from 'react';

import { ShadowPath, SunMarker, useShadowPaths } from '~/features/scene';
import { getDaylight, getSolarPosition, toSunTime, type SolarPosition } from '~/features/sun';
import { getCoordinates } from '~/lib/coordinates';

import { useEditor, useEditorFrame, useRestingItems } from '../../hooks/useEditor';
import { useMarkerObstacles } from '../../hooks/useMarkerObstacles';
import { getDraftItem } from '../../util/selectors';
import { useSunSite } from './useSunSite';

/** The sun at the slider's time, or between two steps during Play. Null unless Sun is open. */
function useDrawnSun(): SolarPosition | null {
  const site = useSunSite();
  const isSunOpen = useEditor((state) => state.overlaySheet === 'sun');
  const sunOffsetMinutes = useEditor((state) => state.sunOffsetMinutes);
  const sweepTimeMs = useEditorFrame((state) => state.sweepTimeMs);
  const day = useMemo(() => {
    const coordinates = isSunOpen && getCoordinates(site);
    return coordinates && { coordinates, daylight: getDaylight(site.tripDate, coordinates) };
  }, [isSunOpen, site]);

  return useMemo(() => {
    if (!day) return null;
    const time =
      sweepTimeMs === null ? toSunTime(sunOffsetMinutes, day.daylight) : new Date(sweepTimeMs);
    return getSolarPosition(time, day.coordinates);
  }, [day, sunOffsetMinutes, sweepTimeMs]);
}

/** Draws the shadows on the ground under `children`, and the shade on the items over them. */
export function CanvasShadows({ children }: { children: ReactNode }) {
  const solarPosition = useDrawnSun();
  const items = useRestingItems();
  const northBearing = useEditor((state) => state.details.northBearing);
  const draggedItem = useEditorFrame((state) => (solarPosition ? getDraftItem(state) : undefined));
  const paths = useShadowPaths({ items, draggedItem, solarPosition, northBearing });
  return (
    <>
      <ShadowPath path={paths.groundPath} />
      {children}
      <ShadowPath path={paths.itemPath} />
    </>
  );
}

export function CanvasSunMarker() {
  const solarPosition = useDrawnSun();
  const northBearing = useEditor((state) => state.details.northBearing);
  const area = useEditor((state) => state.visibleArea);
  // During Play the marker sweeps evenly and avoids nothing.
  const isResting = useEditor((state) => state.sweepTimeMs === null);
  const obstacles = useMarkerObstacles(solarPosition !== null && isResting)?.obstacles;
  if (!solarPosition) return null;
  return (
    <SunMarker
      solarPosition={solarPosition}
      northBearing={northBearing}
      area={area}
      obstacles={obstacles}
    />
  );
}
