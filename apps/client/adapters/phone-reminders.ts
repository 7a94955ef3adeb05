import { type Alert, formatReminderId } from '@atrium/domain/notifications/alert';
import { getAndroidChannelId } from '@atrium/domain/notifications/push';
import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';
import * as ExpoNotifications from 'expo-notifications';
import { Storage } from 'expo-sqlite/kv-store';

import type { ScheduledAlert } from '#ports/notifications.ts';

import { buildContent } from './phone-notification-content.ts';

const LOG_KEY = 'atrium.scheduledReminders';
const MAX_LOG_LENGTH = 250;

/** Shared with targets/notifications on iOS. It stores nothing on Android. */
const extensionStorage = new ExtensionStorage(`group.${Constants.expoConfig?.ios?.bundleIdentifier}`);

interface LogEntry {
  readonly id: string;
  readonly reminderAt: string;
}

/** The system forgets a reminder that it has shown, and the server's copy can arrive later. */
function readLog(): LogEntry[] {
  return JSON.parse(Storage.getItemSync(LOG_KEY) ?? '[]') as LogEntry[];
}

function writeLog(entries: readonly LogEntry[]): void {
  Storage.setItemSync(LOG_KEY, JSON.stringify(entries));
  extensionStorage.set(LOG_KEY, entries.map(({ id }) => id).join('\n'));
}

export function isScheduled({ topic, reminderAt }: Alert): boolean {
  return reminderAt !== undefined && readLog().some(({ id }) => id === formatReminderId(topic, reminderAt));
}

/** It replaces a scheduled notification that has the same `identifier`. */
async function scheduleAlert(identifier: string, alert: ScheduledAlert): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier,
    content: buildContent(alert),
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(alert.reminderAt),
      channelId: getAndroidChannelId(alert),
    },
  });
}

/** The log suppresses pushes, so it names a reminder only from the moment when the system has accepted it. */
export async function setScheduledAlerts(alerts: readonly ScheduledAlert[]): Promise<void> {
  const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
  const now = new Date().toISOString();
  const alertsById = new Map(alerts.map((alert) => [formatReminderId(alert.topic, alert.reminderAt), alert]));
  const entries = readLog()
    .filter(({ id, reminderAt }) => reminderAt <= now || alertsById.has(id))
    .sort((left, right) => Date.parse(left.reminderAt) - Date.parse(right.reminderAt))
    .slice(-MAX_LOG_LENGTH);
  writeLog(entries);

  // Android can deliver an alarm late, so one that is already due is not cancelled.
  const obsoleteRequests = requests.filter(({ identifier }) => !entries.some(({ id }) => id === identifier));
  for (const { identifier } of obsoleteRequests) {
    await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
  }

  for (const [id, alert] of alertsById) {
    const isLogged = entries.some((entry) => entry.id === id);
    const content = requests.find(({ identifier }) => identifier === id)?.content;
    const isUnchanged = content?.title === alert.title && content.body === alert.text;
    if (alert.reminderAt <= now || (isLogged && isUnchanged)) continue;

    await scheduleAlert(id, alert);
    if (!isLogged) writeLog([...readLog(), { id, reminderAt: alert.reminderAt }]);
  }
}
