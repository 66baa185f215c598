import { useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createToolState, useEditor, useEditorActions } from '~/features/editor';
import {
  createSunDay,
  toSunOffsetMinutes,
  toSunTime,
  type Daylight,
  type DayPeriod,
  type PlaybackFrame,
  type SunDay,
} from '~/features/sun';
import { getStayDates } from '~/lib/stay';

/** `frame` is the one that Play shows or is paused at. It is never stored with the plan. */
export const stoppedPlayback = { isPlaying: false, frame: null as PlaybackFrame | null };

function useSunDayState() {
  const { updateRecord } = useEditorActions();
  const arrivalSite = useEditor(({ details }) => {
    const { lat, lon, tripDate, northBearing, horizonDeg } = details;
    return { lat, lon, tripDate, northBearing, horizonDeg };
  });
  const nightCount = useEditor((state) => state.details.nightCount);
  const isOpen = useEditor(
    ({ overlaySheet }) => overlaySheet === 'sun' || overlaySheet === 'skyline',
  );
  const [chosenDate, setDate] = useState<string | null>(null);
  const [dayPeriod, setDayPeriod] = useState<DayPeriod>('afternoon');
  const [playbackStore] = useState(() => createStore(() => stoppedPlayback));
  const dayPercent = useSharedValue(0);

  const stayDates = getStayDates({ tripDate: arrivalSite.tripDate, nightCount });
  const tripDate = stayDates.find((date) => date === chosenDate) ?? arrivalSite.tripDate;
  const site = useMemo(() => ({ ...arrivalSite, tripDate }), [arrivalSite, tripDate]);
  const day = useMemo(() => (isOpen ? createSunDay(site) : null), [isOpen, site]);

  function storeSunTime(time: Date, daylight: Daylight) {
    playbackStore.setState(stoppedPlayback);
    updateRecord({ plan: { sunOffsetMinutes: toSunOffsetMinutes(time, daylight) } });
  }

  return {
    arrivalSite,
    /** Its `tripDate` is the chosen day of the stay, which is at first the arrival day. */
    site,
    /** Null unless the Sun or Skyline sheet is open on a plan that has coordinates. */
    day,
    stayDates,
    setDate,
    /** The period that the shade map and the best-spot search describe. */
    dayPeriod,
    setDayPeriod,
    playbackStore,
    /** The position of the drawn time in the day, from 0 to 100, for animated styles. */
    dayPercent,
    storeSunTime,
  };
}

export const [SunDayProvider, useSunDay] = createToolState(useSunDayState);

/**
 * Selects from the slider step that is shown: the one that Play has reached, or else the stored one.
 * During Play it re-renders only when the selected value changes, compared one level deep.
 */
export function useShownStep<Selected>(day: SunDay, select: (step: Date) => Selected): Selected {
  const { playbackStore } = useSunDay();
  const sunOffsetMinutes = useEditor((state) => state.details.sunOffsetMinutes);
  const storedStep = useMemo(
    () => toSunTime(sunOffsetMinutes, day.daylight, day.steps),
    [sunOffsetMinutes, day],
  );
  return useStore(
    playbackStore,
    useShallow(({ frame }) => select(frame?.step ?? storedStep)),
  );
}
