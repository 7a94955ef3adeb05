import type { RowRecord } from '@atrium/domain/engine/kind';
import type { DeviceStorage, StorageBatch } from '@atrium/sync/store/storage';
import type { SQLiteDatabase } from 'expo-sqlite';

type Database = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getAllAsync' | 'withTransactionAsync' | 'closeAsync'
>;

const SCHEMA = `
  pragma journal_mode = wal;
  pragma secure_delete = fast;
  create table if not exists records (
    kind text not null, id text not null, partition_value text not null, record text not null,
    primary key (kind, id)
  );
  create index if not exists records_by_partition on records (kind, partition_value);
  create table if not exists entries (
    section text not null, key text not null, value text not null,
    primary key (section, key)
  );
  pragma user_version = 1;`;

/** Each list is passed as one JSON parameter, so a batch costs a few native calls whatever its size. */
async function writeBatch(
  database: Database,
  { clearedKinds, eviction, removals, records, entries }: StorageBatch,
): Promise<void> {
  async function runForItems(statement: string, items: readonly unknown[]): Promise<void> {
    if (items.length > 0) await database.runAsync(statement, [JSON.stringify(items)]);
  }

  await runForItems('delete from records where kind in (select value from json_each(?))', clearedKinds);
  await runForItems(
    `delete from records where not exists (
      select 1 from json_each(record, '$.audience') where value in (select value from json_each(?)))`,
    eviction?.heldKeys ?? [],
  );
  await runForItems(
    `delete from records where (kind, id) in (select value ->> 'kind', value ->> 'id' from json_each(?))`,
    removals,
  );
  await runForItems(
    `insert or replace into records
      select value ->> 'kind', value ->> 'id', value ->> 'partition', value -> 'record' from json_each(?)`,
    records,
  );
  await runForItems(
    `delete from entries where (section, key) in (select item.value ->> 'section', item.value ->> 'key' from json_each(?) item)`,
    entries.filter((entry) => entry.value === null),
  );
  await runForItems(
    `insert or replace into entries select value ->> 'section', value ->> 'key', value -> 'value' from json_each(?)`,
    entries.filter((entry) => entry.value !== null),
  );
}

export async function createSqliteStorage(
  database: Database,
  deleteDatabase: () => Promise<void>,
): Promise<DeviceStorage> {
  await database.execAsync(SCHEMA);

  async function selectRecords(clause: string, parameters: (string | number)[]): Promise<RowRecord[]> {
    const rows = await database.getAllAsync<{ record: string }>(
      `select record from records where ${clause}`,
      parameters,
    );
    return rows.map((row) => JSON.parse(row.record) as RowRecord);
  }

  return {
    async readEntries() {
      const rows = await database.getAllAsync<{ section: string; key: string; value: string }>(
        'select * from entries',
        [],
      );
      return rows.map((row) => ({ ...row, value: JSON.parse(row.value) as unknown }));
    },

    readRecords({ kind, partition, id }) {
      const conditions = Object.entries({ kind, partition_value: partition, id }).flatMap(([column, value]) =>
        value === undefined ? [] : { column, value },
      );
      return selectRecords(
        conditions.map(({ column }) => `${column} = ?`).join(' and '),
        conditions.map(({ value }) => value),
      );
    },

    readRange({ kind, orderBy, after, limit }) {
      const column = orderBy === 'id' ? 'id' : 'partition_value';
      return selectRecords(`kind = ? and ${column} > ? order by ${column} limit ?`, [kind, after, limit]);
    },

    writeBatches: (batches) =>
      database.withTransactionAsync(async () => {
        for (const batch of batches) await writeBatch(database, batch);
      }),

    close: () => database.closeAsync(),

    async destroy() {
      await database.closeAsync();
      await deleteDatabase();
    },
  };
}
