import { act, screen } from '@testing-library/react-native';

import { press } from '~/test/interactions';
import { renderApp } from '~/test/renderApp';

/** Starts a compass request that stays pending until the returned `resolve` is called. */
async function startCompassRequest() {
  const { location } = await renderApp();
  const request = {};
  location.getTrueHeading = (signal) =>
    new Promise((resolve) => Object.assign(request, { signal, resolve }));
  await press('New plan');
  await press('Coordinates and north');
  await press('Use compass');
  return request;
}

it('says how to hold the phone while the compass is pending', async () => {
  await startCompassRequest();

  expect(screen.getByText('Hold the phone flat and still')).toBeOnTheScreen();
});

it('discards a reading that arrives after Cancel', async () => {
  const { resolve } = await startCompassRequest();

  await press('Cancel');
  await act(async () => resolve({ ok: true, headingDeg: 90 }));

  expect(screen.getByLabelText('North bearing')).toHaveDisplayValue('0');
});

it('stops the sensor when the form closes', async () => {
  const { signal } = await startCompassRequest();

  await press('Back');

  expect(signal.aborted).toBe(true);
});
