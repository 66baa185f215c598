import type { HostInstance } from 'react-native';

import type { RegionalSettings } from '~/lib/units';
import type {
  Connectivity,
  Haptics,
  Inclinometer,
  Location,
  LocationError,
  ScreenReader,
  System,
} from '~/services';

export function createFakeClock(isoTime: string) {
  let timeMs = Date.parse(isoTime);
  return {
    getNow: () => new Date(timeMs),
    set(time: string | Date) {
      timeMs = new Date(time).getTime();
    },
    advance(durationMs: number) {
      timeMs += durationMs;
    },
  };
}

export function createFakeConnectivity(isInitiallyConnected = true) {
  let isConnected = isInitiallyConnected;
  const listeners = new Set<(isConnected: boolean) => void>();
  const connectivity = {
    setConnected(value: boolean) {
      isConnected = value;
      for (const listener of listeners) listener(value);
    },
    isConnected: async () => isConnected,
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return connectivity satisfies Connectivity;
}

export function createFakeLocation() {
  const location = {
    coordinates: { lat: 24, lon: 121 },
    headingDeg: 90,
    /** When set, both requests fail with this reason. */
    error: null as LocationError | null,
    requestCount: 0,
    async getCurrentCoordinates(): ReturnType<Location['getCurrentCoordinates']> {
      location.requestCount++;
      const { error, coordinates } = location;
      return error ? { ok: false, reason: error } : { ok: true, coordinates };
    },
    async getTrueHeading(): ReturnType<Location['getTrueHeading']> {
      location.requestCount++;
      const { error, headingDeg } = location;
      return error ? { ok: false, reason: error } : { ok: true, headingDeg };
    },
  };
  return location satisfies Location;
}

export function createFakeInclinometer() {
  const inclinometer = {
    pitchDeg: 22,
    /** When set, the request fails with this reason. */
    error: null as LocationError | null,
    async getPitch(): ReturnType<Inclinometer['getPitch']> {
      const { error, pitchDeg } = inclinometer;
      return error ? { ok: false, reason: error } : { ok: true, pitchDeg };
    },
  };
  return inclinometer satisfies Inclinometer;
}

export function createFakeHaptics() {
  const played: ('tick' | 'rejection' | 'success')[] = [];
  const haptics = {
    played,
    playTick: () => void played.push('tick'),
    playRejection: () => void played.push('rejection'),
    playSuccess: () => void played.push('success'),
  };
  return haptics satisfies Haptics;
}

export function createFakeScreenReader(isEnabled = false) {
  const announcements: string[] = [];
  const focusedViews: HostInstance[] = [];
  const screenReader = {
    announcements,
    focusedViews,
    isEnabled: () => isEnabled,
    announce: (text: string) => void announcements.push(text),
    focus(view: HostInstance) {
      // Like the device's service, it ignores an unmounted view. Jest's views lack `isConnected`.
      if (view.isConnected !== false) focusedViews.push(view);
    },
  };
  return screenReader satisfies ScreenReader;
}

export function createFakeSystem() {
  const system = {
    appVersion: '1.0.0',
    languageTags: ['en-GB'],
    regionalSettings: {
      measurementSystem: 'metric',
      temperatureUnit: 'c',
      uses24HourClock: true,
    } as RegionalSettings,
    openedUrls: [] as string[],
    openSettingsCount: 0,
    isSplashScreenHidden: false,
    getLanguageTags: (): string[] => system.languageTags,
    getRegionalSettings: (): RegionalSettings => system.regionalSettings,
    async openSettings() {
      system.openSettingsCount++;
    },
    async openUrl(url: string) {
      system.openedUrls.push(url);
    },
    hideSplashScreen() {
      system.isSplashScreenHidden = true;
    },
  };
  return system satisfies System;
}
