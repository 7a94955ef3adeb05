import { SESSIONS_PATH } from '@atrium/domain/auth/protocol';
import { disableUser } from '@atrium/domain/organisation/commands';
import { fetchJson } from '@atrium/sync/api/http';
import { startTestServer } from '@atrium/test/server';
import { PASSWORD } from '@atrium/test/settings';
import { expectRefusal } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

import { readPasswordHash } from './passwords.ts';

const server = await startTestServer();
let workspace;

function signIn(fields = {}, clientAddress = '198.51.100.1') {
  const body = { workspace: workspace.domain, email: workspace.maya.email, password: PASSWORD, ...fields };
  return fetchJson(`${server.url}${SESSIONS_PATH}`, { body, headers: { 'x-forwarded-for': clientAddress } });
}

async function exhaustAttempts() {
  for (let count = 0; count < 10; count += 1) {
    await expectRefusal(signIn({ password: 'wrong' }), 'invalid_credentials');
  }
}

beforeEach(async () => {
  workspace = await server.createWorkspace();
});

test('gives tokens and the user, and no hash', async () => {
  const session = await signIn();

  expect(session).toMatchObject({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    user: { name: 'Maya Okafor' },
  });
  expect(JSON.stringify(session)).not.toContain('argon2');
});

test('forgives letter case and stray spaces', async () => {
  const session = await signIn({
    workspace: ` ${workspace.domain.toUpperCase()} `,
    email: ` ${workspace.maya.email.toUpperCase()}\t`,
  });

  expect(session.user.id).toBe(workspace.maya.id);
});

test.each([{ password: 'wrong' }, { email: 'nobody@nowhere.example' }, { workspace: 'nowhere.example' }])(
  'answers %o with the same error',
  async (fields) => {
    await expectRefusal(signIn(fields), 'invalid_credentials');
  },
);

test('reveals that an account is disabled only after the right password', async () => {
  await workspace.administrator.sendCommand(disableUser, { id: workspace.maya.id });

  await expectRefusal(signIn({ password: 'wrong' }), 'invalid_credentials');
  await expectRefusal(signIn(), 'account_disabled');
});

test('stores passwords as Argon2id', async () => {
  const hash = await server.platform.database.readSnapshot(workspace.id, (connection) =>
    readPasswordHash(connection, workspace.maya.id),
  );

  expect(hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('blocks an account at an address after ten wrong passwords', async () => {
  await exhaustAttempts();

  await expectRefusal(signIn(), 'rate_limited');
});

test('a blocked account does not block colleagues at the same address', async () => {
  await exhaustAttempts();

  expect((await signIn({ email: workspace.jonas.email })).user.id).toBe(workspace.jonas.id);
});

test('an account blocked at one address still signs in from another', async () => {
  await exhaustAttempts();

  expect((await signIn({}, '198.51.100.2')).user.id).toBe(workspace.maya.id);
});

test('successful sign-ins do not use up the limit', async () => {
  for (let count = 0; count < 11; count += 1) await signIn();

  await expectRefusal(signIn({ password: 'wrong' }), 'invalid_credentials');
});

test('gives a browser its refresh token only as an HttpOnly cookie', async () => {
  const response = await fetch(`${server.url}${SESSIONS_PATH}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      workspace: workspace.domain,
      email: workspace.maya.email,
      password: PASSWORD,
      cookie: 'app',
    }),
  });

  expect(response.headers.get('set-cookie')).toMatch(
    /^atrium_app=.+; Path=\/api\/v1\/sessions; HttpOnly; SameSite=Strict$/,
  );
  expect(await response.json()).not.toHaveProperty('refreshToken');
});
