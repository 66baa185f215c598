import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import type { System } from '.';

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getRegionalSettings() {
    const [{ measurementSystem, temperatureUnit }] = getLocales();
    return {
      measurementSystem: measurementSystem ?? 'metric',
      temperatureUnit: temperatureUnit === 'fahrenheit' ? 'f' : 'c',
      uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    };
  },
  openSettings: () => Linking.openSettings(),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  hideSplashScreen: () => SplashScreen.hide(),
};
