import { removeMember } from '@atrium/domain/chat/conversation-commands';
import { deleteMessage, editMessage, sendMessage, setPinned } from '@atrium/domain/chat/message-commands';
import { markRead, markUnread } from '@atrium/domain/chat/read-commands';
import { conversationKind, messageKind } from '@atrium/domain/chat/rows';
import { createId } from '@atrium/domain/engine/ids';
import { uploadAttachment } from '@atrium/test/attachments';
import {
  createGroup,
  dispatchMessage,
  fetchMessageBodies,
  fetchUnreadState,
  postMessage,
} from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let maya, jonas, priya, people, conversationId;

async function fetchUnreadCount(person) {
  return (await fetchUnreadState(person, conversationId)).unreadCount;
}

beforeEach(async () => {
  ({ maya, jonas, priya } = await server.createWorkspace());
  people = { sender: maya, reader: jonas, outsider: priya };
  conversationId = await createGroup(maya, [jonas]);
});

test('message.send stores the message and its preview', async () => {
  const rows = await verifyCommand(server, people, sendMessage, {
    id: createId(),
    conversationId,
    body: 'Hello\nthere',
  });

  expect(rows.message).toMatchObject([{ body: 'Hello\nthere', authorId: maya.id, sequence: 1 }]);
  expect(rows.conversation).toMatchObject([{ lastMessagePreview: 'Hello there', lastAuthorId: maya.id }]);
});

test('a message is unread for everyone but its author', async () => {
  await postMessage(maya, conversationId, 'Hello');

  expect([await fetchUnreadCount(maya), await fetchUnreadCount(jonas)]).toEqual([0, 1]);
});

test('a preview never ends in half an emoji', async () => {
  await postMessage(maya, conversationId, '🙂'.repeat(200));

  expect((await maya.getRow(conversationKind, conversationId)).lastMessagePreview).toBe(
    `${'🙂'.repeat(59)}…`,
  );
});

test('conversation.markRead stops at the last message', async () => {
  await postMessage(jonas, conversationId, 'Hello');

  const { readMarker } = await verifyCommand(server, people, markRead, { id: conversationId, sequence: 99 });

  expect(readMarker).toMatchObject([{ sequence: 1 }]);
});

test('conversation.markRead never moves backwards', async () => {
  await postMessage(jonas, conversationId, 'First');
  await postMessage(jonas, conversationId, 'Second');
  await maya.sendCommand(markRead, { id: conversationId, sequence: 2 });

  await maya.sendCommand(markRead, { id: conversationId, sequence: 1 });

  expect(await fetchUnreadCount(maya)).toBe(0);
});

test('concurrent messages get gapless sequence numbers', async () => {
  const expectedSequences = Array.from({ length: 60 }, (_, index) => index + 1);

  await Promise.all(
    expectedSequences.map((index) => postMessage(index % 2 ? maya : jonas, conversationId, 'Hello')),
  );

  const messages = await maya.listRows(messageKind, { conversationId, sort: 'sequence' });
  expect(messages.map((message) => message.sequence)).toEqual(expectedSequences);
});

test('a message queued before its author was removed is refused and keeps its text', async () => {
  const device = await server.connectDevice(jonas);
  device.setOnline(false);
  await dispatchMessage(device, conversationId, 'Too late');
  await maya.sendCommand(removeMember, { id: conversationId, userId: jonas.id });

  device.setOnline(true);
  await device.synchronize();

  expect(await fetchMessageBodies(maya, conversationId)).toEqual([]);
  expect(device.listFailedEntries()).toMatchObject([
    { input: { body: 'Too late' }, problem: { code: 'no_access' } },
  ]);
});

test("reusing the id of someone else's message changes nothing", async () => {
  const id = await postMessage(maya, conversationId, 'Original');
  const ownGroupId = await createGroup(priya, []);

  await expectRefusal(
    priya.sendCommand(sendMessage, { id, conversationId: ownGroupId, body: 'Forged' }),
    'conflict',
  );

  expect(await fetchMessageBodies(maya, conversationId)).toEqual(['Original']);
});

test('conversation.markUnread makes a message and those after it unread', async () => {
  for (const body of ['First', 'Second', 'Third']) await postMessage(maya, conversationId, body);

  await verifyCommand(server, people, markUnread, { id: conversationId, sequence: 2 });

  expect(await fetchUnreadCount(maya)).toBe(2);
});

test('a message without text or attachments is refused', async () => {
  await expectRefusal(postMessage(maya, conversationId, ' \n'), 'invalid_input');
});

test('a message with only an attachment is previewed by its file name', async () => {
  const attachments = [await uploadAttachment(maya, { name: 'layout.txt' })];

  await maya.createRow(sendMessage, { conversationId, attachments });

  expect(await jonas.getRow(conversationKind, conversationId)).toMatchObject({
    lastMessagePreview: 'layout.txt',
  });
});

test('message.edit replaces the text, the mentions and the preview', async () => {
  const id = await postMessage(maya, conversationId, '@all Monday');

  const rows = await verifyCommand(server, people, editMessage, { id, body: '@Jonas **Tuesday**' });

  expect(rows.message).toMatchObject([
    { mentions: [jonas.id], mentionsAll: false, editedAt: expect.any(String) },
  ]);
  expect(rows.conversation).toMatchObject([{ lastMessagePreview: '@Jonas Tuesday' }]);
});

test('editing an earlier message keeps the preview of the newest', async () => {
  const id = await postMessage(maya, conversationId, 'First');
  await postMessage(maya, conversationId, 'Second');

  await maya.sendCommand(editMessage, { id, body: 'Changed' });

  expect(await maya.getRow(conversationKind, conversationId)).toMatchObject({ lastMessagePreview: 'Second' });
});

test('message.delete erases the content and keeps the row', async () => {
  const id = await postMessage(maya, conversationId, '@Jonas oops', {
    attachments: [await uploadAttachment(maya)],
  });

  const { message } = await verifyCommand(server, people, deleteMessage, { id });

  expect(message).toMatchObject([{ body: '', mentions: [], attachments: [], deletedAt: expect.any(String) }]);
});

test('a deleted message cannot be edited back', async () => {
  const id = await postMessage(maya, conversationId, 'Oops');
  await maya.sendCommand(deleteMessage, { id });

  await expectRefusal(maya.sendCommand(editMessage, { id, body: 'Back' }), 'conflict');
});

test("a member cannot edit or delete another's message", async () => {
  const id = await postMessage(maya, conversationId, 'Mine');

  await expectRefusal(jonas.sendCommand(editMessage, { id, body: 'Forged' }), 'no_access');
  await expectRefusal(jonas.sendCommand(deleteMessage, { id }), 'no_access');
});

test("message.setPinned pins anyone's message for every member", async () => {
  const id = await postMessage(jonas, conversationId, 'Door code');

  await verifyCommand(server, people, setPinned, { id, isPinned: true });

  expect(await jonas.listRows(messageKind, { conversationId, isPinned: 'true' })).toMatchObject([{ id }]);
});
