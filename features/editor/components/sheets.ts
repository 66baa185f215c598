import type { ComponentType } from 'react';

import type { Sheet } from '../model/editorState';
import { CheckLayoutPanel, OutlinePanel, PlacePanel, SelectPanel, VertexList } from './panels';
import { SuggestionSheet } from './suggestion/SuggestionSheet';
import { ShadeMapSheet } from './sun/ShadeMapSheet';
import { SunSheet } from './sun/SunSheet';
import { WeatherSheet } from './weather/WeatherSheet';

/** The content of each sheet. The frame around it is `DockedSheet`. */
export const sheetComponents: Record<Sheet, ComponentType> = {
  outline: OutlinePanel,
  vertexList: VertexList,
  place: PlacePanel,
  select: SelectPanel,
  checkLayout: CheckLayoutPanel,

  sun: SunSheet,
  shadeMap: ShadeMapSheet,

  weather: WeatherSheet,
  suggestion: SuggestionSheet,
};
