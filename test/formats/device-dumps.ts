/** Copies a device's databases to and from text, schema included, without the app's own code. */
import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';

import { openDB } from 'idb';

import { openIndexedDbStorage } from '../../apps/client/adapters/indexeddb-storage.ts';
import { createSqliteStorage } from '../../apps/client/adapters/sqlite-storage.ts';
import { openMemoryDatabase } from '../support/sqlite.ts';

async function dumpSqlite(database) {
  const objects = await database.getAllAsync(
    'select type, name, sql from sqlite_schema where sql is not null',
  );
  const [{ user_version: version }] = await database.getAllAsync('pragma user_version');
  const statements = [`pragma user_version = ${version}`, ...objects.map((object) => object.sql)];

  for (const { name } of objects.filter((object) => object.type === 'table')) {
    const columns = await database.getAllAsync(`pragma table_info(${name})`);
    const quotedColumns = columns.map((column) => `quote("${column.name}")`).join(', ');
    for (const row of await database.getAllAsync(`select ${quotedColumns} from ${name}`)) {
      statements.push(`insert into ${name} values (${Object.values(row).join(', ')})`);
    }
  }
  return `${statements.join(';\n')};\n`;
}

/** JSON lines: the schema, then `[storeName, value]` for each value. */
async function dumpIndexedDb(databaseName) {
  const database = await openDB(databaseName);
  const stores = [];
  const values = [];

  for (const name of database.objectStoreNames) {
    const { store } = database.transaction(name);
    const indexes = [...store.indexNames].map((indexName) => {
      const { keyPath, multiEntry, unique } = store.index(indexName);
      return { name: indexName, keyPath, multiEntry, unique };
    });
    stores.push({ name, keyPath: store.keyPath, indexes });
    for (const value of await store.getAll()) values.push([name, value]);
  }
  return [{ version: database.version, stores }, ...values]
    .map((line) => `${JSON.stringify(line)}\n`)
    .join('');
}

async function loadIndexedDb(databaseName, dump) {
  const [schema, ...values] = dump
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const database = await openDB(databaseName, schema.version, {
    upgrade(newDatabase) {
      for (const { name, keyPath, indexes } of schema.stores) {
        const store = newDatabase.createObjectStore(name, { keyPath });
        for (const index of indexes) store.createIndex(index.name, index.keyPath, index);
      }
    },
  });

  for (const [storeName, value] of values) await database.put(storeName, value);
  database.close();
}

/** `openDatabase` starts from `dump`, if given, and returns today's storage on it. */
export const DEVICE_ENGINES = [
  {
    fileName: 'device-sqlite.sql',
    async openDatabase(dump) {
      const database = await openMemoryDatabase();
      if (dump) await database.execAsync(dump);
      return {
        storage: await createSqliteStorage(database, async () => {}),
        createDump: () => dumpSqlite(database),
      };
    },
  },
  {
    fileName: 'device-indexeddb.jsonl',
    async openDatabase(dump) {
      const name = randomUUID();
      if (dump) await loadIndexedDb(name, dump);
      return { storage: await openIndexedDbStorage(name), createDump: () => dumpIndexedDb(name) };
    },
  },
];
