import { getRecordKey } from '@atrium/domain/engine/change-set';
import { getOrCreate } from '@atrium/domain/engine/collections';
import type { Link, Row, RowRecord } from '@atrium/domain/engine/kind';
import type { Filter } from '@atrium/domain/engine/query';
import { type RecordSource, RecordStore } from '@atrium/domain/engine/record-store';

import type { Update } from './state.ts';

/** Per kind, the old and the new state of each row that changed. */
export type TouchedRows = ReadonlyMap<string, readonly Row[]>;

/** Confirmed records, with the results of pending commands laid over them. */
export class OptimisticStore implements RecordSource {
  private readonly records = new RecordStore();
  private readonly shadowedRecords = new Map<string, Link & { confirmed: RowRecord | undefined }>();
  private touchedRows = new Map<string, Row[]>();

  findRecord(kind: string, id: string): RowRecord | undefined {
    return this.records.findRecord(kind, id);
  }

  listRecords(kind: string, filter: Filter): RowRecord[] {
    return this.records.listRecords(kind, filter);
  }

  setOptimistic(kind: string, id: string, record: RowRecord | undefined): void {
    getOrCreate(this.shadowedRecords, getRecordKey(kind, id), () => ({
      kind,
      id,
      confirmed: this.findRecord(kind, id),
    }));
    this.setRecord(kind, id, record);
  }

  rollBack(): void {
    for (const { kind, id, confirmed } of this.shadowedRecords.values()) this.setRecord(kind, id, confirmed);
    this.shadowedRecords.clear();
  }

  /** Call `rollBack` first. */
  applyConfirmed(
    { clearedKinds = [], eviction, removals = [], records = [] }: Update,
    allKinds: readonly string[],
  ): void {
    for (const kind of clearedKinds) this.deleteWhere(kind, () => true);

    if (eviction) {
      const heldKeys = new Set(eviction.heldKeys);
      for (const kind of allKinds) {
        this.deleteWhere(kind, ({ audience }) => !audience.some((key) => heldKeys.has(key)));
      }
    }
    for (const { kind, id } of removals) this.setRecord(kind, id, undefined);
    for (const record of records) this.setRecord(record.kind, record.row.id, record);
  }

  takeTouchedRows(): TouchedRows {
    const { touchedRows } = this;
    this.touchedRows = new Map();
    return touchedRows;
  }

  private deleteWhere(kind: string, isDeleted: (record: RowRecord) => boolean): void {
    for (const record of this.listRecords(kind, {}).filter(isDeleted)) {
      this.setRecord(kind, record.row.id, undefined);
    }
  }

  private setRecord(kind: string, id: string, record: RowRecord | undefined): void {
    const touched = getOrCreate(this.touchedRows, kind, () => []);
    const previous = this.findRecord(kind, id);
    if (previous) touched.push(previous.row);

    if (record) {
      touched.push(record.row);
      this.records.putRecord(record);
    } else {
      this.records.deleteRecord(kind, id);
    }
  }
}
