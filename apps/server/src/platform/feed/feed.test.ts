import { addMember, removeMember } from '@atrium/domain/chat/conversation-commands';
import { createId } from '@atrium/domain/engine/ids';
import { insertRow } from '@atrium/domain/engine/writes';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { getPosition } from '@atrium/sync/store/state';
import { createGroup, dispatchMessage, getMessageBodies, postMessage } from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { buildTask } from '@atrium/test/tasks';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';

import { runStatement } from '../../../../../dev/postgres.ts';
import { pruneLog } from './change-log.ts';
import { BULK_ROW_COUNT } from './delta.ts';

const server = await startTestServer();
const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
const { database } = server.platform;
let workspace, maya, jonas, conversationId;

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ maya, jonas } = workspace);
  conversationId = await createGroup(maya, [jonas]);
});

describe.each([
  ['the same process', server],
  ['another process', secondServer],
])('a device on %s', (_name, deviceServer) => {
  test('gets a message without asking', async () => {
    const device = await deviceServer.connectDevice(jonas);

    await postMessage(maya, conversationId, 'Live');

    await expect.poll(() => getMessageBodies(device)).toEqual(['Live']);
  });

  test('is sent nothing after its person is removed', async () => {
    const device = await deviceServer.connectDevice(jonas);

    await maya.sendCommand(removeMember, { id: conversationId, userId: jonas.id });
    const messageId = await postMessage(maya, conversationId, 'Confidential');
    await device.synchronize();

    expect([device.hasReceived('Confidential'), device.hasReceived(messageId)]).toEqual([false, false]);
  });

  test('pages a kind again after a bulk change', async () => {
    const device = await deviceServer.connectDevice(maya);
    const writes = Array.from({ length: BULK_ROW_COUNT + 1 }, () => insertRow(taskKind, buildTask(maya)));

    await workspace.runTransaction('tasks', (transaction) => transaction.write(writes));
    await device.synchronize();

    expect(device.getRows(taskKind)).toHaveLength(BULK_ROW_COUNT + 1);
  });
});

test('a device gets the history that it missed when its person rejoins', async () => {
  const device = await server.connectDevice(jonas);
  await maya.sendCommand(removeMember, { id: conversationId, userId: jonas.id });
  await postMessage(maya, conversationId, 'While you were out');
  await device.synchronize();

  await maya.sendCommand(addMember, { id: conversationId, userId: jonas.id });
  await device.synchronize();

  expect(getMessageBodies(device)).toEqual(['While you were out']);
});

test('catch-up carries no text that was since replaced', async () => {
  const device = await server.connectDevice(maya);
  device.setOnline(false);
  const id = await maya.createRow(taskCommands.create, { title: 'Embarrassing' });
  await maya.sendCommand(taskCommands.update, { id, title: 'Harmless' });

  device.setOnline(true);
  await device.synchronize();

  expect([device.hasReceived('Embarrassing'), device.hasReceived('Harmless')]).toEqual([false, true]);
});

test('the change log holds no text', async () => {
  const messageId = await postMessage(maya, conversationId, 'Confidential');

  const entries = await database.queryWorkspace(workspace.id, sql`select * from change_log`);

  expect(JSON.stringify(entries)).toContain(messageId);
  expect(JSON.stringify(entries)).not.toContain('Confidential');
});

test('a device whose cursor was pruned starts afresh and keeps its outbox', async () => {
  const taskId = await maya.createRow(taskCommands.create, { title: 'Deleted meanwhile' });
  const device = await server.connectDevice(maya);
  device.setOnline(false);
  await dispatchMessage(device, conversationId, 'Queued');
  await maya.sendCommand(taskCommands.delete, { id: taskId });
  await postMessage(jonas, conversationId, 'Missed');
  await database.writeTables(workspace.id, (connection) => pruneLog(connection, '2999-01-01'));

  device.setOnline(true);
  await device.synchronize();

  expect(device.getRows(taskKind)).toEqual([]);
  expect(getMessageBodies(device)).toEqual(['Missed', 'Queued']);
});

test('a device that is ahead of a restored database drops its rows and can still send', async () => {
  const device = await server.connectDevice(maya);
  device.setOnline(false);
  const { replica } = device.client;
  const { cursor, revision } = getPosition(replica.state);
  replica.commit({
    records: [{ kind: 'task', row: buildTask(maya), audience: ['workspace'], editors: [] }],
    patch: {
      device: { position: { cursor: { ...cursor, id: createId() }, acknowledgedNumber: 40, revision } },
    },
  });
  await dispatchMessage(device, conversationId, 'After the restore');

  device.setOnline(true);
  await device.synchronize();

  expect(device.getRows(taskKind)).toEqual([]);
  expect(getMessageBodies(device)).toEqual(['After the restore']);
});

test('a process keeps following the log after its listening connection is cut', async () => {
  const device = await secondServer.connectDevice(jonas);
  await runStatement(
    server.databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'atrium listener'`,
  );

  await postMessage(maya, conversationId, 'During the outage');

  await expect.poll(() => getMessageBodies(device)).toEqual(['During the outage']);
});
