import type { Viewer } from '@atrium/domain/engine/access';
import { getOrCreate } from '@atrium/domain/engine/collections';
import { ProblemError, toProblem } from '@atrium/domain/engine/problem';
import type { Refusal } from '@atrium/domain/engine/protocol';
import { listIdsAtPath } from '@atrium/domain/engine/references';
import { createRowReader } from '@atrium/domain/engine/row-reader';
import { attempt } from 'es-toolkit';

import { auditCommand } from '../audit/operations.ts';
import { type CallerLookup, loadCallers } from '../auth/callers.ts';
import type { Platform } from '../platform.ts';
import type { StagedTransaction } from '../rows/transaction.ts';
import type { Call, Outcome, ParsedCommand } from './call.ts';
import { lockDevices } from './devices.ts';
import { claimIdempotencyKey } from './idempotency.ts';
import type { CommandStep } from './steps.ts';

export interface BatchContext {
  readonly platform: Platform;
  readonly steps: readonly CommandStep[];
  readonly transaction: StagedTransaction;
}

/** Loads the rows that a dry run of each `apply` touches, with one query per table and not per command. */
async function prefetchRows(
  { cache, now }: StagedTransaction,
  calls: readonly Call[],
  getCaller: CallerLookup,
): Promise<void> {
  const rows = createRowReader(cache);

  for (const { identity, action } of calls) {
    const viewer = getCaller(identity);
    if (action instanceof ProblemError || viewer instanceof ProblemError) continue;

    const [, writes] = attempt(() => action.command.apply({ input: action.input, viewer, now, rows }));
    for (const write of writes ?? []) {
      if (write.type === 'update' || write.type === 'delete') cache.findRecord(write.kind.name, write.id);
      if (write.type === 'upsert') cache.findRecord(write.kind.name, write.row.id);
    }
  }
  await cache.loadMissing();
}

function loadReferencedRows({ cache }: StagedTransaction, calls: readonly Call[]): Promise<void> {
  for (const { action } of calls) {
    if (action instanceof ProblemError) continue;

    for (const { kind, path } of action.command.references) {
      for (const id of listIdsAtPath(action.input, path)) cache.findRecord(kind.name, id);
    }
  }
  return cache.loadMissing();
}

/** Does the server's own work after a command's `apply`. Throws if the transaction must be rolled back. */
export async function completeCommand(
  { platform, steps, transaction }: BatchContext,
  { command, input }: ParsedCommand,
  viewer: Viewer,
): Promise<void> {
  for (const step of steps) {
    if (step.command === command) await step.run({ platform, transaction, viewer, input });
  }
  if (command.level === 'admin') await auditCommand(transaction, { operation: command, input, viewer });
}

async function runCall(
  context: BatchContext,
  { action, idempotencyKey }: Call,
  viewer: Viewer,
): Promise<Outcome> {
  if (action instanceof ProblemError) return { status: 'refused', error: action };

  const { transaction } = context;
  const { command, input } = action;
  if (idempotencyKey !== undefined) {
    const isFirstUse = await claimIdempotencyKey(transaction, viewer.userId, idempotencyKey, [
      command.name,
      input,
    ]);
    if (!isFirstUse) return { status: 'duplicate' };
  }

  try {
    await transaction.runCommand({ command, input, viewer });
  } catch (error) {
    // A refused `apply` wrote nothing, so the batch goes on. A claimed key must be rolled back.
    if (error instanceof ProblemError && idempotencyKey === undefined) return { status: 'refused', error };
    throw error;
  }

  await completeCommand(context, action, viewer);
  return { status: 'applied' };
}

/** Runs `calls` in order inside one transaction. Throws if the transaction must be rolled back. */
export async function runBatch(context: BatchContext, calls: readonly Call[]): Promise<Outcome[]> {
  const { platform, transaction } = context;
  const [getCaller, lastNumbers] = await Promise.all([
    loadCallers(
      platform,
      transaction,
      calls.map((call) => call.identity),
    ),
    lockDevices(
      transaction,
      calls.flatMap((call) => call.device?.id ?? []),
    ),
    loadReferencedRows(transaction, calls),
  ]);
  if (calls.length > 1) await prefetchRows(transaction, calls, getCaller);

  const refusalsByDevice = new Map<string, Refusal[]>();

  async function runOnceInOrder(call: Call): Promise<Outcome> {
    const viewer = getCaller(call.identity);
    // Not a refusal: the command stays in the device's outbox for its next session.
    if (viewer instanceof ProblemError) return { status: 'failed', error: viewer };
    if (!call.device) return runCall(context, call, viewer);

    const { id: deviceId, commandNumber } = call.device;
    const expectedNumber = (lastNumbers.get(deviceId) ?? 0) + 1;
    if (commandNumber !== expectedNumber) {
      return { status: commandNumber < expectedNumber ? 'duplicate' : 'outOfOrder' };
    }

    const outcome = await runCall(context, call, viewer);
    const refusals = getOrCreate(refusalsByDevice, deviceId, () => []);
    if (outcome.status === 'refused') {
      refusals.push({ number: commandNumber, problem: toProblem(outcome.error) });
    }
    lastNumbers.set(deviceId, commandNumber);
    return outcome;
  }

  const outcomes: Outcome[] = [];
  for (const call of calls) outcomes.push(await runOnceInOrder(call));

  for (const [deviceId, refusals] of refusalsByDevice) {
    transaction.acknowledgements.push({ deviceId, number: lastNumbers.get(deviceId) ?? 0, refusals });
  }
  return outcomes;
}
