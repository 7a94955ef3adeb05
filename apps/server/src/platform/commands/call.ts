import type { Command } from '@atrium/domain/engine/command';
import { parseInput } from '@atrium/domain/engine/input';
import { ProblemError } from '@atrium/domain/engine/problem';
import type { Registry } from '@atrium/domain/engine/registry';

import type { Identity } from '../auth/tokens.ts';
import type { LockScope } from '../rows/locks.ts';

/** Refusals change no rows, so they get a lock of their own. */
const REFUSAL_LOCK = 'refusals';

export interface ParsedCommand {
  readonly command: Command;
  readonly input: unknown;
}

/** One command from one caller, by socket or by REST. */
export interface Call {
  readonly identity: Identity;
  /** A refusal is still committed, since it uses up the device's command number. */
  readonly action: ParsedCommand | ProblemError;
  readonly device?: { readonly id: string; readonly commandNumber: number };
  readonly idempotencyKey?: string | undefined;
}

export type Outcome =
  | { readonly status: 'applied' | 'duplicate' | 'outOfOrder' }
  | { readonly status: 'refused' | 'failed'; readonly error: unknown };

export function parseCommand(registry: Registry, name: string, input: unknown): ParsedCommand {
  const command = registry.getCommand(name);
  return { command, input: parseInput(command.input, input) };
}

export function getLockScope({ identity, action }: Call): LockScope {
  const { workspaceId, userId } = identity;
  if (action instanceof ProblemError) return { workspaceId, module: REFUSAL_LOCK, batchKey: userId };

  return {
    workspaceId,
    module: action.command.module,
    batchKey: action.command.getBatchKey?.(action.input, userId),
  };
}
