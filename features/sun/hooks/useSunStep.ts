import { createContext, useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '~/hooks/useRequiredContext';

import type { SunStep } from '../util/sunStep';

/** A store and not a prop, so that a step re-renders only the texts that it changes. */
export const SunStepContext = createContext<StoreApi<SunStep> | null>(null);

/** For event handlers. Reading the store during render does not subscribe to it. */
export function useSunStepStore(): StoreApi<SunStep> {
  return useRequiredContext(SunStepContext, 'SunStepContext');
}

/** Re-renders when the selected value changes identity. */
export function useSunStep<Selected>(select: (step: SunStep) => Selected): Selected {
  return useStore(useSunStepStore(), select);
}

/** `dayPercent` as a shared value, so that a view follows the step without being rendered. */
export function useDayPercent(): SharedValue<number> {
  const store = useSunStepStore();
  const percent = useSharedValue(store.getState().dayPercent);
  useEffect(() => {
    const updatePercent = () => percent.set(store.getState().dayPercent);
    updatePercent();
    return store.subscribe(updatePercent);
  }, [percent, store]);
  return percent;
}
