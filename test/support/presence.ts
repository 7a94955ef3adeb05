import { createId } from '@atrium/domain/engine/ids';
import { alertSignal, dismissalSignal } from '@atrium/domain/notifications/signals';
import { activitySignal, presenceSignal } from '@atrium/domain/presence/signals';
import { selectLiveLeases } from '@atrium/server/platform/presence/queries';

import { waitUntil } from './wait.ts';

export function listLeases({ platform }, person) {
  return platform.database.readSnapshot(person.workspaceId, (connection) =>
    selectLiveLeases(connection, [person.id], platform.ports.getCurrentTime().toISOString()),
  );
}

/** Waits until the server has stored that a tab of `person` is in this state. */
export function waitForLease(server, person, { tabId, isForeground = true, shownTopics = [] } = {}) {
  const isExpected = (lease) =>
    lease.tabId === (tabId ?? lease.tabId) &&
    lease.isForeground === isForeground &&
    lease.shownTopics.join() === shownTopics.join();

  return waitUntil(async () => (await listLeases(server, person)).find(isExpected));
}

/** A tab that reports its activity as the app does, and records the signals that it gets. */
export async function openTab(server, person, { device: sharedDevice, ...initialActivity } = {}) {
  const device = sharedDevice ?? (await server.connectDevice(person, { isWatchingAll: false }));
  const tabId = createId();
  let activity = { tabId, isForeground: true, shownTopics: [], shownUserIds: [] };
  const presence = {};
  const alerts = [];
  const dismissals = [];

  device.client.onSignal(presenceSignal, (changes) => Object.assign(presence, changes));
  device.client.onSignal(alertSignal, ({ alert, display }) => alerts.push({ ...alert, display }));
  device.client.onSignal(dismissalSignal, (dismissal) => dismissals.push(dismissal));

  function reportActivity(changes) {
    activity = { ...activity, ...changes };
    device.client.sendSignal(activitySignal, activity);
    return waitForLease(server, person, activity);
  }

  /** Signals arrive in order, so once a marker has arrived, every alert that was sent before it has too. */
  async function takeAlerts() {
    const { socketId } = await reportActivity();
    const marker = createId();
    await server.platform.activity.sendSignals({ name: 'marker' }, [
      { socketIds: [socketId], payload: marker },
    ]);
    await waitUntil(() => device.hasReceived(marker));
    return alerts.splice(0);
  }

  await reportActivity(initialActivity);
  return { device, presence, alerts, dismissals, reportActivity, takeAlerts };
}
