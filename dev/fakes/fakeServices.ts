import type { Services } from '~/services';

import { FakeDatePicker } from './FakeDatePicker';
import {
  createFakeClock,
  createFakeConnectivity,
  createFakeHaptics,
  createFakeInclinometer,
  createFakeLocation,
  createFakeScreenReader,
  createFakeSystem,
} from './fakeDevice';
import {
  createFakeDocumentPicker,
  createFakeImageCapture,
  createFakeIncomingFiles,
  createFakePhotoPicker,
  createFakeSharing,
} from './fakeFileTransfer';
import { createFakeGazetteer } from './fakeGazetteer';
import { createFakeWeatherSource } from './fakeWeatherSource';
import { createMemoryFiles, createMemoryPhotoFiles } from './memoryFiles';
import { createMemoryStorage } from './memoryStorage';

/** In-memory services. Each one's extra members control it or record its calls. */
export function createFakeServices() {
  const clock = createFakeClock('2027-06-19T09:12:00+08:00');
  const files = createMemoryFiles();
  let idCount = 0;
  const services = {
    keyValueStorage: createMemoryStorage(),
    weatherSource: createFakeWeatherSource(clock.getNow),
    connectivity: createFakeConnectivity(),
    location: createFakeLocation(),
    inclinometer: createFakeInclinometer(),
    gazetteer: createFakeGazetteer(),
    DatePicker: FakeDatePicker,
    photoPicker: createFakePhotoPicker(),
    photoFiles: createMemoryPhotoFiles(),
    files,
    documentPicker: createFakeDocumentPicker(files),
    incomingFiles: createFakeIncomingFiles(files),
    imageCapture: createFakeImageCapture(),
    sharing: createFakeSharing(),
    haptics: createFakeHaptics(),
    screenReader: createFakeScreenReader(),
    system: createFakeSystem(),
    clock,
    getNow: clock.getNow,
    generateId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
  };
  return services satisfies Services;
}
