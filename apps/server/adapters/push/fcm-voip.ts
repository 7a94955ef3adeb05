import type { VoipPushSender } from '#ports/voip-push';

import { classifyFailure, REQUEST_TIMEOUT_MS } from './delivery-policy.ts';

interface FcmOptions {
  readonly origin: string;
  readonly credentials: {
    getProjectId(): Promise<string>;
    getAccessToken(): Promise<string | null | undefined>;
  };
}

export function createFcmVoipSender({ origin, credentials }: FcmOptions): VoipPushSender {
  return async (address, incomingCall) => {
    const message = {
      token: address,
      data: { messageType: 'incomingCall', incomingCall: JSON.stringify(incomingCall) },
      android: { priority: 'HIGH', ttl: '30s' },
    };

    try {
      const response = await fetch(
        `${origin}/v1/projects/${await credentials.getProjectId()}/messages:send`,
        {
          method: 'POST',
          headers: {
            authorization: `Bearer ${await credentials.getAccessToken()}`,
            'content-type': 'application/json',
          },
          body: JSON.stringify({ message }),
          signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        },
      );
      const body = await response.text();

      if (response.ok) return { status: 'accepted' };
      return response.status === 404 ? { status: 'unregistered' } : classifyFailure(response.status, body);
    } catch (error) {
      return classifyFailure(undefined, String(error));
    }
  };
}
