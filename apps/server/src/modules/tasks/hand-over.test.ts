import { listAuditEntries } from '@atrium/domain/audit/requests';
import { insertRow } from '@atrium/domain/engine/writes';
import { disableUser } from '@atrium/domain/organisation/commands';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { buildTask } from '@atrium/test/tasks';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let workspace, administrator, maya, jonas;

async function disableMaya(successorId) {
  await administrator.sendCommand(disableUser, { id: maya.id, successorId });
  await waitForJobs(server);
}

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ administrator, maya, jonas } = workspace);
  await maya.createRow(taskCommands.create, { title: 'Open' });
  await maya.createRow(taskCommands.create, { title: 'Finished', column: 'done' });
});

test('the successor gets the open tasks alone', async () => {
  await disableMaya(jonas.id);

  expect(await jonas.listRows(taskKind)).toMatchObject([{ title: 'Open', assigneeId: jonas.id }]);
});

test('the hand-over is audited', async () => {
  await disableMaya(jonas.id);

  const { items } = await administrator.sendRequest(listAuditEntries, { action: 'task.handOver' });
  expect(items).toMatchObject([{ targetId: maya.id, details: { successorId: jonas.id, count: 1 } }]);
});

test('without a successor, tasks keep their assignee', async () => {
  await jonas.createRow(taskCommands.create, { title: 'Delegated', assigneeId: maya.id });

  await disableMaya(null);

  expect(await jonas.listRows(taskKind)).toMatchObject([{ assigneeId: maya.id }]);
});

test('more tasks than fit in one batch are all handed over', async () => {
  const inserts = Array.from({ length: 600 }, () => insertRow(taskKind, buildTask(maya)));
  await workspace.runTransaction(taskKind.module, (transaction) => transaction.write(inserts));

  await disableMaya(jonas.id);

  expect(await jonas.listRows(taskKind)).toHaveLength(601);
});
