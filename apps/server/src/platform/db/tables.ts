import type { Generated } from 'kysely';

/** Each directory that owns a table adds its type here through `declare module`. */
export interface Tables {}

/** Row-level security fills in and filters by this column. */
export interface WorkspaceColumn {
  workspaceId: Generated<string>;
}

/** The table of a row kind, for queries that `RowQuery` cannot express. Write only through a transaction's `write`. */
export type RowTable<TRow> = TRow & WorkspaceColumn & { audience: string[]; editors: string[] };
