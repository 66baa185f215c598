import type { ComponentType, RefObject } from 'react';
import type { HostInstance, View } from 'react-native';

import type { Coordinates } from '~/lib/coordinates';
import type { Language } from '~/lib/i18n/language';
import type { KeyValueStorage } from '~/lib/storage/keyValueStorage';
import type { ColorScheme } from '~/lib/theme/tokens';
import type { RegionalSettings } from '~/lib/units';

export type Unsubscribe = () => void;

export interface Hour {
  /** ISO 8601, UTC. */
  time: string;
  tempC: number;
  windSpeedMs: number;
  windFromDeg: number;
  rainMm: number;
  symbol: string;
}

/** `rainMm` covers the whole duration. Temperature and wind are those at `time`. */
export interface OutlookPeriod extends Hour {
  durationHours: number;
}

export interface WeatherSource {
  /** Rejects when the provider is unreachable, refuses or returns no valid hour. */
  getHourly(lat: number, lon: number): Promise<Hour[]>;
  /** The periods that follow the hours of `getHourly`, from the same response. */
  getOutlook?(lat: number, lon: number): Promise<OutlookPeriod[]>;
}

export interface Connectivity {
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type LocationError = 'permissionDenied' | 'timeout' | 'unavailable';

export type SensorResult<Reading> = ({ ok: true } & Reading) | { ok: false; reason: LocationError };

/** Aborting `signal` stops the sensor. The result is then meaningless. */
export interface Location {
  getCurrentCoordinates(signal: AbortSignal): Promise<SensorResult<{ coordinates: Coordinates }>>;
  /** The bearing of the phone's top edge from true north, in [0, 360), once it is held still. */
  getTrueHeading(signal: AbortSignal): Promise<SensorResult<{ headingDeg: number }>>;
}

/** The list of places that ships with the app. */
export interface Gazetteer {
  /** The content of assets/gazetteer.tsv. It has several megabytes, so read it only when needed. */
  readIndex(): Promise<string>;
}

export interface Inclinometer {
  /** How far the phone's top edge points above level, −90 to 90, once it is held still. */
  getPitch(signal: AbortSignal): Promise<SensorResult<{ pitchDeg: number }>>;
}

export interface DatePickerProps {
  /** YYYY-MM-DD. */
  value: string;
  language: Language;
  colorScheme: ColorScheme;
  onPick(date: string): void;
  /** A dialog calls it on closing, with or without a pick. An inline calendar never does. */
  onDismiss(): void;
}

export type PictureSource = 'library' | 'camera';
export type PictureError = 'permissionDenied' | 'tooLarge' | 'failed';

/** `picture` is null when the user cancels. */
export type PictureResult =
  | { ok: true; picture: { uri: string; widthPx: number; heightPx: number } | null }
  | { ok: false; reason: PictureError };

export interface PhotoPicker {
  /** Never prompts. */
  isPermissionDenied(): Promise<boolean>;
  /** Temporary URIs of downscaled JPEGs without metadata; empty when the user cancels. */
  pickPhotos(
    maxCount: number,
  ): Promise<{ ok: true; uris: string[] } | { ok: false; reason: 'permissionDenied' | 'failed' }>;
  /** One temporary WebP image without metadata, large enough to read a map's text. */
  pickPicture(source: PictureSource): Promise<PictureResult>;
}

/** The pictures that records refer to, in app storage, addressed by file name. */
export interface PhotoFiles {
  getUri(name: string): string;
  /** Moves a picked photo into app storage. Rejects when it cannot be written. */
  add(temporaryUri: string, name: string): Promise<void>;
  /** Resolves when the file does not exist, too. */
  remove(name: string): Promise<void>;
  listNames(): Promise<string[]>;
  /** In bytes. */
  getSize(name: string): Promise<number>;
  readBase64(name: string): Promise<string>;
  /** The name appears only once the whole file is written. */
  writeBase64(name: string, base64: string): Promise<void>;
}

/** Temporary files: those that the app shares, and its copies of those that it receives. */
export interface Files {
  /** Creates an empty file, replacing any of the same name, and returns its URI. */
  create(name: string): Promise<string>;
  /** Appends `text` as UTF-8. */
  appendText(uri: string, text: string): Promise<void>;
  /** In bytes. Rejects when the file does not exist. */
  getSize(uri: string): Promise<number>;
  /** Shorter than `byteCount` only at the end of the file. */
  readBytes(uri: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Never rejects: the system clears a temporary file that is left behind. */
  remove(uri: string): Promise<void>;
}

export interface DocumentPicker {
  /** The URI of a temporary copy of the chosen file, or null when the user cancels. */
  pickFile(): Promise<string | null>;
}

/** Files that another app opens in this one. */
export interface IncomingFiles {
  /**
   * Passes the URI of a temporary copy, or null when the file could not be copied. The first
   * subscriber also gets the file that launched the app.
   */
  subscribe(listener: (uri: string | null) => void): Unsubscribe;
}

export interface ImageCapture {
  /** Writes the mounted view to a temporary PNG of exactly this size and returns its URI. */
  capturePng(
    view: RefObject<View | null>,
    size: { widthPx: number; heightPx: number },
  ): Promise<string>;
}

export type SharedFileType = 'image' | 'planFile' | 'backup';

export interface Sharing {
  /** Opens the system share sheet. Resolves when it closes, whether or not the user shared. */
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
  /** Opens the system share sheet. On Android it resolves as soon as the sheet opens. */
  shareText(text: string): Promise<void>;
}

export interface Haptics {
  playTick(): void;
  playRejection(): void;
  playSuccess(): void;
}

/** VoiceOver or TalkBack. */
export interface ScreenReader {
  isEnabled(): boolean;
  /** Speaks `text` after the current speech. */
  announce(text: string): void;
  /** Moves the reading position to `view`, unless it has unmounted. */
  focus(view: HostInstance): void;
}

export interface System {
  appVersion: string;
  /** The user's preferred languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  getRegionalSettings(): RegionalSettings;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  hideSplashScreen(): void;
}

/** Every capability from outside the app. The entry point passes the implementations to `App`. */
export interface Services {
  keyValueStorage: KeyValueStorage;
  weatherSource: WeatherSource;
  connectivity: Connectivity;
  location: Location;
  inclinometer: Inclinometer;
  gazetteer: Gazetteer;
  /** Mounted below a date field while it is open: an inline calendar or a system dialog. */
  DatePicker: ComponentType<DatePickerProps>;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  files: Files;
  documentPicker: DocumentPicker;
  incomingFiles: IncomingFiles;
  imageCapture: ImageCapture;
  sharing: Sharing;
  haptics: Haptics;
  screenReader: ScreenReader;
  system: System;
  getNow(): Date;
  /** A random UUID. */
  generateId(): string;
}
