import { defineTranslations } from '@atrium/domain/engine/i18n';
import { type Alert, formatReminderId, formatTopic, parseTopic } from '@atrium/domain/notifications/alert';
import {
  ANDROID_CHANNEL_IDS,
  getAndroidChannelId,
  type PushPayload,
} from '@atrium/domain/notifications/push';
import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { DismissalFilter, NotificationPermission, Notifications } from '#ports/notifications.ts';

import { buildContent, findAlert } from './phone-notification-content.ts';
import { isScheduled, setScheduledAlerts } from './phone-reminders.ts';

const PUSH_TASK = 'handle-push';

const t = defineTranslations('notificationChannels', {
  messages: 'Messages',
  missedCalls: 'Missed calls and voicemail',
  mail: 'Mail',
  reminders: 'Reminders',
  alerts: 'Other updates',
});

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** A notification that Android showed without running the app has no data. Its identifier is a URL with the tag. */
function findTaggedTopic(identifier: string): string | undefined {
  const [, query = ''] = identifier.split('?');
  const tag = new URLSearchParams(query).get('tag');
  return tag?.includes('/') ? formatTopic(parseTopic(tag)) : undefined;
}

async function showAlert(alert: Alert): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: alert.reminderAt && formatReminderId(alert.topic, alert.reminderAt),
    content: buildContent(alert),
    trigger: Platform.OS === 'android' ? { channelId: getAndroidChannelId(alert) } : null,
  });
}

async function dismissAlerts(shouldDismiss: DismissalFilter): Promise<void> {
  for (const { request } of await ExpoNotifications.getPresentedNotificationsAsync()) {
    const alert = findAlert(request);
    const topic = alert?.topic ?? findTaggedTopic(request.identifier);
    if (topic && shouldDismiss({ topic, isScheduled: alert !== undefined && isScheduled(alert) })) {
      await ExpoNotifications.dismissNotificationAsync(request.identifier);
    }
  }
}

/** Android counts the tray itself, and setting zero there would cancel every notification of the app. */
async function setBadgeCount(count: number): Promise<void> {
  if (Platform.OS === 'ios') await ExpoNotifications.setBadgeCountAsync(count);
}

/** Android 13 shows the permission prompt only once a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;

  for (const channelId of ANDROID_CHANNEL_IDS) {
    await ExpoNotifications.setNotificationChannelAsync(channelId, {
      name: t(channelId),
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
}

/** A push that arrives in the foreground was sent before the app connected, so only a reminder can be a repeat. */
function shouldShowInForeground(request: ExpoNotifications.NotificationRequest): boolean {
  const { trigger } = request;
  const isPush = trigger !== null && 'type' in trigger && trigger.type === 'push';
  const alert = findAlert(request);
  return alert !== undefined && !(isPush && isScheduled(alert));
}

// At module scope, because the system runs the task without rendering the app.
defineTask<ExpoNotifications.NotificationTaskPayload>(PUSH_TASK, async ({ data: message }) => {
  // In the foreground it also runs for a push with text, which the notification handler shows.
  if ('actionIdentifier' in message || message.notification || !message.data.dataString) return;

  const payload = JSON.parse(message.data.dataString) as PushPayload;
  if (payload.type === 'dismissal') {
    await dismissAlerts(({ topic }) => payload.topics.includes(topic));
    await setBadgeCount(payload.badgeCount);
  } else if (!isScheduled(payload.alert)) {
    await showAlert(payload.alert);
  }
});

ExpoNotifications.setNotificationHandler({
  handleNotification({ request }) {
    const shouldShow = shouldShowInForeground(request);
    return Promise.resolve({
      shouldShowBanner: shouldShow,
      shouldShowList: shouldShow,
      shouldPlaySound: shouldShow,
      shouldSetBadge: true,
    });
  },
});

export const phoneNotifications: Notifications = {
  requiresGesture: false,
  showAlert,
  dismissAlerts,
  setBadgeCount,
  setScheduledAlerts,
  isScheduled,
  openSystemSettings: () => Linking.openSettings(),
  deletePushToken: () => ExpoNotifications.unregisterForNotificationsAsync(),
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannels();
    return toPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  async getPushToken({ isExpoEnabled }) {
    await createAndroidChannels();
    if (!isExpoEnabled) return undefined;

    await ExpoNotifications.registerTaskAsync(PUSH_TASK);
    const { data: address } = await ExpoNotifications.getExpoPushTokenAsync();
    return { service: 'expo', address, platform: Platform.OS === 'android' ? 'android' : 'ios' };
  },

  onPushTokenChange(listener) {
    let lastToken: unknown;
    // Each request for the token emits it too, so only a different one is a change.
    const subscription = ExpoNotifications.addPushTokenListener(({ data: token }) => {
      if (lastToken !== undefined && token !== lastToken) listener();
      lastToken = token;
    });
    return () => subscription.remove();
  },

  onAlertOpened(handleAlert) {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      const alert = response && findAlert(response.notification.request);
      if (!alert) return;

      ExpoNotifications.clearLastNotificationResponse();
      handleAlert(alert);
    }

    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
