import { deleteFromGroup, getOrCreate } from './collections.ts';
import type { RowRecord } from './kind.ts';
import { type Filter, isRange, matchesFilter } from './query.ts';

/** Synchronous access to records by kind name. */
export interface RecordSource {
  findRecord(kind: string, id: string): RowRecord | undefined;
  listRecords(kind: string, filter: Filter): RowRecord[];
}

type FieldIndex = Map<unknown, Set<RowRecord>>;

interface Table {
  readonly recordsById: Map<string, RowRecord>;
  readonly indexesByField: Map<string, FieldIndex>;
}

function listIndexValues(record: RowRecord, field: string): unknown[] {
  const value = record.row[field];
  return Array.isArray(value) ? value : [value];
}

function addToIndex(index: FieldIndex, field: string, record: RowRecord): void {
  for (const value of listIndexValues(record, field)) {
    getOrCreate(index, value, () => new Set()).add(record);
  }
}

function buildIndex(table: Table, field: string): FieldIndex {
  const index: FieldIndex = new Map();
  for (const record of table.recordsById.values()) addToIndex(index, field, record);
  return index;
}

function listCandidates(table: Table, filter: Filter): RowRecord[] {
  const field = Object.keys(filter).find((name) => filter[name] !== undefined && !isRange(filter[name]));
  if (field === undefined) return [...table.recordsById.values()];

  if (field === 'id') {
    const record = table.recordsById.get(filter.id as string);
    return record ? [record] : [];
  }

  const index = getOrCreate(table.indexesByField, field, () => buildIndex(table, field));
  return [...(index.get(filter[field]) ?? [])];
}

/** Records in memory. The first equality field of a filter is indexed on first use. */
export class RecordStore implements RecordSource {
  private readonly tables = new Map<string, Table>();

  findRecord(kind: string, id: string): RowRecord | undefined {
    return this.tables.get(kind)?.recordsById.get(id);
  }

  listRecords(kind: string, filter: Filter): RowRecord[] {
    return listCandidates(this.getTable(kind), filter).filter((record) => matchesFilter(record.row, filter));
  }

  putRecord(record: RowRecord): void {
    this.deleteRecord(record.kind, record.row.id);

    const table = this.getTable(record.kind);
    table.recordsById.set(record.row.id, record);
    for (const [field, index] of table.indexesByField) addToIndex(index, field, record);
  }

  deleteRecord(kind: string, id: string): void {
    const table = this.getTable(kind);
    const record = table.recordsById.get(id);
    if (!record) return;

    table.recordsById.delete(id);
    for (const [field, index] of table.indexesByField) {
      for (const value of listIndexValues(record, field)) deleteFromGroup(index, value, record);
    }
  }

  private getTable(kind: string): Table {
    return getOrCreate(this.tables, kind, () => ({ recordsById: new Map(), indexesByField: new Map() }));
  }
}
