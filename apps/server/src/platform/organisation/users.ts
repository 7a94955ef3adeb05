import { insertRow } from '@atrium/domain/engine/writes';
import { createUser } from '@atrium/domain/organisation/requests';
import { getBuiltInRoleId } from '@atrium/domain/organisation/roles';
import { type User, userKind } from '@atrium/domain/organisation/rows';
import { assertUniqueUserFields } from '@atrium/domain/organisation/uniqueness';

import { hashPassword, requirePasswordChange, storePasswordHash } from '../auth/passwords.ts';
import { handleRequest } from '../commands/requests.ts';
import type { Transaction } from '../rows/transaction.ts';

export type NewUser = Pick<User, 'id' | 'name' | 'email'> &
  Partial<Pick<User, 'title' | 'phoneExtension' | 'businessNumber' | 'roleIds'>>;

/** Without `passwordHash`, the user cannot sign in until they accept an invitation. */
export async function insertUser(
  transaction: Transaction,
  newUser: NewUser,
  passwordHash?: string,
): Promise<User> {
  await transaction.read((rows) => assertUniqueUserFields(rows, newUser));

  const user: User = {
    ...newUser,
    title: newUser.title ?? '',
    phoneExtension: newUser.phoneExtension ?? null,
    businessNumber: newUser.businessNumber ?? null,
    roleIds: newUser.roleIds ?? [getBuiltInRoleId(transaction.workspaceId, 'member')],
    avatar: null,
    isDisabled: false,
    createdAt: transaction.now,
  };
  await transaction.write([insertRow(userKind, user)]);
  if (passwordHash === undefined) return user;

  // Fails here if the id is taken, before the upsert below could reach another user's password.
  await transaction.flush();
  await storePasswordHash(transaction, user.id, passwordHash);
  return user;
}

export const createUserHandler = handleRequest(
  createUser,
  async ({ input: { password, mustChangePassword, ...newUser }, runTransaction }) => {
    const passwordHash = password === undefined ? undefined : await hashPassword(password);

    return runTransaction(async (transaction) => {
      const user = await insertUser(transaction, newUser, passwordHash);
      if (mustChangePassword) await requirePasswordChange(transaction, user.id);
      return user;
    });
  },
);
