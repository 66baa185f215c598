import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { TimeInterval } from '../util/daylight';
import { getDayPercent } from '../util/readout';

/** `getDayPercent` as a shared value, so that a view follows `time` without being rendered. */
export function useDayPercent(time: Date, daylight: TimeInterval): SharedValue<number> {
  const percent = getDayPercent(time, daylight);
  const sharedPercent = useSharedValue(percent);
  useEffect(() => sharedPercent.set(percent), [percent, sharedPercent]);
  return sharedPercent;
}
