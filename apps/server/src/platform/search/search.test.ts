import { searchWorkspace } from '@atrium/domain/search/requests';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { startTestServer } from '@atrium/test/server';
import { expect, test } from 'vitest';

const server = await startTestServer();
const { maya } = await server.createWorkspace();

async function searchIds(query) {
  const { groups } = await maya.sendRequest(searchWorkspace, { q: query });
  return groups.flatMap((group) => group.items.map((item) => item.id));
}

test.each([
  ['Réunion à Zürich', 'reunion zur'],
  ['Straße Łódź', 'strasse lodz'],
  ["l'équipe", 'equipe'],
  ['明日は東京都庁で会議室を予約', '東京 会議'],
  ['내일 주간회의를 합니다', '회의'],
  ['พรุ่งนี้มีประชุม', 'ประชุม'],
  ['jane.doe@acme.example', 'doe acme'],
  ['Q3_report-final.pdf', 'report'],
  ['+33 6 12 34 56 78', '0612345678'],
  ['+33 6 12 34 56 78', '5678'],
])('finds %s by %s', async (title, query) => {
  const id = await maya.createRow(taskCommands.create, { title });

  expect(await searchIds(query)).toContain(id);
});

test('needs every word of the query', async () => {
  await maya.createRow(taskCommands.create, { title: 'Depot rollout' });

  expect(await searchIds('depot harbour')).toEqual([]);
});

test('treats query operators as text', async () => {
  expect(await searchIds("' | !(:* & \\")).toEqual([]);
});

test('forgets the old text of an edited row', async () => {
  const id = await maya.createRow(taskCommands.create, { title: 'Obsolete' });

  await maya.sendCommand(taskCommands.update, { id, title: 'Current' });

  expect([await searchIds('obsolete'), await searchIds('current')]).toEqual([[], [id]]);
});

test('keeps no tokens of a deleted row', async () => {
  const id = await maya.createRow(taskCommands.create, { title: 'Ephemeral' });

  await maya.sendCommand(taskCommands.delete, { id });

  const { rows } = await server.platform.database.pool.query('select from search_entries where row_id = $1', [
    id,
  ]);
  expect(rows).toEqual([]);
});
