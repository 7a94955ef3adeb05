import { extname } from 'node:path';

import { idField } from '@atrium/domain/engine/fields';
import { ProblemError } from '@atrium/domain/engine/problem';
import { LIVE_PATH, PLAYLIST_NAME } from '@atrium/domain/meetings/protocol';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import type { Platform } from '#platform/platform';

import { type LiveFileLookup, readLiveFile } from './files.ts';

/** However large the audience, each file is read from the database once in this time. */
const CACHE_TTL_MS = 500;
const MAX_CACHED_FILE_COUNT = 200;

const CONTENT_TYPES: Readonly<Record<string, string>> = {
  '.m3u8': 'application/vnd.apple.mpegurl',
  '.ts': 'video/mp2t',
};

const nameField = z.string().regex(/^[\w.-]{1,64}$/);
const parametersSchema = z.object({ workspaceId: idField, token: nameField, name: nameField });

type FileParameters = z.infer<typeof parametersSchema>;

/** The token in the path is the audience's only credential, so a shared cache can serve these responses. */
export function registerLiveRoutes(app: FastifyInstance, platform: Platform): void {
  const cache = new LRUCache<string, LiveFileLookup, FileParameters>({
    max: MAX_CACHED_FILE_COUNT,
    ttl: CACHE_TTL_MS,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context: { workspaceId, token, name } }) =>
      readLiveFile({ platform, workspaceId }, token, name),
  });

  app.get<{ Params: FileParameters }>(
    `${LIVE_PATH}/:workspaceId/:token/:name`,
    { schema: { hide: true, params: parametersSchema } },
    async ({ params }, reply) => {
      const { workspaceId, token, name } = params;
      const file = await cache.fetch(`${workspaceId}/${token}/${name}`, { context: params });
      const isPlaylist = name === PLAYLIST_NAME;

      if (!file?.isLive) throw new ProblemError('not_found', 'This live stream has ended.');
      if (!file.content && isPlaylist) {
        throw new ProblemError('unavailable', 'The live stream is starting.', { retryAfterSeconds: 1 });
      }
      if (!file.content) throw new ProblemError('not_found', 'This part of the live stream has expired.');

      return reply
        .type(CONTENT_TYPES[extname(name)] ?? 'application/octet-stream')
        .header('cache-control', `public, max-age=${isPlaylist ? 1 : 30}`)
        .send(file.content);
    },
  );
}
