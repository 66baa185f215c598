import { screen } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { press } from '~/test/interactions';
import { renderApp } from '~/test/renderApp';

it('reports a corrupt record and still opens', async () => {
  const services = createFakeServices();
  services.keyValueStorage.values.set('sunpitch/plan/broken', '{"version":1,"da');

  await renderApp({}, services);

  expect(await screen.findByText(/1 saved record couldn’t be read/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Plans' })).toBeOnTheScreen();
});

it('asks for an update when a record has a newer version', async () => {
  const services = createFakeServices();
  services.keyValueStorage.values.set('sunpitch/plan/future', '{"version":2,"data":{}}');

  await renderApp({}, services);

  expect(await screen.findByText(/from a newer Sunpitch/)).toBeOnTheScreen();
});

it('opens on a retry after the keys could not be listed', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp(null, services);

  await press('Try again');

  await screen.findAllByRole('heading');
  expect(screen.queryByText('Couldn’t open your data')).not.toBeOnTheScreen();
});
