import { randomBytes } from 'node:crypto';

import { parseSettings } from '@atrium/server/platform/settings';
import { createServer } from '@atrium/server/server';

import { createAdjustableClock } from '../../dev/clock.ts';
import { createDevelopmentPorts } from '../../dev/ports.ts';
import { ensureDatabase, runStatement } from '../../dev/postgres.ts';
import { findFreePort } from './loopback.ts';
import { createTestEnvironment, getTestRun } from './settings.ts';
import { createRecordingMailer } from './sign-in.ts';
import { createTestWorkspace } from './workspace.ts';

/** `sourceUrl` names a database to copy, which must have no open connection. */
export async function createTestDatabase({ isMigrated = true, sourceUrl } = {}) {
  const { serverUrl, templateName } = getTestRun();
  const sourceName = sourceUrl ? new URL(sourceUrl).pathname.slice(1) : templateName;
  const name = `${templateName}_${randomBytes(4).toString('hex')}`;

  const databaseUrl = await ensureDatabase(serverUrl, name, isMigrated ? sourceName : undefined);
  // No test crashes PostgreSQL, so no commit needs to wait for the disk.
  await runStatement(serverUrl, `alter database ${name} set synchronous_commit = off`);
  return databaseUrl;
}

/** Starts a real server on a database of its own. Another server's `databaseUrl` makes it a second process of that one. */
export async function openTestServer({
  databaseUrl,
  ports,
  environment,
  clock = createAdjustableClock(),
  ...options
} = {}) {
  const baseEnvironment = createTestEnvironment(databaseUrl ?? (await createTestDatabase()));
  const port = await findFreePort();
  const settings = parseSettings({
    ...baseEnvironment,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    ...environment,
  });
  const server = await createServer({
    ...options,
    settings,
    ports: {
      ...createDevelopmentPorts(settings),
      getCurrentTime: clock.getCurrentTime,
      mailer: createRecordingMailer(),
      ...ports,
    },
  });

  return {
    ...server,
    clock,
    databaseUrl: settings.databaseUrl,
    createWorkspace: () => createTestWorkspace(server),
  };
}
