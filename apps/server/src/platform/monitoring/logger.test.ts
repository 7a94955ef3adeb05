import { createId } from '@atrium/domain/engine/ids';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { signDownloadUrl, uploadAttachment } from '@atrium/test/attachments';
import { createGroup, dispatchMessage } from '@atrium/test/chat';
import { searchHits } from '@atrium/test/search';
import { startTestServer } from '@atrium/test/server';
import { PASSWORD } from '@atrium/test/settings';
import { connectMailer, postSession } from '@atrium/test/sign-in';
import { expectRefusal } from '@atrium/test/verify-command';
import { waitUntil } from '@atrium/test/wait';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';

import { serverModules } from '../../modules.ts';
import { extendCommand } from '../commands/steps.ts';
import { defineJob } from '../jobs/job.ts';

const CONTENT = 'takeover';

function throwLibraryError() {
  throw Object.assign(new Error(`Rejected <${CONTENT}@north.example>`), { request: { body: CONTENT } });
}

const failingJob = defineJob({
  name: 'test.fail',
  payload: z.string(),
  maxAttempts: 1,
  run: throwLibraryError,
});
const failingModule = { jobs: [failingJob], steps: [extendCommand(taskCommands.create, throwLibraryError)] };

let lines = [];
const server = await startTestServer({
  environment: { LOG_LEVEL: 'debug' },
  modules: [...serverModules, failingModule],
  ports: { logDestination: { write: (line) => lines.push(line) } },
});
const { logger, database, settings } = server.platform;
const workspace = await server.createWorkspace();
const { maya, jonas } = workspace;

function waitForEntry(isExpected) {
  return waitUntil(() => lines.map((line) => JSON.parse(line)).find(isExpected));
}

beforeEach(() => {
  lines = [];
});

test('ordinary use logs no password, token, address or content', async () => {
  const { accessToken, refreshToken } = await postSession(server, maya);
  await expectRefusal(postSession(server, maya, { password: CONTENT }), 'invalid_credentials');
  await connectMailer(workspace, { password: CONTENT });
  const conversationId = await createGroup(maya, [jonas], CONTENT);
  const device = await server.connectDevice(maya);
  await dispatchMessage(device, conversationId, CONTENT);
  await device.synchronize();
  await searchHits(maya, CONTENT);
  const downloadUrl = new URL(await signDownloadUrl(maya, await uploadAttachment(maya)));
  await (await fetch(downloadUrl)).text();
  await fetch(`${server.url}/${CONTENT}`);
  await maya.listRows(taskKind, { title: CONTENT });
  await waitForEntry((entry) => entry.route === '/api/v1/tasks');

  const tokens = [accessToken, refreshToken, downloadUrl.searchParams.get('token')];
  const privateValues = [CONTENT, PASSWORD, maya.email, settings.secretKey, ...tokens];
  expect(privateValues.filter((value) => lines.join('').includes(value))).toEqual([]);
});

test('a failed command logs its route and stack, and not its input', async () => {
  await expectRefusal(
    maya.sendCommand(taskCommands.create, { id: createId(), title: CONTENT }),
    'internal_error',
  );

  expect(await waitForEntry((entry) => entry.msg === 'Unexpected error')).toMatchObject({
    level: 'error',
    route: '/api/v1/commands/task.create',
    err: { message: 'Rejected [redacted]', stack: expect.stringContaining('throwLibraryError') },
  });
  expect(lines.join('')).not.toContain(CONTENT);
});

test('a failed job logs its name, and not its payload', async () => {
  await workspace.runTransaction('tasks', async (transaction) => transaction.enqueueJob(failingJob, CONTENT));

  await waitForEntry((entry) => entry.jobName === failingJob.name);

  expect(lines.join('')).not.toContain(CONTENT);
});

test.each([
  ['PostgreSQL', () => database.query(sql`select ${CONTENT}::uuid`)],
  ['the JSON parser', async () => JSON.parse(CONTENT)],
  ['a URL', () => Promise.reject(new Error(`GET https://model.example/v1?key=${CONTENT} failed`))],
  ['a cause', () => Promise.reject(new Error('Failed', { cause: new Error(`imap://a:${CONTENT}@b`) }))],
])('a value that %s quotes in an error is not logged', async (_source, fail) => {
  await fail().catch((error) => logger.error({ err: error }, 'Failed'));

  await waitForEntry((entry) => entry.msg === 'Failed');
  expect(lines.join('')).not.toContain(CONTENT);
});
