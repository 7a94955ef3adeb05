import { createId } from '@atrium/domain/engine/ids';
import type { Acknowledgement } from '@atrium/domain/engine/protocol';

import type { DeviceState, OutboxEntry } from './state.ts';

const UNNUMBERED = Number.MAX_SAFE_INTEGER;

function compareEntries(left: OutboxEntry, right: OutboxEntry): number {
  return (
    (left.number ?? UNNUMBERED) - (right.number ?? UNNUMBERED) ||
    left.order - right.order ||
    (left.id < right.id ? -1 : 1)
  );
}

/** The commands that await the server, in the order in which it will run them. */
export function listPendingEntries(outbox: DeviceState['outbox']): OutboxEntry[] {
  return Object.values(outbox)
    .filter((entry) => !entry.problem)
    .sort(compareEntries);
}

export function listFailedEntries(outbox: DeviceState['outbox']): OutboxEntry[] {
  return Object.values(outbox)
    .filter((entry) => entry.problem)
    .sort(compareEntries);
}

export function createEntry(
  outbox: DeviceState['outbox'],
  name: string,
  input: unknown,
  createdAt: string,
): OutboxEntry {
  const lastOrder = Object.values(outbox).reduce((highest, entry) => Math.max(highest, entry.order), 0);
  return { id: createId(), name, input, createdAt, order: lastOrder + 1 };
}

/** Builds the patch section that deletes the commands that ran, and parks the refused ones. */
export function settleEntries(
  outbox: DeviceState['outbox'],
  { number, refusals }: Acknowledgement,
): Record<string, OutboxEntry | null> {
  const settledEntries = Object.values(outbox).filter((entry) => (entry.number ?? UNNUMBERED) <= number);

  return Object.fromEntries(
    settledEntries.map((entry) => {
      const refusal = refusals.find((candidate) => candidate.number === entry.number);
      return [entry.id, refusal ? { ...entry, number: undefined, problem: refusal.problem } : null];
    }),
  );
}
