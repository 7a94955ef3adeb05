import type { Alert } from '@atrium/domain/notifications/alert';
import type { PushPayload } from '@atrium/domain/notifications/push';

import { getLinkHref } from '../src/platform/links/link-href.ts';
import { type AlertOpenedMessage, buildNotificationOptions, setAppBadge } from './notification-options.ts';

declare const self: ServiceWorkerGlobalScope;

async function showPush(payload: PushPayload): Promise<void> {
  if (payload.type !== 'alert') return;

  await self.registration.showNotification(payload.alert.title, buildNotificationOptions(payload.alert));
  await setAppBadge(payload.badgeCount);
}

async function openAlert(alert: Alert): Promise<void> {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const appPage = pages.find((page) => !/^\/(admin|api)\b/.test(new URL(page.url).pathname));

  appPage?.postMessage({ type: 'alertOpened', alert } satisfies AlertOpenedMessage);
  await (appPage ? appPage.focus() : self.clients.openWindow(getLinkHref(alert.link)));
}

self.addEventListener('push', (event) => {
  if (event.data) event.waitUntil(showPush(event.data.json() as PushPayload));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openAlert(event.notification.data as Alert));
});
