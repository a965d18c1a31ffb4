import {defineConfig} from '@playwright/test';
import {availableParallelism} from 'node:os';
import {chromiumOptions} from './test/e2e/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // Each worker runs a browser and a server. The cap bounds database connections.
  workers: Math.min(4, Math.ceil(availableParallelism() / 2)),
  timeout: 60_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: {width: 1280, height: 800},
    locale: 'en-PH',
    timezoneId: 'Asia/Manila',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
