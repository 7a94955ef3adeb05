import { randomUUID } from 'node:crypto';

import { getRecordKey } from '@atrium/domain/engine/change-set';
import type { FeedCursor } from '@atrium/domain/engine/protocol';
import type { Registry } from '@atrium/domain/engine/registry';
import { type RawBuilder, sql } from 'kysely';

import type { AccessChange } from '../access/access-changes.ts';
import { type Connection, queryBuilder } from '../db/connection.ts';
import { selectLinkedRecords } from '../rows/select.ts';
import type { DeviceAcknowledgement, Delta, DeltaContent } from './delta.ts';

declare module '../db/tables.ts' {
  interface Tables {
    logHeads: WorkspaceColumn & FeedCursor;
    changeLog: WorkspaceColumn &
      FeedCursor & {
        accessChanges: AccessChange[] | null;
        acknowledgements: DeviceAcknowledgement[] | null;
        createdAt: string;
      };
  }
}

/** A changed row, or with a null `id`, a bulk change of the kind. */
export interface LoggedRow {
  readonly kind: string;
  readonly id: string | null;
}

function toJsonOrNull(values: readonly unknown[]): string | null {
  return values.length > 0 ? JSON.stringify(values) : null;
}

function getOnlyCursor([cursor]: readonly FeedCursor[]): FeedCursor {
  if (!cursor) throw new Error('The workspace has no row in log_heads');
  return cursor;
}

/** The counter row stays locked until the commit, so sequence order equals commit order and has no gaps. */
export async function appendLogEntry(
  connection: Connection,
  content: DeltaContent,
  now: string,
): Promise<FeedCursor> {
  const kinds: string[] = [];
  const ids: (string | null)[] = [];
  const keys: string[] = [];
  for (const change of [
    ...content.changes,
    ...content.bulkChanges.map((bulkChange) => ({ ...bulkChange, id: null })),
  ]) {
    for (const key of change.keys) {
      kinds.push(change.kind.name);
      ids.push(change.id);
      keys.push(key);
    }
  }

  const cursors = await connection.query(sql<FeedCursor>`
    with head as (update log_heads set sequence = sequence + 1, id = ${randomUUID()} returning sequence, id)
    insert into change_log (sequence, id, row_kinds, row_ids, row_keys, access_changes, acknowledgements, created_at)
    select sequence, id, ${kinds}, ${ids}, ${keys},
      ${toJsonOrNull(content.accessChanges)}, ${toJsonOrNull(content.acknowledgements)}, ${now}
    from head
    returning sequence, id`);
  return getOnlyCursor(cursors);
}

export async function readLogHead(connection: Connection): Promise<FeedCursor> {
  return getOnlyCursor(
    await connection.query(queryBuilder.selectFrom('logHeads').select(['sequence', 'id'])),
  );
}

/** A `from` clause with one `item` (kind, id, key) per changed row and audience key after `sequence`. */
export function fromItemsAfter(sequence: number): RawBuilder<unknown> {
  return sql`from change_log, unnest(row_kinds, row_ids, row_keys) as item(kind, id, key) where sequence > ${sequence}`;
}

/** Reads everything after `cursor`. `connection` must be a snapshot, so that the rows match the log. */
export async function readDelta(
  connection: Connection,
  registry: Registry,
  cursor: FeedCursor,
): Promise<Delta> {
  const [head, entries, items] = await Promise.all([
    readLogHead(connection),
    connection.query(
      queryBuilder
        .selectFrom('changeLog')
        .select(['accessChanges', 'acknowledgements'])
        .where('sequence', '>', cursor.sequence)
        .orderBy('sequence'),
    ),
    connection.query(sql<LoggedRow & { keys: string[] }>`
      select item.kind, item.id, json_agg(distinct item.key) as keys ${fromItemsAfter(cursor.sequence)}
      group by item.kind, item.id`),
  ]);

  // During a rolling upgrade, a newer process can log kinds that this one does not know.
  const knownItems = items.filter((item) => registry.hasKind(item.kind));
  const rowItems = knownItems.flatMap(({ id, ...item }) => (id === null ? [] : { ...item, id }));
  const records = await selectLinkedRecords(connection, registry, rowItems);
  const recordsByKey = new Map(records.map((record) => [getRecordKey(record.kind, record.row.id), record]));

  return {
    cursor: head,
    changes: rowItems.map(({ kind, id, keys }) => ({
      kind: registry.getKind(kind),
      id,
      keys,
      record: recordsByKey.get(getRecordKey(kind, id)),
    })),
    bulkChanges: knownItems
      .filter(({ id }) => id === null)
      .map(({ kind, keys }) => ({ kind: registry.getKind(kind), keys })),
    accessChanges: entries.flatMap((entry) => entry.accessChanges ?? []),
    acknowledgements: entries.flatMap((entry) => entry.acknowledgements ?? []),
  };
}

/** Keeps the newest entry, which validates the cursors of devices in a quiet workspace. */
export async function pruneLog(connection: Connection, createdBefore: string): Promise<void> {
  await connection.query(sql`
    delete from change_log where sequence < coalesce(
      (select sequence from change_log where created_at >= ${createdBefore} order by sequence limit 1),
      (select sequence from log_heads))`);
}
