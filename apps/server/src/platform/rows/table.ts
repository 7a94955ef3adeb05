import { getOrCreate } from '@atrium/domain/engine/collections';
import type { RowKind } from '@atrium/domain/engine/kind';
import { snakeCase } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

export interface Column {
  readonly field: string;
  readonly name: string;
  /** A PostgreSQL type name. */
  readonly type: string;
  readonly isNullable: boolean;
}

/** The table of a row kind, derived from its schema. */
export interface Table {
  readonly name: string;
  readonly columns: readonly Column[];
  /** The `RowRecord` of the row in scope. One JSON value parses several times faster than its columns do. */
  readonly recordExpression: RawBuilder<unknown>;
}

const tables = new Map<RowKind, Table>();

function unwrapSchema(schema: z.core.$ZodType): z.core.$ZodType {
  return schema instanceof z.ZodNullable || schema instanceof z.ZodDefault
    ? unwrapSchema(schema.unwrap())
    : schema;
}

/** A field can name its own type with `.meta({ columnType })`, as exact decimals do. */
function getColumnType(fieldSchema: z.core.$ZodType): string {
  const schema = unwrapSchema(fieldSchema);
  const declaredType = z.globalRegistry.get(schema)?.columnType;

  if (typeof declaredType === 'string') return declaredType;
  if (schema instanceof z.ZodUUID) return 'uuid';
  if (schema instanceof z.ZodISODateTime) return 'timestamp with time zone';
  if (schema instanceof z.ZodISODate) return 'date';
  if (schema instanceof z.ZodString || schema instanceof z.ZodStringFormat || schema instanceof z.ZodEnum) {
    return 'text';
  }
  if (schema instanceof z.ZodBoolean) return 'boolean';
  if (schema instanceof z.ZodNumber) return schema.format === 'safeint' ? 'bigint' : 'double precision';
  if (!(schema instanceof z.ZodArray)) return 'jsonb';

  const elementType = getColumnType(schema.element);
  return elementType === 'uuid' || elementType === 'text' ? `${elementType}[]` : 'jsonb';
}

/** Timestamps and exact decimals take the text form that their schemas give them. */
function formatJsonValue({ name, type }: Column): string {
  if (type === 'timestamp with time zone') return `to_char("${name}", 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  return type === 'numeric' ? `"${name}"::text` : `"${name}"`;
}

function describeTable(kind: RowKind): Table {
  const name = snakeCase(kind.collection);
  const columns = Object.entries<z.core.$ZodType>(kind.schema.shape).map(([field, schema]) => ({
    field,
    name: snakeCase(field),
    type: getColumnType(schema),
    isNullable: z.safeParse(schema, null).success,
  }));
  const fields = columns.map((column) => `'${column.field}', ${formatJsonValue(column)}`).join(', ');
  const recordExpression = sql.raw(`json_build_object(
    'kind', '${kind.name}', 'row', json_build_object(${fields}), 'audience', audience, 'editors', editors)`);

  return { name, columns, recordExpression };
}

export function getTable(kind: RowKind): Table {
  return getOrCreate(tables, kind, () => describeTable(kind));
}
