import { defineConfig } from '@playwright/test';

import browserConfig from '../../playwright.config.ts';

export default defineConfig({
  ...browserConfig,
  testDir: '.',
  globalSetup: undefined,
  outputDir: '../../test-results/deployment',
  // The tests share one build and one database.
  fullyParallel: false,
  workers: 1,
  // Caddy signs the certificate for localhost itself.
  use: { ...browserConfig.use, ignoreHTTPSErrors: true },
  projects: browserConfig.projects.filter((project) => project.name === 'desktop'),
});
