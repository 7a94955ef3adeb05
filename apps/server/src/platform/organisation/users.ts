import { createFieldError } from '@atrium/domain/engine/problem';
import { insertRow } from '@atrium/domain/engine/writes';
import { createUser } from '@atrium/domain/organisation/requests';
import { getBuiltInRoleId } from '@atrium/domain/organisation/roles';
import { type User, userKind } from '@atrium/domain/organisation/rows';

import { hashPassword, storePasswordHash } from '../auth/passwords.ts';
import { handleRequest } from '../commands/requests.ts';
import type { Transaction } from '../rows/transaction.ts';

export type NewUser = Pick<User, 'id' | 'name' | 'email'> & { readonly roleIds?: string[] | undefined };

export async function insertUser(
  transaction: Transaction,
  newUser: NewUser,
  passwordHash: string,
): Promise<User> {
  const holders = await transaction.read((rows) => rows.list(userKind, { email: newUser.email }));
  if (holders.length > 0)
    throw createFieldError('conflict', 'email', 'Someone in this workspace already has this e-mail address.');

  const user: User = {
    ...newUser,
    roleIds: newUser.roleIds ?? [getBuiltInRoleId(transaction.workspaceId, 'member')],
    isDisabled: false,
    createdAt: transaction.now,
  };
  await transaction.write([insertRow(userKind, user)]);
  // Fails here if the id is taken, before the upsert below could reach another user's password.
  await transaction.flush();
  await storePasswordHash(transaction, user.id, passwordHash);
  return user;
}

export const createUserHandler = handleRequest(
  createUser,
  async ({ input: { password, ...newUser }, runTransaction }) => {
    const passwordHash = await hashPassword(password);
    return runTransaction((transaction) => insertUser(transaction, newUser, passwordHash));
  },
);
