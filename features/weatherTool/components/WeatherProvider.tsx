import { createContext, useMemo, useState, type ReactNode } from 'react';

import { ToolOutputProvider, useEditor } from '~/features/editor';
import type { PlanWind } from '~/features/plan';
import { usePlanWeather, type CachedWeather } from '~/features/weather';
import { useRequiredContext } from '~/hooks/useRequiredContext';

interface EditorWeather {
  weather: CachedWeather;
  /** A forecast wind that the open sheet shows in place of the stored one. */
  previewWind: PlanWind | null;
  setPreviewWind: (wind: PlanWind | null) => void;
}

const WeatherContext = createContext<EditorWeather | null>(null);

/** Gives the canvas and its warnings the cached weather, whether or not the sheet is open. */
export function WeatherProvider({ children }: { children: ReactNode }) {
  const plan = useEditor(({ details: { lat, lon, tripDate, nightCount, wind } }) => ({
    lat,
    lon,
    tripDate,
    nightCount,
    wind,
  }));
  const isSheetOpen = useEditor((state) => state.overlaySheet === 'weather');
  const [previewWind, setPreviewWind] = useState<PlanWind | null>(null);
  if (previewWind && !isSheetOpen) setPreviewWind(null);

  const weather = usePlanWeather({ ...plan, wind: previewWind ?? plan.wind });
  const output = useMemo(
    () => ({ wind: weather.currentWind?.wind, peakWeather: weather.peak }),
    [weather],
  );
  return (
    <WeatherContext value={{ weather, previewWind, setPreviewWind }}>
      <ToolOutputProvider value={output}>{children}</ToolOutputProvider>
    </WeatherContext>
  );
}

export function useEditorWeather(): EditorWeather {
  return useRequiredContext(WeatherContext, 'WeatherContext');
}
