import type { Viewer } from '@atrium/domain/engine/access';
import { getOrCreate } from '@atrium/domain/engine/collections';
import type { RowRecord } from '@atrium/domain/engine/kind';
import type { Registry } from '@atrium/domain/engine/registry';
import { createNanoEvents } from 'nanoevents';

import { OptimisticStore, type TouchedRows } from './optimistic-store.ts';
import { listPendingEntries } from './outbox.ts';
import { applyOptimistically, dryRunEntry } from './replay.ts';
import {
  applyEntries,
  type DeviceState,
  EMPTY_STATE,
  getPosition,
  hasRowChanges,
  listPatchEntries,
  type OutboxEntry,
  type Update,
} from './state.ts';
import { StorageQueue } from './storage-queue.ts';
import type { DeviceStorage, RecordScope } from './storage.ts';

export const READ_BATCH_SIZE = 2500;

export type AccountIds = Pick<Viewer, 'userId' | 'workspaceId'>;

interface ReplicaEvents {
  /** Rows, the state or the set of loaded scopes changed. */
  change: (touchedRows: TouchedRows) => void;
  scopeLoaded: (scope: RecordScope, records: readonly RowRecord[]) => void;
  stored: (updates: readonly Update[]) => void;
  storageError: (error: unknown) => void;
}

function getScopeKey({ kind, partition, id }: RecordScope): string {
  return `${kind}/${partition ?? '*'}/${id ?? '*'}`;
}

/** One tab's view of the account: the stored state, the rows loaded so far, and pending commands replayed over them. */
export class Replica {
  readonly events = createNanoEvents<ReplicaEvents>();
  readonly store = new OptimisticStore();
  readonly storage: StorageQueue;
  state: DeviceState = EMPTY_STATE;
  /** Includes the keys that pending commands grant. */
  viewer: Viewer;
  private confirmedViewer: Viewer;
  private readonly kindNames: readonly string[];
  private readonly loadedScopeKeys = new Set<string>();
  private readonly scopeLoads = new Map<string, Promise<void>>();
  private readonly updateRecorders = new Set<Update[]>();
  private replayedEntries: readonly OutboxEntry[] = [];
  /** Counts the times that the rows in memory were dropped. */
  private resetCount = 0;

  constructor(
    readonly registry: Registry,
    account: AccountIds,
    storage: DeviceStorage,
  ) {
    this.confirmedViewer = {
      userId: account.userId,
      workspaceId: account.workspaceId,
      keys: new Set(),
      rights: {},
    };
    this.viewer = this.confirmedViewer;
    this.kindNames = registry.kinds.map((kind) => kind.name);
    this.storage = new StorageQueue(storage, registry, {
      onStored: (updates) => this.events.emit('stored', updates),
      onWriteError: (error) => this.events.emit('storageError', error),
    });
  }

  /** Applies `update` at once, and stores it in the background. */
  commit(update: Update): void {
    this.storage.write(update);
    this.applyStored(update);
  }

  /** Applies an update without storing it, because another tab did. */
  applyStored(update: Update): void {
    for (const recorder of this.updateRecorders) recorder.push(update);
    this.rebase(applyEntries(this.state, listPatchEntries(update.patch)), [update]);
  }

  /** Reads the state from storage. If the stored rows have moved on, those in memory are dropped and load again. */
  restore(): Promise<void> {
    return this.readStorage(
      (storage) => storage.readEntries(),
      (entries, laterUpdates) => {
        const state = applyEntries(EMPTY_STATE, [
          ...entries,
          ...laterUpdates.flatMap(({ patch }) => listPatchEntries(patch)),
        ]);
        if (getPosition(state).revision === getPosition(this.state).revision) return this.rebase(state, []);

        this.loadedScopeKeys.clear();
        this.resetCount += 1;
        this.rebase(state, [{ clearedKinds: this.kindNames, patch: {} }]);
      },
    );
  }

  isLoaded(scope: RecordScope): boolean {
    return (
      this.loadedScopeKeys.has(getScopeKey({ kind: scope.kind })) ||
      this.loadedScopeKeys.has(getScopeKey(scope))
    );
  }

  /** Never rejects: after a failed read, the scope counts as loaded and the failure is reported. */
  loadScope(scope: RecordScope): Promise<void> {
    if (this.isLoaded(scope)) return Promise.resolve();

    return getOrCreate(this.scopeLoads, getScopeKey(scope), () =>
      this.registry.getKind(scope.kind).paging ? this.loadPagedScope(scope) : this.loadWholeKind(scope.kind),
    );
  }

