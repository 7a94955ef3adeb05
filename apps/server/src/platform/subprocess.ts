import { type ChildProcess, fork } from 'node:child_process';

import { type Problem, ProblemError, toProblemError } from '@atrium/domain/engine/problem';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

const MAX_HEAP_MEGABYTES = 1024;
const TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 60_000;
const MAX_PROCESS_COUNT = 3;

type ParserReply<TResult> = { result: TResult } | { problem: Problem } | { error: Error };

const limitProcesses = pLimit(MAX_PROCESS_COUNT);

/** With the script of each. Starting a process takes most of a second, and an import usually follows its preview. */
const idleProcesses = new LRUCache<ChildProcess, string>({
  max: MAX_PROCESS_COUNT,
  ttl: IDLE_TIMEOUT_MS,
  ttlAutopurge: true,
  dispose: (_script, child, reason) => {
    if (reason !== 'delete') child.kill();
  },
});

function createExitError(exitCode: number | null, signal: NodeJS.Signals | null): Error {
  // The timeout and the heap limit both end the process with a signal.
  return signal
    ? new ProblemError('too_large', 'The file is too large to read. Split it into smaller files.')
    : new Error(`The parser process exited with code ${exitCode} before it replied`);
}

function startProcess(script: URL): ChildProcess {
  return fork(script, {
    // `--import` resolves its package from the working directory.
    cwd: new URL('.', script),
    execArgv: ['--import', 'tsx', `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    serialization: 'advanced',
  });
}

function takeProcess(script: URL): ChildProcess {
  const child = [...idleProcesses.keys()].find((candidate) => idleProcesses.peek(candidate) === script.href);
  if (child) idleProcesses.delete(child);
  return child?.connected ? child : startProcess(script);
}

/** An idle process does not keep the server alive, and ends when its channel closes. */
function releaseProcess(script: URL, child: ChildProcess): void {
  child.removeAllListeners('exit').removeAllListeners('error').unref();
  child.channel?.unref();
  idleProcesses.set(child, script.href);
}

async function runParser<TResult>(script: URL, input: object): Promise<TResult> {
  const child = takeProcess(script);
  const timer = setTimeout(() => child.kill('SIGKILL'), TIMEOUT_MS);

  const reply = await new Promise<ParserReply<TResult>>((resolve, reject) => {
    child.on('error', reject);
    child.once('exit', (exitCode, signal) => reject(createExitError(exitCode, signal)));
    child.once('message', resolve);
    child.send(input);
  }).finally(() => clearTimeout(timer));

  releaseProcess(script, child);
  if ('result' in reply) return reply.result;
  throw 'problem' in reply ? toProblemError(reply.problem) : reply.error;
}

/**
 * Runs `script`, which calls `serveParser`, with bounded time and memory. It is a process and
 * not a worker thread, because one oversized allocation in a worker aborts the whole server.
 */
export function parseInSubprocess<TResult>(script: URL, input: object): Promise<TResult> {
  return limitProcesses(() => runParser<TResult>(script, input));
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
