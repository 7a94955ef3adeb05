import { STATUS_CODES } from 'node:http';

import { MAX_INPUT_BYTES } from '@atrium/domain/engine/limits';
import { type Problem, ProblemError, toProblem } from '@atrium/domain/engine/problem';
import type { FastifyBaseLogger, FastifyError, FastifyReply } from 'fastify';

import { DatabaseUnavailableError, findRefusal } from '../db/errors.ts';

const UNAVAILABLE_ERROR = new ProblemError(
  'unavailable',
  'The server is unavailable. Try again in a moment.',
  { retryAfterSeconds: 1 },
);

/** Returns what the caller is told, and logs the error if it is not the caller's fault. */
export function reportError(logger: FastifyBaseLogger, error: unknown): Problem {
  if (error instanceof DatabaseUnavailableError) {
    logger.warn({ err: error.cause }, error.message);
    return UNAVAILABLE_ERROR.problem;
  }

  const refusal = findRefusal(error);
  if (!refusal) logger.error({ err: error }, 'Unexpected error');
  if (refusal?.problem.code === 'storage_full') logger.error('The file storage is full');
  return toProblem(refusal);
}

/** Fastify and its plugins mark the caller's faults, such as malformed JSON, with a 4xx status. */
function translateFrameworkError(error: FastifyError): Error {
  if (error instanceof ProblemError) return error;

  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new ProblemError('too_large', `The body is too large. JSON may have ${MAX_INPUT_BYTES} bytes.`);
  }
  return statusCode < 500 ? new ProblemError('invalid_input', error.message) : error;
}

export function sendProblem(reply: FastifyReply, problem: Problem): FastifyReply {
  if (problem.retryAfterSeconds !== undefined) void reply.header('retry-after', problem.retryAfterSeconds);

  return reply
    .status(problem.status)
    .type('application/problem+json')
    .send(JSON.stringify({ type: 'about:blank', title: STATUS_CODES[problem.status], ...problem }));
}

export function sendError(reply: FastifyReply, error: FastifyError): FastifyReply {
  const logger = reply.log.child({ route: reply.request.routeOptions.url });
  return sendProblem(reply, reportError(logger, translateFrameworkError(error)));
}
