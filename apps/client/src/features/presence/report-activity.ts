import { createId } from '@atrium/domain/engine/ids';
import {
  type Activity,
  ACTIVITY_REPORT_INTERVAL_SECONDS,
  activitySignal,
  MAX_SHOWN_TOPIC_COUNT,
  MAX_SHOWN_USER_COUNT,
  presenceSignal,
} from '@atrium/domain/presence/signals';
import type { SyncClient } from '@atrium/sync/client';
import { AppState } from 'react-native';

import { useColleaguePresence, useShownItems } from '#platform/presence/activity-store.ts';

/** Merges the changes of one navigation, or of a moment's scrolling, into one report. */
const REPORT_DELAY_MS = 50;

function getActivity(tabId: string): Activity {
  if (AppState.currentState === 'background') {
    return { tabId, isForeground: false, shownTopics: [], shownUserIds: [] };
  }

  const { topics, userIds } = useShownItems.getState();
  return {
    tabId,
    isForeground: true,
    shownTopics: [...new Set(topics)].slice(-MAX_SHOWN_TOPIC_COUNT),
    shownUserIds: [...new Set(userIds)].slice(-MAX_SHOWN_USER_COUNT),
  };
}

/** Tells the server what this tab shows, and stores the presence that it answers with. */
export function startActivityReports(client: SyncClient): () => void {
  const tabId = createId();
  let delayTimer: ReturnType<typeof setTimeout> | undefined;

  function sendReport(): void {
    clearTimeout(delayTimer);
    delayTimer = undefined;
    client.sendSignal(activitySignal, getActivity(tabId));
  }

  const clearPresence = (): void => useColleaguePresence.setState({}, true);
  const renewalTimer = setInterval(sendReport, ACTIVITY_REPORT_INTERVAL_SECONDS * 1000);
  // Without a delay, because a phone suspends timers in the background.
  const appStateSubscription = AppState.addEventListener('change', sendReport);
  const unsubscribers = [
    client.onConnectionChange((isOnline) => (isOnline ? sendReport() : clearPresence())),
    client.onSignal(presenceSignal, (changes) => useColleaguePresence.setState(changes)),
    useShownItems.subscribe(() => {
      delayTimer ??= setTimeout(sendReport, REPORT_DELAY_MS);
    }),
  ];

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    appStateSubscription.remove();
    clearInterval(renewalTimer);
    clearTimeout(delayTimer);
    clearPresence();
  };
}
