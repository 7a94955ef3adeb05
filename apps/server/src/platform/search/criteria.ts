import type { Viewer } from '@atrium/domain/engine/access';
import type { Link, RowKind } from '@atrium/domain/engine/kind';
import type { Registry } from '@atrium/domain/engine/registry';

import type { Connection } from '../db/connection.ts';
import type { TokenQuery } from './index-tokens.ts';
import type { Recurrence } from './recurrence.ts';

export interface SearchScope {
  readonly connection: Connection;
  readonly registry: Registry;
  readonly recurrences: readonly Recurrence[];
  readonly viewer: Viewer;
}

export interface TimeRange {
  readonly from?: string;
  /** Exclusive. */
  readonly to?: string;
}

export interface EntryCriteria extends TimeRange {
  /** Defaults to every kind that the viewer may read. */
  readonly kinds?: readonly RowKind[];
  readonly query?: TokenQuery;
  /** Per kind. */
  readonly limit: number;
  /** Overrides `limit`. */
  readonly limitsByKind?: Readonly<Record<string, number>>;
}

export interface FoundEntry extends Link {
  readonly at: string | null;
}
