import { availableParallelism } from 'node:os';

import { loadEnvironmentFile } from '@atrium/server/process';
import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/chromium.ts';

loadEnvironmentFile();

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/global-setup.ts',
  fullyParallel: true,
  // Each worker runs a server, and more than four would exceed PostgreSQL's default connection limit.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: true,
  // Real media on a shared machine can stall. The report lists a test that needed a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  // Generous, because a timeout here only detects a hang. Speed is measured in bench/.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  // A test runs at desktop width, unless its title has @phone. With @both it runs at both widths.
  projects: [
    { name: 'desktop', grepInvert: /@phone/, use: { viewport: { width: 1440, height: 900 } } },
    {
      name: 'phone',
      grep: /@phone|@both/,
      use: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
    },
  ],
});
