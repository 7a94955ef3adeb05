import { SESSIONS_PATH } from '@atrium/domain/auth/protocol';
import { disableUser, enableUser } from '@atrium/domain/organisation/commands';
import { userKind } from '@atrium/domain/organisation/rows';
import { fetchJson } from '@atrium/sync/api/http';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let maya, administrator, firstToken;

const refreshSession = (refreshToken) =>
  fetchJson(`${server.url}${SESSIONS_PATH}/refresh`, { body: { refreshToken } });
const rotateToken = async (refreshToken) => (await refreshSession(refreshToken)).refreshToken;
const fetchUsers = (token) =>
  fetchJson(`${server.url}/api/v1/users`, { headers: { authorization: `Bearer ${token}` } });

beforeEach(async () => {
  ({ maya, administrator } = await server.createWorkspace());
  firstToken = await maya.tokenStore.readToken();
});

test('a refresh rotates the token', async () => {
  expect(await rotateToken(firstToken)).not.toBe(firstToken);
});

test('a refresh whose reply was lost can be repeated days later', async () => {
  const lostToken = await rotateToken(firstToken);
  server.clock.advance({ days: 3 });

  expect(await rotateToken(firstToken)).toBe(lostToken);
});

test('two tabs that refresh at once get the same token', async () => {
  const [left, right] = await Promise.all([rotateToken(firstToken), rotateToken(firstToken)]);

  expect(left).toBe(right);
});

test('presenting a superseded token ends the session', async () => {
  const thirdToken = await rotateToken(await rotateToken(firstToken));
  server.clock.advance({ minutes: 2 });

  await expectRefusal(refreshSession(firstToken), 'session_expired');
  await expectRefusal(refreshSession(thirdToken), 'session_expired');
});

test('a session expires after 30 idle days', async () => {
  server.clock.advance({ days: 31 });

  await expectRefusal(refreshSession(firstToken), 'session_expired');
});

test('an access token expires after 15 minutes', async () => {
  const { accessToken } = await refreshSession(firstToken);
  server.clock.advance({ minutes: 16 });

  await expectRefusal(fetchUsers(accessToken), 'token_invalid');
});

test('the API client replaces an expired access token', async () => {
  await maya.listRows(userKind);
  server.clock.advance({ minutes: 16 });

  expect(await maya.listRows(userKind)).toHaveLength(4);
});

test('a refresh token is not an access token', async () => {
  await expectRefusal(fetchUsers(firstToken), 'token_invalid');
});

test('signing out voids the access token at once', async () => {
  const accessToken = await maya.api.getAccessToken();

  await maya.api.signOut();

  await expectRefusal(fetchUsers(accessToken), 'session_revoked');
});

test("signing out closes the session's socket", async () => {
  const device = await server.connectDevice(maya);

  await maya.api.signOut();

  await expect.poll(() => device.client.status.endProblem?.code).toBe('session_revoked');
});

test('disabling a person closes their socket', async () => {
  const device = await server.connectDevice(maya);

  await administrator.sendCommand(disableUser, { id: maya.id });

  await expect.poll(() => device.client.status.endProblem?.code).toBe('account_disabled');
});

test('enabling a person again revives no old session', async () => {
  await administrator.sendCommand(disableUser, { id: maya.id });
  await administrator.sendCommand(enableUser, { id: maya.id });

  await expectRefusal(refreshSession(firstToken), 'session_revoked');
});
