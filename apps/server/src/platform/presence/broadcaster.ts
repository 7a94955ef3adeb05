import { getOrCreate } from '@atrium/domain/engine/collections';
import { type PresenceState, resolvePresence } from '@atrium/domain/presence/resolve-presence';
import type { Presence } from '@atrium/domain/presence/rows';
import { chunk } from 'es-toolkit';

import { BatchQueue } from '../batch-queue.ts';
import { buildBatchPublishStatement } from '../db/channels.ts';
import type { Statement } from '../db/connection.ts';
import type { Foundation } from '../foundation.ts';
import { selectPresenceStates } from './queries.ts';

const INVALIDATION_TOPIC = 'presence';
const MAX_USERS_PER_INVALIDATION = 150;
const SWEEP_INTERVAL_MS = 1000;
const ABSENT_STATE: PresenceState = { choice: null, activeAt: null };

interface Invalidation {
  readonly workspaceId: string;
  readonly userIds: readonly string[];
}

export interface PresenceWatcher {
  readonly workspaceId: string;
  sendPresence(presenceByUserId: Record<string, Presence>): void;
}

interface WatchedUser {
  readonly workspaceId: string;
  readonly userId: string;
  readonly watchers: Set<PresenceWatcher>;
  /** Both are undefined until the first load. */
  state?: PresenceState;
  sentPresence?: Presence;
  hasLoadFailed?: boolean;
}

/** Makes every process load these users' presence again, once the transaction that runs it commits. */
export function buildInvalidationStatement(workspaceId: string, userIds: readonly string[]): Statement {
  return buildBatchPublishStatement(
    INVALIDATION_TOPIC,
    chunk([...new Set(userIds)], MAX_USERS_PER_INVALIDATION).map((chunkIds): Invalidation => ({
      workspaceId,
      userIds: chunkIds,
    })),
  );
}

/** Includes the workspace, because a client can name any user id. */
function getWatchKey(workspaceId: string, userId: string): string {
  return `${workspaceId}/${userId}`;
}

/** Sends each user's presence to the tabs of this process that show that user. */
export class PresenceBroadcaster {
  private readonly watchedUsers = new Map<string, WatchedUser>();
  private readonly loadQueue: BatchQueue<WatchedUser>;
  private readonly sweepTimer = setInterval(() => this.sweepUsers(), SWEEP_INTERVAL_MS);

  constructor(private readonly foundation: Foundation) {
    this.loadQueue = new BatchQueue(foundation.logger, (workspaceId, users) =>
      this.loadUsers(workspaceId, users),
    );

    foundation.channels.onReconnect(() => this.watchedUsers.forEach((user) => this.enqueueLoad(user)));
    foundation.channels.subscribe(INVALIDATION_TOPIC, (message) => {
      const { workspaceId, userIds } = message as Invalidation;
      for (const userId of userIds) {
        const user = this.watchedUsers.get(getWatchKey(workspaceId, userId));
        if (user) this.enqueueLoad(user);
      }
    });
  }

  /** Sends the users' current presence, and then each change. */
  watchUsers(watcher: PresenceWatcher, userIds: readonly string[]): void {
    const { workspaceId } = watcher;
    const knownEntries: [string, Presence][] = [];

    for (const userId of userIds) {
      const user = getOrCreate(this.watchedUsers, getWatchKey(workspaceId, userId), () => ({
        workspaceId,
        userId,
        watchers: new Set<PresenceWatcher>(),
      }));
      if (user.watchers.size === 0) this.enqueueLoad(user);
      if (user.sentPresence) knownEntries.push([userId, user.sentPresence]);
      user.watchers.add(watcher);
    }
    if (knownEntries.length > 0) watcher.sendPresence(Object.fromEntries(knownEntries));
  }

  unwatchUsers(watcher: PresenceWatcher, userIds: readonly string[]): void {
    for (const userId of userIds) {
      const key = getWatchKey(watcher.workspaceId, userId);
      const watchers = this.watchedUsers.get(key)?.watchers;
      watchers?.delete(watcher);
      if (watchers?.size === 0) this.watchedUsers.delete(key);
    }
  }

  close(): Promise<void> {
    clearInterval(this.sweepTimer);
    return this.loadQueue.close();
  }

  private enqueueLoad(user: WatchedUser): void {
    user.hasLoadFailed = false;
    this.loadQueue.addItem(user.workspaceId, user);
  }

  private async loadUsers(workspaceId: string, users: readonly WatchedUser[]): Promise<void> {
    const userIds = users.map((user) => user.userId);

    try {
      const states = await this.foundation.database.readSnapshot(workspaceId, (connection) =>
        selectPresenceStates(connection, userIds),
      );
      for (const user of users) user.state = states.get(user.userId) ?? ABSENT_STATE;
    } catch (error) {
      for (const user of users) user.hasLoadFailed = true;
      throw error;
    }
    this.sendChanges(users);
  }

  /** Becoming away needs no write: each process notices the timeout itself. */
  private sweepUsers(): void {
    for (const user of this.watchedUsers.values()) {
      if (user.hasLoadFailed) this.enqueueLoad(user);
    }
    this.sendChanges(this.watchedUsers.values());
  }

  private sendChanges(users: Iterable<WatchedUser>): void {
    const now = this.foundation.ports.getCurrentTime();
    const changesByWatcher = new Map<PresenceWatcher, Record<string, Presence>>();

    for (const user of users) {
      const presence = user.state && resolvePresence(user.state, now);
      if (!presence || presence === user.sentPresence) continue;

      user.sentPresence = presence;
      for (const watcher of user.watchers) {
        getOrCreate(changesByWatcher, watcher, () => ({}))[user.userId] = presence;
      }
    }
    for (const [watcher, changes] of changesByWatcher) watcher.sendPresence(changes);
  }
}
