import { z } from 'zod';

import { canEdit, canRead, type Viewer } from './access.ts';
import { idField, newId, uncheckedId } from './fields.ts';
import type { RowKind } from './kind.ts';
import { createNoAccessError } from './problem.ts';
import type { RecordSource } from './record-store.ts';

interface IdRule {
  readonly kind: RowKind;
  readonly isAllowed: typeof canRead;
}

/** An id field of an input schema. `path` leaves out array indexes. */
export interface Reference extends IdRule {
  readonly path: readonly string[];
}

const idRules = new WeakMap<z.core.$ZodType, IdRule>();

function markId(schema: z.ZodUUID, rule: IdRule): z.ZodUUID {
  idRules.set(schema, rule);
  return schema;
}

export function requireReadable(kind: RowKind): z.ZodUUID {
  return markId(idField.describe(`The id of a readable ${kind.name}.`), { kind, isAllowed: canRead });
}

export function requireEditable(kind: RowKind): z.ZodUUID {
  return markId(idField.describe(`The id of an editable ${kind.name}.`), { kind, isAllowed: canEdit });
}

function listInnerSchemas(schema: z.core.$ZodType): readonly z.core.$ZodType[] {
  if (schema instanceof z.ZodUnion) return schema.options;
  if (schema instanceof z.ZodPipe) return [schema.in, schema.out];

  const isWrapper =
    schema instanceof z.ZodArray ||
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault;
  return isWrapper ? [schema.unwrap()] : [];
}

/** Throws for an id without a rule, so that no command can be defined with an unchecked id by accident. */
export function listReferences(schema: z.core.$ZodType, path: readonly string[] = []): Reference[] {
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<z.core.$ZodType>(schema.shape);
    return fields.flatMap(([field, child]) => listReferences(child, [...path, field]));
  }
  if (!(schema instanceof z.ZodUUID)) {
    return listInnerSchemas(schema).flatMap((child) => listReferences(child, path));
  }

  if (schema === newId || schema === uncheckedId) return [];

  const rule = idRules.get(schema);
  if (!rule) {
    throw new Error(
      `Input id "${path.join('.')}" must be newId, uncheckedId, requireReadable or requireEditable`,
    );
  }
  return [{ ...rule, path }];
}

/** Lists the ids that `input` holds at `path`. */
export function listIdsAtPath(input: unknown, path: readonly string[]): string[] {
  if (Array.isArray(input)) return input.flatMap((element) => listIdsAtPath(element, path));

  const [field, ...remainingPath] = path;
  if (field === undefined) return typeof input === 'string' ? [input] : [];
  if (typeof input !== 'object' || input === null) return [];

  return listIdsAtPath((input as Record<string, unknown>)[field], remainingPath);
}

export function assertReferences(
  references: readonly Reference[],
  input: unknown,
  viewer: Viewer,
  source: RecordSource,
): void {
  // Every record is looked up before the first refusal, so that a lazy source loads them together.
  const results = references.flatMap(({ kind, path, isAllowed }) =>
    listIdsAtPath(input, path).map((id) => {
      const record = source.findRecord(kind.name, id);
      return record !== undefined && isAllowed(viewer, kind.module, record);
    }),
  );

  if (results.includes(false)) throw createNoAccessError();
}
