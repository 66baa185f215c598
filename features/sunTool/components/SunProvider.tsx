import { createContext, useMemo, useState, type ReactNode } from 'react';

import { getDraftItem, ToolOutputProvider, useEditor, useNonDraggedItems } from '~/features/editor';
import { useShadowPaths } from '~/features/scene';
import { createSunDay, getSolarPosition, toSunTime, type SolarPosition } from '~/features/sun';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import { getCoordinates } from '~/lib/coordinates';

import { useReadingPin } from '../hooks/useReadingPin';
import { useSunSite } from '../hooks/useSunSite';
import { useWesternSun } from '../hooks/useWesternSun';
import { ShadeMapProvider } from './ShadeMapProvider';

interface DrawnSun {
  /** Null unless the Sun sheet is open. */
  solarPosition: SolarPosition | null;
  shadowPaths: ReturnType<typeof useShadowPaths>;
  isPlaying: boolean;
}

const DrawnSunContext = createContext<DrawnSun | null>(null);
const SetSweepTimeContext = createContext<((timeMs: number | null) => void) | null>(null);

export function useDrawnSun(): DrawnSun {
  return useRequiredContext(DrawnSunContext, 'DrawnSunContext');
}

/** Sets the time that Play draws, in epoch milliseconds. Null returns to the chosen step. */
export function useSetSweepTime() {
  return useRequiredContext(SetSweepTimeContext, 'SetSweepTimeContext');
}

function DrawnSunProvider({ children }: { children: ReactNode }) {
  const site = useSunSite();
  const items = useNonDraggedItems();
  const isOpen = useEditor((state) => state.overlaySheet === 'sun');
  const draggedItem = useEditor((state) => (isOpen ? getDraftItem(state) : undefined));
  const sunOffsetMinutes = useEditor((state) => state.details.sunOffsetMinutes);
  const [sweepTimeMs, setSweepTime] = useState<number | null>(null);

  const day = useMemo(() => {
    const coordinates = getCoordinates(site);
    return isOpen && coordinates ? createSunDay(site.tripDate, coordinates) : null;
  }, [isOpen, site]);
  const solarPosition = useMemo(() => {
    if (!day) return null;
    const time = sweepTimeMs ?? toSunTime(sunOffsetMinutes, day.daylight, day.steps);
    return getSolarPosition(new Date(time), day.coordinates);
  }, [day, sweepTimeMs, sunOffsetMinutes]);
  const { northBearing } = site;
  const shadowPaths = useShadowPaths({ items, draggedItem, solarPosition, northBearing });

  return (
    <SetSweepTimeContext value={setSweepTime}>
      <DrawnSunContext value={{ solarPosition, shadowPaths, isPlaying: sweepTimeMs !== null }}>
        {children}
      </DrawnSunContext>
    </SetSweepTimeContext>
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
        <DrawnSunProvider>{children}</DrawnSunProvider>
      </SunOutputProvider>
    </ShadeMapProvider>
  );
}
