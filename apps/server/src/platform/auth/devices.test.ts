import { listSessions, revokeSession } from '@atrium/domain/auth/account-requests';
import { sessionEnded } from '@atrium/domain/auth/events';
import { disableUser } from '@atrium/domain/organisation/commands';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { postSession } from '@atrium/test/sign-in';
import { expectRefusal } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

import { serverModules } from '../../modules.ts';
import { defineListener } from '../jobs/job.ts';
import { getSessionOrigin } from './session-origin.ts';
import { refreshSession } from './sessions.ts';

const events = [];
const listener = defineListener(
  'test.recordSessionEnd',
  sessionEnded,
  async (_context, payloads) => void events.push(...payloads),
);
const server = await startTestServer({ modules: [...serverModules, { jobs: [listener] }] });
let maya, jonas, administrator, sessionId;

const listDevices = async () => (await maya.sendRequest(listSessions, {})).sessions;

async function expectSessionEndedEvent() {
  await waitForJobs(server);
  expect(events).toContainEqual({ sessionId, userId: maya.id });
}

beforeEach(async () => {
  ({ maya, jonas, administrator } = await server.createWorkspace());
  [{ id: sessionId }] = await listDevices();
});

test("lists the caller's own sessions, the current one first", async () => {
  await postSession(server, maya, { deviceName: 'Pixel 9' });

  expect(await listDevices()).toMatchObject([
    { id: sessionId, isCurrent: true },
    { deviceName: 'Pixel 9', clientAddress: '127.0.0.1', isCurrent: false },
  ]);
});

test('names a browser by its User-Agent header', () => {
  const headers = {
    'user-agent': 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
  };

  expect(getSessionOrigin({ headers, body: {} }).deviceName).toBe('Firefox, Windows');
});

test('revoking a device closes its socket', async () => {
  const device = await server.connectDevice(maya);

  await maya.sendRequest(revokeSession, { id: sessionId });

  await expect.poll(() => device.client.status.endProblem?.code).toBe('session_revoked');
});

test("revoking a colleague's session does nothing", async () => {
  await jonas.sendRequest(revokeSession, { id: sessionId });

  expect(await listDevices()).toHaveLength(1);
});

test('revoking a device raises session.ended', async () => {
  await maya.sendRequest(revokeSession, { id: sessionId });

  await expectSessionEndedEvent();
});

test('disabling a person raises session.ended', async () => {
  await administrator.sendCommand(disableUser, { id: maya.id });

  await expectSessionEndedEvent();
});

test('reusing a superseded refresh token raises session.ended', async () => {
  const rotateToken = async (token) => (await refreshSession(server.platform, token)).refreshToken;
  const firstToken = await maya.tokenStore.readToken();
  await rotateToken(await rotateToken(firstToken));
  server.clock.advance({ minutes: 2 });

  await expectRefusal(rotateToken(firstToken), 'session_expired');

  await expectSessionEndedEvent();
});
