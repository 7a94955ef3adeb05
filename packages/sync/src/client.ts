import {
  assertAttachmentSize,
  type Attachment,
  buildAttachment,
  type FileMetadata,
} from '@atrium/domain/attachments/attachment';
import type { Command } from '@atrium/domain/engine/command';
import { createId } from '@atrium/domain/engine/ids';
import type { Row, RowKind } from '@atrium/domain/engine/kind';
import { MAX_INPUT_BYTES } from '@atrium/domain/engine/limits';
import { type Problem, ProblemError } from '@atrium/domain/engine/problem';
import { completeQuery, type RowQuery } from '@atrium/domain/engine/query';
import type { Registry } from '@atrium/domain/engine/registry';
import type { Signal } from '@atrium/domain/engine/signal';
import pLimit from 'p-limit';
import type { z } from 'zod';

import type { ApiClient } from './api/api-client.ts';
import { Coordinator, type CoordinatorOptions } from './coordinator.ts';
import type { SyncStatus } from './status.ts';
import { getCoverageKey } from './store/coverage.ts';
import { planEnqueue } from './store/entry-uploads.ts';
import type { FileStore } from './store/file-store.ts';
import { LiveQuery, type LiveQueryOptions } from './store/live-query.ts';
import { createEntry } from './store/outbox.ts';
import { dryRunEntry } from './store/replay.ts';
import { type AccountIds, Replica } from './store/replica.ts';
import type { DeviceStorage } from './store/storage.ts';

export interface SyncClientOptions extends CoordinatorOptions {
  readonly registry: Registry;
  readonly account: AccountIds;
  readonly storage: DeviceStorage;
  readonly getCurrentTime: () => Date;
}

/** One signed-in account on one device or tab. No method waits for the network. */
export class SyncClient {
  readonly api: ApiClient;
  readonly files: FileStore;
  readonly replica: Replica;
  private readonly coordinator: Coordinator;
  private readonly runInOrder = pLimit(1);

  private constructor(private readonly options: SyncClientOptions) {
    this.api = options.api;
    this.files = options.files;
    this.replica = new Replica(options.registry, options.account, options.storage);
    this.coordinator = new Coordinator(this.replica, options);
  }

  /** Resolves once the stored state is read. It connects in the background. */
  static async open(options: SyncClientOptions): Promise<SyncClient> {
    const client = new SyncClient(options);
    await client.coordinator.start();
    return client;
  }

  get status(): SyncStatus {
    return this.coordinator.status;
  }

