import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';

import { openMemoryDatabase } from '@atrium/test/sqlite';
import { beforeEach, describe, expect, test } from 'vitest';

import { openIndexedDbStorage } from './indexeddb-storage.ts';
import { createSqliteStorage } from './sqlite-storage.ts';

const EMPTY_BATCH = { clearedKinds: [], eviction: undefined, removals: [], records: [], entries: [] };

function createStoredRecord(kind, id, partition, audience = ['workspace']) {
  return {
    kind,
    id,
    partition,
    record: { kind, row: { id, text: `it's "${id}" 🙂` }, audience, editors: [] },
  };
}

describe.each([
  ['SQLite', async () => createSqliteStorage(await openMemoryDatabase(), async () => {})],
  ['IndexedDB', () => openIndexedDbStorage(randomUUID())],
])('%s storage', (_name, openStorage) => {
  const records = [
    createStoredRecord('message', 'a', 'first', ['key:1']),
    createStoredRecord('message', 'b', 'second', ['key:1', 'key:2']),
    createStoredRecord('task', 'a', ''),
  ];
  let storage;

  const writeBatch = (batch) => storage.writeBatches([{ ...EMPTY_BATCH, ...batch }]);
  const readIds = async (scope) => (await storage.readRecords(scope)).map((record) => record.row.id);

  beforeEach(async () => {
    storage = await openStorage();
    await writeBatch({ records });
  });

  test('reads a record back unchanged', async () => {
    expect(await storage.readRecords({ kind: 'task', id: 'a' })).toEqual([records[2].record]);
  });

  test('reads one partition', async () => {
    expect(await readIds({ kind: 'message', partition: 'second' })).toEqual(['b']);
  });

  test('reads the records of one kind after an id', async () => {
    const range = { kind: 'message', orderBy: 'id', after: 'a', limit: 10 };

    expect(await storage.readRange(range)).toEqual([records[1].record]);
  });

  test('reads the first records in partition order', async () => {
    const earliest = createStoredRecord('message', 'c', 'earliest');
    await writeBatch({ records: [earliest] });

    const range = { kind: 'message', orderBy: 'partition', after: '', limit: 2 };

    expect(await storage.readRange(range)).toEqual([earliest.record, records[0].record]);
  });

  test('moves a record whose partition changed', async () => {
    await writeBatch({ records: [createStoredRecord('message', 'a', 'second')] });

    expect(await readIds({ kind: 'message', partition: 'first' })).toEqual([]);
  });

  test('removes a record of one kind only', async () => {
    await writeBatch({ removals: [{ kind: 'message', id: 'a' }] });

    expect([await readIds({ kind: 'message' }), await readIds({ kind: 'task' })]).toEqual([['b'], ['a']]);
  });

  test('clears a kind before it stores the records of the same batch', async () => {
    await writeBatch({ clearedKinds: ['message'], records: [createStoredRecord('message', 'c', 'first')] });

    expect([await readIds({ kind: 'message' }), await readIds({ kind: 'task' })]).toEqual([['c'], ['a']]);
  });

  test('evicts only the records that no held key opens', async () => {
    await writeBatch({ eviction: { lostKeys: ['key:1'], heldKeys: ['workspace', 'key:2'] } });

    expect(await readIds({ kind: 'message' })).toEqual(['b']);
  });

  test('stores and deletes entries in batch order', async () => {
    const draft = { section: 'values', key: 'draft', value: 'Hello' };
    const position = { section: 'device', key: 'position', value: { revision: 1 } };

    await storage.writeBatches([
      { ...EMPTY_BATCH, entries: [draft, position] },
      { ...EMPTY_BATCH, entries: [{ ...position, value: null }] },
    ]);

    expect(await storage.readEntries()).toEqual([draft]);
  });
});
