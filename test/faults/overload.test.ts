import { insertRow } from '@atrium/domain/engine/writes';
import { taskKind } from '@atrium/domain/tasks/rows';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import { listCalls } from '../support/calls.ts';
import { openRawSocket } from '../support/raw-socket.ts';
import { buildTask } from '../support/tasks.ts';
import { expectRefusal } from '../support/verify-command.ts';
import { startCluster } from './support/cluster.ts';
import { startWriters } from './support/writers.ts';

const ABNORMAL_CLOSE_CODE = 1006;
const RATE_LIMITED_CLOSE_CODE = 4429;

// With one process, the writers share it with the client that misbehaves.
const cluster = await startCluster({ processCount: 1 });
let writers, workspace, administrator;

beforeEach(async () => {
  writers = await startWriters(cluster);
  ({ workspace } = writers);
  ({ administrator } = workspace);
});

async function openAdministratorSocket() {
  const client = await openRawSocket(cluster.processes[0]);
  await client.sendHello(administrator);
  return client;
}

test('a client that stops reading is dropped alone', async () => {
  const stalledClient = await openAdministratorSocket();
  const readingClient = await openAdministratorSocket();
  stalledClient.socket.pause();

  const description = '.'.repeat(20_000);
  for (let round = 0; round < 20; round += 1) {
    const tasks = Array.from({ length: 100 }, () => buildTask(administrator, { description }));
    await workspace.runTransaction('tasks', (transaction) =>
      transaction.write(tasks.map((task) => insertRow(taskKind, task))),
    );
    await readingClient.waitForMessage(({ records }) => records?.some(({ row }) => row.id === tasks[0].id));
  }
  await writers.waitForProgress();
  stalledClient.socket.resume();

  expect(await stalledClient.closeCode).toBe(ABNORMAL_CLOSE_CODE);
  await writers.expectConvergence();
});

test('a socket that floods the server is closed alone', async () => {
  const client = await openAdministratorSocket();

  for (let id = 0; id < 30_000; id += 1) {
    client.sendMessage({ type: 'request', id, name: 'workspace.listModules', input: {} });
  }

  expect(await client.closeCode).toBe(RATE_LIMITED_CLOSE_CODE);
  await writers.expectConvergence();
});

test('a flood of slow reads from one account leaves connections for the others', async () => {
  let reads;

  // The writers never read this table, and its lock makes each read last until they have finished.
  await cluster.platform.database.writeTables(workspace.id, async (connection) => {
    await connection.query(sql`lock table calls`);
    reads = Array.from({ length: 1001 }, () => listCalls(administrator));

    await expectRefusal(Promise.race(reads), 'rate_limited');
    await writers.expectConvergence();
  });

  await Promise.allSettled(reads);
});
