import type { Readable } from 'node:stream';

import {
  assertAttachmentSize,
  type Attachment,
  buildAttachment,
  type FileMetadata,
  getStorageKey,
} from '@atrium/domain/attachments/attachment';
import { createId } from '@atrium/domain/engine/ids';

import type { ByteRange, ByteSource } from '#ports/blob-store';

import type { Foundation } from '../foundation.ts';
import { registerBlob, updateBlob } from './blob-rows.ts';

/**
 * Stores `source` and returns the attachment to write into a row. Call it before the transaction.
 * A request's handler passes its `viewer` as `owner`, since its writes are checked as the caller's.
 */
export async function storeAttachment(
  foundation: Foundation,
  owner: { readonly workspaceId: string; readonly userId?: string },
  { id = createId(), ...metadata }: Omit<FileMetadata, 'size'> & { readonly id?: string },
  source: ByteSource,
): Promise<Attachment> {
  const { workspaceId, userId: uploaderId = null } = owner;
  let size = 0;

  async function* countBytes(): AsyncIterable<Uint8Array> {
    for await (const chunk of source) {
      size += chunk.byteLength;
      assertAttachmentSize(size, metadata.name);
      yield chunk;
    }
  }

  const blob = await registerBlob(foundation, { workspaceId, id, uploaderId, size });
  await foundation.ports.blobStore.putObject(getStorageKey(workspaceId, blob.id), countBytes());
  await updateBlob(foundation, blob, { size, isComplete: true });
  return buildAttachment(workspaceId, blob.id, { ...metadata, size });
}

/** Checks no access, so `attachment` must come from a stored row and never from a caller's input. */
export async function readAttachment(
  { ports }: Foundation,
  { storageKey }: Attachment,
  range?: ByteRange,
): Promise<Readable> {
  const stream = await ports.blobStore.findObject(storageKey, range);
  if (!stream) throw new Error(`The blob store has no object with the key "${storageKey}"`);
  return stream;
}
