import { taskCommands } from '@atrium/domain/tasks/commands';
import { createTestDatabase } from '@atrium/test/open-server';
import { startTestServer } from '@atrium/test/server';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { getTable } from '../rows/table.ts';

const server = await startTestServer();
const { database, registry } = server.platform;
const [firstWorkspace, secondWorkspace] = [await server.createWorkspace(), await server.createWorkspace()];
await firstWorkspace.maya.createRow(taskCommands.create, { title: 'Private' });

test.each(registry.kinds)('the table of $name has the columns of its schema', async (kind) => {
  const table = getTable(kind);

  const columns = await database.query(sql`
    select attname as name, format_type(atttypid, null) as type, not attnotnull as is_nullable from pg_attribute
    where attrelid = ${table.name}::regclass and attnum > 0 and not attisdropped
      and attname not in ('workspace_id', 'audience', 'editors')`);

  expect(new Set(columns)).toEqual(new Set(table.columns.map(({ field, ...column }) => column)));
});

test('foreign keys between row tables are deferred, since a commit writes its tables in any order', async () => {
  const tableNames = registry.kinds.map((kind) => getTable(kind).name);

  const immediateKeys = await database.query(sql`
    select conname from pg_constraint
    where contype = 'f' and not condeferred and confrelid::regclass::text = any(${tableNames})`);

  expect(immediateKeys).toEqual([]);
});

test('only the known tables lack forced row-level security', async () => {
  const tables = await database.query(sql`
    select relname from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace and not relforcerowsecurity order by relname`);

  expect(tables.map((table) => table.relname)).toEqual([
    'event_outbox',
    'job_runners',
    'migrations',
    'rate_limits',
    'restore_marker',
    'search_entries',
    'tenants',
  ]);
});

test('a query without a filter sees only its own workspace', async () => {
  const countTasks = async (workspace) =>
    (await database.queryWorkspace(workspace.id, sql`select id from tasks`)).length;

  expect([await countTasks(firstWorkspace), await countTasks(secondWorkspace)]).toEqual([1, 0]);
});

test('a query outside any workspace sees no rows', async () => {
  expect(await database.query(sql`select id from users`)).toEqual([]);
});

test('a row cannot be moved to another workspace', async () => {
  const result = database.queryWorkspace(
    firstWorkspace.id,
    sql`update tasks set workspace_id = ${secondWorkspace.id}`,
  );

  await expect(result).rejects.toThrow(/row-level security/);
});

test('two processes can migrate an empty database at once', async () => {
  const databaseUrl = await createTestDatabase({ isMigrated: false });

  const servers = await Promise.all([startTestServer({ databaseUrl }), startTestServer({ databaseUrl })]);

  const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/healthz`)));
  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});
