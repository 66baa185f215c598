import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { createFakeHours } from '~/dev/fakes/fakeWeatherSource';
import { weatherCacheRecordType } from '~/features/weather';
import { buildPlanRecord, buildWeatherCache } from '~/test/builders';
import { openEditor, openPlan } from '~/test/canvas';
import { fillField, press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';
import { findHourRows } from '~/test/weatherSheet';

// The fake clock reads 09:12 on 19 June.
const expiredCache = buildWeatherCache('2027-06-19T07:00:00+08:00');

async function openWeather({ plan = {}, cache, mode = 'normal', isConnected = true } = {}) {
  const services = createFakeServices();
  services.weatherSource.mode = mode;
  services.connectivity.setConnected(isConnected);
  await openEditor(plan, { weather: cache ? [cache] : [] }, services);
  await press('Weather');
  return services;
}

it('makes no request until Weather is opened', async () => {
  const services = await openEditor();

  expect(services.weatherSource.requests).toEqual([]);
});

it('lists 48 hours with the fetch time and marks the trip day', async () => {
  await openWeather();

  expect(await findHourRows()).toHaveLength(48);
  expect(screen.getByText('Updated 09:12')).toBeOnTheScreen();
  expect(screen.getByText('Mon 21 Jun · trip day')).toBeOnTheScreen();
});

it('renders no hour row until the list is laid out', async () => {
  await openWeather();

  await screen.findByTestId('forecast-list');

  expect(screen.queryByLabelText(/, rain /)).toBeNull();
});

it('links the credit to the licence', async () => {
  const services = await openWeather();

  await press(/MET Norway · CC BY 4.0/, 'link');

  expect(services.system.openedUrls).toEqual(['https://api.met.no/doc/License']);
});

it('says so when the licence cannot be opened', async () => {
  const { system } = await openWeather();
  jest.spyOn(system, 'openUrl').mockRejectedValue(new Error('No activity handles the URL'));

  await press(/MET Norway · CC BY 4.0/, 'link');

  expect(await screen.findByText(/^Couldn’t open the link/)).toBeOnTheScreen();
});

it('asks to connect when offline with no cache', async () => {
  await openWeather({ isConnected: false });

  expect(await screen.findByText('Connect to load weather')).toBeOnTheScreen();
});

it('loads when the connection returns', async () => {
  const services = await openWeather({ isConnected: false });

  await act(() => services.connectivity.setConnected(true));

  expect(await findHourRows()).toHaveLength(48);
});

it('shows the old cache under the offline banner when the source refuses', async () => {
  await openWeather({ cache: expiredCache, mode: 'refuse' });

  expect(await screen.findByText('Offline – data from 07:00')).toBeOnTheScreen();
  expect(await findHourRows()).toHaveLength(48);
});

it('adds the date to the offline banner for data from another day', async () => {
  await openWeather({ cache: buildWeatherCache('2027-06-18T21:40:00+08:00'), isConnected: false });

  expect(await screen.findByText('Offline – data from Fri 18 Jun 21:40')).toBeOnTheScreen();
});

it('does not show a cache for other coordinates', async () => {
  await openWeather({ plan: { lat: 23 }, cache: expiredCache, isConnected: false });

  expect(await screen.findByText('Connect to load weather')).toBeOnTheScreen();
});

it('replaces the loading state with a message after 10 s', async () => {
  await openWeather({ mode: 'stalled' });
  expect(screen.getByText('Loading the forecast…')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText(/^The forecast took too long/)).toBeOnTheScreen();
});

it('loads on a retry after a failure', async () => {
  const services = await openWeather({ mode: 'fail' });
  await screen.findByText('Connect to load weather');
  services.weatherSource.mode = 'normal';

  await press('Try again');

  expect(await findHourRows()).toHaveLength(48);
});

it('says when it can try again after status 429', async () => {
  await openWeather({ mode: 'throttle' });

  expect(await screen.findByText('It can try again at 09:22.')).toBeOnTheScreen();
});

it('loads by itself when the suspension ends', async () => {
  const services = await openWeather({ mode: 'throttle' });
  await screen.findByText('The forecast service is busy');
  services.weatherSource.mode = 'normal';

  await act(() => jest.advanceTimersByTimeAsync(10 * 60_000));

  expect(await findHourRows()).toHaveLength(48);
});

it('makes no request for a manual refresh within 30 minutes', async () => {
  const services = await openWeather({ cache: buildWeatherCache('2027-06-19T09:00:00+08:00') });

  await press('Refresh forecast');

  expect(await screen.findByText('This is the latest forecast')).toBeOnTheScreen();
  expect(services.weatherSource.requests).toEqual([]);
});

it('refreshes a 40-minute-old cache on request', async () => {
  await openWeather({ cache: buildWeatherCache('2027-06-19T08:32:00+08:00') });

  await press('Refresh forecast');

  expect(await screen.findByText('Updated 09:12')).toBeOnTheScreen();
});

it('offers the available hours for a trip beyond the forecast', async () => {
  await openWeather({ plan: { tripDate: '2027-07-10' } });

  expect(await screen.findByText('Forecast not yet available for this date')).toBeOnTheScreen();
  expect(await findHourRows()).toHaveLength(48);
});

it('leads with the date to look again and the dial for a trip beyond the outlook', async () => {
  await openWeather({ plan: { tripDate: '2027-07-10' } });

  expect(await screen.findByText('Check again from Fri 2 Jul.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wind direction')).toBeOnTheScreen();
});

it('says when the trip is in the past', async () => {
  await openWeather({ plan: { tripDate: '2027-06-18' } });

  expect(await screen.findByText('This trip is in the past')).toBeOnTheScreen();
});

it('leads to the plan form when the trip is in the past', async () => {
  await openWeather({ plan: { tripDate: '2027-06-18' } });

  await press('Change date');

  expect(await screen.findByText('Trip date')).toBeOnTheScreen();
});

it('leads to the plan form when there are no coordinates', async () => {
  await openWeather({ plan: { lat: null, lon: null } });

  await press('Add location');

  expect(await screen.findByLabelText('Where?')).toBeOnTheScreen();
});

describe('a late response', () => {
  /** Holds the request for latitude 24 until `respond` is called, and fails every other. */
  function createLateServices() {
    const services = createFakeServices();
    let resolveRequest;
    services.weatherSource.getHourly = (lat) =>
      new Promise((resolve, reject) => {
        if (lat === 24) resolveRequest = resolve;
        else reject(new Error(`No forecast for lat ${lat}`));
      });
    return {
      services,
      waitForRequest: () => waitFor(() => expect(resolveRequest).toBeDefined()),
      respond: () => act(async () => resolveRequest(createFakeHours(services.getNow()))),
    };
  }

  it('does not land on changed coordinates', async () => {
    const { services, waitForRequest, respond } = createLateServices();
    await openEditor({}, {}, services);
    await press('Weather');
    await waitForRequest();
    await press('More actions');
    await press('Edit details');
    await fillField('Where?', '23, 121');
    await press('Save');
    await screen.findByText('Connect to load weather');

    await respond();

    expect(screen.getByText('Connect to load weather')).toBeOnTheScreen();
    expect(await readStoredRecords(services, weatherCacheRecordType)).toEqual([]);
  });

  it('does not land on another plan', async () => {
    const { services, waitForRequest, respond } = createLateServices();
    const plans = [
      buildPlanRecord(),
      buildPlanRecord({ id: services.generateId(), name: 'Coast', lat: 23 }),
    ];
    await renderApp({ plans }, services);
    await openPlan('Midsummer');
    await press('Weather');
    await waitForRequest();
    await press('Back');
    await openPlan('Coast');
    await press('Weather');
    await screen.findByText('Connect to load weather');

    await respond();

    expect(screen.getByText('Connect to load weather')).toBeOnTheScreen();
    expect(await readStoredRecords(services, weatherCacheRecordType)).toEqual([]);
  });
});
