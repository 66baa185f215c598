import { useWindowDimensions } from 'react-native';

import { compactFontScale } from '~/components/ui';

/** The smallest phone's width. The editor's controls are laid out to fit it at a font scale of 1. */
const minFullLayoutWidthPx = 320;

/** True when large text leaves the editor's controls less room than on the smallest phone. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, compactFontScale) < minFullLayoutWidthPx;
}
