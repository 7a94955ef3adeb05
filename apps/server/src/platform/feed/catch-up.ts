import {
  getUserKey,
  hasLevel,
  listAdminKeys,
  type Rights,
  type Viewer,
  WORKSPACE_KEY,
} from '@atrium/domain/engine/access';
import { getRecordKey } from '@atrium/domain/engine/change-set';
import type { Link, RowRecord } from '@atrium/domain/engine/kind';
import type { FeedCursor, Frame } from '@atrium/domain/engine/protocol';
import type { Registry } from '@atrium/domain/engine/registry';
import { countBy, difference, isEqual } from 'es-toolkit';
import { sql } from 'kysely';

import type { AccessChange } from '../access/access-changes.ts';
import { type Connection, queryBuilder } from '../db/connection.ts';
import { filterKindsByKeys, selectReadableRecords, selectRecordsByKeys } from '../rows/select.ts';
import { fromItemsAfter, type LoggedRow, readLogHead } from './change-log.ts';
import { BULK_ROW_COUNT } from './delta.ts';

/** Past this many missed commits, paging everything again costs less than scanning the log. */
const MAX_MISSED_COMMIT_COUNT = 500_000;

/** What a device had when it last applied a frame. */
export interface DeviceState {
  readonly cursor: FeedCursor | null;
  readonly rights: Rights;
}

interface CatchUpContext {
  readonly connection: Connection;
  readonly registry: Registry;
  readonly viewer: Viewer;
}

interface Difference {
  readonly records: RowRecord[];
  readonly removals: Link[];
  readonly staleKinds: string[];
}

async function isResumable(connection: Connection, cursor: FeedCursor, head: FeedCursor): Promise<boolean> {
  if (cursor.id === head.id) return true;
  if (head.sequence - cursor.sequence > MAX_MISSED_COMMIT_COUNT) return false;

  const [entry] = await connection.query(
    queryBuilder.selectFrom('changeLog').select('id').where('sequence', '=', cursor.sequence),
  );
  return entry?.id === cursor.id;
}

async function readAccessChanges(
  { connection, viewer }: CatchUpContext,
  cursor: FeedCursor,
): Promise<AccessChange[]> {
  const rows = await connection.query(sql<{ change: AccessChange }>`
    select change from change_log, json_array_elements(access_changes) as change
    where sequence > ${cursor.sequence} and change ->> 'subject' in (${WORKSPACE_KEY}, ${getUserKey(viewer.userId)})`);
  return rows.map((row) => row.change);
}

async function readChangedRows(
  { connection, registry, viewer }: CatchUpContext,
  cursor: FeedCursor,
): Promise<Difference> {
  const kindNames = registry.kinds
    .filter((kind) => hasLevel(viewer, kind.module, 'read'))
    .map((kind) => kind.name);
  const items = await connection.query(sql<LoggedRow>`
    select distinct item.kind, item.id ${fromItemsAfter(cursor.sequence)}
    and item.key in (select unnest(${[...viewer.keys]}::text[])) and item.kind = any(${kindNames})`);

  const counts = countBy(items, (item) => item.kind);
  const bulkItems = items.filter(({ kind, id }) => id === null || (counts[kind] ?? 0) > BULK_ROW_COUNT);
  const staleKinds = new Set(bulkItems.map((item) => item.kind));

  const links = items.flatMap(({ kind, id }) => (id === null || staleKinds.has(kind) ? [] : { kind, id }));
  const records = await selectReadableRecords(connection, registry, viewer, links);
  const readableKeys = new Set(records.map((record) => getRecordKey(record.kind, record.row.id)));

  return {
    records,
    removals: links.filter(({ kind, id }) => !readableKeys.has(getRecordKey(kind, id))),
    staleKinds: [...staleKinds],
  };
}

/** Covers the kinds that sync whole. The device pages the others again when it sees the new keys. */
async function readRevealedRows(
  { connection, registry, viewer }: CatchUpContext,
  gainedKeys: readonly string[],
): Promise<Difference> {
  const wholeKinds = registry.kinds.filter((kind) => !kind.paging);
  const revealedKinds =
    gainedKeys.length > 0 ? await filterKindsByKeys(connection, wholeKinds, gainedKeys) : [];
  const kinds = revealedKinds.filter((kind) => hasLevel(viewer, kind.module, 'read'));
  const groups = await Promise.all(
    kinds.map(async (kind) => {
      const records = await selectRecordsByKeys(connection, kind, gainedKeys, BULK_ROW_COUNT + 1);
      return { kind, records, isBulk: records.length > BULK_ROW_COUNT };
    }),
  );

  return {
    records: groups.flatMap(({ records, isBulk }) => (isBulk ? [] : records)),
    removals: [],
    staleKinds: groups.filter(({ isBulk }) => isBulk).map(({ kind }) => kind.name),
  };
}

export function createEmptyFrame(cursor: FeedCursor): Frame {
  return { type: 'frame', cursor, records: [], removals: [] };
}

/** Builds the frame that takes a device from `state` to the snapshot of `context.connection`. */
export async function readCatchUpFrame(context: CatchUpContext, state: DeviceState): Promise<Frame> {
  const { connection, registry, viewer } = context;
  const head = await readLogHead(connection);
  const emptyFrame = createEmptyFrame(head);
  const haveRightsChanged = !isEqual(state.rights, viewer.rights);
  if (state.cursor?.id === head.id && !haveRightsChanged) return emptyFrame;

  const access = { keys: [...viewer.keys], rights: viewer.rights };
  if (!state.cursor || !(await isResumable(connection, state.cursor, head))) {
    return { ...emptyFrame, access, staleKinds: registry.kinds.map((kind) => kind.name) };
  }

  const [accessChanges, changed] = await Promise.all([
    readAccessChanges(context, state.cursor),
    readChangedRows(context, state.cursor),
  ]);
  const revealed = await readRevealedRows(context, [
    ...accessChanges.flatMap(({ gainedKey }) =>
      gainedKey !== undefined && viewer.keys.has(gainedKey) ? gainedKey : [],
    ),
    ...difference(listAdminKeys(viewer.rights), listAdminKeys(state.rights)),
  ]);

  return {
    ...emptyFrame,
    access: accessChanges.length > 0 || haveRightsChanged ? access : undefined,
    records: [...changed.records, ...revealed.records],
    removals: changed.removals,
    staleKinds: [...changed.staleKinds, ...revealed.staleKinds],
  };
}
