import { areKeysEqual } from '@atrium/domain/engine/access';
import type { RowChange } from '@atrium/domain/engine/change-set';
import type { RowKind, RowRecord } from '@atrium/domain/engine/kind';
import { type SearchDocument, toSearchDocument } from '@atrium/domain/search/document';
import { groupBy, isEqual, partition } from 'es-toolkit';
import { sql } from 'kysely';

import type { Statement } from '../db/connection.ts';
import { listTextAttachments } from './attachment-formats.ts';
import { listLexemes } from './index-tokens.ts';

interface IndexEntry {
  readonly document: SearchDocument;
  readonly audience: readonly string[];
}

function toIndexEntry(kind: RowKind, record: RowRecord | undefined): IndexEntry | undefined {
  const document = record && toSearchDocument(kind, record.row);
  return document && { document, audience: record.audience };
}

export function affectsDocument({ kind, previous, next }: RowChange): boolean {
  if (!('getSearchText' in kind)) return false;
  if (!previous || !next) return true;
  if (previous.row === next.row) return false;

  return (
    !isEqual(toSearchDocument(kind, previous.row), toSearchDocument(kind, next.row)) ||
    !isEqual(listTextAttachments(kind, previous.row), listTextAttachments(kind, next.row))
  );
}

export function buildIndexUpsert(entries: readonly IndexEntry[]): Statement {
  const items = entries.map(({ document, audience }) => ({
    kind: document.kind,
    id: document.id,
    startsAt: document.facets.at,
    endsAt: document.facets.isRecurring ? 'infinity' : (document.facets.endsAt ?? document.facets.at),
    audience,
    lexemes: listLexemes(document),
  }));

  return sql`
    insert into search_entries (kind, row_id, starts_at, ends_at, audience, tokens)
    select kind, id, "startsAt", "endsAt", audience, array_to_tsvector(lexemes)
    from json_to_recordset(${JSON.stringify(items)})
      as item(kind text, id uuid, "startsAt" timestamptz, "endsAt" timestamptz, audience text[], lexemes text[])
    on conflict (row_id, kind) do update
    set starts_at = excluded.starts_at, ends_at = excluded.ends_at, audience = excluded.audience, tokens = excluded.tokens`;
}

/** Keeps the stored tokens, which include those of attachments. */
function buildAudienceUpdates(changes: readonly RowChange[]): Statement[] {
  const records = changes.flatMap(({ kind, previous, next }) =>
    'getSearchText' in kind && previous && next && !areKeysEqual(previous.audience, next.audience)
      ? next
      : [],
  );

  return Object.values(groupBy(records, ({ kind, audience }) => [kind, ...audience].join())).map(
    (group) => sql`
      update search_entries set audience = ${group[0]?.audience}
      where row_id = any(${group.map(({ row }) => row.id)}) and kind = ${group[0]?.kind}`,
  );
}

/** Indexes the rows' own text. The `search.indexAttachments` job adds that of their attachments. */
export function buildSearchStatements(changes: readonly RowChange[]): Statement[] {
  const [documentChanges, otherChanges] = partition(changes, affectsDocument);
  const updates = documentChanges.map((change) => ({
    change,
    entry: toIndexEntry(change.kind, change.next),
  }));
  const entries = updates.flatMap(({ entry }) => entry ?? []);
  const removed = updates
    .filter(({ change, entry }) => change.previous && !entry)
    .map(({ change }) => ({ kind: change.kind.name, id: change.id }));

  const statements = buildAudienceUpdates(otherChanges);
  if (removed.length > 0) {
    statements.push(sql`
      delete from search_entries
      where (kind, row_id) in (select * from json_to_recordset(${JSON.stringify(removed)}) as item(kind text, id uuid))`);
  }
  if (entries.length > 0) statements.push(buildIndexUpsert(entries));
  return statements;
}
