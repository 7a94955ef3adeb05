import type { Row, RowKind, RowRecord } from './kind.ts';
import { createNoAccessError } from './problem.ts';
import type { Filter } from './query.ts';
import type { RecordSource } from './record-store.ts';

/** Typed reads for pure code. It checks no access: the ids of a command's input are checked before `apply`. */
export interface RowReader {
  find<TRow extends Row>(kind: RowKind<TRow>, id: string): TRow | undefined;
  /** Refuses with `no_access` when the row does not exist. */
  get<TRow extends Row>(kind: RowKind<TRow>, id: string): TRow;
  /** Like `get`, with the row's audience and editors. */
  getRecord<TRow extends Row>(kind: RowKind<TRow>, id: string): RowRecord<TRow>;
  /** Ordered by id. On a device, a paged kind lists only the rows in memory. */
  list<TRow extends Row>(kind: RowKind<TRow>, filter?: Filter<NoInfer<TRow>>): TRow[];
}

export function createRowReader(source: RecordSource): RowReader {
  return {
    find<TRow extends Row>(kind: RowKind<TRow>, id: string): TRow | undefined {
      return source.findRecord(kind.name, id)?.row as TRow | undefined;
    },

    get<TRow extends Row>(kind: RowKind<TRow>, id: string): TRow {
      return this.getRecord(kind, id).row;
    },

    getRecord<TRow extends Row>(kind: RowKind<TRow>, id: string): RowRecord<TRow> {
      const record = source.findRecord(kind.name, id);
      if (!record) throw createNoAccessError();
      return record as RowRecord<TRow>;
    },

    list<TRow extends Row>(kind: RowKind<TRow>, filter: Filter = {}): TRow[] {
      const rows = source.listRecords(kind.name, filter).map((record) => record.row as TRow);
      return rows.sort((left, right) => (left.id < right.id ? -1 : 1));
    },
  };
}
