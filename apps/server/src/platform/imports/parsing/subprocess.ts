import { fork } from 'node:child_process';

import { type Problem, ProblemError, toProblemError } from '@atrium/domain/engine/problem';
import pLimit from 'p-limit';

const MAX_HEAP_MEGABYTES = 1024;
const TIMEOUT_MS = 60_000;
const MAX_PROCESS_COUNT = 2;

type ParserReply<TResult> = { result: TResult } | { problem: Problem } | { error: Error };

const limitProcesses = pLimit(MAX_PROCESS_COUNT);

function createExitError(exitCode: number | null, signal: NodeJS.Signals | null): Error {
  // The timeout and the heap limit both end the process with a signal.
  return signal
    ? new ProblemError('too_large', 'The file is too large to read. Split it into smaller files.')
    : new Error(`The parser process exited with code ${exitCode} before it replied`);
}

function runParserProcess<TResult>(script: URL, input: object): Promise<TResult> {
  return new Promise((resolve, reject) => {
    const child = fork(script, {
      // `--import` resolves its package from the working directory.
      cwd: new URL('.', script),
      execArgv: ['--import', 'tsx', `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
      serialization: 'advanced',
      timeout: TIMEOUT_MS,
    });

    child.on('error', reject);
    child.once('exit', (exitCode, signal) => reject(createExitError(exitCode, signal)));
    child.once('message', (reply: ParserReply<TResult>) => {
      child.kill();
      if ('result' in reply) resolve(reply.result);
      else reject('problem' in reply ? toProblemError(reply.problem) : reply.error);
    });
    child.send(input);
  });
}

/**
 * Runs `script`, which calls `serveParser`, with bounded time and memory. It is a process and
 * not a worker thread, because one oversized allocation in a worker aborts the whole server.
 */
export function parseInSubprocess<TResult>(script: URL, input: object): Promise<TResult> {
  return limitProcesses(() => runParserProcess<TResult>(script, input));
}

/** The body of a `*.process.ts` script. `parse` throws a `ProblemError` to refuse the file. */
export function serveParser<TInput>(parse: (input: TInput) => unknown): void {
  async function sendReply(input: TInput): Promise<void> {
    try {
      process.send?.({ result: await parse(input) });
    } catch (error) {
      process.send?.(error instanceof ProblemError ? { problem: error.problem } : { error });
    }
  }

  process.on('message', (input) => void sendReply(input as TInput));
}
