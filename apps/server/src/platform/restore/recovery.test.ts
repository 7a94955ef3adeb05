import { inviteUsers } from '@atrium/domain/auth/admin-requests';
import { sendMail } from '@atrium/domain/mail/draft-commands';
import { mailMessageKind } from '@atrium/domain/mail/rows';
import { createEvent, GUEST } from '@atrium/test/calendar';
import { createGroup, dispatchMessage, getMessageBodies, postMessage } from '@atrium/test/chat';
import { waitForJobs } from '@atrium/test/jobs';
import { connectTestMailbox, saveMailServers } from '@atrium/test/mail';
import { createTestDatabase } from '@atrium/test/open-server';
import { startTestServer } from '@atrium/test/server';
import { PASSWORD } from '@atrium/test/settings';
import { connectMailer, createAccount, getAccountName, redeemLink } from '@atrium/test/sign-in';
import { expectRefusal } from '@atrium/test/verify-command';
import { waitUntil } from '@atrium/test/wait';
import { expect, test, vi } from 'vitest';

import { createMemoryMailbox } from '../../../../../dev/mailbox.ts';
import { runStatement } from '../../../../../dev/postgres.ts';
import { markRestored } from './recovery.ts';

const ports = { mailbox: createMemoryMailbox(), mailer: { sendMail: vi.fn() } };
const sendUserMail = vi.spyOn(ports.mailbox, 'sendMessage');
let server = await startTestServer({ ports, environment: { LOG_LEVEL: 'silent' } });

async function restartServer(databaseUrl = server.databaseUrl) {
  await server.close();
  const environment = { PORT: new URL(server.url).port, LOG_LEVEL: 'silent' };
  server = await startTestServer({ databaseUrl, ports, environment });
}

const signIn = (person) => person.api.signIn({ ...getAccountName(person), password: PASSWORD });

// Before the backup, mail of every kind is queued and not yet sent.
const workspace = await server.createWorkspace();
const { administrator, maya, jonas, priya } = workspace;
ports.mailer.sendMail.mockRejectedValue(new Error('The mail server is down'));
await connectMailer(workspace);
await saveMailServers(workspace);
await connectTestMailbox(priya);
const queuedMailId = await priya.createRow(sendMail, { to: [GUEST.email], undoSeconds: 60 });
await createEvent(maya, { guestEmails: [GUEST.email] });
await administrator.sendRequest(inviteUsers, { userIds: [jonas.id], delivery: 'mail' });
const { id: newUserId } = await createAccount(workspace, 'Tomas Berg');
const { links } = await administrator.sendRequest(inviteUsers, { userIds: [newUserId], delivery: 'reply' });
const conversationId = await createGroup(maya, [jonas]);
await postMessage(maya, conversationId, 'Before the backup');

await server.close();
const backupUrl = await createTestDatabase({ sourceUrl: server.databaseUrl });

// After the backup, a device syncs a newer message and queues another.
await restartServer();
const device = await server.connectDevice(maya);
await dispatchMessage(device, conversationId, 'After the backup');
await device.synchronize();
device.setOnline(false);
await dispatchMessage(device, conversationId, 'In the outbox');
await server.close();

// Like pg_restore, this writes the marker's value in another transaction.
await runStatement(backupUrl, 'update restore_marker set transaction_id = transaction_id');
await runStatement(
  backupUrl,
  `select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where run_at < now() + interval '1 day'), run_at => now())`,
);
ports.mailer.sendMail.mockReset();
sendUserMail.mockClear();
await restartServer(backupUrl);
await waitForJobs(server);

test('every session has expired', async () => {
  await expectRefusal(jonas.listRows(mailMessageKind), 'session_expired');
});

test('a sign-in link from before the backup is void', async () => {
  await expectRefusal(redeemLink(server, links[0].url), 'invalid_credentials');
});

test('no queued mail is sent', () => {
  expect(ports.mailer.sendMail).not.toHaveBeenCalled();
  expect(sendUserMail).not.toHaveBeenCalled();
});

test('the owner of a queued message learns that its outcome is unknown', async () => {
  await signIn(priya);

  expect(await priya.getRow(mailMessageKind, queuedMailId)).toMatchObject({ sendState: 'unknown' });
});

test('a device that was ahead of the backup resyncs and delivers its outbox', async () => {
  device.setOnline(true);
  expect(await waitUntil(() => device.client.status.endProblem)).toMatchObject({ code: 'session_expired' });

  await device.close();
  await signIn(maya);
  const reopenedDevice = await server.connectDevice(maya, { storage: device.storage });

  expect(getMessageBodies(reopenedDevice)).toEqual(['Before the backup', 'In the outbox']);
});

test('the next start ends no session, also after the tables are rewritten', async () => {
  await signIn(administrator);
  await runStatement(backupUrl, 'vacuum (full, freeze) restore_marker');

  await restartServer();

  expect(await administrator.listRows(mailMessageKind)).toEqual([]);
});

test('a database that the operator marks counts as restored', async () => {
  await signIn(administrator);
  await markRestored(server.platform.database);

  await restartServer();

  await expectRefusal(administrator.listRows(mailMessageKind), 'session_expired');
});
