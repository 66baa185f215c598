import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';

import type { EditorTool } from '~/features/editor';

import { WeatherProvider } from './components/WeatherProvider';
import { WeatherSheet } from './components/WeatherSheet';
import { CanvasWind, WindMarkerProvider } from './components/windMarker';

export const weatherTool: EditorTool = {
  toolbarEntry: { label: 'editor.toolbar.weather', icon: CloudSunRain, sheetId: 'weather' },
  // The band is reserved before a wind is chosen, so that choosing one does not move the plan.
  sheets: { weather: { Content: WeatherSheet, heightFraction: 0.68, hasMarkerBand: true } },
  Provider: ({ children }) => (
    <WeatherProvider>
      <WindMarkerProvider>{children}</WindMarkerProvider>
    </WeatherProvider>
  ),
  FixedLayer: CanvasWind,
};
