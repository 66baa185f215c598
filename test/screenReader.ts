import { act } from '@testing-library/react-native';

import { createFakeScreenReader } from '~/dev/fakes/fakeDevice';
import { createFakeServices } from '~/dev/fakes/fakeServices';
import { announcementDelayMs } from '~/hooks/useScreenReader';

export function createServicesWithScreenReader() {
  return { ...createFakeServices(), screenReader: createFakeScreenReader(true) };
}

async function flushScreenReader() {
  await act(() => jest.advanceTimersByTimeAsync(announcementDelayMs));
}

/** Returns the text that is announced because of `action`. */
export async function recordAnnouncements({ screenReader }, action) {
  await flushScreenReader();
  const startIndex = screenReader.announcements.length;
  await action();
  await flushScreenReader();
  return screenReader.announcements.slice(startIndex);
}

/** The view that the app last moved the screen reader to. */
export async function getFocusedView({ screenReader }) {
  await flushScreenReader();
  return screenReader.focusedViews.at(-1);
}
