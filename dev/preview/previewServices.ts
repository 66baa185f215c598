import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { resolveLanguage } from '~/lib/i18n/language';
import type { KeyValueStorage } from '~/lib/storage/keyValueStorage';
import { version } from '~/package.json';
import type { Services } from '~/services';

import {
  createFakeHaptics,
  createFakeInclinometer,
  createFakeLocation,
  createFakeScreenReader,
  createFakeSystem,
} from '../fakes/fakeDevice';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import { installData, isStorageEmpty } from '../installData';
import { createSampleData } from '../samples';
import type { SeedData } from '../seed';
import { CalendarDatePicker } from './CalendarDatePicker';
import { emulateFontScale, overrideSwitchThumbColor, suppressGhostClicks } from './phoneEmulation';
import { createPreviewFileServices } from './previewFiles';
import { loadPreviewFonts } from './previewFonts';
import { previewGazetteer } from './previewGazetteer';
import { previewImageCapture } from './previewImageCapture';
import { consumePreviewOptions, type PreviewOptions } from './previewOptions';
import { createPreviewPhotoPicker, openPreviewPhotoFiles } from './previewPhotos';

/** What a browser test can set on `window` before the page loads. */
interface TestInput {
  /** Stored on the first load, in place of the sample trips. */
  seedData?: SeedData;
  launchFileText?: string;
}

function createStorage(fault: PreviewOptions['storage']): KeyValueStorage {
  let loadCount = 0;
  return {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    async getAllKeys() {
      if (fault === 'unreadable' && loadCount++ === 0) throw new Error('Simulated read failure');
      return AsyncStorage.getAllKeys();
    },
    async setItem(key, value) {
      if (fault === 'full') throw new Error(`Simulated write failure for key "${key}"`);
      await AsyncStorage.setItem(key, value);
    },
  };
}

function createLocation(fault: PreviewOptions['location']): Services['location'] {
  if (fault === 'stalled') {
    const neverSettle = () => new Promise<never>(() => {});
    return { getCurrentCoordinates: neverSettle, getTrueHeading: neverSettle };
  }
  const location = createFakeLocation();
  location.error = fault === 'denied' ? 'permissionDenied' : (fault ?? null);
  return location;
}

function createNetworkServices(options: PreviewOptions, getNow: () => Date) {
  const { services, connect, disconnect } = createFakeNetwork(getNow);
  if (options.offline) disconnect();
  else connect(options.weather);
  window.addEventListener('online', () => connect(options.weather));
  window.addEventListener('offline', disconnect);
  return services;
}

export async function createPreviewServices(): Promise<Services> {
  suppressGhostClicks();
  emulateFontScale();
  overrideSwitchThumbColor();
  const options = consumePreviewOptions();
  const { seedData, launchFileText } = window as TestInput;
  const getNow = () => new Date(options.now ?? Date.now());
  const [photoFiles] = await Promise.all([openPreviewPhotoFiles(), loadPreviewFonts()]);

  const storageServices = { keyValueStorage: AsyncStorage, photoFiles };
  if (options.data || (await isStorageEmpty(storageServices))) {
    const data = seedData ?? createSampleData(getNow(), resolveLanguage(navigator.languages));
    await installData(storageServices, options.data === 'empty' ? null : data);
  }

  return {
    ...createPreviewFileServices(launchFileText),
    ...createNetworkServices(options, getNow),
    keyValueStorage: createStorage(options.storage),
    location: createLocation(options.location),
    inclinometer: createFakeInclinometer(),
    gazetteer: previewGazetteer,
    DatePicker: CalendarDatePicker,
    photoPicker: createPreviewPhotoPicker(options.photos === 'denied'),
    photoFiles,
    imageCapture: previewImageCapture,
    haptics: createFakeHaptics(),
    screenReader: createFakeScreenReader(),
    system: {
      ...createFakeSystem(),
      appVersion: version,
      getLanguageTags: () => [...navigator.languages],
      ...(options.region === 'us' && {
        getRegionalSettings: () => ({
          measurementSystem: 'us',
          temperatureUnit: 'f',
          uses24HourClock: false,
        }),
      }),
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    },
    getNow,
    generateId: randomUUID,
  };
}
