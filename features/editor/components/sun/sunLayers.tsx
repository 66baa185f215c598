import { useMemo, type ComponentProps, type ReactNode } from 'react';

import type { PlacedItem } from '~/features/plan';
import { ShadowPath, SunMarker, useShadowPaths } from '~/features/scene';
import { getDaylight, getSolarPosition, toSunTime, type SolarPosition } from '~/features/sun';
import { getCoordinates, type Coordinates } from '~/lib/coordinates';

import { useEditor, useEditorFrame, useRestingItems } from '../../hooks/useEditor';
import { useMarkerObstacles } from '../../hooks/useMarkerObstacles';
import { getDraftItem } from '../../util/selectors';
import { useSunSite } from './useSunSite';

// Each layer is split in two, so that a frame of Play or of a drag runs only the inner part's hooks.

interface ChosenSun {
  time: Date;
  coordinates: Coordinates;
}

/** The slider's time at the site. Null unless Sun is open. */
function useChosenSun(): ChosenSun | null {
  const site = useSunSite();
  const isSunOpen = useEditor((state) => state.overlaySheet === 'sun');
  const sunOffsetMinutes = useEditor((state) => state.sunOffsetMinutes);
  const day = useMemo(() => {
    const coordinates = isSunOpen && getCoordinates(site);
    return coordinates && { coordinates, daylight: getDaylight(site.tripDate, coordinates) };
  }, [isSunOpen, site]);
  return useMemo(
    () =>
      day
        ? { time: toSunTime(sunOffsetMinutes, day.daylight), coordinates: day.coordinates }
        : null,
    [day, sunOffsetMinutes],
  );
}

/** The sun at the chosen time, or between two steps during Play. */
function useDrawnSun(sun: ChosenSun | null): SolarPosition | null {
  const sweepTimeMs = useEditorFrame((state) => state.sweepTimeMs);
  return useMemo(
    () => sun && getSolarPosition(new Date(sweepTimeMs ?? sun.time), sun.coordinates),
    [sun, sweepTimeMs],
  );
}

interface FrameProps {
  sun: ChosenSun | null;
  northBearing: number;
}

function FrameShadows({
  sun,
  northBearing,
  items,
  children,
}: FrameProps & { items: PlacedItem[]; children: ReactNode }) {
  const solarPosition = useDrawnSun(sun);
  const draggedItem = useEditorFrame((state) => (sun ? getDraftItem(state) : undefined));
  const paths = useShadowPaths({ items, draggedItem, solarPosition, northBearing });
  return (
    <>
      <ShadowPath path={paths.groundPath} />
      {children}
      <ShadowPath path={paths.itemPath} />
    </>
  );
}

/** Draws the shadows on the ground under `children`, and the shade on the items over them. */
export function CanvasShadows({ children }: { children: ReactNode }) {
  const sun = useChosenSun();
  const items = useRestingItems();
  const northBearing = useEditor((state) => state.details.northBearing);
  return (
    <FrameShadows sun={sun} northBearing={northBearing} items={items}>
      {children}
    </FrameShadows>
  );
}

function FrameSunMarker({
  sun,
  ...markerProps
}: FrameProps & Omit<ComponentProps<typeof SunMarker>, 'solarPosition'>) {
  const solarPosition = useDrawnSun(sun);
  return solarPosition && <SunMarker solarPosition={solarPosition} {...markerProps} />;
}

export function CanvasSunMarker() {
  const sun = useChosenSun();
  const northBearing = useEditor((state) => state.details.northBearing);
  const area = useEditor((state) => state.visibleArea);
  // During Play the marker sweeps evenly and avoids nothing.
  const isResting = useEditor((state) => state.sweepTimeMs === null);
  const obstacles = useMarkerObstacles(sun !== null && isResting)?.obstacles;
  return <FrameSunMarker sun={sun} northBearing={northBearing} area={area} obstacles={obstacles} />;
}
