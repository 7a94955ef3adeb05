import type { PbxSettings } from '@atrium/domain/calls/connection';

const REQUEST_TIMEOUT_MS = 15_000;

/** Calls the Asterisk REST Interface. Resolves to the response body, or to `undefined` for status 404. */
export async function requestAri(
  { ariUrl, username, password }: PbxSettings,
  method: 'GET' | 'PUT' | 'DELETE',
  path: string,
  body?: object,
): Promise<Buffer | undefined> {
  const response = await fetch(new URL(`/ari/${path}`, ariUrl), {
    method,
    headers: {
      authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`,
      'content-type': 'application/json',
    },
    ...(body && { body: JSON.stringify(body) }),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const bytes = Buffer.from(await response.arrayBuffer());

  if (response.status === 404) return undefined;
  if (!response.ok) throw new Error(`ARI request ${method} ${path} failed with status ${response.status}`);
  return bytes;
}
