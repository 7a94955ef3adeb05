import type { Viewer } from '@atrium/domain/engine/access';
import { ProblemError } from '@atrium/domain/engine/problem';
import type { FeedCursor, Frame, PageRequest } from '@atrium/domain/engine/protocol';

import { readAsCaller } from '../auth/callers.ts';
import type { Identity } from '../auth/tokens.ts';
import { readAcknowledgement } from '../commands/devices.ts';
import type { WorkspaceConnection } from '../db/database.ts';
import type { Platform } from '../platform.ts';
import { selectAccompanyingRecords, selectPage } from '../rows/select.ts';
import { createEmptyFrame, type DeviceState, readCatchUpFrame } from './catch-up.ts';
import { deliverDelta, getDeviceKey } from './delivery.ts';
import type { Delta } from './delta.ts';
import type { FeedMember, WorkspaceFeed } from './workspace-feed.ts';

const MAX_PENDING_READ_COUNT = 100;
/** Pages share a snapshot until their frames have this length. The socket then drains before the next one. */
const MAX_SNAPSHOT_TEXT_LENGTH = 64 * 1024;

export interface Transport {
  sendText(text: string): void;
  /** Resolves once the text has left the send buffer. */
  sendAndDrain(text: string): Promise<void>;
  closeWithError(error: unknown): void;
}

export interface Subscriber {
  readonly identity: Identity;
  readonly deviceId: string;
  readonly transport: Transport;
}

interface WaitingPage {
  readonly id: number;
  readonly request: PageRequest;
  readonly resolve: () => void;
  readonly reject: (error: unknown) => void;
}

/**
 * One socket's position in the feed. It is either live, and gets deltas as they happen, or paused
 * while it reads a snapshot. Pages are read that way too, so a late page cannot revive a deleted row.
 */
export class Subscription implements FeedMember {
  viewer: Viewer;
  private cursor: FeedCursor | null;
  private readonly workspaceFeed: WorkspaceFeed;
  private readonly waitingPages: WaitingPage[] = [];
  private bufferedDeltas: Delta[] = [];
  private deferredActions: (() => void)[] = [];
  private lastRead: Promise<unknown>;
  private lastDrain: Promise<void> | undefined;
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
    this.lastRead = this.workspaceFeed.ready.catch((error: unknown) =>
      subscriber.transport.closeWithError(error),
    );
    this.resynchronize();
  }

  get isPaused(): boolean {
    return this.pendingReadCount > 0;
  }

  get sequence(): number {
    return this.cursor?.sequence ?? 0;
  }

  sendText(text: string): void {
    this.subscriber.transport.sendText(text);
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
  async sendPage(id: number, request: PageRequest): Promise<void> {
    if (this.pendingReadCount >= MAX_PENDING_READ_COUNT) {
      throw new ProblemError(
        'rate_limited',
        `At most ${MAX_PENDING_READ_COUNT} pages may be requested at once.`,
      );
    }
    await new Promise<void>((resolve, reject) => {
      this.waitingPages.push({ id, request, resolve, reject });
      this.enqueueRead(() => this.sendWaitingPages());
    });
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
        // Staying paused keeps a slow network from being dropped for the size of the pages that it asked for.
        await this.lastDrain;
        this.pendingReadCount -= 1;
        if (!this.isClosed && !this.isPaused) this.resume();
      })
      .catch((error: unknown) => this.subscriber.transport.closeWithError(error));
  }

  private sendCatchUp(): Promise<void> {
    return readAsCaller(this.platform, this.subscriber.identity, async (connection, viewer) => {
      this.sendFrame(viewer, await this.readCatchUp(connection, viewer));
    });
  }

  /** Reads the pages that wait now from one snapshot. The frame of the first also carries the catch-up. */
  private async sendWaitingPages(): Promise<void> {
    const pages = [...this.waitingPages];
    if (pages.length === 0) return;

    const sendPages = async (connection: WorkspaceConnection, viewer: Viewer): Promise<void> => {
      let emptyFrame: Frame | undefined;
      let sentLength = 0;

      for (const waitingPage of pages) {
        const [frame, page] = await Promise.all([
          emptyFrame ?? this.readCatchUp(connection, viewer),
          this.readPage(connection, viewer, waitingPage),
        ]);
        sentLength += this.sendFrame(viewer, { ...frame, page });
        this.waitingPages.shift()?.resolve();
        if (this.isClosed || sentLength >= MAX_SNAPSHOT_TEXT_LENGTH) return;

        emptyFrame = createEmptyFrame(frame.cursor);
      }
    };

    // The pages after a failed one keep waiting, each with a read of its own in the queue.
    await readAsCaller(this.platform, this.subscriber.identity, sendPages).catch((error: unknown) =>
      this.waitingPages.shift()?.reject(error),
    );
  }

  private async readCatchUp(connection: WorkspaceConnection, viewer: Viewer): Promise<Frame> {
    const [frame, acknowledgement] = await Promise.all([
      readCatchUpFrame(
        { connection, registry: this.platform.registry, viewer },
        { cursor: this.cursor, rights: this.viewer.rights },
      ),
      readAcknowledgement(connection, this.subscriber.deviceId),
    ]);
    return { ...frame, acknowledgement };
  }

  private async readPage(
    connection: WorkspaceConnection,
    viewer: Viewer,
    { id, request }: WaitingPage,
  ): Promise<Frame['page']> {
    const { registry } = this.platform;
    const { records, next } = await selectPage(connection, registry.getKind(request.kind), viewer, request);
    const children = await selectAccompanyingRecords(connection, registry, viewer, records);
    return { id, records: [...records, ...children], next };
  }

  /** Moves the subscription to the snapshot of `viewer` and `frame`. Returns the length of the text that it sent. */
  private sendFrame(viewer: Viewer, frame: Frame): number {
    if (this.isClosed) return 0;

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

    const text = JSON.stringify(frame);
    this.lastDrain = this.subscriber.transport.sendAndDrain(text);
    return text.length;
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
