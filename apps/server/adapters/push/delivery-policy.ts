import type { PushResult } from '#ports/push';

export const REQUEST_TIMEOUT_MS = 15_000;

/** How long a push service keeps a message for a device that is switched off. */
export const TIME_TO_LIVE_SECONDS = 86_400;

/** `statusCode` is undefined when the service did not answer. */
export function classifyFailure(statusCode: number | undefined, reason: string): PushResult {
  const isTransient = statusCode === undefined || statusCode === 429 || statusCode >= 500;
  return { status: isTransient ? 'retryable' : 'failed', reason };
}
