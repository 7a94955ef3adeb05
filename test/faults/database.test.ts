import { setTimeout } from 'node:timers/promises';

import { createId } from '@atrium/domain/engine/ids';
import { taskKind } from '@atrium/domain/tasks/rows';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { runStatement } from '../../dev/postgres.ts';
import { expectRefusal } from '../support/verify-command.ts';
import { startCluster } from './support/cluster.ts';
import { expectReminderDelivery } from './support/reminders.ts';
import { startWriters } from './support/writers.ts';

/** Longer than a client takes to park a command that fails each time. */
const OUTAGE_MS = 5000;

// With one process, no other can run the jobs that this one has stopped running.
const cluster = await startCluster({ processCount: 1 });
const { databaseProxy, databaseUrl } = cluster;
let writers, administrator;

beforeEach(async () => {
  writers = await startWriters(cluster);
  ({ administrator } = writers.workspace);
});

test('commands and jobs resume after an outage', async () => {
  databaseProxy.stopListening();
  await expectRefusal(administrator.listRows(taskKind), 'unavailable');
  await setTimeout(OUTAGE_MS);
  await databaseProxy.startListening();

  await expectReminderDelivery(cluster, administrator);
  await writers.expectConvergence();
});

test('commands wait while PostgreSQL reports a full disk', async () => {
  const dropTrigger = () => runStatement(databaseUrl, 'drop trigger if exists disk_full on change_log');
  onTestFinished(dropTrigger);
  await runStatement(
    databaseUrl,
    `create function raise_disk_full() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger disk_full before insert on change_log execute function raise_disk_full()`,
  );
  await setTimeout(OUTAGE_MS);
  await expect.poll(() => writers.devices.every((device) => device.hasReceived('"unavailable"'))).toBe(true);
  await dropTrigger();

  await writers.expectConvergence();
});

test('a command whose connection is cut during the commit runs once', async () => {
  // PostgreSQL's reply to a statement that is sent together with the commit.
  for (let count = 0; count < 5; count += 1) await databaseProxy.cutAtReply('SET CONSTRAINTS');

  await writers.expectConvergence();
});

test("jobs resume after a job's result could not be stored", async () => {
  // The name of graphile-worker's prepared statement.
  await databaseProxy.cutAtRequest('complete_job');

  await expectReminderDelivery(cluster, administrator);
  await writers.expectConvergence();
});

test('a job runs although the reply that assigned it was lost', async () => {
  const taskId = createId();

  await Promise.all([
    databaseProxy.cutAtReply(`"rowId":"${taskId}"`),
    expectReminderDelivery(cluster, administrator, taskId),
  ]);

  await writers.expectConvergence();
});
