import { z } from 'zod';

import { isDerivedId } from './ids.ts';

/** Lower case, because ids are compared as strings and PostgreSQL returns them in lower case. */
export const idField = z.uuid().toLowerCase();

/** The id of a row that a command inserts. Derived ids are reserved, so that no caller can occupy another's. */
export const newId = idField
  .refine((id) => !isDerivedId(id), 'Use a random UUID (version 4 or 7).')
  .describe('A new random UUID.');

/** An id in an input that does not name a declared row, or that the operation checks itself. */
export const uncheckedId = idField.clone();

const STORABLE_YEAR = /^(?!0000)\d{4}-/;
const NORMALIZED_TIMESTAMP_END = /\.\d{3}Z$/;

/** Normalised to UTC with milliseconds, so that string order equals time order. */
export const timestampField = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => (NORMALIZED_TIMESTAMP_END.test(value) ? value : new Date(value).toISOString()))
  .refine((value) => STORABLE_YEAR.test(value), 'Use a year from 1 to 9999.');

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: 'Use at most 254 characters.', abort: true })
  .regex(z.regexes.unicodeEmail, 'Enter an e-mail address such as name@company.example.');

export function createTextField(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createRequiredTextField(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextField(maxLength).min(1, emptyMessage);
}
