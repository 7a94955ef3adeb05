import { contactCommands } from '@atrium/domain/contacts/commands';
import { searchWorkspace } from '@atrium/domain/search/requests';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { createGroup, postMessage } from '@atrium/test/chat';
import { SEARCH_EXAMPLES, searchHits, searchIds } from '@atrium/test/search';
import { startTestServer } from '@atrium/test/server';
import { expect, test } from 'vitest';

const server = await startTestServer();
const { maya, jonas, priya } = await server.createWorkspace();
const conversationId = await createGroup(maya, [jonas], 'Logistics');

test.each(SEARCH_EXAMPLES)('finds %s by %s', async (title, query) => {
  const id = await maya.createRow(taskCommands.create, { title });

  expect(await searchIds(maya, query)).toContain(id);
});

test('needs every word of the query', async () => {
  await maya.createRow(taskCommands.create, { title: 'Depot rollout' });

  expect(await searchIds(maya, 'depot harbour')).toEqual([]);
});

test('treats query operators as text', async () => {
  expect(await searchIds(maya, "' | !(:* & \\")).toEqual([]);
});

test('forgets the old text of an edited row', async () => {
  const id = await maya.createRow(taskCommands.create, { title: 'Obsolete' });

  await maya.sendCommand(taskCommands.update, { id, title: 'Current' });

  expect([await searchIds(maya, 'obsolete'), await searchIds(maya, 'current')]).toEqual([[], [id]]);
});

test('keeps no tokens of a deleted row', async () => {
  const id = await maya.createRow(taskCommands.create, { title: 'Ephemeral' });

  await maya.sendCommand(taskCommands.delete, { id });

  const { rows } = await server.platform.database.pool.query('select from search_entries where row_id = $1', [
    id,
  ]);
  expect(rows).toEqual([]);
});

test('finds a quoted phrase only with its words in order', async () => {
  const id = await postMessage(maya, conversationId, 'The Loading-Dock is free');
  await postMessage(maya, conversationId, 'The dock is free for loading');

  expect(await searchIds(maya, '“loading dock”')).toEqual([id]);
});

test('lists an exact name before newer matches', async () => {
  const id = await maya.createRow(contactCommands.create, { name: 'Dana Whit' });
  await maya.createRow(contactCommands.create, { name: 'Dana Whitfield' });
  await postMessage(maya, conversationId, 'Dana Whit called');

  expect((await searchIds(maya, 'dana whit', { limit: 1 }))[0]).toBe(id);
});

test('limits each kind on its own', async () => {
  await maya.createRow(taskCommands.create, { title: 'Count the pallets' });
  for (const count of [1, 2, 3]) await postMessage(maya, conversationId, `${count} pallets`);

  const { groups } = await maya.sendRequest(searchWorkspace, { q: 'pallets', limit: 2 });

  expect(groups.map(({ kind, items, hasMore }) => [kind, items.length, hasMore])).toEqual([
    ['message', 2, true],
    ['task', 1, false],
  ]);
});

test('does not count unreadable rows towards hasMore', async () => {
  await postMessage(jonas, await createGroup(jonas, [priya]), 'Merger talks');
  await postMessage(jonas, conversationId, 'Merger of two lists');

  const { groups } = await maya.sendRequest(searchWorkspace, { q: 'merger', limit: 1 });

  expect(groups).toMatchObject([{ hasMore: false }]);
});

test('filters by person', async () => {
  const id = await postMessage(jonas, conversationId, 'Forklift is back');
  await postMessage(maya, conversationId, 'Forklift is broken');

  expect(await searchIds(maya, 'forklift', { personId: jonas.id })).toEqual([id]);
});

test('filters by conversation', async () => {
  const id = await postMessage(maya, conversationId, 'Customs form');
  await postMessage(maya, await createGroup(maya, [priya]), 'Customs fee');

  expect(await searchIds(maya, 'customs', { conversationId })).toEqual([id]);
});

test('filters by date', async () => {
  const earlierId = await postMessage(maya, conversationId, 'Audit planned');
  server.clock.advance({ seconds: 1 });
  const boundary = server.clock.getCurrentTime().toISOString();
  const laterId = await postMessage(maya, conversationId, 'Audit done');

  expect(await searchIds(maya, 'audit', { to: boundary })).toEqual([earlierId]);
  expect(await searchIds(maya, 'audit', { from: boundary })).toEqual([laterId]);
});

test('cuts the snippet around the match', async () => {
  const filler = 'Nothing new. '.repeat(100);
  await maya.createRow(taskCommands.create, {
    title: 'Minutes',
    description: `${filler}Order tarpaulins. ${filler}`,
  });

  const [hit] = await searchHits(maya, 'tarp');

  expect(hit.snippet).toMatch(/^….*Order tarpaulins\..*…$/);
});

test('names the author and the conversation of a message', async () => {
  await postMessage(jonas, conversationId, 'Barcode labels');

  expect(await searchHits(maya, 'barcode')).toMatchObject([{ context: 'Jonas Lind · Logistics' }]);
});
