import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: 'capture.ts',
  outputDir: '../../build/screenshots',
  globalSetup: '../support/globalSetup.ts',
  fullyParallel: false,
  timeout: 300_000,
  // The sample shop is in the system's time zone.
  use: { timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone, deviceScaleFactor: 1.5 },
});
