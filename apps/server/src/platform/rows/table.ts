import { getOrCreate } from '@atrium/domain/engine/collections';
import type { Row, RowKind, RowRecord } from '@atrium/domain/engine/kind';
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
  /** Selects what `toRecord` needs. */
  readonly selectAll: RawBuilder<StoredRow>;
}

export type StoredRow = Row & { audience: string[]; editors: string[] };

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

function describeTable(kind: RowKind): Table {
  const name = snakeCase(kind.collection);
  const columns = Object.entries<z.core.$ZodType>(kind.schema.shape).map(([field, schema]) => ({
    field,
    name: snakeCase(field),
    type: getColumnType(schema),
    isNullable: z.safeParse(schema, null).success,
  }));
  const columnList = columns.map((column) => `"${column.name}"`).join(', ');

  return { name, columns, selectAll: sql.raw(`select ${columnList}, audience, editors from "${name}"`) };
}

export function getTable(kind: RowKind): Table {
  return getOrCreate(tables, kind, () => describeTable(kind));
}

export function toRecord<TRow extends Row>(
  kind: RowKind<TRow>,
  { audience, editors, ...row }: StoredRow,
): RowRecord<TRow> {
  return { kind: kind.name, row: row as TRow, audience, editors };
}
