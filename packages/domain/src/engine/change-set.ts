import { areKeysEqual, type RowAccess } from './access.ts';
import type { Coroutine } from './coroutine.ts';
import { toValidationError } from './input.ts';
import type { Row, RowKind, RowRecord } from './kind.ts';
import { createNoAccessError } from './problem.ts';
import { type RecordSource, RecordStore } from './record-store.ts';
import type { Registry } from './registry.ts';
import type { RaisedEvent, Write } from './writes.ts';

/** `previous` is undefined for an insert, and `next` for a delete. */
export interface RowChange {
  readonly kind: RowKind;
  readonly id: string;
  readonly previous: RowRecord | undefined;
  readonly next: RowRecord | undefined;
}

export interface ChangeSet {
  readonly changes: readonly RowChange[];
  readonly events: readonly RaisedEvent[];
}

const NO_ACCESS: RowAccess = { audience: [], editors: [] };

function mergeFields(row: Row, fields: object): Row {
  const merged: Record<string, unknown> & Pick<Row, 'id'> = { ...row };
  for (const [field, value] of Object.entries(fields)) {
    if (value !== undefined && field !== 'id') merged[field] = value;
  }
  return merged;
}

/** Applies writes on top of a source without changing it. */
class ChangePlanner {
  readonly changes = new Map<string, RowChange>();
  private readonly written = new RecordStore();

  constructor(
    private readonly registry: Registry,
    private readonly source: RecordSource,
  ) {}

  applyWrite(write: Exclude<Write, RaisedEvent>): Coroutine {
    const { kind } = write;

    switch (write.type) {
      case 'insert':
        return this.putRow(kind, write.row, undefined);
      case 'upsert':
        return this.putRow(kind, write.row, this.findRecord(kind.name, write.row.id));
      case 'update': {
        const current = this.getRecord(kind.name, write.id);
        return this.putRow(kind, mergeFields(current.row, write.fields), current);
      }
      case 'delete':
        return this.deleteRow(kind, write.id);
    }
  }

  private putRow(kind: RowKind, unvalidatedRow: Row, current: RowRecord | undefined): Coroutine {
    const result = kind.schema.safeParse(unvalidatedRow);
    if (!result.success) throw toValidationError(result.error);

    return this.putValidRow(kind, result.data, current);
  }

  /** A child whose access changes keeps its `row` object, by which the server stores only that change. */
  private *putValidRow(kind: RowKind, row: Row, current: RowRecord | undefined): Coroutine {
    const { audience, editors } = kind.getAccess(row, () => this.getParentAccess(kind, row, current));
    const next = { kind: kind.name, row, audience, editors };
    this.written.putRecord(next);
    mergeChange(this.changes, { kind, id: row.id, previous: current, next });
    yield;

    if (current && !(areKeysEqual(current.audience, audience) && areKeysEqual(current.editors, editors))) {
      for (const child of this.listChildren(kind, row.id)) {
        yield* this.putValidRow(this.registry.getKind(child.kind), child.row, child);
      }
    }
  }

  private *deleteRow(kind: RowKind, id: string): Coroutine {
    const current = this.findRecord(kind.name, id);
    if (!current) return;

    this.written.deleteRecord(kind.name, id);
    mergeChange(this.changes, { kind, id, previous: current, next: undefined });
    yield;

    for (const child of this.listChildren(kind, id)) {
      yield* this.deleteRow(this.registry.getKind(child.kind), child.row.id);
    }
  }

  private findRecord(kind: string, id: string): RowRecord | undefined {
    const change = this.changes.get(getRecordKey(kind, id));
    return change ? change.next : this.source.findRecord(kind, id);
  }

  private getRecord(kind: string, id: string): RowRecord {
    const record = this.findRecord(kind, id);
    if (!record) throw createNoAccessError();
    return record;
  }

  private getParentAccess({ parent }: RowKind, row: Row, current: RowRecord | undefined): RowAccess {
    const parentId = parent && row[parent.field];
    if (!parent || typeof parentId !== 'string') return NO_ACCESS;
    if (current?.row[parent.field] !== parentId) return this.getRecord(parent.kind, parentId);

    // A device can hold a row without its parent. The row's own access stands in until the server answers.
    return this.findRecord(parent.kind, parentId) ?? current;
  }

  private listChildren(parentKind: RowKind, parentId: string): RowRecord[] {
    return this.registry.listChildRelations(parentKind).flatMap(({ kind, field }) => {
      const filter = { [field]: parentId };
      const unchanged = this.source
        .listRecords(kind.name, filter)
        .filter((record) => !this.changes.has(getRecordKey(kind.name, record.row.id)));

      return [...unchanged, ...this.written.listRecords(kind.name, filter)];
    });
  }
}

export function getRecordKey(kind: string, id: string): string {
  return `${kind}/${id}`;
}

/** Keeps one change per row, from its first `previous` to its last `next`. */
export function mergeChange(changes: Map<string, RowChange>, change: RowChange): void {
  const key = getRecordKey(change.kind.name, change.id);
  const earlier = changes.get(key);
  changes.set(key, earlier ? { ...change, previous: earlier.previous } : change);
}

/** Turns writes into validated row changes, with access computed and cascades applied. */
export function* planChanges(
  registry: Registry,
  source: RecordSource,
  writes: readonly Write[],
): Coroutine<ChangeSet> {
  const planner = new ChangePlanner(registry, source);
  const events: RaisedEvent[] = [];

  for (const write of writes) {
    if (write.type === 'event') events.push(write);
    else yield* planner.applyWrite(write);
  }
  return { changes: [...planner.changes.values()], events };
}
