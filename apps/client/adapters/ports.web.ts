import type { Ports } from '#ports/ports.ts';

import { browserAudio } from './browser-audio.ts';
import { browserFiles } from './browser-files.ts';
import { browserMedia, browserPermissions } from './browser-media.ts';
import { browserNotifications } from './browser-notifications.ts';
import { openBrowserTabGroup } from './browser-tabs.ts';
import { browserUpdates } from './browser-updates.ts';
import { openIndexedDbFileStore } from './indexeddb-file-store.ts';
import { openIndexedDbStorage } from './indexeddb-storage.ts';
import { browserMeetings } from './meetings/browser-meetings.ts';
import { registerServiceWorker } from './service-worker.ts';
import { createSipPhone } from './sip/sip-phone.ts';
import { openWebSocket } from './web-socket.ts';

function watchBrowserNetwork(listener: () => void): void {
  addEventListener('online', listener);
  addEventListener('offline', listener);
}

export function createProductionPorts(): Ports {
  registerServiceWorker();

  return {
    defaultServerUrl: location.origin,
    canChooseServer: false,
    credentials: 'app',
    preferences: localStorage,
    applyTheme(preference) {
      document.documentElement.style.colorScheme = preference === 'system' ? '' : preference;
    },
    notifications: browserNotifications,
    openStorage: openIndexedDbStorage,
    openFileStore: openIndexedDbFileStore,
    userFiles: browserFiles,
    audio: browserAudio,
    media: browserMedia,
    meetings: browserMeetings,
    permissions: browserPermissions,
    phone: createSipPhone({
      media: browserMedia,
      onNetworkChange: watchBrowserNetwork,
      onExit: (listener) => addEventListener('pagehide', listener),
    }),
    openTabGroup: openBrowserTabGroup,
    openSocket: openWebSocket,
    updates: browserUpdates,
    guardExit(hasUnstoredWork) {
      addEventListener('beforeunload', (event) => {
        if (hasUnstoredWork()) event.preventDefault();
      });
    },
    onNetworkChange: watchBrowserNetwork,
  };
}
