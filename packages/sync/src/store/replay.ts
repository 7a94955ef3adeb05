import { canRead, type Viewer } from '@atrium/domain/engine/access';
import type { RowChange } from '@atrium/domain/engine/change-set';
import { runToCompletion } from '@atrium/domain/engine/coroutine';
import { executeCommand } from '@atrium/domain/engine/execute';
import { parseInput } from '@atrium/domain/engine/input';
import type { RecordSource } from '@atrium/domain/engine/record-store';
import type { Registry } from '@atrium/domain/engine/registry';

import { getRecordScope } from './coverage.ts';
import type { OptimisticStore } from './optimistic-store.ts';
import type { OutboxEntry } from './state.ts';
import type { RecordScope } from './storage.ts';

export interface DryRun {
  /** Empty if the command threw `error`. */
  readonly changes: readonly RowChange[];
  readonly error?: unknown;
  /** What must be in memory for the result to be right. */
  readonly scopes: readonly RecordScope[];
}

/** Runs an outbox entry against the rows in memory, without changing them. */
export function dryRunEntry(
  registry: Registry,
  store: RecordSource,
  viewer: Viewer,
  entry: OutboxEntry,
): DryRun {
  const scopes: RecordScope[] = [];
  const source: RecordSource = {
    findRecord(kind, id) {
      const record = store.findRecord(kind, id);
      if (!record) scopes.push(getRecordScope(registry.getKind(kind), { id }));
      return record;
    },
    listRecords(kind, filter) {
      // Listing a paged kind by its parent, as a cascade does, must not read all its partitions.
      const scope = getRecordScope(registry.getKind(kind), filter);
      if (!registry.getKind(kind).paging || scope.partition !== undefined) scopes.push(scope);
      return store.listRecords(kind, filter);
    },
  };

  try {
    const command = registry.getCommand(entry.name);
    const invocation = {
      command,
      input: parseInput(command.input, entry.input),
      viewer,
      now: entry.createdAt,
    };
    return { changes: runToCompletion(executeCommand(registry, source, invocation)).changes, scopes };
  } catch (error) {
    return { changes: [], error, scopes };
  }
}

function applyKeyGrants(viewer: Viewer, changes: readonly RowChange[]): Viewer {
  let keys: Set<string> | undefined;

  for (const { kind, previous, next } of changes) {
    const revoked = previous && kind.getKeyGrant?.(previous.row);
    const granted = next && kind.getKeyGrant?.(next.row);
    if (revoked?.userId === viewer.userId) (keys ??= new Set(viewer.keys)).delete(revoked.key);
    if (granted?.userId === viewer.userId) (keys ??= new Set(viewer.keys)).add(granted.key);
  }
  return keys ? { ...viewer, keys } : viewer;
}

/** Shows `changes` as the server would, and returns the viewer with the keys that they grant or revoke. */
export function applyOptimistically(
  store: OptimisticStore,
  viewer: Viewer,
  changes: readonly RowChange[],
): Viewer {
  const nextViewer = applyKeyGrants(viewer, changes);

  for (const { kind, id, next } of changes) {
    store.setOptimistic(kind.name, id, next && canRead(nextViewer, kind.module, next) ? next : undefined);
  }
  return nextViewer;
}
