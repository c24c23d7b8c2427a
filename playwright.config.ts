import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './scripts/lib/chromium';
import {HOST, stackPorts} from './scripts/lib/ports';

// Tests and pages agree on what "today" is.
process.env.TZ = 'Europe/Brussels';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serveApp.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 140_000,
  expect: {timeout: 40_000},
  use: {
    baseURL: `http://${HOST}:${stackPorts().web}`,
    launchOptions: chromiumOptions(),
    timezoneId: process.env.TZ,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
