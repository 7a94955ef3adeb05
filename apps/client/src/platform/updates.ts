import type { SyncClient } from '@atrium/sync/client';
import { create } from 'zustand';

import type { Ports } from '#ports/ports.ts';

export const useIsUpdateAvailable = create<boolean>(() => false);

/** Checks at each new connection, since upgrading a server drops its sockets. */
export function watchForUpdates(client: SyncClient, { updates }: Ports): () => void {
  return client.onConnectionChange((isOnline) => {
    if (!isOnline) return;

    updates?.checkForUpdate().then(
      (isAvailable) => useIsUpdateAvailable.setState(isAvailable),
      () => undefined,
    );
  });
}
