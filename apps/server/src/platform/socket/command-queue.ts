import { MAX_COMMANDS_IN_FLIGHT } from '@atrium/domain/engine/limits';
import { ProblemError } from '@atrium/domain/engine/problem';
import type { NumberedCommand, ServerMessage } from '@atrium/domain/engine/protocol';
import type { Registry } from '@atrium/domain/engine/registry';
import { takeWhile } from 'es-toolkit';

import { type Call, getLockScope, parseCommand } from '../commands/call.ts';
import type { Gateway } from '../commands/gateway.ts';
import { DatabaseUnavailableError } from '../db/errors.ts';
import type { Subscriber } from '../feed/subscription.ts';
import { getLaneName } from '../rows/locks.ts';

/** A resend after an error can overlap the commands that were still on their way. */
const MAX_QUEUE_LENGTH = 3 * MAX_COMMANDS_IN_FLIGHT;

function parseAction(registry: Registry, { name, input, isAbandoned }: NumberedCommand): Call['action'] {
  if (isAbandoned) return new ProblemError('send_failed', 'This could not be sent.');

  try {
    return parseCommand(registry, name, input);
  } catch (error) {
    if (error instanceof ProblemError) return error;
    throw error;
  }
}

/** Runs one socket's commands in order. The feed carries their acknowledgements. */
export class CommandQueue {
  private calls: Call[] = [];
  private isRunning = false;

  constructor(
    private readonly gateway: Gateway,
    private readonly subscriber: Subscriber,
  ) {}

  async enqueue(command: NumberedCommand): Promise<void> {
    if (this.calls.length >= MAX_QUEUE_LENGTH) {
      throw new ProblemError(
        'rate_limited',
        `At most ${MAX_COMMANDS_IN_FLIGHT} commands may be unacknowledged.`,
      );
    }

    const { identity, deviceId } = this.subscriber;
    const action = parseAction(this.gateway.platform.registry, command);
    this.calls.push({ identity, action, device: { id: deviceId, commandNumber: command.number } });
    if (this.isRunning) return;

    this.isRunning = true;
    while (this.calls[0]) await this.runGroup(this.calls[0]);
    this.isRunning = false;
  }

  /** Commits `firstCall` together with the calls directly after it that share its batch lane. */
  private async runGroup(firstCall: Call): Promise<void> {
    const scope = getLockScope(firstCall);
    const lane = getLaneName(scope);
    const group = takeWhile(
      this.calls,
      (call) =>
        call === firstCall || (scope.batchKey !== undefined && getLaneName(getLockScope(call)) === lane),
    );
    this.calls = this.calls.slice(group.length);

    const outcomes = await this.gateway.scheduleCommands(scope, group);
    const failedIndex = outcomes.findIndex((outcome) => outcome.status === 'failed');
    const failure = outcomes[failedIndex];
    if (failure?.status !== 'failed') return;

    this.calls = [];
    // A device parks a command after three errors, so one that the command did not cause closes the socket.
    if (failure.error instanceof ProblemError || failure.error instanceof DatabaseUnavailableError) {
      throw failure.error;
    }

    const number = group[failedIndex]?.device?.commandNumber ?? 0;
    this.subscriber.transport.sendText(
      JSON.stringify({ type: 'commandError', number } satisfies ServerMessage),
    );
  }
}
