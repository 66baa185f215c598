import { act, screen } from '@testing-library/react-native';

import { press } from '~/test/interactions';
import { getShownTime, openSunSheet, slideTo } from '~/test/sunSheet';

async function advanceTime(durationMs) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

async function playFor(durationMs) {
  await openSunSheet();
  await press('Play the day');
  await advanceTime(durationMs);
}

it('runs from sunrise', async () => {
  await playFor(560);

  expect(getShownTime()).toHaveTextContent('06:00');
});

it('resumes where it was paused', async () => {
  await playFor(560);
  await press('Pause');
  await advanceTime(2000);

  await press('Play the day');
  await advanceTime(240);

  expect(getShownTime()).toHaveTextContent('06:15');
});

it('stops when the slider is touched', async () => {
  await playFor(560);

  await slideTo('11:00');
  await advanceTime(1000);

  expect(getShownTime()).toHaveTextContent('11:00');
});

it('returns to the chosen time when the day ends', async () => {
  await playFor(10_000);

  expect(getShownTime()).toHaveTextContent('15:00');
  expect(screen.getByRole('button', { name: 'Play the day' })).toBeOnTheScreen();
});
