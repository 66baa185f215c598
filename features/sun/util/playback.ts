export interface PlaybackFrame {
  /** The latest slider step that has been reached. */
  step: Date;
  /** The time to draw, in epoch milliseconds. */
  timeMs: number;
}

const stepDurationMs = 160;
/** With reduced motion, shadows do not sweep: the time jumps an hour and then holds still. */
const reducedMotionStepCount = 4;

/** The frame `elapsedMs` after the first of `steps`. Null once the last step has been shown. */
export function getPlaybackFrame(
  steps: readonly Date[],
  elapsedMs: number,
  isMotionReduced: boolean,
): PlaybackFrame | null {
  const exactPosition = elapsedMs / stepDurationMs;
  const position = isMotionReduced
    ? exactPosition - (exactPosition % reducedMotionStepCount)
    : exactPosition;
  const stepIndex = Math.floor(position);
  const step = steps[stepIndex];
  if (!step) return null;
  const nextStep = steps[stepIndex + 1] ?? step;
  const timeMs = step.getTime() + (nextStep.getTime() - step.getTime()) * (position - stepIndex);
  return { step, timeMs };
}
