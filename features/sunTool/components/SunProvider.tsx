import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { getDraftItem, ToolOutputProvider, useEditor, useNonDraggedItems } from '~/features/editor';
import { useShadowPaths } from '~/features/scene';
import { getDayPercent, getSunSample, toSunTime, type SolarPosition } from '~/features/sun';
import { useRequiredContext } from '~/hooks/useRequiredContext';

import { useReadingPin } from '../hooks/useReadingPin';
import { useWesternSun } from '../hooks/useWesternSun';
import { ShadeMapProvider } from './ShadeMapProvider';
import { SunDayProvider, usePlaybackStore, useSunDay } from './SunDayProvider';

interface DrawnSun {
  /** Null unless the Sun or Skyline sheet is open. */
  solarPosition: SolarPosition | null;
  shadowPaths: ReturnType<typeof useShadowPaths>;
}

const DrawnSunContext = createContext<DrawnSun | null>(null);
const DayPercentContext = createContext<SharedValue<number> | null>(null);

/** Changes on every frame of Play. */
export function useDrawnSun(): DrawnSun {
  return useRequiredContext(DrawnSunContext, 'DrawnSunContext');
}

/** The position of the drawn time in the day, from 0 to 100, for animated styles. */
export function useDayPercent(): SharedValue<number> {
  return useRequiredContext(DayPercentContext, 'DayPercentContext');
}

function DrawnSunProvider({ children }: { children: ReactNode }) {
  const { day } = useSunDay();
  const items = useNonDraggedItems();
  const draggedItem = useEditor((state) => (day ? getDraftItem(state) : undefined));
  const northBearing = useEditor((state) => state.details.northBearing);
  const sunOffsetMinutes = useEditor((state) => state.details.sunOffsetMinutes);
  const frameTimeMs = useStore(usePlaybackStore(), ({ frame }) => frame?.timeMs);
  const dayPercent = useSharedValue(0);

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

  return (
    <DayPercentContext value={dayPercent}>
      <DrawnSunContext value={{ solarPosition, shadowPaths }}>{children}</DrawnSunContext>
    </DayPercentContext>
  );
}

function SunOutputProvider({ children }: { children: ReactNode }) {
  const westernSun = useWesternSun();
  const coveredBounds = useReadingPin()?.coveredBounds;
  const output = useMemo(() => ({ westernSun, coveredBounds }), [westernSun, coveredBounds]);
  return <ToolOutputProvider value={output}>{children}</ToolOutputProvider>;
}

export function SunProvider({ children }: { children: ReactNode }) {
  return (
    <ShadeMapProvider>
      <SunOutputProvider>
        <SunDayProvider>
          <DrawnSunProvider>{children}</DrawnSunProvider>
        </SunDayProvider>
      </SunOutputProvider>
    </ShadeMapProvider>
  );
}
