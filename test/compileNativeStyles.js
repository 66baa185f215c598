// Jest's global setup. Compiles the classes for each native platform, as Metro does for a phone.
const { execFile } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');
const v8 = require('node:v8');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

async function compileStyles(platform, rootDir) {
  const { stdout: css } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
    { cwd: rootDir, env: { ...process.env, NATIVEWIND_OS: platform } },
  );
  // The options that `withNativeWind` passes in metro.config.js.
  return cssToReactNativeRuntime(css, {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-'],
    grouping: ['^group(/.*)?'],
  });
}

module.exports = async ({ rootDir }) => {
  const [ios, android] = await Promise.all(
    ['ios', 'android'].map((platform) => compileStyles(platform, rootDir)),
  );
  const stylesPath = path.join(os.tmpdir(), `sunpitch-native-styles-${process.pid}.bin`);
  // JSON would turn the rules' undefined array elements into null.
  fs.writeFileSync(stylesPath, v8.serialize({ ios, android }));
  process.on('exit', () => fs.rmSync(stylesPath, { force: true }));
  process.env.NATIVE_STYLES_PATH = stylesPath;
};
