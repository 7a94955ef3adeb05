import { getStorageKey } from '@atrium/domain/attachments/attachment';
import { type ThumbnailSize, thumbnailSizeField } from '@atrium/domain/attachments/requests';
import { range } from 'es-toolkit';

import type { ByteRange } from '#ports/blob-store';

import type { BlobRow } from './tables.ts';

export const PART_BYTES = 8 * 1024 * 1024;

interface UploadPart extends ByteRange {
  readonly index: number;
  readonly key: string;
}

/** A single part is stored under the blob's own key, which saves the concatenation. */
export function listParts({ workspaceId, id, size }: BlobRow): UploadPart[] {
  const storageKey = getStorageKey(workspaceId, id);
  if (size <= PART_BYTES) return [{ index: 0, key: storageKey, start: 0, end: size }];

  return range(0, size, PART_BYTES).map((start, index) => ({
    index,
    key: `${storageKey}.part${index}`,
    start,
    end: Math.min(start + PART_BYTES, size),
  }));
}

export function getThumbnailKey(storageKey: string, size: ThumbnailSize): string {
  return `${storageKey}.${size}.webp`;
}

/** Every key under which the store may hold an object of `blob`. */
export function listObjectKeys(blob: BlobRow): string[] {
  const storageKey = getStorageKey(blob.workspaceId, blob.id);
  const thumbnailKeys = thumbnailSizeField.options.map((size) => getThumbnailKey(storageKey, size));

  return [...new Set([storageKey, ...thumbnailKeys, ...listParts(blob).map((part) => part.key)])];
}
