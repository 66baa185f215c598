import { memo } from 'react';
import { Rect, Text, type TextProps } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { fontFamily } from '~/lib/theme/tokens';

import type { LabelTone } from '../model/overlay';
import { getLabelSize, labelFontSizePx } from '../util/textWidth';

/** Text in pixel units, centred vertically on `y`. It ignores the system font scale. */
export function SceneText({
  y = 0,
  fontSize = labelFontSizePx,
  ...textProps
}: TextProps & { y?: number; fontSize?: number }) {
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

/** Text on a pill that is centred on the origin, in pixel units. */
export const Label = memo(function Label({ text, tone }: { text: string; tone: LabelTone }) {
  const { colors } = useTheme();
  const size = getLabelSize(text);
  return (
    <>
      <Rect
        {...size}
        x={-size.width / 2}
        y={-size.height / 2}
        rx={size.height / 2}
        fill={colors[tone]}
      />
      <SceneText fill={tone === 'card' ? colors.foreground : colors.card}>{text}</SceneText>
    </>
  );
});
