import { useState } from 'react';

import { toCalendarDate } from '~/lib/calendarDate';

import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

/** The device's date as YYYY-MM-DD, read again whenever the app returns to the foreground. */
export function useToday(): string {
  const { getNow } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(getNow()));
  useAppStateChange(() => setToday(toCalendarDate(getNow())));
  return today;
}
