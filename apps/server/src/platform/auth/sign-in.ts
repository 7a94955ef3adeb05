import { changePassword } from '@atrium/domain/auth/account-requests';
import type { SessionTokens, SignInInput, TwoStepSetup } from '@atrium/domain/auth/protocol';
import { createFieldError, hasProblemCode, ProblemError } from '@atrium/domain/engine/problem';

import { recordAudit } from '../audit/record-audit.ts';
import { findWorkspaceId } from '../organisation/workspaces.ts';
import type { Platform } from '../platform.ts';
import type { Transaction } from '../rows/transaction.ts';
import { getAttemptLimits, limitFailures } from './attempt-limits.ts';
import { replacePassword } from './credential-resets.ts';
import { type Account, assertFirstFactorCurrent, verifyFirstFactor } from './first-factor.ts';
import { hashPassword } from './passwords.ts';
import type { SessionOrigin } from './session-origin.ts';
import { runSessionTransaction, startSession } from './sessions.ts';
import { activatePendingKey, consumeTwoStepCode, createPendingKey, readTwoStepStatus } from './two-step.ts';

/** Records a wrong credential or a disabled account in the audit log, and rethrows. */
async function auditRefusal(
  platform: Platform,
  input: SignInInput,
  origin: SessionOrigin,
  error: unknown,
): Promise<never> {
  if (!hasProblemCode(error, 'invalid_credentials', 'account_disabled')) throw error;

  const workspaceId = await findWorkspaceId(platform.database, input.workspace);
  if (workspaceId) {
    await platform.runTransaction({ workspaceId, module: 'audit' }, (transaction) =>
      recordAudit(transaction, {
        action: 'session.refuse',
        actorId: null,
        targetName: input.email,
        details: { ...origin, reason: error.message },
      }),
    );
  }
  throw error;
}

async function hashNewPassword(
  account: Account,
  { password, linkCode, newPassword }: SignInInput,
): Promise<string | undefined> {
  if (linkCode === undefined && !account.mustChangePassword) {
    if (newPassword === undefined) return undefined;
    throw createFieldError(
      'invalid_input',
      'newPassword',
      'Sign in first, then change your password in Settings.',
    );
  }

  if (newPassword === undefined) {
    throw new ProblemError('password_change_required', 'Choose a new password to continue.');
  }
  if (newPassword === password) {
    throw createFieldError(
      'invalid_input',
      'newPassword',
      'Choose a password other than the one you were given.',
    );
  }
  return hashPassword(newPassword);
}

async function verifySecondFactor(
  { settings }: Platform,
  transaction: Transaction,
  userId: string,
  code: string | undefined,
): Promise<void> {
  const { isEnabled, isRequired } = await readTwoStepStatus(transaction, userId);

  if (isEnabled) {
    if (code === undefined) {
      throw new ProblemError('two_step_required', 'Enter the code from your authenticator app.');
    }
    await consumeTwoStepCode(settings, transaction, userId, code);
  } else if (isRequired) {
    if (code === undefined) {
      throw new ProblemError('two_step_setup_required', 'Your workspace requires two-step sign-in.');
    }
    await activatePendingKey(settings, transaction, userId, code);
  }
}

/** Nothing is stored or used up until every step has passed. The two-step code comes last, since it expires soonest. */
async function completeSignIn(
  platform: Platform,
  account: Account,
  input: SignInInput,
  origin: SessionOrigin,
): Promise<SessionTokens> {
  const newPasswordHash = await hashNewPassword(account, input);

  async function admitUser(transaction: Transaction): Promise<void> {
    await assertFirstFactorCurrent(platform, transaction, account, input);
    await verifySecondFactor(platform, transaction, account.id, input.twoStepCode);
    if (newPasswordHash) {
      await replacePassword(transaction, account.id, newPasswordHash);
      await recordAudit(transaction, { action: changePassword.name, actorId: account.id });
    }
    await recordAudit(transaction, { action: 'session.create', actorId: account.id, details: { ...origin } });
  }

  const { twoStepCode: codeLimit } = getAttemptLimits(platform.database);
  return limitFailures(input.twoStepCode === undefined ? [] : [[codeLimit, account.id]], () =>
    startSession(platform, account.workspaceId, account.id, { origin, admitUser }),
  );
}

export async function signIn(
  platform: Platform,
  input: SignInInput,
  origin: SessionOrigin,
): Promise<SessionTokens> {
  try {
    const account = await verifyFirstFactor(platform, input, origin.clientAddress);
    return await completeSignIn(platform, account, input, origin);
  } catch (error) {
    return auditRefusal(platform, input, origin, error);
  }
}

/** For a user who cannot get a session without two-step sign-in. Their next sign-in confirms the key. */
export async function startRequiredSetup(
  platform: Platform,
  input: SignInInput,
  origin: SessionOrigin,
): Promise<TwoStepSetup> {
  const account = await verifyFirstFactor(platform, input, origin.clientAddress).catch((error: unknown) =>
    auditRefusal(platform, input, origin, error),
  );

  return runSessionTransaction(
    platform,
    { workspaceId: account.workspaceId, userId: account.id },
    async (transaction) => {
      await assertFirstFactorCurrent(platform, transaction, account, input);

      const { isEnabled, isRequired } = await readTwoStepStatus(transaction, account.id);
      if (isEnabled || !isRequired) {
        throw new ProblemError('conflict', 'Sign in first, then set up two-step sign-in in Settings.');
      }
      return createPendingKey(platform.settings, transaction, account.id);
    },
  );
}
