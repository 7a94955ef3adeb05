import { text } from 'node:stream/consumers';

import { attachmentSchema } from '@atrium/domain/attachments/attachment';
import { deleteMessage } from '@atrium/domain/chat/message-commands';
import { defineRequest } from '@atrium/domain/engine/request';
import { updateRow } from '@atrium/domain/engine/writes';
import { setAvatar } from '@atrium/domain/organisation/profile-commands';
import { ORGANISATION, userKind } from '@atrium/domain/organisation/rows';
import { downloadAttachment, uploadAttachment, uploadImage } from '@atrium/test/attachments';
import { createGroup, postMessage } from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { serverModules } from '../../modules.ts';
import { handleRequest } from '../commands/requests.ts';
import { readAttachment, storeAttachment } from './attachments.ts';

const writeAvatar = defineRequest({
  name: 'test.writeAvatar',
  summary: 'Writes an attachment from the input of a request.',
  module: ORGANISATION,
  input: z.object({ avatar: attachmentSchema }),
  output: z.object({}),
});
const writeAvatarHandler = handleRequest(writeAvatar, async ({ input, viewer, runTransaction }) => {
  await runTransaction((transaction) => transaction.write([updateRow(userKind, viewer.userId, input)]));
  return {};
});

const server = await startTestServer({ modules: [...serverModules, { requests: [writeAvatarHandler] }] });
const workspace = await server.createWorkspace();
const { maya, jonas, priya } = workspace;

async function sendAttachment(sender, recipient, attachment) {
  return postMessage(sender, await createGroup(sender, [recipient]), '', { attachments: [attachment] });
}

async function shareFileWithJonas() {
  const attachment = await uploadAttachment(maya, { bytes: Buffer.from('Salaries') });
  return { attachment, messageId: await sendAttachment(maya, jonas, attachment) };
}

test('user.setAvatar sets the photo for everyone', async () => {
  const avatar = await uploadImage(maya);

  await verifyCommand(server, { sender: maya, reader: jonas }, setAvatar, { avatar });

  expect(await jonas.getRow(userKind, maya.id)).toMatchObject({ avatar });
});

test('user.setAvatar refuses a file that is not an image', async () => {
  await expectRefusal(maya.sendCommand(setAvatar, { avatar: await uploadAttachment(maya) }), 'invalid_input');
});

test("another user's unattached upload cannot be attached", async () => {
  await expectRefusal(sendAttachment(jonas, priya, await uploadAttachment(maya)), 'no_access');
});

test('an outsider cannot attach a file from a conversation', async () => {
  const { attachment } = await shareFileWithJonas();

  await expectRefusal(sendAttachment(priya, jonas, attachment), 'no_access');
});

test('the writes of a request are checked as those of a command are', async () => {
  const { attachment } = await shareFileWithJonas();

  await expectRefusal(priya.sendRequest(writeAvatar, { avatar: attachment }), 'no_access');
});

test("an own upload cannot name another blob's storageKey", async () => {
  const { storageKey } = (await shareFileWithJonas()).attachment;

  await expectRefusal(
    sendAttachment(priya, jonas, { ...(await uploadAttachment(priya)), storageKey }),
    'invalid_input',
  );
});

test('a wrong size is refused', async () => {
  await expectRefusal(
    sendAttachment(maya, jonas, { ...(await uploadAttachment(maya)), size: 1 }),
    'invalid_input',
  );
});

test('deleting the message ends all access to its file', async () => {
  const { attachment, messageId } = await shareFileWithJonas();

  await maya.sendCommand(deleteMessage, { id: messageId });

  expect(await downloadAttachment(jonas, attachment)).toBeUndefined();
  expect(await downloadAttachment(maya, attachment)).toBeUndefined();
});

test('a forwarded file outlives the original message', async () => {
  const { attachment, messageId } = await shareFileWithJonas();

  await sendAttachment(jonas, priya, attachment);
  await maya.sendCommand(deleteMessage, { id: messageId });

  expect(String(await downloadAttachment(priya, attachment))).toBe('Salaries');
});

test('a stream that the server stores is readable through the row that holds it', async () => {
  const chunks = [Buffer.from('Voice'), Buffer.from('mail')];
  const avatar = await storeAttachment(
    server.platform,
    { workspaceId: workspace.id },
    { name: 'a.wav' },
    chunks,
  );

  await workspace.runTransaction(ORGANISATION, (transaction) =>
    transaction.write([updateRow(userKind, maya.id, { avatar })]),
  );

  expect(String(await downloadAttachment(jonas, avatar))).toBe('Voicemail');
  expect(await text(await readAttachment(server.platform, avatar))).toBe('Voicemail');
});

test('a text message runs no query on blobs', async () => {
  const conversationId = await createGroup(maya, [jonas]);
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  await postMessage(maya, conversationId, 'Only text');

  const statements = querySpy.mock.calls.map(([query]) => query.text).join('\n');
  expect(statements).toContain('insert into "messages"');
  expect(statements).not.toContain('blob');
});
