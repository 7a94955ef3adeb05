import { getPartition } from '@atrium/domain/engine/kind';
import type { Registry } from '@atrium/domain/engine/registry';
import pLimit from 'p-limit';

import { listPatchEntries, type Update } from './state.ts';
import type { DeviceStorage, StorageBatch } from './storage.ts';

const RETRY_DELAY_MS = 1000;

interface StorageListener {
  onStored(updates: readonly Update[]): void;
  onWriteError(error: unknown): void;
}

/** Runs reads and writes in call order. Updates that arrive during a write share the next transaction. */
export class StorageQueue {
  private readonly runInOrder = pLimit(1);
  private unstoredUpdates: Update[] = [];
  private writingUpdates: readonly Update[] = [];
  private isClosing = false;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly registry: Registry,
    private readonly listener: StorageListener,
  ) {}

  /** Never settles if the queue closes first, so that nothing acts on a closed device. */
  read<TResult>(read: (storage: DeviceStorage) => Promise<TResult>): Promise<TResult> {
    return this.isClosing ? new Promise(() => {}) : this.runInOrder(() => read(this.storage));
  }

  write(update: Update): void {
    if (this.isClosing) return;

    this.unstoredUpdates.push(update);
    if (this.unstoredUpdates.length === 1) void this.runInOrder(() => this.writeUntilStored());
  }

  /** Whether closing the app now would lose a draft or a command. Rows can be fetched again. */
  hasUnstoredWork(): boolean {
    return [...this.writingUpdates, ...this.unstoredUpdates].some(
      ({ patch }) => patch.values !== undefined || Object.values(patch.outbox ?? {}).some(Boolean),
    );
  }

  /** Resolves once every update so far is stored. */
  async flush(): Promise<void> {
    await this.read(() => Promise.resolve());
  }

  close(mode: 'keep' | 'destroy'): Promise<void> {
    this.isClosing = true;
    return this.runInOrder(() => (mode === 'keep' ? this.storage.close() : this.storage.destroy()));
  }

  /** Skipping a failed write would leave a hole behind the stored cursor, so it blocks the queue. */
  private async writeUntilStored(): Promise<void> {
    const updates = this.unstoredUpdates.splice(0);
    this.writingUpdates = updates;

    while (updates.length > 0) {
      try {
        await this.storage.writeBatches(updates.map((update) => this.toBatch(update)));
        this.writingUpdates = [];
        return this.listener.onStored(updates);
      } catch (error) {
        this.listener.onWriteError(error);
      }

      if (this.isClosing) {
        this.unstoredUpdates = [];
        return;
      }
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }

  private toBatch({ clearedKinds = [], eviction, removals = [], records = [], patch }: Update): StorageBatch {
    const storedRecords = records.map((record) => ({
      kind: record.kind,
      id: record.row.id,
      partition: getPartition(this.registry.getKind(record.kind), record.row),
      record,
    }));
    return { clearedKinds, eviction, removals, records: storedRecords, entries: listPatchEntries(patch) };
  }
}
