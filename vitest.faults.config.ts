import { defineConfig } from 'vitest/config';

import serverConfig from './vitest.config.ts';

export default defineConfig({
  test: {
    ...serverConfig.test,
    include: ['test/faults/*.test.ts'],
    exclude: [],
    globalSetup: ['test/support/global-setup.ts', 'test/faults/support/bundle-server.ts'],
    // Most of these tests wait for a lease or a timeout, so two files share even a small machine.
    maxWorkers: 2,
    testTimeout: 480_000,
    expect: { poll: { timeout: 90_000, interval: 100 } },
  },
});
