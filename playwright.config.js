import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './scripts/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  workers: process.env.CI ? 2 : 1,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 15_000,
    launchOptions: chromiumLaunchOptions(),
    // It would answer in place of the faults that tests set up. Its own tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
