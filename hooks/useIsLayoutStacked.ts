import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

/** The window width, divided by the font scale, that text needs to share a row. */
const minRowWidthPx = 240;

/** True when large text on a narrow screen needs the whole width, so a row becomes a column. */
export function useIsLayoutStacked(): boolean {
  return useWindowDimensions().width / useFontScale() < minRowWidthPx;
}
