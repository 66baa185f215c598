// NativeWind resolves no class under Jest unless its native runtime is registered, as it is here.
const fs = require('node:fs');
const v8 = require('node:v8');
const { Platform } = require('react-native');
const { warnings } = require('react-native-css-interop/dist/runtime/native/globals');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

require('react-native-css-interop/dist/runtime/components');
injectData(v8.deserialize(fs.readFileSync(process.env.NATIVE_STYLES_PATH))[Platform.OS]);

let logSpy;

beforeEach(() => {
  warnings.clear();
  logSpy = jest.spyOn(console, 'log').mockClear();
});

afterEach(() => {
  const unsupportedClasses = [...warnings.keys()];
  // Logged when a class that is added after the first render remounts its component.
  const remountWarnings = logSpy.mock.calls.filter(([message]) =>
    String(message).startsWith('CssInterop upgrade warning'),
  );
  expect({ unsupportedClasses, remountWarnings }).toEqual({
    unsupportedClasses: [],
    remountWarnings: [],
  });
});
