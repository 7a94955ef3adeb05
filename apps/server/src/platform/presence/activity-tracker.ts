import { getOrCreate } from '@atrium/domain/engine/collections';
import type { Signal } from '@atrium/domain/engine/signal';
import { raiseEvent } from '@atrium/domain/engine/writes';
import { topicShown } from '@atrium/domain/presence/events';
import type { Activity } from '@atrium/domain/presence/signals';
import { chunk } from 'es-toolkit';

import { BatchQueue } from '../batch-queue.ts';
import { buildBatchPublishStatement } from '../db/channels.ts';
import type { Foundation } from '../foundation.ts';
import type { TransactionRunner } from '../rows/transaction-runner.ts';
import { buildInvalidationStatement, PresenceBroadcaster } from './broadcaster.ts';
import { buildLeaseStatement } from './queries.ts';
import { serializeSignal } from './serialize-signal.ts';
import { type LeaseUpdate, type ReportingSocket, SocketTabs } from './socket-tabs.ts';

const SOCKET_MESSAGE_TOPIC = 'socketMessage';

/** Keeps a forwarded message within the 8,000 bytes of a `NOTIFY`. */
const MAX_SOCKETS_PER_MESSAGE = 80;

interface SocketMessage {
  readonly socketIds: readonly string[];
  readonly text: string;
}

export interface AddressedPayload<TPayload> {
  /** From tab leases. The sockets can be on any process. */
  readonly socketIds: readonly string[];
  readonly payload: TPayload;
}

/** Shares what the tabs of this process report with every process, and reaches their sockets by id. */
export class ActivityTracker {
  private readonly tabsBySocket = new Map<ReportingSocket, SocketTabs>();
  private readonly socketsById = new Map<string, ReportingSocket>();
  private readonly broadcaster: PresenceBroadcaster;
  private readonly leaseQueue: BatchQueue<LeaseUpdate>;

  constructor(
    private readonly foundation: Foundation,
    private readonly runTransaction: TransactionRunner,
  ) {
    this.broadcaster = new PresenceBroadcaster(foundation);
    this.leaseQueue = new BatchQueue(foundation.logger, (workspaceId, updates) =>
      this.storeLeases(workspaceId, updates),
    );
    foundation.channels.subscribe(SOCKET_MESSAGE_TOPIC, (message) =>
      this.deliverLocally(message as SocketMessage),
    );
  }

  reportActivity(socket: ReportingSocket, activity: Activity): void {
    const storeLease = (update: LeaseUpdate): void =>
      this.leaseQueue.addItem(socket.identity.workspaceId, update);
    const tabs = getOrCreate(
      this.tabsBySocket,
      socket,
      () => new SocketTabs(socket, this.broadcaster, storeLease),
    );

    this.socketsById.set(tabs.socketId, socket);
    tabs.reportActivity(activity, this.getTimestamp());
  }

  removeSocket(socket: ReportingSocket): void {
    const tabs = this.tabsBySocket.get(socket);
    if (!tabs) return;

    this.tabsBySocket.delete(socket);
    this.socketsById.delete(tabs.socketId);
    tabs.removeAllTabs(this.getTimestamp());
  }

  /** Checks no access. It costs one query if any socket is on another process, and otherwise none. */
  async sendSignals<TPayload>(
    signal: Signal<TPayload>,
    payloads: readonly AddressedPayload<NoInfer<TPayload>>[],
  ): Promise<void> {
    const forwardedMessages = payloads.flatMap(({ socketIds, payload }): SocketMessage[] => {
      if (socketIds.length === 0) return [];

      const text = serializeSignal(signal, payload);
      this.deliverLocally({ socketIds, text });
      const remoteIds = socketIds.filter((socketId) => !this.socketsById.has(socketId));
      return chunk(remoteIds, MAX_SOCKETS_PER_MESSAGE).map((chunkIds) => ({ socketIds: chunkIds, text }));
    });
    if (forwardedMessages.length === 0) return;

    await this.foundation.database.query(buildBatchPublishStatement(SOCKET_MESSAGE_TOPIC, forwardedMessages));
  }

  async close(): Promise<void> {
    for (const socket of this.tabsBySocket.keys()) this.removeSocket(socket);
    await Promise.all([this.leaseQueue.close(), this.broadcaster.close()]);
  }

  private deliverLocally({ socketIds, text }: SocketMessage): void {
    for (const socketId of socketIds) this.socketsById.get(socketId)?.transport.sendText(text);
  }

  private storeLeases(workspaceId: string, updates: readonly LeaseUpdate[]): Promise<void> {
    const leases = updates.map((update) => update.lease);
    const userIds = leases.map((lease) => lease.userId);

    return this.runTransaction({ workspaceId, module: 'tabLeases' }, async (transaction) => {
      const events = updates.flatMap(({ lease: { userId }, newTopics }) =>
        newTopics.map((topic) => raiseEvent(topicShown, { userId, topic, shownAt: transaction.now })),
      );
      await Promise.all([
        transaction.query(buildLeaseStatement(leases)),
        transaction.query(buildInvalidationStatement(workspaceId, userIds)),
        transaction.write(events),
      ]);
    });
  }

  private getTimestamp(): string {
    return this.foundation.ports.getCurrentTime().toISOString();
  }
}
