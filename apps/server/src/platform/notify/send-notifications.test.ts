import { setModuleNotifications } from '@atrium/domain/notifications/commands';
import { setPresence } from '@atrium/domain/presence/commands';
import { addSession, createTopic } from '@atrium/test/notifications';
import { listLeases, openTab } from '@atrium/test/presence';
import { startTestServer } from '@atrium/test/server';
import { verifyCommand } from '@atrium/test/verify-command';
import { waitUntil } from '@atrium/test/wait';
import { beforeEach, expect, test, vi } from 'vitest';

import { sendNotifications } from './send-notifications.ts';

const server = await startTestServer();
const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
let maya, jonas, priya, topic, tab;

beforeEach(async () => {
  server.clock.reset();
  ({ maya, jonas, priya } = await server.createWorkspace());
  topic = await createTopic(server, maya, jonas);
  tab = await openTab(server, jonas);
});

test('notificationSetting.setModuleEnabled changes one module and keeps the others', async () => {
  await jonas.sendCommand(setModuleNotifications, { module: 'chat', isEnabled: false });
  await jonas.sendCommand(setModuleNotifications, { module: 'tasks', isEnabled: false });

  const rows = await verifyCommand(server, { sender: jonas, outsider: maya }, setModuleNotifications, {
    module: 'chat',
    isEnabled: true,
  });

  expect(rows.notificationSetting).toEqual([{ id: jonas.id, disabledModules: ['tasks'] }]);
});

test('a recipient in the foreground is alerted in the app', async () => {
  await topic.sendNotification();

  expect(await tab.takeAlerts()).toEqual([
    { link: topic.link, topic: topic.name, title: 'Rollout', text: 'The crew is booked', display: 'app' },
  ]);
});

test('a hidden tab without a push token is told to show a system notification', async () => {
  await tab.reportActivity({ isForeground: false });

  await topic.sendNotification();

  expect(await tab.takeAlerts()).toMatchObject([{ display: 'system' }]);
});

test('a browser with a visible and a hidden tab is alerted only in the app', async () => {
  await openTab(server, jonas, { device: tab.device, isForeground: false });

  await topic.sendNotification();

  expect(await tab.takeAlerts()).toMatchObject([{ display: 'app' }]);
});

test('the longest alert reaches a device on another process', async () => {
  const remoteTab = await openTab(secondServer, await addSession(server, jonas));

  await topic.sendNotification({ title: '\u0001'.repeat(40_000), text: '\u0001'.repeat(40_000) });

  await expect.poll(() => remoteTab.alerts.map((alert) => alert.text.length)).toEqual([200]);
});

test('a recipient who is listed twice is alerted once', async () => {
  await topic.sendNotification({ recipients: [{ userId: jonas.id }, { userId: jonas.id }] });

  expect(await tab.takeAlerts()).toHaveLength(1);
});

test.each([
  ['all', false, 1],
  ['mentions', false, 0],
  ['mentions', true, 1],
  ['none', true, 0],
])('level %s with isMentioned %s gives %i alerts', async (level, isMentioned, expectedCount) => {
  await topic.sendNotification({ recipients: [{ userId: jonas.id, level, isMentioned }] });

  expect(await tab.takeAlerts()).toHaveLength(expectedCount);
});

test.each([
  ['doNotDisturb', 0],
  ['busy', 1],
])('presence %s gives %i alerts for a mention', async (presence, expectedCount) => {
  await jonas.sendCommand(setPresence, { presence });

  await topic.sendNotification({ recipients: [{ userId: jonas.id, isMentioned: true }] });

  expect(await tab.takeAlerts()).toHaveLength(expectedCount);
});

test.each([
  ['chat', 0],
  ['tasks', 1],
])('switching off %s gives %i alerts from chat', async (module, expectedCount) => {
  await jonas.sendCommand(setModuleNotifications, { module, isEnabled: false });

  await topic.sendNotification();

  expect(await tab.takeAlerts()).toHaveLength(expectedCount);
});

test('no device is alerted while one shows the topic', async () => {
  await openTab(secondServer, await addSession(server, jonas), { shownTopics: [topic.name] });

  await topic.sendNotification();

  expect(await tab.takeAlerts()).toEqual([]);
});

test('a device that disconnected no longer suppresses its topic', async () => {
  const { device } = await openTab(server, await addSession(server, jonas), { shownTopics: [topic.name] });
  device.setOnline(false);
  await waitUntil(async () => (await listLeases(server, jonas)).length === 1);

  await topic.sendNotification();

  expect(await tab.takeAlerts()).toHaveLength(1);
});

test('a tab that stopped reporting no longer suppresses its topic', async () => {
  await openTab(server, await addSession(server, jonas), { shownTopics: [topic.name] });
  server.clock.advance({ minutes: 2 });
  await tab.reportActivity();

  await topic.sendNotification();

  expect(await tab.takeAlerts()).toHaveLength(1);
});

test('a batch of 250 notifications costs as many queries as one', async () => {
  const { platform } = server;
  await Promise.all([openTab(server, maya), openTab(server, priya)]);

  async function countQueries(notifications) {
    const spies = [];
    const readSnapshot = (workspaceId, read) =>
      platform.database.readSnapshot(workspaceId, (connection) => {
        spies.push(vi.spyOn(connection, 'query'));
        return read(connection);
      });
    await sendNotifications(
      { ...topic.context, platform: { ...platform, database: { readSnapshot } } },
      notifications,
    );
    return spies.flatMap((spy) => spy.mock.calls).length;
  }

  const recipients = [maya, jonas, priya].map(({ id }) => ({ userId: id }));
  const batch = Array.from({ length: 250 }, () => ({ ...topic.notification, recipients }));
  expect([await countQueries([topic.notification]), await countQueries(batch)]).toEqual([7, 7]);
});
