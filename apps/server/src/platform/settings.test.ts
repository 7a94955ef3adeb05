import { expect, test } from 'vitest';

import { parseSettings } from './settings.ts';

const REQUIRED = { DATABASE_URL: 'postgres://localhost/atrium', SECRET_KEY: 'x'.repeat(32) };

test('listens on loopback by default', () => {
  expect(parseSettings(REQUIRED)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    publicUrl: 'http://localhost:3000',
  });
});

test.each([
  ['SECRET_KEY', undefined],
  ['SECRET_KEY', 'short'],
  ['DATABASE_URL', undefined],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'atrium.example'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => parseSettings({ ...REQUIRED, [name]: value })).toThrow(name);
});

test.each([
  [{ S3_BUCKET: 'atrium' }, 'S3_SECRET_ACCESS_KEY'],
  [{ S3_ACCESS_KEY_ID: 'key', S3_SECRET_ACCESS_KEY: 'secret' }, 'S3_BUCKET'],
])('refuses %o without %s', (variables, missingName) => {
  expect(() => parseSettings({ ...REQUIRED, ...variables })).toThrow(`${missingName}: is required`);
});
