import { createECDH } from 'node:crypto';

import type { PushPayload, PushToken } from '@atrium/domain/notifications/push';
import { attempt } from 'es-toolkit';
import { generateRequestDetails } from 'web-push';

import { deriveKey } from '#platform/secrets';
import type { Settings } from '#platform/settings';
import type { PushResult } from '#ports/push';

import { classifyFailure, REQUEST_TIMEOUT_MS, TIME_TO_LIVE_SECONDS } from './delivery-policy.ts';

interface VapidDetails {
  readonly subject: string;
  readonly publicKey: string;
  readonly privateKey: string;
}

/** The key pair follows from `SECRET_KEY`, so every process has the same one and the operator sets up nothing. */
export function deriveVapidDetails(settings: Settings): VapidDetails {
  const privateKey = deriveKey(settings, 'web push');
  const keyPair = createECDH('prime256v1');
  keyPair.setPrivateKey(privateKey);

  return {
    subject: `https://${new URL(settings.publicUrl).host}`,
    publicKey: keyPair.getPublicKey('base64url'),
    privateKey: privateKey.toString('base64url'),
  };
}

export async function sendWebPush(
  vapidDetails: VapidDetails,
  { address, keys }: Extract<PushToken, { service: 'web' }>,
  payload: PushPayload,
): Promise<PushResult> {
  const options = { vapidDetails, TTL: TIME_TO_LIVE_SECONDS, urgency: 'high' } as const;
  const [, request] = attempt(() =>
    generateRequestDetails({ endpoint: address, keys }, JSON.stringify(payload), options),
  );
  // Encryption fails only if `keys.p256dh` is not a point on the curve.
  if (!request) return { status: 'unregistered' };

  const { host } = new URL(address);
  try {
    const response = await fetch(address, {
      method: request.method,
      headers: request.headers,
      body: new Uint8Array(request.body),
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    await response.body?.cancel();

    if (response.ok) return { status: 'accepted' };
    if (response.status === 404 || response.status === 410) return { status: 'unregistered' };
    return classifyFailure(response.status, `${host} answered with status ${response.status}`);
  } catch (error) {
    return classifyFailure(undefined, `${host} did not answer: ${String(error)}`);
  }
}
