import type { Row, RowKind } from '@atrium/domain/engine/kind';
import type { SyncClient } from '@atrium/sync/client';
import { useMemo } from 'react';

import { useClient } from './client.ts';
import { type FilterEntry, updateFilterIndex } from './filter-index.ts';
import { type LoadState, useRows } from './rows.ts';

/** Outlives screens, so that a list or picker that opens again has nothing to fold or sort. */
const indexesByClient = new WeakMap<SyncClient, Map<RowKind, FilterEntry<Row>[]>>();

function refreshIndex<TRow extends Row>(
  client: SyncClient,
  kind: RowKind<TRow>,
  rows: readonly TRow[],
): FilterEntry<TRow>[] {
  const indexes = indexesByClient.get(client) ?? new Map<RowKind, FilterEntry<Row>[]>();
  const previous = (indexes.get(kind) ?? []) as FilterEntry<TRow>[];
  const entries = updateFilterIndex(previous, rows, (row) => kind.getSearchText?.(row));

  indexesByClient.set(client, indexes.set(kind, entries));
  return entries;
}

/** All rows of a searchable kind that syncs whole, sorted by title and ready for `filterEntries`. */
export function useFilterIndex<TRow extends Row>(
  kind: RowKind<TRow>,
): LoadState & { entries: readonly FilterEntry<TRow>[] } {
  const client = useClient();
  const { rows, isLoaded, isComplete } = useRows(kind);
  const entries = useMemo(() => refreshIndex(client, kind, rows), [client, kind, rows]);

  return { entries, isLoaded, isComplete };
}
