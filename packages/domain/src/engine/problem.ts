import { z } from 'zod';

const STATUS_BY_CODE = {
  invalid_input: 400,
  invalid_credentials: 401,
  token_invalid: 401,
  session_expired: 401,
  session_revoked: 401,
  two_step_required: 401,
  two_step_setup_required: 403,
  password_change_required: 403,
  account_disabled: 403,
  no_access: 403,
  module_disabled: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  client_outdated: 426,
  rate_limited: 429,
  internal_error: 500,
  send_failed: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ProblemCode = keyof typeof STATUS_BY_CODE;

/** RFC 9457 problem details. */
export const problemSchema = z.object({
  code: z.enum(Object.keys(STATUS_BY_CODE) as ProblemCode[]),
  status: z.int(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), detail: z.string() })).optional(),
  retryAfterSeconds: z.int().optional(),
});

export type Problem = z.infer<typeof problemSchema>;

/** An expected refusal. `detail` is shown to the user. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, detail: string, extras: Pick<Problem, 'errors' | 'retryAfterSeconds'> = {}) {
    super(detail);
    this.name = 'ProblemError';
    this.problem = { ...extras, code, status: STATUS_BY_CODE[code], detail };
  }
}

export function toProblemError(problem: Problem): ProblemError {
  return new ProblemError(problem.code, problem.detail, problem);
}

export function createFieldError(code: ProblemCode, field: string, detail: string): ProblemError {
  return new ProblemError(code, detail, { errors: [{ field, detail }] });
}

/** Missing and forbidden rows share this error, so that it does not reveal which ids exist. */
export function createNoAccessError(): ProblemError {
  return new ProblemError('no_access', 'No access. The item was removed or is not shared with you.');
}

/** Replaces the message of an unexpected error, which may hold internal details. */
export function toProblem(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;

  return new ProblemError('internal_error', 'Something went wrong. Try again.').problem;
}

export function hasProblemCode(error: unknown, ...codes: ProblemCode[]): error is ProblemError {
  return error instanceof ProblemError && codes.includes(error.problem.code);
}
