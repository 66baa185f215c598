import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Sunpitch',
  slug: 'sunpitch',
  scheme: 'sunpitch',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  android: { allowBackup: false },
  experiments: { reactCompiler: true },
};

export default config;
