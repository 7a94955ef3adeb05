import { notificationSettingKind } from '@atrium/domain/notifications/rows';

import { createGroup, postMessage } from '../support/chat.ts';
import { waitForJobs } from '../support/jobs.ts';
import { createTopic } from '../support/notifications.ts';
import { waitForLease } from '../support/presence.ts';
import { expectAccessible, getButton, signIn } from './support/actions.ts';
import { getMessage, sendFromComposer } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { setTabVisibility } from './support/visibility.ts';

const getAlerts = (page) => page.getByRole('region', { name: 'Notifications' }).getByRole('link');

/** Stands in for the tray and the app badge, which headless Chromium lacks. It runs in a page or a worker. */
function installTray() {
  if (!isSecureContext) return;

  const tray = new Set();
  Object.assign(ServiceWorkerRegistration.prototype, {
    getNotifications: async () => [...tray],
    async showNotification(title, options) {
      const notification = { ...options, title, close: () => tray.delete(notification) };
      tray.add(notification);
    },
  });
  navigator.setAppBadge = async () => {};
  globalThis.tray = tray;
}

function readTray(pageOrWorker) {
  return pageOrWorker.evaluate(() => [...globalThis.tray].map(({ title, body }) => `${title}: ${body}`));
}

async function deliverPushMessage(page, payload) {
  const devTools = await page.context().newCDPSession(page);
  const update = new Promise((resolve) => devTools.once('ServiceWorker.workerRegistrationUpdated', resolve));
  await devTools.send('ServiceWorker.enable');
  const [{ registrationId, scopeURL }] = (await update).registrations;

  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin: new URL(scopeURL).origin,
    registrationId,
    data: JSON.stringify(payload),
  });
}

function clickWorkerNotification(worker) {
  return worker.evaluate(() => {
    const [notification] = globalThis.tray;
    // The browser refuses to focus a page for a synthetic click.
    const waitUntil = (promise) => promise.catch(() => {});
    dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil }));
  });
}

/** Headless Chromium has no prompt, so this sets the answer that the page reads. */
function setPermission(page, permission) {
  return page.addInitScript((initialPermission) => {
    let currentPermission = initialPermission;
    Object.defineProperty(Notification, 'permission', { get: () => currentPermission });
    Notification.requestPermission = async () => (currentPermission = 'granted');
  }, permission);
}

test('a mention notifies the person and is highlighted @check-03 @both', async ({
  page,
  server,
  openBrowser,
  workspace: { maya, jonas, priya },
}) => {
  const conversationId = await createGroup(maya, [jonas, priya]);
  const senderPage = await openBrowser(maya, `/chat/${conversationId}`);
  await signIn(page, jonas, '/tasks');
  await waitForLease(server, jonas);

  await sendFromComposer(senderPage, '@Jonas hi');
  await getAlerts(page).filter({ hasText: '@Jonas hi' }).click();

  await expect(getMessage(page, '@Jonas hi').getByText('@Jonas', { exact: true })).toHaveCSS(
    'color',
    'rgb(38, 80, 207)',
  );
});

test('the conversation on screen raises no alert, and another does', async ({
  page,
  server,
  workspace: { maya, jonas },
}) => {
  const [shownId, otherId] = [await createGroup(maya, [jonas]), await createGroup(maya, [jonas], 'Hiring')];
  await signIn(page, jonas, `/chat/${shownId}`);
  await waitForLease(server, jonas, { shownTopics: [`conversation/${shownId}`] });

  await postMessage(maya, shownId, 'On screen');
  await waitForJobs(server);
  await postMessage(maya, otherId, 'Elsewhere');

  await expect(getAlerts(page)).toHaveText([/Elsewhere/]);
});

test('a hidden tab shows a system notification until another device opens the topic @offline', async ({
  page,
  context,
  server,
  openBrowser,
  workspace: { maya, jonas },
}) => {
  const topic = await createTopic(server, maya, jonas);
  await setPermission(page, 'granted');
  await context.addInitScript(installTray);
  await signIn(page, jonas, '/tasks');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await setTabVisibility(page, 'hidden');
  await waitForLease(server, jonas, { isForeground: false });

  await topic.sendNotification();
  await expect.poll(() => readTray(page)).toEqual(['Rollout: The crew is booked']);
  await openBrowser(jonas, `/chat/${topic.link.id}`);

  await expect.poll(() => readTray(page)).toEqual([]);
});

test('a Web Push message shows a notification that opens its link @offline', async ({
  page,
  context,
  workspace: { maya, jonas },
}) => {
  const conversationId = await createGroup(maya, [jonas]);
  const link = { kind: 'message', id: await postMessage(maya, conversationId, 'Pushed') };
  await signIn(page, jonas, '/tasks');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect(page.getByRole('region', { name: 'Notifications' })).toBeAttached();
  const [worker] = context.serviceWorkers();
  await worker.evaluate(installTray);

  const alert = { link, topic: `conversation/${conversationId}`, title: 'Maya', text: 'Pushed' };
  await deliverPushMessage(page, { type: 'alert', alert, badgeCount: 1 });
  await expect.poll(() => readTray(worker)).toEqual(['Maya: Pushed']);
  await clickWorkerNotification(worker);

  await expect(getMessage(page, 'Pushed')).toBeVisible();
});

test("a module's toggle in Settings is saved", async ({ page, workspace: { maya } }) => {
  await signIn(page, maya, '/settings');

  await page.getByRole('switch', { name: 'Chat' }).click();

  await expect
    .poll(() => maya.listRows(notificationSettingKind))
    .toMatchObject([{ disabledModules: ['chat'] }]);
});

test('Settings warns of missed calls when notifications are denied @phone', async ({
  page,
  workspace: { maya },
}) => {
  await setPermission(page, 'denied');

  await signIn(page, maya, '/settings');

  await expect(page.getByText('Incoming calls may be missed.')).toBeVisible();
  await expectAccessible(page);
});

test('granting the permission in Settings removes the warning', async ({ page, workspace: { maya } }) => {
  await setPermission(page, 'default');
  await signIn(page, maya, '/settings');

  await getButton(page, 'Turn on notifications').click();

  await expect(page.getByText('Incoming calls may be missed.')).toBeHidden();
});
