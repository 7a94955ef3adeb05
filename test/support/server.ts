import { randomBytes } from 'node:crypto';

import { createServer } from '@atrium/server/server';
import { afterAll, inject } from 'vitest';

import { createDevelopmentPorts } from '../../dev/ports.ts';
import { ensureDatabase } from '../../dev/postgres.ts';
import { createTestClock } from './clock.ts';
import { openTestDevice } from './device.ts';
import { createTestSettings } from './settings.ts';
import { createTestWorkspace } from './workspace.ts';

const cleanups = [];

afterAll(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

export function createTestDatabase({ isMigrated = true } = {}) {
  const { serverUrl, templateName } = inject('testRun');
  return ensureDatabase(
    serverUrl,
    `${templateName}_${randomBytes(4).toString('hex')}`,
    isMigrated ? templateName : undefined,
  );
}

/**
 * Starts a real server on a database of its own. It stops after the file's last test.
 * Pass another server's `databaseUrl` to get a second process of the same installation.
 */
export async function startTestServer({ databaseUrl, ports, modules, environment } = {}) {
  const clock = createTestClock();
  const settings = createTestSettings(
    databaseUrl ?? (await createTestDatabase()),
    inject('testRun').scratchDirectory,
    environment,
  );
  const server = await createServer({
    settings,
    modules,
    ports: { ...createDevelopmentPorts(), getCurrentTime: clock.getCurrentTime, ...ports },
  });
  cleanups.push(server.close);

  const testServer = {
    ...server,
    clock,
    databaseUrl: settings.databaseUrl,
    createWorkspace: () => createTestWorkspace(server),

    /** Opens the real sync client for `person`, and waits until it is up to date. */
    async connectDevice(person, options) {
      const device = await openTestDevice(testServer, person, options);
      cleanups.push(() => device.close());
      await device.synchronize();
      return device;
    },
  };
  return testServer;
}
