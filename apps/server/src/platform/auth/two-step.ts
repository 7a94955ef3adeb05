import { randomBytes } from 'node:crypto';

import { enableTwoStep, type TwoStepStatus } from '@atrium/domain/auth/account-requests';
import type { TwoStepSetup } from '@atrium/domain/auth/protocol';
import { createFieldError, type ProblemError } from '@atrium/domain/engine/problem';
import { userKind, workspaceKind } from '@atrium/domain/organisation/rows';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { Secret, TOTP } from 'otpauth';
import sharp from 'sharp';
import { renderSVG } from 'uqr';

import { recordAudit } from '../audit/record-audit.ts';
import { type Connection, queryBuilder } from '../db/connection.ts';
import type { Transaction } from '../rows/transaction.ts';
import { decryptSecret, encryptSecret } from '../secrets.ts';
import type { Settings } from '../settings.ts';
import { hashCode } from './code-hash.ts';

type KeyState = 'pending' | 'active';

declare module '../db/tables.ts' {
  interface Tables {
    twoStepKeys: WorkspaceColumn & {
      userId: string;
      state: KeyState;
      encryptedKey: string;
      lastTimeStep: number | null;
      recoveryCodeHashes: string[];
    };
    signInPolicies: WorkspaceColumn & { isTwoStepRequired: boolean };
  }
}

const RECOVERY_CODE_COUNT = 10;
const RECOVERY_CODE_BYTE_COUNT = 6;
const CHARACTERS_PER_GROUP = 4;

function getSecretContext(userId: string): string {
  return `two-step/${userId}`;
}

function groupCharacters(text: string, separator: string): string {
  return chunk(text.split(''), CHARACTERS_PER_GROUP)
    .map((group) => group.join(''))
    .join(separator);
}

function normalizeCode(code: string): string {
  return code.normalize('NFKC').replaceAll(/[\s-]/g, '').toLowerCase();
}

function createWrongCodeError(): ProblemError {
  return createFieldError(
    'invalid_credentials',
    'twoStepCode',
    'This code is incorrect or was already used.',
  );
}

async function renderQrCode(text: string): Promise<string> {
  const image = await sharp(Buffer.from(renderSVG(text, { border: 4 })))
    .png()
    .toBuffer();
  return `data:image/png;base64,${image.toString('base64')}`;
}

export async function readTwoStepStatus(connection: Connection, userId: string): Promise<TwoStepStatus> {
  const [[key], [policy]] = await Promise.all([
    connection.query(
      queryBuilder
        .selectFrom('twoStepKeys')
        .select('recoveryCodeHashes')
        .where('userId', '=', userId)
        .where('state', '=', 'active'),
    ),
    connection.query(queryBuilder.selectFrom('signInPolicies').select('isTwoStepRequired')),
  ]);

  return {
    isEnabled: key !== undefined,
    isRequired: policy?.isTwoStepRequired ?? false,
    recoveryCodeCount: key?.recoveryCodeHashes.length ?? 0,
  };
}

/** Without `state`, deletes both the active and the pending key. */
export async function deleteTwoStepKeys(
  connection: Connection,
  userId: string,
  state?: KeyState,
): Promise<void> {
  const deleteAll = queryBuilder.deleteFrom('twoStepKeys').where('userId', '=', userId);
  await connection.query(state ? deleteAll.where('state', '=', state) : deleteAll);
}

export async function createPendingKey(
  settings: Settings,
  transaction: Transaction,
  userId: string,
): Promise<TwoStepSetup> {
  const { email } = await transaction.read((rows) => rows.get(userKind, userId));
  const { domain } = await transaction.read((rows) => rows.get(workspaceKind, transaction.workspaceId));
  const totp = new TOTP({ issuer: `Atrium ${domain}`, label: email });
  const recoveryCodes = Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    randomBytes(RECOVERY_CODE_BYTE_COUNT).toString('hex'),
  );

  await deleteTwoStepKeys(transaction, userId, 'pending');
  await transaction.query(
    queryBuilder.insertInto('twoStepKeys').values({
      userId,
      state: 'pending',
      encryptedKey: encryptSecret(settings, totp.secret.base32, getSecretContext(userId)),
      recoveryCodeHashes: recoveryCodes.map((code) => hashCode(settings, code)),
    }),
  );

  return {
    key: groupCharacters(totp.secret.base32, ' '),
    uri: totp.toString(),
    qrCodeUrl: await renderQrCode(totp.toString()),
    recoveryCodes: recoveryCodes.map((code) => groupCharacters(code, '-')),
  };
}

/** Accepts the adjacent time steps too, for clock drift, but none at or before the last accepted one. */
async function consumeTotp(
  settings: Settings,
  transaction: Transaction,
  userId: string,
  state: KeyState,
  code: string,
): Promise<boolean> {
  const [key] = await transaction.query(
    queryBuilder
      .selectFrom('twoStepKeys')
      .select(['encryptedKey', 'lastTimeStep'])
      .where('userId', '=', userId)
      .where('state', '=', state),
  );
  if (!key) return false;

  const timestamp = Date.parse(transaction.now);
  const totp = new TOTP({
    secret: Secret.fromBase32(decryptSecret(settings, key.encryptedKey, getSecretContext(userId))),
  });
  const drift = totp.validate({ token: normalizeCode(code), timestamp, afterCounter: key.lastTimeStep });
  if (drift === null) return false;

  await transaction.query(
    queryBuilder
      .updateTable('twoStepKeys')
      .set({ lastTimeStep: totp.counter({ timestamp }) + drift })
      .where('userId', '=', userId)
      .where('state', '=', state),
  );
  return true;
}

async function consumeRecoveryCode(
  settings: Settings,
  connection: Connection,
  userId: string,
  code: string,
): Promise<boolean> {
  const hash = hashCode(settings, normalizeCode(code));
  const matches = await connection.query(sql`
    update two_step_keys set recovery_code_hashes = array_remove(recovery_code_hashes, ${hash})
    where user_id = ${userId} and state = 'active' and ${hash} = any(recovery_code_hashes) returning user_id`);
  return matches.length > 0;
}

/** `code` is from the authenticator app, or a recovery code. Each works once. */
export async function consumeTwoStepCode(
  settings: Settings,
  transaction: Transaction,
  userId: string,
  code: string,
): Promise<void> {
  const isAccepted =
    (await consumeTotp(settings, transaction, userId, 'active', code)) ||
    (await consumeRecoveryCode(settings, transaction, userId, code));
  if (!isAccepted) throw createWrongCodeError();
}

/** Replaces the active key with the pending one, once `code` proves that the authenticator app holds it. */
export async function activatePendingKey(
  settings: Settings,
  transaction: Transaction,
  userId: string,
  code: string,
): Promise<void> {
  if (!(await consumeTotp(settings, transaction, userId, 'pending', code))) throw createWrongCodeError();

  await deleteTwoStepKeys(transaction, userId, 'active');
  await transaction.query(
    queryBuilder.updateTable('twoStepKeys').set({ state: 'active' }).where('userId', '=', userId),
  );
  await recordAudit(transaction, { action: enableTwoStep.name, actorId: userId });
}
