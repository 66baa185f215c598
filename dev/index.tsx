import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Suspense, use } from 'react';

import { App } from '~/app/App';
import type { Services } from '~/services';

import { createFakeServices } from './fakes/fakeServices';
import { loadPreviewFonts } from './preview/previewFonts';
import { seedStorage, type SeedData } from './seed';

async function createDevServices(): Promise<Services> {
  await loadPreviewFonts();
  const { seedData } = window as { seedData?: SeedData };
  if (seedData && (await AsyncStorage.getAllKeys()).length === 0)
    await seedStorage(AsyncStorage, seedData);
  const fakes = createFakeServices();
  return {
    ...fakes,
    keyValueStorage: AsyncStorage,
    generateId: randomUUID,
    getNow: () => new Date(new URLSearchParams(location.search).get('now') ?? Date.now()),
    system: { ...fakes.system, getLanguageTags: () => [...navigator.languages] },
  };
}

const servicesPromise = createDevServices();

function DevApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
