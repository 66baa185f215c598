import { useWindowDimensions } from 'react-native';

import { compactFontScale } from '~/components/ui';
import { clamp } from '~/lib/math';

/** The window width that a row of the hour list fills at a font scale of 1. */
const minWindowWidthPx = 320;

/** The largest font scale at which a row of the hour list stays on one line. */
export function useMaxRowFontScale(): number {
  return clamp(useWindowDimensions().width / minWindowWidthPx, 1, compactFontScale);
}
