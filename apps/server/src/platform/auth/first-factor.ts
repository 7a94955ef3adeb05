import type { AccountName, SignInInput } from '@atrium/domain/auth/protocol';
import { ProblemError } from '@atrium/domain/engine/problem';
import type { User } from '@atrium/domain/organisation/rows';

import { queryBuilder } from '../db/connection.ts';
import { findWorkspaceId } from '../organisation/workspaces.ts';
import type { Platform } from '../platform.ts';
import type { Transaction } from '../rows/transaction.ts';
import { getAttemptLimits, limitFailures } from './attempt-limits.ts';
import { createDisabledError } from './callers.ts';
import { isLinkCodeValid } from './link-codes.ts';
import { readPasswordHash, verifyPassword } from './passwords.ts';

export interface Account extends Pick<User, 'id' | 'name' | 'email' | 'isDisabled'> {
  readonly workspaceId: string;
  readonly passwordHash: string | null;
  readonly mustChangePassword: boolean | null;
}

function createCredentialsError({ linkCode }: SignInInput): ProblemError {
  return new ProblemError(
    'invalid_credentials',
    linkCode === undefined
      ? 'E-mail or password is incorrect.'
      : 'This link has expired or was already used. Ask for a new one.',
  );
}

export async function findAccount(
  { database }: Platform,
  { workspace, email }: AccountName,
): Promise<Account | undefined> {
  const workspaceId = await findWorkspaceId(database, workspace);
  if (!workspaceId) return undefined;

  const [user] = await database.queryWorkspace(
    workspaceId,
    queryBuilder
      .selectFrom('users')
      .leftJoin('passwords', 'passwords.userId', 'users.id')
      .select([
        'id',
        'name',
        'email',
        'isDisabled',
        'hash as passwordHash',
        'mustChange as mustChangePassword',
      ])
      .where('email', '=', email),
  );
  return user && { ...user, workspaceId };
}

async function isCredentialValid(
  platform: Platform,
  account: Account | undefined,
  { password = '', linkCode }: SignInInput,
): Promise<boolean> {
  // It runs for a link too, so that its duration hides whether the account exists.
  const isPasswordCorrect = await verifyPassword(account?.passwordHash ?? undefined, password);
  if (!account || linkCode === undefined) return isPasswordCorrect;

  return platform.database.readSnapshot(account.workspaceId, (connection) =>
    isLinkCodeValid(platform, connection, account, linkCode),
  );
}

/** Checks the password or the link code. Its refusal is the same whether or not the account exists. */
export function verifyFirstFactor(
  platform: Platform,
  input: SignInInput,
  clientAddress: string,
): Promise<Account> {
  const { signInPair, signInAddress, signInAccount } = getAttemptLimits(platform.database);
  const accountKey = `${input.workspace} ${input.email}`;
  const limits = [
    [signInPair, `${accountKey} ${clientAddress}`],
    [signInAddress, clientAddress],
    [signInAccount, accountKey],
  ] as const;

  return limitFailures(limits, async () => {
    const account = await findAccount(platform, input);
    if (!(await isCredentialValid(platform, account, input)) || !account) throw createCredentialsError(input);
    if (account.isDisabled) throw createDisabledError();
    return account;
  });
}

/** `verifyFirstFactor` holds no lock, so the credential may have been used or replaced since. */
export async function assertFirstFactorCurrent(
  platform: Platform,
  transaction: Transaction,
  account: Account,
  input: SignInInput,
): Promise<void> {
  const isCurrent =
    input.linkCode === undefined
      ? (await readPasswordHash(transaction, account.id)) === account.passwordHash
      : await isLinkCodeValid(platform, transaction, account, input.linkCode);
  if (!isCurrent) throw createCredentialsError(input);
}
