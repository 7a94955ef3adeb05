import { subtle, type webcrypto } from 'node:crypto';

import { ProblemError } from '@atrium/domain/engine/problem';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';

import type { Ports } from '#ports/ports';

import { deriveKey } from '../secrets.ts';
import type { Settings } from '../settings.ts';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

/** Who a token says the caller is. `loadCaller` decides whether that still holds. */
export interface Identity {
  readonly workspaceId: string;
  readonly userId: string;
  readonly sessionId: string;
}

export interface RefreshClaims extends Identity {
  readonly generation: number;
}

export interface TokenSigner<TClaims> {
  /** Without `lifetimeSeconds`, equal claims give an equal token. */
  sign(claims: TClaims, lifetimeSeconds?: number): Promise<string>;
  /** Returns `undefined` for a token that is malformed, forged or expired. */
  verify(token: string): Promise<TClaims | undefined>;
}

export interface TokenService {
  readonly access: TokenSigner<Identity>;
  readonly refresh: TokenSigner<RefreshClaims>;
}

export function createTokenSigner<TClaims extends object>(
  settings: Settings,
  ports: Ports,
  purpose: string,
): TokenSigner<TClaims> {
  const key: Promise<webcrypto.CryptoKey> = subtle.importKey(
    'raw',
    deriveKey(settings, purpose),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    async sign(claims, lifetimeSeconds) {
      const token = new SignJWT({ claims }).setProtectedHeader({ alg: 'HS256' });
      if (lifetimeSeconds !== undefined) {
        token.setExpirationTime(new Date(ports.getCurrentTime().getTime() + lifetimeSeconds * 1000));
      }
      return token.sign(await key);
    },

    async verify(token) {
      const options = { algorithms: ['HS256'], currentDate: ports.getCurrentTime() };
      const result = await jwtVerify<JWTPayload & { claims: TClaims }>(token, await key, options).catch(
        () => undefined,
      );
      return result?.payload.claims;
    },
  };
}

export function createTokenService(settings: Settings, ports: Ports): TokenService {
  return {
    access: createTokenSigner(settings, ports, 'access token'),
    refresh: createTokenSigner(settings, ports, 'refresh token'),
  };
}

export async function verifyAccessToken(tokens: TokenService, token: string): Promise<Identity> {
  const identity = await tokens.access.verify(token);
  if (!identity) throw new ProblemError('token_invalid', 'The access token is missing, invalid or expired.');
  return identity;
}
