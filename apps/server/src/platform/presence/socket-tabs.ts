import { randomUUID } from 'node:crypto';

import { type Activity, ACTIVITY_LEASE_SECONDS, presenceSignal } from '@atrium/domain/presence/signals';
import { difference } from 'es-toolkit';

import type { Identity } from '../auth/tokens.ts';
import { addSeconds } from '../time.ts';
import type { PresenceBroadcaster, PresenceWatcher } from './broadcaster.ts';
import type { TabLease } from './queries.ts';
import { serializeSignal } from './serialize-signal.ts';

const MAX_TAB_COUNT = 50;

export interface ReportingSocket {
  readonly identity: Identity;
  readonly transport: { sendText(text: string): void };
}

export interface LeaseUpdate {
  readonly lease: TabLease;
  readonly newTopics: readonly string[];
}

interface Tab {
  readonly watcher: PresenceWatcher;
  readonly shownUserIds: readonly string[];
  readonly lease: TabLease;
}

/** The tabs that share one socket. A phone's app is a single tab. */
export class SocketTabs {
  readonly socketId = randomUUID();
  /** In the order of their last report. */
  private readonly tabs = new Map<string, Tab>();

  constructor(
    private readonly socket: ReportingSocket,
    private readonly broadcaster: PresenceBroadcaster,
    private readonly storeLease: (update: LeaseUpdate) => void,
  ) {}

  reportActivity(activity: Activity, now: string): void {
    this.updateTab(activity, now, addSeconds(now, ACTIVITY_LEASE_SECONDS));

    for (const [tabId, { lease }] of this.tabs) {
      if (lease.expiresAt <= now || this.tabs.size > MAX_TAB_COUNT) this.removeTab(tabId, now);
    }
  }

  removeAllTabs(now: string): void {
    for (const tabId of this.tabs.keys()) this.removeTab(tabId, now);
  }

  private removeTab(tabId: string, now: string): void {
    this.updateTab({ tabId, isForeground: false, shownTopics: [], shownUserIds: [] }, now, now);
    this.tabs.delete(tabId);
  }

  private updateTab({ shownUserIds, ...activity }: Activity, now: string, expiresAt: string): void {
    const { workspaceId, userId, sessionId } = this.socket.identity;
    const previous = this.tabs.get(activity.tabId);

    const wasForeground = previous?.lease.isForeground === true && previous.lease.expiresAt > now;
    const activeAt = activity.isForeground || wasForeground ? now : (previous?.lease.activeAt ?? null);
    const lease = { ...activity, userId, sessionId, socketId: this.socketId, activeAt, expiresAt };
    this.storeLease({ lease, newTopics: difference(lease.shownTopics, previous?.lease.shownTopics ?? []) });

    const watcher = previous?.watcher ?? {
      workspaceId,
      sendPresence: (changes) => this.socket.transport.sendText(serializeSignal(presenceSignal, changes)),
    };
    const previousUserIds = previous?.shownUserIds ?? [];
    this.broadcaster.unwatchUsers(watcher, difference(previousUserIds, shownUserIds));
    this.broadcaster.watchUsers(watcher, difference(shownUserIds, previousUserIds));

    this.tabs.delete(activity.tabId);
    this.tabs.set(activity.tabId, { watcher, shownUserIds, lease });
  }
}
