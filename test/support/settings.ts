import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';

import { parseSettings } from '@atrium/server/platform/settings';

export const PASSWORD = 'correct horse battery';

/** `scratchDirectory` is removed by whoever created it. */
export function createTestSettings(databaseUrl, scratchDirectory, environment = {}) {
  return parseSettings({
    DATABASE_URL: databaseUrl,
    SECRET_KEY: 'a secret that only the tests ever use',
    PORT: '0',
    DATA_DIR: mkdtempSync(join(scratchDirectory, 'data-')),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...environment,
  });
}
