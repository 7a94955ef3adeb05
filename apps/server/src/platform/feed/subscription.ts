import type { Viewer } from '@atrium/domain/engine/access';
import { ProblemError } from '@atrium/domain/engine/problem';
import type { FeedCursor, Frame, PageRequest } from '@atrium/domain/engine/protocol';

import { readAsCaller } from '../auth/callers.ts';
import type { Identity } from '../auth/tokens.ts';
import { readAcknowledgement } from '../commands/devices.ts';
import type { WorkspaceConnection } from '../db/database.ts';
import type { Platform } from '../platform.ts';
import { selectAccompanyingRecords, selectPage } from '../rows/select.ts';
import { type DeviceState, readCatchUpFrame } from './catch-up.ts';
import { deliverDelta, getDeviceKey } from './delivery.ts';
import type { Delta } from './delta.ts';
import type { FeedMember, WorkspaceFeed } from './workspace-feed.ts';

const MAX_PENDING_READ_COUNT = 100;

export interface Subscriber {
  readonly identity: Identity;
  readonly deviceId: string;
  sendText(text: string): void;
  /** Resolves once the text has left the send buffer. */
  sendAndDrain(text: string): Promise<void>;
  closeWithError(error: unknown): void;
}

type IdentifiedPageRequest = PageRequest & { readonly id: number };

/**
 * One socket's position in the feed. It is either live, and gets deltas as they happen, or paused
 * while it reads a snapshot. Pages are read that way too, so a late page cannot revive a deleted row.
 */
export class Subscription implements FeedMember {
  viewer: Viewer;
  private cursor: FeedCursor | null;
  private readonly workspaceFeed: WorkspaceFeed;
  private bufferedDeltas: Delta[] = [];
  private deferredActions: (() => void)[] = [];
  private lastRead: Promise<unknown>;
  private pendingReadCount = 0;
  private isFollowing = false;
  private isClosed = false;

  constructor(
    private readonly platform: Platform,
    private readonly subscriber: Subscriber,
    state: DeviceState,
  ) {
    const { userId, workspaceId } = subscriber.identity;
    this.viewer = { userId, workspaceId, keys: new Set(), rights: state.rights };
    this.cursor = state.cursor;
    this.workspaceFeed = platform.feed.acquireWorkspaceFeed(workspaceId);
    this.workspaceFeed.addKeys(this, [getDeviceKey(subscriber.deviceId)]);
    this.lastRead = this.workspaceFeed.ready.catch((error: unknown) => subscriber.closeWithError(error));
    this.resynchronize();
  }

  get isPaused(): boolean {
    return this.pendingReadCount > 0;
  }

  get sequence(): number {
    return this.cursor?.sequence ?? 0;
  }

  sendText(text: string): void {
    this.subscriber.sendText(text);
  }

  bufferDelta(delta: Delta): void {
    this.bufferedDeltas.push(delta);
  }

  runWhenCurrent(action: () => void): void {
    if (this.isPaused) this.deferredActions.push(action);
    else action();
  }

  resynchronize(): void {
    this.enqueueRead(() => this.sendCatchUp());
  }

  /** A failed page rejects, and leaves the socket open. */
  async sendPage(request: IdentifiedPageRequest): Promise<void> {
    if (this.pendingReadCount >= MAX_PENDING_READ_COUNT) {
      throw new ProblemError(
        'rate_limited',
        `At most ${MAX_PENDING_READ_COUNT} pages may be requested at once.`,
      );
    }
    await new Promise((resolve, reject) =>
      this.enqueueRead(() => this.sendCatchUp(request).then(resolve, reject)),
    );
  }

  /** The cursor that the device is at once it has applied every frame sent so far. */
  getCurrentCursor(): FeedCursor | null {
    const feedCursor = this.workspaceFeed.cursor;
    const isLive = this.isFollowing && !this.isPaused;
    return isLive && feedCursor && feedCursor.sequence > this.sequence ? feedCursor : this.cursor;
  }

  close(): void {
    this.isClosed = true;
    this.workspaceFeed.removeKeys(this, [...this.viewer.keys, getDeviceKey(this.subscriber.deviceId)]);
    this.workspaceFeed.pausedMembers.delete(this);
    this.platform.feed.releaseWorkspaceFeed(this.workspaceFeed);
  }

  private enqueueRead(read: () => Promise<void>): void {
    if (this.isClosed) return;

    this.cursor = this.getCurrentCursor();
    this.pendingReadCount += 1;
    this.workspaceFeed.pausedMembers.add(this);

    this.lastRead = this.lastRead
      .then(async () => {
        if (!this.isClosed) await read();
        this.pendingReadCount -= 1;
        if (!this.isClosed && !this.isPaused) this.resume();
      })
      .catch((error: unknown) => this.subscriber.closeWithError(error));
  }

  private async sendCatchUp(pageRequest?: IdentifiedPageRequest): Promise<void> {
    const { identity, deviceId } = this.subscriber;
    const { registry } = this.platform;

    const [viewer, frame] = await readAsCaller(this.platform, identity, async (connection, caller) => {
      const [catchUp, acknowledgement, page] = await Promise.all([
        readCatchUpFrame(
          { connection, registry, viewer: caller },
          { cursor: this.cursor, rights: this.viewer.rights },
        ),
        readAcknowledgement(connection, deviceId),
        pageRequest && this.readPage(connection, caller, pageRequest),
      ]);
      return [caller, { ...catchUp, acknowledgement, page } satisfies Frame] as const;
    });
    if (this.isClosed) return;

    if (viewer !== this.viewer) {
      this.workspaceFeed.removeKeys(this, this.viewer.keys);
      this.workspaceFeed.addKeys(this, viewer.keys);
      this.viewer = viewer;
    }
    this.cursor = frame.cursor;
    this.isFollowing = true;
    this.bufferedDeltas = this.bufferedDeltas.filter(
      (delta) => delta.cursor.sequence > frame.cursor.sequence,
    );
    // Staying paused keeps a slow network from being dropped for the size of the pages that it asked for.
    await this.subscriber.sendAndDrain(JSON.stringify(frame));
  }

  private async readPage(
    connection: WorkspaceConnection,
    viewer: Viewer,
    request: IdentifiedPageRequest,
  ): Promise<Frame['page']> {
    const { registry } = this.platform;
    const { records, next } = await selectPage(connection, registry.getKind(request.kind), viewer, request);
    const children = await selectAccompanyingRecords(connection, registry, viewer, records);

    return { id: request.id, records: [...records, ...children], next };
  }

  private resume(): void {
    const deltas = this.bufferedDeltas;
    if (deltas.some((delta) => delta.accessChanges.some(({ subject }) => this.viewer.keys.has(subject)))) {
      // The buffered deltas were never delivered, so the next read must start from the device's own cursor.
      this.isFollowing = false;
      this.resynchronize();
      return;
    }

    this.workspaceFeed.pausedMembers.delete(this);
    this.bufferedDeltas = [];
    const deviceKey = getDeviceKey(this.subscriber.deviceId);
    for (const delta of deltas.filter(({ cursor }) => cursor.sequence > this.sequence)) {
      deliverDelta(delta, (key) => (key === deviceKey || this.viewer.keys.has(key) ? [this] : []));
    }
    for (const action of this.deferredActions.splice(0)) action();
  }
}
