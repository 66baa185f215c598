import { createContext, useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useRequiredContext } from '~/hooks/useRequiredContext';

import type { SunStep } from '../util/sunStep';

export const SunStepContext = createContext<SunStep | null>(null);

export function useSunStep(): SunStep {
  return useRequiredContext(SunStepContext, 'SunStepContext');
}

/** `dayPercent` as a shared value, for animated styles. */
export function useDayPercent(): SharedValue<number> {
  const { dayPercent } = useSunStep();
  const percent = useSharedValue(dayPercent);
  useEffect(() => percent.set(dayPercent), [percent, dayPercent]);
  return percent;
}
