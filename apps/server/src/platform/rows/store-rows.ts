import type { RowChange } from '@atrium/domain/engine/change-set';
import { getOrCreate } from '@atrium/domain/engine/collections';
import type { RowKind, RowRecord } from '@atrium/domain/engine/kind';
import { chunk, groupBy } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

import type { Statement } from '../db/connection.ts';
import { type Column, getTable } from './table.ts';

/** Building the statements of more would block the event loop. A full batch of commands has fewer. */
export const CHANGES_PER_CHUNK = 1000;

const ACCESS_COLUMNS: readonly Column[] = ['audience', 'editors'].map((name) => ({
  field: name,
  name,
  type: 'text[]',
  isNullable: false,
}));

function listColumns(kind: RowKind, format: (column: Column) => string): RawBuilder<unknown> {
  return sql.raw([...getTable(kind).columns, ...ACCESS_COLUMNS].map(format).join(', '));
}

function buildInsert(kind: RowKind, records: readonly RowRecord[]): RawBuilder<unknown> {
  const json = JSON.stringify(records.map(({ row, audience, editors }) => ({ ...row, audience, editors })));

  return sql`insert into ${sql.id(getTable(kind).name)} (${listColumns(kind, ({ name }) => `"${name}"`)})
    select * from json_to_recordset(${json}) as record(${listColumns(kind, ({ field, type }) => `"${field}" ${type}`)})`;
}

/** An upsert, whose plan does not depend on table statistics as that of a joined `update` does. */
function buildUpdate(kind: RowKind, records: readonly RowRecord[]): Statement {
  const assignments = listColumns(kind, ({ name }) => `"${name}" = excluded."${name}"`);
  return sql`${buildInsert(kind, records)} on conflict (id) do update set ${assignments}`;
}

function buildAccessUpdates(kind: RowKind, records: readonly RowRecord[]): Statement[] {
  const groups = groupBy(records, ({ audience, editors }) => `${audience.join()}/${editors.join()}`);

  return Object.values(groups).map(
    (group) => sql`
      update ${sql.id(getTable(kind).name)} set audience = ${group[0]?.audience}, editors = ${group[0]?.editors}
      where id = any(${group.map(({ row }) => row.id)})`,
  );
}

function buildKindStatements(kind: RowKind, changes: readonly RowChange[]): Statement[] {
  const deletedIds = changes.filter(({ previous, next }) => previous && !next).map(({ id }) => id);
  const updated = changes.flatMap(({ previous, next }) =>
    previous && next && previous.row !== next.row ? next : [],
  );
  const accessUpdated = changes.flatMap(({ previous, next }) =>
    next && previous?.row === next.row ? next : [],
  );
  const inserted = changes.flatMap(({ previous, next }) => (!previous && next ? next : []));

  // In this order, a unique value that one row gives up is free for the next.
  const statements: Statement[] = [];
  if (deletedIds.length > 0) {
    statements.push(sql`delete from ${sql.id(getTable(kind).name)} where id = any(${deletedIds})`);
  }
  if (updated.length > 0) statements.push(buildUpdate(kind, updated));
  if (inserted.length > 0) statements.push(buildInsert(kind, inserted));
  return [...statements, ...buildAccessUpdates(kind, accessUpdated)];
}

/** Deletions come first and inserts last, as they do within a chunk. */
export function chunkChanges(changes: readonly RowChange[]): RowChange[][] {
  const orderedChanges = [
    ...changes.filter(({ next }) => !next),
    ...changes.filter(({ previous, next }) => previous && next),
    ...changes.filter(({ previous, next }) => !previous && next),
  ];
  return chunk(orderedChanges, CHANGES_PER_CHUNK);
}

/** At most three statements per table, and one for each access that unchanged rows inherit. */
export function buildRowStatements(changes: readonly RowChange[]): Statement[] {
  const changesByKind = new Map<RowKind, RowChange[]>();
  for (const change of changes) getOrCreate(changesByKind, change.kind, () => []).push(change);

  return [...changesByKind].flatMap(([kind, changesOfKind]) => buildKindStatements(kind, changesOfKind));
}
