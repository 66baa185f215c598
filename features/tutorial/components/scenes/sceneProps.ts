import type { Size } from '~/features/scene';

export interface TutorialSceneProps {
  size: Size;
  /** From 0 to 1. The picture at 1 explains the card without any motion. */
  progress: number;
}
