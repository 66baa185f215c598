const fastCheck = require('fast-check');
const reactNative = require('react-native');

// Each export is a getter that calls `require`, which Jest resolves again on every access. A query
// by role reads `Platform` once for each element.
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

if (expect.getState().testPath.endsWith('.tsx')) require('./setupNativeStyles');

fastCheck.configureGlobal({ seed: 20270621 });

// Generous, because a busy machine must slow a test down and never fail it.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// React captures a stack for each element in development, and Jest's limit of 100 makes that slow.
Error.stackTraceLimit = 15;
