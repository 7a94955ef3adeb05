import { v5, v7, validate } from 'uuid';

import { getOrCreate } from './collections.ts';

const DERIVED_ID_NAMESPACE = '6f1d2c0e-8a53-4b7e-9c41-2f6a7d90b3e5';
const VERSION_DIGIT_INDEX = 14;
const MAX_CACHED_ID_COUNT = 10_000;

/** Each message and each move of a read marker derives the same member id again. */
const derivedIds = new Map<string, string>();

export function createId(): string {
  return v7();
}

/** Returns the same id on every device, for a row that is unique per combination of `parts`. */
export function deriveId(...parts: string[]): string {
  if (derivedIds.size >= MAX_CACHED_ID_COUNT) derivedIds.clear();

  const name = parts.join('/');
  return getOrCreate(derivedIds, name, () => v5(name, DERIVED_ID_NAMESPACE));
}

export function isDerivedId(id: string): boolean {
  return id[VERSION_DIGIT_INDEX] === '5';
}

export function isUuid(value: unknown): boolean {
  return validate(value);
}
