import { getUserKey } from '@atrium/domain/engine/access';
import type { RowChange } from '@atrium/domain/engine/change-set';
import type { KeyGrant } from '@atrium/domain/engine/kind';
import { type RawBuilder, sql } from 'kysely';

import type { Statement } from '../db/connection.ts';

export interface AccessChange {
  /** The key of the user, or of the workspace, whose access changed. */
  readonly subject: string;
  readonly gainedKey?: string;
}

interface StoredGrant extends KeyGrant {
  readonly rowId: string;
}

interface AccessPlan {
  readonly changes: readonly AccessChange[];
  readonly statements: readonly Statement[];
}

function selectGrants(grants: readonly StoredGrant[]): RawBuilder<unknown> {
  return sql`select * from json_to_recordset(${JSON.stringify(grants)}) as item("userId" uuid, key text, "rowId" uuid)`;
}

/** Subjects are sorted, so that concurrent transactions lock them in the same order. */
function buildVersionStatement(changes: readonly AccessChange[]): Statement {
  const subjects = [...new Set(changes.map((change) => change.subject))].sort();

  return sql`insert into access_versions (subject, version) select unnest(${subjects}::text[]), 1
    on conflict (workspace_id, subject) do update set version = access_versions.version + 1`;
}

/** Derives, from the kinds' declarations, whose keys and rights the row changes affect. */
export function planAccessChanges(
  rowChanges: readonly RowChange[],
  explicitChanges: readonly AccessChange[],
): AccessPlan {
  const changes = [...explicitChanges];
  const granted: StoredGrant[] = [];
  const revoked: StoredGrant[] = [];

  for (const { kind, id, previous, next } of rowChanges) {
    const subject = previous && next && kind.getRightsSubject?.(previous.row, next.row);
    if (subject) changes.push({ subject });

    const previousGrant = previous && kind.getKeyGrant?.(previous.row);
    const nextGrant = next && kind.getKeyGrant?.(next.row);
    if (previousGrant?.key === nextGrant?.key && previousGrant?.userId === nextGrant?.userId) continue;

    if (previousGrant) {
      revoked.push({ ...previousGrant, rowId: id });
      changes.push({ subject: getUserKey(previousGrant.userId) });
    }
    if (nextGrant) {
      granted.push({ ...nextGrant, rowId: id });
      changes.push({ subject: getUserKey(nextGrant.userId), gainedKey: nextGrant.key });
    }
  }

  const statements: Statement[] = [];
  if (revoked.length > 0) {
    statements.push(
      sql`delete from access_keys where (user_id, key, granting_row_id) in (${selectGrants(revoked)})`,
    );
  }
  if (granted.length > 0) {
    statements.push(sql`insert into access_keys (user_id, key, granting_row_id) ${selectGrants(granted)}`);
  }
  if (changes.length > 0) statements.push(buildVersionStatement(changes));

  return { changes, statements };
}
