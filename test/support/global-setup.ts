import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { migrateDatabase } from '@atrium/server/platform/db/migrate';
import { createPool, resolvePoolAddress } from '@atrium/server/platform/db/pool';
import { migrateJobQueue } from '@atrium/server/platform/jobs/worker';
import { createLogger } from '@atrium/server/platform/monitoring/logger';
import { loadEnvironmentFile } from '@atrium/server/process';
import { mapAsync } from 'es-toolkit';

import { dropDatabase, ensureDatabase, findPostgresServer, listDatabaseNames } from '../../dev/postgres.ts';

const SERVER_DIRECTORY = new URL('../../apps/server/src/', import.meta.url);

/** It finds the migrations by path, because loading the server's manifests would delay every run by seconds. */
async function migrateTemplate(databaseUrl) {
  const paths = await readdir(SERVER_DIRECTORY, { recursive: true });
  const directories = paths
    .filter((path) => basename(path) === 'migrations')
    .map((path) => new URL(`${path}/`, SERVER_DIRECTORY));
  const logger = createLogger('error', process.stderr);
  const pool = createPool(await resolvePoolAddress(databaseUrl), logger, {});

  await migrateDatabase(pool, directories, () => migrateJobQueue(pool, logger)).finally(() => pool.end());
}

/** Migrates one template database, which each test file then copies. */
export default async function setUpTemplateDatabase() {
  loadEnvironmentFile();
  const serverUrl = await findPostgresServer();
  const templateName = `atrium_test_${randomBytes(4).toString('hex')}`;
  const scratchDirectory = await mkdtemp(join(tmpdir(), 'atrium-test-'));
  process.env.ATRIUM_TEST_RUN = JSON.stringify({ serverUrl, templateName, scratchDirectory });

  async function tearDown() {
    const names = (await listDatabaseNames(serverUrl)).filter((name) => name.startsWith(templateName));
    // Each drop waits for a checkpoint, which concurrent ones share.
    await mapAsync(names, (name) => dropDatabase(serverUrl, name), { concurrency: 10 });
    await rm(scratchDirectory, { recursive: true, force: true });
  }

  try {
    await migrateTemplate(await ensureDatabase(serverUrl, templateName));
  } catch (error) {
    await tearDown();
    throw error;
  }

  return tearDown;
}
