import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/server/prerequisites';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e/results',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
