import { existsSync } from 'node:fs';

import { ProblemError } from '@atrium/domain/engine/problem';
import { withTimeout } from 'es-toolkit';
import type { Logger } from 'pino';

import type { Stop } from '#platform/module';
import { ConfigurationError } from '#platform/settings';

const STOP_TIMEOUT_MS = 25_000;

/** Variables that are already set take precedence. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
}

/** Runs an entry point. A fault that the operator can mend is printed without a stack trace. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    loadEnvironmentFile();
    await main();
  } catch (error) {
    console.error(
      error instanceof ConfigurationError || error instanceof ProblemError ? error.message : error,
    );
    process.exit(1);
  }
}

/** Node's own report would print every property of the error. */
export function logUncaughtErrors(logger: Logger): void {
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught error');
    process.exit(1);
  });
}

/** A `stop` that fails or exceeds `STOP_TIMEOUT_MS` ends the process as an uncaught error. */
export function stopOnSignal(stop: Stop): void {
  let stopping: Promise<void> | undefined;

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      stopping ??= withTimeout(stop, STOP_TIMEOUT_MS).then(() => process.exit(0));
    });
  }
}

export function explainListenError(error: unknown, port: number): unknown {
  if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') return error;
  return new ConfigurationError(
    `Port ${port} is in use. Stop the program that uses it, or set another: PORT=${port + 1}`,
  );
}
