import { randomUUID } from 'node:crypto';

import { hasLevel } from '@atrium/domain/engine/access';
import { getOrCreate } from '@atrium/domain/engine/collections';
import type { SignalMessage } from '@atrium/domain/engine/protocol';
import type { Signal } from '@atrium/domain/engine/signal';

import { buildPublishStatement } from '../db/channels.ts';
import type { Statement } from '../db/connection.ts';
import type { Foundation } from '../foundation.ts';
import type { Commit } from './delta.ts';
import { WorkspaceFeed } from './workspace-feed.ts';

const COMMIT_TOPIC = 'commit';
const SIGNAL_TOPIC = 'signal';

/** Covers a notification that was lost without the connection dropping, and a commit whose reply was. */
const POLL_INTERVAL_MS = 5000;

interface CommitNotice {
  readonly processId: string;
  readonly workspaceId: string;
}

interface SignalNotice extends CommitNotice {
  readonly module: string;
  readonly key: string;
  readonly message: SignalMessage;
}

export interface SignalAddress {
  readonly workspaceId: string;
  /** The signal reaches the connected holders of this key who may read its module. */
  readonly key: string;
  readonly senderId?: string;
}

/** Connects commits and signals, from any process, to the sockets of this one. */
export class Feed {
  private readonly processId = randomUUID();
  private readonly workspaceFeeds = new Map<string, WorkspaceFeed>();
  private readonly pollTimer = setInterval(() => this.wakeAll(), POLL_INTERVAL_MS);

  constructor(private readonly foundation: Foundation) {
    foundation.channels.onReconnect(() => this.wakeAll());
    foundation.channels.subscribe(COMMIT_TOPIC, (message) => {
      const notice = message as CommitNotice;
      if (notice.processId !== this.processId) this.workspaceFeeds.get(notice.workspaceId)?.wake();
    });
    foundation.channels.subscribe(SIGNAL_TOPIC, (message) => {
      const notice = message as SignalNotice;
      if (notice.processId !== this.processId) this.deliverSignal(notice);
    });
  }

  /** Follows the workspace's log until each call is matched by `releaseWorkspaceFeed`. */
  acquireWorkspaceFeed(workspaceId: string): WorkspaceFeed {
    const workspaceFeed = getOrCreate(this.workspaceFeeds, workspaceId, () =>
      this.createWorkspaceFeed(workspaceId),
    );
    workspaceFeed.memberCount += 1;
    return workspaceFeed;
  }

  releaseWorkspaceFeed(workspaceFeed: WorkspaceFeed): void {
    workspaceFeed.memberCount -= 1;
    if (workspaceFeed.memberCount === 0) this.deleteWorkspaceFeed(workspaceFeed);
  }

  /** Wakes the other processes when the transaction that runs it commits. */
  buildWakeStatement(workspaceId: string): Statement {
    return buildPublishStatement(COMMIT_TOPIC, {
      processId: this.processId,
      workspaceId,
    } satisfies CommitNotice);
  }

  publishCommit(workspaceId: string, commit: Commit): void {
    this.workspaceFeeds.get(workspaceId)?.publishCommit(commit);
  }

  async sendSignal<TPayload>(
    address: SignalAddress,
    signal: Signal<TPayload>,
    payload: TPayload,
  ): Promise<void> {
    const notice: SignalNotice = {
      processId: this.processId,
      workspaceId: address.workspaceId,
      module: signal.module,
      key: address.key,
      message: { type: 'signal', name: signal.name, payload, senderId: address.senderId ?? null },
    };

    this.deliverSignal(notice);
    await this.foundation.channels.publish(SIGNAL_TOPIC, notice);
  }

  close(): void {
    clearInterval(this.pollTimer);
  }

  private createWorkspaceFeed(workspaceId: string): WorkspaceFeed {
    const workspaceFeed = new WorkspaceFeed(this.foundation, workspaceId);
    // Otherwise every socket that arrives before the last failed one has closed would fail too.
    workspaceFeed.ready.catch(() => this.deleteWorkspaceFeed(workspaceFeed));
    return workspaceFeed;
  }

  private deleteWorkspaceFeed(workspaceFeed: WorkspaceFeed): void {
    const { workspaceId } = workspaceFeed;
    if (this.workspaceFeeds.get(workspaceId) === workspaceFeed) this.workspaceFeeds.delete(workspaceId);
  }

  private deliverSignal({ workspaceId, module, key, message }: SignalNotice): void {
    const text = JSON.stringify(message);

    for (const member of this.workspaceFeeds.get(workspaceId)?.listMembers(key) ?? []) {
      member.runWhenCurrent(() => {
        if (member.viewer.keys.has(key) && hasLevel(member.viewer, module, 'read')) member.sendText(text);
      });
    }
  }

  private wakeAll(): void {
    for (const workspaceFeed of this.workspaceFeeds.values()) workspaceFeed.wake();
  }
}
