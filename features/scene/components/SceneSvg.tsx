import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Bounds } from '~/lib/geometry/bounds';

import type { ScreenPoint } from '../util/viewport';

/** Layout points per scene pixel. Above 1, a scene is magnified as vectors and stays sharp. */
export const SceneScaleContext = createContext(1);

interface SceneSvgProps {
  /** The region that is drawn, in scene pixels. */
  bounds: Bounds;
  /** Takes the drawing out of the layout's flow, with its (0, 0) at this point of the parent. */
  origin?: ScreenPoint;
  /** Without a label the drawing is decorative. */
  label?: string;
  children: ReactNode;
}

/** An `Svg` in scene pixels that takes no touches. */
export function SceneSvg({ bounds, origin, label, children }: SceneSvgProps) {
  const scale = use(SceneScaleContext);
  const { minX, minY } = bounds;
  const width = bounds.maxX - minX;
  const height = bounds.maxY - minY;
  return (
    <View
      {...(label
        ? { role: 'img', accessible: true, 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[
        { pointerEvents: 'none' },
        origin && {
          position: 'absolute',
          left: (origin.xPx + minX) * scale,
          top: (origin.yPx + minY) * scale,
        },
      ]}
    >
      <Svg
        width={width * scale}
        height={height * scale}
        viewBox={`${minX} ${minY} ${width} ${height}`}
      >
        {children}
      </Svg>
    </View>
  );
}
