import { getKeyType, getUserKey } from '@atrium/domain/engine/access';
import type { RowKind } from '@atrium/domain/engine/kind';
import { createFieldError } from '@atrium/domain/engine/problem';
import { type Filter, isRange, type Range, type Scalar } from '@atrium/domain/engine/query';
import { type RawBuilder, sql } from 'kysely';

import { type Column, getTable } from './table.ts';

export type Condition = RawBuilder<boolean>;

/** Looking up more keys than this in an index costs more than it saves. */
export const MAX_INDEXED_KEY_COUNT = 100;

const RANGE_OPERATORS: Record<keyof Range, string> = { gt: '>', gte: '>=', lt: '<', lte: '<=' };

/** `field` is untrusted: only a declared column's own name reaches the SQL text. */
export function getComparableColumn(kind: RowKind, field: string): Column {
  const column = getTable(kind).columns.find((candidate) => candidate.field === field);
  if (!column || column.type === 'jsonb') {
    throw createFieldError(
      'invalid_input',
      field,
      `${kind.collection} cannot be filtered or sorted by ${field}.`,
    );
  }
  return column;
}

/** Text compares by code point, as it does on devices, whatever the database's collation. */
export function buildSortExpression(column: Column): RawBuilder<unknown> {
  return column.type === 'text' ? sql`${sql.id(column.name)} collate "C"` : sql.id(column.name);
}

function buildFieldConditions(column: Column, condition: Scalar | Range | undefined): Condition[] {
  const reference = sql.id(column.name);

  if (condition === undefined) return [];
  if (condition === null) return [sql`${reference} is null`];
  if (isRange(condition)) {
    return (Object.keys(RANGE_OPERATORS) as (keyof Range)[])
      .filter((bound) => condition[bound] !== undefined)
      .map(
        (bound) => sql`${buildSortExpression(column)} ${sql.raw(RANGE_OPERATORS[bound])} ${condition[bound]}`,
      );
  }
  return [
    column.type.endsWith('[]') ? sql`${reference} @> ${[condition]}` : sql`${reference} = ${condition}`,
  ];
}

export function joinConditions(conditions: readonly Condition[]): Condition {
  return conditions.length > 0 ? sql.join<boolean>(conditions, sql` and `) : sql`true`;
}

export function buildFilterCondition(kind: RowKind, filter: Filter): Condition {
  return joinConditions(
    Object.entries(filter).flatMap(([field, condition]) =>
      buildFieldConditions(getComparableColumn(kind, field), condition),
    ),
  );
}

/**
 * The SQL form of `holdsAnyKey`, for the `audience` column in scope. The keys of a
 * JSON object are found by binary search, where `&&` would compare each row with all of them.
 */
export function buildAudienceCondition(keys: Iterable<string>): Condition {
  const properties = Array.from(keys, (key) => `${JSON.stringify(key)}:null`);
  const json = `{${properties.join()}}`;

  // Row-level security hides the column's statistics. The planner would expect
  // the bare operator to match 1% of the rows, and sort a whole table for each page.
  return sql`coalesce(${json}::jsonb ?| audience, false)`;
}

/** The values of `get_audience_bucket` that an audience with one of `keys` can have. */
export function listAudienceBuckets(keys: readonly string[]): string[] {
  const hasUserKey = keys.some((key) => key.startsWith(getUserKey('')));
  return [...keys, 'mixed', ...(hasUserKey ? ['users'] : [])];
}

/** Like `buildAudienceCondition`, and lets the planner use the audience index of a kind that syncs whole. */
export function buildIndexedAudienceCondition(
  { paging, keyTypes }: RowKind,
  heldKeys: readonly string[],
): Condition {
  const keys = keyTypes ? heldKeys.filter((key) => keyTypes.includes(getKeyType(key))) : heldKeys;
  if (paging || keys.length > MAX_INDEXED_KEY_COUNT) return buildAudienceCondition(keys);

  return sql`get_audience_bucket(audience) = any(${listAudienceBuckets(keys)}) and ${buildAudienceCondition(keys)}`;
}
