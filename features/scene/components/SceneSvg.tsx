import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Bounds } from '~/lib/geometry/bounds';

/** Layout points per scene pixel. Above 1, a scene is magnified as vectors and stays sharp. */
export const SceneScaleContext = createContext(1);

interface SceneSvgProps {
  /** The region that is drawn, in scene pixels. */
  bounds: Bounds;
  /** Places the drawing at `bounds` within its parent instead of in the layout's flow. */
  isAbsolute?: boolean;
  /** Without a label the drawing is decorative. */
  label?: string;
  children: ReactNode;
}

/** An `Svg` in scene pixels that takes no touches. */
export function SceneSvg({ bounds, isAbsolute, label, children }: SceneSvgProps) {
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
        isAbsolute && { position: 'absolute', left: minX * scale, top: minY * scale },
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
