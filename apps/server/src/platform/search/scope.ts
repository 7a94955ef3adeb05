import { readAsCaller } from '../auth/callers.ts';
import type { Identity } from '../auth/tokens.ts';
import type { Platform } from '../platform.ts';
import type { SearchScope } from './criteria.ts';

/** Runs `search` on one snapshot, with the caller's access. */
export function searchAsCaller<TResult>(
  platform: Platform,
  identity: Identity,
  search: (scope: SearchScope) => Promise<TResult>,
): Promise<TResult> {
  return readAsCaller(platform, identity, (connection, viewer) =>
    search({ connection, viewer, registry: platform.registry, recurrences: platform.recurrences }),
  );
}
