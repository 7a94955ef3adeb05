import { expect, test } from 'vitest';

import { getStorageName, readAccount } from './account.ts';

test('an account stored in format 1 leads to its database', () => {
  const preferences = new Map([['atrium.account', '{"userId":"1a2b","status":"active"}']]);

  const account = readAccount({ getItem: (key) => preferences.get(key) ?? null });

  expect(getStorageName(account)).toBe('atrium-1a2b');
});
