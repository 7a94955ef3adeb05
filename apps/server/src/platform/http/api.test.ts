import { createId } from '@atrium/domain/engine/ids';
import { MAX_INPUT_BYTES } from '@atrium/domain/engine/limits';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let maya, jonas;

async function postBody(body, path = '/commands/task.create') {
  const headers = {
    'content-type': 'application/json',
    authorization: `Bearer ${await maya.api.getAccessToken()}`,
  };
  return fetch(`${server.url}/api/v1${path}`, { method: 'POST', headers, body });
}

function createTaskOnce(person, key, body) {
  return person.api.fetchAuthorized('/commands/task.create', { body, headers: { 'idempotency-key': key } });
}

beforeEach(async () => {
  ({ maya, jonas } = await server.createWorkspace());
});

test('the OpenAPI document describes every command and list', async () => {
  const { registry } = server.platform;

  const document = await (await fetch(`${server.url}/api/v1/openapi.json`)).json();

  expect(Object.keys(document.paths)).toEqual(
    expect.arrayContaining([
      ...registry.commands.map((command) => `/api/v1/commands/${command.name}`),
      ...registry.kinds.map((kind) => `/api/v1/${kind.collection}`),
    ]),
  );
});

test('invalid input gets problem details that name the field', async () => {
  const response = await postBody(JSON.stringify({ id: createId(), title: ' ' }));

  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(await response.json()).toMatchObject({
    status: 400,
    code: 'invalid_input',
    errors: [{ field: 'title', detail: 'Enter a title.' }],
  });
});

test.each([
  ['malformed JSON', '{"id":', 400],
  ['a NUL character', JSON.stringify({ id: createId(), title: 'a\u0000b' }), 400],
  ['a lone surrogate', JSON.stringify({ id: createId(), title: 'a\uD800' }), 400],
  ['an unknown field', JSON.stringify({ id: createId(), title: 'a', creatorId: createId() }), 400],
  ['deep nesting', `{"title":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 400],
  ['an oversize body', JSON.stringify({ title: 'a'.repeat(MAX_INPUT_BYTES) }), 413],
])('refuses %s', async (_name, body, expectedStatus) => {
  expect((await postBody(body)).status).toBe(expectedStatus);
});

test('a refusal does not repeat an oversize field name', async () => {
  const response = await postBody(JSON.stringify({ ['a'.repeat(500_000)]: 1 }));

  expect((await response.text()).length).toBeLessThan(5000);
});

test('a time that its offset moves past the year 9999 is refused at its field', async () => {
  const task = { id: createId(), title: 'Late', reminderAt: '9999-12-31T23:59:59-01:00' };

  expect(await (await postBody(JSON.stringify(task))).json()).toMatchObject({
    errors: [{ field: 'reminderAt' }],
  });
});

test('an unknown command is not found', async () => {
  expect((await postBody('{}', '/commands/task.explode')).status).toBe(404);
});

test('a list needs a token', async () => {
  expect((await fetch(`${server.url}/api/v1/tasks`)).status).toBe(401);
});

test('a list pages in the requested order', async () => {
  for (const title of ['b', 'c', 'a']) await maya.createRow(taskCommands.create, { title });

  const firstPage = await maya.api.fetchPage(taskKind, { sort: '-title', limit: '2' });
  const lastPage = await maya.api.fetchPage(taskKind, { sort: '-title', limit: '2', cursor: firstPage.next });

  expect(firstPage.items).toMatchObject([{ title: 'c' }, { title: 'b' }]);
  expect(lastPage).toMatchObject({ items: [{ title: 'a' }], next: null });
});

test('a list filters by a field, and treats its value as text', async () => {
  const title = "'; drop table tasks; --";
  await maya.createRow(taskCommands.create, { title });
  await maya.createRow(taskCommands.create, { title: 'Other' });

  expect(await maya.listRows(taskKind, { title })).toMatchObject([{ title }]);
});

test.each([
  { assigneeId: 'nobody' },
  { cursor: 'nonsense' },
  { sort: 'audience' },
  { colour: 'red' },
  { limit: '0' },
])('a list refuses the parameters %o', async (parameters) => {
  await expectRefusal(maya.api.fetchPage(taskKind, parameters), 'invalid_input');
});

test('a repeated Idempotency-Key does not run the command again', async () => {
  const task = { id: createId(), title: 'Once' };
  await createTaskOnce(maya, 'key', task);
  await maya.sendCommand(taskCommands.delete, { id: task.id });

  await createTaskOnce(maya, 'key', task);

  expect(await maya.listRows(taskKind)).toEqual([]);
});

test('an Idempotency-Key cannot be reused for another request', async () => {
  await createTaskOnce(maya, 'key', { id: createId(), title: 'First' });

  await expectRefusal(createTaskOnce(maya, 'key', { id: createId(), title: 'Second' }), 'conflict');
});

test('a refused command does not use up its Idempotency-Key', async () => {
  const task = { id: createId(), title: 'Refused', assigneeId: createId() };
  await expectRefusal(createTaskOnce(maya, 'key', task), 'no_access');

  await expectRefusal(createTaskOnce(maya, 'key', task), 'no_access');
});

test('each person has their own Idempotency-Keys', async () => {
  await createTaskOnce(maya, 'key', { id: createId(), title: 'First' });

  await createTaskOnce(jonas, 'key', { id: createId(), title: 'Second' });

  expect(await jonas.listRows(taskKind)).toMatchObject([{ title: 'Second' }]);
});
