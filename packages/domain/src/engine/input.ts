import type { z } from 'zod';

import { MAX_INPUT_DEPTH } from './limits.ts';
import { createFieldError, ProblemError } from './problem.ts';
import { isStorableText, replaceUnstorableCharacters, truncateText } from './text.ts';

const MAX_REPORTED_ERROR_COUNT = 20;
const MAX_ERROR_LENGTH = 500;

function assertStorable(value: unknown, path: string[]): void {
  if (typeof value === 'string' && !isStorableText(value)) {
    throw createFieldError(
      'invalid_input',
      path.join('.'),
      'The text has a character that cannot be stored.',
    );
  }
  if (typeof value !== 'object' || value === null) return;

  if (path.length >= MAX_INPUT_DEPTH) {
    throw new ProblemError('invalid_input', `The input is nested deeper than ${MAX_INPUT_DEPTH} levels.`);
  }
  for (const [key, child] of Object.entries(value)) {
    assertStorable(key, path);
    assertStorable(child, [...path, key]);
  }
}

/** An issue can quote a field name from the input, and a device's refusals are stored. */
function sanitizeIssueText(text: string): string {
  return replaceUnstorableCharacters(truncateText(text, MAX_ERROR_LENGTH), '\uFFFD');
}

export function toValidationError(error: z.ZodError): ProblemError {
  const errors = error.issues.slice(0, MAX_REPORTED_ERROR_COUNT).map((issue) => ({
    field: sanitizeIssueText(issue.path.join('.')),
    detail: sanitizeIssueText(issue.message),
  }));
  const detail = errors
    .map((entry) => (entry.field ? `${entry.field}: ${entry.detail}` : entry.detail))
    .join(' ');

  return new ProblemError('invalid_input', detail, { errors });
}

/** Validates untrusted input. Throws a `ProblemError` that lists the invalid fields. */
export function parseInput<TOutput>(schema: z.ZodType<TOutput>, input: unknown): TOutput {
  const result = schema.safeParse(input);
  if (!result.success) throw toValidationError(result.error);

  assertStorable(result.data, []);
  return result.data;
}
