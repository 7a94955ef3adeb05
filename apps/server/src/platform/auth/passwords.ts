import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';
import pLimit from 'p-limit';

import { type Connection, queryBuilder } from '../db/connection.ts';

declare module '../db/tables.ts' {
  interface Tables {
    passwords: WorkspaceColumn & { userId: string; hash: string; mustChange: boolean };
  }
}

// Half of libuv's four threads stay free for file access and token signatures.
const limitHashing = pLimit(2);

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB, two passes, one lane. */
export function hashPassword(password: string): Promise<string> {
  return limitHashing(() => hash(password.normalize('NFKC')));
}

const getDummyHash = once(() => hashPassword(randomUUID()));

/** Takes as long without a stored hash as with one, so that timing does not reveal which accounts exist. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  const comparedHash = passwordHash ?? (await getDummyHash());
  return limitHashing(() => verify(comparedHash, password.normalize('NFKC')));
}

export async function readPasswordHash(connection: Connection, userId: string): Promise<string | undefined> {
  const [stored] = await connection.query(
    queryBuilder.selectFrom('passwords').select('hash').where('userId', '=', userId),
  );
  return stored?.hash;
}

export async function storePasswordHash(
  connection: Connection,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await connection.query(
    queryBuilder
      .insertInto('passwords')
      .values({ userId, hash: passwordHash, mustChange: false })
      .onConflict((conflict) =>
        conflict.column('userId').doUpdateSet({ hash: passwordHash, mustChange: false }),
      ),
  );
}

/** The next sign-in has to replace the stored password. */
export async function requirePasswordChange(connection: Connection, userId: string): Promise<void> {
  await connection.query(
    queryBuilder.updateTable('passwords').set({ mustChange: true }).where('userId', '=', userId),
  );
}
