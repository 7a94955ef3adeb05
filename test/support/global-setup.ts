import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createProductionPorts } from '@atrium/server/adapters/ports';
import { serverModules } from '@atrium/server/modules';
import { openPlatform } from '@atrium/server/platform/open-platform';
import { parseSettings } from '@atrium/server/platform/settings';
import { loadEnvironmentFile } from '@atrium/server/process';
import { mapAsync } from 'es-toolkit';

import { dropDatabase, ensureDatabase, findPostgresServer, listDatabaseNames } from '../../dev/postgres.ts';
import { createTestEnvironment } from './settings.ts';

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
    const settings = parseSettings(createTestEnvironment(await ensureDatabase(serverUrl, templateName)));
    const { close } = await openPlatform(settings, createProductionPorts(settings), serverModules);
    await close();
  } catch (error) {
    await tearDown();
    throw error;
  }

  return tearDown;
}
