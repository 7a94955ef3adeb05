import type { Alert } from '@atrium/domain/notifications/alert';
import { alertSignal } from '@atrium/domain/notifications/signals';
import type { SyncClient } from '@atrium/sync/client';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { useShownItems } from '#platform/presence/activity-store.ts';
import type { Ports } from '#ports/ports.ts';

const MAX_ALERT_COUNT = 3;

/** The alerts shown inside the app, newest first, with at most one per topic. */
export const useAlerts = create<{ alerts: readonly Alert[] }>(() => ({ alerts: [] }));

export function hideAlerts(topics: readonly string[]): void {
  const { alerts } = useAlerts.getState();
  const remainingAlerts = alerts.filter((alert) => !topics.includes(alert.topic));
  if (remainingAlerts.length < alerts.length) useAlerts.setState({ alerts: remainingAlerts });
}

function showAlert(alert: Alert): void {
  // Hidden tabs share the socket, and the server learns of a newly shown topic a moment late.
  if (AppState.currentState === 'background' || useShownItems.getState().topics.includes(alert.topic)) return;

  hideAlerts([alert.topic]);
  useAlerts.setState(({ alerts }) => ({ alerts: [alert, ...alerts].slice(0, MAX_ALERT_COUNT) }));
}

export function startInAppAlerts(client: SyncClient, { notifications }: Ports): () => void {
  const unsubscribers = [
    client.onSignal(alertSignal, ({ alert }) => {
      if (!notifications.isScheduled?.(alert)) showAlert(alert);
    }),
    useShownItems.subscribe(({ topics }) => hideAlerts(topics)),
  ];

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    useAlerts.setState({ alerts: [] });
  };
}
