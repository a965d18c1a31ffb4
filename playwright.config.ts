import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './test/e2e/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  // A folder for each run, so that runs side by side keep their own results.
  outputDir: `test-results/${(process.env.E2E_RUN ??= String(process.pid))}`,
  globalSetup: './test/e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 1,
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
