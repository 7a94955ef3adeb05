import { removeMember } from '@atrium/domain/chat/conversation-commands';
import { deleteMessage, editMessage, setPinned, setReaction } from '@atrium/domain/chat/message-commands';
import { conversationKind, messageKind, readMarkerKind, threadMarkerKind } from '@atrium/domain/chat/rows';
import { typingSignal } from '@atrium/domain/chat/signals';
import { beforeEach, describe, expect, test } from 'vitest';

import { createGroup, postMessage } from '../support/chat.ts';
import { startTestServer } from '../support/server.ts';
import { waitUntil } from '../support/wait.ts';

const OLD_TEXT = 'confidential';

const server = await startTestServer();
let maya, jonas, conversationId, messageId;

const removeJonas = () => maya.sendCommand(removeMember, { id: conversationId, userId: jonas.id });

beforeEach(async () => {
  ({ maya, jonas } = await server.createWorkspace());
  conversationId = await createGroup(maya, [jonas]);
  messageId = await postMessage(jonas, conversationId, OLD_TEXT);
});

describe('a removed member', () => {
  test.each([
    ['an open socket', true],
    ['catch-up', false],
  ])('gets no rows or counts on %s', async (_path, isOnline) => {
    const device = await server.connectDevice(jonas);
    if (!isOnline) device.setOnline(false);
    await removeJonas();

    await postMessage(maya, conversationId, '@Jonas afterwards', { mentions: [jonas.id] });
    await postMessage(maya, conversationId, '@all afterwards', { parentId: messageId });
    if (!isOnline) device.setOnline(true);
    await device.synchronize();

    expect(device.hasReceived('afterwards')).toBe(false);
    expect(
      [conversationKind, messageKind, readMarkerKind, threadMarkerKind].flatMap((kind) =>
        device.getRows(kind),
      ),
    ).toEqual([]);
  });

  test('neither gets nor sends typing', async () => {
    const sharedId = await createGroup(maya, [jonas]);
    const devices = [await server.connectDevice(maya), await server.connectDevice(jonas)];
    await removeJonas();
    await devices[1].synchronize();
    const receivedIds = [];

    for (const { client } of devices) {
      client.onSignal(
        typingSignal,
        (payload, senderId) =>
          senderId !== client.replica.viewer.userId && receivedIds.push(payload.conversationId),
      );
      // Signals arrive in order, so the second shows that the first was dropped.
      for (const id of [conversationId, sharedId]) {
        client.sendSignal(typingSignal, { conversationId: id, parentId: null, isTyping: true });
      }
    }

    await waitUntil(() => receivedIds.filter((id) => id === sharedId).length === 2);
    expect(receivedIds).toEqual([sharedId, sharedId]);
  });

  test.each([
    { command: editMessage, fields: { body: 'Rewritten' } },
    { command: deleteMessage, fields: {} },
    { command: setPinned, fields: { isPinned: true } },
    { command: setReaction, fields: { emoji: '👍', isOn: true } },
  ])('is refused $command.name that they queued offline', async ({ command, fields }) => {
    const device = await server.connectDevice(jonas);
    device.setOnline(false);
    await device.dispatch(command, { id: messageId, ...fields });
    await removeJonas();

    device.setOnline(true);
    await device.synchronize();

    expect(device.listFailedEntries()).toMatchObject([{ problem: { code: 'no_access' } }]);
  });
});

describe.each([
  { command: editMessage, fields: { body: 'Rewritten' } },
  { command: deleteMessage, fields: {} },
])('$command.name leaves no old text', ({ command, fields }) => {
  const changeMessage = (id) => jonas.sendCommand(command, { id, ...fields });

  test('in the storage of a connected device', async () => {
    const device = await server.connectDevice(maya);
    const readStoredJson = async () =>
      JSON.stringify(
        await Promise.all(
          [conversationKind, messageKind].map(({ name }) => device.storage.readRecords({ kind: name })),
        ),
      );
    expect(await readStoredJson()).toContain(OLD_TEXT);

    await changeMessage(messageId);
    await device.synchronize();

    expect(await readStoredJson()).not.toContain(OLD_TEXT);
  });

  test('in the catch-up of a device that missed the message', async () => {
    const device = await server.connectDevice(maya);
    device.setOnline(false);
    const id = await postMessage(jonas, conversationId, 'retracted');
    await changeMessage(id);

    device.setOnline(true);
    await device.synchronize();

    expect([device.hasReceived(id), device.hasReceived('retracted')]).toEqual([true, false]);
  });

  test('in the search index', async () => {
    const searchOldText = async () => (await maya.api.fetchAuthorized(`/search?q=${OLD_TEXT}`)).groups;
    expect(await searchOldText()).toHaveLength(1);

    await changeMessage(messageId);

    expect(await searchOldText()).toEqual([]);
  });
});
