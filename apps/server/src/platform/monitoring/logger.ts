import { type DestinationStream, type Logger, pino } from 'pino';

import { isDataException } from '../db/errors.ts';

const MAX_MESSAGE_LENGTH = 1000;
const MAX_CAUSE_DEPTH = 3;
const STACK_FRAME = /^ {4}at .+$/gm;

/** A word with `@` is a mail address or a URL with credentials. `?` starts a query, which can hold a token. */
const PRIVATE_TEXT = /\S+@\S+|\?\S+/g;

interface LoggedError {
  readonly type: string;
  readonly code?: string;
  readonly message?: string;
  readonly stack?: string;
  readonly cause?: LoggedError;
}

/** An allowlist, because libraries attach requests, rows and credentials to their errors. */
function serializeError(error: unknown, depth = 0): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };

  const isQuotingInput = error instanceof SyntaxError || isDataException(error);
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    message: isQuotingInput
      ? undefined
      : error.message.slice(0, MAX_MESSAGE_LENGTH).replace(PRIVATE_TEXT, '[redacted]'),
    stack: error.stack?.match(STACK_FRAME)?.join('\n'),
    cause: error.cause && depth < MAX_CAUSE_DEPTH ? serializeError(error.cause, depth + 1) : undefined,
  };
}

/** Writes one JSON object per line. Log ids and counts, and an error under `err`. */
export function createLogger(level: string, destination: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: (error: unknown) => serializeError(error) },
      // Fastify logs these with some errors, and a URL can hold search terms and signed tokens.
      redact: { paths: ['req', 'res'], remove: true },
    },
    destination,
  );
}
