import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';

import type { EditorTool } from '~/features/editor';

import { WeatherSheet } from './components/WeatherSheet';
import { CanvasWind, WindMarkerProvider } from './components/windMarker';
import { WeatherProvider } from './hooks/useEditorWeather';

export const weatherTool: EditorTool = {
  toolbarEntry: { label: 'editor.toolbar.weather', icon: CloudSunRain, sheetId: 'weather' },
  // The band is reserved before a wind is chosen, so that choosing one does not move the plan.
  sheets: {
    weather: { Content: WeatherSheet, heightFraction: 0.68, minLimitPx: 324, hasMarkerBand: true },
  },
  providers: [WeatherProvider, WindMarkerProvider],
  FixedLayer: CanvasWind,
};
