import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { getPixelsPerMetre } from '~/features/scene';

import { useEditor } from '../../hooks/useEditor';

/**
 * Cancels the resting viewport's transform, so the children are drawn in screen pixels. They still
 * follow a pan or pinch, and return to their pixel size when it ends.
 */
export function ScreenSpace({ children, testID }: { children: ReactNode; testID?: string }) {
  const { zoom, offsetX, offsetY } = useEditor((state) => state.viewport);
  const pixelM = 1 / getPixelsPerMetre(zoom);
  return (
    <G testID={testID} transform={[pixelM, 0, 0, pixelM, -offsetX * pixelM, -offsetY * pixelM]}>
      {children}
    </G>
  );
}
