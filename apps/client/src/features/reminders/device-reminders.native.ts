import { eventReminders } from '@atrium/domain/calendar/reminders';
import { ProblemError } from '@atrium/domain/engine/problem';
import { formatTopic } from '@atrium/domain/notifications/alert';
import { shouldAlert } from '@atrium/domain/notifications/decision';
import { notificationSettingKind } from '@atrium/domain/notifications/rows';
import { presenceChoiceKind } from '@atrium/domain/presence/rows';
import type { ReminderSource } from '@atrium/domain/reminders/reminder';
import { MAX_DEVICE_REMINDER_COUNT, setDeviceReminders } from '@atrium/domain/reminders/requests';
import { taskReminders } from '@atrium/domain/tasks/reminders';
import type { SyncClient } from '@atrium/sync/client';
import { AppState } from 'react-native';

import type { ScheduledAlert } from '#ports/notifications.ts';
import type { Ports } from '#ports/ports.ts';

const SOURCES: readonly ReminderSource[] = [eventReminders, taskReminders];
const UPDATE_DELAY_MS = 500;

/** Keeps the phone's scheduled notifications equal to the next reminders of its rows, and tells the server of them. */
export function startDeviceReminders(client: SyncClient, { notifications }: Ports): () => void {
  const { userId } = client.replica.viewer;
  const settingQuery = client.createQuery(notificationSettingKind);
  const presenceQuery = client.createQuery(presenceChoiceKind);
  const sourceQueries = SOURCES.map((source) => ({ source, query: client.createQuery(source.kind) }));
  const queries = [settingQuery, presenceQuery, ...sourceQueries.map(({ query }) => query)];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastUpdate = Promise.resolve();
  let reportedJson: string | undefined;

  function listAlerts(): ScheduledAlert[] {
    const now = new Date().toISOString();
    const state = {
      isDoNotDisturb: presenceQuery.getResult().rows[0]?.presence === 'doNotDisturb',
      disabledModules: settingQuery.getResult().rows[0]?.disabledModules ?? [],
      shownTopics: [],
    };
    const alerts: ScheduledAlert[] = [];

    for (const { source, query } of sourceQueries) {
      for (const row of query.getResult().rows) {
        const link = { kind: source.kind.name, id: row.id };
        const topic = formatTopic(link);
        if (!shouldAlert({ module: source.kind.module, topic }, { userId }, state)) continue;

        for (const { at, userIds, title, text } of source.listReminders(row, now)) {
          if (userIds.includes(userId)) alerts.push({ link, topic, title, text, reminderAt: at });
        }
      }
    }
    return alerts
      .sort((left, right) => Date.parse(left.reminderAt) - Date.parse(right.reminderAt))
      .slice(0, MAX_DEVICE_REMINDER_COUNT);
  }

  async function updateSchedule(): Promise<void> {
    if (!queries.every((query) => query.getResult().isLoaded)) return;

    const alerts = (await notifications.getPermission()) === 'granted' ? listAlerts() : [];
    await notifications.setScheduledAlerts?.(alerts);

    const reminders = alerts.map(({ link, reminderAt }) => ({ rowId: link.id, at: reminderAt }));
    const remindersJson = JSON.stringify(reminders);
    if (remindersJson === reportedJson || client.status.connection !== 'online') return;

    await client.api.sendRequest(setDeviceReminders, { reminders });
    reportedJson = remindersJson;
  }

  function runUpdate(): void {
    clearTimeout(timer);
    timer = undefined;
    lastUpdate = lastUpdate.then(updateSchedule).catch((error: unknown) => {
      // A failed request is repeated at the next connection.
      if (!(error instanceof ProblemError)) console.warn('Scheduling reminders failed', error);
    });
  }

  function requestUpdate(): void {
    timer ??= setTimeout(runUpdate, UPDATE_DELAY_MS);
  }

  // Timers stop in the background, so a change of the app's state updates at once.
  const appStateSubscription = AppState.addEventListener('change', runUpdate);
  const unsubscribers = [
    // Without a delay, so that the report leaves together with the rows that were changed offline.
    client.onConnectionChange(runUpdate),
    ...queries.map((query) => query.subscribe(requestUpdate)),
  ];
  requestUpdate();

  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
