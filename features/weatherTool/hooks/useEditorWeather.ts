import { useState } from 'react';

import { createToolState, useEditor } from '~/features/editor';
import type { PlanWind } from '~/features/plan';
import { usePlanWeather } from '~/features/weather';

/** Gives the canvas and its warnings the cached weather, whether or not the sheet is open. */
function useWeatherState() {
  const plan = useEditor(({ details: { lat, lon, tripDate, nightCount, wind } }) => ({
    lat,
    lon,
    tripDate,
    nightCount,
    wind,
  }));
  const isSheetOpen = useEditor((state) => state.overlaySheet === 'weather');
  // A forecast wind that the open sheet shows in place of the stored one.
  const [previewWind, setPreviewWind] = useState<PlanWind | null>(null);
  if (previewWind && !isSheetOpen) setPreviewWind(null);

  const weather = usePlanWeather({ ...plan, wind: previewWind ?? plan.wind });
  const output = { wind: weather.currentWind?.wind, peakWeather: weather.peak };
  return { weather, previewWind, setPreviewWind, output };
}

export const [WeatherProvider, useEditorWeather] = createToolState(useWeatherState);
