const { defineConfig } = require('@playwright/test');
const which = require('which');

const port = Number(process.env.PREVIEW_PORT ?? 8190);
const baseURL = `http://localhost:${port}`;

const chromiumPath = ['chromium', 'chromium-browser', 'google-chrome']
  .map((name) => which.sync(name, { nothrow: true }))
  .find(Boolean);

module.exports = defineConfig({
  testDir: 'test',
  globalSetup: './test/e2e/buildBundle.ts',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: '75%',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  projects: [
    { name: 'flows', testMatch: 'e2e/*.flow.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.shots.ts' },
  ],
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Taipei',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? chromiumPath,
      args: ['--disable-quic', '--disable-gpu'],
    },
  },
  webServer: {
    command: `npx expo start --offline --port ${port}`,
    cwd: 'dev',
    url: baseURL,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
    env: { BROWSER: 'none' },
  },
});
