import type { RowChange } from '@atrium/domain/engine/change-set';
import { getOrCreate } from '@atrium/domain/engine/collections';
import type { RowKind, RowRecord } from '@atrium/domain/engine/kind';
import type { Acknowledgement, FeedCursor } from '@atrium/domain/engine/protocol';

import type { AccessChange } from '../access/access-changes.ts';

/** Above this many changed rows of one kind, devices are told to page the kind again. */
export const BULK_ROW_COUNT = 10_000;

export interface FeedChange {
  readonly kind: RowKind;
  readonly id: string;
  /** The current state, or `undefined` for a deleted row. */
  readonly record: RowRecord | undefined;
  /** Every audience key that the row had or has. Holders who cannot read it now get a removal. */
  readonly keys: readonly string[];
}

export interface BulkChange {
  readonly kind: RowKind;
  readonly keys: readonly string[];
}

export interface DeviceAcknowledgement extends Acknowledgement {
  readonly deviceId: string;
}

export interface DeltaContent {
  readonly changes: readonly FeedChange[];
  readonly bulkChanges: readonly BulkChange[];
  readonly accessChanges: readonly AccessChange[];
  readonly acknowledgements: readonly DeviceAcknowledgement[];
}

/** What happened in a workspace between the previous delta and `cursor`. */
export interface Delta extends DeltaContent {
  readonly cursor: FeedCursor;
}

/** A delta that covers exactly one log entry. */
export type Commit = Delta;

function listAffectedKeys({ previous, next }: RowChange): readonly string[] {
  if (!previous || !next) return (previous ?? next)?.audience ?? [];
  return [...new Set([...next.audience, ...previous.audience])];
}

export function summarizeChanges(
  rowChanges: readonly RowChange[],
): Pick<DeltaContent, 'changes' | 'bulkChanges'> {
  const changesByKind = new Map<RowKind, FeedChange[]>();
  for (const change of rowChanges) {
    const { kind, id, next } = change;
    getOrCreate(changesByKind, kind, () => []).push({
      kind,
      id,
      record: next,
      keys: listAffectedKeys(change),
    });
  }

  const groups = [...changesByKind];
  return {
    changes: groups.flatMap(([, changes]) => (changes.length > BULK_ROW_COUNT ? [] : changes)),
    bulkChanges: groups
      .filter(([, changes]) => changes.length > BULK_ROW_COUNT)
      .map(([kind, changes]) => ({ kind, keys: [...new Set(changes.flatMap((change) => change.keys))] })),
  };
}
