import { ProblemError } from '@atrium/domain/engine/problem';
import type { SessionTokens, SignInInput } from '@atrium/domain/organisation/sessions';

import { queryBuilder } from '../db/connection.ts';
import { findWorkspaceId } from '../organisation/workspaces.ts';
import type { Platform } from '../platform.ts';
import { createSharedRateLimit, type RateLimit } from '../rate-limits.ts';
import { readPasswordHash, verifyPassword } from './passwords.ts';
import { startSession } from './sessions.ts';

const WINDOW_SECONDS = 15 * 60;

export type SignIn = (input: SignInInput, clientAddress: string) => Promise<SessionTokens>;

interface Account {
  readonly workspaceId: string;
  readonly userId: string;
  readonly passwordHash: string | undefined;
}

async function findAccount(
  { database }: Platform,
  { workspace, email }: SignInInput,
): Promise<Account | undefined> {
  const workspaceId = await findWorkspaceId(database, workspace);
  if (!workspaceId) return undefined;

  return database.readSnapshot(workspaceId, async (connection) => {
    const [user] = await connection.query(
      queryBuilder.selectFrom('users').select('id').where('email', '=', email),
    );
    return (
      user && { workspaceId, userId: user.id, passwordHash: await readPasswordHash(connection, user.id) }
    );
  });
}

/**
 * Only failed attempts count. The tight limit is per account and address, so that neither an office
 * behind one address nor the owner of an account that is attacked from elsewhere is locked out by it.
 */
export function createSignIn(platform: Platform): SignIn {
  const createLimit = (name: string, points: number): RateLimit =>
    createSharedRateLimit(platform.database, name, { points, durationSeconds: WINDOW_SECONDS });
  const pairLimit = createLimit('sign-in pair', 10);
  const addressLimit = createLimit('sign-in address', 2000);
  const accountLimit = createLimit('sign-in account', 100);

  return async (input, clientAddress) => {
    const accountKey = `${input.workspace} ${input.email}`;
    const limits = [
      [pairLimit, `${accountKey} ${clientAddress}`],
      [addressLimit, clientAddress],
      [accountLimit, accountKey],
    ] as const;

    // Consumed before the check, so that parallel guesses cannot exceed the quota.
    for (const [limit, key] of limits) await limit.consume(key);

    const account = await findAccount(platform, input);
    const isPasswordCorrect = await verifyPassword(account?.passwordHash, input.password);
    if (!account || !isPasswordCorrect)
      throw new ProblemError('invalid_credentials', 'E-mail or password is incorrect.');

    await Promise.all(limits.map(([limit, key]) => limit.refund(key)));
    return startSession(platform, account.workspaceId, account.userId);
  };
}
