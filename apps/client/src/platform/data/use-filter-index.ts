import { getOrCreate } from '@atrium/domain/engine/collections';
import type { Row, RowKind } from '@atrium/domain/engine/kind';
import { createRowReader } from '@atrium/domain/engine/row-reader';
import type { Replica } from '@atrium/sync/store/replica';
import { useMemo } from 'react';

import { useClientState } from './client.ts';
import { type FilterEntry, FilterIndex } from './filter-index.ts';
import { type LoadState, useRow } from './rows.ts';

const NIL_ID = '00000000-0000-0000-0000-000000000000';
/** Enough for the first screen of a list. */
const FIRST_ROW_COUNT = 50;

/** Indexes are cached per replica, so a list or picker that mounts again does not fold or sort its rows. */
const indexesByReplica = new WeakMap<Replica, Map<RowKind, FilterIndex<Row>>>();

function createLiveIndex(replica: Replica, kind: RowKind): FilterIndex<Row> {
  const rows = createRowReader(replica.store);
  const index = new FilterIndex(
    (id) => rows.find(kind, id),
    (row) => kind.getSearchText?.(row),
  );

  index.invalidateRows(replica.store.listRecords(kind.name, {}).map((record) => record.row));
  replica.events.on('change', (touchedRows) => index.invalidateRows(touchedRows.get(kind.name) ?? []));
  if (!replica.isLoaded({ kind: kind.name })) void replica.loadFirstRows(kind.name, FIRST_ROW_COUNT);
  return index;
}

function getLiveIndex(replica: Replica, kind: RowKind): FilterIndex<Row> {
  const indexes = getOrCreate(indexesByReplica, replica, () => new Map());
  return getOrCreate(indexes, kind, () => createLiveIndex(replica, kind));
}

/** All rows of a searchable kind that syncs whole, sorted by title and ready for `filterEntries`. */
export function useFilterIndex<TRow extends Row>(
  kind: RowKind<TRow>,
): LoadState & { entries: readonly FilterEntry<TRow>[] } {
  // A query for an id that no row has loads the kind and tracks its sync, without listing it on each change.
  const { isLoaded, isComplete } = useRow(kind, NIL_ID);
  const entries = useClientState(({ replica }) => getLiveIndex(replica, kind).getEntries());

  return useMemo(
    () => ({ entries: entries as readonly FilterEntry<TRow>[], isLoaded, isComplete }),
    [entries, isLoaded, isComplete],
  );
}
