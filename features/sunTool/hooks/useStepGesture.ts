import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getDayPercent, type SunDay } from '~/features/sun';
import { useServices } from '~/hooks/useServices';
import type { Point } from '~/lib/geometry/point';

import { useSunDay } from './useSunDay';

/** Follows a finger on the UI thread, and stores the time only when it reaches another step. */
export function useStepGesture({ daylight, steps }: SunDay, widthPx: number) {
  const { haptics } = useServices();
  const { storeSunTime } = useSunDay();
  const touchedIndex = useSharedValue(-1);
  const stepXs = steps.map((step) => (widthPx * getDayPercent(step, daylight)) / 100);

  function chooseStep(stepIndex: number) {
    const step = steps[stepIndex];
    if (!step) return;
    if (step.getMinutes() === 0) haptics.playTick();
    storeSunTime(step, daylight);
  }

  function handleMove({ x }: Point) {
    'worklet';
    const distancesPx = stepXs.map((stepX) => Math.abs(stepX - x));
    const stepIndex = distancesPx.indexOf(Math.min(...distancesPx));
    if (stepIndex === touchedIndex.get()) return;
    touchedIndex.set(stepIndex);
    scheduleOnRN(chooseStep, stepIndex);
  }

  function handleBegin(point: Point) {
    'worklet';
    touchedIndex.set(-1);
    handleMove(point);
  }

  return Gesture.Pan()
    .withTestId('sun-slider')
    .enabled(widthPx > 0)
    .minDistance(0)
    .onBegin(handleBegin)
    .onUpdate(handleMove);
}
