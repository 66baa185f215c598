import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { createMetWeatherSource } from '~/features/weather';
import { buildForecastBody } from '~/features/weather/__tests__/fixtures/syntheticForecast';
import { createCampHere } from '~/test/hereNow';
import { fillField, openTab, press } from '~/test/interactions';
import { renderApp } from '~/test/renderApp';

const baseUrl = 'http://127.0.0.1/forecast';

/** Replaces each way to reach the network. Only `fetch` answers, with a forecast. */
function replaceNetwork() {
  const network = {
    fetch: jest.fn(async () => ({
      status: 200,
      headers: new Map(),
      json: async () => buildForecastBody(),
    })),
    XMLHttpRequest: jest.fn(),
    WebSocket: jest.fn(),
  };
  Object.assign(globalThis, network);
  return network;
}

function createServices() {
  return {
    ...createFakeServices(),
    weatherSource: createMetWeatherSource({
      baseUrl,
      appVersion: '1.2.3',
      contact: 'owner@example.com',
    }),
  };
}

async function planTrip() {
  await press('Skip');
  await press('New plan');
  await fillField('Name', 'Lakeside');
  await fillField('Where?', 'estes park co');
  await press(/^Estes Park/);
  await fillField('Where?', 'https://maps.app.goo.gl/Ab3dE9');
  await screen.findByRole('button', { name: 'Open link' });
  await fillField('Where?', 'https://maps.example/?q=24.123456,121.654321');
  await press('Save');
  await press('Starter layouts');
  await press('Family');
  await press('Sun');
  await press('Weather');
  await screen.findByRole('button', { name: 'Refresh forecast' });
}

async function shareAndImportPlan({ sharing, files, incomingFiles }) {
  await press('Share');
  await press('Share image');
  await press('Share plan file');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(2));
  const { uri } = sharing.sharedFiles.find(({ fileType }) => fileType === 'planFile');
  await press('Back');
  await press('Back');
  await act(async () => incomingFiles.receive(files.getText(uri)));
  await press('Import another copy');
}

async function packAndRecordTrip({ sharing }) {
  await press('More actions');
  await press('Checklist');
  await press('Pick from a starter set');
  await press('Pegs', 'checkbox');
  await press('Add 1 item');
  await press('Pegs', 'checkbox');
  await press('Back');
  await press('Save to Diary');
  await press('Add photos');
  await press('Save');
  await press('Back');
  await press('Back');
  await openTab('Settings');
  await press('Export all data');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(3));
}

it('makes no request but the forecast during a whole trip', async () => {
  const network = replaceNetwork();
  const services = createServices();
  await renderApp(null, services);

  await planTrip();
  await shareAndImportPlan(services);
  await packAndRecordTrip(services);

  expect(network.fetch.mock.calls).toEqual([
    [
      `${baseUrl}/compact?lat=24.1235&lon=121.6543`,
      {
        headers: { 'User-Agent': 'Sunpitch/1.2.3 owner@example.com' },
        credentials: 'omit',
        signal: expect.anything(),
      },
    ],
  ]);
  expect(network.XMLHttpRequest).not.toHaveBeenCalled();
  expect(network.WebSocket).not.toHaveBeenCalled();
});

it('sends only the rounded position for “I’m here now”', async () => {
  const network = replaceNetwork();
  const services = createServices();
  services.location.coordinates = { lat: 24.123456, lon: 121.654321 };
  await renderApp({}, services);

  await createCampHere();

  expect(network.fetch.mock.calls.map(([url]) => url)).toEqual([
    `${baseUrl}/compact?lat=24.1235&lon=121.6543`,
  ]);
  expect(network.XMLHttpRequest).not.toHaveBeenCalled();
  expect(network.WebSocket).not.toHaveBeenCalled();
});
