import { parseInput } from '@atrium/domain/engine/input';
import { MAX_INPUT_BYTES } from '@atrium/domain/engine/limits';
import { API_PATH } from '@atrium/domain/engine/protocol';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { attempt } from 'es-toolkit';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import { type Identity, verifyAccessToken } from '../auth/tokens.ts';
import { createGateway, type Gateway } from '../commands/gateway.ts';
import { registerImportRoutes } from '../imports/routes.ts';
import type { ServerModule } from '../module.ts';
import { measureRequests } from '../monitoring/metrics.ts';
import type { Platform } from '../platform.ts';
import { registerSocketRoute } from '../socket/route.ts';
import { registerAppLinks } from './app-links.ts';
import { registerCommandRoutes } from './command-routes.ts';
import { sendError } from './problems.ts';
import { registerRowRoutes } from './row-routes.ts';
import { configureSocketRoutes } from './socket-routes.ts';
import { registerWebApps, type WebRoots } from './web-apps.ts';

declare module 'fastify' {
  interface FastifyInstance {
    /** An `onRequest` hook that verifies the bearer token and sets `request.identity`. */
    authenticate: (request: FastifyRequest) => Promise<void>;
  }

  interface FastifyRequest {
    identity: Identity;
  }
}

const CONTENT_SECURITY_DIRECTIVES = {
  // Each workspace names its own PBX, whose WebSocket the one cached page must be able to open.
  connectSrc: ["'self'", 'blob:', 'ws:', 'wss:'],
  frameSrc: ["'self'", 'blob:'],
  mediaSrc: ["'self'", 'blob:'],
  // A mail's frame inherits this policy, and its own blocks remote images until the reader asks for them.
  imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
  // It would break a server that is reached over plain HTTP on a private network.
  upgradeInsecureRequests: null,
};

function configureSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    const [error, value] = attempt<unknown, Error>(() => parseInput(schema, input));
    return error ? { error } : { value };
  });
  // Response schemas document the API. Rows were validated when they were written.
  app.setSerializerCompiler(() => (payload: unknown) => JSON.stringify(payload));
}

function configureAuthentication(app: FastifyInstance, { platform, userRateLimit }: Gateway): void {
  app.decorateRequest('identity');
  app.decorate('authenticate', async (request: FastifyRequest) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.identity = await verifyAccessToken(platform.tokens, token);
    await userRateLimit.consume(request.identity.userId);
  });
}

async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Atrium', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
  });
  app.get(`${API_PATH}/openapi.json`, { schema: { hide: true } }, () => app.swagger());
}

export async function createHttpApp(
  platform: Platform,
  modules: readonly ServerModule[],
  webRoots: WebRoots | undefined,
): Promise<FastifyInstance> {
  const gateway = createGateway(platform, modules);
  const app = fastify({
    loggerInstance: platform.logger as FastifyBaseLogger,
    // Addresses can hold search terms and signed tokens.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_INPUT_BYTES,
    trustProxy: platform.settings.trustedProxies,
    frameworkErrors: (error, _request, reply) => void sendError(reply, error),
  });

  app.setErrorHandler<FastifyError>((error, _request, reply) => sendError(reply, error));
  measureRequests(app, platform.metrics);
  configureSchemas(app);
  configureAuthentication(app, gateway);
  configureSocketRoutes(app, platform.settings);
  await app.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_SECURITY_DIRECTIVES },
    // Served at the organisation's own domain, the default would force HTTPS on all its other hosts.
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(cookie);
  registerSocketRoute(app, gateway);
  await registerWebApps(app, webRoots);
  await registerOpenApi(app);
  registerAppLinks(app, platform.settings);

  registerCommandRoutes(app, gateway);
  registerRowRoutes(app, platform);
  await registerImportRoutes(app, platform, modules);
  for (const module of modules) await module.registerRoutes?.(app, platform);

  return app;
}
