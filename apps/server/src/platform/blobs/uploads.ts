import { buffer } from 'node:stream/consumers';

import { assertAttachmentSize, getStorageKey } from '@atrium/domain/attachments/attachment';
import { startUpload } from '@atrium/domain/attachments/requests';
import { ProblemError } from '@atrium/domain/engine/problem';
import { sql } from 'kysely';

import type { BlobStore, ByteSource } from '#ports/blob-store';

import { readAsCaller } from '../auth/callers.ts';
import { handleRequest } from '../commands/requests.ts';
import { queryBuilder } from '../db/connection.ts';
import type { Platform } from '../platform.ts';
import { registerBlob, updateBlob } from './blob-rows.ts';
import { listParts } from './keys.ts';
import { type BlobClaims, signBlobUrl } from './signed-urls.ts';
import type { BlobRow } from './tables.ts';

interface ReceivedPart {
  readonly index: number;
  readonly contentLength: number;
  readonly source: ByteSource;
}

async function concatenateParts(
  blobStore: BlobStore,
  key: string,
  partKeys: readonly string[],
): Promise<void> {
  try {
    await blobStore.concatenateObjects(key, partKeys);
  } catch (error) {
    // A concurrent request may have finished first, and deleted the parts.
    const firstByte = await blobStore.findObject(key, { start: 0, end: 1 });
    if (!firstByte) throw error;
    await buffer(firstByte);
  }
}

async function completeIfAllStored(platform: Platform, blob: BlobRow): Promise<void> {
  const parts = listParts(blob);
  if (blob.isComplete || blob.storedPartIndexes.length < parts.length) return;

  const { blobStore } = platform.ports;
  const storageKey = getStorageKey(blob.workspaceId, blob.id);
  const partKeys = parts.map((part) => part.key).filter((key) => key !== storageKey);

  if (partKeys.length > 0) await concatenateParts(blobStore, storageKey, partKeys);
  await updateBlob(platform, blob, { isComplete: true });
  await blobStore.deleteObjects(partKeys);
}

export const startUploadHandler = handleRequest(startUpload, async ({ platform, identity, input }) => {
  assertAttachmentSize(input.size);

  const { workspaceId, userId } = identity;
  const blob = await registerBlob(platform, { ...input, workspaceId, uploaderId: userId });
  // The process that stored the last part may have stopped before it completed the blob.
  await completeIfAllStored(platform, blob);

  const url = await signBlobUrl(platform, { action: 'upload', identity, blobId: blob.id });
  const missingParts = listParts(blob)
    .filter(({ index }) => !blob.isComplete && !blob.storedPartIndexes.includes(index))
    .map(({ index, start, end }) => ({ url: `${url}&part=${index}`, start, end }));

  return { storageKey: getStorageKey(workspaceId, blob.id), missingParts };
});

/** Parts may arrive in any order, more than once, and at any process. The last one completes the blob. */
export async function storePart(
  platform: Platform,
  { identity, blobId }: BlobClaims,
  { index, contentLength, source }: ReceivedPart,
): Promise<void> {
  const [blob] = await readAsCaller(platform, identity, (connection) =>
    connection.query(queryBuilder.selectFrom('blobs').selectAll().where('id', '=', blobId)),
  );
  const part = blob && listParts(blob)[index];
  if (!part) throw new ProblemError('not_found', `The upload has no part ${index}.`);

  const expectedLength = part.end - part.start;
  if (contentLength !== expectedLength) {
    const code = contentLength > expectedLength ? 'too_large' : 'invalid_input';
    throw new ProblemError(code, `Part ${index} needs a Content-Length of ${expectedLength}.`);
  }
  if (blob.isComplete) return;

  await platform.ports.blobStore.putObject(part.key, source);
  const storedPartIndexes = sql<
    number[]
  >`array_append(array_remove(stored_part_indexes, ${index}), ${index})`;
  await completeIfAllStored(platform, await updateBlob(platform, blob, { storedPartIndexes }));
}
