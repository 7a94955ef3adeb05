import { sendMessage } from '@atrium/domain/chat/message-commands';
import { markRead } from '@atrium/domain/chat/read-commands';
import { messageKind } from '@atrium/domain/chat/rows';
import { createId } from '@atrium/domain/engine/ids';
import { createGroup, fetchUnreadState, postMessage } from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let maya, jonas, priya, people, conversationId;

const hasMention = async (person) => (await fetchUnreadState(person, conversationId)).hasMention;

beforeEach(async () => {
  ({ maya, jonas, priya } = await server.createWorkspace());
  people = { sender: maya, reader: jonas, outsider: priya };
  conversationId = await createGroup(maya, [jonas]);
});

test('a typed name mentions a member over REST, and no one outside the conversation', async () => {
  const id = await postMessage(maya, conversationId, '@Jonas hi, ask @Priya');

  expect(await jonas.getRow(messageKind, id)).toMatchObject({ mentions: [jonas.id] });
});

test('listed mentions are limited to members', async () => {
  const input = { id: createId(), conversationId, body: 'Hi', mentions: [jonas.id, priya.id, jonas.id] };

  const { message } = await verifyCommand(server, people, sendMessage, input);

  expect(message).toMatchObject([{ mentions: [jonas.id] }]);
});

test.each(['@Jonas hi', '@all hi'])('%j marks the conversation until that message is read', async (body) => {
  await postMessage(maya, conversationId, body);
  await postMessage(maya, conversationId, 'Later');
  expect([await hasMention(maya), await hasMention(jonas)]).toEqual([false, true]);

  await jonas.sendCommand(markRead, { id: conversationId, sequence: 1 });

  expect(await hasMention(jonas)).toBe(false);
});
