import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { FontScaleLimitContext } from '~/hooks/useFontScale';

import { compactFontScale } from './Text';

const smallestWindow = { width: 320, height: 568 };

/**
 * For controls that share the window with a plan or picture. Their layouts fit `smallestWindow` at
 * `compactFontScale`, and a larger window allows proportionally larger text.
 */
export function FontScaleLimit({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const windowScale = Math.min(width / smallestWindow.width, height / smallestWindow.height);
  const limit = compactFontScale * Math.max(1, windowScale);
  return <FontScaleLimitContext value={limit}>{children}</FontScaleLimitContext>;
}
