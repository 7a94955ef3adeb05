import { defineTranslations } from '@atrium/domain/engine/i18n';
import { deriveId } from '@atrium/domain/engine/ids';
import type { Alert } from '@atrium/domain/notifications/alert';
import {
  ANDROID_CHANNEL_ID,
  type PushContent,
  pushContentSchema,
  type PushPayload,
} from '@atrium/domain/notifications/push';
import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, Notifications, ScheduledAlert } from '#ports/notifications.ts';

const DISMISSAL_TASK = 'dismiss-alerts';

const t = defineTranslations('notificationChannels', { alerts: 'Messages and reminders' });

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function findAlert({ request }: ExpoNotifications.Notification): Alert | undefined {
  const { data: content } = pushContentSchema.safeParse(request.content.data);
  return content?.type === 'alert' ? content.alert : undefined;
}

/** A notification that Android showed without running the app has no data. Its identifier is a URL with the tag. */
function findTopic(notification: ExpoNotifications.Notification): string | null {
  const [, query = ''] = notification.request.identifier.split('?');
  return findAlert(notification)?.topic ?? new URLSearchParams(query).get('tag');
}

async function dismissAlerts(shouldDismiss: (topic: string) => boolean, badgeCount: number): Promise<void> {
  for (const notification of await ExpoNotifications.getPresentedNotificationsAsync()) {
    const topic = findTopic(notification);
    if (topic && shouldDismiss(topic)) {
      await ExpoNotifications.dismissNotificationAsync(notification.request.identifier);
    }
  }
  // Android counts the tray itself, and setting zero there would cancel every notification of the app.
  if (Platform.OS === 'ios') await ExpoNotifications.setBadgeCountAsync(badgeCount);
}

/** Android 13 shows the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;

  await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: t('alerts'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

function buildContent(alert: Alert): ExpoNotifications.NotificationContentInput {
  return {
    title: alert.title,
    body: alert.text,
    sound: true,
    data: { type: 'alert', alert } satisfies PushContent,
  };
}

/** An identifier is the alert's time and a digest of its content, so an unchanged alert stays scheduled. */
async function setScheduledAlerts(alerts: readonly ScheduledAlert[]): Promise<void> {
  const newAlerts = new Map(
    alerts.map((entry) => [`${entry.at}/${deriveId(JSON.stringify(entry.alert))}`, entry]),
  );
  const now = new Date().toISOString();

  for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    // Android can deliver an alarm late, so one that is already due is not cancelled.
    const isKept = newAlerts.delete(identifier) || identifier < now;
    if (!isKept) await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const [identifier, { at, alert }] of newAlerts) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier,
      content: buildContent(alert),
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}

// At module scope, because the system runs the task without rendering the app.
defineTask<ExpoNotifications.NotificationTaskPayload>(DISMISSAL_TASK, async ({ data: message }) => {
  if ('actionIdentifier' in message || !message.data.dataString) return;

  const payload = JSON.parse(message.data.dataString) as PushPayload;
  if (payload.type === 'dismissal') {
    await dismissAlerts((topic) => payload.topics.includes(topic), payload.badgeCount);
  }
});

// A push that arrives in the foreground was sent before the app connected, so the app has not shown it.
ExpoNotifications.setNotificationHandler({
  handleNotification(notification) {
    const isAlert = findAlert(notification) !== undefined;
    return Promise.resolve({
      shouldShowBanner: isAlert,
      shouldShowList: isAlert,
      shouldPlaySound: isAlert,
      shouldSetBadge: true,
    });
  },
});

export const phoneNotifications: Notifications = {
  requiresGesture: false,
  dismissAlerts,
  setScheduledAlerts,
  openSystemSettings: () => Linking.openSettings(),
  deletePushToken: () => ExpoNotifications.unregisterForNotificationsAsync(),
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return toPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  async getPushToken({ isExpoEnabled }) {
    await createAndroidChannel();
    if (!isExpoEnabled) return undefined;

    await ExpoNotifications.registerTaskAsync(DISMISSAL_TASK);
    return { service: 'expo', address: (await ExpoNotifications.getExpoPushTokenAsync()).data };
  },

  async showAlert(alert) {
    await ExpoNotifications.scheduleNotificationAsync({
      content: buildContent(alert),
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
    });
  },

  onAlertOpened(handleAlert) {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      const alert = response && findAlert(response.notification);
      if (!alert) return;

      ExpoNotifications.clearLastNotificationResponse();
      handleAlert(alert);
    }

    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
