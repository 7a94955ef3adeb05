import type { Viewer } from '@atrium/domain/engine/access';
import type { RowKind } from '@atrium/domain/engine/kind';
import { tokenizeText } from '@atrium/domain/search/tokens';
import { sql } from 'kysely';

import type { Connection } from '../db/connection.ts';

const RECENT_ENTRY_COUNT = 20_000;

/**
 * Returns the ids of the newest readable rows of `kind` that match `text`. A common term is found among the
 * recent entries, where the GIN index would collect every match first. A rare term then uses the index.
 */
export async function searchRowIds(
  connection: Connection,
  viewer: Viewer,
  kind: RowKind,
  text: string,
  limit: number,
): Promise<string[]> {
  const tokens = tokenizeText(text);
  if (tokens.length === 0) return [];

  const isOfKind = sql`workspace_id = ${viewer.workspaceId} and kind = ${kind.name}`;
  const isMatch = sql`tokens @@ ${tokens.map((token) => `'${token}':*`).join(' & ')}::tsquery`;
  const isReadable = sql`exists (select from unnest(audience) as key where key = any(${[...viewer.keys]}::text[]))`;

  const recentHits = await connection.query(
    sql<{ rowId: string }>`
      select row_id from (
        select * from search_entries where ${isOfKind} order by position desc limit ${RECENT_ENTRY_COUNT}
      ) as recent
      where ${isMatch} and ${isReadable} order by position desc limit ${limit}`,
    { isPrepared: false },
  );
  if (recentHits.length === limit) return recentHits.map((hit) => hit.rowId);

  const hits = await connection.query(
    sql<{ rowId: string }>`
      with matches as materialized (select row_id, workspace_id, kind, position, audience from search_entries where ${isMatch})
      select row_id from matches where ${isOfKind} and ${isReadable} order by position desc limit ${limit}`,
    { isPrepared: false },
  );
  return hits.map((hit) => hit.rowId);
}
