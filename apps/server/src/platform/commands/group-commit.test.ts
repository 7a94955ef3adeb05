import { sendMessage } from '@atrium/domain/chat/message-commands';
import { createId } from '@atrium/domain/engine/ids';
import { createGroup, fetchMessageBodies, postMessage } from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { beforeEach, expect, test, vi } from 'vitest';

import { verifyAccessToken } from '../auth/tokens.ts';
import { getLockScope, parseCommand } from './call.ts';
import { createCommandScheduler } from './scheduler.ts';

const server = await startTestServer();
let maya, identity, conversationId, querySpies;

const scheduleCommands = createCommandScheduler(
  {
    ...server.platform,
    runTransaction: (scope, work) =>
      server.platform.runTransaction(scope, (transaction) => {
        querySpies.push(vi.spyOn(transaction.cache.connection, 'query'));
        return work(transaction);
      }),
  },
  [],
);

async function sendTogether(inputs) {
  querySpies = [];
  const calls = inputs.map((input) => ({
    identity,
    action: parseCommand(server.platform.registry, sendMessage.name, {
      id: createId(),
      conversationId,
      body: 'Hello',
      ...input,
    }),
  }));
  const outcomes = await Promise.all(calls.map((call) => scheduleCommands(getLockScope(call), [call])));
  return outcomes.flat().map((outcome) => outcome.status);
}

beforeEach(async () => {
  ({ maya } = await server.createWorkspace());
  identity = await verifyAccessToken(server.platform.tokens, await maya.api.getAccessToken());
  conversationId = await createGroup(maya, []);
});

test('commands that wait together share one transaction', async () => {
  await sendTogether(Array.from({ length: 50 }));

  expect(querySpies).toHaveLength(1);
});

test('a batch of 100 takes no more queries than a batch of 2', async () => {
  await sendTogether([{}, {}]);
  const smallQueryCount = querySpies[0].mock.calls.length;

  await sendTogether(Array.from({ length: 100 }));

  expect(querySpies[0].mock.calls.length).toBeLessThanOrEqual(smallQueryCount);
});

test('a command that violates a constraint is refused alone', async () => {
  const takenId = await postMessage(maya, conversationId, 'Earlier');

  const statuses = await sendTogether([{ body: 'First' }, { id: takenId }, { body: 'Second' }]);

  expect(statuses).toEqual(['applied', 'refused', 'applied']);
  expect(await fetchMessageBodies(maya, conversationId)).toEqual(['Earlier', 'First', 'Second']);
});

test('the second use of one id within a batch is refused', async () => {
  const id = createId();

  expect(await sendTogether([{ id }, { id }])).toEqual(['applied', 'refused']);
});
