import type { Link, RowRecord } from '@atrium/domain/engine/kind';
import type { Problem } from '@atrium/domain/engine/problem';
import type { FeedCursor, ViewerAccess } from '@atrium/domain/engine/protocol';
import type { CompleteQuery, PageCursor } from '@atrium/domain/engine/query';

export interface FeedPosition {
  readonly cursor: FeedCursor | null;
  /** The highest command number whose outcome this device has stored. */
  readonly acknowledgedNumber: number;
  /** Counts the updates of stored rows, so that a tab notices when it missed one. */
  readonly revision: number;
}

/** The device holds every row of `query` up to `next`, and the feed keeps it so. */
export interface Coverage {
  readonly kind: string;
  readonly query: CompleteQuery;
  /** `null` when the device holds them all. */
  readonly next: PageCursor | null;
}

/** A local file, by the id of its attachment. */
export interface Upload {
  readonly id: string;
  readonly size: number;
}

export interface OutboxEntry<TInput = unknown> {
  readonly id: string;
  readonly name: string;
  readonly input: TInput;
  readonly createdAt: string;
  /** The position in the queue, which stays right when the clock is set back. */
  readonly order: number;
  /** Assigned when the command is first sent. */
  readonly number?: number | undefined;
  readonly failedSendCount?: number;
  /** The command is sent only once these are complete. */
  readonly uploads?: readonly Upload[];
  /** The rows that the command names or writes. It overtakes a waiting command only if they share none. */
  readonly rowIds?: readonly string[];
  /** Why the command was refused. The entry stays, with what the user typed, until they retry or discard it. */
  readonly problem?: Problem;
}

/** Everything that a device stores besides rows. It is small, and read whole at start. */
export interface DeviceState {
  readonly device: { readonly id?: string; readonly position?: FeedPosition; readonly access?: ViewerAccess };
  readonly coverage: Readonly<Record<string, Coverage>>;
  readonly outbox: Readonly<Record<string, OutboxEntry>>;
  /** The contents of the file store. A released file is deleted once no outbox entry uploads it. */
  readonly files: Readonly<Record<string, 'draft' | 'released'>>;
  /** Drafts and other values that never leave the device. */
  readonly values: Readonly<Record<string, unknown>>;
}

type SectionName = keyof DeviceState;

/** `null` deletes the key. */
export type StatePatch = {
  readonly [TName in SectionName]?: {
    readonly [TKey in keyof DeviceState[TName]]?: DeviceState[TName][TKey] | null;
  };
};

/** One atomic change. The same value is applied in memory, written to storage and sent to other tabs, in field order. */
export interface Update {
  readonly clearedKinds?: readonly string[];
  /** Drops the rows that a lost key opened and no held key does. */
  readonly eviction?:
    | { readonly lostKeys: readonly string[]; readonly heldKeys: readonly string[] }
    | undefined;
  readonly removals?: readonly Link[];
  readonly records?: readonly RowRecord[];
  readonly patch: StatePatch;
}

export interface StateEntry {
  readonly section: string;
  readonly key: string;
  readonly value: unknown;
}

export const EMPTY_STATE: DeviceState = { device: {}, coverage: {}, outbox: {}, files: {}, values: {} };

export function getPosition(state: DeviceState): FeedPosition {
  return state.device.position ?? { cursor: null, acknowledgedNumber: 0, revision: 0 };
}

export function hasRowChanges({ clearedKinds = [], eviction, removals = [], records = [] }: Update): boolean {
  return eviction !== undefined || clearedKinds.length + removals.length + records.length > 0;
}

export function listPatchEntries(patch: StatePatch): StateEntry[] {
  return Object.entries(patch).flatMap(([section, values]) =>
    Object.entries<unknown>(values).map(([key, value]) => ({ section, key, value })),
  );
}

/** Sections without entries keep their identity. */
export function applyEntries(state: DeviceState, entries: readonly StateEntry[]): DeviceState {
  const changedSections: Record<string, Record<string, unknown>> = {};

  for (const { section, key, value } of entries) {
    const values = (changedSections[section] ??= { ...state[section as SectionName] });
    if (value === null) delete values[key];
    else values[key] = value;
  }
  return { ...state, ...changedSections };
}
