import {
  changePassword,
  disableTwoStep,
  enableTwoStep,
  getTwoStepStatus,
  listSessions,
  revokeSession,
  startTwoStepSetup,
} from '@atrium/domain/auth/account-requests';
import { createFieldError, ProblemError } from '@atrium/domain/engine/problem';

import { recordAudit } from '../audit/record-audit.ts';
import { handleRequest, type RequestContext } from '../commands/requests.ts';
import { queryBuilder } from '../db/connection.ts';
import { getAttemptLimits, limitFailures } from './attempt-limits.ts';
import { revokeOtherSessions, revokeSessions } from './end-sessions.ts';
import { deleteLinkCodes } from './link-codes.ts';
import { hashPassword, readPasswordHash, storePasswordHash, verifyPassword } from './passwords.ts';
import { activatePendingKey, createPendingKey, deleteTwoStepKeys, readTwoStepStatus } from './two-step.ts';

/** An unattended device or a stolen token is not enough to change credentials. */
function confirmPassword({
  platform: { database },
  identity,
  input,
}: RequestContext<{ password: string }>): Promise<void> {
  const { workspaceId, userId } = identity;

  return limitFailures([[getAttemptLimits(database).passwordConfirmation, userId]], async () => {
    const passwordHash = await database.readSnapshot(workspaceId, (connection) =>
      readPasswordHash(connection, userId),
    );
    if (!(await verifyPassword(passwordHash, input.password))) {
      throw createFieldError('invalid_credentials', 'password', 'This password is incorrect.');
    }
  });
}

const changePasswordHandler = handleRequest(changePassword, async (context) => {
  const { identity, input, runTransaction } = context;
  await confirmPassword(context);
  const passwordHash = await hashPassword(input.newPassword);

  await runTransaction(async (transaction) => {
    await storePasswordHash(transaction, identity.userId, passwordHash);
    await deleteLinkCodes(transaction, [identity.userId]);
    await revokeOtherSessions(transaction, identity);
    await recordAudit(transaction, { action: changePassword.name, actorId: identity.userId });
  });
  return {};
});

const listSessionsHandler = handleRequest(listSessions, async ({ platform, identity }) => ({
  sessions: await platform.database.queryWorkspace(
    identity.workspaceId,
    queryBuilder
      .selectFrom('sessions')
      .select(['id', 'deviceName', 'clientAddress', 'createdAt', 'rotatedAt as lastActiveAt'])
      .select((expression) => expression('id', '=', identity.sessionId).$castTo<boolean>().as('isCurrent'))
      .where('userId', '=', identity.userId)
      .where('revokedAt', 'is', null)
      .where('expiresAt', '>', platform.ports.getCurrentTime().toISOString())
      .orderBy('isCurrent', 'desc')
      .orderBy('rotatedAt', 'desc'),
  ),
}));

const revokeSessionHandler = handleRequest(revokeSession, async ({ identity, input, runTransaction }) => {
  await runTransaction((transaction) => revokeSessions(transaction, identity.userId, input.id));
  return {};
});

const getTwoStepStatusHandler = handleRequest(getTwoStepStatus, ({ platform, identity }) =>
  platform.database.readSnapshot(identity.workspaceId, (connection) =>
    readTwoStepStatus(connection, identity.userId),
  ),
);

const startTwoStepSetupHandler = handleRequest(startTwoStepSetup, async (context) => {
  const { platform, identity, runTransaction } = context;
  await confirmPassword(context);
  return runTransaction((transaction) => createPendingKey(platform.settings, transaction, identity.userId));
});

const enableTwoStepHandler = handleRequest(
  enableTwoStep,
  async ({ platform, identity: { userId }, input, runTransaction }) => {
    await limitFailures([[getAttemptLimits(platform.database).twoStepCode, userId]], () =>
      runTransaction((transaction) =>
        activatePendingKey(platform.settings, transaction, userId, input.twoStepCode),
      ),
    );
    return {};
  },
);

const disableTwoStepHandler = handleRequest(disableTwoStep, async (context) => {
  const { userId } = context.identity;
  await confirmPassword(context);

  await context.runTransaction(async (transaction) => {
    const { isRequired } = await readTwoStepStatus(transaction, userId);
    if (isRequired) throw new ProblemError('conflict', 'Your workspace requires two-step sign-in.');

    await deleteTwoStepKeys(transaction, userId);
    await recordAudit(transaction, { action: disableTwoStep.name, actorId: userId });
  });
  return {};
});

export const accountHandlers = [
  changePasswordHandler,
  listSessionsHandler,
  revokeSessionHandler,
  getTwoStepStatusHandler,
  startTwoStepSetupHandler,
  enableTwoStepHandler,
  disableTwoStepHandler,
];
