import { removeMember, setNotificationLevel } from '@atrium/domain/chat/conversation-commands';
import { createId } from '@atrium/domain/engine/ids';
import { alertSignal } from '@atrium/domain/notifications/signals';
import { activitySignal, presenceSignal } from '@atrium/domain/presence/signals';
import { createGroup, postMessage } from '@atrium/test/chat';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { waitUntil } from '@atrium/test/wait';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let maya, jonas, conversationId, alerts;

/** Alerts arrive in order, so one from another conversation shows that none is still on its way. */
async function collectAlerts() {
  await waitForJobs(server);
  await postMessage(maya, await createGroup(maya, [jonas]), 'Sentinel');
  await waitUntil(() => alerts.at(-1)?.text === 'Sentinel');
  return alerts.slice(0, -1);
}

beforeEach(async () => {
  ({ maya, jonas } = await server.createWorkspace());
  conversationId = await createGroup(maya, [jonas]);

  const device = await server.connectDevice(jonas);
  alerts = [];
  device.client.onSignal(alertSignal, ({ alert }) => alerts.push(alert));
  device.client.sendSignal(activitySignal, {
    tabId: createId(),
    isForeground: true,
    shownTopics: [],
    shownUserIds: [maya.id],
  });
  await waitUntil(() => device.hasReceived(presenceSignal.name));
});

test.each([
  ['all', ['Hello', '@Jonas hi', '@all hi']],
  ['mentions', ['@Jonas hi', '@all hi']],
  ['none', []],
])('the level %s notifies of %j', async (notificationLevel, expectedTexts) => {
  await jonas.sendCommand(setNotificationLevel, { id: conversationId, notificationLevel });

  for (const body of ['Hello', '@Jonas hi', '@all hi']) await postMessage(maya, conversationId, body);

  expect(new Set((await collectAlerts()).map((alert) => alert.text))).toEqual(new Set(expectedTexts));
});

test('a reply notifies the author of its parent, whose own message did not', async () => {
  const parentId = await postMessage(jonas, conversationId, 'Question');

  const id = await postMessage(maya, conversationId, 'Answer', { parentId });

  expect(await collectAlerts()).toMatchObject([
    { link: { id }, title: 'Maya Okafor in a thread of Rollout' },
  ]);
});

test('a reply does not notify a member who takes no part in the thread', async () => {
  const parentId = await postMessage(maya, conversationId, 'Question');

  await postMessage(maya, conversationId, 'Answer', { parentId });

  expect(await collectAlerts()).toMatchObject([{ text: 'Question' }]);
});

test('a removed member is not notified', async () => {
  await maya.sendCommand(removeMember, { id: conversationId, userId: jonas.id });

  await postMessage(maya, conversationId, '@Jonas @all hi');

  expect(await collectAlerts()).toEqual([]);
});
