import { removeMember } from '@atrium/domain/chat/conversation-commands';
import { dismissTopic, listUnreadTopics, registerPushToken } from '@atrium/domain/notifications/requests';
import { disableUser } from '@atrium/domain/organisation/commands';
import { waitForJobs } from '@atrium/test/jobs';
import { addSession, createTopic } from '@atrium/test/notifications';
import { openTab } from '@atrium/test/presence';
import { startPushMocks } from '@atrium/test/push-mocks';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal } from '@atrium/test/verify-command';
import { sql } from 'kysely';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { sendNotifications } from './send-notifications.ts';

const { push, expo, webPush } = await startPushMocks();
const server = await startTestServer({ ports: { push }, environment: { LOG_LEVEL: 'silent' } });
const { database, logger } = server.platform;
let maya, jonas, administrator, topic;

async function registerDevice(device, person = jonas) {
  const session = await addSession(server, person);
  await session.api.sendRequest(registerPushToken, { token: device.token });
  return Object.assign(device, { session });
}

async function sendAndDeliver(fields, { sendNotification } = topic) {
  await sendNotification(fields);
  await waitForJobs(server);
}

/** Runs the retries and receipt checks that are scheduled for later. */
async function runScheduledJobs() {
  await database.query(sql`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where task_identifier like 'notification.%'), run_at => now())`);
  await waitForJobs(server);
}

function listStoredTokens() {
  return database.queryWorkspace(jonas.workspaceId, sql`select address from push_tokens`);
}

beforeEach(async () => {
  server.clock.reset();
  ({ maya, jonas, administrator } = await server.createWorkspace());
  topic = await createTopic(server, maya, jonas);
});

describe.each([
  ['Expo', expo],
  ['Web Push', webPush],
])('%s', (_name, service) => {
  let device;

  beforeEach(async () => {
    device = await registerDevice(service.addDevice());
  });

  test('delivers the alert with its link and the badge count', async () => {
    await sendAndDeliver();

    const alert = { link: topic.link, topic: topic.name, title: 'Rollout', text: 'The crew is booked' };
    expect(device.payloads).toEqual([{ type: 'alert', alert, badgeCount: 1 }]);
  });

  test.each(['語', '😀', '\u0001', '"'])('accepts the longest alert made of %j', async (character) => {
    await sendAndDeliver({ title: character.repeat(20_000), text: character.repeat(20_000) });

    expect(device.payloads).toHaveLength(1);
  });

  test('loses the token of an unregistered device', async () => {
    device.isRegistered = false;

    await sendAndDeliver();

    expect(await listStoredTokens()).toEqual([]);
  });

  test('is tried again after status 503', async () => {
    service.failureStatuses.push(503);
    await sendAndDeliver();
    expect(device.payloads).toEqual([]);

    await runScheduledJobs();

    expect(device.payloads).toHaveLength(1);
  });
});

describe("a reminder's push", () => {
  async function pushReminder(platform) {
    const phone = await registerDevice(expo.addDevice({ platform }));
    await sendAndDeliver({ reminderAt: '2100-03-16T08:00:00.000Z' });
    return phone.lastMessage;
  }

  test('reaches the iOS extension, with the identifier under which a phone schedules it', async () => {
    expect(await pushReminder('ios')).toMatchObject({
      title: 'Rollout',
      collapseId: `${topic.name}/4108867200000`,
      mutableContent: true,
    });
  });

  test('reaches Android with high priority and nothing that the system would show', async () => {
    expect(await pushReminder('android')).toEqual({
      to: expect.any(String),
      data: expect.objectContaining({ type: 'alert' }),
      priority: 'high',
      contentAvailable: true,
      badge: 1,
      ttl: 86_400,
    });
  });
});

test('a retry repeats only the pushes that failed', async () => {
  const [phone, browser] = [
    await registerDevice(expo.addDevice()),
    await registerDevice(webPush.addDevice()),
  ];
  webPush.failureStatuses.push(429);

  await sendAndDeliver();
  await runScheduledJobs();

  expect([phone.payloads.length, browser.payloads.length]).toEqual([1, 1]);
});

test('a retry is dropped once the recipient has lost access', async () => {
  const phone = await registerDevice(expo.addDevice());
  expo.failureStatuses.push(503);
  await sendAndDeliver();

  await maya.sendCommand(removeMember, { id: topic.link.id, userId: jonas.id });
  await runScheduledJobs();

  expect(phone.payloads).toEqual([]);
});

