import { Circle } from 'react-native-svg';

import { SceneText } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import type { Point } from '~/lib/geometry/point';

/** An hour on a drawing of the sun's path, in pixel units. */
export function HourMark({ x, y, text }: Point & { text: string }) {
  const { colors } = useTheme();
  return (
    <>
      <Circle cx={x} cy={y} r={text.length > 2 ? 13 : 10} fill={colors.card} />
      <SceneText x={x} y={y} fontSize={10} fill={colors.warning}>
        {text}
      </SceneText>
    </>
  );
}
