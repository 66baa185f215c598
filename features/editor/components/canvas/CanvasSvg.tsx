import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { PlanSpace, toScreenBounds } from '~/features/scene';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import { expandBounds, type Bounds } from '~/lib/geometry/bounds';

import { useEditor } from '../../hooks/useEditor';

/** Contains the strokes and the selection frame of a layer's content. */
const contentMarginPx = 24;

/** The canvas view and its overdraw, in screen pixels. */
export const DrawnBoundsContext = createContext<Bounds | null>(null);

export function useDrawnBounds(): Bounds {
  return useRequiredContext(DrawnBoundsContext, 'DrawnBoundsContext');
}

interface CanvasSvgProps {
  /** In plan metres. It makes the layer smaller than the drawn bounds, never larger. */
  contentBounds?: Bounds;
  testID?: string;
  planSpaceTestID?: string;
  children: ReactNode;
}

/** One layer of the canvas. `children` are in plan metres. */
export function CanvasSvg({ contentBounds, testID, planSpaceTestID, children }: CanvasSvgProps) {
  const viewport = useEditor((state) => state.viewport);
  const limits = useDrawnBounds();
  const { minX, minY, maxX, maxY } = contentBounds
    ? expandBounds(toScreenBounds(contentBounds, viewport), contentMarginPx)
    : limits;
  const left = Math.floor(Math.max(minX, limits.minX));
  const top = Math.floor(Math.max(minY, limits.minY));
  const width = Math.ceil(Math.min(maxX, limits.maxX)) - left;
  const height = Math.ceil(Math.min(maxY, limits.maxY)) - top;
  if (width <= 0 || height <= 0) return null;
  return (
    <View testID={testID} style={{ position: 'absolute', left, top, width, height }}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        <PlanSpace viewport={viewport} testID={planSpaceTestID}>
          {children}
        </PlanSpace>
      </Svg>
    </View>
  );
}
