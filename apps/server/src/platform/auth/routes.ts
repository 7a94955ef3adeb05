import {
  accountNameSchema,
  type SessionCookie,
  type SessionReference,
  sessionReferenceSchema,
  SESSIONS_PATH,
  type SessionTokens,
  sessionTokensSchema,
  signInSchema,
  twoStepSetupSchema,
} from '@atrium/domain/auth/protocol';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Platform } from '../platform.ts';
import { enqueuePasswordReset } from './link-mail.ts';
import { getSessionOrigin } from './session-origin.ts';
import { endSession, refreshSession } from './sessions.ts';
import { signIn, startRequiredSetup } from './sign-in.ts';

/** The longest lifetime that browsers accept. The session's own expiry is what counts. */
const COOKIE_MAX_AGE_SECONDS = 400 * 86_400;

const DOCUMENTATION = { tags: ['sessions'], security: [] };

function getCookieName(cookie: SessionCookie): string {
  return `atrium_${cookie}`;
}

function getRefreshToken(request: FastifyRequest, { refreshToken, cookie }: SessionReference): string {
  return (cookie ? request.cookies[getCookieName(cookie)] : refreshToken) ?? '';
}

export function registerSessionRoutes(app: FastifyInstance, platform: Platform): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();
  const cookieOptions = {
    path: SESSIONS_PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure: platform.settings.publicUrl.startsWith('https:') || 'auto',
  } as const;

  function moveTokenToCookie(
    reply: FastifyReply,
    cookie: SessionCookie | undefined,
    tokens: SessionTokens,
  ): SessionTokens {
    const { refreshToken, ...otherFields } = tokens;
    if (!cookie || !refreshToken) return tokens;

    void reply.setCookie(getCookieName(cookie), refreshToken, {
      ...cookieOptions,
      maxAge: COOKIE_MAX_AGE_SECONDS,
    });
    return otherFields;
  }

  routes.post(
    SESSIONS_PATH,
    {
      schema: {
        ...DOCUMENTATION,
        summary: 'Signs in.',
        body: signInSchema,
        response: { 200: sessionTokensSchema },
      },
    },
    async (request, reply) => {
      const tokens = await signIn(platform, request.body, getSessionOrigin(request));
      return moveTokenToCookie(reply, request.body.cookie, tokens);
    },
  );

  routes.post(
    `${SESSIONS_PATH}/two-step-setup`,
    {
      schema: {
        ...DOCUMENTATION,
        summary: 'Answers `two_step_setup_required` with a key and recovery codes.',
        body: signInSchema,
        response: { 200: twoStepSetupSchema },
      },
    },
    (request) => startRequiredSetup(platform, request.body, getSessionOrigin(request)),
  );

  routes.post(
    `${SESSIONS_PATH}/password-reset`,
    {
      schema: {
        ...DOCUMENTATION,
        summary: 'Mails a link to choose a new password. The reply is the same for an unknown account.',
        body: accountNameSchema,
        response: { 200: z.object({}) },
      },
    },
    async ({ body, ip }) => {
      await enqueuePasswordReset(platform, body, ip);
      return {};
    },
  );

  routes.post(
    `${SESSIONS_PATH}/refresh`,
    {
      schema: {
        ...DOCUMENTATION,
        summary: 'Exchanges a refresh token for new tokens.',
        body: sessionReferenceSchema,
        response: { 200: sessionTokensSchema },
      },
    },
    async (request, reply) => {
      const tokens = await refreshSession(platform, getRefreshToken(request, request.body));
      return moveTokenToCookie(reply, request.body.cookie, tokens);
    },
  );

  routes.post(
    `${SESSIONS_PATH}/revoke`,
    {
      schema: {
        ...DOCUMENTATION,
        summary: 'Signs out.',
        body: sessionReferenceSchema,
        response: { 200: z.object({}) },
      },
    },
    async (request, reply) => {
      await endSession(platform, getRefreshToken(request, request.body));
      if (request.body.cookie) void reply.clearCookie(getCookieName(request.body.cookie), cookieOptions);
      return {};
    },
  );
}
