import { screen } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';

import { buildWeatherCache } from '../builders';
import { openEditor } from '../canvas';
import { press } from '../interactions';
import { findHourRows } from '../weatherSheet';

it('shows the offline banner with the hours that were cached 30 minutes ago', async () => {
  const services = createFakeServices();
  services.clock.set('2027-06-19T09:12:00+08:00');
  services.connectivity.setConnected(false);
  await openEditor({}, { weather: [buildWeatherCache('2027-06-19T08:42:00+08:00')] }, services);

  await press('Weather');

  expect(await screen.findByText('Offline – data from 08:42')).toBeOnTheScreen();
  expect(await findHourRows()).toHaveLength(48);
});
