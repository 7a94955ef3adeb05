import { messageKind } from '@atrium/domain/chat/rows';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { createGroup, postMessage } from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { describe, expect, test } from 'vitest';

import { findEntries } from './entries.ts';
import { lookUpEntries, sampleEntries } from './entry-queries.ts';
import { matchPrefixes } from './index-tokens.ts';
import { planSearch } from './plan.ts';

const server = await startTestServer();
const { database, registry, loadViewers } = server.platform;
const { id: workspaceId, maya, jonas, priya } = await server.createWorkspace();
const query = matchPrefixes(['dep', 'roll']);

const conversationId = await createGroup(maya, [jonas]);
const matchingIds = [];
for (let index = 0; index < 10; index += 1) {
  matchingIds.unshift(await postMessage(maya, conversationId, 'Depot rollout'));
}
await postMessage(maya, conversationId, 'Rollout');
await postMessage(maya, await createGroup(maya, [priya]), 'Depot rollout');
await database.pool.query('analyze messages');

function searchAsJonas(search) {
  return database.readSnapshot(workspaceId, async (connection) => {
    const viewers = await loadViewers(connection, [jonas.id]);
    return search({ connection, registry, viewer: viewers.get(jonas.id) });
  });
}

describe('planSearch', () => {
  const planForSample = (sample) =>
    planSearch(query, { rowCount: 1_000_000, readableFraction: null, ...sample }, 10);

  test('uses only the index for rare terms', () => {
    expect(planForSample({ matchFraction: 0, operandFractions: [0, 0] })).toMatchObject({
      scanCount: 0,
      indexQuery: query,
    });
  });

  test('scans for common terms', () => {
    expect(planForSample({ matchFraction: 0.1, operandFractions: [0.3, 0.3] }).scanCount).toBeGreaterThan(
      1000,
    );
  });

  test('keeps a common prefix out of the index query of a rare term', () => {
    expect(planForSample({ matchFraction: 0, operandFractions: [0.3, 0.001] }).indexQuery).toEqual(
      matchPrefixes(['roll']),
    );
  });

  test('looks up only the audience for a viewer who reads few rows', () => {
    expect(planForSample({ matchFraction: 0.1, operandFractions: [0.3, 0.3], readableFraction: 0 })).toEqual({
      scanCount: 0,
      indexQuery: undefined,
      indexesAudience: true,
    });
  });
});

test('a sample gives the shares of the matching and the readable entries', async () => {
  const samples = await searchAsJonas((scope) => sampleEntries(scope, [messageKind], { query }));

  expect(samples).toEqual([
    {
      kind: 'message',
      rowCount: 12,
      matchFraction: 11 / 12,
      operandFractions: [11 / 12, 1],
      readableFraction: 11 / 12,
    },
  ]);
});

test.each([
  ['the scan finds enough', 3],
  ['the index follows the scan', 20],
  ['the scan is skipped', 1000],
])('finds the newest readable matches when %s', async (_name, limit) => {
  const entries = await searchAsJonas((scope) => findEntries(scope, { kinds: [messageKind], query, limit }));

  expect(entries.map(({ id }) => id)).toEqual(matchingIds.slice(0, limit));
});

test.each([
  ['a part of the query', { indexQuery: matchPrefixes(['roll']), indexesAudience: false }],
  ['the query and the audience', { indexQuery: query, indexesAudience: true }],
  ['the audience alone', { indexQuery: undefined, indexesAudience: true }],
])('a lookup by %s finds the readable matches', async (_name, plan) => {
  const entries = await searchAsJonas((scope) =>
    lookUpEntries(scope, [{ kind: 'message', limit: 20, ...plan }], { query }),
  );

  expect(entries.map(({ id }) => id)).toEqual(matchingIds);
});

test('a lookup by audience finds a row with several keys', async () => {
  const id = await maya.createRow(taskCommands.create, { title: 'Depot rollout', assigneeId: jonas.id });
  const target = { kind: 'task', limit: 20, indexQuery: query, indexesAudience: true };

  expect(await searchAsJonas((scope) => lookUpEntries(scope, [target], { query }))).toMatchObject([{ id }]);
});