  /** Calls `notify` whenever the status, the state or any row may have changed. */
  readonly subscribe = (notify: () => void): (() => void) => {
    const unsubscribers = [
      this.replica.events.on('change', notify),
      this.coordinator.events.on('status', notify),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  };

  createQuery<TRow extends Row>(
    kind: RowKind<TRow>,
    options: LiveQueryOptions<NoInfer<TRow>> = {},
  ): LiveQuery<TRow> {
    return new LiveQuery(this.replica, kind, options, {
      demandPage: (demand) => this.coordinator.runOnLeader({ type: 'fetchPage', demand }),
      onStatusChange: (listener) => this.coordinator.events.on('status', listener),
    });
  }

  /** Fetches the first page of a query in the background, unless the device already has it. */
  prefetchPage<TRow extends Row>(
    kind: RowKind<TRow>,
    partialQuery: RowQuery<NoInfer<TRow>>,
    limit: number,
  ): void {
    const query = completeQuery(kind, partialQuery);
    if (this.replica.state.coverage[getCoverageKey(kind.name, query)]) return;

    this.coordinator.runOnLeader({ type: 'prefetchPage', demand: { kind: kind.name, query, limit } });
  }

  /**
   * Shows the command's result and queues it for the server, in call order.
   * Rejects with a `ProblemError`, and queues nothing, if the device can already tell that it would be refused.
   */
  dispatch<TSchema extends z.ZodType>(command: Command<TSchema>, input: z.input<TSchema>): Promise<void> {
    return this.runInOrder(() => this.enqueueCommand(command.name, input));
  }

  /** Queues a failed command again, after those that are pending. */
  retryEntry(entryId: string): void {
    const { outbox } = this.replica.state;
    const failedEntry = outbox[entryId];
    if (!failedEntry?.problem) return;

    const { name, input, uploads, rowIds } = failedEntry;
    const entry = { ...createEntry(outbox, name, input, this.getTimestamp()), uploads, rowIds };
    this.replica.commit({ patch: { outbox: { [entryId]: null, [entry.id]: entry } } });
  }

  discardEntry(entryId: string): void {
    if (this.replica.state.outbox[entryId]?.problem) {
      this.replica.commit({ patch: { outbox: { [entryId]: null } } });
    }
  }

  /**
   * Keeps the temporary file at `uri` on the device, until `releaseFile` or until
   * a dispatched command that holds the returned attachment has left the outbox.
   */
  async stageFile(uri: string, metadata: FileMetadata): Promise<Attachment> {
    assertAttachmentSize(metadata.size, metadata.name);

    const attachment = buildAttachment(this.replica.viewer.workspaceId, createId(), metadata);
    await this.files.saveFile(attachment.id, uri).catch(() => {
      throw new ProblemError(
        'storage_full',
        `Can't read ${metadata.name}, or this device has no space for it.`,
      );
    });
    this.replica.commit({ patch: { files: { [attachment.id]: 'draft' } } });
    return attachment;
  }

  releaseFile(attachmentId: string): void {
    this.replica.commit({ patch: { files: { [attachmentId]: 'released' } } });
  }

  /** Parks the command that waits for this upload as failed. */
  cancelUpload(attachmentId: string): void {
    this.coordinator.runOnLeader({ type: 'cancelUpload', attachmentId });
  }

  /** Stores JSON that stays on the device, such as a draft. `null` deletes it. */
  setLocalValue(key: string, value: unknown): void {
    if (value === (this.replica.state.values[key] ?? null)) return;
    this.replica.commit({ patch: { values: { [key]: value } } });
  }

  /** Dropped when offline. */
  sendSignal<TPayload>(signal: Signal<TPayload>, payload: TPayload): void {
    this.coordinator.runOnLeader({ type: 'sendSignal', name: signal.name, payload });
  }

  onSignal<TPayload>(
    signal: Signal<TPayload>,
    handleSignal: (payload: TPayload, senderId: string | null) => void,
  ): () => void {
    return this.coordinator.events.on('signal', ({ name, payload, senderId }) => {
      if (name === signal.name) handleSignal(payload as TPayload, senderId);
    });
  }

  /** Reports each socket that opens or closes, starting with the current one. State that lives on a socket is sent again then. */
  onConnectionChange(handleChange: (isOnline: boolean) => void): () => void {
    let reportedId: string | undefined;
    const reportChange = (): void => {
      const currentId = this.status.connection === 'online' ? this.status.connectionId : undefined;
      if (currentId === reportedId) return;

      reportedId = currentId;
      handleChange(currentId !== undefined);
    };

    reportChange();
    return this.coordinator.events.on('status', reportChange);
  }

  /** Call it when the network changes, since a dead socket takes long to notice. */
  reconnect(): void {
    this.coordinator.runOnLeader({ type: 'reconnect' });
  }

  /** Sets `status.endProblem` in every tab. */
  endSession(endProblem: Problem): void {
    this.coordinator.broadcastStatus({ connection: 'offline', endProblem });
  }

  async close(mode: 'keep' | 'destroy'): Promise<void> {
    this.coordinator.stop();
    await Promise.all([
      this.replica.storage.close(mode).finally(() => this.options.tabs.close()),
      mode === 'destroy' ? this.files.destroy() : undefined,
    ]);
  }

  private async enqueueCommand(name: string, input: unknown): Promise<void> {
    const json = JSON.stringify(input);
    if (new TextEncoder().encode(json).length > MAX_INPUT_BYTES) {
      throw new ProblemError('too_large', 'This is too large to save.');
    }

    const { replica } = this;
    for (;;) {
      const entry = createEntry(replica.state.outbox, name, JSON.parse(json), this.getTimestamp());
      const dryRun = dryRunEntry(replica.registry, replica.store, replica.viewer, entry);
      const missingScopes = dryRun.scopes.filter((scope) => !replica.isLoaded(scope));

      if (missingScopes.length === 0) {
        if ('error' in dryRun) throw dryRun.error;

        const command = replica.registry.getCommand(name);
        return replica.commit({ patch: planEnqueue(replica.state, command, entry, dryRun.changes) });
      }
      await Promise.all(missingScopes.map((scope) => replica.loadScope(scope)));
    }
  }

  private getTimestamp(): string {
    return this.options.getCurrentTime().toISOString();
  }
}
