import type { Row, RowKind } from '@atrium/domain/engine/kind';
import { DEFAULT_PAGE_SIZE } from '@atrium/domain/engine/limits';
import type { LiveQueryOptions, QueryResult } from '@atrium/sync/store/live-query';
import { useMemo, useState, useSyncExternalStore } from 'react';

import { useClient } from './client.ts';

export type LoadState = Pick<QueryResult<Row>, 'isLoaded' | 'isComplete'>;

/** Options for `useRows` that match and fetch nothing, for a query that is not needed yet. */
export const NO_ROWS = { where: { id: null } };

/** The one way for screens to read rows. It answers at once, and renders again as rows load or change. */
export function useRows<TRow extends Row>(
  kind: RowKind<TRow>,
  options: LiveQueryOptions<NoInfer<TRow>> = {},
): QueryResult<TRow> {
  const client = useClient();
  // Comparing the options by value lets callers write them inline.
  const optionsJson = JSON.stringify(options);
  const query = useMemo(
    () => client.createQuery(kind, JSON.parse(optionsJson) as LiveQueryOptions<TRow>),
    [client, kind, optionsJson],
  );

  return useSyncExternalStore(query.subscribe, query.getResult);
}

export function useRow<TRow extends Row>(
  kind: RowKind<TRow>,
  id: string | null | undefined,
): LoadState & { row: TRow | undefined } {
  const { rows, isLoaded, isComplete } = useRows<Row>(kind, { where: { id: id ?? null } });
  return { row: rows[0] as TRow | undefined, isLoaded, isComplete };
}

export interface PagedResult<TRow extends Row> extends QueryResult<TRow> {
  readonly loadMore: () => void;
}

/** `useRows` for a kind with `paging`. It reads one page, and another for each `loadMore`. */
export function usePagedRows<TRow extends Row>(
  kind: RowKind<TRow>,
  options: LiveQueryOptions<NoInfer<TRow>>,
  pageSize = DEFAULT_PAGE_SIZE,
): PagedResult<TRow> {
  const [minRowCount, setMinRowCount] = useState(pageSize);
  const result = useRows(kind, { ...options, minRowCount });

  function loadMore(): void {
    if (result.hasMore) setMinRowCount(result.rows.length + pageSize);
  }

  return { ...result, loadMore };
}
