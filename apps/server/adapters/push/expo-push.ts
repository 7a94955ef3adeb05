import { formatReminderId } from '@atrium/domain/notifications/alert';
import { getAndroidChannelId } from '@atrium/domain/notifications/push';
import { chunk, partition, withTimeout, zip } from 'es-toolkit';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import pThrottle from 'p-throttle';

import type { Push, PushMessage, PushResult } from '#ports/push';

import { classifyFailure, REQUEST_TIMEOUT_MS, TIME_TO_LIVE_SECONDS } from './delivery-policy.ts';

const MAX_MESSAGES_PER_SECOND = 600;

/** The properties that the SDK adds to the errors of a request. */
interface RequestError extends Error {
  readonly statusCode?: number;
  readonly code?: string;
  readonly details?: Record<string, string[]>;
}

function toExpoMessage({ token, payload }: PushMessage): ExpoPushMessage {
  const envelope = { to: token.address, data: payload, ttl: TIME_TO_LIVE_SECONDS, badge: payload.badgeCount };
  // Android lowers the priority of an app whose high-priority messages show nothing.
  if (payload.type === 'dismissal') return { ...envelope, contentAvailable: true, priority: 'normal' };

  const { title, text, topic, reminderAt } = payload.alert;
  const message: ExpoPushMessage = {
    ...envelope,
    title,
    body: text,
    threadId: topic,
    tag: topic,
    sound: 'default',
    priority: 'high',
    channelId: getAndroidChannelId(payload.alert),
  };
  if (reminderAt === undefined) return message;

  // The phone may have scheduled the reminder without reporting it, so its code must see the push before it shows.
  // Android runs the app only for a message without text or channel. iOS runs an extension for `mutableContent`.
  if (token.service === 'expo' && token.platform === 'android') {
    return { ...envelope, contentAvailable: true, priority: 'high' };
  }
  const reminderId = formatReminderId(topic, reminderAt);
  return { ...message, tag: reminderId, collapseId: reminderId, mutableContent: true };
}

function toPushResult(outcome: ExpoPushTicket | ExpoPushReceipt): PushResult {
  if (outcome.status === 'ok') {
    return { status: 'accepted', ...('id' in outcome && { receiptId: outcome.id }) };
  }

  // `outcome.message` can quote the token, so it stays out of the log.
  const code = outcome.details?.error ?? 'ExpoError';
  if (code === 'DeviceNotRegistered') return { status: 'unregistered' };
  return { status: code === 'MessageRateExceeded' ? 'retryable' : 'failed', reason: `Expo reported ${code}` };
}

export function createExpoPush(accessToken: string | undefined): Omit<Push, 'configuration'> {
  // The throttle is the only queue. In the SDK's own, a request could time out and still be sent later.
  const expo = new Expo({ accessToken, maxConcurrentRequests: Infinity });
  const throttle = pThrottle({
    limit: MAX_MESSAGES_PER_SECOND,
    interval: 1000,
    strict: true,
    weight: (messages: readonly PushMessage[]) => messages.length,
  });
  const postMessages = throttle((messages: readonly PushMessage[]) =>
    withTimeout(() => expo.sendPushNotificationsAsync(messages.map(toExpoMessage)), REQUEST_TIMEOUT_MS),
  );

  async function sendBatch(messages: readonly PushMessage[]): Promise<[PushMessage, PushResult][]> {
    try {
      const tickets = await postMessages(messages);
      return zip(messages, tickets.map(toPushResult));
    } catch (error) {
      const { statusCode, code, details = {}, name } = error as RequestError;

      // One token of another Expo project fails the whole request. `details` lists the tokens by project.
      const [projectAddresses = []] = code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' ? Object.values(details) : [];
      const groups = partition(messages, ({ token }) => projectAddresses.includes(token.address));
      if (groups.every((group) => group.length > 0)) return (await Promise.all(groups.map(sendBatch))).flat();

      const result = classifyFailure(statusCode, `Expo request failed with ${code ?? statusCode ?? name}`);
      return messages.map((message) => [message, result]);
    }
  }

  return {
    async sendMessages(messages) {
      const batches = await Promise.all(chunk(messages, Expo.pushNotificationChunkSizeLimit).map(sendBatch));
      return new Map(batches.flat());
    },

    async fetchReceipts(receiptIds) {
      const results = new Map<string, PushResult>();
      for (const ids of expo.chunkPushNotificationReceiptIds([...receiptIds])) {
        const receipts = await withTimeout(
          () => expo.getPushNotificationReceiptsAsync(ids),
          REQUEST_TIMEOUT_MS,
        );
        for (const [id, receipt] of Object.entries(receipts)) results.set(id, toPushResult(receipt));
      }
      return results;
    },
  };
}
