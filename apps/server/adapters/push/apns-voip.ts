import apn from '@parse/node-apn';

import type { VoipPushSender } from '#ports/voip-push';

import { classifyFailure } from './delivery-policy.ts';

export function createApnsVoipSender(provider: apn.Provider, bundleId: string): VoipPushSender {
  return async (address, incomingCall) => {
    const notification = new apn.Notification();
    notification.topic = `${bundleId}.voip`;
    notification.pushType = 'voip';
    notification.priority = 10;
    notification.expiry = 0;
    notification.rawPayload = { incomingCall };

    const [failure] = (await provider.send(notification, address)).failed;
    if (!failure) return { status: 'accepted' };

    const reason = failure.response?.reason ?? String(failure.error);
    if (failure.status === 410 || reason === 'BadDeviceToken') return { status: 'unregistered' };
    return classifyFailure(failure.status, reason);
  };
}
