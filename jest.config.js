// Acceptance check 4 is specified in this zone, and expected clock times depend on it.
process.env.TZ = 'Asia/Taipei';

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@rn-primitives',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  'i18n-js',
  'make-plural',
  'd3-',
  'internmap',
];

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages.join('|')}))`],
  moduleNameMapper: {
    '\\.(css|tsv)$': '<rootDir>/test/emptyModule.js',
    '^~/(.*)$': '<rootDir>/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.js'],
};

module.exports = {
  globalSetup: '<rootDir>/test/compileNativeStyles.js',
  testTimeout: 120_000,
  maxWorkers: '100%',
  // Screen tests leave garbage that V8 collects late, so workers are restarted. A restart discards
  // the resolver and transform caches, so the limit allows several suites between restarts.
  workerIdleMemoryLimit: '1200MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    },
    {
      // Rendered screens and device services can differ by platform; pure modules cannot.
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/**/*.test.ts'],
    },
  ],
};
