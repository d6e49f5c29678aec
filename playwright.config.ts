import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/chromium';

const MINUTE_MS = 60_000;

export default defineConfig({
  globalSetup: './tests/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 2 * MINUTE_MS,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from Vietnam, so that any use of the device's own day shows up.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-quic'],
    },
  },
  projects: [
    { name: 'api', testDir: 'tests/api' },
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'soak-short', testDir: 'tests/soak', timeout: 5 * MINUTE_MS, metadata: { commands: 1_000 } },
    { name: 'soak', testDir: 'tests/soak', timeout: 20 * MINUTE_MS, metadata: { commands: 20_000 } },
    ...['vi', 'en'].map((language) => ({
      name: `screenshots-${language}`,
      testDir: 'tests/screenshots',
      timeout: 5 * MINUTE_MS,
      use: { locale: language },
    })),
    ...['usual', 'large'].map((size) => ({
      name: `bench-${size}`,
      testDir: 'tests/bench',
      timeout: 20 * MINUTE_MS,
      metadata: { size },
    })),
  ],
});
