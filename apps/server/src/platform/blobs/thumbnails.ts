import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import type { Attachment } from '@atrium/domain/attachments/attachment';
import type { ThumbnailSize } from '@atrium/domain/attachments/requests';
import { hasProblemCode, ProblemError } from '@atrium/domain/engine/problem';
import pLimit from 'p-limit';
import sharp, { type ResizeOptions } from 'sharp';

import type { Foundation } from '../foundation.ts';
import { readAttachment } from './attachments.ts';
import { getThumbnailKey } from './keys.ts';

const RESIZE_OPTIONS: Record<ThumbnailSize, ResizeOptions> = {
  small: { width: 256, height: 256, fit: 'cover', withoutEnlargement: true },
  large: { width: 800, height: 800, fit: 'inside', withoutEnlargement: true },
};

/** SVG is left out, because a small file can take unbounded time to render. */
const RASTER_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'heif']);
const MAX_INPUT_PIXEL_COUNT = 120_000_000;

/** Each rendering holds a whole image in memory. */
const limitRendering = pLimit(2);

function createNoPreviewError(): ProblemError {
  return new ProblemError('not_found', 'This file has no preview.');
}

async function renderThumbnail(original: Buffer, size: ThumbnailSize): Promise<Buffer> {
  const image = sharp(original, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_INPUT_PIXEL_COUNT,
  });
  const { format } = await image.metadata();
  if (!RASTER_FORMATS.has(format)) throw new Error(`Unsupported image format "${format}"`);

  return image.resize(RESIZE_OPTIONS[size]).webp().toBuffer();
}

/** Returns a WebP image, which is rendered and stored on first use. */
export async function readThumbnail(
  foundation: Foundation,
  attachment: Attachment,
  size: ThumbnailSize,
): Promise<Readable | Buffer> {
  if (attachment.kind !== 'image') throw createNoPreviewError();

  const { blobStore } = foundation.ports;
  const key = getThumbnailKey(attachment.storageKey, size);

  async function createThumbnail(): Promise<Readable | Buffer> {
    // All readers of a new image ask at once, and an earlier one in the queue may have rendered it.
    const storedThumbnail = await blobStore.findObject(key);
    if (storedThumbnail) return storedThumbnail;

    const original = await buffer(await readAttachment(foundation, attachment));
    const thumbnail = await renderThumbnail(original, size).catch(() => {
      throw createNoPreviewError();
    });
    await blobStore.putObject(key, [thumbnail]).catch((error: unknown) => {
      // Only the cached copy is lost.
      if (!hasProblemCode(error, 'storage_full')) throw error;
    });
    return thumbnail;
  }

  return (await blobStore.findObject(key)) ?? limitRendering(createThumbnail);
}
