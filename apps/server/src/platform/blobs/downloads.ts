import { type Attachment, isImageType } from '@atrium/domain/attachments/attachment';
import {
  signDownloadUrls,
  SIGNED_URL_LIFETIME_SECONDS,
  type ThumbnailSize,
} from '@atrium/domain/attachments/requests';
import { ProblemError } from '@atrium/domain/engine/problem';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

import type { ByteRange } from '#ports/blob-store';

import { readAsCaller } from '../auth/callers.ts';
import { handleRequest } from '../commands/requests.ts';
import type { Platform } from '../platform.ts';
import { findReadableAttachment } from './access.ts';
import { readAttachment } from './attachments.ts';
import { type BlobClaims, signBlobUrl } from './signed-urls.ts';
import { readThumbnail } from './thumbnails.ts';

/** It excludes `+xml` subtypes, which browsers treat as documents. */
const AUDIO_OR_VIDEO_TYPE = /^(audio|video)\/[\w.-]+$/;
const UNSATISFIABLE_RANGE = -1;

interface DownloadOptions {
  readonly thumbnail?: ThumbnailSize | undefined;
  /** Several rows can hold one blob under different names. */
  readonly name?: string | undefined;
}

export const signDownloadUrlsHandler = handleRequest(
  signDownloadUrls,
  async ({ platform, identity, input }) => ({
    urls: await Promise.all(
      input.ids.map((blobId) => signBlobUrl(platform, { action: 'download', identity, blobId })),
    ),
  }),
);

/** Only media keep their declared type, so that no upload can load as a page, script or style sheet. */
function getContentType({ mime }: Attachment): string {
  return isImageType(mime) || AUDIO_OR_VIDEO_TYPE.test(mime) ? mime : 'application/octet-stream';
}

/** A malformed header and a request for several ranges get the whole file, as RFC 9110 allows. */
function findRange(header: string | undefined, size: number): ByteRange | 'unsatisfiable' | undefined {
  if (!header?.startsWith('bytes=')) return undefined;

  const ranges = parseRange(size, header, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) return 'unsatisfiable';

  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  return range && { start: range.start, end: range.end + 1 };
}

async function sendOriginal(
  platform: Platform,
  reply: FastifyReply,
  attachment: Attachment,
): Promise<FastifyReply> {
  const { size, name } = attachment;
  const range = findRange(reply.request.headers.range, size);
  if (range === 'unsatisfiable') return reply.status(416).header('content-range', `bytes */${size}`).send();

  const stream = await readAttachment(platform, attachment, range);
  if (range) void reply.status(206).header('content-range', `bytes ${range.start}-${range.end - 1}/${size}`);

  return reply
    .type(getContentType(attachment))
    .header('content-length', range ? range.end - range.start : size)
    .header('content-disposition', createContentDisposition(name))
    .header('accept-ranges', 'bytes')
    .send(stream);
}

export async function sendDownload(
  platform: Platform,
  reply: FastifyReply,
  { identity, blobId }: BlobClaims,
  { thumbnail, name }: DownloadOptions,
): Promise<FastifyReply> {
  const attachment = await readAsCaller(platform, identity, (connection, viewer) =>
    findReadableAttachment(connection, platform.registry, viewer, blobId),
  );
  if (!attachment) throw new ProblemError('not_found', 'The file was removed or is not shared with you.');

  void reply.header('content-security-policy', "default-src 'none'; sandbox");
  if (!thumbnail) return sendOriginal(platform, reply, { ...attachment, name: name ?? attachment.name });

  const image = await readThumbnail(platform, attachment, thumbnail);
  return reply
    .type('image/webp')
    .header('cache-control', `private, max-age=${SIGNED_URL_LIFETIME_SECONDS}`)
    .send(image);
}