  /** For a kind that syncs whole, loads the rows that follow `after` in storage order, to show before the rest. */
  loadFirstRows(kind: string, limit: number, after = ''): Promise<void> {
    return this.readRecords(
      (storage) => storage.readRange({ kind, orderBy: 'partition', after, limit }),
      (_records, updates) => this.rebase(this.state, updates),
    );
  }

  private loadPagedScope(scope: RecordScope): Promise<void> {
    return this.readRecords(
      (storage) => storage.readRecords(scope),
      (records, updates) => {
        this.markLoaded(scope);
        this.rebase(this.state, updates);
        this.events.emit('scopeLoaded', scope, records);
      },
    );
  }

  /** Reads in batches, so that a large kind blocks neither input nor other reads and writes. */
  private async loadWholeKind(kind: string): Promise<void> {
    let cursor = { after: '', resetCount: this.resetCount };

    while (!this.isLoaded({ kind })) {
      const { resetCount } = this;
      const after = cursor.resetCount === resetCount ? cursor.after : '';

      await this.readRecords(
        (storage) => storage.readRange({ kind, orderBy: 'id', after, limit: READ_BATCH_SIZE }),
        (records, updates) => {
          cursor = { after: records.at(-1)?.row.id ?? '', resetCount };
          if (records.length < READ_BATCH_SIZE && resetCount === this.resetCount) this.markLoaded({ kind });
          this.rebase(this.state, updates);
        },
      );
    }
  }

  private markLoaded(scope: RecordScope): void {
    this.scopeLoads.delete(getScopeKey(scope));
    this.loadedScopeKeys.add(getScopeKey(scope));
  }

  /** `merge` gets the records, and the updates that bring memory up to date with them. */
  private readRecords(
    read: (storage: DeviceStorage) => Promise<RowRecord[]>,
    merge: (records: readonly RowRecord[], updates: readonly Update[]) => void,
  ): Promise<void> {
    const readOrReport = (storage: DeviceStorage): Promise<RowRecord[]> =>
      read(storage).catch((error: unknown) => {
        this.events.emit('storageError', error);
        return [];
      });

    return this.readStorage(readOrReport, (records, laterUpdates) =>
      merge(records, [{ records, patch: {} }, ...laterUpdates]),
    );
  }

  /** `merge` also gets the updates that were applied while the read waited, since its result may predate them. */
  private async readStorage<TResult>(
    read: (storage: DeviceStorage) => Promise<TResult>,
    merge: (result: TResult, laterUpdates: readonly Update[]) => void,
  ): Promise<void> {
    const laterUpdates: Update[] = [];
    this.updateRecorders.add(laterUpdates);

    try {
      merge(await this.storage.read(read), laterUpdates);
    } finally {
      this.updateRecorders.delete(laterUpdates);
    }
  }

  private rebase(state: DeviceState, rowUpdates: readonly Update[]): void {
    const { access } = state.device;
    const hasAccessChanged = access !== this.state.device.access;
    if (hasAccessChanged) {
      this.confirmedViewer = {
        ...this.confirmedViewer,
        keys: new Set(access?.keys),
        rights: access?.rights ?? {},
      };
    }
    this.state = state;

    // A replay gives every pending row a new identity, which renders its screens again.
    const entries = listPendingEntries(state.outbox);
    const hasReplayedPrefix = this.replayedEntries.every(({ id }, index) => id === entries[index]?.id);
    if (hasAccessChanged || !hasReplayedPrefix || rowUpdates.some(hasRowChanges)) {
      this.store.rollBack();
      for (const update of rowUpdates) this.store.applyConfirmed(update, this.kindNames);
      this.viewer = this.confirmedViewer;
      this.replayEntries(entries);
    } else {
      this.replayEntries(entries.slice(this.replayedEntries.length));
    }

    this.replayedEntries = entries;
    this.events.emit('change', this.store.takeTouchedRows());
  }

  /** A command that no longer applies shows nothing. It is still sent, and the server decides. */
  private replayEntries(entries: readonly OutboxEntry[]): void {
    for (const entry of entries) {
      const { changes, scopes } = dryRunEntry(this.registry, this.store, this.viewer, entry);
      this.viewer = applyOptimistically(this.store, this.viewer, changes);

      for (const scope of scopes) {
        if (!this.isLoaded(scope)) void this.loadScope(scope);
      }
    }
  }
}
