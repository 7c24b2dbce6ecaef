import { register } from 'node:module';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from '@wildfire-map/testing/chromium';

register('./support/jsonImports.js', import.meta.url);

export default defineConfig({
  globalSetup: './support/buildFirst.ts',
  // The map is drawn in software, which keeps several cores busy for each browser.
  workers: Math.max(1, Math.floor(availableParallelism() / 3)),
  timeout: 240_000,
  expect: { timeout: 45_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
