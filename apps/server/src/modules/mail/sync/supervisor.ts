import { hasLevel } from '@atrium/domain/engine/access';
import { createId } from '@atrium/domain/engine/ids';
import { mailConnection } from '@atrium/domain/mail/connection';
import { MAIL } from '@atrium/domain/mail/rows';
import { sql } from 'kysely';
import pLimit from 'p-limit';

import { readConnection, subscribeToConnection } from '#platform/connections/store';
import { listWorkspaceIds } from '#platform/db/database';
import type { Stop } from '#platform/module';
import type { Platform } from '#platform/platform';

import { LOGINS_TOPIC } from '../logins.ts';
import { CHANGES_TOPIC } from './changes.ts';
import { Watcher } from './watcher.ts';

const LEASE_SECONDS = 90;
const RENEWAL_INTERVAL_MS = 30_000;

interface Watch {
  readonly workspaceId: string;
  readonly configuration: string;
  readonly watcher: Watcher;
}

/** Takes or renews leases. Maps each owner to watch to a value that changes with their login or the servers. */
async function leaseMailboxes(
  platform: Platform,
  workspaceId: string,
  watcherId: string,
): Promise<Map<string, string>> {
  const logins = await platform.database.writeTables(workspaceId, async (connection) => {
    const leased = await connection.query(sql<{ ownerId: string; encryptedPassword: string }>`
      update mail_logins set watcher_id = ${watcherId}, lease_expires_at = now() + make_interval(secs => ${LEASE_SECONDS})
      where watcher_id = ${watcherId} or lease_expires_at < now() returning owner_id, encrypted_password`);
    if (leased.length === 0) return [];

    // A disabled user has no viewer.
    const viewers = await platform.loadViewers(
      connection,
      leased.map(({ ownerId }) => ownerId),
    );
    return leased.filter(({ ownerId }) => {
      const viewer = viewers.get(ownerId);
      return viewer && hasLevel(viewer, MAIL, 'read');
    });
  });

  const servers = logins.length > 0 && (await readConnection(platform, workspaceId, mailConnection));
  return new Map(
    logins.map(({ ownerId, encryptedPassword }) => [ownerId, JSON.stringify([encryptedPassword, servers])]),
  );
}

/** Runs a watcher for each mailbox whose lease this process holds. */
export function startSupervisor(platform: Platform): Stop {
  const { channels, database, logger } = platform;
  const watcherId = createId();
  const watchesByOwner = new Map<string, Watch>();
  const enqueue = pLimit(1);
  let isStopped = false;

  async function applyLeases(
    workspaceId: string,
    configurations: ReadonlyMap<string, string>,
  ): Promise<void> {
    const outdated = [...watchesByOwner].filter(
      ([ownerId, watch]) =>
        watch.workspaceId === workspaceId && watch.configuration !== configurations.get(ownerId),
    );
    await Promise.all(outdated.map(([, { watcher }]) => watcher.stop()));
    for (const [ownerId] of outdated) watchesByOwner.delete(ownerId);

    for (const [ownerId, configuration] of configurations) {
      if (watchesByOwner.has(ownerId)) continue;
      watchesByOwner.set(ownerId, {
        workspaceId,
        configuration,
        watcher: new Watcher({ platform, workspaceId, ownerId }),
      });
    }
  }

  /** Without `workspaceId`, it covers every workspace. */
  function refreshLeases(workspaceId?: string): void {
    enqueue(async () => {
      if (isStopped) return;

      for (const id of workspaceId ? [workspaceId] : await listWorkspaceIds(database)) {
        await applyLeases(id, await leaseMailboxes(platform, id, watcherId));
      }
    }).catch((error: unknown) => logger.warn({ err: error }, 'Cannot renew the mailbox leases'));
  }

  async function releaseLeases(): Promise<void> {
    for (const workspaceId of new Set([...watchesByOwner.values()].map((watch) => watch.workspaceId))) {
      await applyLeases(workspaceId, new Map());
      await database
        .queryWorkspace(
          workspaceId,
          sql`update mail_logins set lease_expires_at = '-infinity' where watcher_id = ${watcherId}`,
        )
        .catch((error: unknown) => logger.warn({ err: error }, 'Cannot release the mailbox leases'));
      await channels.publish(LOGINS_TOPIC, workspaceId);
    }
  }

  channels.subscribe(LOGINS_TOPIC, (workspaceId) => refreshLeases(workspaceId as string));
  channels.subscribe(CHANGES_TOPIC, (ownerId) =>
    watchesByOwner.get(ownerId as string)?.watcher.requestPass(),
  );
  subscribeToConnection(platform, mailConnection, refreshLeases);
  const timer = setInterval(() => refreshLeases(), RENEWAL_INTERVAL_MS);
  refreshLeases();

  return () => {
    isStopped = true;
    clearInterval(timer);
    return enqueue(releaseLeases);
  };
}
