import { createId } from '@atrium/domain/engine/ids';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import { maintainModule } from './jobs/maintenance.ts';
import { engineModule } from './manifest.ts';
import { addDays } from './time.ts';

const server = await startTestServer();
let workspace;

async function countRows(table) {
  const rows = await server.platform.database.queryWorkspace(
    workspace.id,
    sql`select from ${sql.table(table)}`,
  );
  return rows.length;
}

function runMaintenanceAfter(days) {
  const getCurrentTime = () => new Date(addDays(new Date().toISOString(), days));
  const platform = { ...server.platform, ports: { getCurrentTime } };
  return maintainModule({ platform, workspaceId: workspace.id }, engineModule);
}

beforeEach(async () => {
  workspace = await server.createWorkspace();
  await workspace.maya.api.fetchAuthorized('/commands/task.create', {
    body: { id: createId(), title: 'Once' },
    headers: { 'idempotency-key': 'key' },
  });
  await waitForJobs(server);
});

test.each([
  [6, 1],
  [8, 0],
])('after %i days, %i idempotency keys are left', async (days, expectedCount) => {
  await runMaintenanceAfter(days);

  expect(await countRows('idempotency_keys')).toBe(expectedCount);
});

test('after 29 days, the change log is whole', async () => {
  const entryCount = await countRows('change_log');

  await runMaintenanceAfter(29);

  expect(await countRows('change_log')).toBe(entryCount);
});

test('after 31 days, only the newest entry of the change log is left', async () => {
  await runMaintenanceAfter(31);

  expect(await countRows('change_log')).toBe(1);
});
