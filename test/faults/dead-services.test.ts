import { inviteUsers, listSignInStates } from '@atrium/domain/auth/admin-requests';
import { pbxConnection } from '@atrium/domain/calls/connection';
import { openLine } from '@atrium/domain/calls/requests';
import { saveConnection } from '@atrium/domain/connections/requests';
import { mailConnection } from '@atrium/domain/mail/connection';
import { sendMail } from '@atrium/domain/mail/draft-commands';
import { MAIL, mailAccountKind } from '@atrium/domain/mail/rows';
import { mediaServerConnection } from '@atrium/domain/meetings/connection';
import { writeAccount } from '@atrium/server/modules/mail/accounts';
import { writeLogin } from '@atrium/server/modules/mail/logins';
import { verifyAccessToken } from '@atrium/server/platform/auth/tokens';
import { storePushToken } from '@atrium/server/platform/notify/push-tokens';
import { beforeAll, describe, expect, test } from 'vitest';

import { askQuestion, configureLanguageModel } from '../support/assistant.ts';
import { assignNumbers } from '../support/calls.ts';
import { saveMailServers } from '../support/mail.ts';
import { createMeeting, openRoomSocket } from '../support/meetings.ts';
import { createTopic } from '../support/notifications.ts';
import { connectMailer, createAccount } from '../support/sign-in.ts';
import { expectRefusal } from '../support/verify-command.ts';
import { createWebPushMock } from '../support/web-push-mock.ts';
import { startCluster } from './support/cluster.ts';
import { startDeadService } from './support/dead-service.ts';
import { expectReminderDelivery } from './support/reminders.ts';
import { startWriters } from './support/writers.ts';

const HOST = '127.0.0.1';
/** Per service. It exceeds the number of a process's job workers and of its connections. */
const BACKLOG_SIZE = 25;

async function enqueueInvitations(workspace, port) {
  await connectMailer(workspace, { port });

  for (let index = 0; index < BACKLOG_SIZE; index += 1) {
    const { id } = await createAccount(workspace, `Invitee${index}`);
    await workspace.administrator.sendRequest(inviteUsers, { userIds: [id], delivery: 'mail' });
  }
}

/** The login is stored directly, since the request would try it first. */
async function enqueueMails({ platform }, workspace, port) {
  const { maya } = workspace;
  const servers = mailConnection.settings.parse({
    imapHost: HOST,
    imapPort: port,
    smtpHost: HOST,
    smtpPort: port,
  });
  await saveMailServers(workspace, servers);
  await workspace.runTransaction(MAIL, async (transaction) => {
    const context = { platform, workspaceId: workspace.id, ownerId: maya.id };
    await writeAccount(transaction, maya.id, maya.email);
    await writeLogin(context, transaction, { servers, username: maya.email, password: 'secret' });
  });

  for (let count = 0; count < BACKLOG_SIZE; count += 1) await maya.createRow(sendMail, { to: [maya.email] });
}

/** The token is stored directly, since the request accepts only the hosts of real push services. */
async function enqueuePushes(cluster, { id, maya, jonas }, port) {
  const { database, tokens } = cluster.platform;
  const identity = await verifyAccessToken(tokens, await jonas.api.getAccessToken());
  const token = { ...createWebPushMock().addDevice().token, address: `https://${HOST}:${port}/push` };
  await database.writeTables(id, (connection) => storePushToken(connection, identity, token));

  const topic = await createTopic(cluster, maya, jonas);
  for (let count = 0; count < BACKLOG_SIZE; count += 1) await topic.sendNotification();
}

describe.each(['refuses', 'hangs'])('while every external service %s', (mode) => {
  let cluster, workspace, port;

  const saveSettings = ({ name }, settings) =>
    workspace.administrator.sendRequest(saveConnection, { name, settings });

  beforeAll(async () => {
    ({ port } = await startDeadService(mode));
    cluster = await startCluster({ processCount: 1 });
    workspace = await cluster.createWorkspace();

    const address = `${HOST}:${port}`;
    await saveSettings(pbxConnection, {
      webSocketUrl: `ws://${address}`,
      ariUrl: `http://${address}`,
      amiPort: port,
      password: 'secret',
    });
    await saveSettings(mediaServerConnection, { url: `ws://${address}`, apiSecret: 'secret' });
    await configureLanguageModel(cluster.platform, workspace.id, {
      baseUrl: `http://${address}`,
      timeoutSeconds: 1,
    });
    await assignNumbers(workspace);
    await enqueueInvitations(workspace, port);
    await enqueueMails(cluster, workspace, port);
    await enqueuePushes(cluster, workspace, port);
  });

  test('commands and reminders are unaffected', async () => {
    const writers = await startWriters(cluster, workspace);

    await expectReminderDelivery(cluster, workspace.administrator);

    await writers.expectConvergence();
  });

  test('the phone line is unavailable', async () => {
    await expectRefusal(workspace.maya.sendRequest(openLine, {}), 'unavailable');
  });

  test('a meeting is unavailable', async () => {
    const client = await openRoomSocket(cluster, await createMeeting(cluster, workspace), workspace.maya);

    expect(await client.waitForEvent('closed')).toMatchObject({ reason: 'unavailable' });
  });

  test("the assistant's answer fails", async () => {
    const turn = await askQuestion(workspace.maya, 'Thank the crew', { mode: 'draft' });

    expect(turn.status).toBe('failed');
  });

  test('a mailbox is unreachable', async () => {
    await expect
      .poll(() => workspace.maya.listRows(mailAccountKind))
      .toMatchObject([{ status: 'unreachable' }]);
  });

  test('an invitation shows its delivery error', async () => {
    const listMailErrors = async () =>
      (await workspace.administrator.sendRequest(listSignInStates, {})).states.map(
        (state) => state.mailError,
      );

    await expect.poll(listMailErrors).toContainEqual(expect.stringContaining("Can't connect"));
  });

  test('a push is scheduled again', async () => {
    const selectRetries = () =>
      cluster.platform.database.pool.query(
        `select from graphile_worker.jobs where task_identifier = 'notification.sendPushes' and run_at > created_at`,
      );

    await expect.poll(async () => (await selectRetries()).rowCount).toBeGreaterThan(0);
  });
});
