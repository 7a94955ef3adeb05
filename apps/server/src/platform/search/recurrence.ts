import type { Row, RowKind } from '@atrium/domain/engine/kind';

/** Expands the rows of a kind whose facets say `isRecurring`. It is not part of the kind, which devices load at start. */
export interface Recurrence<TRow extends Row = Row> {
  readonly kind: RowKind<TRow>;
  /** The occurrence that is in progress at `time`, or else the next one. */
  findOccurrence(row: TRow, time: string): { readonly start: string; readonly end: string } | undefined;
}
