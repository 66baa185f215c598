import Sun from 'lucide-react-native/icons/sun';

import type { EditorTool } from '~/features/editor';

import { CanvasShadeMap, CanvasSunReading } from './components/shadeMapLayers';
import { ShadeMapSheet } from './components/ShadeMapSheet';
import { CanvasSunPath, GroundLight, ItemShade } from './components/sunLayers';
import { SkylineSheet } from './components/SkylineSheet';
import { SunProvider } from './components/SunProvider';
import { SunSheet } from './components/SunSheet';

export { DayPeriodControl } from './components/DayPeriodControl';
export { useDayPeriod } from './components/ShadeMapProvider';
export { useSetSunTime } from './hooks/useSetSunTime';

export const sunTool: EditorTool = {
  toolbarEntry: { label: 'editor.toolbar.sun', icon: Sun, sheetId: 'sun' },
  sheets: {
    sun: { Content: SunSheet, heightFraction: 0.51, minLimitPx: 290, hasMarkerBand: true },
    skyline: { Content: SkylineSheet, heightFraction: 0.62, minLimitPx: 356, hasMarkerBand: true },
    shadeMap: { Content: ShadeMapSheet, heightFraction: 0.56 },
  },
  Provider: SunProvider,
  OnGround: CanvasShadeMap,
  UnderItems: GroundLight,
  OverItems: ItemShade,
  ScreenLayer: CanvasSunReading,
  FixedLayer: CanvasSunPath,
};
