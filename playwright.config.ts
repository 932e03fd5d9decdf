import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PREVIEW_PORT = 8095;
/** Set it to test a running `npm run dev` and skip the preview build. */
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'timings', testMatch: 'timings.ts' },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run build:preview && npx expo serve dev/dist --port ${PREVIEW_PORT}`,
        url: `http://localhost:${PREVIEW_PORT}`,
        timeout: 600_000,
      },
});
