import { type PushContent, pushContentSchema } from '@atrium/domain/notifications/push';
import { NOTIFICATIONS } from '@atrium/domain/notifications/rows';
import { chunk, countBy } from 'es-toolkit';
import { z } from 'zod';

import type { PushMessage, PushResult } from '#ports/push';

import { defineJob, type Job } from '../jobs/job.ts';
import type { WorkspaceContext } from '../platform.ts';
import type { Transaction } from '../rows/transaction.ts';
import { addSeconds } from '../time.ts';
import { loadLinkAccess } from './access.ts';
import { deletePushTokens, type PushTarget, selectPushTargets } from './push-tokens.ts';
import { selectUnreadTopics } from './unread-topics.ts';

const MAX_PUSHES_PER_JOB = 500;
const RETRY_DELAYS_SECONDS = [10, 60, 300, 1800];

/** Expo's advice: by then it has heard from Apple or Google. */
const RECEIPT_DELAY_SECONDS = 900;

const queuedPushSchema = z.object({ userId: z.uuid(), sessionId: z.uuid(), content: pushContentSchema });
const pushBatchSchema = z.object({ pushes: z.array(queuedPushSchema), retryCount: z.int() });

type QueuedPush = z.infer<typeof queuedPushSchema>;

interface Outcome {
  readonly address: string;
  readonly result: PushResult | undefined;
}

/** Drops the pushes whose session ended, whose link was lost or whose topic was read while they waited. */
async function buildMessages(
  { platform, workspaceId }: WorkspaceContext,
  pushes: readonly QueuedPush[],
): Promise<{ push: QueuedPush; message: PushMessage }[]> {
  const userIds = [...new Set(pushes.map((push) => push.userId))];
  const links = pushes.flatMap(({ content }) => (content.type === 'alert' ? content.alert.link : []));
  const [targets, topicsByUser, canReadLink] = await platform.database.readSnapshot(
    workspaceId,
    (connection) =>
      Promise.all([
        selectPushTargets(connection, userIds, platform.ports.getCurrentTime().toISOString()),
        selectUnreadTopics(connection, userIds),
        loadLinkAccess(platform, connection, userIds, links),
      ]),
  );
  const tokensBySession = new Map(targets.map(({ sessionId, token }) => [sessionId, token]));

  return pushes.flatMap((push) => {
    const { userId, sessionId, content } = push;
    const token = tokensBySession.get(sessionId);
    const unreadTopics = topicsByUser.get(userId) ?? [];
    const isCurrent =
      content.type === 'dismissal' ||
      (unreadTopics.includes(content.alert.topic) && canReadLink(userId, content.alert.link));

    return token && isCurrent
      ? { push, message: { token, payload: { ...content, badgeCount: unreadTopics.length } } }
      : [];
  });
}

/** Logs failures for the operator, and deletes the tokens that will never work again. */
async function handleFailures(
  { platform, workspaceId }: WorkspaceContext,
  outcomes: readonly Outcome[],
): Promise<void> {
  const reasons = outcomes.flatMap(({ result }) => (result && 'reason' in result ? result.reason : []));
  if (reasons.length > 0) {
    platform.logger.error(
      { workspaceId, countByReason: countBy(reasons, String) },
      'Push messages were not delivered',
    );
  }

  const addresses = outcomes
    .filter(({ result }) => result?.status === 'unregistered')
    .map(({ address }) => address);
  if (addresses.length === 0) return;

  await platform.database.writeTables(workspaceId, (connection) =>
    deletePushTokens(connection, 'address', addresses),
  );
}

export const checkReceiptsJob = defineJob({
  name: 'notification.checkReceipts',
  service: 'push',
  payload: z.array(z.object({ address: z.string(), receiptId: z.string() })),
  // Ten attempts span about four hours. Expo keeps receipts for a day.
  maxAttempts: 10,
  async run(context, tickets) {
    const receipts = await context.platform.ports.push.fetchReceipts(
      tickets.map((ticket) => ticket.receiptId),
    );
    const outcomes = tickets.map(({ address, receiptId }) => ({ address, result: receipts.get(receiptId) }));
    await handleFailures(context, outcomes);
  },
});

export const sendPushesJob: Job<z.infer<typeof pushBatchSchema>> = defineJob({
  name: 'notification.sendPushes',
  service: 'push',
  payload: pushBatchSchema,
  async run(context, { pushes, retryCount }) {
    const { platform, workspaceId } = context;
    const entries = await buildMessages(context, pushes);
    const results = await platform.ports.push.sendMessages(entries.map((entry) => entry.message));
    const outcomes = entries.map(({ push, message }) => ({
      push,
      address: message.token.address,
      result: results.get(message),
    }));
    await handleFailures(context, outcomes);

    const tickets = outcomes.flatMap(({ address, result }) =>
      result?.status === 'accepted' && result.receiptId ? { address, receiptId: result.receiptId } : [],
    );
    // A new job holds only the failed pushes, since retrying this one would repeat the others.
    const retries = outcomes.filter(({ result }) => result?.status === 'retryable').map(({ push }) => push);
    const retryDelaySeconds = RETRY_DELAYS_SECONDS[retryCount];

    await platform.runTransaction({ workspaceId, module: NOTIFICATIONS }, async (transaction) => {
      const getRunTime = (delaySeconds: number): Date => new Date(addSeconds(transaction.now, delaySeconds));

      if (tickets.length > 0) {
        transaction.enqueueJob(checkReceiptsJob, tickets, { runAt: getRunTime(RECEIPT_DELAY_SECONDS) });
      }
      if (retries.length > 0 && retryDelaySeconds !== undefined) {
        const batch = { pushes: retries, retryCount: retryCount + 1 };
        transaction.enqueueJob(sendPushesJob, batch, { runAt: getRunTime(retryDelaySeconds) });
      }
    });
  },
});

export function enqueuePushes(
  transaction: Transaction,
  pushes: readonly { readonly target: PushTarget; readonly content: PushContent }[],
): void {
  const queuedPushes = pushes.map(({ target: { userId, sessionId }, content }) => ({
    userId,
    sessionId,
    content,
  }));

  for (const batch of chunk(queuedPushes, MAX_PUSHES_PER_JOB)) {
    transaction.enqueueJob(sendPushesJob, { pushes: batch, retryCount: 0 });
  }
}
