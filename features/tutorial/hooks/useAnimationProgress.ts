import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Runs from 0 to 1 each time `isPlaying` becomes true, and pauses when it becomes false.
 * Always 1, the finished picture, when the user prefers reduced motion.
 */
export function useAnimationProgress(isPlaying: boolean, durationMs: number): number {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!isPlaying || isMotionReduced) return;
    let startTimeMs: number | undefined;
    let frameId = requestAnimationFrame(function renderFrame(timeMs) {
      if (startTimeMs === undefined) startTimeMs = timeMs;
      const nextProgress = Math.min(1, (timeMs - startTimeMs) / durationMs);
      setProgress(nextProgress);
      if (nextProgress < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, isMotionReduced, durationMs]);

  return isMotionReduced ? 1 : progress;
}
