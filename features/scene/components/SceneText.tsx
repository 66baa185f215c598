import { Rect, Text, type TextProps } from 'react-native-svg';

import { getBoundsCenter, type Bounds } from '~/lib/geometry/bounds';
import { fontFamily } from '~/lib/theme/tokens';

import { labelFontSizePx, labelHeightPx } from '../util/labelLayout';

/** Text in pixel units, centred vertically on `y`. It ignores the system font scale. */
export function SceneText({ y, ...textProps }: TextProps & { y: number }) {
  return (
    <Text
      fontFamily={`${fontFamily}, sans-serif`}
      fontSize={labelFontSizePx}
      fontWeight="600"
      textAnchor="middle"
      y={y + labelFontSizePx * 0.35}
      {...textProps}
    />
  );
}

interface SceneLabelProps {
  text: string;
  bounds: Bounds;
  color: string;
  backgroundColor: string;
}

/** Text on a pill, in pixel units. */
export function SceneLabel({ text, bounds, color, backgroundColor }: SceneLabelProps) {
  return (
    <>
      <Rect
        x={bounds.minX}
        y={bounds.minY}
        width={bounds.maxX - bounds.minX}
        height={labelHeightPx}
        rx={labelHeightPx / 2}
        fill={backgroundColor}
        fillOpacity={0.94}
      />
      <SceneText {...getBoundsCenter(bounds)} fill={color}>
        {text}
      </SceneText>
    </>
  );
}
