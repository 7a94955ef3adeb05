import type { Alert } from '@atrium/domain/notifications/alert';

import type { NotificationPermission, Notifications } from '#ports/notifications.ts';

import {
  type AlertOpenedMessage,
  buildNotificationOptions,
  setAppBadge,
} from '../service-worker/notification-options.ts';

/** Without a service worker, a notification belongs to the page that created it. */
const pageNotifications = new Set<Notification>();
const openListeners = new Set<(alert: Alert) => void>();

async function findRegistration(): Promise<ServiceWorkerRegistration | undefined> {
  const isRegistered = 'serviceWorker' in navigator && (await navigator.serviceWorker.getRegistration());
  return isRegistered ? navigator.serviceWorker.ready : undefined;
}

function readPermission(): NotificationPermission {
  if (!isSecureContext || !('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

async function subscribeToPush(
  pushManager: PushManager,
  applicationServerKey: string,
): Promise<PushSubscription> {
  const options = { userVisibleOnly: true, applicationServerKey };

  try {
    return await pushManager.subscribe(options);
  } catch (error) {
    // The existing subscription is for another key, as it is after the server's SECRET_KEY changed.
    if (!(error instanceof DOMException && error.name === 'InvalidStateError')) throw error;

    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  }
}

function showPageNotification(alert: Alert): void {
  const notification = new Notification(alert.title, buildNotificationOptions(alert));
  pageNotifications.add(notification);

  notification.addEventListener('close', () => pageNotifications.delete(notification));
  notification.addEventListener('click', () => {
    notification.close();
    window.focus();
    for (const listener of openListeners) listener(alert);
  });
}

export const browserNotifications: Notifications = {
  requiresGesture: true,
  setBadgeCount: setAppBadge,
  getPermission: () => Promise.resolve(readPermission()),

  async requestPermission() {
    await Notification.requestPermission();
    return readPermission();
  },

  async getPushToken({ vapidPublicKey }) {
    const pushManager = (await findRegistration())?.pushManager;
    if (!pushManager || !vapidPublicKey) return undefined;

    const subscription = await subscribeToPush(pushManager, vapidPublicKey);
    const { p256dh = '', auth = '' } = subscription.toJSON().keys ?? {};
    return { service: 'web', address: subscription.endpoint, keys: { p256dh, auth } };
  },

  async deletePushToken() {
    const subscription = await (await findRegistration())?.pushManager?.getSubscription();
    await subscription?.unsubscribe();
  },

  async showAlert(alert) {
    const registration = await findRegistration();
    if (registration) await registration.showNotification(alert.title, buildNotificationOptions(alert));
    else showPageNotification(alert);
  },

  async dismissAlerts(shouldDismiss) {
    const workerNotifications = (await (await findRegistration())?.getNotifications()) ?? [];
    for (const notification of [...workerNotifications, ...pageNotifications]) {
      const alert = notification.data as Alert | null;
      if (alert && shouldDismiss({ topic: alert.topic, isScheduled: false })) notification.close();
    }
  },

  onAlertOpened(handleAlert) {
    const workerContainer = 'serviceWorker' in navigator ? navigator.serviceWorker : undefined;
    const handleMessage = ({ data }: MessageEvent<AlertOpenedMessage>): void => {
      if (data.type === 'alertOpened') handleAlert(data.alert);
    };

    openListeners.add(handleAlert);
    workerContainer?.addEventListener('message', handleMessage);
    return () => {
      openListeners.delete(handleAlert);
      workerContainer?.removeEventListener('message', handleMessage);
    };
  },
};
