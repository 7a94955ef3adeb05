import type { PushConfiguration, PushPayload, PushToken } from '@atrium/domain/notifications/push';

export interface PushMessage {
  readonly token: PushToken;
  readonly payload: PushPayload;
}

export type PushResult =
  /** With a `receiptId`, the service reports the final result later. */
  | { readonly status: 'accepted'; readonly receiptId?: string }
  /** The token will never work again. */
  | { readonly status: 'unregistered' }
  | { readonly status: 'retryable' | 'failed'; readonly reason: string };

export interface Push {
  readonly configuration: PushConfiguration;
  /** Resolves to the result of each message. It never rejects. */
  sendMessages(messages: readonly PushMessage[]): Promise<Map<PushMessage, PushResult>>;
  /** Leaves out the receipts that the service does not have. Rejects if the service cannot be reached. */
  fetchReceipts(receiptIds: readonly string[]): Promise<Map<string, PushResult>>;
}
