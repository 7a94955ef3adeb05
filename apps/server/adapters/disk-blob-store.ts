import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { link, mkdir, open, readdir, rm, rmdir, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { MS_PER_DAY } from '@atrium/domain/engine/wall-clock';
import { noop, once } from 'es-toolkit';

import { type BlobStore, type ByteSource, createStorageFullError } from '#ports/blob-store';

const MAX_TEMPORARY_FILE_AGE_MS = MS_PER_DAY;

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}

function ignoreErrorCodes(...codes: string[]): (error: unknown) => undefined {
  return (error) => {
    if (!hasErrorCode(error, ...codes)) throw error;
  };
}

/** Stores each object as the file `directory/key`. */
export function createDiskBlobStore(directory: string): BlobStore {
  const temporaryDirectory = join(directory, 'temporary');

  /** Deletes what a killed process left. A recent file may belong to another process. */
  const deleteStaleTemporaryFiles = once(async () => {
    for (const name of await readdir(temporaryDirectory)) {
      const path = join(temporaryDirectory, name);
      const stats = await stat(path).catch(ignoreErrorCodes('ENOENT'));
      if (stats && Date.now() - stats.mtimeMs > MAX_TEMPORARY_FILE_AGE_MS) await rm(path, { force: true });
    }
  });

  async function putObject(key: string, source: ByteSource): Promise<void> {
    const temporaryPath = join(temporaryDirectory, randomUUID());
    const path = join(directory, key);

    try {
      await mkdir(temporaryDirectory, { recursive: true, mode: 0o700 });
      // `once` also keeps a rejection, which would fail every later write.
      await deleteStaleTemporaryFiles().catch(noop);
      await writeFile(temporaryPath, source, { flush: true });
      await mkdir(dirname(path), { recursive: true });
      // Unlike `rename`, `link` never replaces an existing file.
      await link(temporaryPath, path).catch(ignoreErrorCodes('EEXIST'));
    } catch (error) {
      throw hasErrorCode(error, 'ENOSPC', 'EDQUOT') ? createStorageFullError() : error;
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  async function* readObjects(keys: readonly string[]): AsyncIterable<Uint8Array> {
    for (const key of keys) yield* createReadStream(join(directory, key));
  }

  return {
    putObject,

    concatenateObjects: (key, partKeys) => putObject(key, readObjects(partKeys)),

    async findObject(key, range) {
      const file = await open(join(directory, key)).catch(ignoreErrorCodes('ENOENT'));
      return file?.createReadStream(range && { start: range.start, end: range.end - 1 });
    },

    async deleteObjects(keys) {
      const paths = keys.map((key) => join(directory, key));
      await Promise.all(paths.map((path) => rm(path, { force: true })));

      for (const parentDirectory of new Set(paths.map((path) => dirname(path)))) {
        await rmdir(parentDirectory).catch(ignoreErrorCodes('ENOTEMPTY', 'ENOENT'));
      }
    },
  };
}
