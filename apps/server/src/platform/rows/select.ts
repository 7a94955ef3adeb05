import { assertLevel, canRead, type Viewer } from '@atrium/domain/engine/access';
import type { Link, Row, RowKind, RowRecord } from '@atrium/domain/engine/kind';
import { createFieldError } from '@atrium/domain/engine/problem';
import type { Page, PageRequest } from '@atrium/domain/engine/protocol';
import { completeQuery, getPageCursor } from '@atrium/domain/engine/query';
import type { Registry } from '@atrium/domain/engine/registry';
import { groupBy } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

import type { Connection, QueryOptions } from '../db/connection.ts';
import {
  buildFilterCondition,
  buildIndexedAudienceCondition,
  buildSortExpression,
  type Condition,
  getComparableColumn,
  joinConditions,
  listAudienceBuckets,
} from './conditions.ts';
import { getTable } from './table.ts';

/** `clauses` start with `where`. The subquery keeps its order, and spares building JSON for rows past its limit. */
async function queryRecords<TRow extends Row>(
  connection: Connection,
  kind: RowKind<TRow>,
  clauses: RawBuilder<unknown>,
  options?: QueryOptions,
): Promise<RowRecord<TRow>[]> {
  const { name, recordExpression } = getTable(kind);
  const rows = await connection.query(
    sql<{ record: RowRecord<TRow> }>`
      select ${recordExpression} as record from (select * from ${sql.id(name)} ${clauses}) as selected`,
    options,
  );
  return rows.map((row) => row.record);
}

/** Checks no access. */
export function selectRecords<TRow extends Row>(
  connection: Connection,
  kind: RowKind<TRow>,
  condition: Condition,
  limit?: number,
): Promise<RowRecord<TRow>[]> {
  const limitClause = limit === undefined ? sql`` : sql`limit ${limit}`;
  return queryRecords(connection, kind, sql`where ${condition} ${limitClause}`);
}

/** Leaves out the kinds that have no row for `keys`, with one prepared statement. `kinds` must sync whole. */
export async function filterKindsByKeys(
  connection: Connection,
  kinds: readonly RowKind[],
  keys: readonly string[],
): Promise<RowKind[]> {
  // The order makes the planner take the audience index, whatever its statistics say.
  const probes = kinds.map(
    (kind) => sql`(
      select get_audience_bucket(audience) = bucket from ${sql.id(getTable(kind).name)}
      where get_audience_bucket(audience) >= bucket order by get_audience_bucket(audience) limit 1)`,
  );
  const rows = await connection.query(sql<{ matches: (boolean | null)[] }>`
    select array[${sql.join(probes)}] as matches
    from json_array_elements_text(${JSON.stringify(listAudienceBuckets(keys))}) as bucket`);

  return kinds.filter((_kind, index) => rows.some(({ matches }) => matches[index]));
}

/** Selects the rows whose audience has one of `keys`. */
export function selectRecordsByKeys(
  connection: Connection,
  kind: RowKind,
  keys: readonly string[],
  limit: number,
): Promise<RowRecord[]> {
  // Unprepared, because only the keys tell the planner that few rows match.
  return queryRecords(
    connection,
    kind,
    sql`where ${buildIndexedAudienceCondition(kind, keys)} limit ${limit}`,
    { isPrepared: false },
  );
}

/** Selects the rows whose `field` is one of `values`, or as an array contains one. Checks no access. */
export function selectRecordsByField<TRow extends Row>(
  connection: Connection,
  kind: RowKind<TRow>,
  field: string,
  values: readonly unknown[],
): Promise<RowRecord<TRow>[]> {
  const { name, type } = getComparableColumn(kind, field);
  const condition: Condition = type.endsWith('[]')
    ? sql`${sql.id(name)} && ${values}`
    : sql`${sql.id(name)} = any(${values})`;
  return selectRecords(connection, kind, condition);
}

/** Leaves out the links whose row or kind does not exist. Checks no access. */
export async function selectLinkedRecords(
  connection: Connection,
  registry: Registry,
  links: readonly Link[],
): Promise<RowRecord[]> {
  const knownLinks = links.filter((link) => registry.hasKind(link.kind));
  const selections = Object.entries(groupBy(knownLinks, (link) => link.kind)).map(([kind, group]) =>
    selectRecordsByField(
      connection,
      registry.getKind(kind),
      'id',
      group.map((link) => link.id),
    ),
  );
  return (await Promise.all(selections)).flat();
}

export async function selectReadableRecords(
  connection: Connection,
  registry: Registry,
  viewer: Viewer,
  links: readonly Link[],
): Promise<RowRecord[]> {
  const records = await selectLinkedRecords(connection, registry, links);
  return records.filter((record) => canRead(viewer, registry.getKind(record.kind).module, record));
}

/** Selects one page of the rows that `viewer` may read. */
export async function selectPage(
  connection: Connection,
  kind: RowKind,
  viewer: Viewer,
  { query: partialQuery, after, limit }: Omit<PageRequest, 'kind'>,
): Promise<Page> {
  assertLevel(viewer, kind.module, 'read');

  const query = completeQuery(kind, partialQuery);
  const sortColumn = getComparableColumn(kind, query.orderBy);
  if (sortColumn.isNullable || sortColumn.type === 'boolean' || sortColumn.type.endsWith('[]')) {
    throw createFieldError(
      'invalid_input',
      'orderBy',
      `${kind.collection} cannot be sorted by ${query.orderBy}.`,
    );
  }

  const sortExpression = buildSortExpression(sortColumn);
  const [direction, comparison] = query.direction === 'asc' ? [sql`asc`, sql`>`] : [sql`desc`, sql`<`];
  const conditions = [
    buildFilterCondition(kind, query.where),
    buildIndexedAudienceCondition(kind, [...viewer.keys]),
  ];
  if (after) conditions.push(sql`(${sortExpression}, id) ${comparison} (${after[0]}, ${after[1]})`);

  // Unprepared, because the best index depends on the filter's values and on the limit.
  const candidates = await queryRecords(
    connection,
    kind,
    sql`where ${joinConditions(conditions)}
      order by ${sortExpression} ${direction}, id ${direction} limit ${limit + 1}`,
    { isPrepared: false },
  );

  const records = candidates.slice(0, limit);
  const lastRecord = records.at(-1);
  return {
    records,
    next: lastRecord && candidates.length > limit ? getPageCursor(lastRecord.row, query) : null,
  };
}

/** Selects the readable children of `parents` whose kind is declared with `loadsWithParent`. */
export async function selectAccompanyingRecords(
  connection: Connection,
  registry: Registry,
  viewer: Viewer,
  parents: readonly RowRecord[],
): Promise<RowRecord[]> {
  const [firstParent] = parents;
  if (!firstParent) return [];

  const parentIds = parents.map((record) => record.row.id);
  const selections = registry
    .listChildRelations(registry.getKind(firstParent.kind))
    .filter(({ kind }) => kind.paging?.loadsWithParent)
    .map(async ({ kind, field }) => {
      const children = await selectRecordsByField(connection, kind, field, parentIds);
      return children.filter((record) => canRead(viewer, kind.module, record));
    });
  return (await Promise.all(selections)).flat();
}
