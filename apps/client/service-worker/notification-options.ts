import type { Alert } from '@atrium/domain/notifications/alert';

/** From the service worker to a page, after a click on a notification. */
export interface AlertOpenedMessage {
  readonly type: 'alertOpened';
  readonly alert: Alert;
}

export function buildNotificationOptions(alert: Alert): NotificationOptions {
  // Every hidden tab shows the alert, and browsers merge notifications that have the same tag.
  return { body: alert.text, icon: '/icon-192.png', tag: JSON.stringify(alert), data: alert };
}

/** Only an installed web app has an icon to show it on, and not every browser has the API. */
export async function setAppBadge(badgeCount: number): Promise<void> {
  if ('setAppBadge' in navigator) await navigator.setAppBadge(badgeCount);
}
