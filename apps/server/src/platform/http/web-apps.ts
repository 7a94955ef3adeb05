import { ProblemError } from '@atrium/domain/engine/problem';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { sendProblem } from './problems.ts';

/** Bundlers put a content hash in the name of every file under these directories. */
const HASHED_ASSET_PATH = /^(\/admin)?\/(_expo\/static|assets)\//;
const CONSOLE_PATH = /^\/admin([/?]|$)/;

/** The directories that `npm run build` writes. */
export interface WebRoots {
  readonly app: string;
  readonly console: string;
}

function isPageRequest({ method, url }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && !url.startsWith('/api/') && !HASHED_ASSET_PATH.test(url);
}

/** Serves both single-page apps: a path that names no file gets the app's index.html. */
export async function registerWebApps(app: FastifyInstance, roots: WebRoots | undefined): Promise<void> {
  if (roots) {
    const options = { preCompressed: true, cacheControl: false };
    await app.register(fastifyStatic, { ...options, root: roots.app });
    await app.register(fastifyStatic, {
      ...options,
      root: roots.console,
      prefix: '/admin/',
      decorateReply: false,
    });
  }

  app.addHook('onSend', (request, reply, _payload, done) => {
    if (!reply.hasHeader('cache-control')) {
      const isImmutable = HASHED_ASSET_PATH.test(request.url) && reply.statusCode < 400;
      const mutablePolicy = request.url.startsWith('/api/') ? 'no-store' : 'no-cache';
      void reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : mutablePolicy);
    }
    done();
  });

  app.setNotFoundHandler((request, reply) => {
    if (roots && isPageRequest(request)) {
      return reply.sendFile('index.html', CONSOLE_PATH.test(request.url) ? roots.console : roots.app);
    }
    return sendProblem(reply, new ProblemError('not_found', 'There is nothing at this address.').problem);
  });
}
