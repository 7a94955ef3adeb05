import { expect, test } from 'vitest';

import { decryptSecret, encryptSecret } from './secrets.ts';

const settings = { secretKey: 'a'.repeat(32) };
const encrypted = encryptSecret(settings, 'pässword', 'mailbox/1');

test('a secret decrypts with the same key and context', () => {
  expect(decryptSecret(settings, encrypted, 'mailbox/1')).toBe('pässword');
});

test('equal secrets have different ciphertexts', () => {
  expect(encryptSecret(settings, 'pässword', 'mailbox/1')).not.toBe(encrypted);
});

test('a secret does not decrypt in another context', () => {
  expect(() => decryptSecret(settings, encrypted, 'mailbox/2')).toThrow(/authenticate/);
});
