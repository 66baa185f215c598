import type { Services } from '~/services';

import { createMemoryStorage } from './memoryStorage';

export function createFakeServices() {
  let idCount = 0;
  return {
    keyValueStorage: createMemoryStorage(),
    weatherSource: { getHourly: async () => [] },
    connectivity: { isConnected: async () => true, subscribe: () => () => {} },
    location: {
      getCurrentCoordinates: async () => ({ ok: true, coordinates: { lat: 24, lon: 121 } }),
      getTrueHeading: async () => ({ ok: true, headingDeg: 90 }),
    },
    DatePicker: () => null,
    photoPicker: {
      isPermissionDenied: async () => false,
      pickPhotos: async () => ({ ok: true, uris: [] }),
    },
    photoFiles: {
      getUri: (name) => name,
      add: async () => {},
      remove: async () => {},
      listNames: async () => [],
    },
    imageCapture: { capturePng: async () => 'file:///cache/capture.png' },
    sharing: { shareFile: async () => {} },
    haptics: { playTick() {}, playRejection() {}, playSuccess() {} },
    system: {
      appVersion: '1.0.0',
      getLanguageTags: () => ['en-GB'],
      openSettings: async () => {},
      openUrl: async () => {},
      hideSplashScreen() {},
    },
    getNow: () => new Date('2027-06-19T09:12:00+08:00'),
    generateId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
  } satisfies Services;
}
