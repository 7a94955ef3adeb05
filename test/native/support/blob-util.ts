/** The calls of react-native-blob-util that the app makes, on Node's file system and `fetch`. */
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';

import { getTestRun } from '../../support/settings.ts';

const { scratchDirectory } = getTestRun();

async function sendRequest({ path }, method, url, headers, wrappedBody) {
  const response = await fetch(url, {
    method,
    headers,
    body: wrappedBody && (await readFile(wrappedBody.path)),
  });
  const body = Buffer.from(await response.arrayBuffer());
  if (path) await writeFile(path, body);

  return { info: () => ({ status: response.status }), text: () => body.toString() };
}

export default {
  fs: {
    dirs: { DocumentDir: scratchDirectory, CacheDir: scratchDirectory },
    exists: async (path) => existsSync(path),
    mkdir: (path) => mkdir(path, { recursive: true }),
    unlink: (path) => rm(path, { recursive: true }),
    slice: async (source, target, start, end) =>
      writeFile(target, (await readFile(source)).subarray(start, end)),
    ls: readdir,
    mv: rename,
    stat,
  },
  wrap: (path) => ({ path }),
  config: (options) => ({
    fetch: (...parameters) =>
      Object.assign(sendRequest(options, ...parameters), { uploadProgress: jest.fn(), cancel: jest.fn() }),
  }),
  ios: { openDocument: jest.fn(async () => {}) },
  MediaCollection: { copyToMediaStore: jest.fn() },
  android: { actionViewIntent: jest.fn() },
};
