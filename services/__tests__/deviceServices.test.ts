import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceServices } from '../deviceServices';
import { files, getTemporaryFile } from '../files';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
// The Android preset has no mock of the light sensor, which the package's index loads.
jest.mock('expo-sensors', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const weatherSource = { getHourly: jest.fn() };

it('stores records in AsyncStorage', async () => {
  await createDeviceServices(weatherSource).keyValueStorage.setItem('plan/1', '{}');

  expect(await AsyncStorage.getItem('plan/1')).toBe('{}');
});

it('removes the temporary files of the previous launch', async () => {
  await files.create('shared.campplan');

  createDeviceServices(weatherSource);

  expect(getTemporaryFile('shared.campplan').exists).toBe(false);
});
