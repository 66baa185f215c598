import { memo } from 'react';
import { Rect, Text, type TextProps } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import type { Point } from '~/lib/geometry/point';
import { fontFamily } from '~/lib/theme/tokens';

import type { LabelTone } from '../model/overlay';
import { getLabelSize, labelFontSizePx } from '../util/textWidth';

/** Text in pixel units, centred vertically on `y`. It ignores the system font scale. */
export function SceneText({
  y,
  fontSize = labelFontSizePx,
  ...textProps
}: TextProps & { y: number; fontSize?: number }) {
  return (
    <Text
      fontFamily={`${fontFamily}, sans-serif`}
      fontSize={fontSize}
      fontWeight="600"
      textAnchor="middle"
      y={y + fontSize * 0.35}
      {...textProps}
    />
  );
}

/** Text on a pill that is centred on `x` and `y`, in pixel units. */
export const CenteredLabel = memo(function CenteredLabel({
  text,
  tone,
  x,
  y,
}: Point & { text: string; tone: LabelTone }) {
  const { colors } = useTheme();
  const { width, height } = getLabelSize(text);
  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={colors[tone]}
      />
      <SceneText x={x} y={y} fill={tone === 'card' ? colors.foreground : colors.card}>
        {text}
      </SceneText>
    </>
  );
});
