import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  tsconfig: 'tsconfig.json',
  globalSetup: './test/e2e/build.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
