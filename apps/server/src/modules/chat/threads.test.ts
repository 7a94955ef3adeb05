import { addMember, removeMember } from '@atrium/domain/chat/conversation-commands';
import { sendMessage } from '@atrium/domain/chat/message-commands';
import { markRead, markUnread } from '@atrium/domain/chat/read-commands';
import { conversationKind, messageKind, threadMarkerKind } from '@atrium/domain/chat/rows';
import { createId } from '@atrium/domain/engine/ids';
import { createGroup, fetchUnreadState, postMessage } from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let maya, jonas, priya, people, conversationId, parentId;

const postReply = (person, body = 'Reply') => postMessage(person, conversationId, body, { parentId });

beforeEach(async () => {
  ({ maya, jonas, priya } = await server.createWorkspace());
  people = { sender: maya, reader: jonas, outsider: priya };
  conversationId = await createGroup(maya, [jonas]);
  parentId = await postMessage(maya, conversationId, 'Question');
});

test('a reply counts on its parent and leaves the conversation as it is', async () => {
  const input = { id: createId(), conversationId, parentId, body: 'Answer' };

  await verifyCommand(server, { ...people, sender: jonas, reader: maya }, sendMessage, input);

  expect(await maya.getRow(messageKind, parentId)).toMatchObject({ replyCount: 1, replierIds: [jonas.id] });
  expect(await maya.getRow(conversationKind, conversationId)).toMatchObject({
    lastSequence: 1,
    lastMessagePreview: 'Question',
  });
});

test('replies are unread only for those who take part in the thread', async () => {
  await maya.sendCommand(addMember, { id: conversationId, userId: priya.id });

  await postReply(jonas);
  await postReply(jonas);

  expect(await fetchUnreadState(maya, conversationId)).toMatchObject({ unreadCount: 2 });
  expect(await fetchUnreadState(priya, conversationId)).toMatchObject({ unreadCount: 0 });
});

test('a mention in a reply makes that member take part', async () => {
  await postReply(maya, '@Jonas any idea?');

  expect(await jonas.listRows(threadMarkerKind)).toMatchObject([{ unreadCount: 1, hasUnreadMention: true }]);
});

test('reading the conversation leaves its threads unread', async () => {
  await postReply(jonas);

  await maya.sendCommand(markRead, { id: conversationId, sequence: 99 });

  expect(await fetchUnreadState(maya, conversationId)).toMatchObject({ unreadCount: 1 });
});

test('conversation.markRead in a thread leaves later replies unread', async () => {
  await postReply(jonas);
  await postReply(jonas);

  const { threadMarker } = await verifyCommand(server, people, markRead, {
    id: conversationId,
    parentId,
    sequence: 1,
  });

  expect(threadMarker).toMatchObject([{ unreadCount: 1 }]);
});

test('conversation.markUnread works in a thread', async () => {
  await postReply(maya);

  const { threadMarker } = await verifyCommand(server, people, markUnread, {
    id: conversationId,
    parentId,
    sequence: 1,
  });

  expect(threadMarker).toMatchObject([{ unreadCount: 1 }]);
});

test('a reply to the message of a former member counts nothing for them', async () => {
  await postReply(jonas);
  await jonas.sendCommand(removeMember, { id: conversationId, userId: maya.id });

  await postReply(jonas);

  expect(await maya.listRows(threadMarkerKind)).toEqual([]);
});

test('the parent must be in the same conversation', async () => {
  await expectRefusal(
    postMessage(maya, await createGroup(maya, [priya]), 'Reply', { parentId }),
    'invalid_input',
  );
});

test('a reply cannot start a thread', async () => {
  await expectRefusal(
    postMessage(maya, conversationId, 'Nested', { parentId: await postReply(jonas) }),
    'invalid_input',
  );
});
