import { chmod, readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { testConnection } from '@atrium/domain/connections/requests';
import { deleteMessages, flagMessages } from '@atrium/domain/mail/commands';
import { mailConnection } from '@atrium/domain/mail/connection';
import { saveDraft, sendMail } from '@atrium/domain/mail/draft-commands';
import { connectMailbox } from '@atrium/domain/mail/requests';
import { imapSmtpMailbox } from '@atrium/server/adapters/mailbox/imap-smtp-mailbox';
import { noop, range } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { addMailUser, POLL_OPTIONS } from '../../support/mail-contract.ts';
import { buildMailSource, DANA } from '../../support/mail-source.ts';
import {
  connectTestMailbox,
  createMailClient,
  listMail,
  MAILBOX_PASSWORD,
  saveMailServers,
  waitForMail,
  waitForMailStatus,
} from '../../support/mail.ts';
import { startTestServer } from '../../support/server.ts';
import { REFUSED_ADDRESS, startMailServers, UNCONFIRMED_ADDRESS } from './servers.ts';

const CONNECTION_LIMIT = 10;

const { dovecot, imapProxy, smtpProxy, servers, directServers } = await startMailServers(
  `mail_max_userip_connections = ${CONNECTION_LIMIT}`,
);
const plainSetup = await startMailServers('ssl = no');
const setupWithoutIdle = await startMailServers('imap_capability = IMAP4rev1');
const server = await startTestServer({ ports: { mailbox: imapSmtpMailbox } });
const workspace = await server.createWorkspace();
await saveMailServers(workspace, servers);
let maya, otherClient;

beforeEach(async () => {
  imapProxy.setOnline(true);
  smtpProxy.setOnline(true);
  maya = await addMailUser(workspace);
  otherClient = createMailClient(imapSmtpMailbox, maya, directServers);
});

const testServers = (settings) =>
  workspace.administrator.sendRequest(testConnection, { name: mailConnection.name, settings });

async function runDuringOutage(work) {
  imapProxy.setOnline(false);
  await waitForMailStatus(maya, 'unreachable');
  await work();
  imapProxy.setOnline(true);
  await waitForMailStatus(maya, 'ready');
}

test('the connection test passes with the private CA', async () => {
  expect(await testServers(servers)).toMatchObject({ isWorking: true });
});

test('the connection test names an untrusted certificate', async () => {
  expect(await testServers({ ...servers, certificateAuthority: '' })).toMatchObject({
    isWorking: false,
    detail: expect.stringContaining('certificate'),
  });
});

test.each([
  ['an untrusted certificate', { ...servers, certificateAuthority: '' }],
  ['no STARTTLS', plainSetup.directServers],
])('a server with %s gets no password', async (_name, insecureServers) => {
  const login = { servers: insecureServers, username: maya.email, password: MAILBOX_PASSWORD };

  await expect(imapSmtpMailbox.openSession(login, noop)).rejects.toMatchObject({ reason: 'insecure' });
});

test('a wrong password is reported at its field', async () => {
  const result = maya.sendRequest(connectMailbox, { username: maya.email, password: 'wrong' });

  await expect(result).rejects.toMatchObject({ problem: { errors: [{ field: 'password' }] } });
});

test('the connection limit is not reported as a wrong password', async () => {
  const { jonas } = workspace;
  const login = { username: jonas.email, password: MAILBOX_PASSWORD };
  const sessions = await Promise.all(
    range(CONNECTION_LIMIT).map(() => imapSmtpMailbox.openSession({ servers, ...login }, noop)),
  );
  onTestFinished(() => sessions.forEach((session) => session.close()));

  await expect(jonas.sendRequest(connectMailbox, login)).rejects.toThrow('no more connections');
});

test('changes on both sides survive an outage', async () => {
  await otherClient.appendMessages('INBOX', [buildMailSource()]);
  const [{ id }] = await waitForMail(maya, 'inbox');

  await runDuringOutage(async () => {
    await maya.sendCommand(flagMessages, { ids: [id], isStarred: true });
    await otherClient.appendMessages('INBOX', [buildMailSource()]);
  });

  expect(await listMail(maya, 'inbox')).toHaveLength(2);
  expect(await otherClient.listMessages('INBOX')).toMatchObject([{ isStarred: true }, { isStarred: false }]);
});

test('a UIDVALIDITY change keeps ids and pending changes', async () => {
  await otherClient.appendMessages('INBOX', [buildMailSource(), buildMailSource()]);
  const [kept, deleted] = await waitForMail(maya, 'inbox', 2);

  await runDuringOutage(async () => {
    await maya.sendCommand(flagMessages, { ids: [kept.id], isStarred: true });
    await maya.sendCommand(deleteMessages, { ids: [deleted.id] });
    await dovecot.runAdminCommand('mailbox', 'update', '-u', maya.email, '--uid-validity', '7', 'INBOX');
  });

  expect(await otherClient.runInFolder('INBOX', (folder) => folder.uidValidity)).toBe('7');
  expect(await listMail(maya, 'inbox')).toMatchObject([{ id: kept.id, isStarred: true }]);
  expect(await otherClient.listMessages('INBOX')).toMatchObject([
    { isStarred: true, source: expect.stringContaining(kept.internetId) },
  ]);
});

test('a message that the server cannot read stops no other', async () => {
  const { priya } = workspace;
  const sources = range(3).map(() => buildMailSource());
  await createMailClient(imapSmtpMailbox, priya, directServers).appendMessages('INBOX', sources, {
    isRead: true,
  });
  const directory = join(dovecot.getMaildir(priya.email), 'cur');
  await chmod(join(directory, (await readdir(directory))[1]), 0);

  await connectTestMailbox(priya);

  expect(await listMail(priya, 'inbox')).toHaveLength(2);
});

test('a server without IDLE syncs in both directions', async () => {
  const otherWorkspace = await server.createWorkspace();
  await saveMailServers(otherWorkspace, setupWithoutIdle.servers);
  const person = await addMailUser(otherWorkspace);
  const client = createMailClient(imapSmtpMailbox, person, setupWithoutIdle.servers);

  await client.appendMessages('INBOX', [buildMailSource()]);
  await person.createRow(saveDraft, {});

  await waitForMail(person, 'inbox');
  await expect.poll(() => client.listMessages('Drafts'), POLL_OPTIONS).toHaveLength(1);
});

test('a refused recipient among others is named on the sent mail', async () => {
  await maya.createRow(sendMail, { to: [DANA, REFUSED_ADDRESS] });

  expect(await waitForMail(maya, 'sent')).toMatchObject([
    { sendState: 'partial', sendDetail: REFUSED_ADDRESS },
  ]);
});

test.each([
  [REFUSED_ADDRESS, { sendState: 'failed', sendDetail: expect.stringContaining('No such user') }],
  [UNCONFIRMED_ADDRESS, { sendState: 'unknown' }],
])('a mail to %s stays a draft', async (address, expectedFields) => {
  await maya.createRow(sendMail, { to: [address] });

  await expect.poll(() => listMail(maya, 'drafts'), POLL_OPTIONS).toMatchObject([expectedFields]);
});

test('an unreachable SMTP server is a certain failure', async () => {
  smtpProxy.setOnline(false);

  await maya.createRow(sendMail, { to: [DANA] });

  await expect
    .poll(() => listMail(maya, 'drafts'), POLL_OPTIONS)
    .toMatchObject([{ sendState: 'failed', sendDetail: "Can't reach the mail server." }]);
});
