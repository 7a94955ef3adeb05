import { randomBytes } from 'node:crypto';

import { listSessions, revokeSession } from '@atrium/domain/auth/account-requests';
import { typingSignal } from '@atrium/domain/chat/signals';
import { setAvatar } from '@atrium/domain/organisation/profile-commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import { PART_BYTES } from '@atrium/server/platform/blobs/keys';
import { ApiClient } from '@atrium/sync/api/api-client';
import { expect, test } from 'vitest';

import { downloadAttachment, uploadAttachment } from '../support/attachments.ts';
import { createGroup } from '../support/chat.ts';
import { openTab } from '../support/presence.ts';
import { postSession } from '../support/sign-in.ts';
import { expectRefusal } from '../support/verify-command.ts';
import { startCluster } from './support/cluster.ts';
import { expectReminderDelivery } from './support/reminders.ts';
import { startWriters } from './support/writers.ts';

const MAX_FAILED_SIGN_IN_COUNT = 10;

const cluster = await startCluster();
const { databaseProxy, processes } = cluster;
const [firstProcess, secondProcess] = processes;

/** A signal is lost while a listener is down, so the sender repeats it, as a person who types does. */
async function expectTypingAcrossProcesses({ maya, jonas }, conversationId) {
  const sender = await firstProcess.connectDevice(maya, { isWatchingAll: false });
  const recipient = await secondProcess.connectDevice(jonas, { isWatchingAll: false });

  await expect
    .poll(() => {
      sender.client.sendSignal(typingSignal, { conversationId, parentId: null, isTyping: true });
      return recipient.hasReceived(typingSignal.name);
    })
    .toBe(true);
}

test('typing reaches a member on the other process', async () => {
  const workspace = await cluster.createWorkspace();

  await expectTypingAcrossProcesses(workspace, await createGroup(workspace.maya, [workspace.jonas]));
});

test('presence reaches a colleague on the other process', async () => {
  const { maya, jonas } = await cluster.createWorkspace();
  const tab = await openTab(firstProcess, jonas, { shownUserIds: [maya.id] });

  await openTab(secondProcess, maya);

  await expect.poll(() => tab.presence[maya.id]).toBe('available');
});

test('a reminder reaches a device on either process', async () => {
  const { maya, jonas } = await cluster.createWorkspace();

  await expectReminderDelivery(firstProcess, maya);
  await expectReminderDelivery(secondProcess, jonas);
});

test('a session that one process revokes ends on the other', async () => {
  const { maya } = await cluster.createWorkspace();
  const [firstApi, secondApi] = processes.map(({ url }) => new ApiClient(url, maya.tokenStore));
  const device = await secondProcess.connectDevice(maya, { isWatchingAll: false });
  const { sessions } = await secondApi.sendRequest(listSessions, {});

  await firstApi.sendRequest(revokeSession, { id: sessions[0].id });

  await expectRefusal(secondApi.fetchPage(taskKind), 'session_revoked');
  await expect.poll(() => device.client.status.endProblem?.code).toBe('session_revoked');
});

test('failed sign-ins on both processes count against one limit', async () => {
  const { maya } = await cluster.createWorkspace();

  for (let count = 0; count < MAX_FAILED_SIGN_IN_COUNT; count += 1) {
    await expectRefusal(postSession(cluster, maya, { password: 'a wrong password' }), 'invalid_credentials');
  }

  await expectRefusal(postSession(cluster, maya), 'rate_limited');
});

test('the parts of an upload alternate between the processes', async () => {
  const { maya, jonas } = await cluster.createWorkspace();
  const bytes = randomBytes(2 * PART_BYTES + 1);

  const avatar = await uploadAttachment(maya, { bytes, name: 'scan.png', mime: 'image/png' });
  await maya.sendCommand(setAvatar, { avatar });

  expect(bytes.equals(await downloadAttachment(jonas, avatar))).toBe(true);
});

test('the feed and signals resume after the listening connections are cut', async () => {
  const writers = await startWriters(cluster);
  await expect.poll(() => databaseProxy.listenerSockets.size).toBe(processes.length);

  for (const socket of databaseProxy.listenerSockets) socket.destroy();

  await expectTypingAcrossProcesses(writers.workspace, writers.conversationId);
  await writers.expectConvergence();
});

test('commands, signals and jobs resume after all database connections are cut 10 times', async () => {
  const writers = await startWriters(cluster);

  for (let count = 0; count < 10; count += 1) {
    await writers.startBurst();
    databaseProxy.destroyConnections();
  }

  await writers.expectConvergence();
  await expectTypingAcrossProcesses(writers.workspace, writers.conversationId);
  await expectReminderDelivery(cluster, writers.workspace.administrator);
});
