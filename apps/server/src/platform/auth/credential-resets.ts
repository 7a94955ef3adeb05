import type { Transaction } from '../rows/transaction.ts';
import { revokeSessions } from './end-sessions.ts';
import { deleteLinkCodes } from './link-codes.ts';
import { storePasswordHash } from './passwords.ts';
import { deleteTwoStepKeys } from './two-step.ts';

/** Also voids the user's links and revokes their sessions. */
export async function replacePassword(
  transaction: Transaction,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await storePasswordHash(transaction, userId, passwordHash);
  await deleteLinkCodes(transaction, [userId]);
  await revokeSessions(transaction, userId);
}

/** Also revokes the user's sessions, since the lost authenticator is usually on a signed-in phone. */
export async function resetTwoStep(transaction: Transaction, userId: string): Promise<void> {
  await deleteTwoStepKeys(transaction, userId);
  await revokeSessions(transaction, userId);
}
