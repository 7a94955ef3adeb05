import { areKeysEqual } from '@atrium/domain/engine/access';
import type { RowChange } from '@atrium/domain/engine/change-set';
import type { Link, RowKind, RowRecord } from '@atrium/domain/engine/kind';
import { listIndexTokens } from '@atrium/domain/search/tokens';
import { sql } from 'kysely';

import type { Statement } from '../db/connection.ts';

/** Keeps the tokens of any script below the 1 MB limit of a tsvector. */
const MAX_INDEXED_TEXT_LENGTH = 100_000;

interface SearchEntry extends Link {
  readonly audience: readonly string[];
  readonly tokens: readonly string[];
}

function getIndexedText(kind: RowKind, record: RowRecord | undefined): string | undefined {
  const text = record && kind.getSearchText?.(record.row);
  return text && `${text.title}\n${text.body ?? ''}`.slice(0, MAX_INDEXED_TEXT_LENGTH);
}

export function buildSearchStatements(changes: readonly RowChange[]): Statement[] {
  const removed: Link[] = [];
  const entries: SearchEntry[] = [];

  for (const { kind, id, previous, next } of changes) {
    const previousText = getIndexedText(kind, previous);
    const nextText = getIndexedText(kind, next);

    if (!next || nextText === undefined) {
      if (previousText !== undefined) removed.push({ kind: kind.name, id });
    } else if (nextText !== previousText || !areKeysEqual(next.audience, previous?.audience ?? [])) {
      entries.push({ kind: kind.name, id, audience: next.audience, tokens: listIndexTokens(nextText) });
    }
  }

  const statements: Statement[] = [];
  if (removed.length > 0) {
    statements.push(sql`
      delete from search_entries
      where (kind, row_id) in (select * from json_to_recordset(${JSON.stringify(removed)}) as item(kind text, id uuid))`);
  }
  if (entries.length > 0) {
    statements.push(sql`
      insert into search_entries (kind, row_id, audience, tokens)
      select kind, id, audience, array_to_tsvector(tokens)
      from json_to_recordset(${JSON.stringify(entries)}) as item(kind text, id uuid, audience text[], tokens text[])
      on conflict (row_id, kind) do update set audience = excluded.audience, tokens = excluded.tokens`);
  }
  return statements;
}
