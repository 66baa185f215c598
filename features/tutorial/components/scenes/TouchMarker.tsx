import { Circle } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import type { Point } from '~/lib/geometry/point';

/** Marks the simulated touch at `position`, in plan metres. */
export function TouchMarker({ position }: { position: Point }) {
  const { colors } = useTheme();
  return (
    <Circle
      cx={position.x}
      cy={position.y}
      r={0.8}
      fill={colors.foreground}
      fillOpacity={0.22}
      stroke={colors.card}
      strokeWidth={0.1}
    />
  );
}
