import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { createToolState, getDraftItem, useEditor, useNonDraggedItems } from '~/features/editor';
import { useShadowPaths } from '~/features/scene';
import { getDayPercent, getSunSample, toSunTime } from '~/features/sun';

import { useSunDay } from './useSunDay';

/** Changes on every frame of Play. `solarPosition` is null unless Sun or Skyline is open. */
function useDrawnSunState() {
  const { day, playbackStore, dayPercent } = useSunDay();
  const items = useNonDraggedItems();
  const draggedItem = useEditor((state) => (day ? getDraftItem(state) : undefined));
  const northBearing = useEditor((state) => state.details.northBearing);
  const sunOffsetMinutes = useEditor((state) => state.details.sunOffsetMinutes);
  const frameTimeMs = useStore(playbackStore, ({ frame }) => frame?.timeMs);

  const sun = useMemo(() => {
    if (!day) return null;
    const time = new Date(frameTimeMs ?? toSunTime(sunOffsetMinutes, day.daylight, day.steps));
    return getSunSample(time, day.coordinates, day.site.horizonDeg);
  }, [day, frameTimeMs, sunOffsetMinutes]);
  const solarPosition = sun?.solarPosition ?? null;
  const shadowPaths = useShadowPaths({ items, draggedItem, solarPosition, northBearing });

  useEffect(() => {
    if (day && sun) dayPercent.set(getDayPercent(sun.time, day.daylight));
  }, [day, sun, dayPercent]);

  return { solarPosition, shadowPaths };
}

export const [DrawnSunProvider, useDrawnSun] = createToolState(useDrawnSunState);
