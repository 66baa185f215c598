import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Limits the font scale of every `Text` below its provider. */
export const FontScaleLimitContext = createContext(Infinity);

/** The system's font scale, within the limit of `FontScaleLimitContext`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(FontScaleLimitContext));
}
