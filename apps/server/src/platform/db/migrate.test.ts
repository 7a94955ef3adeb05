import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createTestDatabase } from '@atrium/test/open-server';
import { getTestRun } from '@atrium/test/settings';
import { asyncNoop, noop } from 'es-toolkit';
import pg from 'pg';
import { beforeEach, expect, test } from 'vitest';

import { migrateDatabase } from './migrate.ts';

let pool, directory;

const addMigration = (name, text) => writeFile(join(directory, name), text);
const runMigrations = () => migrateDatabase(pool, [pathToFileURL(`${directory}/`)], asyncNoop);
const countItems = async () => (await pool.query('select from items')).rowCount;

beforeEach(async () => {
  directory = await mkdtemp(join(getTestRun().scratchDirectory, 'migrations-'));
  pool = new pg.Pool({ connectionString: await createTestDatabase({ isMigrated: false }) }).on('error', noop);
  await addMigration('1.sql', 'create table items (value int)');
  await runMigrations();
  await addMigration('2.sql', 'insert into items values (1)');
  return () => pool.end();
});

test('processes that start together apply a pending migration once', async () => {
  await Promise.all([runMigrations(), runMigrations(), runMigrations()]);

  expect(await countItems()).toBe(1);
});

test('a failed migration undoes the others of its upgrade', async () => {
  await addMigration('3.sql', 'select 1 / 0');

  await expect(runMigrations()).rejects.toThrow('division by zero');

  expect(await countItems()).toBe(0);
});

test('an upgrade that loses a deadlock runs again', async () => {
  await pool.query('create sequence attempts');
  await addMigration(
    '3.sql',
    `do $$ begin if nextval('attempts') = 1 then raise deadlock_detected; end if; end $$`,
  );

  await runMigrations();

  expect(await countItems()).toBe(1);
});

test('a database of a newer release is refused', async () => {
  await runMigrations();
  await rm(join(directory, '2.sql'));

  await expect(runMigrations()).rejects.toThrow('migrated by a newer release');
});
