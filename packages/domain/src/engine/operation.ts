import type { z } from 'zod';

import { type AccessLevel, assertLevel, type Viewer } from './access.ts';
import type { RecordSource } from './record-store.ts';
import { assertReferences, listReferences, type Reference } from './references.ts';

export interface OperationDefinition<TSchema extends z.ZodType = z.ZodType> {
  /** `<row>.<verb>`. It is part of the public API. */
  readonly name: string;
  /** One sentence for the OpenAPI document. */
  readonly summary: string;
  readonly module: string;
  /** The level that the caller needs in `module`. Defaults to `write`. */
  readonly level?: AccessLevel;
  readonly input: TSchema;
}

/** What commands, requests and signals share: a name, an input schema and the same access checks. */
export interface Operation<TSchema extends z.ZodType = z.ZodType> extends OperationDefinition<TSchema> {
  readonly references: readonly Reference[];
}

export function addReferences<TDefinition extends OperationDefinition>(
  definition: TDefinition,
): TDefinition & Pick<Operation, 'references'> {
  return { ...definition, references: listReferences(definition.input) };
}

export function authorizeOperation(
  operation: Operation,
  input: unknown,
  viewer: Viewer,
  source: RecordSource,
): void {
  assertLevel(viewer, operation.module, operation.level ?? 'write');
  assertReferences(operation.references, input, viewer, source);
}
