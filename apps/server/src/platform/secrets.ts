import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import type { Settings } from './settings.ts';

const CIPHER = 'aes-256-gcm';
const ENCRYPTION_PURPOSE = 'stored secrets';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Derives an independent 256-bit key per `purpose`, so that a signature for one use is void for any other. */
export function deriveKey(settings: Settings, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', settings.secretKey, 'atrium', purpose, 32));
}

/** `context` names the secret's owner and use, so that a ciphertext copied to another row does not decrypt. */
export function encryptSecret(settings: Settings, plaintext: string, context: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(settings, ENCRYPTION_PURPOSE), nonce).setAAD(
    Buffer.from(context),
  );
  const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);

  return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]).toString('base64');
}

/** Throws if `SECRET_KEY` or `context` differs from the one that `encryptSecret` used. */
export function decryptSecret(settings: Settings, encrypted: string, context: string): string {
  const bytes = Buffer.from(encrypted, 'base64');
  const decipher = createDecipheriv(
    CIPHER,
    deriveKey(settings, ENCRYPTION_PURPOSE),
    bytes.subarray(0, NONCE_BYTES),
  )
    .setAAD(Buffer.from(context))
    .setAuthTag(bytes.subarray(-TAG_BYTES));

  return Buffer.concat([
    decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]).toString();
}
