import { setSignature } from '@atrium/domain/mail/commands';
import { connectMailbox, connectUserMailbox, disconnectMailbox } from '@atrium/domain/mail/requests';
import { mailAccountKind } from '@atrium/domain/mail/rows';
import { connectTestMailbox, MAILBOX_PASSWORD, saveMailServers, waitForMailStatus } from '@atrium/test/mail';
import { POLL_OPTIONS } from '@atrium/test/mail-contract';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal } from '@atrium/test/verify-command';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
const { mailbox } = server.platform.ports;
const standIn = { ...mailbox };
const openLogins = new Set();
let workspace, maya, login;

mailbox.openSession = async (sessionLogin, onChange) => {
  const session = await standIn.openSession(sessionLogin, onChange);
  openLogins.add(sessionLogin);
  return {
    ...session,
    close() {
      openLogins.delete(sessionLogin);
      session.close();
    },
  };
};

const countSessions = () => [...openLogins].filter(({ username }) => username === maya.email).length;
const selectLogins = () =>
  server.platform.database.queryWorkspace(workspace.id, sql`select * from mail_logins`);

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ maya } = workspace);
  login = { username: maya.email, password: MAILBOX_PASSWORD };
  await saveMailServers(workspace);
});

test('a mailbox cannot be connected before the servers are named', async () => {
  const { jonas } = await server.createWorkspace();

  await expect(jonas.sendRequest(connectMailbox, login)).rejects.toThrow('not set up the mail servers');
});

test('the password is stored encrypted', async () => {
  await connectTestMailbox(maya);

  const logins = await selectLogins();

  expect(logins).toHaveLength(1);
  expect(JSON.stringify(logins)).not.toContain(MAILBOX_PASSWORD);
});

test('an administrator connects a mailbox without seeing it', async () => {
  await workspace.administrator.sendRequest(connectUserMailbox, { id: maya.id, ...login });

  await waitForMailStatus(maya, 'ready');
  expect(await workspace.administrator.listRows(mailAccountKind)).toEqual([]);
});

test("a member cannot connect a colleague's mailbox", async () => {
  await expectRefusal(
    workspace.jonas.sendRequest(connectUserMailbox, { id: maya.id, ...login }),
    'no_access',
  );
});

test('a stored password is not sent to a new host', async () => {
  await connectTestMailbox(maya);

  await saveMailServers(workspace, { imapHost: 'other.example', smtpHost: 'localhost' });

  await waitForMailStatus(maya, 'disconnected');
  expect(countSessions()).toBe(0);
});

test('disconnecting deletes the password and ends the session', async () => {
  await connectTestMailbox(maya);

  await maya.sendRequest(disconnectMailbox, {});

  expect(await selectLogins()).toEqual([]);
  await expect.poll(countSessions, POLL_OPTIONS).toBe(0);
});

test('connecting again keeps the signature', async () => {
  await connectTestMailbox(maya);
  await maya.sendCommand(setSignature, { id: maya.id, signature: 'Maya' });

  await connectTestMailbox(maya);

  expect(await maya.listRows(mailAccountKind)).toMatchObject([{ signature: 'Maya' }]);
});

test('disabling a person ends their session', async () => {
  await connectTestMailbox(maya);

  await workspace.administrator.api.fetchAuthorized('/commands/user.disable', { body: { id: maya.id } });

  await expect.poll(countSessions, POLL_OPTIONS).toBe(0);
});

test('of two processes, one watches a mailbox', async () => {
  await startTestServer({ databaseUrl: server.databaseUrl, ports: { mailbox } });

  await connectTestMailbox(maya);

  expect(countSessions()).toBe(1);
});

test('a process that stops hands its mailboxes to another', async () => {
  const firstServer = await startTestServer({ ports: { mailbox } });
  const otherWorkspace = await firstServer.createWorkspace();
  ({ maya } = otherWorkspace);
  await saveMailServers(otherWorkspace);
  await connectTestMailbox(maya);
  await startTestServer({ databaseUrl: firstServer.databaseUrl, ports: { mailbox } });

  await firstServer.close();

  await expect.poll(countSessions, POLL_OPTIONS).toBe(1);
});
