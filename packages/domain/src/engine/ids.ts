import { v5, v7, validate } from 'uuid';

const DERIVED_ID_NAMESPACE = '6f1d2c0e-8a53-4b7e-9c41-2f6a7d90b3e5';
const VERSION_DIGIT_INDEX = 14;

export function createId(): string {
  return v7();
}

/** Returns the same id on every device, for a row that is unique per combination of `parts`. */
export function deriveId(...parts: string[]): string {
  return v5(parts.join('/'), DERIVED_ID_NAMESPACE);
}

export function isDerivedId(id: string): boolean {
  return id[VERSION_DIGIT_INDEX] === '5';
}

export function isUuid(value: unknown): boolean {
  return validate(value);
}
