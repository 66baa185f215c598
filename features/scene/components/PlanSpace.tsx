import { createContext, type ReactNode } from 'react';
import { G, type GProps } from 'react-native-svg';

import { useRequiredContext } from '~/hooks/useRequiredContext';
import type { Point } from '~/lib/geometry/point';

import { getPixelSize, getPixelsPerMetre, type Viewport } from '../util/viewport';

const PixelSizeContext = createContext<number | null>(null);

/** The length of one screen pixel in metres, inside a `PlanSpace`. */
export function usePixelSize(): number {
  return useRequiredContext(PixelSizeContext, 'PixelSizeContext');
}

interface PlanSpaceProps {
  viewport: Viewport;
  testID?: string;
  children: ReactNode;
}

/** Draws `children`, which are in plan metres, in an `Svg` whose unit is the screen pixel. */
export function PlanSpace({
  viewport: { zoom, offsetX, offsetY },
  testID,
  children,
}: PlanSpaceProps) {
  const scale = getPixelsPerMetre(zoom);
  return (
    <G testID={testID} transform={[scale, 0, 0, scale, offsetX, offsetY]}>
      <PixelSizeContext value={getPixelSize(zoom)}>{children}</PixelSizeContext>
    </G>
  );
}

/** Draws `children`, which are in screen pixels, with their origin at the plan point `center`. */
export function PixelSpace({ center, ...props }: GProps & { center: Point }) {
  const pixelM = usePixelSize();
  return <G transform={[pixelM, 0, 0, pixelM, center.x, center.y]} {...props} />;
}
