import { GroundShadowLayer, ItemShadeLayer, SunMarker } from '~/features/scene';
import { getPlanSun, getSolarPosition, type SolarPosition } from '~/features/sun';
import { getCoordinates } from '~/lib/coordinates';

import { useEditor } from '../../hooks/useEditor';
import { getDraftItem, getRestingItems } from '../../util/selectors';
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
  const coordinates = getCoordinates(site);
  if (!isSunOpen || !coordinates) return null;

  const solarPosition =
    sweepTimeMs === null
      ? getPlanSun({ ...site, sunOffsetMinutes })?.solarPosition
      : getSolarPosition(new Date(sweepTimeMs), coordinates);
  return solarPosition ? { solarPosition, northBearing: site.northBearing } : null;
}

/** Separate from its parent, so a drag re-renders it only while there is a sun to draw. */
function LiveShadows({ Layer, sun }: { Layer: typeof GroundShadowLayer; sun: DrawnSun }) {
  return (
    <Layer items={useEditor(getRestingItems)} draggedItem={useEditor(getDraftItem)} {...sun} />
  );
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
  return sun && <SunMarker {...sun} area={area} />;
}
