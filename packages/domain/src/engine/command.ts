import type { z } from 'zod';

import type { Viewer } from './access.ts';
import { addReferences, type Operation } from './operation.ts';
import type { RowReader } from './row-reader.ts';
import type { Write } from './writes.ts';

export interface CommandContext<TInput = unknown> {
  readonly input: TInput;
  readonly viewer: Viewer;
  readonly now: string;
  readonly rows: RowReader;
}

/** A write that works offline: the device and the server both run `apply`. */
export interface Command<TSchema extends z.ZodType = z.ZodType> extends Operation<TSchema> {
  /**
   * Opts into group commit. Commands with different keys run concurrently, so
   * `apply` must update only rows that belong to its key, and change no access.
   */
  getBatchKey?(input: z.output<TSchema>, userId: string): string;
  /** Must be pure. It runs again whenever it read a row that was not loaded yet. */
  apply(context: CommandContext<z.output<TSchema>>): Write[];
}

export function defineCommand<TSchema extends z.ZodType>(
  definition: Omit<Command<TSchema>, 'references'>,
): Command<TSchema> {
  return addReferences(definition);
}
