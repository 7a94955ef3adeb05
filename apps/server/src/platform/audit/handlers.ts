import { listAuditActions, listAuditEntries } from '@atrium/domain/audit/requests';
import { DEFAULT_PAGE_SIZE } from '@atrium/domain/engine/limits';
import { sql } from 'kysely';

import { handleRequest } from '../commands/requests.ts';
import { queryBuilder } from '../db/connection.ts';

export const listEntriesHandler = handleRequest(listAuditEntries, async ({ platform, viewer, input }) => {
  let query = queryBuilder
    .selectFrom('auditEntries')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(DEFAULT_PAGE_SIZE + 1);
  if (input.actorId) query = query.where('actorId', '=', input.actorId);
  if (input.targetId) query = query.where('targetId', '=', input.targetId);
  if (input.action) query = query.where('action', '=', input.action);
  if (input.from) query = query.where('createdAt', '>=', input.from);
  if (input.before) query = query.where('createdAt', '<', input.before);
  if (input.cursor) {
    query = query.where(
      sql<boolean>`(created_at, id) <= (select created_at, id from audit_entries where id = ${input.cursor})`,
    );
  }

  const entries = await platform.database.queryWorkspace(viewer.workspaceId, query, { isPrepared: false });
  return { items: entries.slice(0, DEFAULT_PAGE_SIZE), next: entries[DEFAULT_PAGE_SIZE]?.id ?? null };
});

export const listActionsHandler = handleRequest(listAuditActions, async ({ platform, viewer }) => {
  // One index lookup per distinct action, where `select distinct` would read every entry.
  const rows = await platform.database.queryWorkspace(
    viewer.workspaceId,
    sql<{ name: string }>`
      with recursive actions (name) as (
        select min(action) from audit_entries
        union all
        select (select min(action) from audit_entries where action > name) from actions where name is not null
      )
      select name from actions where name is not null`,
  );
  return { actions: rows.map((row) => row.name) };
});
