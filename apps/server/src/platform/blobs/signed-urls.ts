import { SIGNED_URL_LIFETIME_SECONDS } from '@atrium/domain/attachments/requests';
import { ProblemError } from '@atrium/domain/engine/problem';
import { API_PATH } from '@atrium/domain/engine/protocol';
import { memoize } from 'es-toolkit';

import { createTokenSigner, type Identity } from '../auth/tokens.ts';
import type { Platform } from '../platform.ts';

export const BLOB_PATHS = { upload: `${API_PATH}/upload`, download: `${API_PATH}/download` } as const;

export interface BlobClaims {
  readonly action: keyof typeof BLOB_PATHS;
  readonly identity: Identity;
  readonly blobId: string;
}

const getSigner = memoize(({ settings, ports }: Platform) =>
  createTokenSigner<BlobClaims>(settings, ports, 'blob URL'),
);

/** The URL is relative to the server. It acts for the session in `claims`, and stops working with it. */
export async function signBlobUrl(platform: Platform, claims: BlobClaims): Promise<string> {
  const token = await getSigner(platform).sign(claims, SIGNED_URL_LIFETIME_SECONDS);
  return `${BLOB_PATHS[claims.action]}?token=${token}`;
}

export async function verifyBlobToken(
  platform: Platform,
  token: string,
  action: BlobClaims['action'],
): Promise<BlobClaims> {
  const claims = await getSigner(platform).verify(token);
  if (claims?.action !== action) {
    throw new ProblemError('token_invalid', 'This link is invalid or has expired.');
  }
  return claims;
}
