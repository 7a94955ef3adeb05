import type { Readable } from 'node:stream';

import { ProblemError } from '@atrium/domain/engine/problem';

/** `end` is exclusive. */
export interface ByteRange {
  readonly start: number;
  readonly end: number;
}

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/**
 * Immutable objects that all server processes share. An object appears whole or not at all, and the
 * first write of a key wins, so callers need no lock. A full store rejects with `storage_full`.
 */
export interface BlobStore {
  putObject(key: string, source: ByteSource): Promise<void>;
  /** Every part but the last has at least 5 MiB, as S3's multipart copy requires. */
  concatenateObjects(key: string, partKeys: readonly string[]): Promise<void>;
  /** Resolves to `undefined` if there is no such object. */
  findObject(key: string, range?: ByteRange): Promise<Readable | undefined>;
  /** Ignores the keys that do not exist. */
  deleteObjects(keys: readonly string[]): Promise<void>;
}

export function createStorageFullError(): ProblemError {
  return new ProblemError('storage_full', 'The server has no space left. Tell your administrator.');
}
