import { act, screen } from '@testing-library/react-native';

import { leaveEditor } from '~/test/canvas';
import { fillField, press } from '~/test/interactions';
import { getShownTime, openSunSheet, slideTo } from '~/test/sunSheet';

async function advanceTime(durationMs) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

async function playFor(durationMs) {
  const services = await openSunSheet();
  await press('Play the day');
  await advanceTime(durationMs);
  return services;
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

it('returns to a time of the new trip date when the date changed during a pause', async () => {
  const services = await playFor(560);
  await press('Pause');
  await press('More actions');
  await press('Edit details');
  await press(/^Trip date/);
  await fillField('Date picker', '2027-06-26');
  await press('Save');

  await press('Play the day');
  await advanceTime(10_000);

  expect(getShownTime()).toHaveTextContent('06:00');
  expect((await leaveEditor(services)).plan.sunOffsetMinutes).toBeCloseTo(-360, -1);
});
