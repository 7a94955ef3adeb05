import { once } from 'node:events';

import { createId } from '@atrium/domain/engine/ids';
import { MAX_SOCKET_MESSAGE_BYTES } from '@atrium/domain/engine/limits';
import { insertRow } from '@atrium/domain/engine/writes';
import { taskKind } from '@atrium/domain/tasks/rows';
import { openRawSocket } from '@atrium/test/raw-socket';
import { startTestServer } from '@atrium/test/server';
import { buildTask } from '@atrium/test/tasks';
import { beforeEach, expect, test } from 'vitest';
import { WebSocket } from 'ws';

const server = await startTestServer();
let workspace, client;

function sendTaskCommand(socketClient, number, title) {
  socketClient.sendMessage({
    type: 'command',
    number,
    name: 'task.create',
    input: { id: createId(), title },
  });
}

async function waitForAcknowledgement(socketClient, number) {
  return (await socketClient.waitForMessage((message) => message.acknowledgement?.number === number))
    .acknowledgement;
}

const fetchTitles = async (person) => (await person.listRows(taskKind)).map((task) => task.title);

beforeEach(async () => {
  workspace = await server.createWorkspace();
  client = await openRawSocket(server);
});

test('a command that is sent twice runs once', async () => {
  await client.sendHello(workspace.maya);

  sendTaskCommand(client, 1, 'First');
  sendTaskCommand(client, 1, 'Repeat');
  sendTaskCommand(client, 2, 'Second');
  await waitForAcknowledgement(client, 2);

  expect(await fetchTitles(workspace.maya)).toEqual(['First', 'Second']);
});

test('a command does not run before its predecessor', async () => {
  await client.sendHello(workspace.maya);

  sendTaskCommand(client, 2, 'Early');
  sendTaskCommand(client, 1, 'First');
  await waitForAcknowledgement(client, 1);

  expect(await fetchTitles(workspace.maya)).toEqual(['First']);
});

test('a refusal is repeated until the device confirms it', async () => {
  const deviceId = createId();
  await client.sendHello(workspace.maya, { deviceId });
  sendTaskCommand(client, 1, '');
  await waitForAcknowledgement(client, 1);

  const unconfirmed = await (await openRawSocket(server)).sendHello(workspace.maya, { deviceId });
  const confirmed = await (
    await openRawSocket(server)
  ).sendHello(workspace.maya, { deviceId, acknowledgedNumber: 1 });

  expect(unconfirmed.acknowledgement.refusals).toMatchObject([
    { number: 1, problem: { code: 'invalid_input' } },
  ]);
  expect(confirmed.acknowledgement.refusals).toEqual([]);
});

test("claiming another person's device id reveals nothing of theirs", async () => {
  const deviceId = createId();
  await client.sendHello(workspace.maya, { deviceId });
  sendTaskCommand(client, 1, '');
  await waitForAcknowledgement(client, 1);

  const frame = await (await openRawSocket(server)).sendHello(workspace.jonas, { deviceId });

  expect(frame.acknowledgement).toEqual({ number: 0, refusals: [] });
});

test('a request is answered on the socket', async () => {
  await client.sendHello(workspace.maya);

  client.sendMessage({ type: 'request', id: 7, name: 'workspace.listModules', input: {} });

  expect((await client.waitForMessage((message) => message.id === 7)).result.modules).toContain('chat');
});

test.each([
  ['an unknown kind', { kind: 'password', query: {} }, 'not_found'],
  ['an unknown field', { kind: 'task', query: { where: { workspaceId: 'x' } } }, 'invalid_input'],
  ['a value of the wrong type', { kind: 'task', query: { where: { assigneeId: 5 } } }, 'invalid_input'],
])('a page with %s is refused', async (_name, request, code) => {
  await client.sendHello(workspace.maya);

  client.sendMessage({ type: 'page', id: 1, request: { ...request, after: null, limit: 10 } });

  expect(await client.waitForMessage((message) => message.id === 1)).toMatchObject({ problem: { code } });
});

test.each([
  [{ accessToken: 'forged' }, 'token_invalid'],
  [{ protocolVersion: 0 }, 'client_outdated'],
  [{ protocolVersion: 0, cursor: 'in an older shape' }, 'client_outdated'],
  [{ protocolVersion: 1000 }, 'client_outdated'],
])('a hello with %o is refused as %s', async (fields, code) => {
  expect(await client.sendHello(workspace.maya, fields)).toMatchObject({
    type: 'closing',
    problem: { code },
  });
});

test.each([
  ['text that is not JSON', 'hello', 4400],
  ['a ping before the hello', '{"type":"ping"}', 4400],
  ['an oversize message', 'a'.repeat(MAX_SOCKET_MESSAGE_BYTES + 1), 1009],
])('%s closes the socket', async (_name, text, expectedCode) => {
  client.socket.send(text);

  expect(await client.closeCode).toBe(expectedCode);
});

test('a client that stops reading is dropped', async () => {
  await client.sendHello(workspace.maya);
  client.socket.pause();

  const description = '.'.repeat(20_000);
  for (let round = 0; round < 20; round += 1) {
    const writes = Array.from({ length: 100 }, () =>
      insertRow(taskKind, buildTask(workspace.maya, { description })),
    );
    await workspace.runTransaction('tasks', (transaction) => transaction.write(writes));
  }
  client.socket.resume();

  expect(await client.closeCode).toBe(1006);
});

test('pages larger than the send buffer reach a client that reads them', async () => {
  const description = '.'.repeat(20_000);
  const writes = Array.from({ length: 1000 }, () =>
    insertRow(taskKind, buildTask(workspace.maya, { description })),
  );
  await workspace.runTransaction('tasks', (transaction) => transaction.write(writes));
  await client.sendHello(workspace.maya);

  for (const [id, limit] of [1000, 1].entries()) {
    client.sendMessage({ type: 'page', id, request: { kind: 'task', query: {}, after: null, limit } });
  }

  expect((await client.waitForMessage((message) => message.page?.id === 1)).page.records).toHaveLength(1);
});

test('a page that fails leaves those requested with it unharmed', async () => {
  await client.sendHello(workspace.maya);

  for (const [id, where] of [{}, { id: 'not a UUID' }, {}].entries()) {
    client.sendMessage({
      type: 'page',
      id,
      request: { kind: 'user', query: { where }, after: null, limit: 1 },
    });
  }
  await client.waitForMessage((message) => message.page?.id === 2);

  const replies = client.messages.slice(1).map(({ page, problem }) => page?.id ?? problem.code);
  expect(replies).toEqual([0, 'invalid_input', 2]);
});

test('an upgrade at a path without a socket is refused', async () => {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/healthz`);

  await expect(once(socket, 'open')).rejects.toThrow('Unexpected server response: 400');
});
