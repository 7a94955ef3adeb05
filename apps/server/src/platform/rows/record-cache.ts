import { getRecordKey, type RowChange } from '@atrium/domain/engine/change-set';
import type { Coroutine } from '@atrium/domain/engine/coroutine';
import type { Link, RowRecord } from '@atrium/domain/engine/kind';
import { type Filter, isRange } from '@atrium/domain/engine/query';
import { type RecordSource, RecordStore } from '@atrium/domain/engine/record-store';
import type { Registry } from '@atrium/domain/engine/registry';
import { createRowReader, type RowReader } from '@atrium/domain/engine/row-reader';
import { groupBy } from 'es-toolkit';

import type { Connection } from '../db/connection.ts';
import { runInSlices } from '../time-slices.ts';
import { buildFilterCondition } from './conditions.ts';
import { selectLinkedRecords, selectRecords, selectRecordsByField } from './select.ts';

interface Listing {
  readonly kind: string;
  readonly filter: Filter;
}

/** The field of a filter that is one non-null equality. Such filters can be loaded together. */
function findSingleField({ filter }: Listing): string | undefined {
  const [field, ...otherFields] = Object.keys(filter);
  if (field === undefined || otherFields.length > 0) return undefined;

  const condition = filter[field];
  return condition === null || condition === undefined || isRange(condition) ? undefined : field;
}

/**
 * Lets synchronous, pure code read from PostgreSQL. A read of something not yet
 * loaded finds nothing and counts as a miss; `evaluate` loads the misses and runs the code again.
 */
export class RecordCache implements RecordSource {
  private readonly store = new RecordStore();
  private readonly loadedKeys = new Set<string>();
  private readonly missingLinks = new Map<string, Link>();
  private readonly missingListings = new Map<string, Listing>();
  private missCount = 0;

  constructor(
    private readonly connection: Connection,
    private readonly registry: Registry,
  ) {}

  findRecord(kind: string, id: string): RowRecord | undefined {
    const record = this.store.findRecord(kind, id);
    if (!record) this.recordCacheMiss(this.missingLinks, getRecordKey(kind, id), { kind, id });
    return record;
  }

  listRecords(kind: string, filter: Filter): RowRecord[] {
    this.recordCacheMiss(this.missingListings, JSON.stringify([kind, filter]), { kind, filter });
    return this.store.listRecords(kind, filter);
  }

  /** Returns the result, or throws the error, of the first run of `compute` that missed nothing. */
  async evaluate<TResult>(compute: (source: RecordSource) => TResult | Promise<TResult>): Promise<TResult> {
    for (;;) {
      const missCountBefore = this.missCount;
      try {
        const result = await compute(this);
        if (this.missCount === missCountBefore) return result;
      } catch (error) {
        if (this.missCount === missCountBefore) throw error;
      }
      await this.loadMissing();
    }
  }

  /** `select` must be pure. */
  read<TResult>(select: (rows: RowReader) => TResult): Promise<TResult> {
    return this.evaluate((source) => select(createRowReader(source)));
  }

  async loadMissing(): Promise<void> {
    const keys = [...this.missingLinks.keys(), ...this.missingListings.keys()];
    const selections = [
      selectLinkedRecords(this.connection, this.registry, [...this.missingLinks.values()]),
      ...this.selectListings([...this.missingListings.values()]),
    ];
    this.missingLinks.clear();
    this.missingListings.clear();

    await runInSlices(this.addRecords((await Promise.all(selections)).flat()));
    for (const key of keys) this.loadedKeys.add(key);
  }

  hasLoadedRecord(kind: string, id: string): boolean {
    return this.store.findRecord(kind, id) !== undefined;
  }

  applyChange({ kind, id, next }: RowChange): void {
    this.loadedKeys.add(getRecordKey(kind.name, id));
    if (next) this.store.putRecord(next);
    else this.store.deleteRecord(kind.name, id);
  }

  private *addRecords(records: readonly RowRecord[]): Coroutine {
    for (const record of records) {
      const key = getRecordKey(record.kind, record.row.id);
      // A row that is already loaded may hold changes that the database has not seen yet.
      if (!this.loadedKeys.has(key)) this.store.putRecord(record);
      this.loadedKeys.add(key);
      yield;
    }
  }

  private recordCacheMiss<TMissing>(missing: Map<string, TMissing>, key: string, value: TMissing): void {
    if (this.loadedKeys.has(key)) return;

    missing.set(key, value);
    this.missCount += 1;
  }

  private selectListings(listings: readonly Listing[]): Promise<RowRecord[]>[] {
    return Object.entries(groupBy(listings, (listing) => listing.kind)).flatMap(
      ([kindName, listingsOfKind]) => {
        const kind = this.registry.getKind(kindName);
        const listingsByField = groupBy(listingsOfKind, (listing) => findSingleField(listing) ?? '');

        return Object.entries(listingsByField).flatMap(([field, group]) =>
          field
            ? [
                selectRecordsByField(
                  this.connection,
                  kind,
                  field,
                  group.map(({ filter }) => filter[field]),
                ),
              ]
            : group.map(({ filter }) =>
                selectRecords(this.connection, kind, buildFilterCondition(kind, filter)),
              ),
        );
      },
    );
  }
}
