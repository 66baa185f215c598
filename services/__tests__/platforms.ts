import { Platform } from 'react-native';

/** Registers the tests only under the Jest project of this platform. */
export function describeOnPlatform(platform, registerTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, registerTests);
}
