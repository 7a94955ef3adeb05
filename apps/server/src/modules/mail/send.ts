import { idField } from '@atrium/domain/engine/fields';
import { updateRow } from '@atrium/domain/engine/writes';
import { parseAddress } from '@atrium/domain/mail/addresses';
import { sendMail } from '@atrium/domain/mail/draft-commands';
import { describeFailure } from '@atrium/domain/mail/failures';
import { getRoleFolderId, MAIL, type MailMessage, mailMessageKind } from '@atrium/domain/mail/rows';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';

import { extendCommand } from '#platform/commands/steps';
import { defineJob } from '#platform/jobs/job';
import type { WorkspaceContext } from '#platform/platform';
import type { Transaction } from '#platform/rows/transaction';
import { addSeconds } from '#platform/time';

import { listCommunicationEvents } from './communications.ts';
import { getConnectionFailure, hasReason } from './failures.ts';
import { findLogin } from './logins.ts';
import { renderDraft } from './mime/body.ts';
import { buildSource } from './mime/build.ts';
import { notifyOwnerJob } from './notifications.ts';
import { type OwnerContext, runOwnerTransaction, writeMessages } from './owner.ts';
import { enqueueChanges } from './sync/changes.ts';

type Outcome = Pick<MailMessage, 'sendState' | 'sendDetail'>;

const UNKNOWN_OUTCOME: Outcome = { sendState: 'unknown', sendDetail: '' };

async function submitMessage(context: OwnerContext, message: MailMessage): Promise<Outcome> {
  try {
    const login = await findLogin(context);
    if (!login) return { sendState: 'failed', sendDetail: describeFailure('disconnected') };

    const { refusedRecipients } = await context.platform.ports.mailbox.sendMessage(login, {
      sender: parseAddress(message.from).address,
      recipients: uniq(
        [...message.to, ...message.cc, ...message.bcc].map((text) => parseAddress(text).address),
      ),
      source: await buildSource(context, { ...message, bcc: [] }),
    });
    return {
      sendState: refusedRecipients.length > 0 ? 'partial' : null,
      sendDetail: refusedRecipients.join(', '),
    };
  } catch (error) {
    context.platform.logger.warn({ err: error, messageId: message.id }, 'Mail submission failed');
    if (hasReason(error, 'unconfirmed')) return UNKNOWN_OUTCOME;

    const sendDetail = hasReason(error, 'refused')
      ? (error as Error).message
      : describeFailure(getConnectionFailure(error));
    return { sendState: 'failed', sendDetail };
  }
}

async function recordOutcome(transaction: Transaction, id: string, outcome: Outcome): Promise<void> {
  const previous = await transaction.read((rows) => rows.get(mailMessageKind, id));
  const isSent = outcome.sendState === null || outcome.sendState === 'partial';
  const sentFields = isSent && {
    folder: getRoleFolderId(previous.ownerId, 'sent'),
    ...renderDraft(previous),
    isDraft: false,
    revision: previous.revision + 1,
  };
  const next = { ...previous, ...outcome, ...sentFields };

  await writeMessages(transaction, [{ previous, next }]);
  await transaction.write(listCommunicationEvents([next]));
  await enqueueChanges(transaction, next.ownerId, [id]);
  if (outcome.sendState !== null) transaction.enqueueJob(notifyOwnerJob, { ids: [id] });
}

/** `sending` is committed before the submission, so a second run finds it and never submits again. */
export const deliverMailJob = defineJob({
  name: 'mail.deliver',
  service: 'mailbox',
  payload: z.object({ id: idField, ownerId: idField }),
  async run(jobContext, { id, ownerId }) {
    const context = { ...jobContext, ownerId };
    const queuedMessage = await runOwnerTransaction(context, async (transaction) => {
      const message = await transaction.read((rows) => rows.find(mailMessageKind, id));
      if (message?.sendState === 'sending') await recordOutcome(transaction, id, UNKNOWN_OUTCOME);
      if (message?.sendState !== 'queued') return undefined;

      await transaction.write([updateRow(mailMessageKind, id, { sendState: 'sending' })]);
      return message;
    });
    if (!queuedMessage) return;

    const outcome = await submitMessage(context, queuedMessage);
    await runOwnerTransaction(context, (transaction) => recordOutcome(transaction, id, outcome));
  },
});

/** After a restore, a queued message may already have been sent. Its owner decides whether to send it again. */
export function suspendQueuedMail({ platform, workspaceId }: WorkspaceContext): Promise<void> {
  return platform.runTransaction({ workspaceId, module: MAIL }, async (transaction) => {
    const messages = await transaction.query(
      sql<{ id: string }>`select id from mail_messages where send_state = 'queued'`,
    );
    for (const { id } of messages) await recordOutcome(transaction, id, UNKNOWN_OUTCOME);
  });
}

export const scheduleDeliveryStep = extendCommand(
  sendMail,
  ({ transaction, viewer, input: { id, undoSeconds } }) => {
    const runAt = undoSeconds > 0 ? new Date(addSeconds(transaction.now, undoSeconds)) : undefined;
    transaction.enqueueJob(deliverMailJob, { id, ownerId: viewer.userId }, { key: id, runAt });
  },
);
