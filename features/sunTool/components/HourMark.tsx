import { Circle } from 'react-native-svg';

import { SceneText } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import type { Point } from '~/lib/geometry/point';

/** An hour on a drawing of the sun's path, in pixel units. */
export function HourMark({ x, y, text }: Point & { text: string }) {
  const { colors } = useTheme();
  return (
    <>
      <Circle cx={x} cy={y} r={Math.max(10, 4 + 3 * text.length)} fill={colors.card} />
      <SceneText x={x} y={y} fontSize={10} fill={colors.warning}>
        {text}
      </SceneText>
    </>
  );
}
