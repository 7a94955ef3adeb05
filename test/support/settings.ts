import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';

export const PASSWORD = 'correct horse battery';

/** What the global setup prepared: `serverUrl`, `templateName` and `scratchDirectory`. */
export function getTestRun() {
  return JSON.parse(process.env.ATRIUM_TEST_RUN);
}

export function createTestEnvironment(databaseUrl) {
  return {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: 'a secret that only the tests ever use',
    DATA_DIR: mkdtempSync(join(getTestRun().scratchDirectory, 'data-')),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  };
}
