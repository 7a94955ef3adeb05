import { addMember, removeMember } from '@atrium/domain/chat/conversation-commands';
import { messageKind } from '@atrium/domain/chat/rows';
import { createGroup, postMessage } from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { waitUntil } from '@atrium/test/wait';
import { beforeEach, expect, test } from 'vitest';

const MESSAGE_COUNT = messageKind.paging.cacheLimit + 20;

const server = await startTestServer();
const { maya, jonas } = await server.createWorkspace();
const conversationId = await createGroup(maya, [jonas]);
const firstMessageId = await postMessage(maya, conversationId, 'First');
await Promise.all(
  Array.from({ length: MESSAGE_COUNT - 1 }, () => postMessage(maya, conversationId, 'Hello')),
);
let device;

const watchMessages = (minRowCount) =>
  device.watchQuery(messageKind, { where: { conversationId }, minRowCount });

async function waitForResult(query, property = 'isComplete') {
  await waitUntil(() => query.getResult()[property]);
  return query.getResult();
}

beforeEach(async () => {
  device = await server.connectDevice(jonas, { isWatchingAll: false });
});

test('a query fetches only the newest rows that it asks for', async () => {
  const { rows, hasMore } = await waitForResult(watchMessages(60));

  expect([rows.length, rows[0].sequence, hasMore]).toEqual([60, MESSAGE_COUNT, true]);
});

test('a query without a row count fetches everything', async () => {
  const { rows, hasMore } = await waitForResult(watchMessages());

  expect([rows.length, hasMore]).toEqual([MESSAGE_COUNT, false]);
});

test('a row fetched by id does not appear in a list across a gap', async () => {
  const list = watchMessages(50);
  await waitForResult(list);

  const byId = await waitForResult(device.watchQuery(messageKind, { where: { id: firstMessageId } }));

  expect(byId.rows).toMatchObject([{ body: 'First' }]);
  expect(list.getResult().rows).toHaveLength(50);
});

test('a range query fetches rows from the middle of the history', async () => {
  const query = device.watchQuery(messageKind, {
    where: { conversationId, sequence: { gte: 10, lt: 13 } },
    direction: 'asc',
  });

  expect((await waitForResult(query)).rows.map((message) => message.sequence)).toEqual([10, 11, 12]);
});

test('fetched rows are readable offline after a restart', async () => {
  await waitForResult(watchMessages(50));
  device.setOnline(false);

  await device.restart();

  expect((await waitForResult(watchMessages(50))).rows).toHaveLength(50);
});

test('a query made offline says that it is incomplete, and completes on reconnect', async () => {
  device.setOnline(false);
  const query = watchMessages(50);
  expect(await waitForResult(query, 'isLoaded')).toMatchObject({ rows: [], isComplete: false });

  device.setOnline(true);

  expect((await waitForResult(query)).rows).toHaveLength(50);
});

test('a partition over its cache limit is cut at the next start', async () => {
  await waitForResult(watchMessages());
  await device.restart();
  await device.synchronize();

  await waitForResult(watchMessages(50));
  await device.synchronize();

  const storedRecords = await device.storage.readRecords({
    kind: messageKind.name,
    partition: conversationId,
  });
  expect(storedRecords).toHaveLength(messageKind.paging.cacheLimit / 2);
});

test('joining another conversation keeps the fetched pages', async () => {
  await waitForResult(watchMessages(100));
  await device.restart();
  await createGroup(maya, [jonas]);
  await device.synchronize();
  device.setOnline(false);

  expect((await waitForResult(watchMessages(100), 'isLoaded')).isComplete).toBe(true);
});

test('an open query fills again after its person rejoins', async () => {
  const query = watchMessages(50);
  await waitForResult(query);
  await maya.sendCommand(removeMember, { id: conversationId, userId: jonas.id });
  await expect.poll(() => query.getResult()).toMatchObject({ rows: [], isComplete: true });

  await maya.sendCommand(addMember, { id: conversationId, userId: jonas.id });

  await expect.poll(() => query.getResult().rows.length).toBe(50);
});
