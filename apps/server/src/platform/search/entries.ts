import type { Viewer } from '@atrium/domain/engine/access';
import type { Link, RowKind } from '@atrium/domain/engine/kind';
import type { Registry } from '@atrium/domain/engine/registry';
import { listSearchableKinds } from '@atrium/domain/search/document';
import { countBy, uniq } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

import type { Connection } from '../db/connection.ts';
import { type Condition, joinConditions } from '../rows/conditions.ts';
import { formatTsquery, type TokenQuery } from './index-tokens.ts';
import type { Recurrence } from './recurrence.ts';

/** How many of a kind's newest entries are scanned before the GIN index is used. Paged kinds grow largest. */
const RECENT_ENTRY_COUNTS = { paged: 5000, whole: 500 };
const NEWEST_FIRST = sql`order by starts_at desc nulls last, row_id desc`;

export interface SearchScope {
  readonly connection: Connection;
  readonly registry: Registry;
  readonly recurrences: readonly Recurrence[];
  readonly viewer: Viewer;
}

export interface TimeRange {
  readonly from?: string;
  /** Exclusive. */
  readonly to?: string;
}

export interface EntryCriteria extends TimeRange {
  /** Defaults to every kind that the viewer may read. */
  readonly kinds?: readonly RowKind[];
  readonly query?: TokenQuery;
  /** Per kind. */
  readonly limit: number;
}

export interface FoundEntry extends Link {
  readonly at: string | null;
}

/** `candidates` selects the entries of the kind `target.kind` to filter. */
function selectEntries(
  { connection, viewer }: SearchScope,
  kinds: readonly RowKind[],
  { query, from, to, limit }: EntryCriteria,
  candidates: RawBuilder<unknown>,
): Promise<FoundEntry[]> {
  const targets = kinds.map(({ name, paging }) => ({
    kind: name,
    query: query && formatTsquery(name, query),
    recent_count: RECENT_ENTRY_COUNTS[paging ? 'paged' : 'whole'],
  }));

  const conditions: Condition[] = [sql`workspace_id = ${viewer.workspaceId}`];
  if (from) conditions.push(sql`ends_at >= ${from}`);
  if (to) conditions.push(sql`starts_at < ${to}`);
  conditions.push(
    sql`exists (select from unnest(audience) as key where key = any(${[...viewer.keys]}::text[]))`,
  );

  return connection.query(
    sql<FoundEntry>`
      select target.kind, entry.row_id as id, entry.starts_at as at
      from json_to_recordset(${JSON.stringify(targets)}) as target(kind text, query tsquery, recent_count integer)
      cross join lateral (
        select row_id, starts_at from (${candidates}) as candidate
        where ${joinConditions(conditions)} ${NEWEST_FIRST} limit ${limit}
      ) as entry ${NEWEST_FIRST}`,
    { isPrepared: false },
  );
}

/** `findEntries` for a `query` that few rows match. */
export function findRareEntries(
  scope: SearchScope,
  criteria: EntryCriteria & { query: TokenQuery },
): Promise<FoundEntry[]> {
  const { kinds = listSearchableKinds(scope.registry, scope.viewer) } = criteria;

  // `offset 0` keeps the planner from walking the time index in search of a match.
  return selectEntries(
    scope,
    kinds,
    criteria,
    sql`select * from search_entries where tokens @@ target.query offset 0`,
  );
}

/**
 * Returns the newest readable entries of each kind. A common term is found among the recent entries,
 * where the GIN index would collect every match first. A rare term then uses the index.
 */
export async function findEntries(scope: SearchScope, criteria: EntryCriteria): Promise<FoundEntry[]> {
  const { kinds = listSearchableKinds(scope.registry, scope.viewer), query, to, limit } = criteria;
  const recentCandidates = sql`
    select * from (
      select * from search_entries
      where workspace_id = ${scope.viewer.workspaceId} and kind = target.kind ${to ? sql`and starts_at < ${to}` : sql``}
      ${NEWEST_FIRST} limit target.recent_count
    ) as recent ${query ? sql`where tokens @@ target.query` : sql``}`;

  const recentEntries = await selectEntries(scope, kinds, criteria, recentCandidates);
  if (!query) return recentEntries;

  const countsByKind = countBy(recentEntries, (entry) => entry.kind);
  const sparseKinds = kinds.filter(({ name }) => countsByKind[name] !== limit);
  return [
    ...recentEntries.filter(({ kind }) => countsByKind[kind] === limit),
    ...(await findRareEntries(scope, { ...criteria, query, kinds: sparseKinds })),
  ];
}

/** Returns the ids of those `links` that match `query`. Checks no access. */
export async function filterEntryIds(
  { connection }: SearchScope,
  links: readonly Link[],
  query: TokenQuery,
): Promise<Set<string>> {
  const queriesByKind = Object.fromEntries(
    uniq(links.map((link) => link.kind)).map((kind) => [kind, formatTsquery(kind, query)]),
  );
  const entries = await connection.query(sql<{ id: string }>`
    select row_id as id from search_entries
    where row_id = any(${links.map((link) => link.id)})
      and tokens @@ (${JSON.stringify(queriesByKind)}::jsonb ->> kind)::tsquery`);
  return new Set(entries.map((entry) => entry.id));
}

/** Finds the kind of each searchable row in `ids`. Checks no access. */
export function findLinks({ connection, viewer }: SearchScope, ids: readonly string[]): Promise<Link[]> {
  return connection.query(
    sql<Link>`
      select kind, id from (
        select kind, row_id as id, workspace_id from search_entries where row_id = any(${uniq(ids)}) offset 0
      ) as entry where workspace_id = ${viewer.workspaceId}`,
    { isPrepared: false },
  );
}
