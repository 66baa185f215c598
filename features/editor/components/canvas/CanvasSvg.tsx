import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { getPixelsPerMetre } from '~/features/scene';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import type { Bounds } from '~/lib/geometry/bounds';

import { useEditor } from '../../hooks/useEditor';

/** The canvas view and its overdraw, in screen pixels. */
export const DrawnBoundsContext = createContext<Bounds | null>(null);

export function useDrawnBounds(): Bounds {
  return useRequiredContext(DrawnBoundsContext, 'DrawnBoundsContext');
}

interface LayerProps {
  testID?: string;
  children: ReactNode;
}

/** One layer in screen pixels. `bounds` makes it smaller than the drawn bounds, never larger. */
export function CanvasSvg({ bounds, testID, children }: LayerProps & { bounds?: Bounds }) {
  const limits = useDrawnBounds();
  const { minX, minY, maxX, maxY } = bounds ?? limits;
  const left = Math.floor(Math.max(minX, limits.minX));
  const top = Math.floor(Math.max(minY, limits.minY));
  const width = Math.ceil(Math.min(maxX, limits.maxX)) - left;
  const height = Math.ceil(Math.min(maxY, limits.maxY)) - top;
  if (width <= 0 || height <= 0) return null;
  return (
    <View testID={testID} style={{ position: 'absolute', left, top, width, height }}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

/** Draws `children`, which are in plan metres, inside a `CanvasSvg`. */
export function PlanSpace({ testID, children }: LayerProps) {
  const { zoom, offsetX, offsetY } = useEditor((state) => state.viewport);
  const scale = getPixelsPerMetre(zoom);
  return (
    <G testID={testID} transform={[scale, 0, 0, scale, offsetX, offsetY]}>
      {children}
    </G>
  );
}
