import { type Alert, formatReminderId } from '@atrium/domain/notifications/alert';
import { getAndroidChannelId } from '@atrium/domain/notifications/push';
import * as ExpoNotifications from 'expo-notifications';
import { Storage } from 'expo-sqlite/kv-store';

import type { ScheduledAlert } from '#ports/notifications.ts';

import { buildContent } from './phone-notification-content.ts';

const LOG_KEY = 'atrium.scheduledReminders';
const MAX_PAST_ENTRY_COUNT = 200;

interface LogEntry {
  readonly id: string;
  readonly reminderAt: string;
}

/** The system forgets a reminder that it has shown, and the server's copy can arrive later. */
function readLog(): LogEntry[] {
  return JSON.parse(Storage.getItemSync(LOG_KEY) ?? '[]') as LogEntry[];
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

export async function setScheduledAlerts(alerts: readonly ScheduledAlert[]): Promise<void> {
  const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
  const now = new Date().toISOString();
  const alertsById = new Map(alerts.map((alert) => [formatReminderId(alert.topic, alert.reminderAt), alert]));
  const pastEntries = readLog()
    .filter(({ reminderAt }) => reminderAt <= now)
    .slice(-MAX_PAST_ENTRY_COUNT);
  const entries = [...pastEntries, ...Array.from(alertsById, ([id, { reminderAt }]) => ({ id, reminderAt }))];

  // Android can deliver an alarm late, so one that is already due is not cancelled.
  const obsoleteRequests = requests.filter(({ identifier }) => !entries.some(({ id }) => id === identifier));
  for (const { identifier } of obsoleteRequests) {
    await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
  }

  for (const [id, alert] of alertsById) {
    const content = requests.find(({ identifier }) => identifier === id)?.content;
    const isUnchanged = content?.title === alert.title && content.body === alert.text;
    if (!isUnchanged && !pastEntries.some((entry) => entry.id === id)) await scheduleAlert(id, alert);
  }
  Storage.setItemSync(LOG_KEY, JSON.stringify(entries));
}
