import type { Size } from '~/features/scene';

export interface TutorialSceneProps {
  size: Size;
  /** From 0 to 1. The frame at 1 is the still image for reduced motion. */
  progress: number;
}
