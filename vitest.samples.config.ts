import { defineConfig } from 'vitest/config';

import serverConfig from './vitest.config.ts';

export default defineConfig({
  test: { ...serverConfig.test, include: ['test/samples/**/*.test.ts'], exclude: [] },
});
