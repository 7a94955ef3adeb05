import { afterAll, vi } from 'vitest';

import { cleanups } from './cleanups.ts';

afterAll(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
  vi.unstubAllGlobals();
});
