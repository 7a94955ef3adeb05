import { mkdir, mkdtemp, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { testBlobStoreContract } from '@atrium/test/blob-store-contract';
import { getTestRun } from '@atrium/test/settings';
import { expect, test } from 'vitest';

import { createDiskBlobStore } from './disk-blob-store.ts';

const createDirectory = () => mkdtemp(join(getTestRun().scratchDirectory, 'blobs-'));

testBlobStoreContract(createDiskBlobStore(await createDirectory()));

test('a stale temporary entry that cannot be deleted does not stop writes', async () => {
  const directory = await createDirectory();
  const stalePath = join(directory, 'temporary', 'subdirectory');
  await mkdir(stalePath, { recursive: true });
  await utimes(stalePath, 0, 0);
  const store = createDiskBlobStore(directory);

  await store.putObject('key', [Buffer.from('Stored')]);

  expect(await text(await store.findObject('key'))).toBe('Stored');
});
