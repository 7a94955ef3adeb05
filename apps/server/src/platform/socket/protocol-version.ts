import { ProblemError } from '@atrium/domain/engine/problem';
import { type Hello, PROTOCOL_VERSION } from '@atrium/domain/engine/protocol';

/** Runs before `message` is validated, since the hello of another version can have another shape. */
export function assertProtocolVersion(message: unknown): void {
  const version = (message as Partial<Hello> | null)?.protocolVersion;
  if (typeof version !== 'number' || version === PROTOCOL_VERSION) return;

  throw new ProblemError(
    'client_outdated',
    version < PROTOCOL_VERSION
      ? 'This version of Atrium is too old for the server. Update the app.'
      : 'The server is too old for this version of Atrium. Ask your administrator to update it.',
  );
}
