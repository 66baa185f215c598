import { createContext, useMemo, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useEditor } from '~/features/editor';
import {
  createSunDay,
  toSunTime,
  type PlaybackFrame,
  type SunDay,
  type SunSite,
} from '~/features/sun';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import { getStayDates } from '~/lib/stay';

import { useSunSite } from '../hooks/useSunSite';

interface SunDayChoice {
  /** Its `tripDate` is the chosen day. */
  site: SunSite;
  /** Null unless the Sun or Skyline sheet is open on a plan that has coordinates. */
  day: SunDay | null;
  stayDates: string[];
  setDate: (date: string) => void;
}

/** Holds the frame that Play shows or is paused at. It is never stored with the plan. */
type PlaybackStore = StoreApi<{ frame: PlaybackFrame | null }>;

const SunDayContext = createContext<SunDayChoice | null>(null);
const PlaybackContext = createContext<PlaybackStore | null>(null);

/** Holds the chosen day of the stay, which is the arrival day until the user picks another. */
export function SunDayProvider({ children }: { children: ReactNode }) {
  const arrivalSite = useSunSite();
  const stay = useEditor(({ details: { tripDate, nightCount } }) => ({ tripDate, nightCount }));
  const isOpen = useEditor(
    ({ overlaySheet }) => overlaySheet === 'sun' || overlaySheet === 'skyline',
  );
  const [chosenDate, setDate] = useState<string | null>(null);
  const [playbackStore] = useState<PlaybackStore>(() => createStore(() => ({ frame: null })));

  const choice = useMemo(() => {
    const stayDates = getStayDates(stay);
    const tripDate = stayDates.find((date) => date === chosenDate) ?? stay.tripDate;
    const site = { ...arrivalSite, tripDate };
    return { site, day: isOpen ? createSunDay(site) : null, stayDates, setDate };
  }, [isOpen, arrivalSite, stay, chosenDate]);

  return (
    <SunDayContext value={choice}>
      <PlaybackContext value={playbackStore}>{children}</PlaybackContext>
    </SunDayContext>
  );
}

export function useSunDay(): SunDayChoice {
  return useRequiredContext(SunDayContext, 'SunDayContext');
}

export function usePlaybackStore(): PlaybackStore {
  return useRequiredContext(PlaybackContext, 'PlaybackContext');
}

/**
 * Selects from the slider step that is shown: the one that Play has reached, or else the stored one.
 * During Play it re-renders only when the selected value changes, compared one level deep.
 */
export function useShownStep<Selected>(day: SunDay, select: (step: Date) => Selected): Selected {
  const sunOffsetMinutes = useEditor((state) => state.details.sunOffsetMinutes);
  const storedStep = useMemo(
    () => toSunTime(sunOffsetMinutes, day.daylight, day.steps),
    [sunOffsetMinutes, day],
  );
  return useStore(
    usePlaybackStore(),
    useShallow(({ frame }) => select(frame?.step ?? storedStep)),
  );
}
