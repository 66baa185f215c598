import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { getDraftItem, ToolOutputProvider, useEditor, useNonDraggedItems } from '~/features/editor';
import { useShadowPaths } from '~/features/scene';
import { getDayPercent, getSunSample, toSunTime, type SolarPosition } from '~/features/sun';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import { getBoundsAround, type Bounds } from '~/lib/geometry/bounds';

import { useReadingPin } from '../hooks/useReadingPin';
import { useWesternSun } from '../hooks/useWesternSun';
import { layOutSunPath } from '../util/sunPath';
import { ShadeMapProvider } from './ShadeMapProvider';
import { SunDayProvider, usePlaybackStore, useSunDay } from './SunDayProvider';

interface DrawnSun {
  /** Null unless the Sun or Skyline sheet is open. */
  solarPosition: SolarPosition | null;
  shadowPaths: ReturnType<typeof useShadowPaths>;
}

const maxHourMarkRadiusPx = 16;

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

/** The hour marks of the sun's path, in screen pixels. Undefined while no path is drawn. */
function useHourMarkBounds(): Bounds[] | undefined {
  const { day } = useSunDay();
  const area = useEditor((state) => (day ? state.visibleArea : null));
  return useMemo(() => {
    if (!day || !area) return undefined;
    const { hourMarks } = layOutSunPath(day.samples, day.site.northBearing, area);
    return hourMarks.map(({ center }) => getBoundsAround(center, maxHourMarkRadiusPx));
  }, [day, area]);
}

function SunOutputProvider({ children }: { children: ReactNode }) {
  const westernSun = useWesternSun();
  const pinBounds = useReadingPin()?.coveredBounds;
  const hourMarkBounds = useHourMarkBounds();
  const coveredBounds = pinBounds ?? hourMarkBounds;
  const output = useMemo(() => ({ westernSun, coveredBounds }), [westernSun, coveredBounds]);
  return <ToolOutputProvider value={output}>{children}</ToolOutputProvider>;
}

export function SunProvider({ children }: { children: ReactNode }) {
  return (
    <SunDayProvider>
      <ShadeMapProvider>
        <SunOutputProvider>
          <DrawnSunProvider>{children}</DrawnSunProvider>
        </SunOutputProvider>
      </ShadeMapProvider>
    </SunDayProvider>
  );
}
