import type { Link } from '@atrium/domain/engine/kind';
import { listSearchableKinds } from '@atrium/domain/search/document';
import { countBy, orderBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';

import type { EntryCriteria, FoundEntry, SearchScope } from './criteria.ts';
import { lookUpEntries, sampleEntries, scanNewestEntries, type SearchTarget } from './entry-queries.ts';
import { formatTsquery, type TokenQuery } from './index-tokens.ts';
import { planSearch } from './plan.ts';

/** How many of a kind's newest entries a listing without a query covers. Paged kinds grow largest. */
const LISTED_ENTRY_COUNTS = { paged: 5000, whole: 500 };

/** A target that uses the GIN index for the whole query. */
function createTarget(kind: string, { query, limit, limitsByKind }: EntryCriteria): SearchTarget {
  return {
    kind,
    limit: limitsByKind?.[kind] ?? limit,
    scanCount: 0,
    indexQuery: query,
    indexesAudience: false,
  };
}

/** `findEntries` for a `query` that few rows match. */
export function findRareEntries(
  scope: SearchScope,
  criteria: EntryCriteria & { query: TokenQuery },
): Promise<FoundEntry[]> {
  const { kinds = listSearchableKinds(scope.registry, scope.viewer) } = criteria;
  return lookUpEntries(
    scope,
    kinds.map(({ name }) => createTarget(name, criteria)),
    criteria,
  );
}

/** Returns the newest readable entries of each kind. */
export async function findEntries(scope: SearchScope, criteria: EntryCriteria): Promise<FoundEntry[]> {
  const { kinds = listSearchableKinds(scope.registry, scope.viewer), query } = criteria;
  if (!query) {
    const listings = kinds.map(({ name, paging }) => ({
      ...createTarget(name, criteria),
      scanCount: LISTED_ENTRY_COUNTS[paging ? 'paged' : 'whole'],
    }));
    return scanNewestEntries(scope, listings, criteria);
  }

  const targets = (await sampleEntries(scope, kinds, { ...criteria, query })).map((sample) => {
    const target = createTarget(sample.kind, criteria);
    return { ...target, ...planSearch(query, sample, target.limit) };
  });
  const scannedEntries = await scanNewestEntries(
    scope,
    targets.filter(({ scanCount }) => scanCount > 0),
    criteria,
  );
  const countsByKind = countBy(scannedEntries, (entry) => entry.kind);
  const sparseTargets = targets.filter(({ kind, limit }) => countsByKind[kind] !== limit);

  const entries = [
    ...scannedEntries.filter((entry) => !sparseTargets.some(({ kind }) => kind === entry.kind)),
    ...(await lookUpEntries(scope, sparseTargets, criteria)),
  ];
  return orderBy(entries, [({ at }) => at ?? '', 'id'], ['desc', 'desc']);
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
