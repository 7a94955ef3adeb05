import { once } from 'node:events';

import type { ConnectionState } from '@atrium/domain/connections/requests';
import { truncateText } from '@atrium/domain/engine/text';

import type { ConnectionHandler, ConnectionTestContext } from './connection-handler.ts';

const TEST_TIMEOUT_SECONDS = 20;
const MAX_DETAIL_LENGTH = 500;

const EXPLANATIONS_BY_ERROR_CODE: Readonly<Record<string, string>> = {
  ECONNREFUSED: 'Nothing answers at this address and port.',
  ECONNRESET: 'The server closed the connection.',
  ENOTFOUND: 'The host name was not found.',
  EAI_AGAIN: 'The host name could not be looked up.',
  EHOSTUNREACH: 'The host cannot be reached.',
  ETIMEDOUT: 'The host did not answer in time.',
};

/** Includes the causes, since `fetch` reports every network error as "fetch failed". */
function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);

  const explanation = EXPLANATIONS_BY_ERROR_CODE[(error as NodeJS.ErrnoException).code ?? ''];
  const message = [explanation, error.message].filter(Boolean).join(' ');
  return error.cause instanceof Error ? `${message}: ${describeFailure(error.cause)}` : message;
}

/** A service may quote the credentials that it refused. */
function redactSecrets(text: string, secrets: readonly unknown[]): string {
  let redactedText = text;
  for (const secret of secrets) {
    if (typeof secret === 'string' && secret !== '') redactedText = redactedText.replaceAll(secret, '•••');
  }
  return redactedText;
}

async function rejectOnTimeout(signal: AbortSignal): Promise<never> {
  await once(signal, 'abort');
  throw new Error(`There was no answer within ${TEST_TIMEOUT_SECONDS} seconds.`);
}

export async function runConnectionTest(
  handler: ConnectionHandler,
  context: Omit<ConnectionTestContext, 'signal'>,
): Promise<ConnectionState> {
  const signal = AbortSignal.timeout(TEST_TIMEOUT_SECONDS * 1000);
  const secrets = handler.definition.secretFields.map((field) => context.settings[field]);

  function buildState(isWorking: boolean, text: string): ConnectionState {
    // The text may quote a binary reply, and PostgreSQL cannot store every control character.
    const detail = truncateText(
      redactSecrets(text, secrets).replaceAll(/[\p{Cc}\p{Cs}]/gu, ' '),
      MAX_DETAIL_LENGTH,
    );
    return { isWorking, detail, checkedAt: context.platform.ports.getCurrentTime().toISOString() };
  }

  try {
    const detail = await Promise.race([handler.test({ ...context, signal }), rejectOnTimeout(signal)]);
    return buildState(true, detail ?? 'The connection works.');
  } catch (error) {
    return buildState(false, describeFailure(error));
  }
}
