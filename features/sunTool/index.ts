import Sun from 'lucide-react-native/icons/sun';

import type { EditorTool } from '~/features/editor';

import { CanvasShadeMap, CanvasSunReading } from './components/shadeMapLayers';
import { ShadeMapSheet } from './components/ShadeMapSheet';
import { CanvasSunPath, GroundLight, ItemShade } from './components/sunLayers';
import { SkylineSheet } from './components/SkylineSheet';
import { SunSheet } from './components/SunSheet';
import { DrawnSunProvider } from './hooks/useDrawnSun';
import { ShadeMapProvider } from './hooks/useShadeMap';
import { SunDayProvider } from './hooks/useSunDay';
import { SunMarksProvider } from './hooks/useSunMarks';

export { DayPeriodControl } from './components/DayPeriodControl';
export { useSunDay } from './hooks/useSunDay';

export const sunTool: EditorTool = {
  toolbarEntry: { label: 'editor.toolbar.sun', icon: Sun, sheetId: 'sun' },
  sheets: {
    sun: { Content: SunSheet, heightFraction: 0.51, minLimitPx: 290, hasMarkerBand: true },
    skyline: { Content: SkylineSheet, heightFraction: 0.62, minLimitPx: 364 },
    shadeMap: { Content: ShadeMapSheet, minLimitPx: 296 },
  },
  providers: [SunDayProvider, ShadeMapProvider, SunMarksProvider, DrawnSunProvider],
  OnGround: CanvasShadeMap,
  UnderItems: GroundLight,
  OverItems: ItemShade,
  OverLabels: CanvasSunReading,
  FixedLayer: CanvasSunPath,
};
