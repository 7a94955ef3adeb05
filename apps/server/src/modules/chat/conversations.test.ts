import {
  addMember,
  createConversation,
  getPairId,
  leaveConversation,
  removeMember,
  setNotificationLevel,
  updateConversation,
} from '@atrium/domain/chat/conversation-commands';
import { joinConversation } from '@atrium/domain/chat/requests';
import { conversationKind, memberKind, openGroupKind, readMarkerKind } from '@atrium/domain/chat/rows';
import { createId } from '@atrium/domain/engine/ids';
import {
  createGroup,
  dispatchMessage,
  fetchMessageBodies,
  fetchUnreadState,
  postMessage,
} from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let workspace, maya, jonas, priya, people;

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ maya, jonas, priya } = workspace);
  people = { sender: maya, reader: jonas, outsider: priya };
});

test('conversation.create makes the caller a member', async () => {
  const input = { id: createId(), type: 'group', title: 'Rollout', memberIds: [jonas.id] };

  const { conversation } = await verifyCommand(server, people, createConversation, input);

  expect(conversation).toMatchObject([
    { title: 'Rollout', memberCount: 2, previewMemberIds: [maya.id, jonas.id] },
  ]);
});

test('two people who both start a direct conversation offline end up in the same one', async () => {
  const id = getPairId([maya.id, jonas.id]);
  const devices = [await server.connectDevice(maya), await server.connectDevice(jonas)];
  for (const [index, device] of devices.entries()) {
    device.setOnline(false);
    await device.dispatch(createConversation, { id, type: 'direct', memberIds: [maya.id, jonas.id] });
    await dispatchMessage(device, id, `Message ${index}`);
  }

  for (const device of devices) {
    device.setOnline(true);
    await device.synchronize();
  }

  expect(await maya.listRows(conversationKind)).toHaveLength(1);
  expect(await fetchMessageBodies(maya, id)).toEqual(['Message 0', 'Message 1']);
});

test('a second direct conversation of the same pair is refused', async () => {
  await maya.createRow(createConversation, { type: 'direct', memberIds: [jonas.id] });

  await expectRefusal(
    jonas.createRow(createConversation, { type: 'direct', memberIds: [maya.id] }),
    'conflict',
  );
});

test("no one can occupy the id of two other people's direct conversation", async () => {
  const input = { id: getPairId([maya.id, jonas.id]), type: 'group', memberIds: [maya.id, jonas.id] };

  await expectRefusal(priya.sendCommand(createConversation, input), 'invalid_input');
});

test("reusing the id of someone else's group grants nothing", async () => {
  const id = await createGroup(maya, [jonas]);

  await expectRefusal(
    priya.sendCommand(createConversation, { id, type: 'group', memberIds: [] }),
    'conflict',
  );

  expect(await priya.listRows(conversationKind)).toEqual([]);
});

test('conversation.addMember opens the history, already marked as read', async () => {
  const id = await createGroup(maya, []);
  await postMessage(maya, id, 'Before you joined');

  await verifyCommand(server, people, addMember, { id, userId: jonas.id });

  expect(await fetchMessageBodies(jonas, id)).toEqual(['Before you joined']);
  expect(await jonas.listRows(readMarkerKind)).toMatchObject([{ sequence: 1 }]);
});

test('a third person cannot be added to a direct conversation', async () => {
  const id = await maya.createRow(createConversation, { type: 'direct', memberIds: [jonas.id] });

  await expectRefusal(maya.sendCommand(addMember, { id, userId: priya.id }), 'conflict');
});

test('conversation.removeMember updates the group for those who stay', async () => {
  const id = await createGroup(maya, [jonas]);
  await postMessage(jonas, id, 'Goodbye');

  const { conversation } = await verifyCommand(server, people, removeMember, { id, userId: jonas.id });

  expect(conversation).toMatchObject([{ memberCount: 1, previewMemberIds: [maya.id] }]);
});

test('a direct conversation without another member is a note to self', async () => {
  const id = getPairId([maya.id]);
  await maya.sendCommand(createConversation, { id, type: 'direct', memberIds: [] });

  await postMessage(maya, id, 'Buy stamps');

  expect(await maya.getRow(conversationKind, id)).toMatchObject({ memberCount: 1, lastSequence: 1 });
});

test('conversation.leave works for someone who may only read', async () => {
  const sam = await workspace.addPersonWithRights('Sam Whitlock', { chat: 'read' });
  const id = await createGroup(jonas, [sam]);

  // The other members' rows leave the device only when the server revokes the key.
  const scenario = { ...people, sender: sam, serverOnlyKinds: [memberKind] };

  const { conversation } = await verifyCommand(server, scenario, leaveConversation, { id });

  expect(conversation).toEqual([]);
});

test('conversation.update renames a group', async () => {
  const id = await createGroup(maya, [jonas]);

  const { conversation } = await verifyCommand(server, people, updateConversation, { id, title: 'Launch' });

  expect(conversation).toMatchObject([{ title: 'Launch', isOpen: false }]);
});

test('an archived group takes messages only after it is restored', async () => {
  const id = await createGroup(maya, [jonas]);
  await maya.sendCommand(updateConversation, { id, isArchived: true });
  await expectRefusal(postMessage(jonas, id, 'Too early'), 'conflict');

  await jonas.sendCommand(updateConversation, { id, isArchived: false });
  await postMessage(jonas, id, 'Back again');

  expect(await fetchMessageBodies(maya, id)).toEqual(['Back again']);
});

test('conversation.setNotificationLevel takes a muted conversation out of the badge', async () => {
  const id = await createGroup(maya, [jonas]);
  await postMessage(jonas, id, 'Hello');

  await verifyCommand(server, people, setNotificationLevel, { id, notificationLevel: 'none' });

  expect(await fetchUnreadState(maya, id)).toMatchObject({ unreadCount: 1, badgeCount: 0 });
});

describe('an open group', () => {
  let id;

  beforeEach(async () => {
    id = await maya.createRow(createConversation, {
      type: 'group',
      title: 'News',
      isOpen: true,
      memberIds: [],
    });
    await postMessage(maya, id, 'New badges on Monday');
  });

  test('shows a non-member its name and size, and no message', async () => {
    expect(await priya.listRows(openGroupKind)).toEqual([{ id, title: 'News', memberCount: 1 }]);
    expect(await priya.listRows(conversationKind)).toEqual([]);
    expect(await fetchMessageBodies(priya, id)).toEqual([]);
  });

  test('opens its history to a colleague who joins', async () => {
    await priya.sendRequest(joinConversation, { id });

    expect(await fetchMessageBodies(priya, id)).toEqual(['New badges on Monday']);
    expect(await jonas.listRows(openGroupKind)).toMatchObject([{ memberCount: 2 }]);
  });

  test.each([{ isOpen: false }, { isArchived: true }])('cannot be joined after %j', async (fields) => {
    await maya.sendCommand(updateConversation, { id, ...fields });

    await expectRefusal(priya.sendRequest(joinConversation, { id }), 'no_access');
  });

  test('needs a name', async () => {
    await expectRefusal(maya.sendCommand(updateConversation, { id, title: '' }), 'invalid_input');
  });
});
