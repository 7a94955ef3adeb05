import { createId } from '@atrium/domain/engine/ids';
import { createRegistry } from '@atrium/domain/engine/registry';
import { organisationDomain } from '@atrium/domain/organisation/module';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { tasksDomain } from '@atrium/domain/tasks/module';
import { createTestStorage } from '@atrium/test/device';
import { expect, test } from 'vitest';

import { createEntry } from './outbox.ts';
import { READ_BATCH_SIZE, Replica } from './replica.ts';

const registry = createRegistry([organisationDomain, tasksDomain]);
const account = { userId: createId(), workspaceId: createId() };

const createRecord = (title) => ({ kind: 'task', row: { id: createId(), title }, audience: [], editors: [] });
const listTitles = (replica) => replica.store.listRecords('task', {}).map(({ row }) => row.title);
const manyRecords = Array.from({ length: READ_BATCH_SIZE + 10 }, () => createRecord('Task'));

/** Returns two replicas of one storage, of which only `writer` has `records` in memory. */
async function openReplicas(records) {
  const storage = await createTestStorage();
  const writer = new Replica(registry, account, storage);
  writer.commit({ records, patch: {} });
  await writer.storage.flush();
  return { writer, reader: new Replica(registry, account, storage) };
}

test('a kind that is larger than one batch loads whole', async () => {
  const { reader } = await openReplicas(manyRecords);

  await reader.loadScope({ kind: 'task' });

  expect(listTitles(reader)).toHaveLength(manyRecords.length);
});

test('a row that is removed while its kind loads stays removed', async () => {
  const { reader } = await openReplicas(manyRecords);
  const removals = [manyRecords[0], manyRecords.at(-1)].map(({ row }) => ({ kind: 'task', id: row.id }));

  const loading = reader.loadScope({ kind: 'task' });
  reader.commit({ removals, patch: {} });
  await loading;

  expect(listTitles(reader)).toHaveLength(manyRecords.length - 2);
});

test('a load starts again when memory is dropped between its batches', async () => {
  const { writer, reader } = await openReplicas(manyRecords);
  writer.commit({ patch: { device: { position: { cursor: null, acknowledgedNumber: 0, revision: 1 } } } });
  await writer.storage.flush();

  await Promise.all([reader.loadScope({ kind: 'task' }), reader.restore()]);

  expect(listTitles(reader)).toHaveLength(manyRecords.length);
});

test('the first rows are those that sort first by title, ignoring case and accents', async () => {
  const { reader } = await openReplicas(['Zinc', 'émail', 'Basil'].map(createRecord));

  await reader.loadFirstRows('task', 2);

  expect(listTitles(reader)).toEqual(['Basil', 'émail']);
});

test('the first rows can start at any value of the storage order', async () => {
  const { reader } = await openReplicas(['Zinc', 'Mint', 'Basil'].map(createRecord));

  await reader.loadFirstRows('task', 1, 'c');

  expect(listTitles(reader)).toEqual(['Mint']);
});

test('a pending row keeps its identity when a draft changes', async () => {
  const { writer } = await openReplicas([
    { kind: 'user', row: { id: account.userId, name: 'Maya' }, audience: ['workspace'], editors: [] },
  ]);
  const access = {
    keys: ['workspace', `user:${account.userId}`],
    rights: { tasks: 'write', organisation: 'read' },
  };
  const id = createId();
  const entry = createEntry({}, taskCommands.create.name, { id, title: 'Plan' }, new Date().toISOString());
  writer.commit({ patch: { device: { access }, outbox: { [entry.id]: entry } } });
  const { row } = writer.store.findRecord('task', id);

  writer.commit({ patch: { values: { draft: 'Hello' } } });

  expect(writer.store.findRecord('task', id).row).toBe(row);
});
