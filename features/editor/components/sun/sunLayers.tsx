import { useMemo } from 'react';

import { GroundShadowLayer, ItemShadeLayer, SunMarker } from '~/features/scene';
import { getDaylight, getSolarPosition, toSunTime, type SolarPosition } from '~/features/sun';
import { getCoordinates } from '~/lib/coordinates';

import { useEditor, useRestingItems } from '../../hooks/useEditor';
import { useMarkerObstacles } from '../../hooks/useMarkerObstacles';
import { getDraftItem } from '../../util/selectors';
import { useSunSite } from './useSunSite';

interface DrawnSun {
  solarPosition: SolarPosition;
  northBearing: number;
}

/** The sun at the slider's time, or between two steps during Play. Null unless Sun is open. */
function useDrawnSun(): DrawnSun | null {
  const site = useSunSite();
  const isSunOpen = useEditor((state) => state.overlaySheet === 'sun');
  const sunOffsetMinutes = useEditor((state) => state.sunOffsetMinutes);
  const sweepTimeMs = useEditor((state) => state.sweepTimeMs);
  const day = useMemo(() => {
    const coordinates = isSunOpen && getCoordinates(site);
    return coordinates && { coordinates, daylight: getDaylight(site.tripDate, coordinates) };
  }, [isSunOpen, site]);
  if (!day) return null;

  const time =
    sweepTimeMs === null ? toSunTime(sunOffsetMinutes, day.daylight) : new Date(sweepTimeMs);
  return {
    solarPosition: getSolarPosition(time, day.coordinates),
    northBearing: site.northBearing,
  };
}

/** Separate from its parent, so a drag re-renders it only while there is a sun to draw. */
function LiveShadows({ Layer, sun }: { Layer: typeof GroundShadowLayer; sun: DrawnSun }) {
  return <Layer items={useRestingItems()} draggedItem={useEditor(getDraftItem)} {...sun} />;
}

export function CanvasGroundShadows() {
  const sun = useDrawnSun();
  return sun && <LiveShadows Layer={GroundShadowLayer} sun={sun} />;
}

export function CanvasItemShade() {
  const sun = useDrawnSun();
  return sun && <LiveShadows Layer={ItemShadeLayer} sun={sun} />;
}

export function CanvasSunMarker() {
  const sun = useDrawnSun();
  const area = useEditor((state) => state.visibleArea);
  // During Play the marker sweeps evenly and avoids nothing.
  const isResting = useEditor((state) => state.sweepTimeMs === null);
  const obstacles = useMarkerObstacles(sun !== null && isResting);
  return sun && <SunMarker {...sun} area={area} obstacles={obstacles} />;
}
