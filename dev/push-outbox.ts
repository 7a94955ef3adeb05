import type { PushConfiguration } from '@atrium/domain/notifications/push';
import type { Push, PushMessage } from '@atrium/server/ports/push';

/** Getting a token contacts the vendor's service too, so by default devices are told to get none. */
const DISABLED_CONFIGURATION: PushConfiguration = { isExpoEnabled: false, vapidPublicKey: null };

/** Stands in for the push services, and keeps what they would be sent. */
export function createPushOutbox(
  configuration = DISABLED_CONFIGURATION,
): Push & { readonly messages: PushMessage[] } {
  const sentMessages: PushMessage[] = [];

  return {
    configuration,
    messages: sentMessages,
    fetchReceipts: () => Promise.resolve(new Map()),
    sendMessages(messages) {
      sentMessages.push(...messages);
      return Promise.resolve(new Map(messages.map((message) => [message, { status: 'accepted' }])));
    },
  };
}
