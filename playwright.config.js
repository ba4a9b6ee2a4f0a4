import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/chromium.js';
import { DEV_BUILD_URL, SERVERS } from './test/e2e/support/servers.js';

export const SIZES = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
  tablet: { viewport: { width: 820, height: 1180 }, hasTouch: true, isMobile: true },
  laptop: { viewport: { width: 1366, height: 768 } },
};

// With APP_URL set, tests use an app that is already running, such as `npm run dev`.
const running = process.env.APP_URL;

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 150_000,
  expect: { timeout: 20_000 },
  workers: running ? 1 : 2,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: running ?? DEV_BUILD_URL,
    launchOptions,
    actionTimeout: 20_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
  },
  webServer: running ? undefined : SERVERS,
  // A test runs at both sizes unless its title ends in @phone or @laptop.
  projects: [
    { name: 'phone', use: SIZES.phone, grepInvert: /@laptop/ },
    { name: 'laptop', use: SIZES.laptop, grepInvert: /@phone/ },
  ],
});
