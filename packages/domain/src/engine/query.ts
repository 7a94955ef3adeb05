import { z } from 'zod';

import { idField } from './fields.ts';
import type { FieldName, Row, RowKind } from './kind.ts';

const sortValueSchema = z.union([z.string().max(1000), z.number()]);
const scalarSchema = z.union([sortValueSchema, z.boolean(), z.null()]);
const rangeSchema = z.strictObject({
  gt: sortValueSchema.optional(),
  gte: sortValueSchema.optional(),
  lt: sortValueSchema.optional(),
  lte: sortValueSchema.optional(),
});

type SortValue = z.infer<typeof sortValueSchema>;
export type Scalar = z.infer<typeof scalarSchema>;
export type Range = z.infer<typeof rangeSchema>;

/** A scalar matches an equal field, or an array field that contains it. */
export type Filter<TRow = Row> = { readonly [TField in FieldName<TRow>]?: Scalar | Range };

/** The one query form that devices, the socket and REST evaluate alike. */
export interface RowQuery<TRow = Row> {
  readonly where?: Filter<TRow>;
  /** A non-null field. Ties are ordered by id. */
  readonly orderBy?: FieldName<TRow>;
  readonly direction?: 'asc' | 'desc';
}

export const rowQuerySchema = z.strictObject({
  where: z.record(z.string().max(100), z.union([scalarSchema, rangeSchema])).optional(),
  orderBy: z.string().max(100).optional(),
  direction: z.enum(['asc', 'desc']).optional(),
});

/** The sort value and id of the last row of a page. */
export const pageCursorSchema = z.tuple([sortValueSchema, idField]);

export type PageCursor = z.infer<typeof pageCursorSchema>;

export type CompleteQuery = Required<RowQuery>;

/** Fills in the defaults: newest first for paged kinds, by id for the others. */
export function completeQuery(kind: RowKind, query: RowQuery): CompleteQuery {
  return {
    where: query.where ?? {},
    orderBy: query.orderBy ?? kind.paging?.orderBy ?? 'id',
    direction: query.direction ?? (kind.paging ? 'desc' : 'asc'),
  };
}

export function isRange(condition: Scalar | Range | undefined): condition is Range {
  return typeof condition === 'object' && condition !== null;
}

function isInRange(value: SortValue, { gt, gte, lt, lte }: Range): boolean {
  return (
    (gt === undefined || value > gt) &&
    (gte === undefined || value >= gte) &&
    (lt === undefined || value < lt) &&
    (lte === undefined || value <= lte)
  );
}

function matchesCondition(value: unknown, condition: Scalar | Range | undefined): boolean {
  if (condition === undefined) return true;
  if (isRange(condition)) return value !== null && isInRange(value as SortValue, condition);

  return Array.isArray(value) ? value.includes(condition) : value === condition;
}

export function matchesFilter(row: Row, filter: Filter): boolean {
  return Object.keys(filter).every((field) => matchesCondition(row[field], filter[field]));
}

export function getPageCursor(row: Row, query: CompleteQuery): PageCursor {
  return [row[query.orderBy] as SortValue, row.id];
}

function compareValues(left: unknown, right: unknown): number {
  if (left === right) return 0;
  return (left as SortValue) < (right as SortValue) ? -1 : 1;
}

export function compareRows(left: Row, right: Row, { orderBy, direction }: CompleteQuery): number {
  const order = compareValues(left[orderBy], right[orderBy]) || compareValues(left.id, right.id);
  return direction === 'asc' ? order : -order;
}

export function isAfterCursor(row: Row, [value, id]: PageCursor, query: CompleteQuery): boolean {
  return compareRows(row, { [query.orderBy]: value, id }, query) > 0;
}
