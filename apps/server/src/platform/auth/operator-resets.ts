/** The resets of `npm run admin`, which need no session. */
import { resetUserTwoStep, setUserPassword } from '@atrium/domain/auth/admin-requests';
import { type AccountName, accountNameSchema, newPasswordField } from '@atrium/domain/auth/protocol';
import { parseInput } from '@atrium/domain/engine/input';
import { ProblemError } from '@atrium/domain/engine/problem';
import { ORGANISATION } from '@atrium/domain/organisation/rows';

import { recordAudit } from '../audit/record-audit.ts';
import type { Platform } from '../platform.ts';
import type { Transaction } from '../rows/transaction.ts';
import { replacePassword, resetTwoStep } from './credential-resets.ts';
import { findAccount } from './first-factor.ts';
import { hashPassword } from './passwords.ts';

async function runReset(
  platform: Platform,
  accountName: AccountName,
  action: string,
  reset: (transaction: Transaction, userId: string) => Promise<void>,
): Promise<void> {
  const account = await findAccount(platform, parseInput(accountNameSchema, accountName));
  if (!account) {
    throw new ProblemError(
      'not_found',
      `There is no account ${accountName.email} in ${accountName.workspace}.`,
    );
  }

  await platform.runTransaction(
    { workspaceId: account.workspaceId, module: ORGANISATION },
    async (transaction) => {
      await reset(transaction, account.id);
      await recordAudit(transaction, {
        action,
        actorId: null,
        targetId: account.id,
        targetName: account.name,
      });
    },
  );
}

export async function resetPasswordAsOperator(
  platform: Platform,
  accountName: AccountName,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(parseInput(newPasswordField, password));
  await runReset(platform, accountName, setUserPassword.name, (transaction, userId) =>
    replacePassword(transaction, userId, passwordHash),
  );
}

export function resetTwoStepAsOperator(platform: Platform, accountName: AccountName): Promise<void> {
  return runReset(platform, accountName, resetUserTwoStep.name, resetTwoStep);
}
