import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { startTestServer } from '@atrium/test/server';
import { getTestRun } from '@atrium/test/settings';
import { expect, test } from 'vitest';

async function createWebRoot(name) {
  const directory = await mkdtemp(join(getTestRun().scratchDirectory, name));
  await mkdir(join(directory, 'assets'));
  await writeFile(join(directory, 'index.html'), name);
  await writeFile(join(directory, 'assets/main-1a2b.js'), name);
  await writeFile(join(directory, 'assets/main-1a2b.js.gz'), gzipSync(name));
  return directory;
}

const server = await startTestServer({
  webRoots: { app: await createWebRoot('app'), console: await createWebRoot('console') },
});

const fetchHeaders = async (path) => Object.fromEntries((await fetch(`${server.url}${path}`)).headers);

test.each(['/', '/chat/1', '/admin/people', '/api/v1/tasks'])('%s has the security headers', async (path) => {
  const headers = await fetchHeaders(path);

  expect(headers).toMatchObject({
    'referrer-policy': 'no-referrer',
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining(["script-src 'self'", "frame-ancestors 'self'", "object-src 'none'"]),
  );
});

test.each([
  ['/assets/main-1a2b.js', 'public, max-age=31536000, immutable'],
  ['/admin/assets/main-1a2b.js', 'public, max-age=31536000, immutable'],
  ['/assets/missing-3c4d.js', 'no-cache'],
  ['/chat/1', 'no-cache'],
  ['/api/v1/tasks', 'no-store'],
])('%s has the cache policy %s', async (path, expectedPolicy) => {
  expect((await fetchHeaders(path))['cache-control']).toBe(expectedPolicy);
});

test('an asset is sent compressed', async () => {
  expect(await fetchHeaders('/assets/main-1a2b.js')).toMatchObject({
    'content-encoding': 'gzip',
    vary: 'accept-encoding',
  });
});
