import type { Viewer } from '@atrium/domain/engine/access';
import type { Command } from '@atrium/domain/engine/command';
import type { z } from 'zod';

import type { Platform } from '../platform.ts';
import type { Transaction } from '../rows/transaction.ts';

export interface StepContext<TInput = unknown> {
  readonly platform: Platform;
  readonly transaction: Transaction;
  readonly viewer: Viewer;
  readonly input: TInput;
}

/** Server-side work after a command's `apply`, in the same transaction. Throwing a `ProblemError` refuses the command. */
export interface CommandStep<TSchema extends z.ZodType = z.ZodType> {
  readonly command: Command<TSchema>;
  run(context: StepContext<z.output<TSchema>>): Promise<void> | void;
}

export function extendCommand<TSchema extends z.ZodType>(
  command: Command<TSchema>,
  run: CommandStep<TSchema>['run'],
): CommandStep<TSchema> {
  return { command, run };
}
