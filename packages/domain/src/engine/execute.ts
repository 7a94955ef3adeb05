import { type ChangeSet, planChanges } from './change-set.ts';
import type { Command, CommandContext } from './command.ts';
import type { Coroutine } from './coroutine.ts';
import { authorizeOperation } from './operation.ts';
import type { RecordSource } from './record-store.ts';
import type { Registry } from './registry.ts';
import { createRowReader } from './row-reader.ts';

export interface Invocation extends Omit<CommandContext, 'rows'> {
  readonly command: Command;
}

/** Checks access and runs a command whose input is already parsed. Throws a `ProblemError` to refuse. */
export function* executeCommand(
  registry: Registry,
  source: RecordSource,
  invocation: Invocation,
): Coroutine<ChangeSet> {
  const { command, input, viewer, now } = invocation;
  authorizeOperation(command, input, viewer, source);

  const writes = command.apply({ input, viewer, now, rows: createRowReader(source) });
  return yield* planChanges(registry, source, writes);
}
