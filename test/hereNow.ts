import { screen, waitFor } from '@testing-library/react-native';

import { press } from './interactions';

/** In fake time. It covers the sensors' timeouts and the batches of the search. */
const creationWaitOptions = { timeout: 60_000, interval: 250 };

/** From Plans to the last step. */
export async function answerQuestions(size = '6 × 8 m', gear = 'Solo') {
  for (const name of ['I’m here now', size, gear]) await press(name);
}

export function waitUntilArranged() {
  return waitFor(
    () => expect(screen.queryByText('Arranging your camp…')).toBeNull(),
    creationWaitOptions,
  );
}

export function findCampSummary() {
  return screen.findByText(/^(Tarp|Tent)\b.*, (low edge|door) /, {}, creationWaitOptions);
}

export async function createCampHere(size = undefined, gear = undefined) {
  await answerQuestions(size, gear);
  await press('Set north and arrange');
  return findCampSummary();
}
