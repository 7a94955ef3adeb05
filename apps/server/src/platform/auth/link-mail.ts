import type { AccountName } from '@atrium/domain/auth/protocol';
import { emailField, idField } from '@atrium/domain/engine/fields';
import { truncateText } from '@atrium/domain/engine/text';
import { mailerConnection } from '@atrium/domain/mailer/connection';
import { type User, userKind, workspaceKind } from '@atrium/domain/organisation/rows';
import { z } from 'zod';

import type { SystemMail } from '#ports/mailer';

import { recordAudit } from '../audit/record-audit.ts';
import { readConnection } from '../connections/store.ts';
import { defineJob } from '../jobs/job.ts';
import { findWorkspaceId } from '../organisation/workspaces.ts';
import type { Platform } from '../platform.ts';
import type { Transaction } from '../rows/transaction.ts';
import { getAttemptLimits } from './attempt-limits.ts';
import {
  isMailPending,
  issueLinks,
  LINK_LIFETIME_HOURS,
  type LinkIssuer,
  updateMailState,
} from './link-codes.ts';
import { readPasswordHash } from './passwords.ts';
import { runSessionTransaction } from './sessions.ts';
import { t } from './translations.ts';

/** The backoff spreads them over half an hour. */
const MAX_SEND_ATTEMPTS = 8;
const MAX_MAIL_ERROR_LENGTH = 500;

/** Issues the code when the mail is sent, so that it is never stored in the job queue. */
async function composeLinkMail(
  { settings }: Platform,
  transaction: Transaction,
  user: User,
  issuer: LinkIssuer,
): Promise<SystemMail> {
  const workspace = await transaction.read((rows) => rows.get(workspaceKind, transaction.workspaceId));
  const [link] = await issueLinks(settings, transaction, [user], issuer);
  if (!link) throw new Error(`No link was issued for user ${user.id}`);

  const purpose = (await readPasswordHash(transaction, user.id)) ? 'reset' : 'invitation';
  const hours = LINK_LIFETIME_HOURS[issuer];
  const values = {
    name: user.name,
    email: user.email,
    workspace: workspace.name,
    domain: workspace.domain,
    url: link.url,
    lifetime: hours < 24 ? t('hours', { count: hours }) : t('days', { count: hours / 24 }),
  };
  return {
    senderName: workspace.name,
    to: user.email,
    subject: t(`${purpose}Subject`, values),
    text: t(`${purpose}Text`, values),
  };
}

export const sendInvitationJob = defineJob({
  name: 'auth.sendInvitation',
  service: 'mailer',
  payload: z.object({ userId: idField }),
  maxAttempts: MAX_SEND_ATTEMPTS,
  async run({ platform, workspaceId }, { userId }) {
    const mail = await runSessionTransaction(platform, { workspaceId, userId }, async (transaction) => {
      if (!(await isMailPending(transaction, userId))) return undefined;

      const user = await transaction.read((rows) => rows.get(userKind, userId));
      return composeLinkMail(platform, transaction, user, 'administrator');
    });
    if (!mail) return;

    const storeOutcome = (mailError: string | null): Promise<void> =>
      platform.database.writeTables(workspaceId, (connection) =>
        updateMailState(connection, userId, mailError),
      );

    try {
      const smtp = await readConnection(platform, workspaceId, mailerConnection);
      if (!smtp) throw new Error(t('noMailer'));
      await platform.ports.mailer.sendMail(smtp, mail);
    } catch (error) {
      await storeOutcome(truncateText((error as Error).message, MAX_MAIL_ERROR_LENGTH));
      throw error;
    }
    await storeOutcome(null);
  },
});

export const sendPasswordResetJob = defineJob({
  name: 'auth.sendPasswordReset',
  service: 'mailer',
  payload: z.object({ email: emailField }),
  maxAttempts: MAX_SEND_ATTEMPTS,
  async run({ platform, workspaceId }, { email }) {
    const smtp = await readConnection(platform, workspaceId, mailerConnection);
    if (!smtp) return;

    const mail = await platform.runTransaction({ workspaceId, module: 'sessions' }, async (transaction) => {
      const [user] = await transaction.read((rows) => rows.list(userKind, { email }));
      return user && !user.isDisabled ? composeLinkMail(platform, transaction, user, 'self') : undefined;
    });
    if (mail) await platform.ports.mailer.sendMail(smtp, mail);
  },
});

/** Leaves the account lookup to the job, so that neither the reply nor its timing reveals which accounts exist. */
export async function enqueuePasswordReset(
  platform: Platform,
  { workspace, email }: AccountName,
  clientAddress: string,
): Promise<void> {
  const { resetAddress, resetAccount } = getAttemptLimits(platform.database);
  await resetAddress.consume(clientAddress);
  await resetAccount.consume(`${workspace} ${email}`);

  const workspaceId = await findWorkspaceId(platform.database, workspace);
  if (!workspaceId) return;

  await platform.runTransaction({ workspaceId, module: 'audit' }, (transaction) => {
    transaction.enqueueJob(sendPasswordResetJob, { email }, { key: email });
    return recordAudit(transaction, {
      action: 'password.requestReset',
      actorId: null,
      targetName: email,
      details: { clientAddress },
    });
  });
}
