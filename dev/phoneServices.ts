import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { resolveLanguage } from '~/lib/i18n/language';
import type { Services } from '~/services';
import { createDeviceServices } from '~/services/deviceServices';

import { createFakeNetwork } from './fakes/fakeNetwork';
import { fakeWeatherModes } from './fakes/fakeWeatherSource';
import { installData, isStorageEmpty } from './installData';
import { createSampleData } from './samples';
import type { SeedData } from './seed';

/** The device's own services with a fake network, and the dev menu that controls it. */
export async function createPhoneServices(): Promise<Services> {
  const network = createFakeNetwork(() => new Date());
  const { connectivity, weatherSource } = network.services;
  const services = { ...createDeviceServices(weatherSource), connectivity };
  const language = resolveLanguage(services.system.getLanguageTags());
  const sampleData = createSampleData(services.getNow(), language);

  async function reinstall(data: SeedData | null) {
    await installData(services, data);
    await reloadAppAsync();
  }

  if (await isStorageEmpty(services)) await installData(services, sampleData);

  await registerDevMenuItems(
    [
      { name: 'Data: fresh install', callback: () => reinstall(null) },
      { name: 'Data: sample trips', callback: () => reinstall(sampleData) },
      ...fakeWeatherModes.map((mode) => ({
        name: `Weather: ${mode}`,
        callback: () => network.connect(mode),
      })),
      { name: 'Weather: offline', callback: network.disconnect },
    ].map((item) => ({ ...item, shouldCollapse: true })),
  );
  return services;
}
