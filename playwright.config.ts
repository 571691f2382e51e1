import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    // Tests of the offline copy turn this on. For the rest it would only download every language.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath() },
  },
});
