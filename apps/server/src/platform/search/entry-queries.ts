import type { RowKind } from '@atrium/domain/engine/kind';
import { compact, groupBy } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

import {
  buildAudienceCondition,
  type Condition,
  joinConditions,
  listAudienceBuckets,
  MAX_INDEXED_KEY_COUNT,
} from '../rows/conditions.ts';
import { getTable } from '../rows/table.ts';
import type { EntryCriteria, FoundEntry, SearchScope } from './criteria.ts';
import { formatTsquery, listOperands, type TokenQuery } from './index-tokens.ts';
import type { EntrySample, SearchPlan } from './plan.ts';

const NEWEST_FIRST = sql`order by starts_at desc nulls last, row_id desc`;
/** The second column of the GIN index. */
const AUDIENCE_TOKEN = `array[kind || ':' || get_audience_bucket(audience)]`;
const SAMPLE_SIZE = sql`least(greatest(reltuples / 500, 30), 1500)`;
const MAX_SAMPLED_OPERAND_COUNT = 8;

export interface SearchTarget extends SearchPlan {
  readonly kind: string;
  readonly limit: number;
}

function selectNewest(
  { viewer }: SearchScope,
  { to }: EntryCriteria,
  count: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`select * from search_entries
    where workspace_id = ${viewer.workspaceId} and kind = target.kind ${to ? sql`and starts_at < ${to}` : sql``}
    ${NEWEST_FIRST} limit ${count}`;
}

function selectFraction(condition: Condition): RawBuilder<number> {
  return sql`(count(*) filter (where ${condition}))::float8 / greatest(count(*), 1)`;
}

export function sampleEntries(
  scope: SearchScope,
  kinds: readonly RowKind[],
  criteria: EntryCriteria & { query: TokenQuery },
): Promise<(EntrySample & { kind: string })[]> {
  const { viewer } = scope;
  const operands = listOperands(criteria.query).slice(0, MAX_SAMPLED_OPERAND_COUNT);
  const targets = kinds.map((kind) => ({
    kind: kind.name,
    relation: getTable(kind).name,
    query: formatTsquery(kind.name, criteria.query),
    operands: operands.map((operand) => formatTsquery(kind.name, operand)),
  }));
  const operandFractions = operands.map((_, index) =>
    selectFraction(sql`tokens @@ target.operands[${sql.lit(index + 1)}]`),
  );
  const readableFraction =
    viewer.keys.size <= MAX_INDEXED_KEY_COUNT
      ? selectFraction(buildAudienceCondition(viewer.keys))
      : sql`null`;

  return scope.connection.query(
    sql<EntrySample & { kind: string }>`
      select target.kind, greatest(reltuples, 0) as row_count, sample.*
      from json_to_recordset(${JSON.stringify(targets)})
        as target(kind text, relation regclass, query tsquery, operands tsquery[])
      cross join lateral (select reltuples from pg_class where oid = target.relation offset 0) as size
      cross join lateral (
        select ${selectFraction(sql`tokens @@ target.query`)} as match_fraction,
          array[${sql.join(operandFractions)}] as operand_fractions, ${readableFraction} as readable_fraction
        from (${selectNewest(scope, criteria, SAMPLE_SIZE)}) as newest
      ) as sample`,
  );
}

/** `candidates` selects the entries of the kind `target.kind`, which are then checked for the target's `filter`. */
async function selectEntries(
  { connection, viewer }: SearchScope,
  targets: readonly (SearchTarget & { filter: TokenQuery | undefined })[],
  { from, to }: EntryCriteria,
  candidates: RawBuilder<unknown>,
): Promise<FoundEntry[]> {
  if (targets.length === 0) return [];

  const items = targets.map(({ kind, limit, scanCount, indexQuery, indexesAudience, filter }) => ({
    kind,
    max_count: limit,
    scan_count: scanCount,
    index_query: indexQuery && formatTsquery(kind, indexQuery),
    audience_tokens: indexesAudience
      ? listAudienceBuckets([...viewer.keys]).map((bucket) => `${kind}:${bucket}`)
      : null,
    filter: filter && formatTsquery(kind, filter),
  }));
  const conditions: Condition[] = [
    sql`(target.filter is null or tokens @@ target.filter)`,
    sql`workspace_id = ${viewer.workspaceId}`,
    buildAudienceCondition(viewer.keys),
  ];
  if (from) conditions.push(sql`ends_at >= ${from}`);
  if (to) conditions.push(sql`starts_at < ${to}`);

  return connection.query(
    sql<FoundEntry>`
      select target.kind, entry.row_id as id, entry.starts_at as at
      from json_to_recordset(${JSON.stringify(items)}) as target(
        kind text, max_count bigint, scan_count integer, index_query tsquery, audience_tokens text[], filter tsquery)
      cross join lateral (
        select row_id, starts_at from (${candidates}) as candidate
        where ${joinConditions(conditions)} ${NEWEST_FIRST} limit target.max_count
      ) as entry ${NEWEST_FIRST}`,
  );
}

export function scanNewestEntries(
  scope: SearchScope,
  targets: readonly SearchTarget[],
  criteria: EntryCriteria,
): Promise<FoundEntry[]> {
  return selectEntries(
    scope,
    targets.map((target) => ({ ...target, filter: criteria.query })),
    criteria,
    selectNewest(scope, criteria, sql`target.scan_count`),
  );
}

export async function lookUpEntries(
  scope: SearchScope,
  targets: readonly SearchTarget[],
  criteria: EntryCriteria,
): Promise<FoundEntry[]> {
  const { query } = criteria;
  const targetsByCondition = groupBy(targets, ({ indexQuery, indexesAudience }) =>
    compact([
      indexQuery && 'tokens @@ target.index_query',
      indexesAudience && `${AUDIENCE_TOKEN} && target.audience_tokens`,
    ]).join(' and '),
  );

  const selections = Object.entries(targetsByCondition).map(([condition, group]) =>
    selectEntries(
      scope,
      // A check of the tokens reads all of them, which is slow for a long text.
      group.map((target) => ({ ...target, filter: target.indexQuery === query ? undefined : query })),
      criteria,
      // `offset 0` keeps the planner from walking the time index in search of a match.
      sql`select * from search_entries where ${sql.raw(condition)} offset 0`,
    ),
  );
  return (await Promise.all(selections)).flat();
}
