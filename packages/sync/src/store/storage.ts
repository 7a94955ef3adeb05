import type { Link, RowRecord } from '@atrium/domain/engine/kind';

import type { StateEntry, Update } from './state.ts';

/** A whole kind, one of its partitions, or one row. */
export interface RecordScope {
  readonly kind: string;
  readonly partition?: string;
  readonly id?: string;
}

/** The first `limit` records of a kind whose `orderBy` value is greater than `after`. */
export interface RecordRange {
  readonly kind: string;
  readonly orderBy: 'id' | 'partition';
  readonly after: string;
  readonly limit: number;
}

export interface StoredRecord extends Link {
  readonly partition: string;
  readonly record: RowRecord;
}

/** Applied in field order. An entry whose value is `null` is deleted. */
export interface StorageBatch {
  readonly clearedKinds: readonly string[];
  readonly eviction: Update['eviction'];
  readonly removals: readonly Link[];
  readonly records: readonly StoredRecord[];
  readonly entries: readonly StateEntry[];
}

/** One account's database on a device. Its methods are called one at a time. */
export interface DeviceStorage {
  readEntries(): Promise<StateEntry[]>;
  readRecords(scope: RecordScope): Promise<RowRecord[]>;
  readRange(range: RecordRange): Promise<RowRecord[]>;
  /** Writes all the batches, in order, or none. */
  writeBatches(batches: readonly StorageBatch[]): Promise<void>;
  close(): Promise<void>;
  /** Closes and deletes the database. */
  destroy(): Promise<void>;
}
