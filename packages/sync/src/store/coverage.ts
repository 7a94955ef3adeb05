import type { RowKind } from '@atrium/domain/engine/kind';
import { type CompleteQuery, completeQuery, type Filter, isRange } from '@atrium/domain/engine/query';

import type { Coverage, DeviceState } from './state.ts';
import type { RecordScope } from './storage.ts';

/** The query that the server is asked in order to answer `query`. For a kind that syncs whole, that is all its rows. */
export function getFetchedQuery(kind: RowKind, query: CompleteQuery): CompleteQuery {
  return kind.paging ? query : completeQuery(kind, {});
}

export function getCoverageKey(kind: string, { where, orderBy, direction }: CompleteQuery): string {
  return JSON.stringify([kind, where, orderBy, direction]);
}

export function findPartition(kind: RowKind, filter: Filter): string | undefined {
  const condition = kind.paging && filter[kind.paging.partitionBy];
  return condition === undefined || isRange(condition) ? undefined : String(condition);
}

/** The smallest part of storage that holds every row matching `filter`. */
export function getRecordScope(kind: RowKind, filter: Filter): RecordScope {
  if (kind.paging && filter.id !== undefined && !isRange(filter.id)) {
    return { kind: kind.name, id: String(filter.id) };
  }
  return { kind: kind.name, partition: findPartition(kind, filter) };
}

/** Builds the patch section that deletes the matching coverage. */
export function dropCoverage(
  state: DeviceState,
  isDropped: (coverage: Coverage) => boolean,
): Record<string, Coverage | null> {
  const droppedEntries = Object.entries(state.coverage).filter(([, coverage]) => isDropped(coverage));
  return Object.fromEntries(droppedEntries.map(([key]) => [key, null]));
}

/** Queries for one id or for a range seldom repeat, so their coverage would only pile up. */
export function isOneOffQuery({ where }: CompleteQuery): boolean {
  return 'id' in where || Object.values(where).some(isRange);
}
