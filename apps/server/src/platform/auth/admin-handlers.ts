import {
  inviteUsers,
  listSignInStates,
  resetUserTwoStep,
  setTwoStepRequired,
  setUserPassword,
  type SignInState,
} from '@atrium/domain/auth/admin-requests';
import { ProblemError } from '@atrium/domain/engine/problem';
import { mailerConnection } from '@atrium/domain/mailer/connection';
import { userKind } from '@atrium/domain/organisation/rows';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';

import { handleRequest } from '../commands/requests.ts';
import { readConnection } from '../connections/store.ts';
import { queryBuilder } from '../db/connection.ts';
import { replacePassword, resetTwoStep } from './credential-resets.ts';
import { expireSessionsWithoutTwoStep } from './end-sessions.ts';
import { deleteLinkCodes, issueLinks, markMailPending } from './link-codes.ts';
import { sendInvitationJob } from './link-mail.ts';
import { hashPassword, requirePasswordChange } from './passwords.ts';
import { t } from './translations.ts';

/** Keeps a large batch of invitations from occupying every job worker. */
const INVITATION_INTERVAL_MS = 200;

const inviteHandler = handleRequest(inviteUsers, async ({ platform, identity, input, runTransaction }) => {
  const userIds = uniq(input.userIds);
  if (
    input.delivery === 'mail' &&
    !(await readConnection(platform, identity.workspaceId, mailerConnection))
  ) {
    throw new ProblemError('conflict', t('noMailer'));
  }

  return runTransaction(async (transaction) => {
    // `get` would throw at the first row that is not loaded yet, and so load them one by one.
    const users = await transaction.read((rows) => userIds.flatMap((id) => rows.find(userKind, id) ?? []));
    const disabledUser = users.find((user) => user.isDisabled);
    if (disabledUser) throw new ProblemError('conflict', `The account of ${disabledUser.name} is disabled.`);

    await deleteLinkCodes(transaction, userIds);
    const links = await issueLinks(platform.settings, transaction, users, 'administrator');
    if (input.delivery === 'reply') return { links };

    await markMailPending(transaction, userIds);
    for (const [index, userId] of userIds.entries()) {
      const runAt = new Date(Date.parse(transaction.now) + index * INVITATION_INTERVAL_MS);
      transaction.enqueueJob(sendInvitationJob, { userId }, { key: userId, runAt });
    }
    return { links: [] };
  });
});

const setPasswordHandler = handleRequest(setUserPassword, async ({ input, runTransaction }) => {
  const passwordHash = await hashPassword(input.password);

  await runTransaction(async (transaction) => {
    await replacePassword(transaction, input.id, passwordHash);
    if (input.mustChangePassword) await requirePasswordChange(transaction, input.id);
  });
  return {};
});

const resetTwoStepHandler = handleRequest(resetUserTwoStep, async ({ input, runTransaction }) => {
  await runTransaction((transaction) => resetTwoStep(transaction, input.id));
  return {};
});

const listStatesHandler = handleRequest(
  listSignInStates,
  async ({ platform, identity: { workspaceId } }) => ({
    canSendMail: (await readConnection(platform, workspaceId, mailerConnection)) !== undefined,
    states: await platform.database.queryWorkspace(
      workspaceId,
      sql<SignInState>`
      select id as user_id, link.expires_at as link_expires_at, link.mail_error,
        exists (select from passwords where user_id = users.id) as has_password,
        exists (select from two_step_keys where user_id = users.id and state = 'active') as has_two_step
      from users left join link_codes as link
        on link.user_id = users.id and issuer = 'administrator' and expires_at > ${platform.ports.getCurrentTime().toISOString()}
      where not is_disabled`,
    ),
  }),
);

const setTwoStepRequiredHandler = handleRequest(setTwoStepRequired, async ({ input, runTransaction }) => {
  const policy = { isTwoStepRequired: input.isRequired };

  await runTransaction(async (transaction) => {
    await transaction.query(
      queryBuilder
        .insertInto('signInPolicies')
        .values(policy)
        .onConflict((conflict) => conflict.column('workspaceId').doUpdateSet(policy)),
    );
    if (input.isRequired) await expireSessionsWithoutTwoStep(transaction);
  });
  return {};
});

export const adminHandlers = [
  inviteHandler,
  setPasswordHandler,
  resetTwoStepHandler,
  listStatesHandler,
  setTwoStepRequiredHandler,
];
