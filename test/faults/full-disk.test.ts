import { rm, writeFile } from 'node:fs/promises';

import { setAvatar } from '@atrium/domain/organisation/profile-commands';
import { beforeEach, expect, test } from 'vitest';

import { downloadAttachment, signDownloadUrl, uploadImage } from '../support/attachments.ts';
import { startCluster } from './support/cluster.ts';
import { startWriters } from './support/writers.ts';

const DISK_BYTES = 1024 * 1024;

/** Gives the process a private, small file system for its files and its log. It needs root. */
const ON_SMALL_DISK = [
  'unshare',
  '--mount',
  'sh',
  '-c',
  `mount -t tmpfs -o size=${DISK_BYTES} tmpfs "$DATA_DIR" && exec "$@" >"$DATA_DIR/server.log"`,
  'sh',
];

const cluster = await startCluster({ processCount: 1, commandPrefix: ON_SMALL_DISK, logLevel: 'warn' });
const fillerPath = `/proc/${cluster.processes[0].getPid()}/root${cluster.platform.settings.dataDirectory}/filler`;
let writers, administrator, avatar;

beforeEach(async () => {
  await rm(fillerPath, { force: true });
  writers = await startWriters(cluster);
  ({ administrator } = writers.workspace);
  avatar = await uploadImage(administrator);
  await administrator.sendCommand(setAvatar, { avatar });

  await writeFile(fillerPath, Buffer.alloc(DISK_BYTES)).catch((error) => {
    if (error.code !== 'ENOSPC') throw error;
  });
});

test('uploads are refused until there is space again', async () => {
  await expect(uploadImage(administrator)).rejects.toThrow('storage_full');
  await writers.expectConvergence();

  await rm(fillerPath);

  await expect(uploadImage(administrator)).resolves.toMatchObject({ kind: 'image' });
});

test('a stored image and its thumbnail can be downloaded', async () => {
  const thumbnailResponse = await fetch(`${await signDownloadUrl(administrator, avatar)}&thumbnail=small`);

  expect(thumbnailResponse.status).toBe(200);
  expect(await downloadAttachment(administrator, avatar)).toHaveLength(avatar.size);
});

test('the process outlives a log that cannot be written', async () => {
  // Each lost connection is logged.
  cluster.databaseProxy.destroyConnections();

  await writers.expectConvergence();
});