test("700 pushes stay within Expo's limits of request size and rate", async () => {
  const phone = await registerDevice(expo.addDevice());

  await sendNotifications(
    topic.context,
    Array.from({ length: 700 }, () => topic.notification),
  );
  await waitForJobs(server);

  expect(phone.payloads).toHaveLength(700);
});

test("a receipt's DeviceNotRegistered deletes the token", async () => {
  await registerDevice(expo.addDevice({ receiptError: 'DeviceNotRegistered' }));
  await sendAndDeliver();
  expect(await listStoredTokens()).toHaveLength(1);

  await runScheduledJobs();

  expect(await listStoredTokens()).toEqual([]);
});

test("a receipt's InvalidCredentials is logged for the operator", async () => {
  const logError = vi.spyOn(logger, 'error');
  onTestFinished(() => logError.mockRestore());
  await registerDevice(expo.addDevice({ receiptError: 'InvalidCredentials' }));

  await sendAndDeliver();
  await runScheduledJobs();

  expect(logError.mock.calls).toMatchObject([
    [{ countByReason: { 'Expo reported InvalidCredentials': 1 } }, expect.any(String)],
  ]);
});

test('a token of another Expo project does not block the others', async () => {
  const phone = await registerDevice(expo.addDevice());
  await registerDevice(expo.addDevice({ project: '@other/app' }));

  await sendAndDeliver();

  expect(phone.payloads).toHaveLength(1);
});

test('a session in the foreground gets no push', async () => {
  const [phone, tablet] = [await registerDevice(expo.addDevice()), await registerDevice(expo.addDevice())];
  await openTab(server, phone.session);

  await sendAndDeliver();

  expect([phone.payloads.length, tablet.payloads.length]).toEqual([0, 1]);
});

test('signing out deletes the token', async () => {
  const phone = await registerDevice(expo.addDevice());

  await phone.session.api.signOut();
  await waitForJobs(server);

  expect(await listStoredTokens()).toEqual([]);
});

test.each([
  ['its session expired', () => server.clock.advance({ days: 31 })],
  ['its user was disabled', () => administrator.sendCommand(disableUser, { id: jonas.id })],
  ['a colleague signed in on it', (phone) => registerDevice(phone, maya)],
])('a device gets no push after %s', async (_name, endAccess) => {
  const phone = await registerDevice(expo.addDevice());
  await endAccess(phone);

  await sendAndDeliver();

  expect(phone.payloads).toEqual([]);
});

test.each([
  (host) => `https://${host}/subscription`,
  (host) => `https://fcm.googleapis.com@${host}/subscription`,
  (host) => `https://${host}/fcm.googleapis.com/subscription`,
])('an endpoint outside the known push services is refused (%#)', async (buildAddress) => {
  const token = { ...webPush.addDevice().token, address: buildAddress(new URL(server.url).host) };

  await expectRefusal(jonas.sendRequest(registerPushToken, { token }), 'invalid_input');
});

describe('the badge', () => {
  let phone, otherTopic;

  beforeEach(async () => {
    phone = await registerDevice(expo.addDevice());
    otherTopic = await createTopic(server, maya, jonas);
    for (const notifiedTopic of [topic, topic, otherTopic]) await sendAndDeliver({}, notifiedTopic);
  });

  test('counts each topic once', () => {
    expect(phone.payloads.map((payload) => payload.badgeCount)).toEqual([1, 1, 2]);
  });

  test('falls on a phone when another device shows the topic', async () => {
    await openTab(server, jonas, { shownTopics: [topic.name] });

    await expect
      .poll(() => phone.payloads.at(-1))
      .toEqual({ type: 'dismissal', topics: [topic.name], badgeCount: 1 });
  });

  test('falls in a hidden browser tab by its socket, and not by a push', async () => {
    const browser = await registerDevice(webPush.addDevice());
    const tab = await openTab(server, browser.session, { isForeground: false });

    await jonas.sendRequest(dismissTopic, { topic: topic.name });
    await waitForJobs(server);

    await expect.poll(() => tab.dismissals).toEqual([{ topics: [topic.name], badgeCount: 1 }]);
    expect(browser.payloads).toEqual([]);
  });

  test('leaves out a topic that the person can no longer open', async () => {
    await maya.sendCommand(removeMember, { id: topic.link.id, userId: jonas.id });

    expect(await jonas.sendRequest(listUnreadTopics, {})).toEqual({ topics: [otherTopic.name] });
  });
});
