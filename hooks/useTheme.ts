import { createContext, use } from 'react';

import { colorsByScheme, type ColorScheme } from '~/lib/theme/tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Colour values for SVG and for props that take no class name. */
export function useTheme() {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: colorsByScheme[colorScheme] };
}
