import { useMemo, type ComponentProps, type ReactNode } from 'react';

import type { PlacedItem } from '~/features/plan';
import { ShadowPath, SunMarker, useShadowPaths } from '~/features/scene';
import {
  getDaylight,
  getSliderSteps,
  getSolarPosition,
  toSunTime,
  type SolarPosition,
  type SunDay,
} from '~/features/sun';
import { getCoordinates } from '~/lib/coordinates';

import { useEditor, useEditorFrame, useRestingItems } from '../../hooks/useEditor';
import { useMarkerObstacles } from '../../hooks/useMarkerObstacles';
import { getDraftItem } from '../../util/selectors';
import { useSunSite } from './useSunSite';

// Each layer is split in two, so that a frame of Play or of a drag runs only the inner part's hooks.

type DrawnDay = Pick<SunDay, 'coordinates' | 'daylight' | 'steps'>;

/** The trip's day at the site. Null unless Sun is open. */
function useDrawnDay(): DrawnDay | null {
  const site = useSunSite();
  const isSunOpen = useEditor((state) => state.overlaySheet === 'sun');
  return useMemo(() => {
    const coordinates = getCoordinates(site);
    if (!isSunOpen || !coordinates) return null;
    const daylight = getDaylight(site.tripDate, coordinates);
    return { coordinates, daylight, steps: getSliderSteps(daylight) };
  }, [isSunOpen, site]);
}

/** The sun at the chosen time, or between two steps during Play. */
function useDrawnSun(day: DrawnDay | null): SolarPosition | null {
  const sweepTimeMs = useEditorFrame((state) => state.sweepTimeMs);
  const sunOffsetMinutes = useEditorFrame((state) => state.sunOffsetMinutes);
  return useMemo(() => {
    if (!day) return null;
    const time = sweepTimeMs ?? toSunTime(sunOffsetMinutes, day.daylight, day.steps);
    return getSolarPosition(new Date(time), day.coordinates);
  }, [day, sweepTimeMs, sunOffsetMinutes]);
}

interface FrameProps {
  day: DrawnDay | null;
  northBearing: number;
}

function FrameShadows({
  day,
  northBearing,
  items,
  children,
}: FrameProps & { items: PlacedItem[]; children: ReactNode }) {
  const solarPosition = useDrawnSun(day);
  const draggedItem = useEditorFrame((state) => (day ? getDraftItem(state) : undefined));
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
  const day = useDrawnDay();
  const items = useRestingItems();
  const northBearing = useEditor((state) => state.details.northBearing);
  return (
    <FrameShadows day={day} northBearing={northBearing} items={items}>
      {children}
    </FrameShadows>
  );
}

function FrameSunMarker({
  day,
  ...markerProps
}: FrameProps & Omit<ComponentProps<typeof SunMarker>, 'solarPosition'>) {
  const solarPosition = useDrawnSun(day);
  return solarPosition && <SunMarker solarPosition={solarPosition} {...markerProps} />;
}

export function CanvasSunMarker() {
  const day = useDrawnDay();
  const northBearing = useEditor((state) => state.details.northBearing);
  const area = useEditor((state) => state.visibleArea);
  // During Play the marker sweeps evenly and avoids nothing.
  const isResting = useEditor((state) => state.sweepTimeMs === null);
  const obstacles = useMarkerObstacles(day !== null && isResting)?.obstacles;
  return <FrameSunMarker day={day} northBearing={northBearing} area={area} obstacles={obstacles} />;
}
