import { deleteMessage, setReaction } from '@atrium/domain/chat/message-commands';
import { reactionKind } from '@atrium/domain/chat/rows';
import { createGroup, postMessage } from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let maya, jonas, priya, people, conversationId, id;

const addReaction = (person, emoji) => person.sendCommand(setReaction, { id, emoji, isOn: true });

beforeEach(async () => {
  ({ maya, jonas, priya } = await server.createWorkspace());
  people = { sender: maya, reader: jonas, outsider: priya };
  conversationId = await createGroup(maya, [jonas]);
  id = await postMessage(jonas, conversationId, 'Signed');
});

test('message.setReaction adds a reaction', async () => {
  const { reaction } = await verifyCommand(server, people, setReaction, { id, emoji: '👩🏽‍🚀', isOn: true });

  expect(reaction).toMatchObject([{ messageId: id, userId: maya.id, emoji: '👩🏽‍🚀' }]);
});

test("message.setReaction removes only the caller's reaction", async () => {
  await Promise.all([addReaction(maya, '👍'), addReaction(jonas, '👍')]);

  const { reaction } = await verifyCommand(server, people, setReaction, { id, emoji: '👍', isOn: false });

  expect(reaction).toMatchObject([{ userId: jonas.id }]);
});

test('an emoji with and without its variation selector is one reaction', async () => {
  await addReaction(maya, '\u2764');
  await addReaction(maya, '\u2764\uFE0F');

  expect(await maya.listRows(reactionKind)).toHaveLength(1);
});

test.each(['ok', '123', ''])('%j is refused as a reaction', async (emoji) => {
  await expectRefusal(addReaction(maya, emoji), 'invalid_input');
});

test('deleting a message deletes its reactions', async () => {
  await addReaction(maya, '👍');

  await jonas.sendCommand(deleteMessage, { id });

  expect(await maya.listRows(reactionKind)).toEqual([]);
});
