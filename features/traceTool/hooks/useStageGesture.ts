import { useEffect } from 'react';
import { Gesture, type GestureTouchEvent, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '~/features/scene';
import type { Point } from '~/lib/geometry/point';

import { applyTouches, type Pose } from '../util/pose';

const dragThresholdPx = 8;

export interface StageInput {
  pose: Pose;
  /** See `applyTouches`. */
  isAligning?: boolean;
  /** Called when the last finger of a drag or pinch lifts. */
  onPoseChange: (pose: Pose) => void;
  onTap?: (stagePoint: Point) => void;
}

/** Touches change `livePose` on the UI thread, and reach React only at their end. */
export function useStageGesture(
  { pose, isAligning = false, onPoseChange, onTap }: StageInput,
  { width, height }: Size,
) {
  const { x, y, scale, rotationDeg } = pose;
  const livePose = useSharedValue<Pose>({ x, y, scale, rotationDeg });
  /** The pose and the touches at the latest change in the number of touches. */
  const startPose = useSharedValue<Pose>({ x, y, scale, rotationDeg });
  const startTouches = useSharedValue<(Point & { id: number })[]>([]);
  const isTap = useSharedValue(false);

  useEffect(() => livePose.set({ x, y, scale, rotationDeg }), [livePose, x, y, scale, rotationDeg]);

  function toStageTouch(touch: TouchData) {
    'worklet';
    return { id: touch.id, x: touch.x - width / 2, y: touch.y - height / 2 };
  }

  function restartFrom(touches: TouchData[]) {
    'worklet';
    startPose.set(livePose.get());
    startTouches.set(touches.map(toStageTouch));
  }

  function handleTouchesDown({ allTouches }: GestureTouchEvent) {
    'worklet';
    isTap.set(allTouches.length === 1);
    restartFrom(allTouches);
  }

  function handleTouchesMove({ allTouches }: GestureTouchEvent) {
    'worklet';
    const from = startTouches.get();
    const movedTouches = allTouches.map(toStageTouch);
    const to = from.map((touch) => movedTouches.find(({ id }) => id === touch.id) ?? touch);
    const [[start], [touch]] = [from, to];
    if (!start || !touch) return;
    if (isTap.get() && Math.hypot(touch.x - start.x, touch.y - start.y) < dragThresholdPx) return;
    isTap.set(false);
    livePose.set(applyTouches(startPose.get(), from, to, isAligning));
  }

  function handleTouchesUp({ allTouches, changedTouches }: GestureTouchEvent) {
    'worklet';
    const [start] = startTouches.get();
    const remainingTouches = allTouches.filter(
      (touch) => !changedTouches.some(({ id }) => id === touch.id),
    );
    restartFrom(remainingTouches);
    if (!start || remainingTouches.length > 0) return;
    if (!isTap.get()) scheduleOnRN(onPoseChange, livePose.get());
    else if (onTap) scheduleOnRN(onTap, { x: start.x, y: start.y });
  }

  function handleTouchesCancelled() {
    'worklet';
    if (startTouches.get().length > 0) livePose.set({ x, y, scale, rotationDeg });
    startTouches.set([]);
  }

  // Only the raw touches are used. A pan recognizer supplies them until the last one ends.
  const gesture = Gesture.Pan()
    .withTestId('picture-stage')
    .minDistance(0)
    .onTouchesDown(handleTouchesDown)
    .onTouchesMove(handleTouchesMove)
    .onTouchesUp(handleTouchesUp)
    .onTouchesCancelled(handleTouchesCancelled);

  return { gesture, livePose };
}
