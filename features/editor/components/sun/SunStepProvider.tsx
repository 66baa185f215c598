import { useEffect, useMemo, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

import { describeSunStep, SunStepContext, toSunTime, type SunDay } from '~/features/sun';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditorStore } from '../../hooks/useEditor';

/** Derives the step of `day` from the plan's sun time, without rendering when it changes. */
export function SunStepProvider({ day, children }: { day: SunDay; children: ReactNode }) {
  const { t } = useTranslation();
  const editorStore = useEditorStore();

  const { stepStore, followEditor } = useMemo(() => {
    const getStep = () =>
      describeSunStep(
        day,
        toSunTime(editorStore.getState().sunOffsetMinutes, day.daylight, day.steps),
        t,
      );
    const stepStore = createStore(getStep);

    function followEditor() {
      stepStore.setState(getStep());
      return editorStore.subscribe((state, previousState) => {
        if (state.sunOffsetMinutes !== previousState.sunOffsetMinutes)
          stepStore.setState(getStep());
      });
    }

    return { stepStore, followEditor };
  }, [day, editorStore, t]);

  useEffect(() => followEditor(), [followEditor]);

  return <SunStepContext value={stepStore}>{children}</SunStepContext>;
}
