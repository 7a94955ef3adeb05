import { randomBytes } from 'node:crypto';

import { MAX_ATTACHMENT_BYTES } from '@atrium/domain/attachments/attachment';
import { sendMessage } from '@atrium/domain/chat/message-commands';
import { createId } from '@atrium/domain/engine/ids';
import { PART_BYTES } from '@atrium/server/platform/blobs/keys';
import { downloadAttachment } from '@atrium/test/attachments';
import { createGroup, dispatchMessage, fetchMessageBodies } from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal } from '@atrium/test/verify-command';
import { waitUntil } from '@atrium/test/wait';
import { beforeEach, expect, test, vi } from 'vitest';

const server = await startTestServer();
const { maya, jonas } = await server.createWorkspace();
let device;
let conversationId;
let uploadPart;
let uploadPartSpy;

beforeEach(async () => {
  server.clock.reset();
  conversationId = await createGroup(maya, [jonas]);
  device = await server.connectDevice(maya);
  ({ uploadPart } = device.client.files);
  uploadPartSpy = vi.spyOn(device.client.files, 'uploadPart');
});

async function dispatchFile(size = 100) {
  const bytes = randomBytes(size);
  const attachment = await device.client.stageFile(bytes, { name: 'plan.pdf', size });
  await device.dispatch(sendMessage, {
    id: createId(),
    conversationId,
    body: 'The plan',
    attachments: [attachment],
  });
  return { attachment, bytes };
}

async function expectDelivered({ attachment, bytes }) {
  await device.synchronize();
  expect(bytes.equals(await downloadAttachment(jonas, attachment))).toBe(true);
}

/** Returns the function that lets the next part go. */
function blockNextPart() {
  let unblock;
  const unblocked = new Promise((resolve) => (unblock = resolve));
  uploadPartSpy.mockImplementationOnce((id, part) => unblocked.then(() => uploadPart(id, part)));
  return unblock;
}

const listSentOffsets = () => uploadPartSpy.mock.calls.map(([, part]) => part.start);
const waitForFailedEntry = () => waitUntil(() => device.listFailedEntries()[0]);

test('a file that was queued offline is delivered after a restart', async () => {
  device.setOnline(false);
  const file = await dispatchFile();

  await device.restart();
  device.setOnline(true);

  await expectDelivered(file);
});

test('the local copy is deleted once the command has run', async () => {
  await expectDelivered(await dispatchFile());

  expect(device.client.files.bytesById.size).toBe(0);
  expect(device.client.replica.state.files).toEqual({});
});

test("a draft's file stays until it is released", async () => {
  const { id } = await device.client.stageFile(randomBytes(1), { name: 'draft.txt', size: 1 });
  await expectDelivered(await dispatchFile());
  expect([...device.client.files.bytesById.keys()]).toEqual([id]);

  device.client.releaseFile(id);

  expect(device.client.files.bytesById.size).toBe(0);
});

test('a lost connection resends only the interrupted part', async () => {
  uploadPartSpy.mockImplementationOnce(uploadPart).mockRejectedValueOnce(new Error('Connection reset'));

  await expectDelivered(await dispatchFile(PART_BYTES + 1));

  expect(listSentOffsets()).toEqual([0, PART_BYTES, PART_BYTES]);
});

test('a URL that expires during the upload is replaced', async () => {
  uploadPartSpy.mockImplementationOnce((id, part) =>
    uploadPart(id, part).finally(() => server.clock.advance({ minutes: 16 })),
  );

  await expectDelivered(await dispatchFile(PART_BYTES + 1));

  expect(listSentOffsets()).toEqual([0, PART_BYTES, PART_BYTES]);
});

test('an upload delays its own conversation and no other', async () => {
  const otherConversationId = await createGroup(maya, [jonas]);
  await device.synchronize();
  const unblock = blockNextPart();
  await dispatchFile();

  await dispatchMessage(device, conversationId, 'See above');
  await dispatchMessage(device, otherConversationId, 'Lunch?');
  await waitUntil(async () => (await fetchMessageBodies(jonas, otherConversationId)).includes('Lunch?'));
  expect(await fetchMessageBodies(jonas, conversationId)).toEqual([]);

  unblock();
  await device.synchronize();
  expect(await fetchMessageBodies(jonas, conversationId)).toEqual(['The plan', 'See above']);
});

test('progress counts the bytes of earlier parts', async () => {
  uploadPartSpy.mockImplementationOnce(uploadPart).mockImplementationOnce(uploadPart);
  blockNextPart();

  const { attachment } = await dispatchFile(2.5 * PART_BYTES);
  await waitUntil(() => listSentOffsets().length === 3);

  expect(device.client.status.uploadPercentages).toEqual({ [attachment.id]: 80 });
});

test('a cancelled upload unblocks later messages, and can be retried', async () => {
  blockNextPart();
  const file = await dispatchFile();
  await dispatchMessage(device, conversationId, 'Never mind');
  await waitUntil(() => listSentOffsets().length === 1);

  device.client.cancelUpload(file.attachment.id);
  await device.synchronize();
  expect(await fetchMessageBodies(jonas, conversationId)).toEqual(['Never mind']);

  device.client.retryEntry((await waitForFailedEntry()).id);
  await expectDelivered(file);
});

test('three server errors park the command with its text', async () => {
  uploadPartSpy.mockResolvedValue({ status: 502, body: 'Bad Gateway' });

  await dispatchFile();

  expect(await waitForFailedEntry()).toMatchObject({
    input: { body: 'The plan' },
    problem: { code: 'send_failed' },
  });
  expect(listSentOffsets()).toEqual([0, 0, 0]);
});

test('a file that the device has lost parks the command', async () => {
  device.setOnline(false);
  await dispatchFile();

  device.client.files.bytesById.clear();
  device.setOnline(true);

  expect(await waitForFailedEntry()).toMatchObject({ problem: { code: 'not_found' } });
});

test('a file of more than 100 MB is refused before it is stored', async () => {
  const metadata = { name: 'video.mp4', size: MAX_ATTACHMENT_BYTES + 1 };

  await expectRefusal(device.client.stageFile(Buffer.alloc(0), metadata), 'too_large');

  expect(device.client.files.bytesById.size).toBe(0);
});
