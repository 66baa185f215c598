import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';

import { system } from '../system';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    {
      languageTag: 'zh-Hant-TW',
      languageCode: 'zh',
      measurementSystem: 'us',
      temperatureUnit: 'fahrenheit',
    },
    { languageTag: 'en-GB' },
  ],
  getCalendars: () => [{ uses24hourClock: false }],
}));

it('takes the version from the app config', () => {
  expect(system.appVersion).toBe('1.2.3');
});

it('returns whole language tags, which carry the Chinese script', () => {
  expect(system.getLanguageTags()).toEqual(['zh-Hant-TW', 'en-GB']);
});

it('reads the regional settings of the first locale and calendar', () => {
  expect(system.getRegionalSettings()).toEqual({
    measurementSystem: 'us',
    temperatureUnit: 'f',
    uses24HourClock: false,
  });
});

it('opens the app’s system settings', async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('opens a URL outside the app', async () => {
  await system.openUrl('https://example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
});

it('hides the splash screen', () => {
  system.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
