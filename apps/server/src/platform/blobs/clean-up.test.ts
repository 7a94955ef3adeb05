import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { startUpload } from '@atrium/domain/attachments/requests';
import { createId } from '@atrium/domain/engine/ids';
import { setAvatar } from '@atrium/domain/organisation/profile-commands';
import { putPart, signDownloadUrl, uploadImage } from '@atrium/test/attachments';
import { startTestServer } from '@atrium/test/server';
import { afterEach, expect, test } from 'vitest';

import { deleteUnreferencedBlobs } from './clean-up.ts';
import { PART_BYTES } from './keys.ts';

const server = await startTestServer();
const { id: workspaceId, maya } = await server.createWorkspace();

afterEach(() => server.clock.reset());

function hasFilesOnDisk({ storageKey }) {
  return existsSync(join(server.platform.settings.dataDirectory, 'blobs', dirname(storageKey)));
}

function runCleanUpAfter(duration) {
  server.clock.advance(duration);
  return deleteUnreferencedBlobs({ platform: server.platform, workspaceId });
}

test.each([
  [23, true],
  [25, false],
])('after %i hours, an unattached upload is on disk: %s', async (hours, isExpectedOnDisk) => {
  const image = await uploadImage(maya);

  await runCleanUpAfter({ minutes: hours * 60 });

  expect(hasFilesOnDisk(image)).toBe(isExpectedOnDisk);
});

test('the parts of an abandoned upload are deleted', async () => {
  const bytes = Buffer.alloc(PART_BYTES + 1);
  const upload = await maya.sendRequest(startUpload, { id: createId(), size: bytes.length });
  await putPart(maya, upload.missingParts[1], bytes);
  expect(hasFilesOnDisk(upload)).toBe(true);

  await runCleanUpAfter({ days: 2 });

  expect(hasFilesOnDisk(upload)).toBe(false);
});

test('a blob and its thumbnail stay until the last row releases them', async () => {
  const avatar = await uploadImage(maya);
  await maya.sendCommand(setAvatar, { avatar });
  await runCleanUpAfter({ days: 2 });
  expect((await fetch(`${await signDownloadUrl(maya, avatar)}&thumbnail=small`)).status).toBe(200);

  await maya.sendCommand(setAvatar, { avatar: null });
  await runCleanUpAfter({ days: 2 });

  expect(hasFilesOnDisk(avatar)).toBe(false);
});
