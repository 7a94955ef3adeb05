import { getOrCreate } from '@atrium/domain/engine/collections';

import type { MatchKeys } from './definition.ts';

/** Finds the stored row that a row of a file describes. It holds ids only, so callers read each row afresh. */
export class RowMatcher {
  private readonly idsByExactKey = new Map<string, string>();
  private readonly idsByLikelyKey = new Map<string, Set<string>>();
  private readonly claimedIds = new Set<string>();

  addStoredRow(id: string, { exact, likely = [] }: MatchKeys): void {
    for (const key of exact) getOrCreate(this.idsByExactKey, key, () => id);
    for (const key of likely) getOrCreate(this.idsByLikelyKey, key, () => new Set()).add(id);
  }

  findExactId({ exact }: MatchKeys): string | undefined {
    return exact.map((key) => this.idsByExactKey.get(key)).find(Boolean);
  }

  listLikelyIds({ likely = [] }: MatchKeys): string[] {
    return likely
      .map((key) => this.idsByLikelyKey.get(key))
      .flatMap((ids) => (ids?.size === 1 ? [...ids] : []))
      .filter((id) => !this.claimedIds.has(id));
  }

  /** Keeps the exact match of one row of the file from becoming the likely match of an earlier one. */
  claimExactMatch(keys: MatchKeys): void {
    const id = this.findExactId(keys);
    if (id) this.claimedIds.add(id);
  }

  /** Makes `id` the exact match of a row that had none, and of its repeats. */
  assignId(id: string, { exact }: MatchKeys): void {
    this.claimedIds.add(id);
    for (const key of exact) this.idsByExactKey.set(key, id);
  }
}
