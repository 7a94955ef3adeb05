import { ProblemError } from '@atrium/domain/engine/problem';
import {
  getPushConfiguration,
  listUnreadTopics,
  registerPushToken,
} from '@atrium/domain/notifications/requests';
import { alertSignal, dismissalSignal } from '@atrium/domain/notifications/signals';
import type { SyncClient } from '@atrium/sync/client';
import { AppState } from 'react-native';

import { useShownItems } from '#platform/presence/activity-store.ts';
import type { Ports } from '#ports/ports.ts';

import { refreshPermission, requestPermission, usePermissionStore } from './permission.ts';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

/** The work is repeated at the next connection, so a failure does not interrupt the person. */
function logFailure(error: unknown): void {
  if (!(error instanceof ProblemError)) console.warn('Updating system notifications failed', error);
}

function runIfGranted(action: () => Promise<unknown>): void {
  if (usePermissionStore.getState().permission === 'granted') action().catch(logFailure);
}

/** Android would allow a second prompt at the next launch. After the first, only Settings offers one. */
async function promptOnce({ notifications, preferences }: Ports): Promise<void> {
  if (notifications.requiresGesture || preferences.getItem(HAS_PROMPTED_KEY)) {
    return refreshPermission(notifications);
  }

  preferences.setItem(HAS_PROMPTED_KEY, 'true');
  await requestPermission(notifications);
}

/** Registers the session's push token, and synchronises the tray and the app's badge with the server. */
export function startSystemNotifications(client: SyncClient, ports: Ports): () => void {
  const { notifications } = ports;
  let isRegistered = false;

  async function registerDevice(): Promise<void> {
    if (isRegistered) return;

    const token = await notifications.getPushToken(await client.api.sendRequest(getPushConfiguration, {}));
    if (token) await client.api.sendRequest(registerPushToken, { token });
    isRegistered = true;
  }

  async function dismissReadAlerts(): Promise<void> {
    const { topics } = await client.api.sendRequest(listUnreadTopics, {});
    // The server does not count a reminder that the device showed by itself.
    await notifications.dismissAlerts(({ topic, isScheduled }) => !isScheduled && !topics.includes(topic));
    await notifications.setBadgeCount(topics.length);
  }

  function dismissTopics(topics: readonly string[]): Promise<void> {
    return notifications.dismissAlerts(({ topic }) => topics.includes(topic));
  }

  function synchronizeDevice(): void {
    if (client.status.connection === 'online') {
      runIfGranted(() => Promise.all([registerDevice(), dismissReadAlerts()]));
    }
  }

  // The person may have changed the permission in the system's settings meanwhile.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshPermission(notifications).catch(logFailure);
  });
  const unsubscribers = [
    client.onConnectionChange(synchronizeDevice),
    notifications.onPushTokenChange?.(() => {
      isRegistered = false;
      synchronizeDevice();
    }),
    usePermissionStore.subscribe((state, previousState) => {
      if (state.permission !== previousState.permission) synchronizeDevice();
    }),
    client.onSignal(alertSignal, ({ alert, display }) => {
      if (display === 'system' && !notifications.isScheduled?.(alert)) {
        runIfGranted(() => notifications.showAlert(alert));
      }
    }),
    client.onSignal(dismissalSignal, ({ topics, badgeCount }) =>
      runIfGranted(() => Promise.all([dismissTopics(topics), notifications.setBadgeCount(badgeCount)])),
    ),
    useShownItems.subscribe(({ topics }, previousState) => {
      if (topics.length > previousState.topics.length) runIfGranted(() => dismissTopics(topics));
    }),
  ];
  promptOnce(ports).catch(logFailure);

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe?.();
    appStateSubscription.remove();
    runIfGranted(() =>
      Promise.all([
        notifications.deletePushToken(),
        notifications.dismissAlerts(() => true),
        notifications.setBadgeCount(0),
        notifications.setScheduledAlerts?.([]),
      ]),
    );
  };
}
