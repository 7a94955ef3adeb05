import { startTestServer } from '@atrium/test/server';
import { expect, test } from 'vitest';

const IOS_APP_ID = 'ABCDE12345.example.atrium';
const FINGERPRINT = Array.from({ length: 32 }, () => 'AB').join(':');

const server = await startTestServer({
  environment: {
    IOS_APP_ID,
    ANDROID_PACKAGE: 'example.atrium',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  },
});

test('iOS is told which app opens shared links', async () => {
  const response = await fetch(`${server.url}/.well-known/apple-app-site-association`);

  expect((await response.json()).applinks.details).toEqual([
    { appIDs: [IOS_APP_ID], components: [{ '/': '/link/*' }, { '/': '/meet/*' }] },
  ]);
});

test('Android is told the package and its fingerprint in upper case', async () => {
  const response = await fetch(`${server.url}/.well-known/assetlinks.json`);

  expect(await response.json()).toMatchObject([
    { target: { package_name: 'example.atrium', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
