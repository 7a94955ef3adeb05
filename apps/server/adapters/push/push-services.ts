import pLimit from 'p-limit';

import type { Settings } from '#platform/settings';
import type { Push } from '#ports/push';

import { createExpoPush } from './expo-push.ts';
import { deriveVapidDetails, sendWebPush } from './web-push.ts';

const MAX_CONCURRENT_WEB_REQUESTS = 50;

/** Sends to phones through Expo's push service, and to browsers by Web Push. */
export function createPushServices(settings: Settings): Push {
  const expoPush = createExpoPush(settings.expoAccessToken);
  const vapidDetails = deriveVapidDetails(settings);
  const limitConcurrency = pLimit(MAX_CONCURRENT_WEB_REQUESTS);

  return {
    configuration: { isExpoEnabled: true, vapidPublicKey: vapidDetails.publicKey },
    fetchReceipts: (receiptIds) => expoPush.fetchReceipts(receiptIds),

    async sendMessages(messages) {
      const webSends = messages.flatMap((message) => {
        const { token, payload } = message;
        if (token.service !== 'web') return [];
        return limitConcurrency(
          async () => [message, await sendWebPush(vapidDetails, token, payload)] as const,
        );
      });
      const expoResults = await expoPush.sendMessages(
        messages.filter(({ token }) => token.service === 'expo'),
      );

      return new Map([...expoResults, ...(await Promise.all(webSends))]);
    },
  };
}
