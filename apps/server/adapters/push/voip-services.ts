import apn from '@parse/node-apn';
import { GoogleAuth } from 'google-auth-library';

import type { Settings } from '#platform/settings';
import type { VoipPush } from '#ports/voip-push';

import { createApnsVoipSender } from './apns-voip.ts';
import { createFcmVoipSender } from './fcm-voip.ts';

const FCM_ORIGIN = 'https://fcm.googleapis.com';
const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

export function createVoipServices({ apns, fcmKeyFile }: Settings): VoipPush {
  const services: VoipPush = {};

  if (apns) {
    const token = { key: apns.keyFile, keyId: apns.keyId, teamId: apns.teamId };
    services.apns = createApnsVoipSender(
      new apn.Provider({ token, production: !apns.isSandbox }),
      apns.bundleId,
    );
  }
  if (fcmKeyFile) {
    const credentials = new GoogleAuth({ keyFile: fcmKeyFile, scopes: FCM_SCOPE });
    services.fcm = createFcmVoipSender({ origin: FCM_ORIGIN, credentials });
  }
  return services;
}
