import type { TabGroup, TabMessage } from '@atrium/sync/tabs';

import { holdDatabaseLock } from './database-lock.ts';

export function openBrowserTabGroup(name: string): TabGroup {
  const channel = new BroadcastChannel(name);
  const closing = new AbortController();
  const closed = new Promise((resolve) => closing.signal.addEventListener('abort', resolve));

  return {
    waitForLeadership: () =>
      new Promise((resolve) => {
        function holdLockUntilClosed(): Promise<unknown> {
          resolve();
          return closed;
        }

        // Browsers withhold Web Locks from plain-HTTP origins, and two leaders would lose commands.
        if (isSecureContext) void navigator.locks.request(name, holdLockUntilClosed);
        else void holdDatabaseLock(`${name}-lock`, holdLockUntilClosed);
      }),

    onMessage: (handleMessage) =>
      channel.addEventListener('message', (event) => handleMessage(event.data as TabMessage)),

    postMessage(message) {
      if (!closing.signal.aborted) channel.postMessage(message);
    },

    close() {
      closing.abort();
      channel.close();
    },
  };
}
