import type { RowKind } from '@atrium/domain/engine/kind';
import { createFieldError } from '@atrium/domain/engine/problem';
import { type Filter, isRange, type Range, type Scalar } from '@atrium/domain/engine/query';
import { type RawBuilder, sql } from 'kysely';

import { type Column, getTable } from './table.ts';

export type Condition = RawBuilder<boolean>;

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

/** The SQL form of `holdsAnyKey`, for the `audience` column in scope. */
export function buildAudienceCondition(keys: Iterable<string>): Condition {
  return sql`audience && ${[...keys]}::text[]`;
}
