import { parseInput } from '@atrium/domain/engine/input';
import type { RowKind } from '@atrium/domain/engine/kind';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@atrium/domain/engine/limits';
import { createFieldError } from '@atrium/domain/engine/problem';
import type { PageRequest } from '@atrium/domain/engine/protocol';
import { type PageCursor, pageCursorSchema } from '@atrium/domain/engine/query';
import { z } from 'zod';

import { getTable } from '../rows/table.ts';

const pagingSchema = z.strictObject({
  cursor: z.string().max(5000).optional().describe('The `next` of the previous page.'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  sort: z.string().max(100).optional().describe('A field to sort by. A leading `-` sorts descending.'),
});

export type ListParameters = z.output<typeof pagingSchema>;

/** Adds one equality filter per column. PostgreSQL converts each value to its column's type. */
export function createListParametersSchema(kind: RowKind): z.ZodType<ListParameters> {
  const filters = getTable(kind)
    .columns.filter((column) => column.type !== 'jsonb')
    .map((column) => [column.field, z.string().max(1000).optional()] as const);

  return z.strictObject({ ...Object.fromEntries(filters), ...pagingSchema.shape });
}

export function encodePageCursor(cursor: PageCursor | null): string | null {
  return cursor && Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

function decodePageCursor(text: string): PageCursor {
  try {
    return parseInput(pageCursorSchema, JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw createFieldError('invalid_input', 'cursor', 'cursor must be the `next` of an earlier page.');
  }
}

export function toPageRequest({ cursor, limit, sort, ...where }: ListParameters): Omit<PageRequest, 'kind'> {
  const order =
    sort === undefined
      ? {}
      : ({ orderBy: sort.replace(/^-/, ''), direction: sort.startsWith('-') ? 'desc' : 'asc' } as const);

  return { query: { where, ...order }, after: cursor === undefined ? null : decodePageCursor(cursor), limit };
}
