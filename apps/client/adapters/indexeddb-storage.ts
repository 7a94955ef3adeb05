import type { StateEntry } from '@atrium/sync/store/state';
import type { DeviceStorage, StorageBatch, StoredRecord } from '@atrium/sync/store/storage';
import { type DBSchema, deleteDB, type IDBPTransaction, openDB, unwrap } from 'idb';

const FORMAT_VERSION = 1;

interface Schema extends DBSchema {
  records: {
    key: [string, string];
    value: StoredRecord;
    indexes: { partition: [string, string]; audience: string };
  };
  entries: { key: [string, string]; value: StateEntry };
}

type WriteTransaction = IDBPTransaction<Schema, ['records', 'entries'], 'readwrite'>;

/** An array sorts after every string, so this spans all ids of the kind. */
function getKindRange(kind: string): IDBKeyRange {
  return IDBKeyRange.bound([kind], [kind, []]);
}

async function writeBatch(transaction: WriteTransaction, batch: StorageBatch): Promise<void> {
  // The plain stores create no promise per row. A failed request aborts the transaction, which reports it.
  const records = unwrap(transaction.objectStore('records'));
  const entries = unwrap(transaction.objectStore('entries'));

  for (const kind of batch.clearedKinds) records.delete(getKindRange(kind));

  const heldKeys = new Set(batch.eviction?.heldKeys);
  for (const lostKey of batch.eviction?.lostKeys ?? []) {
    for (const { kind, id, record } of await transaction
      .objectStore('records')
      .index('audience')
      .getAll(lostKey)) {
      if (!record.audience.some((key) => heldKeys.has(key))) records.delete([kind, id]);
    }
  }

  for (const { kind, id } of batch.removals) records.delete([kind, id]);
  for (const record of batch.records) records.put(record);
  for (const entry of batch.entries) {
    if (entry.value === null) entries.delete([entry.section, entry.key]);
    else entries.put(entry);
  }
}

export async function openIndexedDbStorage(name: string): Promise<DeviceStorage> {
  const database = await openDB<Schema>(name, FORMAT_VERSION, {
    upgrade(newDatabase) {
      const records = newDatabase.createObjectStore('records', { keyPath: ['kind', 'id'] });
      records.createIndex('partition', ['kind', 'partition']);
      records.createIndex('audience', 'record.audience', { multiEntry: true });
      newDatabase.createObjectStore('entries', { keyPath: ['section', 'key'] });
    },
    // Another tab is deleting or upgrading the database.
    blocking: () => database.close(),
  });

  return {
    readEntries: () => database.getAll('entries'),

    async readRecords({ kind, partition, id }) {
      const stored =
        partition === undefined
          ? await database.getAll('records', id === undefined ? getKindRange(kind) : [kind, id])
          : await database.getAllFromIndex('records', 'partition', [kind, partition]);
      return stored.map(({ record }) => record);
    },

    async readRange({ kind, orderBy, after, limit }) {
      const keyRange = IDBKeyRange.bound([kind, after], [kind, []], true);
      const stored =
        orderBy === 'id'
          ? await database.getAll('records', keyRange, limit)
          : await database.getAllFromIndex('records', 'partition', keyRange, limit);
      return stored.map(({ record }) => record);
    },

    async writeBatches(batches) {
      // Rows can be fetched again after a power cut. A command, and the number it was sent under, cannot.
      const hasCommand = batches.some(({ entries }) =>
        entries.some(({ section, value }) => section === 'outbox' && value),
      );
      const transaction: WriteTransaction = database.transaction(['records', 'entries'], 'readwrite', {
        durability: hasCommand ? 'strict' : 'relaxed',
      });

      const writeAll = async (): Promise<void> => {
        for (const batch of batches) await writeBatch(transaction, batch);
      };
      await Promise.all([transaction.done, writeAll()]);
    },

    close: () => Promise.resolve(database.close()),

    async destroy() {
      database.close();
      await deleteDB(name);
    },
  };
}
