import { z } from 'zod';

import type { AccessLevel } from './access.ts';
import { type Command, type CommandContext, defineCommand } from './command.ts';
import { newId } from './fields.ts';
import type { Row, RowKind } from './kind.ts';
import { requireEditable } from './references.ts';
import { deleteRow, insertRow, updateRow } from './writes.ts';

type InputWithId<TShape extends z.ZodRawShape> = z.ZodObject<{ id: z.ZodUUID } & TShape, z.core.$strict>;

type PatchShape<TShape extends z.ZodRawShape> = {
  [TField in keyof TShape]: z.ZodOptional<
    TShape[TField] extends z.ZodDefault<infer TInner> ? TInner : TShape[TField]
  >;
};

interface CrudDefinition<TRow extends Row, TShape extends z.ZodRawShape> {
  /** The fields that callers set. Defaults apply to creation only. */
  readonly fields: TShape;
  readonly level?: AccessLevel;
  readonly buildRow: (context: CommandContext<z.output<InputWithId<TShape>>>) => NoInfer<TRow>;
  /** Throws a `ProblemError` to refuse a deletion that the row's editors could otherwise make. */
  readonly assertDeletable?: (row: NoInfer<TRow>, context: CommandContext) => void;
}

type CrudCommands<TShape extends z.ZodRawShape> = {
  readonly create: Command<InputWithId<TShape>>;
  readonly update: Command<InputWithId<PatchShape<TShape>>>;
  readonly delete: Command<z.ZodObject<{ id: z.ZodUUID }, z.core.$strict>>;
};

/** Makes every field optional and removes its default, so that an update names only what it changes. */
export function toPatchShape<TShape extends z.ZodRawShape>(fields: TShape): PatchShape<TShape> {
  const entries = Object.entries(fields).map(([name, schema]) => [
    name,
    z.optional(schema instanceof z.ZodDefault ? schema.unwrap() : schema),
  ]);
  return Object.fromEntries(entries) as PatchShape<TShape>;
}

/** Derives `<kind>.create`, `<kind>.update` and `<kind>.delete`. */
export function defineCrudCommands<TRow extends Row, TShape extends z.ZodRawShape>(
  kind: RowKind<TRow>,
  { fields, level, buildRow, assertDeletable }: CrudDefinition<TRow, TShape>,
): CrudCommands<TShape> {
  const permission = { module: kind.module, level };

  return {
    create: defineCommand({
      ...permission,
      name: `${kind.name}.create`,
      summary: `Creates one ${kind.name}.`,
      input: z.strictObject({ id: newId, ...fields }) as InputWithId<TShape>,
      apply: (context) => [insertRow(kind, buildRow(context))],
    }),

    update: defineCommand({
      ...permission,
      name: `${kind.name}.update`,
      summary: `Changes the given fields of one ${kind.name}.`,
      input: z.strictObject({ id: requireEditable(kind), ...toPatchShape(fields) }) as InputWithId<
        PatchShape<TShape>
      >,
      apply: ({ input }) => [updateRow<Row>(kind, (input as Row).id, input as Row)],
    }),

    delete: defineCommand({
      ...permission,
      name: `${kind.name}.delete`,
      summary: `Deletes one ${kind.name}.`,
      input: z.strictObject({ id: requireEditable(kind) }),
      apply: (context) => {
        assertDeletable?.(context.rows.get(kind, context.input.id), context);
        return [deleteRow(kind, context.input.id)];
      },
    }),
  };
}
