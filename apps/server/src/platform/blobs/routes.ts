import type { IncomingMessage } from 'node:http';

import { attachmentSchema } from '@atrium/domain/attachments/attachment';
import { thumbnailSizeField } from '@atrium/domain/attachments/requests';
import { ProblemError } from '@atrium/domain/engine/problem';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Platform } from '../platform.ts';
import { createLocalRateLimit } from '../rate-limits.ts';
import { sendDownload } from './downloads.ts';
import { BLOB_PATHS, type BlobClaims, verifyBlobToken } from './signed-urls.ts';
import { storePart } from './uploads.ts';

const USER_QUOTA = { points: 6000, durationSeconds: 60 };

const uploadSchema = {
  tags: ['storage'],
  summary: 'Stores one part of an upload. `upload.start` returns the URL.',
  security: [],
  querystring: z.object({ token: z.string(), part: z.coerce.number().int().nonnegative() }),
};

const downloadSchema = {
  tags: ['storage'],
  summary: 'Returns an attachment or its thumbnail. `attachment.signUrls` returns the URL.',
  security: [],
  querystring: z.object({
    token: z.string(),
    thumbnail: thumbnailSizeField.optional(),
    name: attachmentSchema.shape.name.optional(),
  }),
};

/** After a failed write the connection stays open and is drained, so that the error reaches the client. */
async function* readBody(request: IncomingMessage): AsyncIterable<Uint8Array> {
  try {
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    throw new ProblemError('invalid_input', 'The connection closed before the part was complete.');
  } finally {
    request.resume();
  }
}

/** A Fastify plugin, so that its unparsed bodies affect no other route. */
export async function registerBlobRoutes(app: FastifyInstance, platform: Platform): Promise<void> {
  const rateLimit = createLocalRateLimit(USER_QUOTA);

  async function authenticateUrl(token: string, action: BlobClaims['action']): Promise<BlobClaims> {
    const claims = await verifyBlobToken(platform, token, action);
    await rateLimit.consume(claims.identity.userId);
    return claims;
  }

  await app.register((plugin, _options, done) => {
    const routes = plugin.withTypeProvider<ZodTypeProvider>();
    routes.removeAllContentTypeParsers();
    routes.addContentTypeParser('*', (_request, _payload, skipParsing) => skipParsing(null));

    routes.put(BLOB_PATHS.upload, { schema: uploadSchema }, async ({ query, headers, raw }, reply) => {
      await storePart(platform, await authenticateUrl(query.token, 'upload'), {
        index: query.part,
        contentLength: Number(headers['content-length']),
        source: readBody(raw),
      });

      return reply.status(204).send();
    });

    routes.get(BLOB_PATHS.download, { schema: downloadSchema }, async ({ query }, reply) =>
      sendDownload(platform, reply, await authenticateUrl(query.token, 'download'), query),
    );
    done();
  });
}
