import { defineConfig } from '@playwright/test';

import browserConfig from '../../playwright.config.ts';

export default defineConfig({
  ...browserConfig,
  testDir: '.',
  testIgnore: '*.contract.test.ts',
  globalSetup: '../e2e/support/global-setup.ts',
  outputDir: '../../test-results/interop',
  // The peers listen on fixed ports, and real-time media needs the CPU.
  fullyParallel: false,
  workers: 1,
  timeout: 180_000,
  projects: browserConfig.projects.filter((project) => project.name === 'desktop'),
});
