import { listAuditEntries } from '@atrium/domain/audit/requests';
import {
  inviteUsers,
  listSignInStates,
  resetUserTwoStep,
  setTwoStepRequired,
  setUserPassword,
} from '@atrium/domain/auth/admin-requests';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { startTestServer } from '../support/server.ts';
import { PASSWORD } from '../support/settings.ts';
import { NEW_PASSWORD, postSession, setUpTwoStep } from '../support/sign-in.ts';
import { expectRefusal } from '../support/verify-command.ts';

const server = await startTestServer();
const { id: workspaceId, administrator, maya, jonas, priya } = await server.createWorkspace();
const otherWorkspace = await server.createWorkspace();

const CALLS_ON_MAYA = [
  { request: inviteUsers, input: { userIds: [maya.id], delivery: 'reply' } },
  { request: setUserPassword, input: { id: maya.id, password: NEW_PASSWORD } },
  { request: resetUserTwoStep, input: { id: maya.id } },
];

/** Every row of the workspace in every table, as text. */
async function dumpWorkspace() {
  const tables = await server.platform.database.readSnapshot(workspaceId, (connection) =>
    connection
      .query(sql`select tablename from pg_tables where schemaname = 'public'`)
      .then((names) =>
        Promise.all(
          names.map(({ tablename }) =>
            connection.query(sql`select item::text from ${sql.table(tablename)} as item`),
          ),
        ),
      ),
  );
  return JSON.stringify(tables);
}

test.each([
  ...CALLS_ON_MAYA,
  { request: listSignInStates, input: {} },
  { request: setTwoStepRequired, input: { isRequired: true } },
])('a member is refused $request.name', async ({ request, input }) => {
  await expectRefusal(jonas.sendRequest(request, input), 'no_access');
});

test.each(CALLS_ON_MAYA)(
  "another workspace's administrator is refused $request.name",
  async ({ request, input }) => {
    await expectRefusal(otherWorkspace.administrator.sendRequest(request, input), 'no_access');
  },
);

test('no table holds a password, token, code or authenticator key', async () => {
  const { key, recoveryCodes } = await setUpTwoStep(server, maya);
  const { refreshToken } = await postSession(server, maya, { twoStepCode: recoveryCodes[0] });
  await administrator.sendRequest(setUserPassword, { id: priya.id, password: NEW_PASSWORD });
  await expectRefusal(postSession(server, priya), 'invalid_credentials');
  const { links } = await administrator.sendRequest(inviteUsers, { userIds: [priya.id], delivery: 'reply' });
  const secrets = [PASSWORD, NEW_PASSWORD, refreshToken, key, ...recoveryCodes, links[0].url.split('#')[1]];

  const dump = await dumpWorkspace();

  expect(dump).toContain(maya.email);
  expect(
    secrets.filter((secret) => dump.includes(secret) || dump.includes(secret.replaceAll(/[ -]/g, ''))),
  ).toEqual([]);
});

test('accepted and refused sign-ins are in the audit log', async () => {
  await postSession(server, jonas);
  await expectRefusal(postSession(server, jonas, { password: 'wrong' }), 'invalid_credentials');

  const { items } = await administrator.sendRequest(listAuditEntries, {});

  expect(items.slice(0, 2)).toMatchObject([
    { action: 'session.refuse', actorId: null, targetName: jonas.email },
    { action: 'session.create', actorId: jonas.id, details: { clientAddress: '127.0.0.1' } },
  ]);
});
