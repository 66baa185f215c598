import { clamp } from '~/lib/math';

/** 0 before `start` and 1 after `end`, easing in and out between them (smoothstep). */
export function getPhase(progress: number, start: number, end: number): number {
  const fraction = clamp((progress - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}
