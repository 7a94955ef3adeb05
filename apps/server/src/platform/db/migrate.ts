import { readdir, readFile } from 'node:fs/promises';

import { retry } from 'es-toolkit';
import type pg from 'pg';

import { ConfigurationError } from '../settings.ts';
import { isDeadlock } from './errors.ts';
import { runWithSessionLock } from './session-lock.ts';

const MAX_DEADLOCK_RETRY_COUNT = 10;

interface Migration {
  readonly name: string;
  readonly file: URL;
}

// search_entries is exempt: a policy keeps the planner from using its GIN index.
const WORKSPACE_TABLES_QUERY = `
  select class.relname as name, class.relrowsecurity as "hasPolicy"
  from pg_class class
  join pg_attribute attribute on attribute.attrelid = class.oid and attribute.attname = 'workspace_id'
  where class.relkind = 'r' and class.relnamespace = 'public'::regnamespace and class.relname <> 'search_entries'`;

async function listMigrations(directories: readonly URL[]): Promise<Migration[]> {
  const migrations: Migration[] = [];
  for (const directory of directories) {
    for (const name of await readdir(directory)) {
      if (name.endsWith('.sql')) migrations.push({ name, file: new URL(name, directory) });
    }
  }
  return migrations.sort((left, right) => (left.name < right.name ? -1 : 1));
}

/** Gives every table with a `workspace_id` its policy, so that a migration cannot forget it. */
async function setIsolation(client: pg.ClientBase, mode: 'force' | 'no force'): Promise<void> {
  const { rows: tables } = await client.query<{ name: string; hasPolicy: boolean }>(WORKSPACE_TABLES_QUERY);

  for (const { name, hasPolicy } of tables) {
    const table = client.escapeIdentifier(name);
    if (!hasPolicy) {
      await client.query(
        `create policy workspace_isolation on ${table} using (workspace_id = (select current_workspace_id()))`,
      );
    }
    await client.query(`alter table ${table} enable row level security, ${mode} row level security`);
  }
}

async function applyPendingMigrations(
  client: pg.ClientBase,
  migrations: readonly Migration[],
): Promise<void> {
  await client.query(
    'create table if not exists migrations (name text primary key, applied_at timestamptz not null default now())',
  );
  const { rows: applied } = await client.query<{ name: string }>('select name from migrations');

  const unknown = applied.find(({ name }) => !migrations.some((migration) => migration.name === name));
  if (unknown) {
    throw new ConfigurationError(
      `The database was migrated by a newer release: migration ${unknown.name} is unknown.`,
    );
  }

  const pending = migrations.filter((migration) => !applied.some(({ name }) => name === migration.name));
  if (pending.length === 0) return;

  await client.query('begin');
  // A migration that rewrites data must see the rows of every workspace.
  await setIsolation(client, 'no force');
  for (const { name, file } of pending) {
    await client.query(await readFile(file, 'utf8'));
    await client.query('insert into migrations (name) values ($1)', [name]);
  }
  await setIsolation(client, 'force');
  await client.query('commit');
}

/** Applies all pending migrations in one transaction. An advisory lock serialises concurrent starts. */
export async function migrateDatabase(
  pool: pg.Pool,
  directories: readonly URL[],
  migrateJobQueue: () => Promise<void>,
): Promise<void> {
  const migrations = await listMigrations(directories);

  async function runMigrations(client: pg.ClientBase): Promise<void> {
    await migrateJobQueue();
    await applyPendingMigrations(client, migrations);
  }

  // Migrating locks every table, while processes of the previous release may still be serving.
  await retry(() => runWithSessionLock(pool, 'atrium migrations', runMigrations), {
    retries: MAX_DEADLOCK_RETRY_COUNT,
    shouldRetry: isDeadlock,
  });
}
