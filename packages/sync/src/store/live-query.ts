import { hasLevel } from '@atrium/domain/engine/access';
import { isUuid } from '@atrium/domain/engine/ids';
import type { Row, RowKind } from '@atrium/domain/engine/kind';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@atrium/domain/engine/limits';
import {
  compareRows,
  type CompleteQuery,
  completeQuery,
  isAfterCursor,
  matchesFilter,
  type RowQuery,
} from '@atrium/domain/engine/query';

import { getCoverageKey, getFetchedQuery, getRecordScope } from './coverage.ts';
import type { TouchedRows } from './optimistic-store.ts';
import type { Replica } from './replica.ts';
import type { Coverage } from './state.ts';
import type { RecordScope } from './storage.ts';

export interface LiveQueryOptions<TRow = Row> extends RowQuery<TRow> {
  /** For a paged kind, how many rows to fetch. Without it, all of them. Cached rows beyond it are included. */
  readonly minRowCount?: number;
}

export interface QueryResult<TRow> {
  readonly rows: readonly TRow[];
  /** The device's storage has been read. Until then, show nothing rather than an empty state. */
  readonly isLoaded: boolean;
  /** No requested row is still to come from the server. */
  readonly isComplete: boolean;
  /** The server may have rows after these. */
  readonly hasMore: boolean;
}

export interface PageDemand {
  readonly kind: string;
  readonly query: CompleteQuery;
  readonly limit: number;
}

interface PageSource {
  demandPage(demand: PageDemand): void;
  /** A demand is lost when no tab leads, so it is repeated at each change of status. */
  onStatusChange(listener: () => void): () => void;
}

function areResultsEqual<TRow>(left: QueryResult<TRow>, right: QueryResult<TRow>): boolean {
  return (
    left.isLoaded === right.isLoaded &&
    left.isComplete === right.isComplete &&
    left.hasMore === right.hasMore &&
    left.rows.length === right.rows.length &&
    left.rows.every((row, index) => row === right.rows[index])
  );
}

/** Answers from memory at once. While it has a subscriber, it loads what is missing from storage and the server. */
export class LiveQuery<TRow extends Row> {
  private readonly query: CompleteQuery;
  private readonly scope: RecordScope;
  private readonly coverageKey: string;
  private readonly hasImpossibleId: boolean;
  private readonly minRowCount: number;
  private result: QueryResult<TRow>;
  private coverage: Coverage | undefined;
  private wasKnownEmpty = false;

  constructor(
    private readonly replica: Replica,
    private readonly kind: RowKind<TRow>,
    options: LiveQueryOptions,
    private readonly pageSource: PageSource,
  ) {
    this.query = completeQuery(kind, options);
    this.hasImpossibleId = 'id' in this.query.where && !isUuid(this.query.where.id);
    this.scope = getRecordScope(kind, this.query.where);
    this.coverageKey = getCoverageKey(kind.name, getFetchedQuery(kind, this.query));
    this.minRowCount = options.minRowCount ?? Infinity;
    this.result = this.computeResult();
  }

  /** Keeps its identity until the result changes. */
  readonly getResult = (): QueryResult<TRow> => this.result;

  readonly subscribe = (notify: () => void): (() => void) => {
    const refresh = (): void => {
      const result = this.computeResult();
      const hasChanged = !areResultsEqual(result, this.result);
      if (hasChanged) this.result = result;

      this.loadMissingRows();
      if (hasChanged) notify();
    };

    refresh();
    const unsubscribers = [
      this.pageSource.onStatusChange(() => this.loadMissingRows()),
      this.replica.events.on('change', (touchedRows) => {
        if (this.isAffected(touchedRows)) refresh();
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  };

  /** The module cannot be read, or the query names an id that no row can have. */
  private isKnownEmpty(): boolean {
    const { state, viewer } = this.replica;
    if (this.hasImpossibleId) return true;

    return state.device.access !== undefined && !hasLevel(viewer, this.kind.module, 'read');
  }

  private isAffected(touchedRows: TouchedRows): boolean {
    const { replica, kind } = this;

    return (
      replica.state.coverage[this.coverageKey] !== this.coverage ||
      this.isKnownEmpty() !== this.wasKnownEmpty ||
      replica.isLoaded(this.scope) !== this.result.isLoaded ||
      (touchedRows.get(kind.name) ?? []).some((row) => matchesFilter(row, this.query.where))
    );
  }

  private computeResult(): QueryResult<TRow> {
    const { replica, kind, query } = this;
    this.coverage = replica.state.coverage[this.coverageKey];
    this.wasKnownEmpty = this.isKnownEmpty();

    // Rows past the covered range arrived by the feed or by other queries, so gaps lie between them.
    const boundary = kind.paging && this.coverage?.next;
    const rows = replica.store
      .listRecords(kind.name, query.where)
      .map((record) => record.row as TRow)
      .filter((row) => !boundary || !isAfterCursor(row, boundary, query))
      .sort((left, right) => compareRows(left, right, query));

    const isFoundById = typeof query.where.id === 'string' && rows.length > 0;
    const hasMore =
      !this.wasKnownEmpty && !isFoundById && !kind.paging?.loadsWithParent && this.coverage?.next !== null;
    const isLoaded = replica.isLoaded(this.scope);
    const hasEnoughRows = Boolean(boundary) && rows.length >= this.minRowCount;

    return { rows, isLoaded, isComplete: isFoundById || (isLoaded && (!hasMore || hasEnoughRows)), hasMore };
  }

  private loadMissingRows(): void {
    const { rows, isLoaded, isComplete } = this.result;
    if (isComplete) return;

    if (!isLoaded) {
      void this.replica.loadScope(this.scope);
    } else if (this.kind.paging) {
      const missingRowCount = this.minRowCount - (this.coverage ? rows.length : 0);
      const limit = Math.min(Math.max(missingRowCount, DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
      this.pageSource.demandPage({ kind: this.kind.name, query: this.query, limit });
    }
  }
}
