import { crc32 } from 'node:zlib';

import { ORGANISATION } from '@atrium/domain/organisation/rows';
import { sql } from 'kysely';

import type { Statement } from '../db/connection.ts';

const LANES_PER_MODULE = 2;

/**
 * Decides which transactions exclude each other, so that commands need no row locks:
 * - one on `organisation` runs alone in its workspace, since it can change anyone's access;
 * - one without `batchKey` runs alone in its module;
 * - those with a `batchKey` are spread over a few lanes, and each runs alone in its lane.
 */
export interface LockScope {
  readonly workspaceId: string;
  readonly module: string;
  readonly batchKey?: string | undefined;
}

/** From the outermost lock to the innermost. */
function listLockNames({ workspaceId, module, batchKey }: LockScope): string[] {
  if (module === ORGANISATION) return [workspaceId];

  const moduleLock = `${workspaceId}/${module}`;
  if (batchKey === undefined) return [workspaceId, moduleLock];

  return [workspaceId, moduleLock, `${moduleLock}/${crc32(batchKey) % LANES_PER_MODULE}`];
}

export function getLaneName(scope: LockScope): string {
  return listLockNames(scope).at(-1) ?? scope.workspaceId;
}

export function buildLockStatement(scope: LockScope): Statement {
  const locks = listLockNames(scope).map((name, index, names) =>
    index < names.length - 1
      ? sql`pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`
      : sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  );
  return sql`select ${sql.join(locks)}`;
}
