import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';

import { buildAttachment, MAX_ATTACHMENT_BYTES } from '@atrium/domain/attachments/attachment';
import { startUpload } from '@atrium/domain/attachments/requests';
import { createId } from '@atrium/domain/engine/ids';
import { ProblemError } from '@atrium/domain/engine/problem';
import { setAvatar } from '@atrium/domain/organisation/profile-commands';
import { downloadAttachment, putPart } from '@atrium/test/attachments';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal } from '@atrium/test/verify-command';
import { waitUntil } from '@atrium/test/wait';
import { expect, onTestFinished, test, vi } from 'vitest';

import { PART_BYTES } from './keys.ts';

const server = await startTestServer();
const { maya, jonas } = await server.createWorkspace();
const { dataDirectory } = server.platform.settings;

async function createUpload(size) {
  const id = createId();
  const attachment = buildAttachment(maya.workspaceId, id, { name: 'scan.png', mime: 'image/png', size });
  const listMissingParts = async () => (await maya.sendRequest(startUpload, { id, size })).missingParts;

  return { attachment, listMissingParts, bytes: randomBytes(size), parts: await listMissingParts() };
}

async function expectStoredBytes({ attachment, bytes }) {
  await maya.sendCommand(setAvatar, { avatar: attachment });
  expect(bytes.equals(await downloadAttachment(jonas, attachment))).toBe(true);
}

test.each([0, 1, PART_BYTES, PART_BYTES + 1])('a file of %i bytes arrives unchanged', async (size) => {
  const upload = await createUpload(size);

  await Promise.all(upload.parts.map((part) => putPart(maya, part, upload.bytes)));

  await expectStoredBytes(upload);
});

test('a resumed upload lists only the missing parts', async () => {
  const upload = await createUpload(PART_BYTES + 10);

  await putPart(maya, upload.parts[1], upload.bytes);

  expect(await upload.listMissingParts()).toMatchObject([{ start: 0, end: PART_BYTES }]);
});

test('two requests can complete an upload at once', async () => {
  const upload = await createUpload(PART_BYTES + 10);
  const { blobStore } = server.platform.ports;
  vi.spyOn(blobStore, 'concatenateObjects').mockImplementationOnce(async (key, partKeys) => {
    await upload.listMissingParts();
    return blobStore.concatenateObjects(key, partKeys);
  });
  await putPart(maya, upload.parts[0], upload.bytes);

  const response = await putPart(maya, upload.parts[1], upload.bytes);

  expect(response.status).toBe(204);
});

test('the parts of one upload can go to different processes', async () => {
  const otherServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    environment: { DATA_DIR: dataDirectory },
  });
  const upload = await createUpload(PART_BYTES + 10);

  await putPart(maya, upload.parts[0], upload.bytes);
  await putPart({ api: { serverUrl: otherServer.url } }, upload.parts[1], upload.bytes);

  await expectStoredBytes(upload);
});

test('a dropped connection leaves no partial file', async () => {
  const temporaryDirectory = join(dataDirectory, 'blobs', 'temporary');
  const countTemporaryFiles = async () => (await readdir(temporaryDirectory).catch(() => [])).length;
  const upload = await createUpload(1000);
  const put = request(`${server.url}${upload.parts[0].url}`, {
    method: 'PUT',
    headers: { 'content-length': 1000 },
  });
  put.on('error', () => {}).write(upload.bytes.subarray(0, 500));
  await waitUntil(countTemporaryFiles);

  put.destroy();

  await waitUntil(async () => (await countTemporaryFiles()) === 0);
  expect(await upload.listMissingParts()).toHaveLength(1);
});

test('a complete upload cannot be overwritten', async () => {
  const upload = await createUpload(100);
  await putPart(maya, upload.parts[0], upload.bytes);

  await putPart(maya, upload.parts[0], randomBytes(100));

  await expectStoredBytes(upload);
});

test('an upload of more than 100 MB is refused before any byte is sent', async () => {
  await expectRefusal(
    maya.sendRequest(startUpload, { id: createId(), size: MAX_ATTACHMENT_BYTES + 1 }),
    'too_large',
  );
});

test('a part that is larger than declared is refused', async () => {
  const { parts } = await createUpload(100);

  const response = await putPart(maya, { ...parts[0], end: 101 }, randomBytes(101));

  expect(response.status).toBe(413);
});

test('an expired upload URL is refused', async () => {
  const upload = await createUpload(PART_BYTES);
  server.clock.advance({ minutes: 16 });
  onTestFinished(() => server.clock.reset());

  const response = await putPart(maya, upload.parts[0], upload.bytes);

  expect(await response.json()).toMatchObject({ code: 'token_invalid' });
});

test('a store that fills up during a part reports it to the client', async () => {
  const upload = await createUpload(PART_BYTES);
  vi.spyOn(server.platform.ports.blobStore, 'putObject').mockImplementationOnce(async (_key, source) => {
    for await (const chunk of source) {
      throw new ProblemError('storage_full', `No space for ${chunk.length} bytes.`);
    }
  });

  const response = await putPart(maya, upload.parts[0], upload.bytes);

  expect(await response.json()).toMatchObject({ code: 'storage_full' });
});

test("the id of another user's upload is refused", async () => {
  const { attachment } = await createUpload(100);

  await expectRefusal(jonas.sendRequest(startUpload, { id: attachment.id, size: 100 }), 'conflict');
});

test('an incomplete upload cannot be attached', async () => {
  const { attachment } = await createUpload(100);

  await expectRefusal(maya.sendCommand(setAvatar, { avatar: attachment }), 'conflict');
});
