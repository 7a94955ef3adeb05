import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

/** Each worker runs up to two servers at full load, and PostgreSQL allows 100 connections by default. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: ['{apps,packages,dev,bench}/**/*.test.ts', 'test/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/{e2e,faults,native,interop,samples,deployment}/**'],
    globalSetup: 'test/support/global-setup.ts',
    setupFiles: 'test/support/file-setup.ts',
    // Each file has its own server and database. Loading the server's modules again would add seconds to each.
    isolate: false,
    // The default leaves a core idle, although workers often wait for PostgreSQL.
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    // Generous, because a timeout here only detects a hang. Speed is measured in bench/.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 20 } },
  },
});
