import { deleteFromGroup, getOrCreate } from '@atrium/domain/engine/collections';
import type { FeedCursor } from '@atrium/domain/engine/protocol';

import type { Foundation } from '../foundation.ts';
import { readLogHead, readDelta } from './change-log.ts';
import { deliverDelta, type Recipient } from './delivery.ts';
import type { Commit, Delta } from './delta.ts';

/** Two lanes can report their commits out of order. A gap that lasts longer is read from the log. */
const GAP_TIMEOUT_MS = 50;

export interface FeedMember extends Recipient {
  /** A paused member is reading from the database, and gets every delta through `bufferDelta`. */
  readonly isPaused: boolean;
  /** The member's device has everything up to this sequence. */
  readonly sequence: number;
  bufferDelta(delta: Delta): void;
  /** Defers `action` while the member is paused, since its access may be about to change. */
  runWhenCurrent(action: () => void): void;
  /** Pauses the member at once, and catches it up under its new access. */
  resynchronize(): void;
}

/** Follows one workspace's log on behalf of this process's sockets. */
export class WorkspaceFeed {
  readonly ready: Promise<void>;
  readonly pausedMembers = new Set<FeedMember>();
  memberCount = 0;
  /** Undefined until `ready`. */
  cursor: FeedCursor | undefined;
  private readonly membersByKey = new Map<string, Set<FeedMember>>();
  private readonly localCommits = new Map<number, Commit>();
  private gapTimer: NodeJS.Timeout | undefined;
  private isReading = true;
  private isBehind = false;

  constructor(
    private readonly foundation: Foundation,
    readonly workspaceId: string,
  ) {
    this.ready = this.readInitialCursor();
  }

  addKeys(member: FeedMember, keys: Iterable<string>): void {
    for (const key of keys) getOrCreate(this.membersByKey, key, () => new Set()).add(member);
  }

  removeKeys(member: FeedMember, keys: Iterable<string>): void {
    for (const key of keys) deleteFromGroup(this.membersByKey, key, member);
  }

  listMembers(key: string): FeedMember[] {
    return [...(this.membersByKey.get(key) ?? [])];
  }

  /** Delivers this process's own commit from memory, unless other commits came between. */
  publishCommit(commit: Commit): void {
    this.localCommits.set(commit.cursor.sequence, commit);
    this.dispatchLocalCommits();
  }

  wake(): void {
    this.clearGapTimer();
    this.isBehind = true;
    if (!this.isReading) void this.readUntilCurrent();
  }

  private async readInitialCursor(): Promise<void> {
    this.cursor = await this.foundation.database.readSnapshot(this.workspaceId, readLogHead);
    void this.readUntilCurrent();
  }

  private async readUntilCurrent(): Promise<void> {
    const { database, registry, logger } = this.foundation;
    this.isReading = true;

    try {
      while (this.isBehind && this.cursor) {
        this.isBehind = false;
        const { cursor } = this;
        const delta = await database.readSnapshot(this.workspaceId, (connection) =>
          readDelta(connection, registry, cursor),
        );
        if (delta.cursor.sequence > cursor.sequence) this.dispatchDelta(delta);
      }
    } catch (error) {
      logger.error({ err: error }, 'Reading the change log failed; the next poll retries');
      this.localCommits.clear();
    }
    this.isReading = false;
    this.dispatchLocalCommits();
  }

  private dispatchLocalCommits(): void {
    if (this.isReading || !this.cursor) return;

    for (const [sequence, commit] of [...this.localCommits].sort(([left], [right]) => left - right)) {
      if (sequence > this.cursor.sequence + 1) break;

      this.localCommits.delete(sequence);
      if (sequence > this.cursor.sequence) this.dispatchDelta(commit);
    }

    if (this.localCommits.size > 0) this.gapTimer ??= setTimeout(() => this.wake(), GAP_TIMEOUT_MS);
    else this.clearGapTimer();
  }

  private clearGapTimer(): void {
    clearTimeout(this.gapTimer);
    this.gapTimer = undefined;
  }

  private dispatchDelta(delta: Delta): void {
    for (const subject of new Set(delta.accessChanges.map((change) => change.subject))) {
      for (const member of this.listMembers(subject)) {
        if (!member.isPaused) member.resynchronize();
      }
    }
    for (const member of this.pausedMembers) member.bufferDelta(delta);

    const recipientsByKey = new Map<string, FeedMember[]>();
    const isRecipient = (member: FeedMember): boolean =>
      !member.isPaused && member.sequence < delta.cursor.sequence;
    deliverDelta(delta, (key) =>
      getOrCreate(recipientsByKey, key, () => this.listMembers(key).filter(isRecipient)),
    );
    this.cursor = delta.cursor;
  }
}
