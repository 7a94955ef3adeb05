import {
  addMember,
  createConversation,
  getPairId,
  removeMember,
} from '@atrium/domain/chat/conversation-commands';
import { conversationKind, readMarkerKind } from '@atrium/domain/chat/rows';
import { createId } from '@atrium/domain/engine/ids';
import { createGroup, dispatchMessage, fetchMessageBodies, postMessage } from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let maya, jonas, priya, people;

beforeEach(async () => {
  ({ maya, jonas, priya } = await server.createWorkspace());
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
