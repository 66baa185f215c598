import { useEditorActions } from '~/features/editor';
import type { SunDay } from '~/features/sun';

import { toStoredSunOffset } from '../util/storedSunOffset';

/** Returns a function that stores `time` in the plan, as an offset from solar noon. */
export function useSetSunTime() {
  const { updateRecord } = useEditorActions();
  return (time: Date, daylight: SunDay['daylight']) =>
    updateRecord({ plan: { sunOffsetMinutes: toStoredSunOffset(time, daylight) } });
}
