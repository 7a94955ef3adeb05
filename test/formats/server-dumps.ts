import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';

import { resolvePoolAddress } from '@atrium/server/platform/db/pool';
import { execa } from 'execa';

import { runStatement } from '../../dev/postgres.ts';

/** Comments, psql's commands, and settings that differ between PostgreSQL's versions. */
const UNPORTABLE_LINE = /^(--.*|\\\w+ .*|SET \w+ = .*;)\n+/gm;

/** Leaves out the job queue's schema, which its library migrates. It turns forced row-level security off. */
export async function dumpDatabase(url) {
  const tables = await runStatement(
    url,
    'select relname from pg_class where relforcerowsecurity order by relname',
  );
  const buildStatements = (mode) =>
    tables.map(({ relname }) => `ALTER TABLE public.${relname} ${mode} ROW LEVEL SECURITY;\n`).join('');

  await runStatement(url, buildStatements('NO FORCE'));
  const { stdout } =
    await execa`pg_dump --inserts --no-owner --no-acl --exclude-schema graphile_worker ${url}`;
  return stdout.replaceAll(UNPORTABLE_LINE, '').replaceAll(';\n\n\n', ';\n') + buildStatements('FORCE');
}

/** The result does not count as restored, since it stands for a database that is upgraded in place. */
export async function loadDatabase(url, dump) {
  const { role = 'none' } = await resolvePoolAddress(url);
  await runStatement(url, `set role ${role}; set check_function_bodies = off; ${dump}`);
  await runStatement(url, 'update restore_marker set transaction_id = pg_current_xact_id()::xid');
}

export async function describeSchema(url) {
  const rows = await runStatement(
    url,
    `select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default, collation_name) as line
      from information_schema.columns where table_schema = 'public'
    union select indexdef from pg_indexes where schemaname = 'public'
    union select concat_ws(' ', relname, relpersistence, relforcerowsecurity, reloptions)
      from pg_class where relnamespace = 'public'::regnamespace
    union select concat_ws(' ', conrelid::regclass, pg_get_constraintdef(oid))
      from pg_constraint where connamespace = 'public'::regnamespace
    union select concat_ws(' ', proname, prosrc) from pg_proc where pronamespace = 'public'::regnamespace
    union select concat_ws(' ', tablename, qual) from pg_policies
    order by line`,
  );
  return rows.map((row) => row.line);
}

/** Returns base64 by relative path. */
export async function dumpFiles(directory) {
  const files = {};
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile()) files[relative(directory, path)] = await readFile(path, 'base64');
  }
  return files;
}

export async function loadFiles(directory, files) {
  for (const [path, content] of Object.entries(files)) {
    await mkdir(join(directory, dirname(path)), { recursive: true });
    await writeFile(join(directory, path), content, 'base64');
  }
}
