import { Circle } from 'react-native-svg';

import type { Size } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import type { Point } from '~/lib/geometry/point';
import { clamp } from '~/lib/math';

export interface TutorialSceneProps {
  size: Size;
  /** From 0 to 1. The frame at 1 is the still image for reduced motion. */
  progress: number;
}

/** 0 before `start` and 1 after `end`, easing in and out between them (smoothstep). */
export function getPhase(progress: number, start: number, end: number): number {
  const fraction = clamp((progress - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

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
