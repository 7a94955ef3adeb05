import { createHmac } from 'node:crypto';

/** Creates credentials in the shared-secret scheme that coturn calls `use-auth-secret`. */
export function createTurnCredentials(
  secret: string,
  userId: string,
  expiresAt: string,
): { username: string; credential: string } {
  const username = `${Math.floor(Date.parse(expiresAt) / 1000)}:${userId}`;
  return { username, credential: createHmac('sha1', secret).update(username).digest('base64') };
}
