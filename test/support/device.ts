import { readLogHead } from '@atrium/server/platform/feed/change-log';
import { ApiClient } from '@atrium/sync/api/api-client';
import { SyncClient } from '@atrium/sync/client';
import { listFailedEntries, listPendingEntries } from '@atrium/sync/store/outbox';
import { getPosition } from '@atrium/sync/store/state';
import { singleTabGroup } from '@atrium/sync/tabs';

import { createSqliteStorage } from '../../apps/client/adapters/sqlite-storage.ts';
import { createTestFileStore } from './file-store.ts';
import { createTestNetwork } from './network.ts';
import { openMemoryDatabase } from './sqlite.ts';
import { waitUntil } from './wait.ts';

export async function createTestStorage() {
  return createSqliteStorage(await openMemoryDatabase(), async () => {});
}

/**
 * The real sync client on real SQLite. By default it watches every row of every kind,
 * so that `getRows` shows all that the person may read.
 */
export async function openTestDevice(
  server,
  person,
  { storage, tabs = singleTabGroup, isWatchingAll = true, startsOnline = true } = {},
) {
  const { registry, database } = server.platform;
  const network = createTestNetwork();
  network.isOnline = startsOnline;
  const clientOptions = {
    registry,
    tabs,
    account: { userId: person.id, workspaceId: person.workspaceId },
    storage: storage ?? (await createTestStorage()),
    files: createTestFileStore(),
    api: new ApiClient(server.url, person.tokenStore),
    openSocket: network.openSocket,
    getCurrentTime: server.clock.getCurrentTime,
  };
  let queriesByKind;

  function watchQuery(kind, options) {
    const query = device.client.createQuery(kind, options);
    query.subscribe(() => {});
    return query;
  }

  async function openClient() {
    device.client = await SyncClient.open(clientOptions);
    queriesByKind = new Map(
      (isWatchingAll ? registry.kinds : []).map((kind) => [kind.name, watchQuery(kind)]),
    );
  }

  const device = {
    network,
    storage: clientOptions.storage,
    watchQuery,
    dispatch: (command, input) => device.client.dispatch(command, input),
    getRows: (kind) => queriesByKind.get(kind.name).getResult().rows,
    getAllRows: () =>
      Object.fromEntries([...queriesByKind].map(([name, query]) => [name, query.getResult().rows])),
    listPendingEntries: () => listPendingEntries(device.client.replica.state.outbox),
    listFailedEntries: () => listFailedEntries(device.client.replica.state.outbox),
    hasReceived: (text) => network.receivedMessages.some((message) => message.includes(text)),
    close: () => device.client.close('keep'),

    setOnline(isOnline) {
      Object.assign(network, { isOnline, isDroppingReplies: false });
      device.client.reconnect();
    },

    async restart() {
      await device.close();
      await openClient();
    },

    /** Waits until the outbox is sent and the device has everything that was committed by then. */
    async synchronize() {
      const { client } = device;
      await waitUntil(
        () => client.status.connection === 'online' && device.listPendingEntries().length === 0,
      );

      const head = await database.readSnapshot(person.workspaceId, readLogHead);
      await waitUntil(() => {
        if (getPosition(client.replica.state).cursor?.sequence >= head.sequence) return true;
        network.sendPing();
        return false;
      });
      await waitUntil(() => [...queriesByKind.values()].every((query) => query.getResult().isComplete));
      await client.replica.storage.flush();
    },
  };

  await openClient();
  return device;
}
