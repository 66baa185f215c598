import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services, WeatherSource } from '.';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { clearTemporaryFiles, files } from './files';
import { gazetteer } from './gazetteer';
import { haptics } from './haptics';
import { imageCapture } from './imageCapture';
import { inclinometer } from './inclinometer';
import { createIncomingFiles } from './incomingFiles';
import { location } from './location';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { createScreenReader } from './screenReader';
import { sharing } from './sharing';
import { system } from './system';

/** Call once each time the root component mounts, which on Android is once for each activity. */
export function createDeviceServices(weatherSource: WeatherSource): Services {
  clearTemporaryFiles();
  return {
    keyValueStorage: AsyncStorage,
    weatherSource,
    connectivity: createConnectivity(),
    location,
    inclinometer,
    gazetteer,
    DatePicker,
    photoPicker,
    photoFiles,
    files,
    documentPicker,
    incomingFiles: createIncomingFiles(),
    imageCapture,
    sharing,
    haptics,
    screenReader: createScreenReader(),
    system,
    getNow: () => new Date(),
    generateId: randomUUID,
  };
}
