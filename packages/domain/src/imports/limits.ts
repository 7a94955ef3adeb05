import { ProblemError } from '../engine/problem.ts';

/** docs/import.md lists these limits for users. */
const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 100_000;
export const MAX_IMPORT_COLUMN_COUNT = 500;

export function createFileTooLargeError(): ProblemError {
  return new ProblemError(
    'too_large',
    `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files.`,
  );
}

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_IMPORT_ROW_COUNT) return;

  throw new ProblemError(
    'too_large',
    `The file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows. Split it into smaller files.`,
  );
}
